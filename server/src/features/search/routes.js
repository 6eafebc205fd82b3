import { discoverQuery, searchQuery } from '#rules/schemas/search.js';
import { arrayOf, extend, listOf, maybeString, shape, string } from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { groundShape } from '../grounds/shapes.js';
import { fixtureShape } from '../matches/shapes.js';
import { teamCardShape } from '../teams/shapes.js';
import { placeFields } from '../users/shapes.js';
import { listPlayers, playerDetail } from './players.js';
import { search } from './search.js';

const playerCardShape = shape({
  id: string,
  username: string,
  displayName: string,
  avatarUrl: maybeString,
  ...placeFields,
  sports: arrayOf(string),
  skill: string,
});
const playerShape = extend(playerCardShape, {
  teams: arrayOf(extend(badgeShape, { role: string })),
});
const resultsShape = shape({
  teams: listOf(teamCardShape),
  grounds: listOf(groundShape),
  matches: listOf(fixtureShape),
});

export function searchRoutes(app, { db }) {
  app.get(
    '/players',
    {
      schema: {
        summary: 'Players nearby',
        querystring: discoverQuery,
        response: { 200: listOf(playerCardShape) },
      },
    },
    (request) => listPlayers(db, request.userId, request.query),
  );

  app.get(
    '/players/:id',
    { schema: { summary: 'A player and their teams', response: { 200: playerShape } } },
    (request) => playerDetail(db, request.params.id),
  );

  app.get(
    '/search',
    {
      schema: {
        summary: 'Search teams, grounds and matches',
        querystring: searchQuery,
        response: { 200: resultsShape },
      },
    },
    (request) => search(db, request.userId, request.query),
  );
}
