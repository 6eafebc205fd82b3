import { sideSchema } from '#rules/schemas/matches.js';
import { withForms } from '../../http/forms.js';
import { maybeString, shape, string } from '../../http/shapes.js';
import { resetLinks, sideLinks } from './actions.js';
import { addPageRoutes } from './page-routes.js';

export async function linkRoutes(app, context) {
  app.get(
    '/matches/:id/link',
    {
      schema: {
        summary: 'My side’s links for its group chat',
        querystring: sideSchema,
        response: { 200: shape({ url: string, seriesUrl: maybeString }) },
      },
    },
    (request) =>
      request.transact((work) => sideLinks(work, request.params.id, request.query, context)),
  );

  app.post(
    '/teams/:id/links/reset',
    { schema: { summary: 'End all of my team’s answer links' } },
    async (request, reply) => {
      await request.transactOnce((work) => resetLinks(work, request.params.id));
      return reply.code(204).send();
    },
  );

  await withForms(app, (scope) => addPageRoutes(scope, context));
}
