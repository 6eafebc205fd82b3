import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { request } from '../../api/client';
import { isRetryable } from '../../api/errors';
import { keys } from '../../api/keys';
import { asListed } from './taps';

/** `waiting` taps, oldest first, and for each kind of tap how its last one ended. */
export const IDLE = { waiting: [], outcomes: {} };

function requestFor(matchId, { kind, teamId, state, note, ready }) {
  const url = `/matches/${matchId}`;
  if (kind === 'answer') {
    return { method: 'put', url: `${url}/availability`, data: { teamId, state, note } };
  }
  const side = ready
    ? { method: 'post', data: { teamId } }
    : { method: 'delete', params: { teamId } };
  return { url: `${url}/ready`, ...side };
}

function createTapQueue(account) {
  const { queryClient } = account;
  const listeners = new Set();
  let queues = {};

  const queueOf = (matchId) => queues[matchId] ?? IDLE;

  function update(matchId, waiting, outcomes) {
    const queue = { waiting, outcomes: { ...queueOf(matchId).outcomes, ...outcomes } };
    queues = { ...queues, [matchId]: queue };
    listeners.forEach((listener) => listener());
  }

  /** Going offline ends the request, so that the taps behind it cannot fire on reconnecting. */
  function send(matchId, tap) {
    const abort = new AbortController();
    const stop = onlineManager.subscribe((online) => online || abort.abort());
    return request({ ...requestFor(matchId, tap), signal: abort.signal }, account).finally(stop);
  }

  async function store(match) {
    // A read that began before the write would put the older state back.
    await Promise.all(
      [keys.match(match.id), keys.home].map((queryKey) => queryClient.cancelQueries({ queryKey })),
    );
    queryClient.setQueryData(keys.match(match.id), match);
    const refreshed = (listed) =>
      listed.id === match.id && match.viewer ? asListed(listed, match, account.id) : listed;
    queryClient.setQueryData(
      keys.home,
      (home) => home && { ...home, matches: home.matches.map(refreshed) },
    );
  }

  async function drain(matchId) {
    do {
      const [tap] = queueOf(matchId).waiting;
      const error = await send(matchId, tap)
        .then(store)
        .catch((failure) => failure);
      const [, ...rest] = queueOf(matchId).waiting;
      // A request with no reply may yet arrive, and would undo whatever was sent after it.
      const dropped = error && isRetryable(error) ? rest.splice(0) : [];
      const ended = [
        { tap, error },
        ...dropped.map((each) => ({ tap: each, error, untried: true })),
      ];
      update(matchId, rest, Object.fromEntries(ended.map((end) => [end.tap.kind, end])));
    } while (queueOf(matchId).waiting.length > 0);
    for (const queryKey of [keys.match(matchId), keys.home, keys.anyTeam]) {
      queryClient.invalidateQueries({ queryKey });
    }
  }

  return {
    read: () => queues,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    add(matchId, tap) {
      const { waiting } = queueOf(matchId);
      update(matchId, [...waiting, tap], { [tap.kind]: null });
      // As a mutation, it holds back live refreshes, which an older reply would otherwise undo.
      if (waiting.length === 0) {
        new MutationObserver(queryClient, { mutationFn: drain }).mutate(matchId);
      }
    },
    conclude: (matchId, kind, outcome) =>
      update(matchId, queueOf(matchId).waiting, { [kind]: outcome }),
  };
}

const byAccount = new WeakMap();

/** Sends each match's taps one at a time, in order, whichever screen is open by then. */
export function tapQueueOf(account) {
  if (!byAccount.has(account)) byAccount.set(account, createTapQueue(account));
  return byAccount.get(account);
}
