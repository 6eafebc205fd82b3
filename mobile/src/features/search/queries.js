import { SEARCH_KINDS } from '#rules/schemas/search.js';
import { MINUTE } from '#rules/time.js';
import { keys } from '../../api/keys';
import { useOnline } from '../../api/online';
import { usePagedRead } from '../../api/read';

const FIRST_FEW = 3;

const groupsOf = ({ pages: [page] }) =>
  SEARCH_KINDS.map((id) => ({ id, ...page[id] })).filter(({ items }) => items.length > 0);

/**
 * With a `kind`, its data is that kind's results, paged. Without, it is a group for each kind that
 * has any: `{id: kind, items, nextCursor}`. What people search for is never written to the device.
 */
export function useSearch(kind, filters, enabled) {
  const online = useOnline();
  return usePagedRead([...keys.search, kind, filters], '/search', {
    params: kind ? { ...filters, kind } : { ...filters, limit: FIRST_FEW },
    enabled,
    getNextPageParam: (page) => (kind ? page[kind].nextCursor : null),
    select: kind ? ({ pages }) => pages.flatMap((page) => page[kind].items) : groupsOf,
    // The last results stay while the next load, so the list does not blink at each letter.
    placeholderData: (data, last) => (online && last?.queryKey.at(-2) === kind ? data : undefined),
    gcTime: 5 * MINUTE,
    meta: { persist: false },
  });
}
