import { agendaOf } from '#rules/agenda.js';
import { CORRECTION_WINDOW, MAX_PAGE_SIZE } from '#rules/limits.js';
import { SCORE_WAIT, asOf } from '#rules/matches.js';
import { RATING_WINDOW } from '#rules/ratings.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { minus, toWallClock } from '#rules/time.js';
import { among } from '../../db/among.js';
import { anyInstant, prepared } from '../../db/prepared.js';
import { betweenTeams } from '../access/matches.js';
import { teamIdsOfUser } from '../access/members.js';
import { playedByUser } from '../access/stand-ins.js';
import { listOpenChallenges } from '../challenges/queries.js';
import { countUnreadConversations } from '../chat/queries.js';
import { nextBookings } from '../grounds/booking-queries.js';
import { fixtures, toFixture } from '../matches/fixtures.js';
import { memberMatches, toMemberMatch } from '../matches/member-view.js';
import { countUnread } from '../notices/unread.js';
import { belongedSince } from '../ratings/queries.js';
import { featuredTournaments } from '../tournaments/queries.js';

const TEAM_COLUMNS = ['homeTeamId', 'awayTeamId'];

// A report may come on the last day, be changed a week later, and then wait a week for its answer.
const LONGEST_UNSETTLED = SCORE_WAIT + 2 * CORRECTION_WINDOW;

const mine = (db, userId) => memberMatches(db, userId).where(playedByUser(db, userId));

const nextMatches = prepared((db, { userId, now }) =>
  mine(db, userId)
    .where('matches.status', 'scheduled')
    .where('startAt', '>', anyInstant(db, now))
    .orderBy(['startAt', 'matches.id'])
    .limit(MAX_PAGE_SIZE),
);

/** Those that have kicked off since `since`, or since `earliest` with no final result. Latest first. */
const recentMatches = prepared((db, { userId, now, since, earliest }) =>
  mine(db, userId)
    .whereIn('matches.status', ['scheduled', 'completed'])
    .where('startAt', '>=', anyInstant(db, earliest))
    // Given a plain range, PostgreSQL reads everyone's matches of those weeks.
    .whereRaw('(?? <= ?) is true', ['startAt', anyInstant(db, now)])
    .where((any) =>
      any
        .where('startAt', '>=', anyInstant(db, since))
        .orWhere('matches.status', 'scheduled')
        .orWhere('resultState', 'disputed')
        .orWhere('finalAt', '>=', anyInstant(db, now)),
    )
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
        const inOther = belongedSince(db, {
          userId,
          teamId: db.ref(TEAM_COLUMNS.find((other) => other !== column)),
          startAt: db.ref('matches.startAt'),
        });
        either.orWhere((side) =>
          side
            .where(among(db, column, led))
            .whereNotExists(rated)
            .whereNotExists(inOther),
        );
      }
    })
    .where(betweenTeams)
    .where('matches.status', 'completed')
    .whereNotNull('resultState')
    .whereNotExists(
      db('result_reports as report').where({
        matchId: db.ref('matches.id'),
        'report.homeScore': null,
      }),
    )
    .where('completedAt', '>=', anyInstant(db, since))
    .orderBy('completedAt')
    .limit(MAX_PAGE_SIZE),
);

const teamCounts = prepared((db, { userId, now }) => {
  const led = teamIdsOfUser(db, userId).whereIn('role', LEADER_ROLES);
  const requests = db('memberships').where({ status: 'requested' }).whereIn('teamId', led);
  const teams = db('memberships').where({ userId, status: 'active' });
  const invitations = db('invitations')
    .where({ userId, declinedAt: null })
    .where('expiresAt', '>', anyInstant(db, now));
  return db.select(
    invitations.count().as('invitationCount'),
    requests.count().as('requestCount'),
    teams.clone().count().as('teamCount'),
    teams.whereIn('role', LEADER_ROLES).count().as('ledTeamCount'),
  );
});

/** All that Home and the tab badges show, so that it loads in one request. */
export async function homeOf(db, userId, now, zone) {
  const [counts] = await teamCounts(db, { userId, now });
  const leads = counts.ledTeamCount > 0;
  const [next, recent, toRate, challenges, bookings, tournaments, unreadChatCount, unread] =
    await Promise.all([
      nextMatches(db, { userId, now }),
      recentMatches(db, {
        userId,
        now,
        since: minus(now, CORRECTION_WINDOW),
        earliest: minus(now, LONGEST_UNSETTLED),
      }),
      leads ? unrated(db, { userId, since: minus(now, RATING_WINDOW) }) : [],
      listOpenChallenges(db, userId, now),
      nextBookings(db, userId, now),
      featuredTournaments(db, userId, toWallClock(now, zone).date),
      leads ? countUnreadConversations(db, userId) : 0,
      countUnread(db, userId, now),
    ]);
  const matches = [...recent.reverse(), ...next].map((row) => toMemberMatch(row, now));
  return {
    ...agendaOf(matches, now),
    awaitingRating: toRate.map((row) => asOf(toFixture(row), now)),
    ...{ challenges, bookings, tournaments, unreadChatCount },
    ...unread,
    ...counts,
  };
}
