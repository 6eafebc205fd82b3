import { readConfig } from '../../src/config.js';
import { openDatabase } from '../../src/db/database.js';
import { createLog } from '../../src/services/log.js';
import { createClient } from './client.js';
import { createDatabase, onPostgres } from './database.js';
import { spawnServer } from './process.js';

export const POSTGRES_ONLY = { skip: !onPostgres && 'needs TEST_DATABASE_URL' };

/** Two server processes, started at once on one new PostgreSQL database, until the test ends. */
export async function startCluster(t, env) {
  const database = await createDatabase();
  const settings = { DATABASE_URL: database.url, ...env };
  const servers = await Promise.all([spawnServer(settings), spawnServer(settings)]);
  const db = await openDatabase(readConfig(settings), createLog());
  t.after(async () => {
    await Promise.all([db.destroy(), ...servers.map((server) => server.stop())]);
    await database.drop();
  });
  /** The same person, calling the first or the second process. */
  const via = (index, person) => createClient(servers[index % 2].url, person.token);
  return { app: servers[0], servers, db, via };
}
