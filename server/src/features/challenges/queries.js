import { OPEN_STATUSES, challengeStatus } from '#rules/challenges.js';
import { PAGE_SIZE } from '#rules/limits.js';
import { isLeader } from '#rules/roster.js';
import { anyAmong } from '../../db/among.js';
import { mapPage, pageOf, rowsForPage } from '../../db/paging.js';
import { anyId, anyInstant, prepared } from '../../db/prepared.js';
import { found, refuse } from '../../services/refusal.js';
import { joinBadge, readBadge } from '../access/badges.js';
import { shownName } from '../access/hidden.js';
import { teamIdsOfUser } from '../access/members.js';

const SIDES = { outgoing: 'fromTeamId', incoming: 'toTeamId' };

const whereOpen = (query, now) =>
  query.whereIn('challenges.status', OPEN_STATUSES).where('proposedAt', '>', now);

export const openChallengesOf = ({ db, now }, teamId) =>
  whereOpen(db('challenges'), now).where((either) =>
    either.where({ fromTeamId: teamId }).orWhere({ toTeamId: teamId }),
  );

/** Challenges with both teams, the match if there is one, and this user's role in each team. */
function seenBy(db, challenges, userId) {
  const query = challenges
    .leftJoin('matches', 'matches.challengeId', 'challenges.id')
    .leftJoin('grounds', 'grounds.id', 'challenges.groundId')
    .leftJoin('grounds as venues', 'venues.id', 'matches.groundId')
    .select('challenges.*', { groundName: shownName(db, 'ground', 'grounds') })
    .select({
      matchId: 'matches.id',
      matchStatus: 'matches.status',
      matchStartAt: 'matches.startAt',
      matchGroundName: shownName(db, 'ground', 'venues'),
      matchLocationText: 'matches.locationText',
    });
  for (const side of ['from', 'to']) {
    const role = db('memberships')
      .where({ userId, status: 'active', teamId: db.ref(`challenges.${side}TeamId`) })
      .select('role');
    const proposer = db('users')
      .where('users.id', db.ref(`challenges.${side}UserId`))
      .select('displayName');
    joinBadge(query, side, `challenges.${side}TeamId`).select(
      role.as(`${side}Role`),
      proposer.as(`${side}UserName`),
    );
  }
  return query;
}

const ofUsersTeams = (db, userId, columns = Object.values(SIDES)) =>
  db('challenges').where(anyAmong(db, columns, teamIdsOfUser(db, userId)));

const toChallenge = (row, now) => ({
  ...row,
  status: challengeStatus(row, now),
  fromTeam: readBadge(row, 'from', row.fromTeamId),
  toTeam: readBadge(row, 'to', row.toTeamId),
  ledTeamIds: [
    isLeader(row.fromRole) && row.fromTeamId,
    isLeader(row.toRole) && row.toTeamId,
  ].filter(Boolean),
});

export async function challengeDetail(db, id, userId, now) {
  const row = found(await seenBy(db, db('challenges'), userId).where('challenges.id', id).first());
  return row.fromRole || row.toRole ? toChallenge(row, now) : refuse('not_in_squad');
}

export async function listChallenges(db, userId, { box, ...page }, now) {
  const mine = ofUsersTeams(db, userId, box && [SIDES[box]]);
  const keys = { 'challenges.updatedAt': 'instant', 'challenges.id': 'id' };
  const query = seenBy(db, db.from(rowsForPage(mine, page, keys).as('challenges')), userId);
  return mapPage(await pageOf(query, { limit: page.limit }, keys), (row) => toChallenge(row, now));
}

const openForUser = prepared((db, { userId, now }) =>
  whereOpen(seenBy(db, ofUsersTeams(db, anyId(db, userId)), userId), anyInstant(db, now))
    .orderBy(['proposedAt', 'challenges.id'])
    .limit(PAGE_SIZE),
);

export const listOpenChallenges = async (db, userId, now) =>
  (await openForUser(db, { userId, now })).map((row) => toChallenge(row, now));
