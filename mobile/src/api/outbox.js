import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ApiError, isRetryable } from './errors';

const entryIn = (entries, id) => entries.find((entry) => entry.id === id) ?? null;

/**
 * Writes that outlive their screen. Each job is sent now or fails now, and waits as failed until
 * `retry` or `discard`. Its entry is `{id, job, status: 'sending' | 'failed' | 'sent'}`, with its
 * `progress`, `error` or `reply`, and `retried` from the second try on.
 * - `send(job, {retried, onProgress, isCurrent})` gives the reply, or throws an `ApiError`.
 * - `idOf(job)` names it. A new job takes the place of one with the same id.
 * - `laneOf(job)` groups jobs that go one at a time, since what has left cannot be recalled.
 * - `chained` fails the jobs behind one that got no answer, as `untried`: it may yet arrive, and
 *   would undo them.
 * - `storage` is `{read(), write(jobs)}`. What a restart cut off comes back failed, `interrupted`.
 * - `keepsSent` leaves a sent entry in place until it is discarded.
 */
export function createOutbox({ send, idOf, laneOf = idOf, chained, storage, keepsSent }) {
  const store = createStore(() => []);
  const entries = store.getState;
  const setEntries = (next) => store.setState(next, true);
  let idsBeforeRestoring = new Set();
  const lanes = new Map();

  const get = (id) => entryIn(entries(), id);

  function put(id, entry) {
    idsBeforeRestoring?.add(id);
    const kept = entry && (keepsSent || entry.status !== 'sent') ? [entry] : [];
    setEntries(
      get(id) ? entries().flatMap((e) => (e.id === id ? kept : e)) : [...entries(), ...kept],
    );
  }

  function restore(jobs) {
    const error = new ApiError({ code: 'interrupted' });
    const cutOff = (jobs ?? [])
      .map((job) => ({ id: idOf(job), job, status: 'failed', error }))
      .filter(({ id }) => !idsBeforeRestoring.has(id));
    idsBeforeRestoring = null;
    if (cutOff.length > 0) setEntries([...cutOff, ...entries()]);
  }
  const restored = Promise.allSettled([storage?.read().then(restore)]);

  // A full disk costs only the Retry after a restart, so it must not stop the job.
  const unsentJobs = () =>
    entries()
      .filter((e) => e.status !== 'sent')
      .map((e) => e.job);
  const save = () => Promise.allSettled([restored.then(() => storage?.write(unsentJobs()))]);

  /** Runs `work` after all that the lane holds. */
  function inTurn(lane, work) {
    const result = (lanes.get(lane) ?? restored).then(work);
    const turn = Promise.allSettled([result]);
    lanes.set(lane, turn);
    turn.then(() => lanes.get(lane) === turn && lanes.delete(lane));
    return result;
  }

  function failBehind({ job }, error) {
    const isBehind = (entry) => entry.status === 'sending' && laneOf(entry.job) === laneOf(job);
    setEntries(
      entries().map((e) => (isBehind(e) ? { ...e, status: 'failed', error, untried: true } : e)),
    );
  }

  function start(job, retried) {
    const id = idOf(job);
    const isCurrent = () => get(id)?.ended === entry.ended && get(id).status === 'sending';
    const update = (state) => isCurrent() && put(id, { ...entry, ...state });

    async function deliver() {
      await saved;
      if (!isCurrent()) return {};
      try {
        const onProgress = (progress) => update({ progress });
        const reply = await send(job, { retried, onProgress, isCurrent });
        update({ status: 'sent', reply });
        save();
        return { reply };
      } catch (error) {
        update({ status: 'failed', error });
        if (chained && isRetryable(error)) failBehind(entry, error);
        return { error };
      }
    }

    const ended = inTurn(laneOf(job), deliver);
    const entry = { id, job, status: 'sending', progress: 0, retried, ended };
    put(id, entry);
    const saved = save();
    return ended;
  }

  function replace(id, entry) {
    put(id, entry);
    save();
  }

  return {
    get,
    inTurn,
    restored,
    entries,
    store,
    /** Resolves to `{reply}` or `{error}`, or to neither if the job was dropped before its turn. */
    add: (job) => start(job, false),
    /** As `add`. A job that has not failed is not sent again, and gives what its last try does. */
    retry: (id) => (get(id)?.status === 'failed' ? start(get(id).job, true) : get(id)?.ended),
    discard: (id) => replace(id, null),
    /** For a job that turns out to have arrived, though its reply did not. */
    markSent: (id) => replace(id, get(id) && { ...get(id), status: 'sent', error: undefined }),
  };
}

/** An outbox's `storage`, under one key of the account's. */
export const storedAs = ({ storage }, key) => ({
  read: () => storage.read(key),
  write: (jobs) => storage.write(key, jobs),
});

/** `[select(entries), outbox]`, kept up to date. `open()` gives the outbox, once for each screen. */
export function useOutbox(open, select = (entries) => entries) {
  const [outbox] = useState(open);
  return [useStore(outbox.store, useShallow(select)), outbox];
}

/** `[entry, outbox]` for one job. The entry is null while there is none. */
export const useOutboxEntry = (open, id) => useOutbox(open, (entries) => entryIn(entries, id));
