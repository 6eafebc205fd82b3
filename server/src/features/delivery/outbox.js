import { MAIL_WAIT, switchOf } from '#rules/notices.js';
import { plus } from '#rules/time.js';
import { findNotices } from '../notices/queries.js';
import { withLapsedRead } from '../notices/unread.js';
import { claimBatch, finish, nextReaders, putBack } from './batches.js';
import { sendWithinCaps } from './send.js';
import { userRoom } from './sockets.js';

// Fewer than the mail pool's connections, which leaves the rest free for sign-in codes.
const AT_ONCE = 3;

const seqsOf = (notices) => notices.map(({ seq }) => seq);

async function recipientOf({ db, config, senders }, userId) {
  const { contact, channel, suspendedAt } = await db('accounts').where({ id: userId }).first();
  const isOpen = senders[channel] && (channel === 'email' || config.smsNotices);
  return contact && isOpen && !suspendedAt ? { userId, contact, channel } : null;
}

/** The notices that are wanted, unread and still true, oldest first. A retry may come hours later. */
async function worthSending({ db }, seqs) {
  const wanted = (await findNotices(db, seqs)).filter(
    ({ type, switchedOff }) =>
      !['email', switchOf(type)].some((name) => switchedOff.includes(name)),
  );
  // As of when the first was stored, since `isTooLate` judges the time.
  const judged = await withLapsedRead(db, wanted.toReversed(), wanted[0]?.createdAt);
  return judged.filter(({ readAt }) => !readAt).reverse();
}

/** Whether what it gave notice of has begun. News of the past, such as a result, is never too late. */
function isTooLate({ params, createdAt }, now) {
  const deadline = params.lapsesAt ?? params.startAt;
  return createdAt < deadline && deadline <= now;
}

/** Tries one batch. Gives the notices that are `left`, and `notBefore` if it should not count as a try. */
async function attempt(context, io, userId, seqs) {
  const to = await recipientOf(context, userId);
  const notices = to ? await worthSending(context, seqs) : [];
  if (notices.length === 0) return { left: [] };
  const now = context.clock.now();

  if ((await io.in(userRoom(userId)).fetchSockets()).length > 0) {
    // A phone that has lost its signal looks connected for up to a minute, so it may have missed these.
    const left = notices.filter(
      ({ createdAt }) => createdAt <= now && now < plus(createdAt, MAIL_WAIT),
    );
    return { left, notBefore: left[0] && plus(left[0].createdAt, MAIL_WAIT) };
  }

  // These are left to run out of tries, in case it is the clock that is wrong.
  const late = notices.filter((notice) => isTooLate(notice, now));
  const timely = notices.filter((notice) => !late.includes(notice));
  if (timely.length === 0 || (await sendWithinCaps(context, to, timely))) return { left: late };
  // Cut off by the server's stop, they go as soon as a server runs.
  return { left: notices, notBefore: context.signal?.aborted && now };
}

async function sendBatch(context, io, userId) {
  const batch = await context.transact(null, (work) => claimBatch(work, userId));
  if (!batch) return;
  const { left, notBefore } = await attempt(context, io, userId, batch.seqs);
  const kept = batch.isLastTry && !notBefore ? [] : seqsOf(left);
  const done = batch.seqs.filter((seq) => !kept.includes(seq));
  await context.transact(null, async (work) => {
    await finish(work, done);
    if (notBefore) await putBack(work, kept, batch.attempts, notBefore);
  });
}

/** The job that sends urgent notices by e-mail or SMS to people whose app is closed. */
export async function sendUrgentNotices(context, io) {
  for (let ids; (ids = await nextReaders(context, AT_ONCE)).length > 0; await context.rest()) {
    // One that fails must not leave the others running unseen, as the server stops.
    const results = await Promise.allSettled(ids.map((userId) => sendBatch(context, io, userId)));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
}
