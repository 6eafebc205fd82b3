import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { LOCAL_REMINDER_LEAD, MAX_LOCAL_REMINDERS } from '#rules/reminders.js';
import { msBetween } from '#rules/time.js';
import { matchesIn } from '../../api/home';
import { keys } from '../../api/keys';
import { useMe } from '../../api/me';
import { i18n } from '../../i18n/i18n';
import { Notifier } from '../../services/notifier';
import { serverNow } from '../../utils/clock';
import { useNotificationPermission } from '../notices/permission';
import { titleOf } from './fixture';

function reminderFor(match, accountId) {
  const { id, startAt } = match;
  const tag = `upcoming ${id}`;
  return {
    tag,
    title: titleOf(i18n.t, match),
    body: i18n.t('matches.localReminder', { startAt, context: match.movedAt ? 'moved' : '' }),
    // A press opens it as a notice that the inbox has no need to mark.
    data: { accountId, notice: { id: tag, type: 'kick_off_soon', matchId: id, readAt: startAt } },
  };
}

const delayOf = ({ startAt }) => msBetween(serverNow(), startAt) - LOCAL_REMINDER_LEAD;

const isDue = (match) => match.status === 'scheduled' && delayOf(match) > 0;

/** Keeps one reminder on the phone for each match ahead, since a closed app hears nothing. */
export function useLocalReminders() {
  const queryClient = useQueryClient();
  const { id: accountId, muted } = useMe();
  const isMuted = muted.includes('matches');
  // iOS schedules nothing before the user has allowed it.
  const permission = useNotificationPermission();

  useEffect(() => {
    let scheduled;
    function reconcile() {
      const home = queryClient.getQueryData(keys.home);
      const matches = isMuted ? [] : home && matchesIn(home);
      if (!matches) return;
      const due = matches.filter(isDue).slice(0, MAX_LOCAL_REMINDERS);
      const reminders = due.map((match) => reminderFor(match, accountId));
      // Home syncs at every answer of every teammate, which changes no reminder.
      const wanted = JSON.stringify(reminders);
      if (wanted === scheduled) return;
      scheduled = wanted;
      const timed = reminders.map((each, index) => ({ ...each, delay: delayOf(due[index]) }));
      // A failure leaves it to the next sync.
      Notifier.schedule(timed).catch(() => (scheduled = null));
    }
    reconcile();
    return queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (action?.type === 'success' && query.queryKey[0] === keys.home[0]) reconcile();
    });
  }, [queryClient, accountId, isMuted, permission]);
}
