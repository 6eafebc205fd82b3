import { fold } from '#rules/text.js';
import { SetupError } from '../../config.js';
import { INSERT_BATCH } from '../../db/database.js';
import { geonamesRows } from './geonames.js';

const LEVELS = ['province', 'district', 'city'];

/** Turns rows into the three-level tree. A name repeated under one parent is one place. */
function toPlaces(rows) {
  const places = new Map();
  for (const row of rows) {
    let parentId = null;
    for (const level of LEVELS) {
      const key = `${parentId}/${fold(row[level])}`;
      const { lat, lng } = level === 'city' ? row : { lat: null, lng: null };
      if (!places.has(key)) {
        places.set(key, { id: places.size + 1, name: row[level], level, parentId, lat, lng });
      }
      parentId = places.get(key).id;
    }
  }
  return [...places.values()];
}

/** Fills the place list on the first start. Its ids are in use from then on, and never change. */
export async function loadPlaces({ db }, country) {
  const loaded = await db('settings').where({ name: 'country' }).first();
  if (loaded && loaded.value !== country) {
    throw new SetupError(`COUNTRY must stay ${loaded.value}: this database holds its places.`);
  }
  if (loaded) return;
  const places = toPlaces(geonamesRows(country));
  for (let start = 0; start < places.length; start += INSERT_BATCH) {
    await db('places').insert(places.slice(start, start + INSERT_BATCH));
  }
  await db('settings').insert({ name: 'country', value: country });
}
