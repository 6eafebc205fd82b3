import { shownQuery } from '#rules/schemas/consequences.js';
import {
  drawPlanSchema,
  drawSchema,
  fixtureResultSchema,
  fixtureTimeSchema,
} from '#rules/schemas/draws.js';
import {
  cancelTournamentSchema,
  entrySchema,
  newSideSchema,
  tournamentChangesSchema,
  tournamentListQuery,
  tournamentSchema,
  winnerSchema,
} from '#rules/schemas/tournaments.js';
import { toWallClock } from '#rules/time.js';
import { listOf } from '../../http/shapes.js';
import { cancelTournament, createTournament, updateTournament } from './actions.js';
import { clearFixtureScore, moveFixture, scoreFixture } from './draw/fixture.js';
import { makeDraw } from './draw/make.js';
import { clashShape } from './draw/shapes.js';
import { bookingsInTheWay } from './draw/view.js';
import { withdrawOrRemove } from './ending.js';
import { addSide, approveEntry, enterTeam } from './entering.js';
import { listTournaments, tournamentDetail } from './queries.js';
import { tournamentCardShape, tournamentShape } from './shapes.js';
import { addSharePage } from './share/route.js';
import { setWinner } from './winner.js';

export function tournamentRoutes(app, context) {
  const { db, clock, config } = context;
  const today = () => toWallClock(clock.now(), config.timeZone).date;
  const response = { 200: tournamentShape };

  /** Every change to a tournament answers with the tournament as it now stands. */
  const change = (method, path, schema, action) =>
    app.route({
      method,
      url: `/tournaments/:id${path}`,
      schema: { ...schema, response },
      handler: async (request) => {
        await request.transact((work) => action(work, request.params, request.body, request.query));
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
      const id = await request.transactOnce((work) => createTournament(work, request.body));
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
    (work, { id }, body) => updateTournament(work, id, body),
  );
  change(
    'POST',
    '/teams',
    { summary: 'Add a team by username, or any side by name', body: newSideSchema },
    (work, { id }, body) => addSide(work, id, body),
  );
  change(
    'DELETE',
    '/teams/:teamId',
    { summary: 'Withdraw a team, or take it off the list', querystring: shownQuery },
    (work, { id, teamId }, _, { shown }) => withdrawOrRemove(work, id, { teamId }, shown),
  );
  change(
    'POST',
    '/entries',
    { summary: 'Accept an invitation, or ask to enter', body: entrySchema },
    (work, { id }, body) => enterTeam(work, id, body.teamId),
  );
  change(
    'POST',
    '/entries/:entryId/approve',
    { summary: 'Approve a request to enter' },
    (work, { id, entryId }) => approveEntry(work, id, entryId),
  );
  change(
    'DELETE',
    '/entries/:entryId',
    { summary: 'Withdraw, remove or decline an entry', querystring: shownQuery },
    (work, { id, entryId }, _, { shown }) => withdrawOrRemove(work, id, { id: entryId }, shown),
  );
  change(
    'POST',
    '/cancel',
    { summary: 'Call a tournament off', body: cancelTournamentSchema },
    (work, { id }, body) => cancelTournament(work, id, body.reason),
  );
  change(
    'PUT',
    '/winner',
    { summary: 'Set the winner', body: winnerSchema },
    (work, { id }, body) => setWinner(work, id, body),
  );

  change(
    'POST',
    '/draw',
    { summary: 'Make the draw, or redo it', body: drawSchema, querystring: shownQuery },
    (work, { id }, body, { shown }) => makeDraw(work, id, body, shown),
  );
  app.get(
    '/tournaments/:id/draw/clashes',
    {
      schema: {
        summary: 'The bookings in the way of a draw',
        querystring: drawPlanSchema,
        response: { 200: listOf(clashShape) },
      },
    },
    async ({ params, userId, query }) => ({
      items: await bookingsInTheWay(db, params.id, userId, query, clock.now()),
      nextCursor: null,
    }),
  );
  change(
    'PATCH',
    '/fixtures/:fixtureId',
    { summary: 'Change a fixture’s time', body: fixtureTimeSchema },
    (work, ids, body) => moveFixture(work, ids, body.startAt),
  );
  change(
    'PUT',
    '/fixtures/:fixtureId/result',
    { summary: 'Enter or correct a fixture’s score', body: fixtureResultSchema },
    scoreFixture,
  );
  change(
    'DELETE',
    '/fixtures/:fixtureId/result',
    { summary: 'Remove a fixture’s score' },
    clearFixtureScore,
  );
  addSharePage(app, context);
}
