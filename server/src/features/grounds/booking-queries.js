import { bookingStatus, showsContact } from '#rules/bookings.js';
import { whyNotStartAt } from '#rules/matches.js';
import { fromMinor } from '#rules/money.js';
import { isLeader } from '#rules/roster.js';
import { closesNextDay, gridDateOf } from '#rules/slots.js';
import { addDays, whenClocksReach } from '#rules/time.js';
import { mapPage, pageOf } from '../../db/paging.js';
import { anyId, anyInstant, prepared } from '../../db/prepared.js';
import { found, refuse } from '../../services/refusal.js';
import { heldMatchId } from '../access/booked.js';
import { shownName } from '../access/hidden.js';
import { teamIdsOfUser } from '../access/members.js';
import { earliestStartFor } from './busy.js';
import { noShowCounter } from './customers.js';

const ON_HOME = 5;

const bookings = (db) =>
  db('bookings')
    .join('grounds', 'grounds.id', 'bookings.groundId')
    .leftJoin('users', 'users.id', 'bookings.userId')
    .leftJoin('teams', 'teams.id', 'bookings.teamId')
    .select('bookings.*', 'grounds.ownerId', 'grounds.photos', 'grounds.address')
    .select({ groundName: 'grounds.name', bookedByName: 'users.displayName' })
    .select({
      teamName: shownName(db, 'team', 'teams'),
      teamSport: 'teams.sport',
      groundSports: 'grounds.sports',
    });

const withBooker = (db) =>
  bookings(db)
    .leftJoin('accounts', 'accounts.id', 'bookings.userId')
    .select(
      db('barred_players')
        .where({ ownerId: db.ref('grounds.ownerId'), userId: db.ref('bookings.userId') })
        .select('userId')
        .as('barredId'),
    )
    .select('users.username', 'users.avatarUrl', 'accounts.contact');

/** The columns for the user's role in the booking's team, and for the match that it holds. */
const squadColumns = (db, userId) => [
  db('memberships')
    .where({ teamId: db.ref('bookings.teamId'), userId, status: 'active' })
    .select('role')
    .as('myRole'),
  heldMatchId(db).as('heldMatchId'),
];

/** A reason for cancelling is between the booker and the owner, and a match is its squad's. */
function toBooking(row, userId, now) {
  const isParty = [row.userId, row.ownerId].includes(userId);
  const suitsTeam = row.groundSports.split(',').includes(row.teamSport);
  const isOpen = row.status === 'confirmed' && !row.heldMatchId && !whyNotStartAt(row.startAt, now);
  const seesMatch = row.myRole && row.status === 'confirmed';
  return {
    ...row,
    status: bookingStatus(row, now),
    outcome: undefined,
    price: fromMinor(row.priceMinor, row.currency),
    photoUrl: JSON.parse(row.photos)[0] ?? null,
    cancelReason: isParty ? row.cancelReason : null,
    matchId: seesMatch ? row.heldMatchId : null,
    leftByMatchId: seesMatch && !row.heldMatchId ? row.matchId : null,
    canAskSquad: isLeader(row.myRole) && suitsTeam && isOpen,
  };
}

/** The owner alone sees how to reach who booked, how it turned out, and their record here. */
function toOwnersBooking(row, noShowsOf, now) {
  const { userId, username, avatarUrl, outcome } = row;
  const booker = {
    userId,
    username,
    avatarUrl,
    displayName: row.customerName ?? row.bookedByName,
    contact: row.customerPhone ?? (showsContact(row, now) ? row.contact : null),
    noShows: noShowsOf(row),
    barred: Boolean(row.barredId),
  };
  return Object.assign(toBooking(row, row.ownerId, now), { outcome, booker });
}

const oneBooking = prepared((db, { id, userId }) =>
  withBooker(db).select(squadColumns(db, userId)).where('bookings.id', id),
);

