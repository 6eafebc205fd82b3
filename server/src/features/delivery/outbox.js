import { DAILY_CAPS } from '#rules/limits.js';
import { bookingPath, matchPath, webLink } from '#rules/links.js';
import { describeNotice, switchOf } from '#rules/notices.js';
import { MINUTE, plus } from '#rules/time.js';
import { SendError } from '../../services/send-error.js';
import { countSmsNotice } from '../auth/attempts.js';
import { tryCountToday, uncount } from '../limits/daily.js';
import { findNotices } from '../notices/queries.js';
import { withLapsedRead } from '../notices/unread.js';
import { userRoom } from './sockets.js';

// Fewer than the mail pool's connections, which leaves the rest free for sign-in codes.
const AT_ONCE = 3;
// The wait doubles from a minute, so the last try comes about four hours after the first.
const MAX_ATTEMPTS = 9;
const waitAfter = (attempts) => MINUTE * 2 ** attempts;

/** Whether the notice still says something true and useful, as a retry may come hours later. */
async function stillHolds({ db }, notice) {
  // As of when it was stored, since `attempt` judges the time for itself.
  const [{ readAt }] = await withLapsedRead(db, [notice], notice.createdAt);
  return !readAt;
}

async function recipientOf({ db, config, senders }, notice) {
  if (['email', switchOf(notice.type)].some((name) => notice.switchedOff.includes(name)))
    return null;
  const { contact, channel } = await db('accounts').where({ id: notice.userId }).first();
  const isOpen = channel === 'email' || config.smsNotices;
  return contact && isOpen && senders[channel] ? { contact, channel } : null;
}

function messageFor({ t, config }, notice) {
  const text = describeNotice(t, notice);
  const path = notice.matchId ? matchPath(notice.matchId) : bookingPath(notice.bookingId);
  const link = webLink(config.publicUrl, path);
  return { subject: text, body: t('urgentNotice', { replace: { text, link } }) };
}

/**
 * Sends one message, unless its reader has had their day's fill. True if it is finished with.
 * It is counted first, so that two servers cannot both send the last, and uncounted if it fails.
 */
async function sendWithinCaps(context, userId, { contact, channel }, { subject, body }) {
  const { db, transact, senders, signal, t } = context;
  const { reason, seq, count } = await transact(null, (work) =>
    tryCountToday(work, userId, 'mails'),
  );
  if (reason) return true;
  if (channel === 'sms' && !(await countSmsNotice(context))) {
    await uncount(db, seq);
    return false;
  }
  const max = DAILY_CAPS.mails.all;
  const ending = count === max ? `\n\n${t('lastNoticeToday', { max })}` : '';
  try {
    await senders[channel]({ to: contact, subject, body: body + ending }, signal);
    return true;
  } catch (error) {
    await uncount(db, seq);
    if (signal?.aborted) return false;
    if (!(error instanceof SendError)) throw error;
    context.log.error({ err: error }, 'An urgent notice was not sent');
    return error.final;
  }
}

/** Tries one notice. True if it is finished with, whether sent or not. */
async function attempt(context, io, { noticeSeq, attempts }) {
  const [notice] = await findNotices(context.db, [noticeSeq]);
  const to = notice && (await recipientOf(context, notice));
  if (!to || !(await stillHolds(context, notice))) return true;
  // Too late to send, but left to run out of tries, in case it is the clock that is wrong.
  if ((notice.params.lapsesAt ?? notice.params.startAt) <= context.clock.now()) return false;

  // A phone that has lost its signal looks connected for up to a minute, so look once more.
  if ((await io.in(userRoom(notice.userId)).fetchSockets()).length > 0) return attempts > 0;
  return sendWithinCaps(context, notice.userId, to, messageFor(context, notice));
}

async function claimAndSend(context, io, entry) {
  const { db, clock, signal } = context;
  const { noticeSeq, attempts, dueAt } = entry;
  const row = () => db('outbox').where({ noticeSeq });
  // Booking the retry first is the claim: another server's update then matches no row, and a
  // crash in mid-send is retried like any other failure.
  const retry = { attempts: attempts + 1, dueAt: plus(clock.now(), waitAfter(attempts)) };
  if ((await row().where({ attempts }).update(retry)) === 0) return;
  if (await attempt(context, io, entry)) await row().delete();
  // Cut off by the server's stop, it goes as soon as a server runs, and has not used up a try.
  else if (signal?.aborted) await row().update({ attempts, dueAt });
  else if (retry.attempts >= MAX_ATTEMPTS) await row().delete();
}

async function nextEntries({ db, clock }) {
  const now = clock.now();
  const first = (...when) =>
    db('outbox')
      .where('dueAt', ...when)
      .orderBy('dueAt')
      .limit(AT_ONCE);
  const due = await first('<=', now);
  // No wait is this long, so such a try was booked by a clock that ran ahead.
  return due.length > 0 ? due : first('>', plus(now, waitAfter(MAX_ATTEMPTS)));
}

/** The job that sends urgent notices by e-mail or SMS to people whose app is closed. */
export async function sendUrgentNotices(context, io) {
  for (let entries; (entries = await nextEntries(context)).length > 0; await context.rest()) {
    // One that fails must not leave the others running unseen, as the server stops.
    const results = await Promise.allSettled(
      entries.map((entry) => claimAndSend(context, io, entry)),
    );
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
}
