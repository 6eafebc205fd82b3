import { MAX_USER_TEAMS } from '#rules/limits.js';
import { isUsername, usernameIn } from '#rules/usernames.js';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWrite } from '../../api/write';

/** Its data is the list of the user's teams, each with `viewer.role`. */
export const useMyTeams = () =>
  useRead([...keys.teams, 'mine'], '/teams', {
    params: { mine: true, limit: MAX_USER_TEAMS },
    select: (page) => page.items,
  });

/** Waits while there is no `id`. */
export const useTeam = (id) => useRead(keys.team(id), `/teams/${id}`, { enabled: Boolean(id) });

export const LOOK_UPS = [...keys.teams, 'look-up'];

/** The team that typed or pasted text names. Waits until the text holds a possible username. */
export function useTeamLookUp(text) {
  const username = usernameIn(text ?? '');
  return useRead([...LOOK_UPS, username], '/teams/look-up', {
    params: { username },
    enabled: isUsername(username),
    meta: { persist: false },
  });
}

/** Takes `{username}` as it was pasted, and leaves the preview ready for the join screen. */
export const useFindTeam = () =>
  useWrite({
    send: (params) => ({ method: 'get', url: '/teams/look-up', params }),
    stores: (team) => [...LOOK_UPS, team.username],
  });

export const useMatchHistory = (id) =>
  usePagedRead([...keys.team(id), 'matches'], `/teams/${id}/matches`);

/** Its data is `{available, alternatives?}`. `ownerId` is the team that may hold it already. */
export const useUsernameCheck = (username, { ownerId, sport, enabled }) =>
  useRead([...keys.teams, 'username', username, ownerId, sport], `/usernames/${username}`, {
    params: { ownerId, sport },
    enabled,
    gcTime: 0,
    meta: { persist: false },
  });

export const useEditTeam = (id) =>
  useWrite({
    send: (data) => ({ method: 'patch', url: `/teams/${id}`, data }),
    stores: () => keys.team(id),
    changes: { team: id },
  });
