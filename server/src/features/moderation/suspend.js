import { OPEN_STATUSES } from '#rules/challenges.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { teamIdsOfUser } from '../access/members.js';
import { setSuspended } from '../auth/suspension.js';
import { cancelChallengesFrom } from '../challenges/actions.js';
import { futureBookings, storeCancelled } from '../grounds/bookings.js';
import { readGround } from '../grounds/ground.js';
import { teamIdsStoodInFor, unseatEverywhere } from '../matches/stand-ins.js';
import { endInvitationsOf } from '../rosters/invitation-store.js';
import { hide, unhide } from './hiding.js';

const ledBy = (db, userId) => teamIdsOfUser(db, userId).whereIn('role', LEADER_ROLES);

/** The queries for all that a person runs, alone or not, by kind. */
const runBy = (db, userId) => ({
  team: db('teams').whereIn('id', ledBy(db, userId)),
  ground: db('grounds').where({ ownerId: userId }),
  tournament: db('tournaments').where({ organiserId: userId }),
});

const unsuspendedLeaders = (db) =>
  db('memberships')
    .join('accounts', 'accounts.id', 'userId')
    .where({ teamId: db.ref('teams.id'), suspendedAt: null })
    .whereIn('role', LEADER_ROLES);

/** The teams on the other side of the open challenges that a person sent or countered. */
async function challengedBy(db, userId) {
  const open = () => db('challenges').whereIn('status', OPEN_STATUSES);
  return [
    ...(await open().where({ fromUserId: userId }).pluck('toTeamId')),
    ...(await open().where({ toUserId: userId }).pluck('fromTeamId')),
  ];
}

/** Every lock at once, since they must be taken in order. */
async function lockAllOf(work, userId) {
  const { db } = work;
  await work.lock({ users: [userId] });
  const led = await runBy(db, userId).team.pluck('id');
  const helped = await teamIdsStoodInFor(work, userId);
  await work.lock({ teams: [...led, ...helped, ...(await challengedBy(db, userId))] });
  const owned = await runBy(db, userId).ground.pluck('id');
  const booked = await futureBookings(work).where({ userId }).pluck('groundId');
  await work.lock({ grounds: [...owned, ...booked] });
}

/** Gives `{ kind, id, name }` for each record that `change` did change. */
async function changeEach(queries, change) {
  const changed = [];
  for (const [kind, query] of Object.entries(queries)) {
    for (const { id, name } of await query.orderBy('id').select('id', 'name')) {
      if (await change(kind, id)) changed.push({ kind, id, name });
    }
  }
  return changed;
}

/** Locks someone out, and cancels what they had ahead. Gives what it hid, as nobody else runs it. */
export async function suspendPerson(work, userId, today) {
  const { db } = work;
  await setSuspended(work, userId, true);
  await lockAllOf(work, userId);
  // Before their matches go, which would tell them to release these very bookings.
  for (const booking of await futureBookings(work).where({ userId })) {
    await storeCancelled(work, await readGround(db, booking.groundId), booking, { asOwner: false });
  }
  for (const teamId of await challengedBy(db, userId)) {
    await cancelChallengesFrom(work, teamId, userId);
  }
  await unseatEverywhere(work, userId, await teamIdsStoodInFor(work, userId), 'dropped_out');
  await endInvitationsOf(work, userId);
  const theirs = runBy(db, userId);
  theirs.team.whereNotExists(unsuspendedLeaders(db));
  return changeEach(theirs, (kind, id) => hide(work, kind, id, { today, hiddenWith: userId }));
}

/** Gives what is shown again. A team returns with any of its leaders, whoever was suspended last. */
export async function unsuspendPerson(work, userId) {
  await setSuspended(work, userId, false);
  await lockAllOf(work, userId);
  const theirs = runBy(work.db, userId);
  for (const query of Object.values(theirs)) query.whereNotNull('hiddenWith');
  return changeEach(theirs, (kind, id) => unhide(work, kind, id));
}
