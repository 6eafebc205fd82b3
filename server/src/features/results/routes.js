import { resultSchema } from '#rules/schemas/matches.js';
import { matchDetail } from '../matches/detail.js';
import { matchShape } from '../matches/shapes.js';
import { reportResult } from './actions.js';

export function resultRoutes(app, { db, clock }) {
  app.post(
    '/matches/:id/result',
    {
      schema: {
        summary: 'Give or change my side’s report of the result',
        body: resultSchema,
        response: { 200: matchShape },
      },
    },
    async (request) => {
      const { id } = request.params;
      await request.transact((work) => reportResult(work, id, request.body));
      return matchDetail(db, id, request.userId, clock.now());
    },
  );
}
