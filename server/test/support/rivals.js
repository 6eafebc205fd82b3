import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';
import { createClient } from './client.js';
import { onPostgres } from './database.js';
import { startTestServer } from './server.js';

/** A second server process on the same database, whose clock and jobs the test drives. */
async function forkServer(DATABASE_URL) {
  const child = fork(
    path.join(import.meta.dirname, 'remote.js'),
    [JSON.stringify({ DATABASE_URL })],
    {
      execArgv: [],
    },
  );
  const messages = on(child, 'message');
  const next = async () => (await messages.next()).value[0];
  const { url } = await next();
  async function ask(call, ...args) {
    child.send({ call, args });
    assert.equal((await next()).error, undefined);
  }
  function close() {
    child.disconnect();
    return once(child, 'exit');
  }
  return { url, advance: (ms) => ask('advance', ms), runJobs: () => ask('runJobs'), close };
}

/** Two servers to race: two processes on PostgreSQL, and on SQLite the one process twice over. */
export async function startRivals() {
  const app = await startTestServer();
  const other = onPostgres ? await forkServer(app.databaseUrl) : null;
  const serverAt = (index) => (other && index % 2 ? other : app);
  return {
    app,
    /** The same person, calling the first or the second server. */
    via: (index, person) => createClient(serverAt(index).url, person.token),
    runJobs: (index) => serverAt(index).runJobs(),
    async advance(ms) {
      app.clock.advance(ms);
      await other?.advance(ms);
    },
    async close() {
      await other?.close();
      await app.close();
      assert.deepEqual(app.logged, []);
    },
  };
}

/**
 * Starts the calls together, and gives their results in order. Each gets the index of its server.
 * From round to round they change servers, and a different one sets off first.
 */
export function race(round, calls) {
  const started = [];
  for (const step of calls.keys()) {
    const index = (step + round) % calls.length;
    started[index] = calls[index](index + Math.floor(round / calls.length));
  }
  return Promise.all(started);
}
