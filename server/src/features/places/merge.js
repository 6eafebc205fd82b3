import { distanceKm } from '#rules/distance.js';
import { LEVELS, bareName } from './names.js';
import { nepalNameKey } from './nepal.js';

// Towns of one name are common, but not this close to each other.
const SAME_SPOT_KM = 2;
export const isSameSpot = (a, b) => (distanceKm(a, b) ?? Infinity) <= SAME_SPOT_KM;

/**
 * Looks places up by what they are called. A place's `spelt` key holds its name as it is written,
 * and its `path` key is shared by every name that `country` is known to have for it.
 */
function keysFor(country) {
  const nameKey = country === 'NP' ? nepalNameKey : bareName;
  return (level, name, parent = { key: '', path: '' }) => {
    const key = nameKey(level, name, parent.key);
    return { key, path: `${parent.path}/${key}`, spelt: `${parent.path}/${bareName(level, name)}` };
  };
}

/** Of several, the one under `parentId`, or else the newest: an operator's own comes after ours. */
const bestOf = (entries, parentId) =>
  entries.findLast(({ place }) => place.parentId === parentId) ?? entries.at(-1);

/**
 * Works out how rows of `{ province, district, city, lat, lng }` add to and update `existing`. No
 * place is removed, so no id in use changes. Of rows that name one city the first counts, and each
 * later one that puts it elsewhere is listed in `conflicts`. A known place takes the row's
 * spelling if `mayRename(place)`. Each of `updated` has what it `was`.
 */
export function planMerge(existing, rows, country, mayRename = () => true) {
  const keysOf = keysFor(country);
  const entries = new Map();
  const byPath = new Map();
  const byName = new Map();
  function enter(place, keys) {
    const entry = { place, ...keys };
    entries.set(place.id, entry);
    byPath.set(keys.path, [...(byPath.get(keys.path) ?? []), entry]);
    return entry;
  }
  for (const level of LEVELS) {
    for (const place of existing.filter((each) => each.level === level)) {
      const entry = enter(place, keysOf(level, place.name, entries.get(place.parentId)));
      if (level === 'city') byName.set(entry.key, [...(byName.get(entry.key) ?? []), entry]);
    }
  }

  const keyedRows = rows.map((row) => {
    let above;
    return { row, keys: LEVELS.map((level) => (above = keysOf(level, row[level], above))) };
  });
  const cityKeys = keyedRows.map(({ keys }) => keys.at(-1));
  const speltInRows = new Set(cityKeys.map(({ spelt }) => spelt));
  const pathsInRows = new Set(cityKeys.map(({ path }) => path));

  /** The place spelt that way, else one spelt otherwise, else a town listed in another district. */
  function find(wanted, keys) {
    const alike = byPath.get(keys.path) ?? [];
    const same = alike.filter(({ spelt }) => spelt === keys.spelt);
    if (same.length > 0) return { entry: bestOf(same, wanted.parentId) };
    if (wanted.level !== 'city') return { entry: bestOf(alike, wanted.parentId) };
    // A town that has a row of its own is not the one that this row means.
    const free = alike.filter(({ row, spelt }) => !row && !speltInRows.has(spelt));
    if (free.length > 0) return { entry: bestOf(free, wanted.parentId) };
    const entry = byName
      .get(keys.key)
      ?.filter(({ row, path }) => !row && !pathsInRows.has(path))
      .find(({ place }) => isSameSpot(place, wanted));
    return { entry, moves: true };
  }

  let lastId = existing.reduce((max, { id }) => Math.max(max, id), 0);
  const plan = { added: [], updated: [], conflicts: [] };

  function settle(wanted, keys, row) {
    const { entry, moves } = find(wanted, keys);
    if (entry?.row) {
      const first = entry.row;
      const isElsewhere =
        wanted.level === 'city' && (first.lat !== row.lat || first.lng !== row.lng);
      if (isElsewhere) plan.conflicts.push([first, row]);
      return entry.place.id;
    }
    const was = entry?.place;
    const place = { ...(was ?? { id: ++lastId, lat: null, lng: null }), ...wanted };
    if (!was) plan.added.push(place);
    else {
      if (!moves) place.parentId = was.parentId;
      if (!mayRename(was)) place.name = was.name;
      if (Object.keys(wanted).some((field) => place[field] !== was[field]))
        plan.updated.push({ ...place, was });
    }
    enter(place, keys).row = row;
    if (entry) entry.row = row;
    return place.id;
  }

  for (const { row, keys } of keyedRows) {
    let parentId = null;
    for (const [depth, level] of LEVELS.entries()) {
      const point = level === 'city' && row.lat !== null ? { lat: row.lat, lng: row.lng } : {};
      parentId = settle({ name: row[level], level, parentId, ...point }, keys[depth], row);
    }
  }
  return plan;
}
