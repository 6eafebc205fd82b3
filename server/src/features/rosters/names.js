import { randomUUID } from 'node:crypto';
import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import { whyNotName } from '#rules/names.js';
import { whyNoRoom } from '#rules/roster.js';
import { plus } from '#rules/time.js';
import { enforce } from '../../services/refusal.js';
import { matchesOf } from '../access/matches.js';
import { lockTeam, readTeam, requireLeader } from '../access/members.js';
import { carryOverAnswers, dropFromSquads, refreshSquadsOf } from '../matches/squad-changes.js';

// Players who are only a name. Each has a `users` row, so that answers and payments treat them like
// anyone, but no contact to sign in with, and no username or city to be found by.

const namesEverIn = (db, teamId) =>
  db('users')
    .where({ nameOnly: true })
    .whereIn('id', db('memberships').where({ teamId }).select('userId'));

const erase = ({ now }, names) =>
  names.whereNull('deletedAt').update({ displayName: null, deletedAt: now });

const endMemberships = ({ db, now, userId }, teamId, nameIds, endReason) =>
  db('memberships')
    .where({ teamId })
    .whereIn('userId', nameIds)
    .update({ status: 'removed', endedAt: now, endReason, decidedBy: userId });

/** Adds all of the names or none. Gives their ids. */
export async function addNames(work, teamId, displayNames, shown) {
  const { db, userId } = work;
  const team = await lockTeam(work, teamId);
  requireLeader(team, userId);
  enforce(whyNotAsShown(shown, consequencesOf.addingNames(team.members, displayNames)));
  enforce(whyNoRoom(team.members.length, displayNames.length));
  const { now: createdAt } = work;
  const names = displayNames.map((displayName) => ({ id: randomUUID(), displayName, createdAt }));
  await db('accounts').insert(names.map(({ id }) => ({ id, createdAt })));
  await db('users').insert(
    names.map((name) => ({ ...name, nameOnly: true, role: 'player', sports: '' })),
  );
  const member = { teamId, role: 'player', status: 'active', decidedBy: userId };
  // Rosters and squads are in order of joining, so a millisecond each keeps the list's own order.
  await db('memberships').insert(
    names.map(({ id }, index) => ({ ...member, userId: id, joinedAt: plus(createdAt, index) })),
  );
  await refreshSquadsOf(work, team);
  work.changed(team.memberIds, 'team', teamId);
  return names.map(({ id }) => id);
}

export async function correctName(work, teamId, userId, displayName) {
  const team = await lockTeam(work, teamId);
  requireLeader(team, work.userId);
  enforce(whyNotName(team.members, userId));
  await work.db('users').where({ id: userId }).update({ displayName });
  await refreshSquadsOf(work, team);
  work.changed(team.memberIds, 'team', teamId);
}

/** What the team's notices and histories said of a name, they now say of the person. */
async function redirectMentions({ db }, team, nameId, userId) {
  await db('notices')
    .whereIn('userId', team.memberIds)
    .where({ playerId: nameId })
    .update({ playerId: userId, topic: db.raw('replace(topic, ?, ?)', [nameId, userId]) });
  await db('match_events')
    .whereIn('matchId', matchesOf(db, team.id).select('id'))
    .where({ userId: nameId })
    .update({ userId });
}

/** Puts someone who has just been admitted to a locked team where a name was, and erases the name. */
export async function replaceName(work, teamId, nameId, userId) {
  await carryOverAnswers(work, nameId, userId);
  await endMemberships(work, teamId, [nameId], 'removed');
  const team = await readTeam(work.db, teamId);
  // Only an answer for a match in which they have chosen the other side is left to drop.
  await dropFromSquads(work, team, nameId, 'switched');
  await redirectMentions(work, team, nameId, userId);
  await erase(work, work.db('users').where({ id: nameId }));
}

/** For a team that has been archived, and so has no match left to recount. */
export async function eraseNames(work, team) {
  const nameIds = team.members.map(({ userId }) => userId);
  await endMemberships(work, team.id, nameIds, 'archived');
  for (const nameId of nameIds) await dropFromSquads(work, team, nameId, 'removed');
  await erase(work, namesEverIn(work.db, team.id));
}
