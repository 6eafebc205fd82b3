import { SCOPES } from '#rules/schemas/search.js';
import { pageOf, readCursor, rowsForPage, wholeList } from '../../db/paging.js';
import { withinPlace } from '../places/queries.js';

const CITY_KEYS = { 'parts.rank': 'number', 'parts.nameKey': 'text', 'parts.id': 'id' };

/** The place that Discover looks in: the one named, else the user's city, widened to `scope`. */
export async function placeInScope(db, userId, filters) {
  const level = SCOPES.find((each) => filters[`${each}Id`]);
  const scope = filters.scope ?? level ?? 'city';
  if (!level) return db('users').where({ id: userId }).first(`${scope}Id`);
  if (SCOPES.indexOf(scope) <= SCOPES.indexOf(level)) return filters;
  const above = await db('places')
    .leftJoin('places as parent', 'parent.id', 'places.parentId')
    .where('places.id', filters[`${level}Id`])
    .first('places.parentId', 'parent.parentId as grandparentId');
  const id =
    SCOPES.indexOf(scope) - SCOPES.indexOf(level) === 1 ? above?.parentId : above?.grandparentId;
  return id ? { [`${scope}Id`]: id } : filters;
}

/** Of `cityIds`, in order, those that have rows, as far as it takes to fill a page. */
async function citiesToFill(db, table, matching, cityIds, wanted) {
  const some = matching(db(table))
    .where(`${table}.cityId`, db.ref('places.id'))
    .select(db.raw('1'))
    .limit(wanted);
  const counts = await db('places')
    .whereIn('id', cityIds)
    .select('id', db.count().from(some.as('some')).as('count'));
  const countOf = new Map(counts.map(({ id, count }) => [id, count]));
  let total = 0;
  return cityIds.filter(
    (id) => countOf.get(id) > 0 && (total += countOf.get(id)) - countOf.get(id) < wanted,
  );
}

/** City by city in the order given, and by name within each. No city is read past one page. */
async function pageByCity(db, { table, select, matching }, { cityOrder, cursor, limit }) {
  const order = [...new Set(cityOrder.split(',').map(Number))];
  const [rank, nameKey, id] = cursor ? readCursor(cursor, Object.values(CITY_KEYS)) : [-1];
  const ahead = await citiesToFill(db, table, matching, order.slice(rank + 1), limit + 1);
  const parts = [order[rank], ...ahead].filter(Boolean).map((cityId) => {
    const part = matching(db(table))
      .where(`${table}.cityId`, cityId)
      .select('id', 'nameKey', db.raw(`${order.indexOf(cityId)} as rank`));
    if (cityId === order[rank])
      part.whereRaw('(??, ??) > (?, ?)', [`${table}.nameKey`, `${table}.id`, nameKey, id]);
    return db.from(
      part
        .orderBy([`${table}.nameKey`, `${table}.id`])
        .limit(limit + 1)
        .as('part'),
    );
  });
  if (parts.length === 0) return wholeList([]);
  const first = rowsForPage(db.from(db.unionAll(parts).as('parts')), { limit }, CITY_KEYS, 'asc');
  const query = select().join(first.as('parts'), 'parts.id', `${table}.id`).select('parts.rank');
  return pageOf(query, { limit }, CITY_KEYS, 'asc');
}

/**
 * A page of Discover. `source` is the `table`, `select()` for its rows, and `matching(query)`,
 * which adds the filters other than place.
 */
export async function pageNearby(db, userId, source, filters) {
  if (filters.cityOrder) return pageByCity(db, source, filters);
  const { table, select, matching } = source;
  const query = withinPlace(matching(select()), table, await placeInScope(db, userId, filters));
  return pageOf(query, filters, { [`${table}.nameKey`]: 'text', [`${table}.id`]: 'id' }, 'asc');
}
