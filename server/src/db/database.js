import knex from 'knex';
import { SetupError } from '../config.js';
import { postgres } from './postgres.js';
import { sqlite } from './sqlite.js';

/** Rows for one insert: SQLite takes at most 500 as Knex writes them. */
export const INSERT_BATCH = 400;

export const inBatches = (rows) =>
  Array.from({ length: Math.ceil(rows.length / INSERT_BATCH) }, (_, index) =>
    rows.slice(index * INSERT_BATCH, (index + 1) * INSERT_BATCH),
  );

/** All that differs between the two engines, for a database or one of its transactions. */
export const engineOf = (db) => (db.client.dialect === 'postgresql' ? postgres : sqlite);

/** Whether an error means that the database cannot serve just now, and not that our code is wrong. */
export const isUnavailable = (db, error) =>
  error.name === 'KnexTimeoutError' || engineOf(db).isUnavailable(error);

/** A transaction that may write. On SQLite it first waits for any other process's to end. */
export const writeTransaction = (db, run) =>
  db.transaction(async (trx) => {
    await engineOf(db).takeWriteLock(trx);
    return run(trx);
  });

export async function openDatabase(config, log) {
  const engine = config.databaseUrl ? postgres : sqlite;
  const report = (message) => log.debug(String(message));
  let db;
  try {
    db = knex({
      ...engine.options(config),
      acquireConnectionTimeout: 10_000,
      // Keeps bound values, such as contacts, out of error messages.
      compileSqlOnError: false,
      log: { warn: report, error: report, deprecate: report, debug: report },
    });
    await db.raw('select 1');
    return db;
  } catch (error) {
    await db?.destroy();
    const setting = config.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SetupError(`Cannot open the database in ${setting}: ${error.message || error.code}`);
  }
}
