import { useQueryClient } from '@tanstack/react-query';
import { distanceKm } from '#rules/distance.js';
import { PAGE_SIZE } from '#rules/limits.js';
import { keys } from '../../api/keys';
import { read, usePagedRead, useRead } from '../../api/read';
import { useWatch } from '../../api/useWatch';

const LISTS = [...keys.grounds, 'nearest'];

const items = (reply) => reply.items;

export const nearestKey = (params) => [...LISTS, params];

/** Copies of the places, each with its `km` from the `point`, nearest first. */
export const nearestFirst = (places, point) =>
  places.map((place) => ({ ...place, km: distanceKm(point, place) })).sort((a, b) => a.km - b.km);

/**
 * Pages of the grounds that match `params`, nearest to `point` first. The first page also holds the
 * `pins` of them all, in that order, and each page asks for the next of those by id.
 */
export function useGroundPages(params, point, options) {
  async function queryFn({ pageParam, signal }) {
    const get = async (url, ids) =>
      items(await read({ url, params: { ...params, ids: ids?.join() }, signal }));
    if (pageParam) return { items: await get('/grounds', pageParam) };
    // A distance would tell where the device is, so none is kept.
    const sorted = nearestFirst(await get('/grounds/pins'), point);
    const pins = sorted.map(({ id, lat, lng }) => ({ id, lat, lng }));
    const ids = idsOfPage(pins, 0);
    return { pins, items: ids ? await get('/grounds', ids) : [] };
  }
  const getNextPageParam = (_, pages) => idsOfPage(pages[0].pins, pages.length);
  return usePagedRead(nearestKey(params), '/grounds', { queryFn, getNextPageParam, ...options });
}

function idsOfPage(pins, index) {
  const ids = pins.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE).map(({ id }) => id);
  return ids.length > 0 ? ids : null;
}

/** A list of the one ground, with its `freeSlot`, or an empty one if it no longer fits `params`. */
export const usePinnedGround = (id, params) =>
  useRead([...keys.grounds, 'pinned', id, params], '/grounds', {
    params: { ...params, ids: id },
    select: items,
  });

/** Waits while there is no `id`. A list's copy stands in, so a ground opens at once, even offline. */
export function useGround(id) {
  const queryClient = useQueryClient();
  const listed = () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: LISTS })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .flatMap(({ state }) => state.data?.pages.flatMap(items) ?? [])
      .find((ground) => ground.id === id);
  return useRead(keys.ground(id), `/grounds/${id}`, {
    enabled: Boolean(id),
    placeholderData: listed,
  });
}

/** A day's slots, kept up to date as others book. Waits while there is no `date`. */
export function useSlots(groundId, date) {
  useWatch('ground', groundId, [...keys.ground(groundId), 'slots']);
  return useRead([...keys.ground(groundId), 'slots', date], `/grounds/${groundId}/slots`, {
    params: { date },
    select: items,
    enabled: Boolean(groundId && date),
  });
}
