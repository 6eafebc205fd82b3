import { reportSchema } from '#rules/schemas/reports.js';
import { shape, string } from '../../http/shapes.js';
import { fileReport } from './reports.js';

export function moderationRoutes(app) {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a person, team, message, ground or tournament to the operator',
        body: reportSchema,
        response: { 201: shape({ id: string }) },
      },
    },
    async (request, reply) => {
      const id = await request.transactOnce((work) => fileReport(work, request.body));
      reply.code(201);
      return { id };
    },
  );
}
