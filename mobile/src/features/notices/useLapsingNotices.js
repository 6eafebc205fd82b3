import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { MAX_PAGE_SIZE } from '#rules/limits.js';
import { NOTICE_TYPES } from '#rules/notices.js';
import { DAY, SECOND, msBetween } from '#rules/time.js';
import { ANY, invalidate } from '../../api/changes';
import { request } from '../../api/client';
import { keys } from '../../api/keys';
import { Notifier } from '../../services/notifier';
import { serverNow } from '../../utils/clock';
import { tagOf } from './subjects';

/** Takes out of the system's tray the notices that the inbox no longer holds as unread. */
async function tidyTray() {
  // The tray also holds chat messages and the phone's own reminders.
  const shown = (await Notifier.shown())
    .map((data) => data.notice)
    .filter((notice) => NOTICE_TYPES[notice.type]);
  if (shown.length === 0) return;
  const { items } = await request({ url: '/notifications', params: { limit: MAX_PAGE_SIZE } });
  const unread = items.filter(({ readAt }) => !readAt).map(tagOf);
  for (const tag of shown.map(tagOf)) if (!unread.includes(tag)) await Notifier.dismiss(tag);
}

/** Keeps the badge, the inbox and the tray in step with notices that stop mattering. */
export function useLapsingNotices() {
  const queryClient = useQueryClient();
  useEffect(() => {
    let timer;
    const refreshUnread = () => invalidate(queryClient, { notices: ANY });
    const stop = queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (action?.type !== 'success' || action.manual || query.queryKey[0] !== keys.home[0]) return;
      // A failure leaves it to the next sync.
      Promise.allSettled([tidyTray()]);
      clearTimeout(timer);
      // The server sends no word when a kick-off or a challenge's time passes.
      const { unreadChangesAt } = query.state.data;
      if (!unreadChangesAt) return;
      const wait = msBetween(serverNow(), unreadChangesAt);
      timer = setTimeout(refreshUnread, Math.min(Math.max(wait, SECOND), DAY));
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [queryClient]);
}
