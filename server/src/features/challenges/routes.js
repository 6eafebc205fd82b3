import {
  challengeListQuery,
  challengeSchema,
  counterSchema,
  stepSchema,
} from '#rules/schemas/challenges.js';
import { listOf } from '../../http/shapes.js';
import { sendChallenge, takeStep } from './actions.js';
import { challengeDetail, listChallenges } from './queries.js';
import { challengeShape } from './shapes.js';

const STEP_SCHEMAS = {
  accept: { summary: 'Accept a challenge, which schedules its match', body: stepSchema },
  reject: { summary: 'Reject a challenge', body: stepSchema },
  counter: { summary: 'Propose other terms', body: counterSchema },
  cancel: { summary: 'Take back our proposal', body: stepSchema },
};

export function challengeRoutes(app, { db, clock }) {
  const view = (request, id) => challengeDetail(db, id, request.userId, clock.now());
  const response = { 200: challengeShape };

  app.get(
    '/challenges',
    {
      schema: {
        summary: 'My teams’ challenges, last changed first',
        querystring: challengeListQuery,
        response: { 200: listOf(challengeShape) },
      },
    },
    (request) => listChallenges(db, request.userId, request.query, clock.now()),
  );

  app.get('/challenges/:id', { schema: { summary: 'A challenge', response } }, (request) =>
    view(request, request.params.id),
  );

  app.post(
    '/challenges',
    {
      schema: {
        summary: 'Challenge a team',
        body: challengeSchema,
        response: { 201: challengeShape },
      },
    },
    async (request, reply) => {
      const id = await request.transactOnce((work) => sendChallenge(work, request.body));
      reply.code(201);
      return view(request, id);
    },
  );

  for (const [step, schema] of Object.entries(STEP_SCHEMAS)) {
    app.post(`/challenges/:id/${step}`, { schema: { ...schema, response } }, async (request) => {
      const { id } = request.params;
      await request.transactOnce((work) => takeStep(work, id, step, request.body));
      return view(request, id);
    });
  }
}
