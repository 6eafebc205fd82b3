import { MOVE_STEPS } from '#rules/moves.js';
import { stepSchema } from '#rules/schemas/challenges.js';
import {
  availabilitySchema,
  cancelMatchSchema,
  moveSchema,
  newMatchSchema,
  opponentSchema,
  paymentSchema,
  sideSchema,
  squadSchema,
} from '#rules/schemas/matches.js';
import { wholeList } from '../../db/paging.js';
import { listOf, noContent } from '../../http/shapes.js';
import { answer } from './availability.js';
import { cancelMatch } from './cancel.js';
import { matchDetail } from './detail.js';
import { nameOpponent } from './edit.js';
import { listUpcoming } from './member-view.js';
import { takeMoveStep } from './move-proposal.js';
import { moveMatch } from './move.js';
import { markReady, takeReadyBack } from './ready.js';
import { remind } from './reminders.js';
import { scheduleMatch } from './schedule.js';
import { matchShape, memberMatchShape } from './shapes.js';
import { setPaid, updateSquad } from './squad.js';
import { removeStandIn } from './stand-ins.js';

export function matchRoutes(app, { db, clock, config }) {
  const response = { 200: matchShape };
  const view = (request, id = request.params.id) =>
    matchDetail(db, id, request.userId, clock.now());

  /** Every write to a match answers with the match as it now stands. */
  const write = (method, path, schema, action, transact = 'transact') =>
    app.route({
      method,
      url: `/matches/:id${path}`,
      schema: { ...schema, response },
      handler: async (request) => {
        const { id, ...params } = request.params;
        const input = { ...(schema.body ? request.body : request.query), ...params };
        await request[transact]((work) => action(work, id, input, config));
        return matchDetail(db, id, request.userId, clock.now(), { wasInSquad: action === answer });
      },
    });
  const postOnce = (path, schema, action) => write('POST', path, schema, action, 'transactOnce');

  app.post(
    '/matches',
    {
      schema: {
        summary: 'Schedule my team’s own match',
        body: newMatchSchema,
        response: { 201: matchShape },
      },
    },
    async (request, reply) => {
      const id = await request.transactOnce((work) => scheduleMatch(work, request.body, config));
      reply.code(201);
      return view(request, id);
    },
  );

  app.get('/matches/:id', { schema: { summary: 'A match', response } }, (request) => view(request));

  app.get(
    '/teams/:id/upcoming',
    {
      schema: {
        summary: 'My team’s matches ahead, with my answers',
        response: { 200: listOf(memberMatchShape) },
      },
    },
    async ({ params, userId }) => wholeList(await listUpcoming(db, params.id, userId, clock.now())),
  );

  write('PUT', '/availability', { summary: 'Say who can play', body: availabilitySchema }, answer);
  write('POST', '/ready', { summary: 'Mark my team ready', body: sideSchema }, markReady);
  write('DELETE', '/ready', { summary: 'Take ready back', querystring: sideSchema }, takeReadyBack);
  write(
    'PATCH',
    '/squad',
    { summary: 'Set places, fee or message', body: squadSchema },
    updateSquad,
  );
  write('PUT', '/payments/:userId', { summary: 'Tick who has paid', body: paymentSchema }, setPaid);
  write('PATCH', '', { summary: 'Name the opponent', body: opponentSchema }, nameOpponent);
  postOnce('/remind', { summary: 'Remind Maybe and No reply', body: sideSchema }, remind);
  postOnce('/move', { summary: 'Move a match, or propose to', body: moveSchema }, moveMatch);
  for (const step of Object.keys(MOVE_STEPS)) {
    const schema = { summary: `End a proposal to move: ${step}`, body: stepSchema };
    postOnce(`/move/${step}`, schema, (work, id, input) => takeMoveStep(work, id, step, input));
  }
  postOnce('/cancel', { summary: 'Cancel a match', body: cancelMatchSchema }, cancelMatch);

  app.delete(
    '/matches/:id/stand-ins/:userId',
    { schema: { summary: 'Drop out as a stand-in, or let one go', response: noContent } },
    async (request, reply) => {
      const { id, userId } = request.params;
      await request.transact((work) => removeStandIn(work, id, userId));
      reply.code(204);
    },
  );
}
