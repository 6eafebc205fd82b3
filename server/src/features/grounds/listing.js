import { MAX_GROUNDS_LISTED } from '#rules/bookings.js';
import { problem } from '#rules/problems.js';
import { enforce } from '../../services/refusal.js';
import { withinPlace } from '../places/queries.js';
import { withFreeSlot } from './free-slots.js';
import { toGround } from './ground.js';
import { HOURS } from './wanted-slots.js';

export const CARD_COLUMNS = [
  ...[
    'id',
    'ownerId',
    'name',
    'sports',
    'address',
    'lat',
    'lng',
    'photos',
    'priceMinor',
    'currency',
  ],
  ...['provinceId', 'districtId', 'cityId', 'active', ...HOURS],
];

/** Open grounds in a place that offer a sport. No sport's name is part of another's. */
export function openGrounds(db, filters) {
  const query = withinPlace(db('grounds').where({ active: true }), 'grounds', filters);
  return filters.sport ? query.where('sports', 'like', `%${filters.sport}%`) : query;
}

/** The grounds that match, whole and by name. The app sorts them by distance. */
export async function listGrounds(db, userId, filters, when) {
  enforce(filters.time && !filters.date && problem('required'), 'date');
  const isMine = filters.mine === 'true';
  const query = isMine ? db('grounds').where({ ownerId: userId }) : openGrounds(db, filters);
  query.select(CARD_COLUMNS);
  const grounds =
    filters.date && !isMine
      ? await withFreeSlot(db, query, filters, when)
      : await query.orderBy(['nameKey', 'id']).limit(MAX_GROUNDS_LISTED);
  return grounds.map(toGround);
}
