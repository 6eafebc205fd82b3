import { useQuery } from '@tanstack/react-query';
import { HOUR, MINUTE } from '#rules/time.js';
import { setClock } from '../utils/clock';
import { createQueryClient, persistCache } from './cache';
import { publicRequest } from './client';
import { openStorage } from './storage';

// What is the same for every user has a cache of its own, which sign-out leaves alone.
const deploymentClient = createQueryClient();

const configQuery = {
  queryKey: ['config'],
  staleTime: 5 * MINUTE,
  async queryFn() {
    const { now, ...config } = await publicRequest({ url: '/config' });
    return { ...config, clockOffset: Date.parse(now) - Date.now() };
  },
};

const placesQuery = {
  queryKey: ['places'],
  staleTime: HOUR,
  structuralSharing: false,
  queryFn: async () => (await publicRequest({ url: '/places' })).items,
};

// The cache tells this listener before any screen, so no time is ever drawn in the wrong zone.
deploymentClient.getQueryCache().subscribe(({ query }) => {
  if (query.queryKey[0] === 'config' && query.state.data) setClock(query.state.data);
});

/** Learns the zone and the time where no screen is mounted to ask for them. */
export const fetchClock = async () => setClock(await configQuery.queryFn());

/** Restores the last copy. Resolves to a function that stops. */
export async function resumeDeployment() {
  const close = await persistCache(deploymentClient, openStorage('deployment:'));
  deploymentClient.mount();
  return () => {
    deploymentClient.unmount();
    close();
  };
}

/** The query of `{country, timeZone, publicUrl, signIn}`. Signed-in screens always have its data. */
export const useConfig = () => useQuery(configQuery, deploymentClient);

export const usePlaceList = () => useQuery(placesQuery, deploymentClient);
