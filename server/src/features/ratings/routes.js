import { ratingSchema } from '#rules/schemas/matches.js';
import { shape, string } from '../../http/shapes.js';
import { rateOpponent } from './actions.js';

const ratingShape = shape({
  id: string,
  matchId: string,
  raterTeamId: string,
  ratedTeamId: string,
  level: string,
  createdAt: string,
});

export function ratingRoutes(app, { db }) {
  app.post(
    '/matches/:id/rating',
    {
      schema: { summary: 'Rate the opponent', body: ratingSchema, response: { 201: ratingShape } },
    },
    async (request, reply) => {
      const id = await request.transactOnce((work) =>
        rateOpponent(work, request.params.id, request.body),
      );
      reply.code(201);
      return db('ratings').where({ id }).first();
    },
  );
}
