import { useQueryClient } from '@tanstack/react-query';
import { ANY } from '../../api/changes';
import { useHomeCount } from '../../api/home';
import { keys } from '../../api/keys';
import { usePagedRead } from '../../api/read';
import { useWrite } from '../../api/write';
import { serverNow } from '../../utils/clock';

export const useNotices = () => usePagedRead(keys.notices, '/notifications');

export const useUnreadCount = () => useHomeCount('unreadCount');

function withRead(inbox, id) {
  const readAt = serverNow();
  const mark = (notice) =>
    !notice.readAt && (!id || notice.id === id) ? { ...notice, readAt } : notice;
  return { ...inbox, pages: inbox.pages.map((page) => ({ ...page, items: page.items.map(mark) })) };
}

/** Marks the notice with this id as read, or all of them with none. It shows at once. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useWrite({
    send: (id) => ({
      method: 'post',
      url: id ? `/notifications/${id}/read` : '/notifications/read',
    }),
    changes: { notices: ANY },
    onMutate(id) {
      const inbox = queryClient.getQueryData(keys.notices);
      const home = queryClient.getQueryData(keys.home);
      const unreadCount = id ? Math.max(home?.unreadCount - 1, 0) : 0;
      const shown = [
        [keys.notices, inbox, inbox && withRead(inbox, id)],
        [keys.home, home, home && { ...home, unreadCount }],
      ].map(([key, before, after]) => [key, before, queryClient.setQueryData(key, after)]);
      return function undo() {
        // Whatever the server has said since is newer than the copy from before.
        for (const [key, before, after] of shown) {
          if (queryClient.getQueryData(key) === after) queryClient.setQueryData(key, before);
        }
      };
    },
    onError: (_error, _id, undo) => undo(),
  });
}
