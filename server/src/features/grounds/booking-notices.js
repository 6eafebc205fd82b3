import { isUpcoming } from '#rules/matches.js';
import { isAsked } from '#rules/series.js';
import { opponentIdOf, teamIdsOf } from '#rules/sides.js';
import { holdsMatch, matchHeldBy } from '../access/booked.js';
import { everyoneIn, playersOf, readTeam } from '../access/members.js';
import { readSides, seats } from '../access/stand-ins.js';
import { notify, notifyEach, retract, retractUnread } from '../notices/notify.js';
import { groundChanged } from './ground.js';

// Who hears what when a booking, or the ground under a match, comes or goes.

const venueTopic = (matchId) => `venue ${matchId}`;
const leftTopic = (bookingId) => `left ${bookingId}`;
const slotTopic = ({ teamId, groundId, startAt }) => `slot ${teamId} ${groundId} ${startAt}`;

const aboutBooking = ({ id, groundId, startAt }, details) => ({
  groundId,
  bookingId: id,
  details: { startAt, ...details },
});

const ownersNotice = (booking, type) => ({
  type,
  topic: `booking ${booking.id}`,
  ...aboutBooking(booking),
});

const squadsOf = ({ db }, teamIds) =>
  db('memberships').whereIn('teamId', teamIds).where({ status: 'active' }).pluck('userId');

/** Refreshes the screens of the booking's squad, and of both squads of the match that it is tied to. */
export async function refreshSquads(work, { id, teamId, matchId }) {
  if (teamId) work.changed(await squadsOf(work, [teamId]), 'booking', id);
  const match = matchId && (await work.db('matches').where({ id: matchId }).first());
  if (!match) return;
  const standInIds = await seats(work.db).where({ matchId }).pluck('userId');
  work.changed([...(await squadsOf(work, teamIdsOf(match))), ...standInIds], 'match', matchId);
}

export async function bookingChanged(work, ground, booking) {
  groundChanged(work, ground);
  work.changed([booking.userId, ground.ownerId].filter(Boolean), 'booking', booking.id);
  await refreshSquads(work, booking);
}

/** An owner who has not read that a booking was made hears of neither that nor its end. */
export async function tellGivenUp(work, { ownerId }, booking) {
  const made = { type: 'booking_made', bookingId: booking.id };
  if ((await retractUnread(work, [ownerId], made)).length > 0) return;
  await notify(work, [ownerId], ownersNotice(booking, 'booking_given_up'));
}

export async function tellBooked(work, ground, booking) {
  await notify(work, [ground.ownerId], ownersNotice(booking, 'booking_made'));
  if (booking.teamId) await retract(work, slotTopic(booking));
}

/** Tells these people about a match's ground, each as a member of their own side. */
function tellSides(work, match, teams, userIds, type) {
  const sideOf = (userId) => teams.find((team) => playersOf(team).includes(userId));
  const noticeFor = ({ id: teamId }) => ({
    type,
    topic: venueTopic(match.id),
    matchId: match.id,
    groundId: match.groundId,
    teamId,
    opponentId: opponentIdOf(match, teamId),
    details: { startAt: match.startAt },
    // Deleting an account can take a yes and the booking from one match.
    evenIfTold: true,
  });
  return notifyEach(
    work,
    teams.map((team) => [userIds.filter((id) => sideOf(id) === team), noticeFor(team)]),
  );
}

const leadersIn = (teams) => teams.flatMap((team) => team.leaderIds);

export async function tellPlaced(work, match) {
  const teams = await readSides(work.db, match);
  // Members hear nothing of a week before they are asked about it. A stand-in is in it already.
  const audience = isAsked(match, work.now)
    ? everyoneIn(teams)
    : teams.flatMap((team) => team.standInIds);
  await tellSides(work, match, teams, audience, 'match_placed');
}

/** The other party, the match's leaders and the rest of the squad each hear once. */
export async function tellCancelled(work, ground, booking, { asOwner }) {
  const { userId: bookerId, teamId } = booking;
  const match = await matchHeldBy(work.db, booking.id);
  const teams = match && isUpcoming(match, work.now) ? await readSides(work.db, match) : [];
  const leaders = leadersIn(teams);
  if (asOwner) {
    const matchId = leaders.includes(bookerId) ? match.id : null;
    await notify(work, [bookerId], {
      type: 'booking_cancelled',
      matchId,
      ...aboutBooking(booking, ground.hiddenAt && { groundHidden: true }),
    });
  } else {
    await tellGivenUp(work, ground, booking);
  }
  const otherLeaders = leaders.filter((id) => id !== bookerId);
  await tellSides(work, match, teams, otherLeaders, 'match_booking_lost');
  if (!teamId) return;
  const told = [bookerId, ground.ownerId, ...leaders];
  const rest = (await readTeam(work.db, teamId)).memberIds.filter((id) => !told.includes(id));
  const notice = { type: 'team_booking_cancelled', topic: slotTopic(booking), teamId };
  await notify(work, rest, { ...notice, ...aboutBooking(booking) });
}

/** For the matches at a closing ground that have no booking to lose. Call it before cancelling those. */
export async function tellClosed(work, groundId) {
  const { db, now } = work;
  const booked = db('bookings').where('bookings.status', 'confirmed').where(holdsMatch(db));
  const matches = await db('matches')
    .where({ groundId, status: 'scheduled' })
    .where('startAt', '>', now)
    .whereNotExists(booked)
    .orderBy('startAt', 'desc');
  for (const match of matches) {
    const teams = await readSides(work.db, match);
    await tellSides(work, match, teams, leadersIn(teams), 'match_ground_closed');
    work.changed(everyoneIn(teams), 'match', match.id);
  }
}

/** Each booker hears once, about the first of their `bookings`. */
export function tellNewAddress(work, bookings) {
  const firsts = new Map(bookings.toReversed().map((booking) => [booking.userId, booking]));
  const noticeOf = (booking) => ({
    type: 'booking_address_changed',
    topic: `address ${booking.groundId}`,
    ...aboutBooking(booking),
  });
  return notifyEach(
    work,
    [...firsts].filter(([userId]) => userId).map(([userId, first]) => [[userId], noticeOf(first)]),
  );
}

export function tellLeft(work, booking, match, toActor) {
  const type = match.status === 'cancelled' ? 'booking_match_cancelled' : 'booking_match_moved';
  const notice = { type, topic: leftTopic(booking.id), teamId: booking.teamId, toActor };
  return notify(work, [booking.userId], { ...notice, ...aboutBooking(booking) });
}

/** Takes back what was said of a match without a booking, and of a booking without its match. */
export const retractApart = (work, bookingId, matchId) =>
  retract(work, leftTopic(bookingId), venueTopic(matchId));
