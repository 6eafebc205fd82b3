// A database as a first start leaves it: migrated, with its places. Each test server gets a copy.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { readConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { administer, createDatabase, urlOf } from './database.js';

const ROOT = path.join(import.meta.dirname, '../../..');
const CACHE = path.join(ROOT, 'node_modules/.cache/test-database');

/** A change to any code that could shape the template gives it a new name. */
function nameTemplate() {
  const hash = createHash('sha256').update(readFileSync(path.join(ROOT, 'package-lock.json')));
  for (const folder of ['rules', 'server/src']) {
    const entries = readdirSync(path.join(ROOT, folder), { recursive: true, withFileTypes: true });
    for (const entry of entries.filter((entry) => entry.isFile())) {
      hash.update(readFileSync(path.join(entry.parentPath, entry.name)));
    }
  }
  return `test_template_${hash.digest('hex').slice(0, 16)}`;
}

const NAME = nameTemplate();

async function firstStart(config, finish = () => {}) {
  const { db } = await createContext(config);
  try {
    // Each copy makes keys of its own, or one server would accept another's tokens.
    await db('settings').whereIn('name', ['signingKey', 'hashingKey']).delete();
    return await finish(db);
  } finally {
    await db.destroy();
  }
}

async function serialize({ client }) {
  const connection = await client.acquireConnection();
  const bytes = connection.serialize();
  await client.releaseConnection(connection);
  return bytes;
}

/** The bytes of a SQLite file, which the driver opens in memory. */
export async function copySqliteTemplate() {
  const file = path.join(CACHE, NAME);
  if (existsSync(file)) return readFileSync(file);
  const bytes = await firstStart({ ...readConfig({}), sqliteFile: ':memory:' }, serialize);
  mkdirSync(CACHE, { recursive: true });
  for (const old of readdirSync(CACHE).filter((name) => !name.startsWith(NAME))) {
    rmSync(path.join(CACHE, old), { force: true });
  }
  // Renamed into place, since other test files may be reading it or making it too.
  writeFileSync(`${file}.${process.pid}`, bytes);
  renameSync(`${file}.${process.pid}`, file);
  return bytes;
}

/** As `createDatabase` gives it. */
export const copyPostgresTemplate = () =>
  administer(async (client) => {
    // Held until this connection ends.
    await client.query("select pg_advisory_lock(hashtext('test_template'))");
    const { rows } = await client.query(
      "select datname from pg_database where starts_with(datname, 'test_template_')",
    );
    if (!rows.some(({ datname }) => datname === NAME)) {
      for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
      // Named only once it is whole.
      await client.query('create database test_template_draft');
      await firstStart(readConfig({ DATABASE_URL: urlOf('test_template_draft') }));
      await client.query(`alter database test_template_draft rename to ${NAME}`);
    }
    return createDatabase(NAME);
  });
