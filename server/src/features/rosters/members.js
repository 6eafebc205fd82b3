import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import { roleChanges, roleOf, whyNotLeave, whyNotRemove, whyNotSetRole } from '#rules/roster.js';
import { enforce } from '../../services/refusal.js';
import { lockTeam, readTeam } from '../access/members.js';
import { dropLinks } from '../links/store.js';
import { dropFromSquads } from '../matches/squad-changes.js';
import { noticesOf, notify } from '../notices/notify.js';
import { archiveTeam } from '../teams/actions.js';
import { endInvitations } from './invitation-store.js';
import { eraseNames } from './names.js';
import { endAllRequests, endRequest, standingTopic } from './requests.js';

export const removalTopic = (teamId, userId) => `removal ${teamId} ${userId}`;
const membership = (work, teamId, userId) => work.db('memberships').where({ teamId, userId });

function whyMemberDiffers(members, userId, shown) {
  const member = members.find((each) => each.userId === userId);
  return whyNotAsShown(shown, consequencesOf.managing(member));
}

export async function setRole(work, teamId, userId, role, shown) {
  const { members, memberIds } = await lockTeam(work, teamId);
  enforce(whyNotSetRole({ members, actorId: work.userId, userId, role }));
  const changes = roleChanges({ members, userId, role });
  if (changes.length > 0) enforce(whyMemberDiffers(members, userId, shown));
  for (const change of changes) {
    await membership(work, teamId, change.userId).update({ role: change.role });
    await notify(work, [change.userId], {
      type: `role_changed_${change.role}`,
      teamId,
      topic: `role ${teamId}`,
    });
  }
  work.changed(memberIds, 'team', teamId);
}

async function closeTeam(work, team) {
  await endAllRequests(work, team);
  await archiveTeam(work, team.id);
  await eraseNames(work, team);
  await dropLinks(work, { teamId: team.id });
}

/** The captain hears of each removal, even one that has just been named as costing a yes. */
async function tellCaptain(work, { id: teamId, members }, playerId) {
  const { userId } = members.find(({ role }) => role === 'captain');
  const topic = removalTopic(teamId, playerId);
  await notify(work, [userId], { type: 'teammate_removed', teamId, playerId, topic });
}

/** Takes a member off the roster, with all that follows. `endReason` is left or removed. */
async function endMembership(work, { id: teamId, members, memberIds }, userId, endReason) {
  const ended = { status: 'removed', role: 'player', endedAt: work.now, endReason };
  const formerRole = roleOf(members, userId);
  await membership(work, teamId, userId).update({ ...ended, formerRole, decidedBy: work.userId });
  const team = await readTeam(work.db, teamId);
  // An invitation lets someone in on its sender's word.
  await endInvitations(work, { teamId, invitedBy: userId });
  // First, so that an opponent hears that the match is off, and not just that ready was lost.
  if (team.memberIds.length === 0) await closeTeam(work, team);
  await dropFromSquads(work, team, userId, endReason);
  await dropLinks(work, { teamId, userId });
  if (endReason === 'removed') {
    if (memberIds.includes(userId)) {
      await notify(work, [userId], {
        type: 'member_removed',
        teamId,
        topic: standingTopic(teamId),
      });
    }
    await tellCaptain(work, team, userId);
  } else {
    // A leader who has just heard that this cost a yes has heard that they left.
    const told = noticesOf(work).filter((each) => each.teamId === teamId);
    const untold = team.leaderIds.filter((id) => !told.some((each) => each.userId === id));
    await notify(work, untold, { type: 'member_left', teamId, topic: `gone ${teamId} ${userId}` });
  }
  work.changed(memberIds, 'team', teamId);
}

/**
 * Removes someone else or, for the user's own id, leaves the team. With no `shown` it ends a
 * request too, whichever of the two the user has.
 */
export async function removeMember(work, teamId, userId, shown) {
  const team = await lockTeam(work, teamId);
  const { members } = team;
  const current = await membership(work, teamId, userId).first('status', 'decidedBy');
  // A retry finds the user's own first try already done.
  if (current?.status === 'removed' && current.decidedBy === work.userId) return;

  if (userId !== work.userId) {
    enforce(whyNotRemove({ members, actorId: work.userId, userId }));
    enforce(whyMemberDiffers(members, userId, shown));
    await endMembership(work, team, userId, 'removed');
  } else if (current?.status === 'requested' && !shown) {
    await endRequest(work, team, userId, 'withdrawn');
  } else {
    enforce(whyNotLeave({ members, userId }));
    enforce(whyNotAsShown(shown, consequencesOf.leaving(members)));
    await endMembership(work, team, userId, 'left');
  }
}
