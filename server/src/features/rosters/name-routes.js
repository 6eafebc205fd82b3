import { shownQuery } from '#rules/schemas/consequences.js';
import { nameSchema, namesSchema } from '#rules/schemas/teams.js';
import { boolean, maybeString, shape, string } from '../../http/shapes.js';
import { teamDetail } from '../teams/detail.js';
import { teamShape } from '../teams/shapes.js';
import { addNames, correctName } from './names.js';

const nameShape = shape({ userId: string, displayName: maybeString, hasAccount: boolean });

export function addNameRoutes(app, { db, clock }) {
  const view = ({ params, userId }) => teamDetail(db, params.id, userId, clock.now());

  app.post(
    '/teams/:id/members',
    {
      schema: {
        summary: 'Add a player who is only a name',
        body: nameSchema,
        response: { 201: nameShape },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const userId = await request.transactOnce(
        async (work) => (await addNames(work, params.id, [body.displayName]))[0],
      );
      const { displayName } = await db('users').where({ id: userId }).first('displayName');
      reply.code(201);
      return { userId, displayName, hasAccount: false };
    },
  );

  app.post(
    '/teams/:id/names',
    {
      schema: {
        summary: 'Add several names, all or none',
        querystring: shownQuery,
        body: namesSchema,
        response: { 201: teamShape },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      await request.transactOnce(async (work) => {
        await addNames(work, params.id, body.displayNames, request.query.shown);
        return params.id;
      });
      reply.code(201);
      return view(request);
    },
  );

  app.patch(
    '/teams/:id/names/:userId',
    { schema: { summary: 'Correct a name', body: nameSchema, response: { 200: teamShape } } },
    async (request) => {
      const { id, userId } = request.params;
      await request.transact((work) => correctName(work, id, userId, request.body.displayName));
      return view(request);
    },
  );
}
