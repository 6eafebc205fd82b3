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
  statSync,
} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { SetupError } from '../config.js';
import { WRONG_ORIGINS, originOf } from '../db/migrate.js';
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

/** Why this file cannot become the database, or null. */
function whyNotRestore(file) {
  const damaged = (sign) => `is not a whole backup (${sign}).`;
  try {
    return withFile(file, (database) => {
      // SQLite reads the missing end of a last page as zeros, which its own check may not notice.
      if (statSync(file).size % database.pragma('page_size', { simple: true }) !== 0) {
        return damaged('its end is missing');
      }
      const verdict = database.pragma('integrity_check(1)', { simple: true });
      if (verdict !== 'ok') return damaged(verdict);
      const hasList = database.pragma('table_info(knex_migrations)').length > 0;
      const applied = hasList
        ? database.prepare('select name from knex_migrations').pluck().all()
        : [];
      return WRONG_ORIGINS[originOf(applied)] ?? null;
    });
  } catch (error) {
    return damaged(error.message);
  }
}

export function restore(config, source) {
  requireSqlite(config, 'pg_restore');
  const fault = whyNotRestore(source);
  if (fault) throw new SetupError(`${source} ${fault} Nothing was changed.`);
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
