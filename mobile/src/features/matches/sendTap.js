import { onlineManager } from '@tanstack/react-query';
import { teamIdsOf } from '#rules/sides.js';
import { request } from '../../api/client';
import { keys } from '../../api/keys';

function requestFor({ matchId, kind, teamId, state, note, ready, userId, paid }) {
  const url = `/matches/${matchId}`;
  if (kind === 'paid') return { method: 'put', url: `${url}/payments/${userId}`, data: { paid } };
  if (kind === 'answer') {
    return { method: 'put', url: `${url}/availability`, data: { teamId, state, note, userId } };
  }
  const side = ready
    ? { method: 'post', data: { teamId } }
    : { method: 'delete', params: { teamId } };
  return { url: `${url}/ready`, ...side };
}

async function store(match, { queryClient }) {
  const lists = [
    [keys.home, 'matches'],
    [keys.home, 'laterWeeks'],
    ...teamIdsOf(match).map((teamId) => [keys.upcoming(teamId), 'items']),
  ];
  // A read that began before the write would put the older state back.
  const queryKeys = [keys.match(match.id), ...lists.map(([queryKey]) => queryKey)];
  await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  queryClient.setQueryData(keys.match(match.id), match);
  const refreshed = (listed) =>
    listed.id === match.id && match.viewer
      ? Object.fromEntries(Object.keys(listed).map((field) => [field, match[field]]))
      : listed;
  for (const [queryKey, list] of lists) {
    queryClient.setQueryData(
      queryKey,
      (data) => data && { ...data, [list]: data[list].map(refreshed) },
    );
  }
}

/** Sends one tap, and stores the match that it answers with. */
export async function sendTap(tap, account) {
  // Going offline ends the request, so that the taps behind it cannot fire on reconnecting.
  const abort = new AbortController();
  const stop = onlineManager.subscribe((online) => online || abort.abort());
  const match = await request({ ...requestFor(tap), signal: abort.signal }, account).finally(stop);
  await store(match, account);
}
