import {
  chmodSync,
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { SetupError } from '../config.js';
import { requireSqliteFile, requireStopped } from './database.js';

function requireSqlite({ databaseUrl }, tool) {
  if (databaseUrl) throw new SetupError(`DATABASE_URL is set. For PostgreSQL, use ${tool}.`);
}

function withFile(file, use) {
  const database = new Database(file, { fileMustExist: true });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

/** Writes beside the target and renames, so that the target is never half a database. */
function writeWhole(target, write, beforeRename) {
  const partial = `${target}.partial`;
  let descriptor;
  try {
    // It holds the signing keys and everyone's contacts.
    descriptor = openSync(partial, 'w', 0o600);
    write(partial);
    chmodSync(partial, 0o600);
    fsyncSync(descriptor);
    beforeRename?.();
    renameSync(partial, target);
  } catch (error) {
    if (descriptor !== undefined) rmSync(partial, { force: true });
    throw new SetupError(`Cannot write ${target}: ${error.message}`);
  } finally {
    if (descriptor !== undefined) closeSync(descriptor);
  }
}

export function backup(config, target) {
  requireSqlite(config, 'pg_dump');
  requireSqliteFile(config);
  if (existsSync(target)) throw new SetupError(`${target} already exists. Name a new file.`);
  // One read transaction, so the copy is of one moment and the server is never held up.
  writeWhole(target, (partial) =>
    withFile(config.sqliteFile, (live) => live.prepare('vacuum into ?').run(path.resolve(partial))),
  );
  console.log(`Backed up to ${target}`);
}

function checkBackup(file) {
  let verdict;
  try {
    verdict = withFile(file, (database) => {
      database.prepare('select 1 from knex_migrations, accounts');
      return database.pragma('quick_check(1)', { simple: true });
    });
  } catch (error) {
    verdict = error.message;
  }
  if (verdict !== 'ok')
    throw new SetupError(`${file} is not a whole backup (${verdict}). Nothing was changed.`);
}

export function restore(config, source) {
  requireSqlite(config, 'pg_restore');
  checkBackup(source);
  const { sqliteFile } = config;
  const hadOne = existsSync(sqliteFile);
  try {
    if (hadOne) requireStopped(config);
  } catch (error) {
    // A database that is beyond opening is the usual reason to restore.
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test(error.code)) throw error;
  }

  const kept = `${sqliteFile}.before-${new Date().toISOString().replace(/\D/g, '')}`;
  mkdirSync(path.dirname(sqliteFile), { recursive: true, mode: 0o700 });
  writeWhole(
    sqliteFile,
    (partial) => copyFileSync(source, partial),
    () => {
      for (const ending of ['', '-wal', '-shm']) {
        if (existsSync(sqliteFile + ending)) renameSync(sqliteFile + ending, kept + ending);
      }
    },
  );
  console.log(`Restored ${source}${hadOne ? `\nThe database it replaced is kept as ${kept}` : ''}`);
}
