import { ANY } from '../../api/changes';
import { defineCreation } from '../../api/creations';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWrite } from '../../api/write';

/** `filter` is `{status}` or `{mine: true}`. */
export const useTournaments = (filter) =>
  usePagedRead([...keys.tournaments, filter], '/tournaments', { params: filter });

/** Waits while there is no `id`. */
export const useTournament = (id) =>
  useRead(keys.tournament(id), `/tournaments/${id}`, { enabled: Boolean(id) });

// Every change answers with the tournament as it now stands.
const caching = {
  stores: (tournament) => keys.tournament(tournament.id),
  changes: { tournament: ANY },
};
const useChange = (send, options) => useWrite({ send, ...caching, ...options });

export const tournamentCreation = defineCreation({ url: '/tournaments', ...caching });

export const useEditTournament = (id) =>
  useChange((data) => ({ method: 'patch', url: `/tournaments/${id}`, data }));

export const useAddTeam = (id) =>
  useChange((data) => ({ method: 'post', url: `/tournaments/${id}/teams`, data }));

export const useRemoveTeam = (id) =>
  useChange((teamId) => ({ method: 'delete', url: `/tournaments/${id}/teams/${teamId}` }));

export const useSetWinner = (id, options) =>
  useChange(
    (teamId) => ({ method: 'put', url: `/tournaments/${id}/winner`, data: { teamId } }),
    options,
  );

/** Takes `{reason}`. */
export const useCallOff = (id) =>
  useChange((data) => ({ method: 'post', url: `/tournaments/${id}/cancel`, data }));
