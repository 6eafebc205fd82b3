const REST = 250;

/**
 * Refetches queries that the server says have changed. The first refresh goes at once, and a burst
 * costs one more. A query is settled only by a fetch that began after the news, since an earlier
 * one may have read the older state.
 */
export function createRefresher(queryClient) {
  const cache = queryClient.getQueryCache();
  const due = new Set();
  const fetchedSinceDue = new WeakSet();
  const resting = new WeakSet();

  function flush() {
    // A write stores its own reply, which must not land on top of something newer.
    if (due.size === 0 || queryClient.isMutating()) return;
    for (const query of due) {
      if (resting.has(query) || query.state.fetchStatus !== 'idle') continue;
      due.delete(query);
      resting.add(query);
      setTimeout(() => resting.delete(query) && flush(), REST);
      queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  // The caches call their listeners in the middle of a change, or of a render.
  const flushSoon = () => Promise.resolve().then(flush);

  function follow({ type, query, action }) {
    if (type === 'removed') due.delete(query);
    if (type !== 'updated' || !due.has(query)) return;
    if (action.type === 'fetch' && !action.meta?.fetchMore) fetchedSinceDue.add(query);
    else if (action.type === 'fetch' || action.manual) fetchedSinceDue.delete(query);
    else if (action.type === 'success' && fetchedSinceDue.has(query)) due.delete(query);
    flushSoon();
  }

  const stops = [cache.subscribe(follow), queryClient.getMutationCache().subscribe(flushSoon)];

  return {
    /** Each key covers all that start with it, so `[]` is everything. */
    refresh(queryKeys) {
      for (const query of queryKeys.flatMap((queryKey) => cache.findAll({ queryKey }))) {
        due.add(query);
        fetchedSinceDue.delete(query);
      }
      flush();
    },
    stop() {
      due.clear();
      stops.forEach((stop) => stop());
    },
  };
}
