import { spellingKey } from '#rules/places.js';
import { fold, wordsOf } from '#rules/text.js';

const startsAll = (words, starts) =>
  starts.every((start) => words.some((word) => word.startsWith(start)));

/** Look-ups over the deployment's places. */
export function indexPlaces(places) {
  const byId = new Map(places.map((place) => [place.id, place]));

  /** The place and those above it, by level: `{province, district?, city?}`. */
  function lineage(id) {
    const place = byId.get(id);
    return place ? { ...lineage(place.parentId), [place.level]: place } : {};
  }

  const isWithin = (place, id) =>
    Boolean(place) && (place.id === id || isWithin(byId.get(place.parentId), id));

  // Folding every name takes longer than a keystroke may, so it is done once, when first needed.
  let entries;
  function entryOf(place) {
    const words = wordsOf(`${place.name} ${place.alsoCalled ?? ''}`);
    return { place, key: fold(place.name), words, sound: spellingKey(place.name) };
  }
  function byName() {
    entries ??= new Map(
      places
        .map(entryOf)
        .sort((a, b) => (a.key > b.key) - (a.key < b.key))
        .map((entry) => [entry.place.id, entry]),
    );
    return entries;
  }

  /** The ways that a place can match what was typed, best first. */
  function waysToMatch(level, query) {
    const [typed, starts, sound] = [fold(query), wordsOf(query), spellingKey(query)];
    const districtOf = ({ place }) => (level === 'city' ? byName().get(place.parentId) : null);
    return [
      ({ key }) => key.startsWith(typed),
      ({ words }) => startsAll(words, starts),
      (entry) => startsAll([...entry.words, ...(districtOf(entry)?.words ?? [])], starts),
      // Another spelling of the name. A few letters alone would sound like too many.
      (entry) =>
        sound.length > 3 &&
        [entry, districtOf(entry)].some((each) => each?.sound.startsWith(sound)),
    ];
  }

  /**
   * One level by name, and cities by their district's name too. Only a search looks beyond
   * `withinId`, and lists those places last. Of those that match equally well, major cities lead.
   */
  function search(level, query, withinId) {
    const ways = waysToMatch(level, query);
    const isSearch = fold(query) !== '';
    return [...byName().values()]
      .filter(({ place }) => place.level === level)
      .map((entry) => ({
        place: entry.place,
        way: ways.findIndex((matches) => matches(entry)),
        minor: !entry.place.major,
        outside: Boolean(withinId) && !isWithin(entry.place, withinId),
      }))
      .filter(({ way, outside }) => way >= 0 && (isSearch || !outside))
      .sort((a, b) => a.outside - b.outside || a.way - b.way || a.minor - b.minor)
      .map(({ place }) => place);
  }

  /** The city if it has coordinates, else a town of its district or province that has some. */
  function landmarkOf(cityId) {
    const { city, district, province } = lineage(cityId);
    if (!city || city.lat != null) return city;
    const locatedIn = ({ id }) => places.filter((each) => each.lat != null && isWithin(each, id));
    const near = locatedIn(district);
    return near.find(({ name }) => name === district.name) ?? near[0] ?? locatedIn(province)[0];
  }

  return { lineage, search, landmarkOf, nameOf: (id) => byId.get(id)?.name ?? '' };
}
