import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '#rules/time.js';
import { request } from './client';
import { keys } from './keys';

async function fetchMe({ signal }) {
  try {
    return await request({ url: '/me', signal });
  } catch (error) {
    if (error.code === 'no_profile') return null;
    throw error;
  }
}

/** Its data is null before Profile Setup. */
export const useMeQuery = () =>
  useQuery({ queryKey: keys.me, queryFn: fetchMe, staleTime: 5 * MINUTE });

/** The signed-in user. Every screen in the route table has one. */
export const useMe = () => useMeQuery().data;
