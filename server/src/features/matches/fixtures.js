import { SIDES } from '#rules/sides.js';
import { joinBadge, readBadge } from '../access/badges.js';
import { playedBy } from '../access/matches.js';

// A fixture is what anyone may see of a match: who, when, where and the score.

const COLUMNS = [
  'id',
  'homeTeamId',
  'awayTeamId',
  'homeName',
  'awayName',
  'seriesId',
  'sport',
  'startAt',
  'groundId',
  'locationText',
  'status',
  'homeScore',
  'awayScore',
  'resultState',
  'finalAt',
];

export function fixtures(db) {
  const query = db('matches')
    .leftJoin('grounds', 'grounds.id', 'matches.groundId')
    .select(COLUMNS.map((column) => `matches.${column}`))
    .select('grounds.name as groundName');
  for (const side of SIDES) joinBadge(query, side, `matches.${side}TeamId`, 'leftJoin');
  return query;
}

export const fixturesOf = (db, teamId) => fixtures(db).where(playedBy(teamId));

function readSide(row, side, id, name) {
  if (id) return readBadge(row, side, id);
  return name ? { id: null, name } : null;
}

export function toFixture(row) {
  row.homeTeam = readSide(row, 'home', row.homeTeamId, row.homeName);
  row.awayTeam = readSide(row, 'away', row.awayTeamId, row.awayName);
  return row;
}
