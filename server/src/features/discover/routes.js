import { discoverQuery } from '#rules/schemas/search.js';
import { lookUpSchema } from '#rules/schemas/teams.js';
import { arrayOf, extend, listOf, maybeString, shape, string } from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { placeFields } from '../users/shapes.js';
import { listPlayers, playerDetail, playerNamed } from './players.js';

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

export function discoverRoutes(app, { db }) {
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
    '/players/look-up',
    {
      schema: {
        summary: 'The player whom a username names',
        querystring: lookUpSchema,
        response: { 200: playerCardShape },
      },
    },
    (request) => playerNamed(db, request.query.username),
  );

  app.get(
    '/players/:id',
    { schema: { summary: 'A player and their teams', response: { 200: playerShape } } },
    (request) => playerDetail(db, request.params.id),
  );
}
