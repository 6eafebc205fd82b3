import { useRef, useState } from 'react';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { request } from './client';
import { isRetryable } from './errors';
import { currentAccount } from './session';

// The server keeps keys per user, so they need to be unique but not secret.
export const newKey = () =>
  [Date.now(), Math.random(), Math.random()].map((n) => n.toString(36)).join('');

const withKey = (config, key) => ({ ...config, headers: { 'Idempotency-Key': key } });

/**
 * Creates one record however often its content changes between tries. A try that got no answer may
 * have succeeded, so all share a key, and what was edited since then follows as an amendment.
 */
async function createOnce(config, resumes, account) {
  const { attempt, keep, amend, isSpent } = resumes;
  const { key, tries } = attempt ?? { key: newKey(), tries: [] };
  await keep({ key, tries: [...tries, config.data] });
  const made = await request(withKey(config, key), account).catch(async (error) => {
    if (!isRetryable(error)) await keep({ key, tries });
    throw error;
  });
  if (attempt && isSpent?.(made)) return createOnce(config, { ...resumes, attempt: null }, account);
  const edits = Object.entries(config.data).filter(([name, value]) =>
    tries.some((earlier) => JSON.stringify(earlier[name]) !== JSON.stringify(value)),
  );
  return edits.length > 0 ? request(amend(made, Object.fromEntries(edits)), account) : made;
}

/**
 * A mutation that is sent now or fails now.
 * - `send(input)` gives the axios request: `{method, url, data?, params?}`.
 * - `creates` adds an Idempotency-Key, which a retry of the same content repeats.
 * - `resumes` is for a record with a draft, which holds the `attempt` that `keep(attempt)` gave it.
 *   `amend(reply, edits)` gives the request that edits the record, and `isSpent(reply)` says that
 *   the user has since given that record up, so a new one is due.
 * - `stores(reply, input)` gives the query key that the reply belongs under.
 * - `refreshes` lists the query keys to invalidate, or is a function of `input` that does.
 * Other options are React Query's.
 */
export function useWrite({ send, creates, resumes, stores, refreshes = [], ...options }) {
  const queryClient = useQueryClient();
  const [account] = useState(currentAccount);
  const unsettledKeys = useRef(new Map());

  async function sendOnce(config) {
    const content = JSON.stringify([config.url, config.data]);
    const key = unsettledKeys.current.get(content) ?? newKey();
    unsettledKeys.current.set(content, key);
    const reply = await request(withKey(config, key), account);
    // After a success, earlier content sent again is a new wish and must not be taken for a retry.
    unsettledKeys.current.clear();
    return reply;
  }

  function deliver(config) {
    if (resumes) return createOnce(config, resumes, account);
    return creates ? sendOnce(config) : request(config, account);
  }

  function refresh(input) {
    for (const queryKey of Array.isArray(refreshes) ? refreshes : refreshes(input)) {
      queryClient.invalidateQueries({ queryKey });
    }
  }

  async function mutationFn(input) {
    try {
      const reply = await deliver(send(input));
      if (stores) {
        // A read that began before the write would put the older state back.
        await queryClient.cancelQueries({ queryKey: stores(reply, input), exact: true });
        queryClient.setQueryData(stores(reply, input), reply);
      }
      refresh(input);
      return reply;
    } catch (error) {
      // A refusal often means that the screen was out of date.
      if (!isRetryable(error)) refresh(input);
      throw error;
    }
  }

  const write = useMutation({ mutationFn, ...options });
  return { ...write, retry: () => write.mutate(write.variables) };
}

/** Edits the record `id` under `url` or, with no `id`, creates one, for a form with no draft. */
export function useSave(url, id, options) {
  const [attempt, keep] = useState(null);
  const amend = (record, data) => ({ method: 'patch', url: `${url}/${record.id}`, data });
  return useWrite({
    send: (data) => (id ? amend({ id }, data) : { method: 'post', url, data }),
    resumes: id ? null : { attempt, keep, amend },
    ...options,
  });
}
