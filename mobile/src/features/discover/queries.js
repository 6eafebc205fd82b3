import { keys } from '../../api/keys';
import { read, usePagedRead, useRead } from '../../api/read';
import { occupiedPage, resultsPage } from './cities';

/** `kind` is teams or players, and `cities` are ranked. */
function useByCity(name, readPage, { kind, sport, skill, cities }, enabled = true) {
  const url = `/${kind}`;
  const order = cities.map(({ id }) => id);
  return usePagedRead([...keys[kind], name, sport ?? null, skill ?? null, order.join()], url, {
    enabled: enabled && order.length > 0,
    queryFn({ pageParam, signal }) {
      const ask = (params) => read({ url, params: { sport, skill, ...params }, signal });
      return readPage(ask, order, pageParam);
    },
  });
}

export const useNearby = (wanted, enabled) => useByCity('nearby', resultsPage, wanted, enabled);

/** Its data is the ids of the cities that have any results, nearest first. */
export const useOccupiedCities = (wanted, enabled) =>
  useByCity('occupied', occupiedPage, wanted, enabled);

export const usePlayer = (id) => useRead(keys.player(id), `/players/${id}`);
