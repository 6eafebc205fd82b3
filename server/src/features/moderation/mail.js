import { HOUR, MINUTE, minus, plus } from '#rules/time.js';
import { SendError } from '../../services/send-error.js';

export const MAILS_AN_HOUR = 6;
const RETRY_WAIT = MINUTE;
const MOST_LISTED = 20;

// No wait is an hour long, so a try that far off was booked by a clock that ran ahead.
const due = (db, now) =>
  db('reports').where((either) =>
    either.where('mailDueAt', '<=', now).orWhere('mailDueAt', '>', plus(now, HOUR)),
  );

/** The reports of one mail share their `mailedAt`. */
async function hasRoom(db, now) {
  const lastHour = db('reports').whereBetween('mailedAt', [minus(now, HOUR), plus(now, MINUTE)]);
  return (await lastHour.distinct('mailedAt')).length < MAILS_AN_HOUR;
}

/** It holds nobody's words, which a mailbox would keep for longer than a report may. */
function messageFor({ t, config }, reports) {
  const list = reports
    .slice(0, MOST_LISTED)
    .map(({ id, kind, subjectId }) => t('reportMail.line', { replace: { id, kind, subjectId } }));
  const subject = t('reportMail.subject', { count: reports.length });
  const body = [subject, list.join('\n'), t('reportMail.howToRead')].join('\n\n');
  return { to: config.operatorEmail, subject, body };
}

/** The job that tells the operator of new reports, all that wait in one mail, until it gets through. */
export async function mailReports(job) {
  const { db, clock, config, senders, signal, log } = job;
  if (!config.operatorEmail || !senders.email) return;
  const now = clock.now();
  if (!(await due(db, now).first('id')) || !(await hasRoom(db, now))) return;

  // Booking the retry is the claim: another server's update then matches none of these rows.
  const reports = await due(db, now)
    .update({ mailDueAt: plus(now, RETRY_WAIT) })
    .returning(['id', 'kind', 'subjectId']);
  if (reports.length === 0) return;
  try {
    await senders.email(messageFor(job, reports), signal);
  } catch (error) {
    if (signal?.aborted) return;
    if (!(error instanceof SendError)) throw error;
    log.error({ err: error }, 'The operator was not told of new reports');
    return;
  }
  const ids = reports.map(({ id }) => id);
  await db('reports').whereIn('id', ids).update({ mailDueAt: null, mailedAt: now });
}
