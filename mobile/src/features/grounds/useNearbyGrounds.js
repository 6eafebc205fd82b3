import { useMemo, useState } from 'react';
import { distanceKm } from '#rules/distance.js';
import { useMe } from '../../api/me';
import { withData } from '../../api/read';
import { placeParams } from '../places/components/PlaceFilter';
import { useOrigin } from '../places/useOrigin';
import { useGrounds } from './queries';

/**
 * A search that starts in the profile's city. `filters` are `{place, sport, date, time}`, `change`
 * takes some of them, and the `query`'s grounds come nearest first, each with its `km`.
 */
export function useNearbyGrounds(preset) {
  const { cityId } = useMe();
  const { point } = useOrigin();
  const [chosen, setChosen] = useState({});
  const filters = { place: { level: 'city', id: cityId }, ...preset, ...chosen };
  const { place, ...others } = filters;
  const query = useGrounds({ ...placeParams(place), ...others });
  const data = useMemo(
    () =>
      query.data
        ?.map((ground) => ({ ...ground, km: distanceKm(point, ground) }))
        .sort((a, b) => a.km - b.km),
    [query.data, point],
  );
  return {
    filters,
    change: (changes) => setChosen((before) => ({ ...before, ...changes })),
    query: withData(query, data),
  };
}
