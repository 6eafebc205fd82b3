import { usePlaceList } from '../../api/deployment';
import { indexPlaces } from './placeIndex';

const NO_PLACES = [];

// Every card in a list asks for names, and they share one index.
const indexes = new WeakMap();

/** The look-ups of `indexPlaces`, and the list's `query`. Names are '' until loaded. */
export function usePlaces() {
  const query = usePlaceList();
  const places = query.data ?? NO_PLACES;
  if (!indexes.has(places)) indexes.set(places, indexPlaces(places));
  return { ...indexes.get(places), query };
}
