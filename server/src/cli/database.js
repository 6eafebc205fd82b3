import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { SetupError } from '../config.js';
import { createContext } from '../context.js';

/** A mistyped DATA_DIR must not quietly make a new, empty database. */
export function requireSqliteFile({ sqliteFile }) {
  if (!existsSync(sqliteFile))
    throw new SetupError(`There is no database at ${sqliteFile}. Check DATA_DIR.`);
}

/** Also folds the write-ahead log into the file, which can then be moved or read alone. */
export function requireStopped({ sqliteFile }) {
  const file = new Database(sqliteFile, { timeout: 0 });
  try {
    // Leaving WAL mode needs the only connection.
    file.pragma('journal_mode = DELETE');
  } catch (error) {
    throw error.code === 'SQLITE_BUSY'
      ? new SetupError('The database is in use. Stop the server first.')
      : error;
  } finally {
    file.close();
  }
}

export async function withContext(config, use) {
  const context = await createContext(config);
  try {
    return await use(context);
  } finally {
    await context.db.destroy();
  }
}

export function withExisting(config, use) {
  if (!config.databaseUrl) requireSqliteFile(config);
  return withContext(config, use);
}
