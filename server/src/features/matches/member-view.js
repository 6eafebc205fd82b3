import { asOf } from '#rules/matches.js';
import { fromMinor } from '#rules/money.js';
import { waitingMove } from '#rules/moves.js';
import { isLeader } from '#rules/roster.js';
import { SIDES } from '#rules/sides.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { shareOf, waitsBehind } from '#rules/squads.js';
import { prepared } from '../../db/prepared.js';
import { refuse } from '../../services/refusal.js';
import { lostItsBooking } from '../access/booked.js';
import { playedBy, yesCountOf } from '../access/matches.js';
import { readTeam } from '../access/members.js';
import { fixtures, toFixture } from './fixtures.js';
import { wasCleared } from './history.js';
import { readMove, selectMove } from './move-view.js';

// A match as its players see it. Home lists these, and Match Detail adds the squads to one.

const SQUAD_COLUMNS = ['maxPlayers', 'feeMinor', 'currency', 'message'];

export function memberMatches(db, userId) {
  const matchId = db.ref('matches.id');
  const query = selectMove(fixtures(db))
    .leftJoin('availability as mine', (on) =>
      on.on('mine.matchId', 'matches.id').onVal('mine.userId', userId),
    )
    .leftJoin('users as setter', 'setter.id', 'mine.setBy')
    .select('matches.awaitedTeamId', lostItsBooking(db).as('bookingLost'))
    .select({ myState: 'mine.state', myNote: 'mine.note', myTeamId: 'mine.teamId' })
    .select({ myPaid: 'mine.paid', mySetBy: 'mine.setBy', mySetByName: 'setter.displayName' })
    .select({
      myStandIn: 'mine.standIn',
      myEarlierState: 'mine.earlierState',
      groundAddress: db.raw('case when grounds."hiddenAt" is null then grounds.address end'),
    })
    .select(
      yesCountOf(db, matchId, db.ref('mine.teamId'))
        .where('turn', '<', db.ref('mine.turn'))
        .as('yesesBeforeMe'),
    );
  for (const side of SIDES) {
    const teamId = db.ref(`matches.${side}TeamId`);
    const role = db('memberships').where({ teamId, userId, status: 'active' }).select('role');
    const squad = `${side}_squad`;
    query.leftJoin(`squads as ${squad}`, {
      [`${squad}.matchId`]: 'matches.id',
      [`${squad}.teamId`]: `matches.${side}TeamId`,
    });
    query.select(
      ...SQUAD_COLUMNS.map((column) => `${squad}.${column} as ${squad}_${column}`),
      `matches.${side}Ready`,
      role.as(`${side}Role`),
      yesCountOf(db, matchId, teamId).as(`${side}YesCount`),
      wasCleared(db, matchId, teamId).as(`${side}Cleared`),
    );
  }
  return query;
}

function readSquad(row, side) {
  const [maxPlayers, feeMinor, currency, message] = SQUAD_COLUMNS.map(
    (column) => row[`${side}_squad_${column}`],
  );
  const fee = feeMinor === null ? null : fromMinor(feeMinor, currency);
  const squad = { teamId: row[`${side}TeamId`], maxPlayers, fee, currency, message };
  return { ...squad, share: shareOf(squad, row[`${side}YesCount`]) };
}

function readMyAnswer(row, squads) {
  const { myTeamId: teamId, myState: state } = row;
  const { maxPlayers } = squads.find((squad) => squad.teamId === teamId) ?? {};
  const waiting = state === 'yes' && waitsBehind(row.yesesBeforeMe, maxPlayers);
  const { myNote: note, myPaid: paid, mySetBy: setBy, mySetByName: setByName } = row;
  return { teamId, state, note, waiting, paid, setBy, setByName };
}

export function toMemberMatch(row, now) {
  const standsIn = (side) =>
    row.myStandIn && row.myTeamId === row[`${side}TeamId`] && !row[`${side}Role`];
  const mine = SIDES.filter((side) => row[`${side}Role`] || standsIn(side));
  const idsOf = (sides) => sides.map((side) => row[`${side}TeamId`]);
  const led = mine.filter((side) => isLeader(row[`${side}Role`]));
  const squads = mine.map((side) => readSquad(row, side));
  // Added to the row, since copying its 60 columns would take longer than all the rest.
  return Object.assign(asOf(toFixture(row), now), {
    minimum: MINIMUM_PLAYERS[row.sport],
    viewer: {
      teamIds: idsOf(mine),
      ledTeamIds: idsOf(led),
      standInFor: mine.some(standsIn) ? row.myTeamId : null,
    },
    myAnswer: row.myState && readMyAnswer(row, squads),
    move: waitingMove({ status: row.status, startAt: row.startAt, move: readMove(row) }, now),
    squads,
  });
}

const upcomingOfTeam = prepared((db, { teamId, userId, now }) =>
  memberMatches(db, userId)
    .where(playedBy(teamId))
    .where('matches.status', 'scheduled')
    .where('startAt', '>', now)
    .orderBy(['startAt', 'matches.id']),
);

/** All of a team's matches ahead, for a member to answer. */
export async function listUpcoming(db, teamId, userId, now) {
  if (!(await readTeam(db, teamId)).memberIds.includes(userId)) refuse('not_your_team');
  const rows = await upcomingOfTeam(db, { teamId, userId, now });
  return rows.map((row) => toMemberMatch(row, now));
}
