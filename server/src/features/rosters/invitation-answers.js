import { whyNotAccept } from '#rules/invitations.js';
import { enforce, refuse } from '../../services/refusal.js';
import { lockTeam } from '../access/members.js';
import { notify, retract } from '../notices/notify.js';
import { countTeamsOf } from '../teams/queries.js';
import { enrol } from './enrol.js';
import { endInvitations, findInvitation, invitationTopic } from './invitation-store.js';

const NO_PAST = { note: null, requestedAt: null, endedAt: null, endReason: null, formerRole: null };

const tellOfAnswer = (work, userIds, type, teamId) =>
  notify(work, userIds, { type, teamId, topic: `invitation answer ${teamId} ${work.userId}` });

/** Puts the user in the team that has invited them. Both are locked. */
export async function joinInvited(work, { id: teamId, members, leaderIds }, invitation) {
  const { db, userId, now } = work;
  const { replaces, invitedBy: decidedBy } = invitation;
  const teamCount = await countTeamsOf(db, userId);
  enforce(whyNotAccept({ memberCount: members.length, replaces, teamCount }));
  const member = { ...NO_PAST, role: 'player', status: 'active', joinedAt: now, decidedBy };
  await db('memberships')
    .insert({ teamId, userId, ...member })
    .onConflict(['teamId', 'userId'])
    .merge(member);
  await endInvitations(work, { teamId, userId });
  await tellOfAnswer(work, leaderIds, 'invitation_accepted', teamId);
  await enrol(work, teamId, [userId], replaces);
  return true;
}

async function lockSelfAndTeam(work, teamId) {
  await work.lock({ users: [work.userId] });
  return lockTeam(work, teamId);
}

/** Never becomes a request: the user tapped to be in, not to wait. */
export async function acceptInvitation(work, teamId) {
  const team = await lockSelfAndTeam(work, teamId);
  if (team.memberIds.includes(work.userId)) return;
  const invitation = await findInvitation(work.db, teamId, work.userId, work.now);
  await joinInvited(work, team, invitation ?? refuse('invitation_gone'));
}

/** If none is open, the user already has what they wanted. */
export async function declineInvitation(work, teamId) {
  const { db, userId } = work;
  const team = await lockSelfAndTeam(work, teamId);
  if (team.memberIds.includes(userId)) refuse('already_joined');
  const invitation = await findInvitation(db, teamId, userId, work.now);
  if (!invitation) return;
  await db('invitations').where({ teamId, userId }).update({ declinedAt: work.now });
  await retract(work, invitationTopic(teamId, userId));
  const sender = team.leaderIds.filter((id) => id === invitation.invitedBy);
  await tellOfAnswer(work, sender, 'invitation_declined', teamId);
  work.changed([userId, ...team.leaderIds], 'team', teamId);
}
