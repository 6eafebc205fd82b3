import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { keys } from '../../api/keys';
import { useMe } from '../../api/me';
import { useNotificationPermission } from '../notices/permission';
import { remindersFor, scheduleReminders } from './localReminders';

/** Keeps the phone's own reminders in step with Home, while the app is open. */
export function useLocalReminders() {
  const queryClient = useQueryClient();
  const { id, muted } = useMe();
  // iOS schedules nothing before the user has allowed it.
  const permission = useNotificationPermission();

  useEffect(() => {
    let scheduled;
    function reconcile() {
      const reminders = remindersFor(queryClient.getQueryData(keys.home), { id, muted });
      // Home syncs at every answer of every teammate, which changes no reminder.
      const wanted = JSON.stringify(reminders);
      if (!reminders || wanted === scheduled) return;
      scheduled = wanted;
      // A failure leaves it to the next sync.
      scheduleReminders(reminders).catch(() => (scheduled = null));
    }
    // The kept copy of Home may be older than what the closed app has scheduled since.
    if (muted.includes('matches') || !queryClient.getQueryState(keys.home)?.isInvalidated) {
      reconcile();
    }
    return queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (action?.type === 'success' && query.queryKey[0] === keys.home[0]) reconcile();
    });
  }, [queryClient, id, muted, permission]);
}
