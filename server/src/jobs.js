import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '#rules/time.js';
import { raiseRelayedEvents } from './db/relay.js';
import { sendUrgentNotices } from './features/delivery/outbox.js';
import { disconnectSuspended } from './features/delivery/sockets.js';
import { rewindEarlyChecks, sendTimedNotices } from './features/matches/reminders.js';
import { extendSeries } from './features/matches/series.js';
import { mailReports } from './features/moderation/mail.js';
import { prune } from './features/pruning/prune.js';
import { settleWanted } from './features/wanted/settle.js';

// Each job finds its work in the database, so a missed or repeated run changes nothing.
const JOBS = [
  { run: rewindEarlyChecks, every: 20 * SECOND },
  { run: extendSeries, every: 20 * SECOND },
  { run: sendTimedNotices, every: 20 * SECOND },
  { run: settleWanted, every: 2 * SECOND },
  { run: raiseRelayedEvents, every: 2 * SECOND },
  { run: sendUrgentNotices, every: 2 * SECOND },
  { run: mailReports, every: 2 * SECOND },
  { run: disconnectSuspended, every: 2 * SECOND },
  { run: prune, every: HOUR },
];

const LONGEST_REST = 10;
// Time for a message under way to finish, since one that is cut off may be sent again.
const STOP_GRACE = 2 * SECOND;

/**
 * Runs a job with two more things in its context. It awaits `rest()` between small steps, which is
 * also where it ends when the server stops. `signal` aborts if a step then takes too long to end.
 */
function runJob(run, context, io, { stopping, signal } = {}) {
  let workingSince = performance.now();
  // SQLite answers at once, so a job that only awaited its queries would let no request in. A
  // request needs several turns of the event loop, so the rest is as long as the step was.
  async function rest() {
    const length = Math.min(performance.now() - workingSince, LONGEST_REST);
    await sleep(length, null, { signal: stopping });
    workingSince = performance.now();
  }
  return run({ ...context, rest, signal }, io);
}

/** Runs every job once, in order. */
export async function runJobs(context, io) {
  for (const { run } of JOBS) await runJob(run, context, io);
}

/** Repeats each job until the returned function is called, which waits for the steps under way. */
export function startJobs(context, io) {
  const [stopping, overdue] = [new AbortController(), new AbortController()];
  const signals = { stopping: stopping.signal, signal: overdue.signal };
  const running = new Map();
  const timers = JOBS.map(({ run, every }) => {
    function report(error) {
      if (stopping.signal.aborted && error.name === 'AbortError') return;
      context.log.error({ err: error }, `The job ${run.name} failed`);
    }
    function tick() {
      if (running.has(run)) return;
      const finished = runJob(run, context, io, signals)
        .catch(report)
        .finally(() => running.delete(run));
      running.set(run, finished);
    }
    tick();
    return setInterval(tick, every);
  });
  return async () => {
    timers.forEach(clearInterval);
    stopping.abort();
    const cutOff = setTimeout(() => overdue.abort(), STOP_GRACE);
    await Promise.all(running.values());
    clearTimeout(cutOff);
  };
}
