import { useEffect } from 'react';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { DAY, SECOND, msBetween } from '#rules/time.js';
import { ANY, invalidate } from '../../api/changes';
import { request } from '../../api/client';
import { keys } from '../../api/keys';
import { useAccountStorage } from '../../api/session';
import { serverNow } from '../../utils/clock';
import { noteSeenUpTo } from './announced';
import { INBOX_REQUEST, tidyTray } from './tray';

const readInbox = async () => (await request(INBOX_REQUEST)).items;

/** Keeps the badge, the inbox and the tray in step with notices that stop mattering. */
export function useLapsingNotices() {
  const queryClient = useQueryClient();
  const storage = useAccountStorage();
  useEffect(() => {
    let timer;
    const refreshUnread = () => invalidate(queryClient, { notices: ANY });
    const stop = queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (action?.type !== 'success' || action.manual || query.queryKey[0] !== keys.home[0]) return;
      // A failure leaves it to the next sync.
      Promise.allSettled([tidyTray(readInbox)]);
      if (storage && focusManager.isFocused()) noteSeenUpTo(storage, serverNow());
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
  }, [queryClient, storage]);
}
