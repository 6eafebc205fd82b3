import { isLeader } from '#rules/roster.js';
import { SIDES } from '#rules/sides.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { yesCountOf } from '../access/matches.js';
import { fixtures, toFixture } from './fixtures.js';
import { wasCleared } from './history.js';

// A match as its players see it. Home lists these, and Match Detail adds the squads to one.

export function memberMatches(db, userId) {
  const matchId = db.ref('matches.id');
  const query = fixtures(db)
    .leftJoin('availability as mine', (on) =>
      on.on('mine.matchId', 'matches.id').onVal('mine.userId', userId),
    )
    .select({ myState: 'mine.state', myNote: 'mine.note', myTeamId: 'mine.teamId' });
  for (const side of SIDES) {
    const teamId = db.ref(`matches.${side}TeamId`);
    const role = db('memberships').where({ teamId, userId, status: 'active' }).select('role');
    query.select(
      `matches.${side}Ready`,
      role.as(`${side}Role`),
      yesCountOf(db, matchId, teamId).as(`${side}YesCount`),
      wasCleared(db, matchId, teamId).as(`${side}Cleared`),
    );
  }
  return query;
}

export function toMemberMatch(row) {
  const teamIdsWhere = (test) =>
    SIDES.filter((side) => test(row[`${side}Role`])).map((side) => row[`${side}TeamId`]);
  return {
    ...toFixture(row),
    minimum: MINIMUM_PLAYERS[row.sport],
    viewer: { teamIds: teamIdsWhere(Boolean), ledTeamIds: teamIdsWhere(isLeader) },
    myAnswer: row.myState && { teamId: row.myTeamId, state: row.myState, note: row.myNote },
  };
}
