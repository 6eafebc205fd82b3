import { lookUpSchema } from '#rules/schemas/teams.js';
import {
  cancelTournamentSchema,
  tournamentChangesSchema,
  tournamentListQuery,
  tournamentSchema,
  winnerSchema,
} from '#rules/schemas/tournaments.js';
import { toWallClock } from '#rules/time.js';
import { listOf } from '../../http/shapes.js';
import {
  addTeam,
  cancelTournament,
  createTournament,
  removeTeam,
  setWinner,
  updateTournament,
} from './actions.js';
import { listTournaments, tournamentDetail } from './queries.js';
import { tournamentCardShape, tournamentShape } from './shapes.js';

export function tournamentRoutes(app, { db, clock, config }) {
  const today = () => toWallClock(clock.now(), config.timeZone).date;
  const response = { 200: tournamentShape };

  /** Every change to a tournament answers with the tournament as it now stands. */
  const change = (method, path, schema, action) =>
    app.route({
      method,
      url: `/tournaments/:id${path}`,
      schema: { ...schema, response },
      handler: async (request) => {
        await request.transact((work) => action(work, request.params, request.body));
        return tournamentDetail(db, request.params.id, request.userId, today());
      },
    });

  app.get(
    '/tournaments',
    {
      schema: {
        summary: 'Tournaments by status, or just mine',
        querystring: tournamentListQuery,
        response: { 200: listOf(tournamentCardShape) },
      },
    },
    (request) => listTournaments(db, request.userId, request.query, today()),
  );

  app.post(
    '/tournaments',
    {
      schema: {
        summary: 'Create a tournament',
        body: tournamentSchema,
        response: { 201: tournamentShape },
      },
    },
    async (request, reply) => {
      const id = await request.transactOnce((work) =>
        createTournament(work, request.body, today()),
      );
      reply.code(201);
      return tournamentDetail(db, id, request.userId, today());
    },
  );

  app.get('/tournaments/:id', { schema: { summary: 'A tournament', response } }, (request) =>
    tournamentDetail(db, request.params.id, request.userId, today()),
  );

  change(
    'PATCH',
    '',
    { summary: 'Edit a tournament', body: tournamentChangesSchema },
    (work, { id }, body) => updateTournament(work, id, body, today()),
  );
  change(
    'POST',
    '/teams',
    { summary: 'Add a team by username', body: lookUpSchema },
    (work, { id }, body) => addTeam(work, id, body.username),
  );
  change(
    'DELETE',
    '/teams/:teamId',
    { summary: 'Take a team off the list' },
    (work, { id, teamId }) => removeTeam(work, id, teamId),
  );
  change(
    'POST',
    '/cancel',
    { summary: 'Call a tournament off', body: cancelTournamentSchema },
    (work, { id }, body) => cancelTournament(work, id, body.reason, today()),
  );
  change(
    'PUT',
    '/winner',
    { summary: 'Set the winner', body: winnerSchema },
    (work, { id }, body) => setWinner(work, id, body.teamId, today()),
  );
}
