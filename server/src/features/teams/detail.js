import { MAX_PAGE_SIZE, REJOIN_WAIT } from '#rules/limits.js';
import { MATCH_LENGTH, asOf, fairPlayScore, isOver } from '#rules/matches.js';
import { TEAM_ROLES, isLeader, isUndoable, refusalOf } from '#rules/roster.js';
import { minus } from '#rules/time.js';
import { among } from '../../db/among.js';
import { mapPage, pageOf } from '../../db/paging.js';
import { anyId, anyInstant, prepared } from '../../db/prepared.js';
import { found } from '../../services/refusal.js';
import { unlessHidden } from '../access/hidden.js';
import { betweenTeams, matchesOf } from '../access/matches.js';
import { readTeam } from '../access/members.js';
import { fixtures, fixturesOf, seenBy, toFixture } from '../matches/fixtures.js';
import { viewerOf } from './queries.js';

// The most read page, so it takes three statements however large the team is.

const RECENT_MATCHES = 5;

/** The condition that a match may be shown. `isMember` is 1 for someone in the team, else 0. */
const shownIf = (isMember) => (either) =>
  either.where(betweenTeams).orWhereRaw('? = 1', [isMember]);

// A team's own match needs no score to count, unless it was reported as not played.
const WAS_PLAYED = `"homeScore" is not null or ("awayTeamId" is null and "resultState" is null)`;

const teamWithRecord = prepared((db, { id, isMember }) => {
  const margin = `("homeScore" - "awayScore") * (case when "homeTeamId" = ? then 1 else -1 end)`;
  const countWhere = (test) => db.raw(`count(case when ${margin} ${test} then 1 end)`, [id]);
  const record = matchesOf(db, anyId(db, id))
    .where({ status: 'completed' })
    .where(shownIf(isMember))
    .select({ won: countWhere('> 0'), drawn: countWhere('= 0'), lost: countWhere('< 0') })
    .select({ playedCount: db.raw(`count(case when ${WAS_PLAYED} then 1 end)`) })
    .count({ completedCount: '*' });
  const anyLink = db('links').where({ teamId: id }).limit(1).select('links.id');
  return db('teams').crossJoin(record.as('record')).where({ id }).select('*', anyLink.as('linkId'));
});

// Of those who have gone, only the last day's rows and the user's own are read.
const people = prepared((db, { id, userId, since }) =>
  db('memberships as member')
    .join('users', 'users.id', 'member.userId')
    .where('member.teamId', anyId(db, id))
    .where((row) =>
      row
        .whereNot('member.status', 'removed')
        .orWhere('member.userId', userId)
        .orWhere('member.endedAt', '>', anyInstant(db, since)),
    )
    .select(
      ...['userId', 'role', 'status', 'note', 'joinedAt', 'requestedAt'].map((c) => `member.${c}`),
      ...['member.endReason', 'member.endedAt'],
      ...['username', 'displayName', 'avatarUrl', 'cityId', 'skill', 'nameOnly', 'deletedAt'].map(
        (c) => `users.${c}`,
      ),
    ),
);

const withStatus = (db, id, { userId, isMember }, status) =>
  seenBy(db, userId, fixturesOf(db, id)).where('matches.status', status).where(shownIf(isMember));

const matchesOnPage = prepared((db, { id, userId, isMember, overBy }) => {
  const those = (status) =>
    matchesOf(db, anyId(db, id)).where({ status }).where(shownIf(isMember)).select('id');
  const first = (query, order, limit) =>
    db.from(query.orderBy('startAt', order).orderBy('matches.id', order).limit(limit).as('part'));
  const scheduled = (sign) => those('scheduled').where('startAt', sign, anyInstant(db, overBy));
  const ids = first(scheduled('>'), 'asc', MAX_PAGE_SIZE).unionAll([
    first(scheduled('<='), 'desc', RECENT_MATCHES),
    first(those('cancelled').where('startAt', '>', anyInstant(db, overBy)), 'asc', RECENT_MATCHES),
    first(those('completed'), 'desc', RECENT_MATCHES),
  ]);
  return seenBy(db, userId, fixtures(db)).where(among(db, 'matches.id', ids));
});

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const byRank = (a, b) =>
  TEAM_ROLES.indexOf(a.role) - TEAM_ROLES.indexOf(b.role) ||
  compare(a.joinedAt, b.joinedAt) ||
  compare(a.username, b.username);
const byAge = (a, b) => compare(a.requestedAt, b.requestedAt) || compare(a.username, b.username);
const byEnd = (a, b) => compare(b.endedAt, a.endedAt) || compare(a.userId, b.userId);
const byStart = (a, b) => compare(a.startAt, b.startAt);

/** A name that its owner did not give themselves stays within the team. */
const toMember = (row, isMember) => ({
  ...row,
  hasAccount: !row.nameOnly,
  displayName: row.nameOnly && !isMember ? null : row.displayName,
});

export async function teamDetail(db, id, userId, now) {
  const rows = await people(db, { id, userId, since: minus(now, REJOIN_WAIT) });
  const mine = rows.find((row) => row.userId === userId);
  const isMember = Number(mine?.status === 'active');
  const team = unlessHidden(found((await teamWithRecord(db, { id, isMember }))[0]), isMember);
  const overBy = minus(now, MATCH_LENGTH);
  const matches = (await matchesOnPage(db, { id, userId, isMember, overBy }))
    .map((row) => asOf(toFixture(row), now))
    .sort(byStart);

  team.viewer = viewerOf(mine?.status, mine?.role);
  team.refusal = refusalOf(mine);
  team.fairPlayScore = fairPlayScore(team);
  team.record = { won: team.won, drawn: team.drawn, lost: team.lost };
  team.members = rows
    .filter((row) => row.status === 'active')
    .sort(byRank)
    .map((row) => toMember(row, isMember));
  team.memberCount = team.members.length;
  const isAhead = (match) => match.status === 'scheduled' && !isOver(match, now);
  team.upcomingMatches = matches.filter(isAhead);
  const isOff = (match) => match.status === 'cancelled';
  team.cancelledMatches = isMember ? matches.filter(isOff) : [];
  team.recentMatches = matches.filter((match) => !isAhead(match) && !isOff(match)).reverse();
  if (isLeader(team.viewer.role)) {
    team.requests = rows.filter((row) => row.status === 'requested').sort(byAge);
    team.requestCount = team.requests.length;
    team.hasLinks = Boolean(team.linkId);
    team.undoable = rows.filter((row) => isUndoable(row, now)).sort(byEnd);
  }
  return team;
}

export async function matchHistory(db, id, userId, page, now) {
  const team = await readTeam(db, id);
  const isMember = Number(team.memberIds.includes(userId));
  unlessHidden(team, isMember);
  const keys = { 'matches.startAt': 'instant', 'matches.id': 'id' };
  return mapPage(
    await pageOf(withStatus(db, id, { userId, isMember }, 'completed'), page, keys),
    (row) => asOf(toFixture(row), now),
  );
}
