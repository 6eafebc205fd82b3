import { SIDES } from '#rules/sides.js';
import { joinBadge, readBadge } from '../access/badges.js';
import { shownName } from '../access/hidden.js';
import { playedBy } from '../access/matches.js';
import { seats } from '../access/stand-ins.js';

// A fixture is who, when, where and the score. Anyone may see it, once it has been through `seenBy`.

const COLUMNS = [
  'id',
  'homeTeamId',
  'awayTeamId',
  'homeName',
  'awayName',
  'seriesId',
  'tournamentId',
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
    .select({ groundName: shownName(db, 'ground', 'grounds') });
  for (const side of SIDES) joinBadge(query, side, `matches.${side}TeamId`, 'leftJoin');
  return query;
}

export const fixturesOf = (db, teamId) => fixtures(db).where(playedBy(teamId));

/**
 * For any query of fixtures that an outsider may read. A typed place may be someone's home, so
 * whoever is in neither squad gets `cityName`, and `toFixture` then drops the text.
 */
export function seenBy(db, userId, query) {
  const inEitherTeam = db('memberships as insider')
    .where({ 'insider.userId': userId, 'insider.status': 'active' })
    .whereIn(
      'insider.teamId',
      SIDES.map((side) => db.ref(`matches.${side}TeamId`)),
    )
    .select('insider.teamId');
  const city = db('places')
    .whereRaw('?? = coalesce(??, ??, ??)', [
      'places.id',
      'grounds.cityId',
      'home.cityId',
      'away.cityId',
    ])
    .whereNotExists(inEitherTeam)
    .whereNotExists(
      seats(db).where({ 'seat.userId': userId, 'seat.matchId': db.ref('matches.id') }),
    )
    .select('places.name');
  return query.select(city.as('cityName'));
}

function readSide(row, side, id, name) {
  if (id) return readBadge(row, side, id);
  return name ? { id: null, name } : null;
}

export function toFixture(row) {
  if (row.cityName) row.locationText = null;
  row.homeTeam = readSide(row, 'home', row.homeTeamId, row.homeName);
  row.awayTeam = readSide(row, 'away', row.awayTeamId, row.awayName);
  return row;
}
