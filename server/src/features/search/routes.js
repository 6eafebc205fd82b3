import { searchQuery } from '#rules/schemas/search.js';
import { listOf, shape } from '../../http/shapes.js';
import { groundShape } from '../grounds/shapes.js';
import { fixtureShape } from '../matches/shapes.js';
import { teamCardShape } from '../teams/shapes.js';
import { search } from './search.js';

const resultsShape = shape({
  teams: listOf(teamCardShape),
  grounds: listOf(groundShape),
  matches: listOf(fixtureShape),
});

export function searchRoutes(app, { db, clock }) {
  app.get(
    '/search',
    {
      schema: {
        summary: 'Search teams, grounds and matches',
        querystring: searchQuery,
        response: { 200: resultsShape },
      },
    },
    (request) => search(db, request.userId, request.query, clock.now()),
  );
}
