import { agendaOf } from '#rules/agenda.js';
import { CORRECTION_WINDOW, MAX_PAGE_SIZE } from '#rules/limits.js';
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

const nextMatches = prepared((db, { userId, now }) =>
  mine(db, userId)
    .where('matches.status', 'scheduled')
    .where('startAt', '>', anyInstant(db, now))
    .orderBy(['startAt', 'matches.id'])
    .limit(MAX_PAGE_SIZE),
);

/** Those that have kicked off since `since`, latest first. */
const recentMatches = prepared((db, { userId, now, since }) =>
  mine(db, userId)
    .whereIn('matches.status', ['scheduled', 'completed'])
    .whereBetween('startAt', [anyInstant(db, since), anyInstant(db, now)])
    .orderBy('startAt', 'desc')
    .orderBy('matches.id', 'desc')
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
    nextMatches(db, { userId, now }),
    recentMatches(db, { userId, now, since: minus(now, CORRECTION_WINDOW) }),
    unrated(db, { userId, since: minus(now, RATING_WINDOW) }),
    listOpenChallenges(db, userId, now),
    nextBookings(db, userId, now),
    featuredTournaments(db, userId, toWallClock(now, zone).date),
    countUnreadConversations(db, userId),
    countUnread(db, userId, now),
    teamCounts(db, { userId }),
  ]);
  const matches = [...recent.reverse(), ...next].map((row) => toMemberMatch(row, now));
  return {
    ...agendaOf(matches, now),
    awaitingRating: toRate.map(toFixture),
    ...{ challenges, bookings, tournaments, unreadChatCount },
    ...unread,
    ...counts,
  };
}
