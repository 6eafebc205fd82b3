import { ANY } from '../../api/changes';
import { defineCreation } from '../../api/creations';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWatch } from '../../api/useWatch';
import { useWrite } from '../../api/write';

/** `filter` is `{status}` or `{mine: true}`. */
export const useTournaments = (filter) =>
  usePagedRead([...keys.tournaments, filter], '/tournaments', { params: filter });

/** Waits while there is no `id`. */
export const useTournament = (id) =>
  useRead(keys.tournament(id), `/tournaments/${id}`, { enabled: Boolean(id) });

/** As `useTournament`, and kept up to date for someone who has no part in it. */
export function useLiveTournament(id) {
  useWatch('tournament', id, keys.tournament(id));
  return useTournament(id);
}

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
  useChange(({ teamId }) => ({ method: 'post', url: entriesOf(id), data: { teamId } }));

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

export const useMakeDraw = (id) =>
  useChange(({ shown, ...data }) => ({
    method: 'post',
    url: `/tournaments/${id}/draw`,
    data,
    params: { shown },
  }));

/** The bookings in the way of a draw. It is kept with the ground, whose changes are what outdate it. */
export const useClashes = ({ id, groundId, teams }, plan) =>
  useRead(
    [...keys.ground(groundId), 'clashes', id, teams.length, plan],
    `/tournaments/${id}/draw/clashes`,
    {
      params: plan,
      select: (page) => page.items,
      meta: { persist: false },
    },
  );

const fixtureAt = (id, fixtureId) => `/tournaments/${id}/fixtures/${fixtureId}`;

export const useMoveFixture = (id, fixtureId) =>
  useChange((data) => ({ method: 'patch', url: fixtureAt(id, fixtureId), data }));

export const useScoreFixture = (id, fixtureId) =>
  useChange((data) => ({ method: 'put', url: `${fixtureAt(id, fixtureId)}/result`, data }));

export const useClearScore = (id, fixtureId, options) =>
  useChange(() => ({ method: 'delete', url: `${fixtureAt(id, fixtureId)}/result` }), options);
