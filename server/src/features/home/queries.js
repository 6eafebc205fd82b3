import { CORRECTION_WINDOW, MAX_PAGE_SIZE } from '#rules/limits.js';
import { MATCH_LENGTH, isOver } from '#rules/matches.js';
import { RATING_WINDOW } from '#rules/ratings.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { minus, toWallClock } from '#rules/time.js';
import { among, anyAmong } from '../../db/among.js';
import { anyInstant, prepared } from '../../db/prepared.js';
import { betweenTeams } from '../access/matches.js';
import { teamIdsOfUser } from '../access/members.js';
import { listOpenChallenges } from '../challenges/queries.js';
import { countUnreadConversations } from '../chat/queries.js';
import { nextBookings } from '../grounds/booking-queries.js';
import { fixtures, toFixture } from '../matches/fixtures.js';
import { memberMatches, toMemberMatch } from '../matches/member-view.js';
import { countUnread } from '../notices/unread.js';
import { featuredTournaments } from '../tournaments/queries.js';

const TEAM_COLUMNS = ['homeTeamId', 'awayTeamId'];

const mine = (db, userId) =>
  memberMatches(db, userId).where(anyAmong(db, TEAM_COLUMNS, teamIdsOfUser(db, userId)));

/** Those that are not over. Of a series' weeks ahead, only the next. */
const nextMatches = prepared((db, { userId, now, overBefore }) => {
  const sooner = db('matches as sooner')
    .where({ 'sooner.seriesId': db.ref('matches.seriesId'), 'sooner.status': 'scheduled' })
    .where('sooner.startAt', '>', anyInstant(db, now))
    .where('sooner.startAt', '<', db.ref('matches.startAt'));
  return mine(db, userId)
    .where('matches.status', 'scheduled')
    .where('startAt', '>', anyInstant(db, overBefore))
    .whereNotExists(sooner)
    .orderBy(['startAt', 'matches.id'])
    .limit(MAX_PAGE_SIZE);
});

/** Those of the last week that have an opponent, latest first. */
const recentMatches = prepared((db, { userId, now, since }) =>
  mine(db, userId)
    .whereIn('matches.status', ['scheduled', 'completed'])
    .whereBetween('startAt', [anyInstant(db, since), anyInstant(db, now)])
    .where((either) => either.whereNotNull('awayTeamId').orWhereNotNull('awayName'))
    .orderBy('startAt', 'desc')
    .limit(MAX_PAGE_SIZE),
);

const unrated = prepared((db, { userId, since }) =>
  fixtures(db)
    .where((either) => {
      for (const column of TEAM_COLUMNS) {
        const rated = db('ratings').where({
          matchId: db.ref('matches.id'),
          raterTeamId: db.ref(column),
        });
        const led = teamIdsOfUser(db, userId).whereIn('role', LEADER_ROLES);
        either.orWhere((side) => side.where(among(db, column, led)).whereNotExists(rated));
      }
    })
    .where(betweenTeams)
    .where('matches.status', 'completed')
    .where('completedAt', '>=', anyInstant(db, since))
    .orderBy('completedAt')
    .limit(MAX_PAGE_SIZE),
);

const teamCounts = prepared((db, { userId }) => {
  const led = teamIdsOfUser(db, userId).whereIn('role', LEADER_ROLES);
  const requests = db('memberships').where({ status: 'requested' }).whereIn('teamId', led);
  const teams = db('memberships').where({ userId, status: 'active' });
  return db.select(
    requests.count().as('requestCount'),
    teams.clone().count().as('teamCount'),
    teams.whereIn('role', LEADER_ROLES).count().as('ledTeamCount'),
  );
});

/** All that Home and the tab badges show, so that it loads in one request. */
export async function homeOf(db, userId, now, zone) {
  const [
    next,
    recent,
    toRate,
    challenges,
    bookings,
    tournaments,
    unreadChatCount,
    unread,
    [counts],
  ] = await Promise.all([
    nextMatches(db, { userId, now, overBefore: minus(now, MATCH_LENGTH) }),
    recentMatches(db, { userId, now, since: minus(now, CORRECTION_WINDOW) }),
    unrated(db, { userId, since: minus(now, RATING_WINDOW) }),
    listOpenChallenges(db, userId, now),
    nextBookings(db, userId, now),
    featuredTournaments(db, userId, toWallClock(now, zone).date),
    countUnreadConversations(db, userId),
    countUnread(db, userId, now),
    teamCounts(db, { userId }),
  ]);
  const toMatch = (row) => toMemberMatch(row, now);
  const played = recent.map(toMatch);
  const awaitsMyScore = (match) =>
    match.status === 'scheduled' && isOver(match, now) && match.viewer.ledTeamIds.length > 0;
  return {
    matches: next.map(toMatch),
    lastResult: played.find(({ homeScore }) => homeScore !== null) ?? null,
    awaitingResult: played.filter(awaitsMyScore).reverse(),
    awaitingRating: toRate.map(toFixture),
    ...{ challenges, bookings, tournaments, unreadChatCount },
    ...unread,
    ...counts,
  };
}
