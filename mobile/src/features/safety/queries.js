import { ANY } from '../../api/changes';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWrite } from '../../api/write';

export const useBlockedPeople = () => usePagedRead([...keys.blocked, 'list'], '/me/blocked');

export const useIsBlocked = (userId) =>
  useRead([...keys.blocked, userId], '/me/blocked', {
    params: { userId },
    select: ({ items }) => items.length > 0,
  });

/** Takes whether the person is to be blocked. */
export const useSetBlocked = (userId) =>
  useWrite({
    send: (blocked) => ({ method: blocked ? 'put' : 'delete', url: `/me/blocked/${userId}` }),
    changes: { blocked: userId, team: ANY, challenge: ANY },
  });

export const useSendReport = () =>
  useWrite({ send: (data) => ({ method: 'post', url: '/reports', data }), creates: true });
