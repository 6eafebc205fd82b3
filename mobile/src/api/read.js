import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { request } from './client';
import { afterHeadStart } from './live';

export async function read(config) {
  await afterHeadStart();
  return request(config);
}

// Only the screen in front subscribes. One beneath it costs no requests, and refetches on return.

/** A GET. `options` are React Query's, and `meta: {persist: false}` keeps it off the disk. */
export function useRead(queryKey, url, { params, ...options } = {}) {
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => read({ url, params, signal }),
    subscribed: useIsFocused(),
    ...options,
  });
}

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** A GET of `{items, nextCursor}` pages, for `PagedList`. Its `data` is all the items so far. */
export function usePagedRead(queryKey, url, { params, ...options } = {}) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      read({ url, params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    subscribed: useIsFocused(),
    ...options,
  });
}
