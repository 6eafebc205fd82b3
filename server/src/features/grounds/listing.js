import { MAX_GROUNDS_LISTED, isFree } from '#rules/bookings.js';
import { problem } from '#rules/problems.js';
import { covers, gridDateOf, slotsOfDay } from '#rules/slots.js';
import { whenClocksReach } from '#rules/time.js';
import { enforce } from '../../services/refusal.js';
import { withinPlace } from '../places/queries.js';
import { overlapping, spanOf } from './busy.js';
import { toGround } from './ground.js';

const HOURS = ['openTime', 'closeTime', 'slotMinutes'];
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

/** Gives the slots that would do at a ground. Most grounds share their hours, and the answer. */
function slotFinder({ date, time }, zone) {
  const instant = time && whenClocksReach(date, time, zone);
  const known = new Map();
  const find = (hours) =>
    instant
      ? slotsOfDay(hours, gridDateOf(hours, instant, zone), zone).filter((slot) =>
          covers(slot, instant),
        )
      : slotsOfDay(hours, date, zone);
  return (ground) => {
    const key = HOURS.map((name) => ground[name]).join();
    if (!known.has(key)) known.set(key, find(ground));
    return known.get(key);
  };
}

/** Those of `grounds` with a wanted slot free, each with the first such slot. One more statement. */
async function withFreeSlot(db, grounds, filters, { zone, now }) {
  const slotsAt = slotFinder(filters, zone);
  const wanted = [...new Set(grounds.map(slotsAt))].flat();
  if (wanted.length === 0) return [];
  const startAt = wanted.map((slot) => slot.startAt).sort()[0];
  const endAt = wanted
    .map((slot) => slot.endAt)
    .sort()
    .at(-1);

  const [bookings, blocks] = Object.values(overlapping(db, spanOf({ startAt, endAt }))).map(
    (query) =>
      query
        .whereIn('groundId', openGrounds(db, filters).select('id'))
        .select('groundId', 'startAt', 'endAt'),
  );
  const busy = new Map(grounds.map((ground) => [ground.id, []]));
  for (const span of await bookings.unionAll(blocks)) busy.get(span.groundId)?.push(span);

  return grounds.filter((ground) => {
    ground.freeSlot = slotsAt(ground).find((slot) => isFree(slot, busy.get(ground.id), now));
    return ground.freeSlot;
  });
}

/** The grounds that match, whole and by name. The app sorts them by distance. */
export async function listGrounds(db, userId, filters, when) {
  enforce(filters.time && !filters.date && problem('required'), 'date');
  const isMine = filters.mine === 'true';
  const query = isMine ? db('grounds').where({ ownerId: userId }) : openGrounds(db, filters);
  query.select(CARD_COLUMNS).orderBy(['nameKey', 'id']);
  const grounds =
    filters.date && !isMine
      ? await withFreeSlot(db, await query, filters, when)
      : await query.limit(MAX_GROUNDS_LISTED);
  return grounds.slice(0, MAX_GROUNDS_LISTED).map(toGround);
}
