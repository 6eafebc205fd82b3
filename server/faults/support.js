import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from '../src/config.js';
import { openDatabase } from '../src/db/database.js';
import { createLog } from '../src/services/log.js';
import { scratch } from '../test/support/cli.js';
import { createDatabase, onPostgres } from '../test/support/database.js';

export const ENGINES = onPostgres ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** The settings of an empty database that outlives a server process, but not the test. */
export async function lastingDatabase(t, engine) {
  if (engine === 'SQLite') return { DATA_DIR: await scratch(t) };
  const { url, drop } = await createDatabase();
  t.after(drop);
  return { DATABASE_URL: url };
}

export async function inspect(settings, look) {
  const db = await openDatabase(readConfig(settings), createLog());
  try {
    return await look(db);
  } finally {
    await db.destroy();
  }
}

/** Tries `check` until it stops throwing, for half a minute at most. */
export async function eventually(check) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await check();
    } catch (error) {
      if (tries === 120) throw error;
      await sleep(250);
    }
  }
}
