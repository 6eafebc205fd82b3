import { useQueryClient } from '@tanstack/react-query';
import { isOpenInvitation } from '#rules/invitations.js';
import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { useWrite } from '../../api/write';
import { useNow } from '../../utils/clock';

const invitedKey = (teamId) => [...keys.teams, 'invited', teamId];

/** Reads a list whose items each have an `invitation`. Gives its `query`, and the `items` still open. */
export function useOpenInvitations(key, url, options) {
  const now = useNow();
  const query = useRead(key, url, options);
  const items = query.data?.items.filter(({ invitation }) => isOpenInvitation(invitation, now));
  return { query, items: items ?? [] };
}

/** For leaders: the people whom a team has invited. */
export const useInvited = (teamId) =>
  useOpenInvitations(invitedKey(teamId), `/teams/${teamId}/invitations`);

// On a weak signal the fresh list is a while away.
function useShowInvitation(teamId, person) {
  const queryClient = useQueryClient();
  return (invitation) =>
    void queryClient.setQueryData(invitedKey(teamId), (page) => {
      const others = page?.items.filter(({ userId }) => userId !== person.userId) ?? [];
      return { ...page, items: invitation ? [{ ...person, invitation }, ...others] : others };
    });
}

/**
 * Takes the name on the roster that `person` replaces, if any. It sends no key: a repeat is harmless,
 * and a lost reply's key would make inviting again after a withdrawal look like a retry.
 */
export function useInvite(teamId, person) {
  const show = useShowInvitation(teamId, person);
  return useWrite({
    send: (name) => ({
      method: 'post',
      url: `/teams/${teamId}/invitations`,
      params: { shown: person.userId },
      data: { username: person.username, replaces: name?.userId },
    }),
    changes: { team: teamId },
    onSuccess: ({ invitation }) => show(invitation),
  });
}

export function useWithdrawInvitation(teamId, person) {
  const show = useShowInvitation(teamId, person);
  return useWrite({
    send: () => ({ method: 'delete', url: `/teams/${teamId}/invitations/${person.userId}` }),
    changes: { team: teamId },
    onSuccess: () => show(null),
  });
}

/** Takes `{username}` as it was typed. */
export const useFindPlayer = () =>
  useWrite({ send: (params) => ({ method: 'get', url: '/players/look-up', params }) });
