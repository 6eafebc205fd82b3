import { mkdirSync } from 'node:fs';
import path from 'node:path';
import BaseClient from 'knex/lib/dialects/better-sqlite3/index.js';

const MAX_STATEMENTS = 500;
// Holds the pages that a search of a whole country's teams or grounds reads.
const CACHE_KB = 48_000;
// Everyone waits while the log is copied to the file, so it is copied while still short.
const LOG_PAGES = 250;

/** The driver takes twice as long to give a row as an object as it takes us to make one of a list. */
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  statement.raw();
  let names = [];
  function toRow(values) {
    // Read again if a migration has changed what `*` stands for.
    if (names.length !== values.length) names = statement.columns().map(({ name }) => name);
    const row = {};
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  return { reader: true, all: (bindings) => statement.all(bindings).map(toRow) };
}

/** Knex prepares a statement afresh for every query, which costs more than running most of them. */
function reuseStatements(connection) {
  const statements = new Map();
  const prepare = connection.prepare.bind(connection);
  connection.prepare = (sql) => {
    if (/^pragma/i.test(sql)) return prepare(sql);
    if (statements.size >= MAX_STATEMENTS || /^alter/i.test(sql)) statements.clear();
    if (!statements.has(sql)) statements.set(sql, withQuickRows(prepare(sql)));
    return statements.get(sql);
  };
}

/** SQLite would do this inside the commit that fills the log, and keep that caller's reply waiting. */
function copyLogIfLong(connection) {
  if (!connection.open || connection.inTransaction) return;
  try {
    const [{ log }] = connection.pragma('wal_checkpoint(noop)');
    if (log >= LOG_PAGES) connection.pragma('wal_checkpoint(passive)');
  } catch (error) {
    // The writes are safe in the log, and the next commit tries again.
    if (error.name !== 'SqliteError') throw error;
  }
}

class SqliteClient extends BaseClient {
  async acquireRawConnection() {
    const connection = await super.acquireRawConnection();
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    connection.pragma('secure_delete = ON');
    connection.pragma(`cache_size = -${CACHE_KB}`);
    reuseStatements(connection);
    return connection;
  }

  _query(connection, query) {
    // Takes the write lock up front. A deferred transaction fails at its first write, without
    // waiting, if a command-line job has written since its first read.
    if (query.sql === 'BEGIN;') query.sql = 'BEGIN IMMEDIATE;';
    if (query.sql === 'COMMIT;') setImmediate(copyLogIfLong, connection);
    return super._query(connection, query);
  }
}

/** One connection serves the process, so transactions run one at a time and need no row locks. */
export const sqlite = {
  options({ sqliteFile }) {
    // The file holds the signing keys and everyone's contacts.
    if (sqliteFile !== ':memory:') {
      mkdirSync(path.dirname(sqliteFile), { recursive: true, mode: 0o700 });
    }
    return {
      client: SqliteClient,
      connection: { filename: sqliteFile },
      useNullAsDefault: true,
      pool: { min: 1, max: 1 },
    };
  },
  limitWaits: () => {},
  lockRows: async () => {},
  lockName: async () => {},
  // Empties the write-ahead log, where erased text would otherwise linger.
  tidy: (db) => db.raw('pragma wal_checkpoint(truncate)'),
  isRetryable: () => false,
  isUnavailable: (error) => /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/.test(error.code),
  keyType: 'text',
  instantType: 'text',
  among: '?? in ?',
  itemsOf: () => '(select value from json_each(?))',
};
