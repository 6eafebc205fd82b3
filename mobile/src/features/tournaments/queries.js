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

/** Takes `{username}` or `{name}`. */
export const useAddSide = (id) =>
  useChange((data) => ({ method: 'post', url: `/tournaments/${id}/teams`, data }));

const entriesOf = (id) => `/tournaments/${id}/entries`;

/** Accepts the organiser's invitation, or else asks to enter. */
export const useEnter = (id) =>
  useChange((teamId) => ({ method: 'post', url: entriesOf(id), data: { teamId } }));

export const useApproveEntry = (id) =>
  useChange((entryId) => ({ method: 'post', url: `${entriesOf(id)}/${entryId}/approve` }));

export const useEndEntry = (id) =>
  useChange(({ entryId, shown }) => ({
    method: 'delete',
    url: `${entriesOf(id)}/${entryId}`,
    params: { shown },
  }));

/** Takes `{entryId}`, `{teamId}` or `{name}`. */
export const useSetWinner = (id, options) =>
  useChange((data) => ({ method: 'put', url: `/tournaments/${id}/winner`, data }), options);

/** Takes `{reason}`. */
export const useCallOff = (id) =>
  useChange((data) => ({ method: 'post', url: `/tournaments/${id}/cancel`, data }));
