import { DAILY_CAPS } from '#rules/limits.js';
import { NOTICE_TYPES } from '#rules/notices.js';
import { SendError } from '../../services/send-error.js';
import { countSmsNotice } from '../auth/attempts.js';
import { tryCountToday, uncount } from '../limits/daily.js';
import { composeMessage } from './message.js';

/** Counts one message against each cap that it falls under, or against none if one is full. */
async function countMessage(work, userId, notices) {
  const isFromStrangers = notices.every(({ type }) => NOTICE_TYPES[type].fromStrangers);
  const counts = [];
  for (const kind of isFromStrangers ? ['mails', 'strangerMails'] : ['mails']) {
    counts.push(await tryCountToday(work, userId, kind));
  }
  const seqs = counts.flatMap(({ seq }) => seq ?? []);
  const undo = async (db) => {
    for (const seq of seqs) await uncount(db, seq);
  };
  if (seqs.length === counts.length)
    return { undo, isLast: counts[0].count === DAILY_CAPS.mails.all };
  await undo(work.db);
  return null;
}

/**
 * Sends notices as one message, unless its reader has had their day's fill. True if it is finished
 * with. It is counted first, so that two servers cannot both send the last, and uncounted if it fails.
 */
export async function sendWithinCaps(context, to, notices) {
  const { db, transact, senders, signal } = context;
  const counted = await transact(null, (work) => countMessage(work, to.userId, notices));
  if (!counted) return true;
  if (to.channel === 'sms' && !(await countSmsNotice(context))) {
    await counted.undo(db);
    return false;
  }
  try {
    await senders[to.channel](await composeMessage(context, to, notices, counted.isLast), signal);
    return true;
  } catch (error) {
    await counted.undo(db);
    if (signal?.aborted) return false;
    if (!(error instanceof SendError)) throw error;
    context.log.error({ err: error }, 'An urgent notice was not sent');
    return error.final;
  }
}
