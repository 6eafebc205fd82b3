import { whyNotAsShown } from '#rules/consequences.js';
import { whyNotInvite, whyUnwelcome } from '#rules/invitations.js';
import { INVITATION_LIFETIME } from '#rules/limits.js';
import { plus } from '#rules/time.js';
import { enforce, refuse } from '../../services/refusal.js';
import { requireNotBlocked, withoutBlockers } from '../access/blocks.js';
import { lockTeam, readTeam, requireLeader } from '../access/members.js';
import { playerNamed } from '../discover/players.js';
import { countToday } from '../limits/daily.js';
import { notify } from '../notices/notify.js';
import { endInvitations, invitationTopic, invitationsFrom } from './invitation-store.js';
import { decideRequest, requesterIdsOf } from './requests.js';

/** With both people locked, a block, deletion or suspension comes wholly before or after. */
async function lockPlayer(work, username) {
  const { id } = await playerNamed(work.db, username);
  await work.lock({ users: [work.userId, id] }).catch(async (error) => {
    // If it is the player's account that has gone, the leader must not be signed out.
    if (error.problem?.code === 'signed_out') await playerNamed(work.db, username);
    throw error;
  });
  if ((await playerNamed(work.db, username)).id !== id) refuse('player_not_found');
  return id;
}

async function requireNoBlocks(work, { members, leaderIds }, userId) {
  await requireNotBlocked(work, [userId]);
  const welcoming = await withoutBlockers({ db: work.db, userId }, leaderIds);
  const blockerIds = leaderIds.filter((id) => !welcoming.includes(id));
  enforce(whyUnwelcome({ members, actorId: work.userId, blockerIds }));
}

/** Inviting twice makes one invitation and one notice. The second can only change whom it `replaces`. */
async function storeInvitation(work, { id: teamId, members }, userId, replaces) {
  const { db, now } = work;
  const theirs = () => db('invitations').where({ teamId, userId });
  const open = await invitationsFrom(db, teamId, now);
  const others = open.filter((each) => each.userId !== userId);
  const isRepeat = others.length < open.length;
  if (isRepeat && replaces === undefined) return;
  const { declinedAt } = (await theirs().first()) ?? {};
  enforce(whyNotInvite({ members, replaces, others, declinedAt, now }));
  const replacesId = replaces ?? null;
  if (isRepeat) return void (await theirs().update({ replacesId }));

  await countToday(work, 'invitations', userId);
  const expiresAt = plus(now, INVITATION_LIFETIME);
  const fresh = { invitedBy: work.userId, replacesId, createdAt: now, expiresAt, declinedAt: null };
  await db('invitations')
    .insert({ teamId, userId, ...fresh })
    .onConflict(['teamId', 'userId'])
    .merge(fresh);
  const topic = invitationTopic(teamId, userId);
  await notify(work, [userId], { type: 'invitation_received', teamId, topic });
}

/**
 * Gives the player's id. One who has already asked to join is simply let in. `shown` is the id of
 * the person whom the leader saw, since a username can change hands.
 */
export async function invitePlayer(work, teamId, { username, replaces }, shown) {
  // Checked before the locks too, so that an outsider learns nothing and holds nobody up.
  requireLeader(await readTeam(work.db, teamId), work.userId);
  const userId = await lockPlayer(work, username);
  const team = await lockTeam(work, teamId);
  requireLeader(team, work.userId);
  enforce(whyNotAsShown(shown, userId));
  if (team.hiddenAt) refuse('team_hidden');
  if (team.memberIds.includes(userId)) refuse('already_on_roster');
  await requireNoBlocks(work, team, userId);
  if ((await requesterIdsOf(work.db, teamId)).includes(userId)) {
    await decideRequest(work, teamId, userId, 'approved', { replaces });
  } else {
    await storeInvitation(work, team, userId, replaces);
    work.changed([userId, ...team.leaderIds], 'team', teamId);
  }
  return userId;
}

/** Only ever takes back an invitation, and never takes anyone off the roster. */
export async function withdrawInvitation(work, teamId, userId) {
  const team = await lockTeam(work, teamId);
  requireLeader(team, work.userId);
  if (team.memberIds.includes(userId)) refuse('already_on_roster');
  await endInvitations(work, { teamId, userId });
}
