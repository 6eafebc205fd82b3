import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { useMe } from '../../api/me';
import { placeParams } from '../places/components/PlaceFilter';
import { useOrigin } from '../places/useOrigin';
import { nearestFirst, nearestKey, useGroundPages } from './queries';

/** The position stays out of the query's key, which is stored, so a move has to start it again. */
function useRefetchOnMove(point, queryKey) {
  const queryClient = useQueryClient();
  const position = [point?.lat, point?.lng].join();
  const sortedFor = useRef(position);
  const refetch = useEffectEvent(async () => {
    await queryClient.cancelQueries({ queryKey, exact: true });
    await queryClient.invalidateQueries({ queryKey, exact: true });
  });
  useEffect(() => {
    if (sortedFor.current !== position) refetch();
    sortedFor.current = position;
  }, [position]);
}

/**
 * A search that starts in the profile's city. `filters` are `{place, sport, date, time}`, `change`
 * takes some of them, and the `query`'s grounds come nearest to `point` first, each with its `km`.
 */
export function useNearbyGrounds(preset) {
  const { cityId } = useMe();
  const { point } = useOrigin();
  const [chosen, setChosen] = useState({});
  const filters = { place: { level: 'city', id: cityId }, ...preset, ...chosen };
  const { place, ...others } = filters;
  const params = { ...placeParams(place), ...others };
  const select = useCallback(
    ({ pages }) =>
      nearestFirst(
        pages.flatMap((page) => page.items),
        point,
      ),
    [point],
  );
  const query = useGroundPages(params, point, { select });
  useRefetchOnMove(point, nearestKey(params));
  const change = (changes) => setChosen((before) => ({ ...before, ...changes }));
  return { filters, change, params, point, query };
}
