import { useMemo, useState } from 'react';
import { SCOPES } from '#rules/schemas/search.js';
import { useMe } from '../../api/me';
import { usePlaces } from '../places/queries';
import { useOrigin } from '../places/useOrigin';
import { rankCities } from './cities';

/**
 * Discover's filters, which start in the profile's city. The `place` looked in is the one at the
 * level of `scope` that holds `aroundId`, or null for anywhere. `cities` are its own, nearest first.
 */
export function useDiscovery() {
  const { cityId } = useMe();
  const { lineage, search, landmarkOf } = usePlaces();
  const { point } = useOrigin();
  const [chosen, setChosen] = useState({ kind: 'teams', scope: 'city' });
  const change = (changes) => setChosen((before) => ({ ...before, ...changes }));

  const around = lineage(chosen.aroundId ?? cityId);
  const place = around[chosen.scope] ?? null;
  const cities = useMemo(
    () => rankCities(search('city', '', place?.id), point, cityId, { lineage, landmarkOf }),
    [search, lineage, landmarkOf, place, point, cityId],
  );

  function choosePlace(picked) {
    // Within one's own district or province, a narrower scope leads back to one's own city.
    const isOwn = !picked || lineage(cityId)[picked.level]?.id === picked.id;
    change({ aroundId: isOwn ? null : picked.id, scope: picked?.level ?? null });
  }

  const scopes = SCOPES.filter((scope) => around[scope]);
  const wider = place && around[SCOPES[SCOPES.indexOf(place.level) + 1]];
  return { ...chosen, place, wider, scopes, cities, change, choosePlace, startOver: setChosen };
}
