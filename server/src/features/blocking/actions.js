import { whyNotBlock } from '#rules/blocking.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { enforce, found } from '../../services/refusal.js';
import { teamIdsOfUser } from '../access/members.js';
import { cancelChallengesFrom } from '../challenges/actions.js';
import { unseatEverywhere } from '../matches/stand-ins.js';
import { endInvitations } from '../rosters/invitation-store.js';
import { dismissRequest } from '../rosters/requests.js';

/**
 * Also ends their requests, challenges and standing in, for the teams that the user leads, and
 * invitations either way. Matches stand.
 */
export async function block(work, blockedId) {
  const { db, userId: blockerId } = work;
  enforce(whyNotBlock(blockerId, blockedId));
  found(await db('users').where({ id: blockedId, deletedAt: null, nameOnly: false }).first('id'));
  const ledTeams = () => teamIdsOfUser(db, blockerId).whereIn('role', LEADER_ROLES);
  // With these locks, a request or challenge comes either before, and is ended, or after, and is refused.
  await work.lock({ users: [blockerId], teams: ledTeams() });
  await db('user_blocks')
    .insert({ blockerId, blockedId, createdAt: work.now })
    .onConflict(['blockerId', 'blockedId'])
    .ignore();
  for (const { teamId } of await ledTeams()) {
    await dismissRequest(work, teamId, blockedId);
    await endInvitations(work, { teamId, userId: blockedId });
    await cancelChallengesFrom(work, teamId, blockedId);
    await unseatEverywhere(work, blockedId, [teamId], 'released');
  }
  await endInvitations(work, { userId: blockerId, invitedBy: blockedId });
  work.changed([blockerId], 'blocked', blockedId);
}

export async function unblock(work, blockedId) {
  await work.db('user_blocks').where({ blockerId: work.userId, blockedId }).delete();
  work.changed([work.userId], 'blocked', blockedId);
}
