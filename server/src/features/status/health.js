import { randomBytes } from 'node:crypto';
import { SMS_CODES, latestAttemptTime } from '#rules/sign-in.js';
import { minus } from '#rules/time.js';

// Large enough that a disk with a few pages left does not pass.
const PROBE_BYTES = 64 * 1024;

/** `exhausted` while nobody can get a code by SMS, `limited` while newcomers cannot, else null. */
async function smsShortage(db, now) {
  const groups = await db('sign_in_attempts')
    .where({ channel: 'sms', kind: 'sent' })
    .where('createdAt', '>', minus(now, SMS_CODES.window))
    .where('createdAt', '<=', latestAttemptTime(now))
    .groupBy('newcomer')
    .select('newcomer')
    .count({ count: '*' });
  if (groups.reduce((sum, { count }) => sum + count, 0) >= SMS_CODES.max) return 'exhausted';
  const toNewcomers = groups.find(({ newcomer }) => newcomer)?.count ?? 0;
  return toNewcomers >= SMS_CODES.maxForNewcomers ? 'limited' : null;
}

/**
 * Gives `check()`, which throws while the database cannot be read or written. It writes only after
 * a write has failed, as every phone calls it.
 */
export function createHealthCheck({ db, clock, events, transact, senders }) {
  let writesFailing = false;
  events.on('unavailable', () => (writesFailing = true));

  async function probeWrite(work) {
    const probe = { name: 'healthProbe', value: randomBytes(PROBE_BYTES / 2).toString('hex') };
    await work.db('settings').insert(probe).onConflict('name').merge();
  }

  const stateOf = (sender, shortage) =>
    sender?.isFailing ? 'failing' : (shortage ?? (sender ? 'ok' : 'off'));

  return async function check() {
    if (writesFailing) await transact(null, probeWrite);
    writesFailing = false;
    const shortage = await smsShortage(db, clock.now());
    const [email, sms] = [stateOf(senders.email), stateOf(senders.sms, shortage)];
    const isWell = [email, sms].every((state) => ['ok', 'off'].includes(state));
    return { status: isWell ? 'ok' : 'degraded', email, sms };
  };
}
