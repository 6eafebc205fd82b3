import { createHash } from 'node:crypto';
import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import { namesIn } from '#rules/names.js';
import { heirOf, roleOf } from '#rules/roster.js';
import { toWallClock } from '#rules/time.js';
import { enforce } from '../../services/refusal.js';
import { readTeam, teamIdsOfUser } from '../access/members.js';
import { unfinishedTournaments } from '../access/tournaments.js';
import { endSessions } from '../auth/sessions.js';
import { updateGround } from '../grounds/actions.js';
import { futureBookings, storeCancelled } from '../grounds/bookings.js';
import { readGround } from '../grounds/ground.js';
import { teamIdsStoodInFor, unseatEverywhere } from '../matches/stand-ins.js';
import { endInvitationsOf } from '../rosters/invitation-store.js';
import { removeMember, setRole } from '../rosters/members.js';
import { callOffTournament } from '../tournaments/call-off.js';
import { erase } from './erase.js';
import { giveUpTypedPlaces, matchesLosingPlace, teamIdsThatMayCopy } from './typed-places.js';

const membershipsOf = (db, userId) =>
  db('memberships').where({ userId }).whereIn('status', ['active', 'requested']);
const openGroundsOf = (db, ownerId) => db('grounds').where({ ownerId, active: true }).orderBy('id');
const count = async (query) => (await query.count({ count: '*' }).first()).count;

const heirIn = ({ members }, userId) =>
  roleOf(members, userId) === 'captain' ? heirOf(members) : null;

async function effectsOnTeams({ db, userId }) {
  const everyone = await db('memberships')
    .join('users', 'users.id', 'userId')
    .whereIn('teamId', teamIdsOfUser(db, userId))
    .where({ status: 'active' })
    .orderBy(['joinedAt', 'userId'])
    .select('teamId', 'userId', 'memberships.role', 'displayName', 'nameOnly');
  const mine = await db('teams')
    .whereIn('id', teamIdsOfUser(db, userId))
    .orderBy(['nameKey', 'id']);
  return mine.map((team) => {
    const members = everyone
      .filter(({ teamId }) => teamId === team.id)
      .map((member) => ({ ...member, hasAccount: !member.nameOnly }));
    const heir = heirIn({ members }, userId);
    const outcome = heir ? 'handed_over' : consequencesOf.leaving(members);
    const nameCount = namesIn(members).length;
    return {
      ...team,
      outcome,
      nameCount,
      heirId: heir?.userId,
      heirName: heir?.displayName ?? null,
    };
  });
}

async function effectsOnGrounds({ db, userId, now }) {
  const grounds = await openGroundsOf(db, userId).select('id', 'name');
  const groundIds = grounds.map(({ id }) => id);
  return {
    grounds,
    bookingCount: await count(futureBookings({ db, now }).where({ userId })),
    groundBookingCount: await count(futureBookings({ db, now }).whereIn('groundId', groundIds)),
  };
}

async function effectsOnPlans(asker, zone) {
  const { db, userId, now } = asker;
  const tournaments = await unfinishedTournaments(db, toWallClock(now, zone).date)
    .where({ organiserId: userId })
    .orderBy(['startDate', 'id'])
    .select('id', 'name');
  const typed = await matchesLosingPlace(asker).orderBy('startAt').pluck('locationText');
  return { tournaments, places: [...new Set(typed)], placeCount: typed.length };
}

/** Too much to send back whole, so it is hashed. A change of name changes no consequence. */
function consequencesOfDeleting({ teams, grounds, tournaments, bookingCount, groundBookingCount }) {
  const outcomes = teams.map(({ id, outcome, heirId }) => [id, outcome, heirId].join()).sort();
  const endingIds = [...grounds, ...tournaments].map(({ id }) => id).sort();
  const facts = [outcomes, endingIds, bookingCount, groundBookingCount];
  return createHash('sha256').update(JSON.stringify(facts)).digest('base64url');
}

/** What deleting the account would do, for the user to read first. */
export async function previewDeletion(db, userId, now, zone) {
  const asker = { db, userId, now };
  const effects = {
    teams: await effectsOnTeams(asker),
    ...(await effectsOnGrounds(asker)),
    ...(await effectsOnPlans(asker, zone)),
  };
  return { ...effects, consequences: consequencesOfDeleting(effects) };
}

/** Gives what it did, as the preview puts it. So do the next two. */
async function leaveTeams(work) {
  const { db, userId } = work;
  const own = await membershipsOf(db, userId).pluck('teamId');
  const helped = await teamIdsStoodInFor(work, userId);
  await work.lock({
    teams: [...new Set([...own, ...helped, ...(await teamIdsThatMayCopy(work))])],
  });
  // Read after the lock: a leader may have removed or declined them while we waited.
  const effects = await effectsOnTeams(work);
  for (const { teamId, role } of await membershipsOf(db, userId).orderBy('teamId')) {
    const heir = role === 'captain' && heirIn(await readTeam(db, teamId), userId);
    if (heir) await setRole(work, teamId, heir.userId, 'captain');
    await removeMember(work, teamId, userId);
  }
  await unseatEverywhere(work, userId, helped, 'dropped_out');
  return effects;
}

async function leaveGrounds(work) {
  const { db, userId } = work;
  const owned = await openGroundsOf(db, userId).pluck('id');
  const booked = await futureBookings(work).where({ userId }).pluck('groundId');
  await work.lock({ grounds: [...owned, ...booked] });
  const effects = await effectsOnGrounds(work);
  for (const booking of await futureBookings(work).where({ userId })) {
    await storeCancelled(work, await readGround(db, booking.groundId), booking, { asOwner: false });
  }
  for (const id of owned) await updateGround(work, id, { active: false });
  return effects;
}

async function leavePlans(work, zone) {
  const effects = await effectsOnPlans(work, zone);
  for (const { id } of effects.tournaments) await callOffTournament(work, id);
  await giveUpTypedPlaces(work);
  return effects;
}

/** No rule blocks it. It goes through the same actions as the user would, so they all still hold. */
export async function deleteAccount(work, shown, zone) {
  // The first lock keeps a sign-in from opening a session on the account as it goes.
  await work.lock({ name: 'sign-in', users: [work.userId] });
  const effects = {
    teams: await leaveTeams(work),
    ...(await leaveGrounds(work)),
    ...(await leavePlans(work, zone)),
  };
  // Only now has each part been read under its own lock. A refusal rolls all of it back.
  enforce(whyNotAsShown(shown, consequencesOfDeleting(effects)));
  await endInvitationsOf(work, work.userId);
  await erase(work, work.userId);
  await endSessions(work, { accountId: work.userId });
}
