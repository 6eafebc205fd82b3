import { whyOverDailyCap } from '#rules/daily-caps.js';
import { DAY, HOUR, minus, plus } from '#rules/time.js';
import { enforce } from '../../services/refusal.js';
import { lockPerson, readPersonKey } from './person.js';

// Servers' clocks differ a little. A row further ahead was stamped by one that was wrong.
const CLOCK_SLACK = HOUR;

const lastDay = ({ db, now }, where) =>
  db('daily_counts')
    .where(where)
    .where('createdAt', '>', minus(now, DAY))
    .where('createdAt', '<=', plus(now, CLOCK_SLACK))
    .orderBy('createdAt', 'desc');

const store = ({ db, now }, row) =>
  db('daily_counts')
    .insert({ ...row, createdAt: now })
    .returning('seq');

/** Counts one more for a user if there is room. Gives the `reason` if not, or else the row's `seq`. */
export async function tryCountToday(work, userId, kind, subjectId = null) {
  const personKey = await lockPerson(work, userId);
  const counted = await lastDay(work, { personKey, kind }).select('subjectId', 'createdAt');
  const reason = whyOverDailyCap({ kind, subjectId, counted, now: work.now });
  if (reason) return { reason };
  const [{ seq }] = await store(work, { personKey, kind, subjectId });
  return { seq, count: counted.length + 1 };
}

/**
 * Counts an action against the actor's cap in `DAILY_CAPS`, or refuses it. Call it after the
 * action's locks, and past the point where a retry returns. If the action fails, so does the count.
 */
export async function countToday(work, kind, subjectId) {
  enforce((await tryCountToday(work, work.userId, kind, subjectId)).reason);
}

/** For what was counted ahead, outside its own transaction, and then did not happen. */
export const uncount = (db, seq) => db('daily_counts').where({ seq }).delete();

/** Remembers for a day that something happened to these people, with no cap. */
export async function markToday(work, userIds, kind, subjectId) {
  for (const userId of userIds) {
    await store(work, { personKey: await readPersonKey(work, userId), kind, subjectId });
  }
}

/** When the actor was last marked so, if within a day. */
export async function markedAt(work, kind, subjectId) {
  const personKey = await readPersonKey(work, work.userId);
  return (await lastDay(work, { personKey, kind, subjectId }).first('createdAt'))?.createdAt;
}
