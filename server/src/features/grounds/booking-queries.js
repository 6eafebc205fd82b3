import { bookingStatus } from '#rules/bookings.js';
import { fromMinor } from '#rules/money.js';
import { closesNextDay, gridDateOf } from '#rules/slots.js';
import { addDays, whenClocksReach } from '#rules/time.js';
import { mapPage, pageOf } from '../../db/paging.js';
import { prepared } from '../../db/prepared.js';
import { found, refuse } from '../../services/refusal.js';
import { earliestStartFor } from './busy.js';

const ON_HOME = 5;

const bookings = (db) =>
  db('bookings')
    .join('grounds', 'grounds.id', 'bookings.groundId')
    .leftJoin('teams', 'teams.id', 'bookings.teamId')
    .select('bookings.*', 'grounds.ownerId', 'grounds.photos', 'grounds.address')
    .select({ groundName: 'grounds.name', teamName: 'teams.name' });

const withBooker = (db) =>
  bookings(db)
    .join('users', 'users.id', 'bookings.userId')
    .join('accounts', 'accounts.id', 'bookings.userId')
    .select('users.displayName', 'users.username', 'users.avatarUrl', 'accounts.contact');

const toBooking = (row, now) => ({
  ...row,
  status: bookingStatus(row, now),
  price: fromMinor(row.priceMinor, row.currency),
  photoUrl: JSON.parse(row.photos)[0] ?? null,
});

/** The owner sees who booked, and how to reach them only while the booking is confirmed. */
function toOwnersBooking(row, now) {
  const booking = toBooking(row, now);
  const { userId, displayName, username, avatarUrl } = row;
  const contact = booking.status === 'confirmed' ? row.contact : null;
  return { ...booking, booker: { userId, displayName, username, avatarUrl, contact } };
}

export async function bookingDetail(db, id, userId, now) {
  const row = found(await withBooker(db).where('bookings.id', id).first());
  if (row.ownerId === userId) return toOwnersBooking(row, now);
  return row.userId === userId ? toBooking(row, now) : refuse('not_your_booking');
}

const TABS = {
  upcoming: (query, { now, earliest }) =>
    query.where({ status: 'confirmed' }).where('startAt', '>', earliest).where('endAt', '>', now),
  past: (query, { now }) => query.where({ status: 'confirmed' }).where('endAt', '<=', now),
  cancelled: (query) => query.whereNot({ status: 'confirmed' }),
};

export async function listBookings(db, userId, { tab, ...page }, now) {
  const query = bookings(db).where({ userId });
  TABS[tab]?.(query, { now, earliest: earliestStartFor(now) });
  const keys = { 'bookings.startAt': 'instant', 'bookings.id': 'id' };
  const rows = await pageOf(query, page, keys, tab === 'upcoming' ? 'asc' : 'desc');
  return mapPage(rows, (row) => toBooking(row, now));
}

const soonest = prepared((db, params) =>
  TABS.upcoming(bookings(db).where({ userId: params.userId }), params)
    .orderBy('startAt')
    .limit(ON_HOME),
);

export const nextBookings = async (db, userId, now) =>
  (await soonest(db, { userId, now, earliest: earliestStartFor(now) })).map((row) =>
    toBooking(row, now),
  );

const ownersBetween = prepared((db, { ownerId, from, to }) =>
  withBooker(db)
    .where({ ownerId })
    .whereBetween('startAt', [from, to])
    .select('openTime', 'closeTime')
    .orderBy(['startAt', 'grounds.nameKey', 'bookings.createdAt']),
);

/** One day's bookings at all of an owner's grounds, the small hours of a late night included. */
export async function ownersDay(db, ownerId, date, { zone, now }) {
  const [from, midnight, to] = [0, 1, 2].map((days) =>
    whenClocksReach(addDays(date, days), '00:00', zone),
  );
  const isOnDay = (row) =>
    closesNextDay(row) ? gridDateOf(row, row.startAt, zone) === date : row.startAt < midnight;
  const rows = await ownersBetween(db, { ownerId, from, to });
  return rows.filter(isOnDay).map((row) => toOwnersBooking(row, now));
}