export async function bookingDetail(db, id, userId, now) {
  const row = found((await oneBooking(db, { id, userId }))[0]);
  if (row.ownerId === userId) return toOwnersBooking(row, await noShowCounter(db, userId), now);
  if (row.userId !== userId && !row.myRole) refuse('not_your_booking');
  return toBooking(row, userId, now);
}

const TABS = {
  upcoming: (query, { now, earliest }) =>
    query.where({ status: 'confirmed' }).where('startAt', '>', earliest).where('endAt', '>', now),
  past: (query, { now }) => query.where({ status: 'confirmed' }).where('endAt', '<=', now),
  cancelled: (query) => query.whereNot({ status: 'confirmed' }),
};

/** The user's own bookings and their teams'. A union reads each by its index, as an `or` would not. */
function visible(db, tab, { userId, ...times }) {
  const parts = [
    db('bookings').where({ userId }),
    db('bookings').whereIn('teamId', teamIdsOfUser(db, userId)),
  ].map((query) => (TABS[tab]?.(query, times) ?? query).select('id', 'startAt'));
  return db.select('id').from(db.union(parts).as('visible'));
}

const bookingsAmong = (db, userId, ids) =>
  bookings(db).select(squadColumns(db, userId)).whereIn('bookings.id', ids);

export async function listBookings(db, userId, { tab, ...page }, now) {
  const ids = visible(db, tab, { userId, now, earliest: earliestStartFor(now) });
  const query = bookingsAmong(db, userId, ids);
  const keys = { 'bookings.startAt': 'instant', 'bookings.id': 'id' };
  const rows = await pageOf(query, page, keys, tab === 'upcoming' ? 'asc' : 'desc');
  return mapPage(rows, (row) => toBooking(row, userId, now));
}

const soonest = prepared((db, { userId, now, earliest }) => {
  const mine = {
    userId: anyId(db, userId),
    now: anyInstant(db, now),
    earliest: anyInstant(db, earliest),
  };
  const ids = visible(db, 'upcoming', mine).orderBy(['startAt', 'id']).limit(ON_HOME);
  return bookingsAmong(db, userId, ids).orderBy(['bookings.startAt', 'bookings.id']);
});

export const nextBookings = async (db, userId, now) =>
  (await soonest(db, { userId, now, earliest: earliestStartFor(now) })).map((row) =>
    toBooking(row, userId, now),
  );

const ownersBetween = prepared((db, { ownerId, from, to }) =>
  withBooker(db)
    .where({ ownerId })
    .whereBetween('startAt', [from, to])
    .select('openTime', 'closeTime')
    .orderBy(['startAt', 'grounds.nameKey', 'bookings.createdAt']),
);

async function asOwnerSees(db, ownerId, rows, now) {
  const noShowsOf = await noShowCounter(db, ownerId);
  return rows.map((row) => toOwnersBooking(row, noShowsOf, now));
}

/** The bookings at an owner's grounds that start between two instants, both included. */
export const ownersBookings = async (db, range, now) =>
  asOwnerSees(db, range.ownerId, await ownersBetween(db, range), now);

/** A phone booking, with the later weeks that were made with it. */
export async function bookedTogether(db, ownerId, id, now) {
  const query = withBooker(db).where('bookings.id', id).orWhere({ weeklyId: id });
  return asOwnerSees(db, ownerId, await query.orderBy('startAt'), now);
}

/** One day's bookings at all of an owner's grounds, the small hours of a late night included. */
export async function ownersDay(db, ownerId, date, { zone, now }) {
  const [from, midnight, to] = [0, 1, 2].map((days) =>
    whenClocksReach(addDays(date, days), '00:00', zone),
  );
  const isOnDay = (row) =>
    closesNextDay(row) ? gridDateOf(row, row.startAt, zone) === date : row.startAt < midnight;
  return (await ownersBookings(db, { ownerId, from, to }, now)).filter(isOnDay);
}
