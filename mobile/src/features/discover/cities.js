import { distanceKm } from '#rules/distance.js';
import { MAX_RANKED_CITIES } from '#rules/schemas/search.js';

// Teams and players are placed by city alone, so ranking the cities sorts them all by distance.
// `ask(params)` below is one request for a page of them, and `order` the ranked cities' ids.

const ASKS_PER_SWEEP = 8;

/**
 * Nearest to `origin` first, each with its `km` if both have coordinates. One with none follows the
 * furthest town of its district, or else of its province. With no coordinates to start from, the
 * order is `homeId`, its district, its province and the rest, as seen from the home's landmark.
 */
export function rankCities(cities, origin, homeId, { lineage, landmarkOf }) {
  const areasOf = (id) =>
    Object.values(lineage(id))
      .map((place) => place.id)
      .reverse();
  const isLocated = origin?.lat != null;
  const from = isLocated ? origin : landmarkOf(homeId);
  const homeAreas = isLocated ? [] : areasOf(homeId);

  const furthest = new Map();
  for (const city of cities) {
    const km = distanceKm(from, city);
    if (km === null) continue;
    for (const id of areasOf(city.id)) furthest.set(id, Math.max(km, furthest.get(id) ?? 0));
  }

  return cities
    .map((city) => {
      const areas = areasOf(city.id);
      const shared = areas.filter((id) => homeAreas.includes(id)).length;
      const roughKm = furthest.get(areas.find((id) => furthest.has(id))) ?? Infinity;
      return { city, shared, roughKm, unlocated: city.lat == null };
    })
    .sort(
      (a, b) =>
        b.shared - a.shared ||
        a.roughKm - b.roughKm ||
        a.unlocated - b.unlocated ||
        (b.city.id === homeId) - (a.city.id === homeId),
    )
    .map(({ city }) => ({ ...city, km: distanceKm(origin, city) }));
}

const batchAt = (order, from) => order.slice(from, from + MAX_RANKED_CITIES).join();

/** A page of results. It is empty only if no later batch of cities has any. */
export async function resultsPage(ask, order, position) {
  const { from = 0, cursor } = position ?? {};
  const { items, nextCursor } = await ask({ cityOrder: batchAt(order, from), cursor });
  if (nextCursor) return { items, nextCursor: { from, cursor: nextCursor } };
  const next = { from: from + MAX_RANKED_CITIES };
  if (next.from >= order.length) return { items, nextCursor: null };
  return items.length > 0 ? { items, nextCursor: next } : resultsPage(ask, order, next);
}

/** A page of the cities that have results. Each request skips the rest of the last city seen. */
export async function occupiedPage(ask, order, position) {
  const found = new Set();
  let from = position ?? 0;
  for (let asks = 0; from < order.length && (asks < ASKS_PER_SWEEP || found.size === 0); asks++) {
    const { items, nextCursor } = await ask({ cityOrder: batchAt(order, from) });
    for (const { cityId } of items) found.add(cityId);
    from = nextCursor ? order.indexOf(items.at(-1).cityId) + 1 : from + MAX_RANKED_CITIES;
  }
  return { items: [...found], nextCursor: from < order.length ? from : null };
}
