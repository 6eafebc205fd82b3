import { useEffect, useState } from 'react';
import { MutationObserver } from '@tanstack/react-query';
import { invalidate } from '../../api/changes';
import { isRetryable } from '../../api/errors';
import { createOutbox, useOutbox } from '../../api/outbox';
import { perAccount } from '../../api/perAccount';
import { currentAccount } from '../../api/session';
import { newKey } from '../../api/write';
import { serverNow } from '../../utils/clock';
import { sendTap } from './sendTap';
import { holds, withTaps } from './taps';

/** Sends each match's taps one at a time, in order, whichever screen is open by then. */
const taps = perAccount((account) =>
  createOutbox({
    idOf: (tap) => tap.id,
    laneOf: (tap) => tap.matchId,
    chained: true,
    keepsSent: true,
    send: (tap) => sendTap(tap, account),
  }),
);

const isSending = ({ status }) => status === 'sending';
const ofMatch = (entries, id) => entries.filter(({ job }) => job.matchId === id);
const ofKind = (entries, id, kind, userId) =>
  ofMatch(entries, id).filter(({ job }) => job.kind === kind && job.userId === userId);

/**
 * `optimistic(match)` lays the taps that are still on their way over the server's copy. Call it in
 * the component that reads the query, so that the two change in the same render.
 */
export function useTaps() {
  const [account] = useState(currentAccount);
  const [entries] = useOutbox(taps);
  function optimistic(match) {
    if (!match?.viewer) return match;
    const waiting = ofMatch(entries, match.id).filter(isSending);
    return withTaps(
      match,
      waiting.map(({ job }) => job),
      account.id,
    );
  }
  /** When the user last answered for a match since the app started, or ''. */
  const answeredAt = ({ id }) => ofKind(entries, id, 'answer').at(-1)?.job.at ?? '';
  return { optimistic, answeredAt };
}

/**
 * One `kind` of tap on an optimistic match: `send(fields)`, and how the last one stands. `status` is
 * sending, saved, failed or null, and a failure comes with its `tap`, `error` and `dismiss`.
 * With a `userId`, they are a leader's taps on that player's row.
 */
export function useTap(match, kind, userId) {
  const [{ queryClient }] = useState(currentAccount);
  const own = (entries) => ofKind(entries, match.id, kind, userId);
  const [last, outbox] = useOutbox(taps, (entries) => own(entries).at(-1));
  const { id, job: tap, error, untried } = last ?? {};
  const held = Boolean(tap) && holds(match, tap);

  // Only the reply was lost: a later read shows that the server has the tap.
  const arrived = Boolean(error) && isRetryable(error) && !untried && held;
  useEffect(() => {
    if (arrived) outbox.markSent(id);
  }, [arrived, outbox, id]);

  async function refreshAfter(ended) {
    await ended;
    if (ofMatch(outbox.entries(), match.id).some(isSending)) return;
    invalidate(queryClient, { match: match.id });
  }

  function dismiss() {
    for (const entry of own(outbox.entries())) {
      if (!isSending(entry)) outbox.discard(entry.id);
    }
  }

  function send(fields) {
    const about = { matchId: match.id, kind, userId };
    const ended = outbox.add({ ...fields, ...about, id: newKey(), at: serverNow() });
    dismiss();
    // As a mutation, it holds back live refreshes, which an older reply would otherwise undo.
    new MutationObserver(queryClient, { mutationFn: refreshAfter }).mutate(ended);
  }

  const failed = Boolean(error) && !arrived;
  return {
    status: last?.status === 'sending' ? 'sending' : failed ? 'failed' : held ? 'saved' : null,
    tap: failed ? tap : null,
    error: failed ? error : null,
    send,
    dismiss,
  };
}
