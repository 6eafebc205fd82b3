import { problem } from '#rules/problems.js';
import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { enforce } from '../../services/refusal.js';

/** A city's id with the district and province above it, as records store them. */
export async function placeIdsOf(db, cityId) {
  const ids = await db('places as city')
    .join('places as district', 'district.id', 'city.parentId')
    .where({ 'city.id': cityId, 'city.level': 'city' })
    .first('city.id as cityId', 'district.id as districtId', 'district.parentId as provinceId');
  enforce(!ids && problem('unknown_city'), 'cityId');
  return ids;
}

export const townsOfProvince = (db, provinceId) =>
  db('places').whereIn('parentId', db('places').where({ parentId: provinceId }).select('id'));

/** Narrows a query to whichever of province, district and city the filters name. */
export function withinPlace(query, table, filters) {
  for (const column of PLACE_FILTERS) {
    if (filters[column]) query.where(`${table}.${column}`, filters[column]);
  }
  return query;
}
