import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { memoize } from '#rules/memoize.js';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  // In KB. It holds the pages that a search of a whole country's teams or grounds reads.
  'cache_size = -48000',
  'temp_store = MEMORY',
];

const setUp = (driver) => (connection, done) => {
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  Object.assign(driver, { connection, statements: new Map() });
  done(null, connection);
};

function rowMaker(names) {
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  };
}

/** Rows are made here from lists of values, which takes half as long as the driver's own objects. */
function prepareRead(connection, sql) {
  const statement = connection.prepare(sql).raw();
  const schemaVersion = connection.prepare('pragma schema_version').pluck();
  // A migration, even another process's, changes the columns that a `*` stands for.
  const versionNow = /\*(?!\))/.test(sql) ? () => schemaVersion.get() : () => 0;
  const makerAt = memoize(() => rowMaker(statement.columns().map(({ name }) => name)));
  return (bindings) => statement.all(bindings).map(makerAt(versionNow()));
}

/** Knex parses every query afresh on SQLite, so a statement worth keeping goes to the driver. */
function runPrepared(db, { sql }, bindings) {
  const { connection, statements } = db.userParams.driver;
  // Someone else's transaction is open: wait for it in Knex's queue, and see nothing uncommitted.
  if (connection.inTransaction && !db.isTransaction) return db.raw(sql, bindings);
  if (!statements.has(sql)) statements.set(sql, prepareRead(connection, sql));
  return statements.get(sql)(
    bindings.map((each) => (typeof each === 'boolean' ? Number(each) : each)),
  );
}

/** The driver also takes a database's bytes in place of its path, and opens a copy in memory. */
export const isInMemory = (file) => file === ':memory:' || Buffer.isBuffer(file);

/** One connection serves the process, so transactions run one at a time and need no row locks. */
export const sqlite = {
  name: 'sqlite',
  options({ sqliteFile }) {
    // The file holds the signing keys and everyone's contacts.
    if (!isInMemory(sqliteFile)) {
      mkdirSync(path.dirname(sqliteFile), { recursive: true, mode: 0o700 });
    }
    const driver = {};
    return {
      client: 'better-sqlite3',
      connection: { filename: sqliteFile },
      useNullAsDefault: true,
      pool: { min: 1, max: 1, afterCreate: setUp(driver) },
      userParams: { driver },
    };
  },
  runPrepared,
  // Knex cannot say BEGIN IMMEDIATE, so this is a write that changes nothing and needs no table.
  // Without it, a transaction fails at once if a command-line job has written since its first read.
  takeWriteLock: (trx) => trx.raw('pragma incremental_vacuum'),
  enforceTimeouts: () => {},
  lockRows: async () => {},
  lockName: async () => {},
  // Until a checkpoint, erased text stays in the main file's old pages and in the write-ahead log.
  truncateLog: (db) => db.raw('pragma wal_checkpoint(truncate)'),
  isRetryable: () => false,
  isUnavailable: (error) => /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/.test(error.code),
  keyType: 'text',
  unknown: () => '?',
  among: '?? in ?',
  itemsOf: () => '(select value from json_each(?))',
};
