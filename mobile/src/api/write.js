import { useRef, useState } from 'react';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidate } from './changes';
import { request } from './client';
import { isRetryable } from './errors';
import { currentAccount } from './session';

// The server keeps keys per user, so they need to be unique but not secret.
export const newKey = () =>
  [Date.now(), Math.random(), Math.random()].map((n) => n.toString(36)).join('');

export const withKey = (config, key) => ({ ...config, headers: { 'Idempotency-Key': key } });

export async function storeReply(queryClient, queryKey, reply) {
  // A read that began before the write would put the older state back.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, reply);
}

/**
 * A mutation that is sent now or fails now.
 * - `send(input)` gives the axios request: `{method, url, data?, params?}`.
 * - `creates` adds an Idempotency-Key, which a retry of the same content repeats.
 * - `stores(reply, input)` gives the query key that the reply belongs under.
 * - `changes` names the records that it changes, such as `{team: id}`. See `changes.js`.
 * Other options are React Query's.
 */
export function useWrite({ send, creates, stores, changes = {}, ...options }) {
  const queryClient = useQueryClient();
  const [account] = useState(currentAccount);
  const unsettledKeys = useRef(new Map());

  async function sendWithKey(config) {
    const content = JSON.stringify([config.url, config.data]);
    const key = unsettledKeys.current.get(content) ?? newKey();
    unsettledKeys.current.set(content, key);
    const reply = await request(withKey(config, key), account);
    // After a success, earlier content sent again is a new wish and must not be taken for a retry.
    unsettledKeys.current.clear();
    return reply;
  }

  async function mutationFn(input) {
    try {
      const config = send(input);
      const reply = await (creates ? sendWithKey(config) : request(config, account));
      if (stores) await storeReply(queryClient, stores(reply, input), reply);
      invalidate(queryClient, changes);
      return reply;
    } catch (error) {
      // A refusal often means that the screen was out of date.
      if (!isRetryable(error)) invalidate(queryClient, changes);
      throw error;
    }
  }

  const write = useMutation({ mutationFn, ...options });
  return { ...write, retry: () => write.mutate(write.variables) };
}
