import { bookingPath, matchPath, webLink } from '#rules/links.js';
import { describeNotice, groupOf } from '#rules/notices.js';
import { isReady } from '#rules/ready.js';
import { needsReminder } from '#rules/reminders.js';
import { MINUTE, plus } from '#rules/time.js';
import { SendError } from '../../services/senders.js';
import { countSmsNotice } from '../auth/codes.js';
import { findNotices } from '../notices/queries.js';
import { userRoom } from './sockets.js';

const BATCH = 20;
// The wait doubles from a minute, so the last try comes about four hours after the first.
const MAX_ATTEMPTS = 9;

/** Whether the notice still says something true and useful, as a retry may come hours later. */
async function stillHolds({ db, clock }, notice) {
  const { type, params, matchId, teamId, userId } = notice;
  if (notice.readAt || params.startAt <= clock.now()) return false;
  if (type.endsWith('_cancelled')) return true;
  const match = await db('matches').where({ id: matchId }).first();
  const member = await db('memberships').where({ teamId, userId, status: 'active' }).first();
  if (match.status !== 'scheduled' || !member) return false;
  if (type === 'ready_cleared') return !isReady(match, teamId);
  return needsReminder((await db('availability').where({ matchId, userId }).first())?.state);
}

async function recipientOf({ db, config, senders }, notice) {
  if (['email', groupOf(notice.type)].some((name) => notice.switchedOff.includes(name)))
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

/** Tries one notice. True if it is finished with, whether sent or not. */
async function attempt(context, io, { noticeSeq, attempts }) {
  const [notice] = await findNotices(context.db, [noticeSeq]);
  const to = notice && (await recipientOf(context, notice));
  if (!to || !(await stillHolds(context, notice))) return true;

  // A phone that has lost its signal looks connected for up to a minute, so look once more.
  if ((await io.in(userRoom(notice.userId)).fetchSockets()).length > 0) return attempts > 0;
  if (to.channel === 'sms' && !(await countSmsNotice(context))) return false;
  try {
    await context.senders[to.channel]({ to: to.contact, ...messageFor(context, notice) });
    return true;
  } catch (error) {
    if (!(error instanceof SendError)) throw error;
    context.log.error({ err: error }, 'An urgent notice was not sent');
    return error.final;
  }
}

async function claimAndSend(context, io, entry) {
  const { db, clock } = context;
  const { noticeSeq, attempts } = entry;
  // Booking the retry first is the claim: another server's update then matches no row, and a
  // crash in mid-send is retried like any other failure.
  const retry = { attempts: attempts + 1, dueAt: plus(clock.now(), MINUTE * 2 ** attempts) };
  if ((await db('outbox').where({ noticeSeq, attempts }).update(retry)) === 0) return;
  const finished = (await attempt(context, io, entry)) || retry.attempts >= MAX_ATTEMPTS;
  if (finished) await db('outbox').where({ noticeSeq }).delete();
}

/** The job that sends urgent notices by e-mail or SMS to people whose app is closed. */
export async function sendUrgentNotices(context, io) {
  const { db, clock } = context;
  const due = () => db('outbox').where('dueAt', '<=', clock.now()).orderBy('dueAt').limit(BATCH);
  for (let entries = await due(); entries.length > 0; entries = await due()) {
    await Promise.all(entries.map((entry) => claimAndSend(context, io, entry)));
  }
}
