import { HOUR, SECOND } from '#rules/time.js';
import { sendUrgentNotices } from './features/delivery/outbox.js';
import { disconnectSuspended } from './features/delivery/sockets.js';
import { sendTimedNotices } from './features/matches/reminders.js';
import { prune } from './features/status/prune.js';

// Each job finds its work in the database, so a missed or repeated run changes nothing.
const JOBS = [
  { run: sendTimedNotices, every: 20 * SECOND },
  { run: sendUrgentNotices, every: 2 * SECOND },
  { run: disconnectSuspended, every: 2 * SECOND },
  { run: prune, every: HOUR },
];

/** Runs every job once, in order. */
export async function runJobs(context, io) {
  for (const { run } of JOBS) await run(context, io);
}

/** Repeats each job until the returned function is called, which waits for those under way. */
export function startJobs(context, io) {
  const running = new Map();
  const timers = JOBS.map(({ run, every }) => {
    function tick() {
      if (running.has(run)) return;
      const finished = run(context, io)
        .catch((error) => context.log.error({ err: error }, `The job ${run.name} failed`))
        .finally(() => running.delete(run));
      running.set(run, finished);
    }
    tick();
    return setInterval(tick, every);
  });
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
