import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

/**
 * Lets the Socket.IO servers of several processes act as one, through PostgreSQL's LISTEN and
 * NOTIFY. `onGap` is called when listening resumes after a break, in which events may have been lost.
 */
export function joinCluster(io, { config, log }, onGap) {
  const report = (error) => log.error({ err: error }, 'Live updates could not reach the database');
  const connection = { connectionString: config.databaseUrl, connectionTimeoutMillis: 5000 };
  // One connection publishes, so that events leave in the order they were raised.
  const publisher = new pg.Pool({ ...connection, max: 1 }).on('error', report);
  let listener;
  let closed = false;

  // The adapter never gives a dropped listener back to its pool, so it gets a client of its own.
  async function connect() {
    const isAgain = Boolean(listener);
    // Without a handler, a dropped connection would end the process.
    const client = new pg.Client(connection).on('error', report);
    await client.connect();
    listener = Object.assign(client, { release: () => client.end() });
    if (closed) return client.end().then(() => new Promise(() => {}));
    if (isAgain) onGap();
    return client;
  }

  const query = (...args) => publisher.query(...args);
  io.adapter(createAdapter({ connect, query }, { errorHandler: report }));

  return async function leave() {
    closed = true;
    io.sockets.adapter.close();
    listener?.removeAllListeners('end');
    // Waits behind the adapter's goodbye, so that the others stop expecting our answers.
    await Promise.allSettled([query('select 1'), listener?.end()]);
    await publisher.end();
  };
}
