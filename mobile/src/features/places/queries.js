import { usePlaceList } from '../../api/deployment';
import { indexPlaces } from './placeIndex';

const NO_PLACES = [];

// Every card in a list asks for names, and they share one index.
const indexes = new WeakMap();

/** `{nameOf(id), lineage(id), search(level, text, withinId), query}`. Names are '' until loaded. */
export function usePlaces() {
  const query = usePlaceList();
  const places = query.data ?? NO_PLACES;
  if (!indexes.has(places)) indexes.set(places, indexPlaces(places));
  return { ...indexes.get(places), query };
}
