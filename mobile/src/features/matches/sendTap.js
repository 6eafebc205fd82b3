import { onlineManager } from '@tanstack/react-query';
import { request } from '../../api/client';
import { keys } from '../../api/keys';

function requestFor({ matchId, kind, teamId, state, note, ready }) {
  const url = `/matches/${matchId}`;
  if (kind === 'answer') {
    return { method: 'put', url: `${url}/availability`, data: { teamId, state, note } };
  }
  const side = ready
    ? { method: 'post', data: { teamId } }
    : { method: 'delete', params: { teamId } };
  return { url: `${url}/ready`, ...side };
}

async function store(match, { queryClient }) {
  // A read that began before the write would put the older state back.
  await Promise.all(
    [keys.match(match.id), keys.home].map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  queryClient.setQueryData(keys.match(match.id), match);
  const refreshed = (listed) =>
    listed.id === match.id && match.viewer
      ? Object.fromEntries(Object.keys(listed).map((field) => [field, match[field]]))
      : listed;
  queryClient.setQueryData(
    keys.home,
    (home) => home && { ...home, matches: home.matches.map(refreshed) },
  );
}

/** Sends one tap, and stores the match that it answers with. */
export async function sendTap(tap, account) {
  // Going offline ends the request, so that the taps behind it cannot fire on reconnecting.
  const abort = new AbortController();
  const stop = onlineManager.subscribe((online) => online || abort.abort());
  const match = await request({ ...requestFor(tap), signal: abort.signal }, account).finally(stop);
  await store(match, account);
}
