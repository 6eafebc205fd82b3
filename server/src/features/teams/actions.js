import { randomUUID } from 'node:crypto';
import { problem } from '#rules/problems.js';
import { whyNotAddTeam } from '#rules/roster.js';
import { fold, searchKeyOf } from '#rules/text.js';
import { archivedUsername, whyNotRename } from '#rules/usernames.js';
import { enforce } from '../../services/refusal.js';
import { matchesOf } from '../access/matches.js';
import { lockTeam, requireLeader } from '../access/members.js';
import { runningSeriesOf } from '../access/room.js';
import { cancelOpenChallenges } from '../challenges/actions.js';
import { openChallengesOf } from '../challenges/queries.js';
import { openConversation } from '../chat/actions.js';
import { replaceImage } from '../images/store.js';
import { countToday } from '../limits/daily.js';
import { cancelUpcomingMatches } from '../matches/cancel.js';
import { placeIdsOf } from '../places/queries.js';
import { settleDrawsOf } from '../tournaments/draw/settle.js';
import { openEntriesOf, withdrawEverywhere } from '../tournaments/ending.js';
import { claimUsername } from '../users/usernames.js';
import { countTeamsOf } from './queries.js';

/** The columns for the fields that were sent, and only those: other leaders' edits stay. */
async function toColumns(db, fields, team) {
  const { name, username } = { ...team, ...fields };
  const columns = { ...fields, nameKey: fold(name), searchKey: searchKeyOf(name, username) };
  if (fields.description === null) columns.description = '';
  return fields.cityId ? { ...columns, ...(await placeIdsOf(db, fields.cityId)) } : columns;
}

export async function createTeam(work, fields) {
  const { db, userId } = work;
  await work.lock({ users: [userId] });
  enforce(whyNotAddTeam(await countTeamsOf(db, userId)));
  await countToday(work, 'teams');
  const id = randomUUID();
  const columns = await toColumns(db, { description: null, ...fields });
  await claimUsername(work, fields.username, 'team', id);
  await db('teams').insert({ ...columns, id, createdBy: userId, createdAt: work.now });
  const captain = { teamId: id, userId, role: 'captain', status: 'active', joinedAt: work.now };
  await db('memberships').insert(captain);
  await openConversation(work, [id]);
  work.changed([userId], 'team', id);
  return id;
}

/** A team keeps its earlier usernames, so that links already shared still find it. */
async function rename(work, team, username) {
  await claimUsername(work, username, 'team', team.id);
  const held = await work.db('usernames').where({ ownerId: team.id }).pluck('username');
  enforce(whyNotRename(held.length - 1), 'username');
}

async function leaveSport(work, team) {
  const inUse =
    (await openChallengesOf(work, team.id).first('id')) ??
    (await runningSeriesOf(work.db, team.id).first('id')) ??
    (await matchesOf(work.db, team.id).where({ status: 'scheduled' }).first('id'));
  enforce(inUse && problem('sport_in_use'), 'sport');
  const entered = await openEntriesOf(work, team.id).where({ status: 'accepted' }).first('id');
  enforce(entered && problem('sport_entered'), 'sport');
  // A stranger's invitation must not hold a team to its sport.
  await withdrawEverywhere(work, team.id);
}

export async function updateTeam(work, id, fields) {
  const team = await lockTeam(work, id);
  requireLeader(team, work.userId);
  if (Object.keys(fields).length === 0) return;
  if (fields.sport && fields.sport !== team.sport) await leaveSport(work, team);
  if (fields.username) await rename(work, team, fields.username);
  const columns = await toColumns(work.db, fields, team);
  await work.db('teams').where({ id }).update(columns);
  // Where it has yet to accept, its opponents' matches hold it as a bare name.
  if (fields.name && fields.name !== team.name) await settleDrawsOf(work, id);
  work.changed(team.memberIds, 'team', id);
}

/** Sets a locked team's logo or banner, or removes it if `image` is null. */
export async function storeTeamImage(work, team, kind, image) {
  const column = `${kind}Url`;
  const url = await replaceImage(work, team[column], image);
  await work
    .db('teams')
    .where({ id: team.id })
    .update({ [column]: url });
  work.changed(team.memberIds, 'team', team.id);
}

export async function setTeamImage(work, id, kind, image) {
  const team = await lockTeam(work, id);
  requireLeader(team, work.userId);
  enforce(image && team.hiddenAt && problem('team_hidden'));
  await storeTeamImage(work, team, kind, image);
}

async function freeImagesAndUsernames(work, id) {
  const { db } = work;
  const { logoUrl, bannerUrl } = await db('teams').where({ id }).first();
  for (const url of [logoUrl, bannerUrl]) await replaceImage(work, url, null);
  await db('usernames').where({ ownerId: id }).delete();
  await db('teams')
    .where({ id })
    .update({ username: archivedUsername(id), logoUrl: null, bannerUrl: null });
}

/**
 * Hides a team whose last member with an account has left. It keeps its images and usernames only
 * if it has a match to be remembered by.
 */
export async function archiveTeam(work, id) {
  await work.db('teams').where({ id }).update({ archivedAt: work.now });
  await cancelOpenChallenges(work, id);
  await withdrawEverywhere(work, id);
  await settleDrawsOf(work, id);
  await cancelUpcomingMatches(work, id);
  if (!(await matchesOf(work.db, id).first('id'))) await freeImagesAndUsernames(work, id);
}
