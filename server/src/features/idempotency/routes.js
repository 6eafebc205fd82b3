import { settleSchema } from '#rules/schemas/idempotency.js';
import { settle } from '../../db/idempotency.js';
import { maybeString, shape } from '../../http/shapes.js';

export function idempotencyRoutes(app) {
  app.post(
    '/idempotency-keys/settle',
    {
      schema: {
        summary: 'What a request with no reply made. If nothing, it never will',
        body: settleSchema,
        response: { 200: shape({ id: maybeString }) },
      },
    },
    async (request) => {
      const { path, key } = request.body;
      return { id: await request.transact((work) => settle(work, path, key)) };
    },
  );
}
