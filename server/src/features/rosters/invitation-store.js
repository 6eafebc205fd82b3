import { MAX_PAGE_SIZE } from '#rules/limits.js';
import { readTeam } from '../access/members.js';
import { retract } from '../notices/notify.js';
import { teamCards, toTeamCard } from '../teams/queries.js';

export const invitationTopic = (teamId, userId) => `invitation ${teamId} ${userId}`;

/** A name that has left the roster since is no longer replaced, so `replaces` is then null. */
const openInvitations = (db, now) =>
  db('invitations')
    .join('users as sender', 'sender.id', 'invitedBy')
    .leftJoin('memberships as seat', (on) =>
      on
        .on('seat.teamId', 'invitations.teamId')
        .on('seat.userId', 'replacesId')
        .onVal('seat.status', 'active'),
    )
    .leftJoin('users as named', 'named.id', 'seat.userId')
    .whereNull('declinedAt')
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .orderBy(['invitations.teamId', 'invitations.userId'])
    .select('invitations.*', {
      invitedByName: 'sender.displayName',
      replaces: 'seat.userId',
      replacesName: 'named.displayName',
    });

export const findInvitation = (db, teamId, userId, now) =>
  openInvitations(db, now)
    .where({ 'invitations.teamId': teamId, 'invitations.userId': userId })
    .first();

/** A team's open invitations, newest first, each with its person. */
export const invitationsFrom = (db, teamId, now) =>
  openInvitations(db, now)
    .join('users as person', 'person.id', 'invitations.userId')
    .where('invitations.teamId', teamId)
    .select('person.username', 'person.displayName', 'person.avatarUrl');

/** The teams that have invited a user, newest first, each with its `invitation`. */
export async function teamsInviting(db, userId, now) {
  const invitations = await openInvitations(db, now)
    .where('invitations.userId', userId)
    .limit(MAX_PAGE_SIZE);
  if (invitations.length === 0) return [];
  const teamIds = invitations.map(({ teamId }) => teamId);
  const teams = await teamCards(db, userId).whereIn('teams.id', teamIds);
  return invitations.map((invitation) => ({
    ...toTeamCard(teams.find(({ id }) => id === invitation.teamId)),
    invitation,
  }));
}

/** Ends the invitations like `which`, and takes their notices back. A declined one keeps its wait. */
export async function endInvitations(work, which) {
  const those = () => work.db('invitations').where(which).whereNull('declinedAt');
  for (const { teamId, userId } of await those()) {
    await those().where({ teamId, userId }).delete();
    await retract(work, invitationTopic(teamId, userId));
    work.changed([userId, ...(await readTeam(work.db, teamId)).leaderIds], 'team', teamId);
  }
}

/** Those that a locked user has sent or been sent. */
export const endInvitationsOf = (work, userId) =>
  endInvitations(work, (either) => either.where({ userId }).orWhere({ invitedBy: userId }));
