import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import { MAX_MEMBERS } from '#rules/limits.js';
import { resemblesName, whyNotName } from '#rules/names.js';
import { roleOf, whyNotAdmit } from '#rules/roster.js';
import { enforce, refuse } from '../../services/refusal.js';
import { requireNotBlocked } from '../access/blocks.js';
import { lockTeam, readTeam, requireLeader } from '../access/members.js';
import { teamIdIn } from '../access/pasted-team.js';
import { countToday } from '../limits/daily.js';
import { notify, retract } from '../notices/notify.js';
import { enrol } from './enrol.js';
import { joinInvited } from './invitation-answers.js';
import { endInvitations } from './invitation-store.js';
import { previewTeam } from './look-up.js';

const requestTopic = (teamId, userId) => `request ${teamId} ${userId}`;
/** Someone holds one notice of being turned away or taken back, however often a leader wavers. */
export const standingTopic = (teamId) => `standing ${teamId}`;
const waiting = (db, teamId) => db('memberships').where({ teamId, status: 'requested' });

/** Asks to join, or joins if invited. Asking twice makes one request: `isNew` says if this call did. */
export async function requestToJoin(work, { username, note = null }) {
  const { db, userId } = work;
  const teamId = await teamIdIn(db, username);
  await work.lock({ users: [userId] });
  const team = await lockTeam(work, teamId);
  const { viewer, invitation, whyNotJoin } = await previewTeam(db, teamId, userId, work.now);
  if (viewer.status) return { teamId, status: viewer.status, isNew: false };
  if (invitation) {
    await joinInvited(work, team, invitation);
    return { teamId, status: 'active', isNew: true };
  }
  await requireNotBlocked(work, team.leaderIds);
  enforce(whyNotJoin);
  await countToday(work, 'requests', teamId);

  const request = { role: 'player', status: 'requested', note, requestedAt: work.now };
  const fresh = { joinedAt: null, endedAt: null, endReason: null, decidedBy: null };
  await db('memberships')
    .insert({ teamId, userId, ...request })
    .onConflict(['teamId', 'userId'])
    .merge({ ...request, ...fresh });
  const topic = requestTopic(teamId, userId);
  await notify(work, team.leaderIds, { type: 'join_requested', teamId, topic });
  work.changed([userId, ...team.leaderIds], 'team', teamId);
  return { teamId, status: 'requested', isNew: true };
}

/** Ends a waiting request without admitting anyone: withdrawn, declined or archived. */
export async function endRequest(work, team, userId, endReason) {
  const ended = { status: 'removed', note: null, endedAt: work.now, endReason };
  await waiting(work.db, team.id)
    .where({ userId })
    .update({ ...ended, decidedBy: work.userId });
  await retract(work, requestTopic(team.id, userId));
  work.changed([userId, ...team.leaderIds], 'team', team.id);
}

/** Only ever takes back a request. If none waits, the user already has what they wanted. */
export async function withdrawRequest(work, teamId) {
  const { db, userId } = work;
  const team = await lockTeam(work, teamId);
  if (team.memberIds.includes(userId)) refuse('already_member');
  if (await waiting(db, teamId).where({ userId }).first()) {
    await endRequest(work, team, userId, 'withdrawn');
  }
}

/**
 * Ends a blocked person's request, if one waits. It stores no reason, since a decline's wait would
 * outlast an unblocking. The caller holds the team's lock.
 */
export async function dismissRequest(work, teamId, userId) {
  if (!(await waiting(work.db, teamId).where({ userId }).first())) return;
  await endRequest(work, await readTeam(work.db, teamId), userId, null);
  await notify(work, [userId], { type: 'join_declined', teamId, topic: standingTopic(teamId) });
}

export const requesterIdsOf = (db, teamId) =>
  waiting(db, teamId).orderBy(['requestedAt', 'userId']).pluck('userId');

/** For a locked team that is being archived or hidden. Its invitations end too. */
export async function endAllRequests(work, team) {
  const requesterIds = await requesterIdsOf(work.db, team.id);
  for (const userId of requesterIds) await endRequest(work, team, userId, 'archived');
  await notify(work, requesterIds, { type: 'team_archived', teamId: team.id });
  await endInvitations(work, { teamId: team.id });
}

async function admit(work, team, userIds, replaces) {
  const { id: teamId } = team;
  await waiting(work.db, teamId)
    .whereIn('userId', userIds)
    .update({ status: 'active', note: null, joinedAt: work.now, decidedBy: work.userId });
  await retract(work, ...userIds.map((userId) => requestTopic(teamId, userId)));
  await notify(work, userIds, { type: 'join_approved', teamId });
  await enrol(work, teamId, userIds, replaces);
}

/** A leader who comes second hears what happened. A retry of their own decision just succeeds. */
function explainDecided(work, membership, decision, isRepeat) {
  if (!membership?.requestedAt) refuse('no_request');
  if (membership.endReason === 'withdrawn') refuse('request_withdrawn');
  if (membership.status === 'removed' && membership.joinedAt) refuse('no_request');
  const outcome = membership.status === 'active' ? 'approved' : 'declined';
  if (isRepeat && outcome === decision && membership.decidedBy === work.userId) return;
  refuse(`request_${outcome}`, { name: membership.decidedByName });
}

/** `decision` is approved or declined. An approval may name who on the roster it `replaces`. */
export async function decideRequest(work, teamId, userId, decision, { shown, replaces }) {
  const team = await lockTeam(work, teamId);
  requireLeader(team, work.userId);
  const membership = await work
    .db('memberships')
    .leftJoin('users', 'users.id', 'decidedBy')
    .where({ teamId, userId })
    .first('memberships.*', 'users.displayName as decidedByName');
  if (membership?.status !== 'requested') {
    // If the name is still there, the earlier approval was not this one.
    return explainDecided(work, membership, decision, !roleOf(team.members, replaces));
  }

  if (decision === 'declined') {
    enforce(whyNotAsShown(shown, consequencesOf.declining(membership)));
    await endRequest(work, team, userId, 'declined');
    await notify(work, [userId], { type: 'join_declined', teamId, topic: standingTopic(teamId) });
  } else {
    enforce(replaces ? whyNotName(team.members, replaces) : whyNotAdmit(team.members.length));
    await admit(work, team, [userId], replaces);
  }
}

/**
 * Approves those of `userIds` who still wait, oldest first, for as long as there is room. Anyone
 * who looks like a name on the roster is left for the leader to approve alone.
 */
export async function approveRequests(work, teamId, userIds) {
  const team = await lockTeam(work, teamId);
  requireLeader(team, work.userId);
  const people = await waiting(work.db, teamId)
    .join('users', 'users.id', 'userId')
    .whereIn('userId', userIds)
    .orderBy(['requestedAt', 'userId'])
    .select('userId', 'displayName', 'username');
  const stillWaiting = people
    .filter((person) => !resemblesName(team.members, person))
    .map(({ userId }) => userId);
  if (stillWaiting.length === 0) return;
  enforce(whyNotAdmit(team.members.length));
  await admit(work, team, stillWaiting.slice(0, MAX_MEMBERS - team.members.length));
}
