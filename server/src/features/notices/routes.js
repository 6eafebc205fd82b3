import { pageQuery } from '#rules/schemas/lists.js';
import { listOf, noContent } from '../../http/shapes.js';
import { refuse } from '../../services/refusal.js';
import { markRead } from './notify.js';
import { listNotices } from './queries.js';
import { noticeShape } from './shapes.js';

export function noticeRoutes(app, { db, clock }) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'My inbox, newest first',
        querystring: pageQuery,
        response: { 200: listOf(noticeShape) },
      },
    },
    (request) => listNotices(db, request.userId, request.query, clock.now()),
  );

  app.post(
    '/notifications/read',
    { schema: { summary: 'Mark my whole inbox as read', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => markRead(work));
      reply.code(204);
    },
  );

  app.post(
    '/notifications/:id/read',
    { schema: { summary: 'Mark one notice as read', response: noContent } },
    async (request, reply) => {
      const count = await request.transact((work) => markRead(work, request.params.id));
      if (count === 0) refuse('not_found');
      reply.code(204);
    },
  );
}
