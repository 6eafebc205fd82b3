import { playedBy } from './matches.js';

/**
 * The condition on `bookings` and `matches` that the match lies within the booking: the booking's
 * team plays in it, and it starts in the slot, at that ground if it names one. No id ties the two.
 */
export const liesWithinBooking = (db) => (query) =>
  query
    .where(playedBy(db.ref('bookings.teamId')))
    .whereIn('matches.status', ['scheduled', 'completed'])
    .where('matches.startAt', '>=', db.ref('bookings.startAt'))
    .where('matches.startAt', '<', db.ref('bookings.endAt'))
    .where((either) =>
      either.whereNull('matches.groundId').orWhere('matches.groundId', db.ref('bookings.groundId')),
    );

export const matchesWithin = (db, bookingId) =>
  db('bookings')
    .crossJoin('matches')
    .where('bookings.id', bookingId)
    .where(liesWithinBooking(db))
    .orderBy(['matches.startAt', 'matches.id'])
    .select('matches.*');
