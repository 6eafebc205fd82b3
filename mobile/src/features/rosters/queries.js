import { useQueryClient } from '@tanstack/react-query';
import { consequencesOf } from '#rules/consequences.js';
import { useHomeCount } from '../../api/home';
import { keys } from '../../api/keys';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/write';
import { showStanding } from './joinQueries';

/** How many requests wait in all the teams that the user leads. */
export const useRequestCount = () => useHomeCount('requestCount');

/** Takes `{person, decision, replaces?}`: approve or decline, and the name that they are. */
export const useDecideRequest = (teamId) =>
  useWrite({
    send: ({ person, decision, replaces }) => ({
      method: 'post',
      url: `/teams/${teamId}/members/${person.userId}/${decision}`,
      params: decision === 'decline' ? { shown: consequencesOf.declining(person) } : {},
      data: replaces && { replaces: replaces.userId },
    }),
    creates: true,
    stores: () => keys.team(teamId),
    changes: { team: teamId },
  });

/** Takes the ids of the users whose requests the leader has seen. */
export const useApproveAll = (teamId) =>
  useWrite({
    send: (userIds) => ({
      method: 'post',
      url: `/teams/${teamId}/requests/approve`,
      data: { userIds },
    }),
    stores: () => keys.team(teamId),
    changes: { team: teamId },
  });

/** Undoes one person's removal or decline. */
export const useRestore = (teamId, userId) =>
  useWrite({
    send: () => ({ method: 'post', url: `/teams/${teamId}/members/${userId}/restore` }),
    creates: true,
    stores: () => keys.team(teamId),
    changes: { team: teamId },
  });

export const useResetLinks = (teamId) =>
  useWrite({
    send: () => ({ method: 'post', url: `/teams/${teamId}/links/reset` }),
    creates: true,
    changes: { team: teamId },
  });

/** Takes `{displayNames, shown}`. */
export const useAddNames = (teamId, onDone) =>
  useWrite({
    send: ({ displayNames, shown }) => ({
      method: 'post',
      url: `/teams/${teamId}/names`,
      params: { shown },
      data: { displayNames },
    }),
    creates: true,
    stores: () => keys.team(teamId),
    changes: { team: teamId },
    onSuccess: () => void onDone(),
  });

/** Takes `{displayName}`. */
export const useCorrectName = (teamId, userId) =>
  useWrite({
    send: (data) => ({ method: 'patch', url: `/teams/${teamId}/names/${userId}`, data }),
    stores: () => keys.team(teamId),
    changes: { team: teamId },
  });

/** Takes `{userId, role, shown}`. */
export const useSetRole = (teamId, onDone) =>
  useWrite({
    send: ({ userId, role, shown }) => ({
      method: 'patch',
      url: `/teams/${teamId}/members/${userId}`,
      params: { shown },
      data: { role },
    }),
    creates: true,
    stores: () => keys.team(teamId),
    changes: { team: teamId },
    onSuccess: () => void onDone(),
  });

/** Takes `{userId, shown}`. With the user's own id it leaves the team. */
export function useEndMembership(teamId, onDone) {
  const queryClient = useQueryClient();
  const me = useMe();
  return useWrite({
    send: ({ userId, shown }) => ({
      method: 'delete',
      url: `/teams/${teamId}/members/${userId}`,
      params: { shown },
    }),
    changes: { team: teamId },
    // The reply is empty, and on a weak signal the fresh roster is a while away.
    onSuccess(reply, input) {
      const { userId } = input;
      queryClient.setQueryData(keys.team(teamId), (team) => {
        const members = team.members.filter((member) => member.userId !== userId);
        const viewer = userId === me.id ? { status: null, role: null } : team.viewer;
        return { ...team, members, memberCount: members.length, viewer };
      });
      if (userId === me.id) showStanding(queryClient, teamId, null);
      onDone?.(input);
    },
  });
}
