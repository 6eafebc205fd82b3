import { INSERT_BATCH } from '../../db/database.js';
import { placeIdsOf } from './queries.js';

// Each of these keeps its city's district and province beside it, to be filtered by.
const PLACED_TABLES = ['users', 'teams', 'grounds', 'tournaments'];

/** Puts a city in another district, with all that is in it. */
export async function moveCity(db, cityId, districtId) {
  await db('places').where({ id: cityId }).update({ parentId: districtId });
  const ids = await placeIdsOf(db, cityId);
  for (const table of PLACED_TABLES) await db(table).where({ cityId }).update(ids);
}

export const allPlaces = (db) => db('places').orderBy('id');

/** Stores what `planMerge` worked out. */
export async function applyMerge(db, { added, updated }) {
  await db.batchInsert('places', added, INSERT_BATCH).transacting(db);
  for (const { id, name, lat, lng, parentId, was } of updated) {
    await db('places').where({ id }).update({ name, lat, lng });
    if (parentId !== was.parentId) await moveCity(db, id, parentId);
  }
}
