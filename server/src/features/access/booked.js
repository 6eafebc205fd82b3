/**
 * The condition on `bookings` and `matches` that the booking holds the match's ground: it is tied to
 * the match, which is still on, there, within the slot. A tied booking that fails this was left behind.
 */
export const holdsMatch = (db) => (query) =>
  query
    .where('matches.id', db.ref('bookings.matchId'))
    .whereNot('matches.status', 'cancelled')
    .where('matches.groundId', db.ref('bookings.groundId'))
    .where('matches.startAt', '>=', db.ref('bookings.startAt'))
    .where('matches.startAt', '<', db.ref('bookings.endAt'));

/** A subquery on `bookings`, for the id of the match that each holds. */
export const heldMatchId = (db) => db('matches').where(holdsMatch(db)).select('matches.id');

/** The match that a booking holds, or held until it was cancelled. */
export const matchHeldBy = (db, bookingId) =>
  db('bookings')
    .crossJoin('matches')
    .where('bookings.id', bookingId)
    .where(holdsMatch(db))
    .first('matches.*');

/** A subquery on `matches`, for whether bookings held each and all of them have been cancelled. */
export const lostItsBooking = (db) =>
  db('bookings')
    .where(holdsMatch(db))
    .select(
      db.raw("count(*) > 0 and count(case when bookings.status = 'confirmed' then 1 end) = 0"),
    );
