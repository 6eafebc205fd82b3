import { useQueryClient } from '@tanstack/react-query';
import { usernameIn } from '#rules/usernames.js';
import { ANY } from '../../api/changes';
import { useHomeQuery } from '../../api/home';
import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { useWrite } from '../../api/write';
import { useAskForNotifications } from '../notices/permission';
import { useOpenInvitations } from '../teams/invitationQueries';
import { LOOK_UPS } from '../teams/queries';

const MY_REQUESTS = [...keys.teams, 'requested'];
const MY_INVITATIONS = [...keys.teams, 'inviting'];
const items = (page) => page.items;
const without = (teamId) => (page) =>
  page && { ...page, items: page.items.filter((team) => team.id !== teamId) };

/** Its data is the list of teams that the user has asked to join. */
export const useMyRequests = () => useRead(MY_REQUESTS, '/me/requests', { select: items });

/** Its data is a few teams whose name or username starts with `text`. */
export const useSuggestions = (text) =>
  useRead([...keys.teams, 'suggestions', text], '/teams/suggestions', {
    params: { username: text },
    enabled: Boolean(usernameIn(text)),
    select: items,
    meta: { persist: false },
  });

// The replies hold no team, and on a weak signal a fresh one is a while away.
export function showStanding(queryClient, teamId, status) {
  const update = (team) =>
    team?.id === teamId ? { ...team, viewer: { ...team.viewer, status } } : undefined;
  queryClient.setQueriesData({ queryKey: LOOK_UPS }, update);
  queryClient.setQueryData(keys.team(teamId), update);
}

/** Takes `{username, note}`. The reply's `status` is requested, or active for a member. */
export function useJoinTeam() {
  const queryClient = useQueryClient();
  const askForNotifications = useAskForNotifications();
  return useWrite({
    send: (request) => ({ method: 'post', url: '/teams/join', data: request }),
    changes: { team: ANY },
    onSuccess({ teamId, status }) {
      showStanding(queryClient, teamId, status);
      askForNotifications();
    },
  });
}

export const wasApprovedFirst = (error) => error?.code === 'already_member';

/** `onApprovedFirst` is for a caller that goes away with the request. */
export function useWithdraw(teamId, onApprovedFirst) {
  const queryClient = useQueryClient();
  return useWrite({
    send: () => ({ method: 'delete', url: `/me/requests/${teamId}` }),
    changes: { team: teamId },
    onError: (error) => void (wasApprovedFirst(error) && onApprovedFirst?.()),
    onSuccess() {
      showStanding(queryClient, teamId, null);
      queryClient.setQueryData(MY_REQUESTS, without(teamId));
    },
  });
}

/** The teams that have invited the user. Most people have none, and Home's count spares them the request. */
export function useMyInvitations() {
  const count = useHomeQuery({ subscribed: true, select: (home) => home.invitationCount });
  const enabled = count.data > 0;
  const { query, items } = useOpenInvitations(MY_INVITATIONS, '/me/invitations', { enabled });
  const refetch = () => Promise.all([count.refetch(), query.refetch()]);
  return { query, refetch, items: enabled ? items : [] };
}

/** Takes `{teamId, how}`: accept or decline. */
export function useAnswerInvitation(onJoined) {
  const queryClient = useQueryClient();
  const askForNotifications = useAskForNotifications();
  return useWrite({
    send: ({ teamId, how }) => ({ method: 'post', url: `/me/invitations/${teamId}/${how}` }),
    changes: { team: ANY },
    onSuccess(team, { teamId, how }) {
      queryClient.setQueryData(MY_INVITATIONS, without(teamId));
      if (how === 'decline') return;
      queryClient.setQueryData(keys.team(teamId), team);
      showStanding(queryClient, teamId, 'active');
      askForNotifications();
      onJoined?.(teamId);
    },
  });
}
