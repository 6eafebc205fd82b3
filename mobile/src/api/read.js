import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { request } from './client';
import { afterHeadStart } from './live';

export async function read(config) {
  await afterHeadStart();
  return request(config);
}

/**
 * Only the screen in front fetches. One beneath it costs no requests, and refetches on return.
 * Neither move draws it again, as `useIsFocused` would: only a change in what it reads does.
 * A caller that passes `subscribed` decides all this for itself.
 */
function useInFront(useKind, { enabled = true, ...options }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const follows = enabled && options.subscribed === undefined;
  const query = useKind({ ...options, enabled: follows ? () => navigation.isFocused() : enabled });

  const onReturn = useEffectEvent(() => query.refetch({ cancelRefetch: false }));
  // A reply still on its way at the return would be taken for a fresh one.
  const onLeave = useEffectEvent(() =>
    queryClient.cancelQueries({ queryKey: options.queryKey, exact: true, type: 'inactive' }),
  );
  useEffect(() => {
    if (!follows) return;
    const stops = [
      navigation.addListener('focus', () => onReturn()),
      navigation.addListener('blur', () => onLeave()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, follows]);
  return query;
}

/** A GET. `options` are React Query's, and `meta: {persist: false}` keeps it off the disk. */
export function useRead(queryKey, url, { params, ...options } = {}) {
  return useInFront(useQuery, {
    queryKey,
    queryFn: ({ signal }) => read({ url, params, signal }),
    ...options,
  });
}

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** A GET of `{items, nextCursor}` pages, for `PagedList`. Its `data` is all the items so far. */
export function usePagedRead(queryKey, url, { params, ...options } = {}) {
  return useInFront(useInfiniteQuery, {
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      read({ url, params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...options,
  });
}
