import { fold, matchesWords } from '#rules/text.js';

/** Look-ups over the deployment's places. */
export function indexPlaces(places) {
  const byId = new Map(places.map((place) => [place.id, place]));

  /** The place and those above it, by level: `{province, district?, city?}`. */
  function lineage(id) {
    const place = byId.get(id);
    return place ? { ...lineage(place.parentId), [place.level]: place } : {};
  }

  /** One level by name. Only a search looks beyond `withinId`, and lists those places last. */
  function search(level, query, withinId) {
    const typed = fold(query);
    const isOutside = (place) =>
      Boolean(withinId) && !Object.values(lineage(place.id)).some(({ id }) => id === withinId);
    return places
      .filter((place) => place.level === level && (!typed || matchesWords(place.name, typed)))
      .map((place) => ({ ...place, outside: isOutside(place), key: fold(place.name) }))
      .filter((place) => typed || !place.outside)
      .sort(
        (a, b) =>
          a.outside - b.outside ||
          b.key.startsWith(typed) - a.key.startsWith(typed) ||
          (a.key < b.key ? -1 : 1),
      );
  }

  return { lineage, search, nameOf: (id) => byId.get(id)?.name ?? '' };
}
