import { isUndoable, roleOf, roleOnReturn, whyNotRestore } from '#rules/roster.js';
import { enforce, refuse } from '../../services/refusal.js';
import { lockIfAccount } from '../access/accounts.js';
import { requireNotBlocked, withoutBlockers } from '../access/blocks.js';
import { lockTeam, readTeam, requireLeader } from '../access/members.js';
import { addToSquads } from '../matches/squad-changes.js';
import { notify, retract, retractFrom } from '../notices/notify.js';
import { countTeamsOf } from '../teams/queries.js';
import { endInvitations } from './invitation-store.js';
import { removalTopic } from './members.js';
import { requesterIdsOf, standingTopic } from './requests.js';

async function requireRestorable(work, team, ended) {
  const { db, now } = work;
  if (!ended || !isUndoable(ended, now)) refuse('cannot_undo');
  const { userId, endReason } = ended;
  await requireNotBlocked(work, [userId]);
  // Only the captain overrules a leader's block, or a vice-captain could make a removal final with one.
  if (roleOf(team.members, work.userId) !== 'captain') {
    const welcoming = await withoutBlockers({ db, userId }, team.leaderIds);
    if (welcoming.length < team.leaderIds.length) refuse('captain_must_undo');
  }
  enforce(
    whyNotRestore({
      endReason,
      memberCount: team.members.length,
      requestCount: (await requesterIdsOf(db, team.id)).length,
      teamCount: await countTeamsOf(db, userId),
    }),
  );
}

async function reopen(work, { teamId, userId, nameOnly }, type, columns) {
  await work
    .db('memberships')
    .where({ teamId, userId })
    .update({ ...columns, endedAt: null, endReason: null, formerRole: null });
  if (!nameOnly) await notify(work, [userId], { type, teamId, topic: standingTopic(teamId) });
}

/** They keep their date of joining. Their answers went with the removal, so they are asked again. */
async function bringBack(work, team, ended) {
  const { teamId, userId } = ended;
  const role = roleOnReturn(team.members, ended.formerRole);
  await reopen(work, ended, 'member_restored', { status: 'active', role, decidedBy: work.userId });
  await retract(work, removalTopic(teamId, userId));
  await retractFrom(work, userId, 'match_scheduled', teamId);
  await addToSquads(work, await readTeam(work.db, teamId), [userId]);
}

/** Undoes a removal, or a decline, whose request then waits again. */
export async function restoreMember(work, teamId, userId) {
  // This holds their count of teams still.
  await lockIfAccount(work, userId);
  const team = await lockTeam(work, teamId);
  requireLeader(team, work.userId);
  const ended = await work
    .db('memberships')
    .join('users', 'users.id', 'userId')
    .where({ teamId, userId })
    .first('memberships.*', 'deletedAt', 'nameOnly');
  // A retry, or a fellow leader, has done it already.
  if (ended && ended.status !== 'removed') return;
  await requireRestorable(work, team, ended);
  await endInvitations(work, { teamId, userId });
  if (ended.endReason === 'removed') await bringBack(work, team, ended);
  else
    await reopen(work, ended, 'request_restored', {
      status: 'requested',
      requestedAt: work.now,
      decidedBy: null,
    });
  work.changed([userId, ...team.memberIds], 'team', teamId);
}
