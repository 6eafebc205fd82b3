import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(sql) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql);
  await client.end();
}

/** An empty database of the test's own: on PostgreSQL if there is one, else in memory. */
export async function createDatabase() {
  if (!onPostgres) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
