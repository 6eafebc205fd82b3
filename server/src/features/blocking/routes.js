import { blockedListQuery } from '#rules/schemas/blocking.js';
import { extend, listOf, noContent, string } from '../../http/shapes.js';
import { personShape } from '../users/shapes.js';
import { block, unblock } from './actions.js';
import { listBlocked } from './queries.js';

export function blockingRoutes(app, { db }) {
  app.get(
    '/me/blocked',
    {
      schema: {
        summary: 'The people whom I have blocked, latest first',
        querystring: blockedListQuery,
        response: { 200: listOf(extend(personShape, { createdAt: string })) },
      },
    },
    (request) => listBlocked(db, request.userId, request.query),
  );

  app.put(
    '/me/blocked/:userId',
    { schema: { summary: 'Block a person', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => block(work, request.params.userId));
      reply.code(204);
    },
  );

  app.delete(
    '/me/blocked/:userId',
    { schema: { summary: 'Unblock a person', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => unblock(work, request.params.userId));
      reply.code(204);
    },
  );
}
