import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startTestServer } from './server.js';
import { statementCount } from './statement-count.js';

/** One server for a whole test file, which fails if the server logged a fault. */
export async function serverForFile(env) {
  const server = await startTestServer(env);
  after(async () => {
    await server.close();
    assert.deepEqual(server.logged, []);
  });
  return server;
}

/** A server for one test that needs settings or a clock of its own. */
export async function serverForTest(t, env) {
  const server = await startTestServer(env);
  t.after(server.close);
  return server;
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** How many replies had each status, as in `{ 201: 1, 409: 19 }`. */
export function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** How many SQL statements the server runs for one request. */
export async function statementsOf(request) {
  const before = await statementCount();
  await request();
  return (await statementCount()) - before;
}
