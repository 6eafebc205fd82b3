import { LOCAL_REMINDER_LEAD, MAX_LOCAL_REMINDERS } from '#rules/reminders.js';
import { minus, msBetween } from '#rules/time.js';
import { matchesIn } from '../../api/home';
import { i18n } from '../../i18n/i18n';
import { Notifier } from '../../services/notifier';
import { serverNow } from '../../utils/clock';
import { titleOf } from './fixture';

const remindAt = ({ startAt }) => minus(startAt, LOCAL_REMINDER_LEAD);

const isDue = (match) =>
  match.status === 'scheduled' && match.myAnswer?.state !== 'no' && remindAt(match) > serverNow();

function reminderFor(match, accountId) {
  const { id, startAt } = match;
  const tag = `upcoming ${id}`;
  return {
    tag,
    at: remindAt(match),
    title: titleOf(i18n.t, match),
    body: i18n.t('matches.localReminder', { startAt, context: match.movedAt ? 'moved' : '' }),
    // A press opens it as a notice that the inbox has no need to mark.
    data: { accountId, notice: { id: tag, type: 'kick_off_soon', matchId: id, readAt: startAt } },
  };
}

/** One reminder for each match ahead that the user has not said no to. Null until Home is known. */
export function remindersFor(home, { id, muted }) {
  if (muted.includes('matches')) return [];
  if (!home) return null;
  const due = matchesIn(home).filter(isDue).slice(0, MAX_LOCAL_REMINDERS);
  return due.map((match) => reminderFor(match, id));
}

export const scheduleReminders = (reminders) =>
  Notifier.schedule(
    reminders.map(({ at, ...message }) => ({ ...message, delay: msBetween(serverNow(), at) })),
  );
