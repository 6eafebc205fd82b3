import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { SetupError } from '../config.js';
import { isInMemory } from './sqlite.js';

/**
 * Keeps a second server off a SQLite folder, where the two would miss each other's live events.
 * Gives the function that lets go. The lock is the system's, so even a killed process frees it.
 */
export function lockFolder({ databaseUrl, sqliteFile }) {
  if (databaseUrl || isInMemory(sqliteFile)) return () => {};
  const folder = path.dirname(sqliteFile);
  let lock;
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    lock = new Database(path.join(folder, 'server.lock'), { timeout: 0 });
    lock.exec('pragma journal_mode = MEMORY; begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock?.close();
    throw new SetupError(
      error.code === 'SQLITE_BUSY'
        ? `Another server is using ${folder}. Stop it first, or use PostgreSQL to run several.`
        : `Cannot open the database in DATA_DIR: ${error.message}`,
    );
  }
}
