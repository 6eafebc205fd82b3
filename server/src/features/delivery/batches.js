import { MINUTE, minus, plus } from '#rules/time.js';
import { amongList } from '../../db/among.js';

// The wait doubles from a minute, so the last try comes about four hours after the first.
const MAX_ATTEMPTS = 9;
const waitAfter = (attempts) => MINUTE * 2 ** attempts;

// No wait is this long, so a later try was booked by a clock that ran ahead.
const furthestTry = (now) => plus(now, waitAfter(MAX_ATTEMPTS));
const isDue = ({ dueAt }, now) => dueAt <= now || dueAt > furthestTry(now);

/** Whether its last try began under a minute ago, so that a server may still be sending it. */
const isUnderWay = ({ attempts, dueAt }, now) =>
  attempts > 0 && minus(dueAt, waitAfter(attempts - 1)) > minus(now, MINUTE);

const queue = (db) => db('outbox').join('notices', 'notices.seq', 'outbox.noticeSeq');
const entries = (db, seqs) =>
  db('outbox').where(amongList(db, 'outbox.noticeSeq', JSON.stringify(seqs), 'bigint'));

/** Up to `count` of the people whose mail is due, those who have waited longest first. */
export async function nextReaders({ db, clock }, count) {
  const now = clock.now();
  const first = (...when) =>
    queue(db)
      .where('dueAt', ...when)
      .orderBy('dueAt')
      .limit(count)
      .pluck('userId');
  const due = await first('<=', now);
  return [...new Set(due.length > 0 ? due : await first('>', furthestTry(now)))];
}

/**
 * Claims all that waits for one person, if any of it is due. Booking the retry is the claim: another
 * server then finds nothing due, and a crash in mid-send is retried like any other failure.
 */
export async function claimBatch(work, userId) {
  await work.lock({ name: `outbox ${userId}` });
  const { db, now } = work;
  const waiting = await queue(db).where({ userId }).select('outbox.*');
  if (!waiting.some((entry) => isDue(entry, now))) return null;
  const free = waiting.filter((entry) => isDue(entry, now) || !isUnderWay(entry, now));
  const seqs = free.map(({ noticeSeq }) => noticeSeq);
  // They stay together from here on, and the newest loses none of its tries.
  const attempts = Math.min(...free.map((entry) => entry.attempts));
  await entries(db, seqs).update({ attempts: attempts + 1, dueAt: plus(now, waitAfter(attempts)) });
  return { seqs, attempts, isLastTry: attempts + 1 >= MAX_ATTEMPTS };
}

/** Undoes a claim, so that it has not used up a try. */
export const putBack = ({ db }, seqs, attempts, dueAt) =>
  entries(db, seqs).update({ attempts, dueAt });

export const finish = ({ db }, seqs) => entries(db, seqs).delete();
