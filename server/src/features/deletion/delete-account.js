import { heirOf, roleOf } from '#rules/roster.js';
import { readTeam, teamIdsOfUser } from '../access/members.js';
import { endSessions } from '../auth/sessions.js';
import { updateGround } from '../grounds/actions.js';
import { futureBookings, storeCancelled } from '../grounds/bookings.js';
import { readGround } from '../grounds/ground.js';
import { removeMember, setRole } from '../rosters/members.js';
import { erase } from './erase.js';

const membershipsOf = (db, userId) =>
  db('memberships').where({ userId }).whereIn('status', ['active', 'requested']);
const openGroundsOf = (db, ownerId) => db('grounds').where({ ownerId, active: true }).orderBy('id');

const heirIn = ({ members }, userId) =>
  roleOf(members, userId) === 'captain' ? heirOf(members) : null;

/** What deleting the account would do, for the user to read first. */
export async function previewDeletion(db, userId, now) {
  const everyone = await db('memberships')
    .join('users', 'users.id', 'userId')
    .whereIn('teamId', teamIdsOfUser(db, userId))
    .where({ status: 'active' })
    .orderBy(['joinedAt', 'userId'])
    .select('teamId', 'userId', 'memberships.role', 'displayName');
  const mine = await db('teams')
    .whereIn('id', teamIdsOfUser(db, userId))
    .orderBy(['nameKey', 'id']);
  const teams = mine.map((team) => {
    const members = everyone.filter(({ teamId }) => teamId === team.id);
    const heir = heirIn({ members }, userId);
    const outcome = heir ? 'handed_over' : members.length === 1 ? 'archived' : 'left';
    return { ...team, outcome, heirName: heir?.displayName ?? null };
  });
  const grounds = await openGroundsOf(db, userId).select('id', 'name');
  const count = async (query) => (await query.count({ count: '*' }).first()).count;
  const groundIds = grounds.map(({ id }) => id);
  return {
    teams,
    grounds,
    bookingCount: await count(futureBookings({ db, now }).where({ userId })),
    groundBookingCount: await count(futureBookings({ db, now }).whereIn('groundId', groundIds)),
  };
}

async function leaveTeams(work) {
  const { db, userId } = work;
  await work.lock({ teams: membershipsOf(db, userId).select('teamId') });
  // Read after the lock: a leader may have removed or declined them while we waited.
  for (const { teamId, role } of await membershipsOf(db, userId).orderBy('teamId')) {
    const heir = role === 'captain' && heirIn(await readTeam(db, teamId), userId);
    if (heir) await setRole(work, teamId, heir.userId, 'captain');
    await removeMember(work, teamId, userId);
  }
}

async function leaveGrounds(work) {
  const { db, userId } = work;
  const owned = await openGroundsOf(db, userId).pluck('id');
  const booked = await futureBookings(work).where({ userId }).pluck('groundId');
  await work.lock({ grounds: [...owned, ...booked] });
  for (const booking of await futureBookings(work).where({ userId })) {
    await storeCancelled(work, await readGround(db, booking.groundId), booking, { asOwner: false });
  }
  for (const id of owned) await updateGround(work, id, { active: false });
}

/** Never refused. It goes through the same actions as the user would, so every rule still holds. */
export async function deleteAccount(work) {
  // The first lock keeps a sign-in from opening a session on the account as it goes.
  await work.lock({ name: 'sign-in', users: [work.userId] });
  await leaveTeams(work);
  await leaveGrounds(work);
  await erase(work, work.userId);
  await endSessions(work, { accountId: work.userId });
}
