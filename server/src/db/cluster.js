import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { DATABASE_TIMEOUT, connectionTo } from './postgres.js';

/**
 * Lets the Socket.IO servers of several processes act as one, through PostgreSQL's LISTEN and
 * NOTIFY. `onGap` is called when listening resumes after a break, in which events may have been lost.
 */
export function joinCluster(io, { config, log }, onGap) {
  const report = (error) => log.error({ err: error }, 'Live updates could not reach the database');
  const connection = { ...connectionTo(config.databaseUrl), query_timeout: DATABASE_TIMEOUT };
  // One connection publishes, so that events leave in the order they were raised.
  const publisher = new pg.Pool({ ...connection, max: 1 }).on('error', report);
  let listener;
  let closed = false;

  // The adapter never gives a dropped listener back to its pool, so it gets a client of its own.
  async function connect() {
    // Without a handler, a dropped connection would end the process.
    const client = new pg.Client(connection).on('error', report);
    await client.connect();
    if (closed) return client.end().then(() => new Promise(() => {}));
    if (listener) {
      // A break during LISTEN makes the adapter ask twice, and two listeners would repeat each event.
      listener.removeAllListeners('end').end();
      onGap();
    }
    listener = Object.assign(client, { release: () => client.end() });
    endWhenSilent(client);
    return client;
  }

  // A listener sends nothing, so only asking shows that it is dead. The adapter then connects again.
  async function endWhenSilent(client) {
    try {
      for (;;) {
        await sleep(DATABASE_TIMEOUT, null, { ref: false });
        await client.query('select 1');
      }
    } catch (error) {
      if (client === listener && !closed) report(error);
      client.end();
    }
  }

  const query = (...args) => publisher.query(...args);
  io.adapter(createAdapter({ connect, query }, { errorHandler: report }));

  return async function leave() {
    closed = true;
    io.sockets.adapter.close();
    listener?.removeAllListeners('end');
    // Waits behind the adapter's goodbye, so that the others stop expecting our answers.
    await query('select 1').catch(() => {});
    listener?.end();
    await publisher.end();
  };
}
