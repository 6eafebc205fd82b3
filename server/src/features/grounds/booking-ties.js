import { problem } from '#rules/problems.js';
import { teamIdsOf } from '#rules/sides.js';
import { hasNoPlace, suitsMatch } from '#rules/venue.js';
import { enforce } from '../../services/refusal.js';
import { heldMatchId } from '../access/booked.js';
import { revised, upcomingMatchesOf } from '../access/matches.js';
import { refreshSquads, retractApart, tellLeft, tellPlaced } from './booking-notices.js';
import { earliestStartFor } from './busy.js';
import { whyNotPlayAt } from './ground.js';

// A booking's `matchId` is set only under the lock of the booking's team, which every change to that
// team's matches holds too. Bookings never overlap, so at most one can hold a match.

const NO_PLACE = { groundId: null, locationText: null };

const confirmed = (db) => db('bookings').where('bookings.status', 'confirmed');

/** The confirmed bookings that hold no match. Those with a `matchId` were left behind by it. */
const spareBookings = (db) => confirmed(db).whereNotExists(heldMatchId(db));

/** False if the other side's booking has given the match a place meanwhile. */
async function tie(work, booking, match) {
  const { db } = work;
  if (hasNoPlace(match)) {
    const unplaced = db('matches').where({ id: match.id, ...NO_PLACE });
    if ((await unplaced.update(revised(db, { groundId: booking.groundId }))) === 0) return false;
  }
  await confirmed(db).where({ id: booking.id }).update({ matchId: match.id });
  await retractApart(work, booking.id, match.id);
  for (const matchId of new Set([booking.matchId ?? match.id, match.id])) {
    await refreshSquads(work, { ...booking, matchId });
  }
  return true;
}

/** The team's matches that a booking could hold: those at its ground, then those with no place. */
async function matchesSuiting(work, booking) {
  const within = await upcomingMatchesOf(work, booking.teamId)
    .whereBetween('startAt', [booking.startAt, booking.endAt])
    .clear('order')
    .orderBy(['startAt', 'createdAt', 'id']);
  return within
    .filter((match) => suitsMatch(booking, match))
    .sort((a, b) => hasNoPlace(a) - hasNoPlace(b));
}

/**
 * Ties a new booking to the match that was named, or else to the first that it suits. Only a
 * leader's booking decides where a match with no place is played.
 */
export async function tieNewBooking(work, booking, { team, ground, matchId }) {
  const mayPlace = (match) =>
    team.leaderIds.includes(booking.userId) && ground.sports.includes(match.sport);
  const match = (team ? await matchesSuiting(work, booking) : [])
    .filter((each) => each.groundId || mayPlace(each))
    .find(({ id }) => !matchId || id === matchId);
  const isTied = Boolean(match) && (await tie(work, booking, match));
  enforce(matchId && !isTied && problem('slot_not_for_match'), 'matchId');
  if (isTied && hasNoPlace(match)) await tellPlaced(work, { ...match, groundId: ground.id });
}

/** Narrows bookings to either side's that cover a match's kick-off, oldest first. */
const atKickOff = (bookings, { startAt, ...match }) =>
  bookings
    .whereIn('teamId', teamIdsOf(match))
    .whereBetween('startAt', [earliestStartFor(startAt), startAt])
    .where('endAt', '>', startAt)
    .orderBy(['createdAt', 'id']);

/** Gives a new match the spare booking that one of its sides already has for it, if any. */
export async function tieNewMatch(work, match) {
  if (match.locationText) return;
  for (const booking of await atKickOff(spareBookings(work.db), match)) {
    if (!suitsMatch(booking, match)) continue;
    if (await whyNotPlayAt(work.db, booking.groundId, match.sport)) continue;
    await tie(work, booking, match);
    return;
  }
}

/** Those of `matches` whose kick-off a side has booked, so that hundreds need no look-up each. */
async function withSlotBooked(db, matches) {
  const placed = matches.filter(({ status, groundId }) => status === 'scheduled' && groundId);
  if (placed.length <= 1) return placed;
  const starts = placed.map(({ startAt }) => startAt).sort();
  const bookings = await confirmed(db)
    .whereIn('teamId', [...new Set(placed.flatMap(teamIdsOf))])
    .whereBetween('startAt', [earliestStartFor(starts[0]), starts.at(-1)]);
  return placed.filter((match) =>
    bookings.some((each) => teamIdsOf(match).includes(each.teamId) && suitsMatch(each, match)),
  );
}

/**
 * Call it once these matches have all been moved or cancelled, under their teams' locks. Each takes a
 * booking that waits where it has gone, and whoever made one that is left behind is told.
 */
export async function settleBookings(work, matchIds) {
  const { db, now } = work;
  const matches = await db('matches').whereIn('id', matchIds);
  for (const match of await withSlotBooked(db, matches)) {
    const booking = await atKickOff(confirmed(db), match)
      .where({ groundId: match.groundId })
      .where((either) => either.where({ matchId: match.id }).orWhereNotExists(heldMatchId(db)))
      .first();
    if (booking) await tie(work, booking, match);
  }
  const left = await spareBookings(db)
    .whereIn('matchId', matchIds)
    .where('startAt', '>', now)
    .orderBy('startAt', 'desc');
  // The first match's page offers the user their later weeks too, but only beside a booking of its own.
  const isShown = left.some(
    ({ matchId, userId }) => matchId === matchIds[0] && userId === work.userId,
  );
  for (const booking of left) {
    const gone = matches.find(({ id }) => id === booking.matchId);
    const [other] = await matchesSuiting(work, booking);
    if (other?.groundId) await tie(work, booking, other);
    else await tellLeft(work, booking, gone, !isShown);
  }
}

const leftBookings = ({ db, now }) =>
  spareBookings(db)
    .join('matches as gone', 'gone.id', 'bookings.matchId')
    .where('bookings.endAt', '>', now)
    .select('bookings.*', 'gone.startAt as matchStartAt');

/** What the weeks after a booking's match have left behind, of the same booker's. */
export const leftByLaterWeeks = (work, { userId, matchId }) =>
  leftBookings(work)
    .join('matches as earlier', 'earlier.seriesId', 'gone.seriesId')
    .where({ 'earlier.id': matchId, 'bookings.userId': userId })
    .where('gone.week', '>', work.db.ref('earlier.week'))
    .orderBy('gone.week');

/** This booking, if its match has left it behind, and with `following` those of the later weeks. */
export async function leftBehind(work, id, scope) {
  const first = await leftBookings(work).where('bookings.id', id).first();
  if (!first) return [];
  return scope === 'following' ? [first, ...(await leftByLaterWeeks(work, first))] : [first];
}
