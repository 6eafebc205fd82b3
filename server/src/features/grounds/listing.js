import { problem } from '#rules/problems.js';
import { splitIds } from '#rules/schemas/grounds.js';
import { amongList } from '../../db/among.js';
import { mapPage, pageOf, wholeList } from '../../db/paging.js';
import { enforce } from '../../services/refusal.js';
import { withinPlace } from '../places/queries.js';
import { withFreeSlot } from './free-slots.js';
import { toGround } from './ground.js';

const BY_NAME = { nameKey: 'text', id: 'id' };

/** Open grounds in a place that offer a sport. No sport's name is part of another's. */
export function openGrounds(db, filters) {
  const query = withinPlace(
    db('grounds').where({ active: true, hiddenAt: null }),
    'grounds',
    filters,
  );
  return filters.sport ? query.where('sports', 'like', `%${filters.sport}%`) : query;
}

function matching(db, filters, { userId }) {
  enforce(filters.time && !filters.date && problem('required'), 'date');
  const query =
    filters.mine === 'true' ? db('grounds').where({ ownerId: userId }) : openGrounds(db, filters);
  return filters.ids === undefined ? query : query.whereIn('id', splitIds(filters.ids));
}

const needsFreeSlot = ({ date, mine }) => date && mine !== 'true';

/** A page by name, or those of the `ids` that match, in the order given. */
export async function listGrounds(db, filters, when) {
  const { ids } = filters;
  const query = matching(db, filters, when);
  const slots = new Map();
  if (needsFreeSlot(filters)) {
    const free = await withFreeSlot(db, query.clone(), filters, when);
    for (const { id, freeSlot } of free) slots.set(id, freeSlot);
    query.where(amongList(db, 'id', JSON.stringify([...slots.keys()]), 'uuid'));
  }
  const page =
    ids === undefined
      ? await pageOf(query, filters, BY_NAME, 'asc')
      : wholeList((await query).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)));
  return mapPage(page, (row) => ({ ...toGround(row), freeSlot: slots.get(row.id) }));
}

/** Where every matching ground is. The device sorts these, so that its position never leaves it. */
export async function listPins(db, filters, when) {
  const query = matching(db, filters, when).select('lat', 'lng').orderBy(Object.keys(BY_NAME));
  return wholeList(
    await (needsFreeSlot(filters) ? withFreeSlot(db, query, filters, when) : query.select('id')),
  );
}
