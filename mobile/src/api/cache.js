import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { DAY } from '#rules/time.js';
import { withinBudget } from './cacheBudget';
import { isGone } from './errors';

// Raise this when a reply changes shape, so that no screen meets an older build's copy.
const CACHE_VERSION = '8';
const CACHE_KEY = 'cache';
const KEEP_FOR = 30 * DAY;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Only a dropped connection is tried again unasked: a timeout has had its 15 seconds.
      queries: { gcTime: Infinity, retry: (tries, { code }) => tries < 1 && code === 'network' },
      // Left to itself, React Query holds a write made offline and fires it later.
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });

// By default a failed refetch would drop the copy that offline reading depends on.
const isWorthKeeping = ({ state, meta }) =>
  state.data != null &&
  meta?.persist !== false &&
  !isGone(state.error) &&
  Date.now() - state.dataUpdatedAt < KEEP_FOR;

/** A kept copy comes back as good data that is due for a refetch. */
function asRestored({ clientState, ...saved }) {
  const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  const queries = withinBudget(clientState.queries).map((query) => ({
    ...query,
    state: { ...query.state, ...settled },
  }));
  return { ...saved, clientState: { ...clientState, queries } };
}

/** After a save that failed, as on a full device, tries the more wanted half, down to nothing. */
function halved({ persistedClient: { clientState, ...saved } }) {
  const queries = withinBudget(clientState.queries);
  if (queries.length === 0) return undefined;
  const half = queries.slice(0, Math.floor(queries.length / 2));
  return { ...saved, clientState: { ...clientState, queries: half } };
}

// Not the start of a fetch, which comes with the tap that opens a screen and changes nothing kept.
const changesCopy = ({ type, action }) =>
  type === 'removed' || (type === 'updated' && action.type !== 'fetch');

export const removeCache = (storage) => storage.remove(CACHE_KEY);

/** Fills the client from storage and keeps the two in step. Resolves to a function that stops. */
export async function persistCache(queryClient, storage) {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      key: CACHE_KEY,
      storage: { getItem: storage.read, setItem: storage.write, removeItem: storage.remove },
      serialize: asRestored,
      deserialize: (saved) => saved,
      retry: halved,
    }),
    buster: CACHE_VERSION,
    maxAge: KEEP_FOR,
    dehydrateOptions: {
      shouldDehydrateQuery: isWorthKeeping,
      shouldDehydrateMutation: () => false,
    },
  };
  // An unreadable copy is removed, and the app starts without it.
  await Promise.allSettled([persistQueryClientRestore(options)]);
  const unsubscribe = queryClient
    .getQueryCache()
    .subscribe((event) => changesCopy(event) && persistQueryClientSave(options));
  return () => {
    unsubscribe();
    storage.close();
    queryClient.clear();
  };
}
