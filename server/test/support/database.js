import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

export async function administer(use) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return await use(client);
  } finally {
    await client.end();
  }
}

export const urlOf = (name) => Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;

/** A database of the test's own, empty by default: on PostgreSQL if there is one, else in memory. */
export async function createDatabase(template = 'template1') {
  if (!onPostgres) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = (sql) => administer(async (client) => void (await client.query(sql)));
  await run(`create database ${name} template ${template}`);
  return { url: urlOf(name), drop: () => run(`drop database ${name} with (force)`) };
}
