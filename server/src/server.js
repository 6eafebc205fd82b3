import { buildApp } from './app.js';
import { SetupError } from './config.js';
import { createContext } from './context.js';
import { engineOf } from './db/database.js';
import { lockFolder } from './db/folder-lock.js';
import { startJobs } from './jobs.js';

// After a restart every phone connects at once, and Node's 511 places would drop most of them.
const BACKLOG = 4096;

const LISTEN_FAULTS = {
  EADDRINUSE: ({ port }) => `Port ${port} is already in use. Set PORT to a free one.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
  EADDRNOTAVAIL: ({ host }) => `HOST ${host} is not an address of this machine.`,
};

function localUrl(host, port) {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** Starts listening. `close` lets requests in flight finish, then releases everything. */
export async function startServer(config, { jobs = true, ...options } = {}) {
  const unlock = lockFolder(config);
  const context = await createContext(config, options).catch((error) => {
    unlock();
    throw error;
  });
  // Only from here on, since a migration may rightly take minutes.
  engineOf(context.db).enforceTimeouts(context.db);
  const app = await buildApp(context);
  let stopJobs;
  const close = async () => {
    await stopJobs?.();
    await app.close();
    context.senders.email?.close();
    await context.db.destroy();
    unlock();
  };
  try {
    await app.listen({ host: config.host, port: config.port, backlog: BACKLOG });
  } catch (error) {
    await close();
    if (!error.syscall) throw error;
    const explain = LISTEN_FAULTS[error.code] ?? LISTEN_FAULTS.EADDRNOTAVAIL;
    throw new SetupError(explain(config));
  }
  const url = localUrl(config.host, app.server.address().port);
  config.publicUrl ??= url;
  if (jobs) stopJobs = startJobs(context, app.io);
  return { app, context, url, close };
}
