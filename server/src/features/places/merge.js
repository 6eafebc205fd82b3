import { wordsOf } from '#rules/text.js';
import { INSERT_BATCH } from '../../db/database.js';

const LEVELS = ['province', 'district', 'city'];

// Lists differ on whether a name says what it is: "Bagmati" is "Bagmati Province".
const KIND_OF_PLACE = {
  province: / (province|pradesh|state|region)$/,
  district: / (district|county)$/,
  city: / (district|((rural|sub ?metropolitan|metropolitan) )?municipality|(sub ?)?metropolitan city)$/,
};
const keyOf = ({ parentId, level, name }) =>
  `${parentId}/${wordsOf(name).join(' ').replace(KIND_OF_PLACE[level], '')}`;

/**
 * Works out how rows of `{ province, district, city, lat, lng }` add to and update `existing`. No
 * place is removed or moved, so no id in use changes. Of rows that name one city the first counts,
 * and each later one that puts it elsewhere is listed in `conflicts`.
 */
export function planMerge(existing, rows) {
  const places = new Map(existing.map((place) => [keyOf(place), place]));
  let lastId = existing.reduce((max, { id }) => Math.max(max, id), 0);
  const plan = { added: [], updated: [], conflicts: [] };
  const firstRows = new Map();

  function settle(wanted, row) {
    const known = places.get(keyOf(wanted));
    if (firstRows.has(known)) {
      const first = firstRows.get(known);
      const isElsewhere =
        wanted.level === 'city' && (first.lat !== row.lat || first.lng !== row.lng);
      if (isElsewhere) plan.conflicts.push([first, row]);
      return known;
    }
    const place = known ?? { id: ++lastId, lat: null, lng: null, ...wanted };
    if (!known) plan.added.push(place);
    else if (Object.keys(wanted).some((field) => wanted[field] !== known[field])) {
      plan.updated.push(Object.assign(known, wanted));
    }
    places.set(keyOf(place), place);
    firstRows.set(place, row);
    return place;
  }

  for (const row of rows) {
    let parentId = null;
    for (const level of LEVELS) {
      const point = level === 'city' && row.lat !== null ? { lat: row.lat, lng: row.lng } : {};
      parentId = settle({ name: row[level], level, parentId, ...point }, row).id;
    }
  }
  return plan;
}

export async function applyMerge(db, { added, updated }) {
  for (let start = 0; start < added.length; start += INSERT_BATCH) {
    await db('places').insert(added.slice(start, start + INSERT_BATCH));
  }
  for (const { id, name, lat, lng } of updated)
    await db('places').where({ id }).update({ name, lat, lng });
}
