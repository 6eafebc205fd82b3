import { useQueryClient } from '@tanstack/react-query';
import { distanceKm } from '#rules/distance.js';
import { MAX_RANKED_CITIES } from '#rules/schemas/search.js';
import { ANY } from '../../api/changes';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWrite } from '../../api/write';
import { usePlaces } from '../places/queries';

const boxesKey = [...keys.challenges, 'box'];
const challengeKey = (id) => [...keys.challenges, 'one', id];

const challengeWrite = {
  creates: true,
  stores: (challenge) => challengeKey(challenge.id),
  changes: { challenge: ANY },
};

export const useChallenges = (box) =>
  usePagedRead([...boxesKey, box], '/challenges', { params: { box } });

export const useChallenge = (id) => useRead(challengeKey(id), `/challenges/${id}`);

/** The first page of the teams that play `team`'s sport in its province, nearest city first. */
export function useNearbyTeams({ sport, cityId }) {
  const { lineage, search, landmarkOf, query: places } = usePlaces();
  const home = landmarkOf(cityId);
  const { district, province } = lineage(cityId);
  const rank = (city) => (city.id === cityId ? 0 : city.parentId === district?.id ? 1 : 2);
  const km = (city) => distanceKm(home, city) ?? Number.MAX_VALUE;
  const cities = province ? search('city', '', province.id) : [{ id: cityId }];
  const cityOrder = cities
    .sort((a, b) => rank(a) - rank(b) || km(a) - km(b))
    .slice(0, MAX_RANKED_CITIES)
    .map(({ id }) => id)
    .join();
  return useRead([...keys.teams, 'opponents', sport, cityId, cities.length], '/teams', {
    params: { sport, cityOrder },
    // A shorter list shown first would be replaced under the user's finger.
    enabled: !places.isLoading,
    select: (page) => page.items,
  });
}

export const useSendChallenge = () =>
  useWrite({ ...challengeWrite, send: (data) => ({ method: 'post', url: '/challenges', data }) });

const withChanged = (box, changed) =>
  box && {
    ...box,
    pages: box.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === changed.id ? changed : item)),
    })),
  };

/** Takes `{step, version}`, with the new terms for a counter. */
export function useChallengeStep(id) {
  const queryClient = useQueryClient();
  return useWrite({
    ...challengeWrite,
    send: ({ step, ...data }) => ({ method: 'post', url: `/challenges/${id}/${step}`, data }),
    onSuccess: (changed) =>
      queryClient.setQueriesData({ queryKey: boxesKey }, (box) => withChanged(box, changed)),
  });
}
