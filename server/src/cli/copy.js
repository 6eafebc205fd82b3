import { SetupError } from '../config.js';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { createLog } from '../services/log.js';
import { requireSqliteFile, requireStopped } from './database.js';

const ROWS_AT_ONCE = 1000;
const IMAGES_AT_ONCE = 50;
const PROGRESS_EVERY = 50_000;

const countRows = async (db, table) => (await db(table).count({ count: '*' }).first()).count;

/** In the order that they were made, so each comes after those that it points at. */
const tablesOf = (source) =>
  source('sqlite_master')
    .where({ type: 'table' })
    .whereNot('name', 'like', 'sqlite%')
    .whereNot('name', 'like', 'knex%')
    .orderBy('rowid')
    .pluck('name');

async function copyTable(source, target, table) {
  const total = await countRows(source, table);
  const size = table === 'images' ? IMAGES_AT_ONCE : ROWS_AT_ONCE;
  const after = (rowid) =>
    source(table)
      .select('rowid as position', '*')
      .where('rowid', '>', rowid)
      .orderBy('rowid')
      .limit(size);
  let copied = 0;
  for (let rows = await after(0); rows.length > 0; rows = await after(rows.at(-1).position)) {
    await target(table).insert(rows.map(({ position, ...row }) => row));
    copied += rows.length;
    if (copied % PROGRESS_EVERY === 0) console.log(`  ${table}: ${copied} of ${total}`);
  }

  const arrived = await countRows(target, table);
  if (arrived !== total)
    throw new SetupError(`${table}: ${arrived} of ${total} rows arrived. Nothing was kept.`);
  if (await target.schema.hasColumn(table, 'seq')) {
    // A column with no sequence of its own gives null, which setval ignores.
    await target.raw("select setval(pg_get_serial_sequence(?, 'seq'), max(seq)) from ??", [
      table,
      table,
    ]);
  }
  console.log(`${table}: ${total} rows, verified`);
}

/** One transaction on PostgreSQL, so it gets everything or nothing. The SQLite file is kept. */
export async function copyToPostgres(config) {
  if (!config.databaseUrl)
    throw new SetupError('Set DATABASE_URL to the PostgreSQL database to copy into.');
  requireSqliteFile(config);
  // Whatever a running server wrote after its table was read would be lost.
  requireStopped(config);
  const log = createLog();
  const source = await openDatabase({ ...config, databaseUrl: undefined }, log);
  let target;
  try {
    target = await openDatabase(config, log);
    await migrate(source);
    await migrate(target);
    const tables = await tablesOf(source);
    await target.transaction(async (trx) => {
      if ((await countRows(trx, 'accounts')) > 0) {
        throw new SetupError(
          'The database at DATABASE_URL already has accounts. Copy into an empty one.',
        );
      }
      // A server that was started on it will have made keys and places of its own.
      for (const table of tables.toReversed()) await trx(table).delete();
      for (const table of tables) await copyTable(source, trx, table);
    });
    await target.raw('analyze');
    console.log('Copied. Start the server with DATABASE_URL set.');
  } finally {
    await Promise.all([source.destroy(), target?.destroy()]);
  }
}
