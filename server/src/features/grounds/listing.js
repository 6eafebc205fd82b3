import { MAX_GROUNDS_LISTED } from '#rules/bookings.js';
import { problem } from '#rules/problems.js';
import { enforce } from '../../services/refusal.js';
import { withinPlace } from '../places/queries.js';
import { withFreeSlot } from './free-slots.js';

/** Open grounds in a place that offer a sport. No sport's name is part of another's. */
export function openGrounds(db, filters) {
  const query = withinPlace(db('grounds').where({ active: true }), 'grounds', filters);
  return filters.sport ? query.where('sports', 'like', `%${filters.sport}%`) : query;
}

/** The cards of the grounds that match, whole and by name. The app sorts them by distance. */
export async function listGrounds(db, userId, filters, when) {
  enforce(filters.time && !filters.date && problem('required'), 'date');
  const isMine = filters.mine === 'true';
  const query = isMine ? db('grounds').where({ ownerId: userId }) : openGrounds(db, filters);
  query.select('card');
  return filters.date && !isMine
    ? withFreeSlot(db, query, filters, when)
    : query.orderBy(['nameKey', 'id']).limit(MAX_GROUNDS_LISTED);
}
