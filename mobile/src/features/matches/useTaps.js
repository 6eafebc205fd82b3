import { useEffect, useState, useSyncExternalStore } from 'react';
import { isRetryable } from '../../api/errors';
import { currentAccount } from '../../api/session';
import { serverNow } from '../../utils/clock';
import { IDLE, tapQueueOf } from './tapQueue';
import { holds, withTaps } from './taps';

/**
 * `paint(match)` lays the taps that are still on their way over the server's copy. Call it in the
 * component that reads the query, so that the two change in the same render.
 */
export function useTaps() {
  const [account] = useState(currentAccount);
  const queue = tapQueueOf(account);
  const queues = useSyncExternalStore(queue.subscribe, queue.read);
  const paint = (match) =>
    match?.viewer ? withTaps(match, queues[match.id]?.waiting ?? [], account.id) : match;
  /** When the user last answered for a match since the app started, or ''. */
  function answeredAt({ id }) {
    const { waiting, outcomes } = queues[id] ?? IDLE;
    const last = waiting.filter(({ kind }) => kind === 'answer').at(-1) ?? outcomes.answer?.tap;
    return last?.at ?? '';
  }
  return { queue, queues, paint, answeredAt, userId: account.id };
}

/**
 * One `kind` of tap on a painted match: `send(fields)`, and how the last one stands. `status` is
 * sending, saved, failed or null, and a failure comes with its `tap`, `error` and `dismiss`.
 */
export function useTap(match, kind) {
  const { queue, queues, userId } = useTaps();
  const { waiting, outcomes } = queues[match.id] ?? IDLE;
  const sending = waiting.some((each) => each.kind === kind);
  const { tap, error, untried } = (!sending && outcomes[kind]) || {};
  const held = Boolean(tap) && holds(match, tap, userId);

  // Only the reply was lost: a later read shows that the server has the tap.
  const arrived = Boolean(error) && isRetryable(error) && !untried && held;
  useEffect(() => {
    if (arrived) queue.conclude(match.id, kind, { tap });
  }, [arrived, queue, match.id, kind, tap]);

  const failed = Boolean(error) && !arrived;
  return {
    status: sending ? 'sending' : failed ? 'failed' : held ? 'saved' : null,
    tap: failed ? tap : null,
    error: failed ? error : null,
    send: (fields) => queue.add(match.id, { ...fields, kind, at: serverNow() }),
    dismiss: () => queue.conclude(match.id, kind, null),
  };
}
