import { useQuery } from '@tanstack/react-query';
import { useMe } from '../../api/me';
import { currentLocation } from '../../services/location';
import { usePlaces } from './queries';

/**
 * Where distances are measured from. `point` is the profile's `city` until `locate()` finds the
 * device, whose position all screens then share. It is neither stored nor sent.
 */
export function useOrigin() {
  const { city } = usePlaces().lineage(useMe().cityId);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['device-location'],
    queryFn: () => currentLocation(),
    enabled: false,
    networkMode: 'always',
    meta: { persist: false },
  });
  return {
    point: data ?? city,
    city,
    located: Boolean(data),
    refused: data === null,
    locating: isFetching,
    locate: () => refetch(),
  };
}

/** "800 m", "2.4 km" or "31 km" */
export function distanceText(t, km) {
  if (km < 0.95) return t('places.metres', { number: Math.max(1, Math.round(km * 10)) * 100 });
  return t('places.kilometres', { number: km < 9.95 ? km.toFixed(1) : Math.round(km) });
}
