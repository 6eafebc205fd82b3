import { prepared } from '../../db/prepared.js';

/** The tournaments that are neither over nor called off. */
export const unfinishedTournaments = (db, today) =>
  db('tournaments').whereNull('cancelledAt').where('endDate', '>=', today);

const FIXTURE_COLUMNS = [
  'id',
  'round',
  'slot',
  'homeEntryId',
  'awayEntryId',
  'winnerEntryId',
  'plannedAt',
];
const KEPT_BY_MATCH = ['startAt', 'homeScore', 'awayScore'];

const fixturesInOrder = prepared((db, { tournamentId }) =>
  db('tournament_fixtures as fixture')
    .leftJoin('matches', 'matches.id', 'fixture.matchId')
    .where('fixture.tournamentId', tournamentId)
    .orderBy(['fixture.round', 'fixture.slot'])
    .select(
      'fixture.matchId',
      ...FIXTURE_COLUMNS.map((column) => `fixture.${column}`),
      ...KEPT_BY_MATCH.map((column) =>
        db.raw('coalesce(??, ??) as ??', [`matches.${column}`, `fixture.${column}`, column]),
      ),
    ),
);

/** A tournament's fixtures in the order of the draw, each with its time and score. */
export const drawnFixtures = (db, tournamentId) => fixturesInOrder(db, { tournamentId });

/** A subquery for the side, `home` or `away`, that went through from a level knockout match. */
export const tieBreakSideOf = (db, matchId) =>
  db('tournament_fixtures')
    .where({ matchId })
    .select(
      db.raw(
        `case "winnerEntryId" when "homeEntryId" then 'home' when "awayEntryId" then 'away' end`,
      ),
    );
