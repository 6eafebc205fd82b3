import { joinBadge, readBadge } from '../access/badges.js';
import { playedBy } from '../access/matches.js';

// A fixture is what anyone may see of a match: who, when, where and the score.

const COLUMNS = [
  'id',
  'homeTeamId',
  'awayTeamId',
  'sport',
  'startAt',
  'groundId',
  'locationText',
  'status',
  'homeScore',
  'awayScore',
];

export function fixtures(db) {
  const query = db('matches')
    .leftJoin('grounds', 'grounds.id', 'matches.groundId')
    .select(COLUMNS.map((column) => `matches.${column}`))
    .select('grounds.name as groundName');
  joinBadge(query, 'home', 'matches.homeTeamId');
  return joinBadge(query, 'away', 'matches.awayTeamId');
}

export const fixturesOf = (db, teamId) => fixtures(db).where(playedBy(teamId));

export function toFixture(row) {
  row.homeTeam = readBadge(row, 'home', row.homeTeamId);
  row.awayTeam = readBadge(row, 'away', row.awayTeamId);
  return row;
}
