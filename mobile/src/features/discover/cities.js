import { distanceKm } from '#rules/distance.js';
import { MAX_RANKED_CITIES } from '#rules/schemas/search.js';

// Teams and players are placed by city alone, so ranking the cities sorts them all by distance.
// `ask(params)` below is one request for a page of them, and `order` the ranked cities' ids.

const ASKS_PER_SWEEP = 8;

/** Nearest first, each with its `km`. Those with no coordinates come last, `homeId` at their head. */
export const rankCities = (cities, origin, homeId) =>
  cities
    .map((city) => ({ ...city, km: distanceKm(origin, city) }))
    .sort(
      (a, b) => (a.km ?? Infinity) - (b.km ?? Infinity) || (b.id === homeId) - (a.id === homeId),
    );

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
