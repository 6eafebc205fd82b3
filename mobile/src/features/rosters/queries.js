import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { useWrite } from '../../api/write';

/** Its data is the list of teams that the user has asked to join. */
export const useMyRequests = () =>
  useRead([...keys.teams, 'requested'], '/me/requests', { select: (page) => page.items });

/** Takes `{username}`. The reply's `status` is requested, or active for a member. */
export const useJoinTeam = () =>
  useWrite({
    send: (request) => ({ method: 'post', url: '/teams/join', data: request }),
    refreshes: [keys.teams, keys.anyTeam],
  });

/** Takes `{person, decision}`, where the decision is approve or decline. */
export const useDecideRequest = (teamId) =>
  useWrite({
    send: ({ person, decision }) => ({
      method: 'post',
      url: `/teams/${teamId}/members/${person.userId}/${decision}`,
    }),
    stores: () => keys.team(teamId),
    refreshes: [keys.team(teamId), keys.teams, keys.home, keys.anyMatch],
  });
