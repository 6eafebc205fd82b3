import { offerSchema, wantedQuery, wantedSchema } from '#rules/schemas/wanted.js';
import { wholeList } from '../../db/paging.js';
import { listOf, shape, string } from '../../http/shapes.js';
import { matchDetail } from '../matches/detail.js';
import { matchShape } from '../matches/shapes.js';
import { acceptOffer } from './accept.js';
import { declineOffer, makeOffer, withdrawOffer } from './offering.js';
import { setWanted } from './posting.js';
import { listWanted, matchInBrief, postsOfMatch } from './queries.js';
import { postShape, postWithOffersShape } from './shapes.js';

export function wantedRoutes(app, { db, clock }) {
  const response = { 200: matchShape };
  const view = ({ params, userId }) => matchDetail(db, params.id, userId, clock.now());

  app.get(
    '/wanted',
    {
      schema: {
        summary: 'Matches nearby that need an opponent or players',
        querystring: wantedQuery,
        response: { 200: listOf(postShape) },
      },
    },
    ({ userId, query }) => listWanted(db, userId, query, clock.now()),
  );

  app.get(
    '/matches/:id/wanted',
    {
      schema: {
        summary: 'What a match needs, with the offers that I may see',
        response: { 200: listOf(postWithOffersShape) },
      },
    },
    async ({ params, userId }) => wholeList(await postsOfMatch(db, params.id, userId, clock.now())),
  );

  app.put(
    '/matches/:id/wanted',
    { schema: { summary: 'Ask for an opponent or players', body: wantedSchema, response } },
    async (request) => {
      await request.transact((work) => setWanted(work, request.params.id, request.body));
      return view(request);
    },
  );

  app.post(
    '/matches/:id/offers',
    {
      schema: {
        summary: 'Offer to play, or offer my team as the opponent',
        body: offerSchema,
        response: { 201: shape({ id: string }) },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const id = await request.transactOnce((work) => makeOffer(work, params.id, body));
      reply.code(201);
      return { id };
    },
  );

  /** Repeating a step changes nothing, so a lost reply needs no key. */
  const step = (method, path, summary, action, reply = view) =>
    app.route({
      method,
      url: `/matches/:id/offers/:offerId${path}`,
      schema: { summary, response },
      handler: async (request) => {
        await request.transact((work) => action(work, request.params.id, request.params.offerId));
        return reply(request);
      },
    });
  step('POST', '/accept', 'Accept an offer', acceptOffer);
  step('POST', '/decline', 'Decline an offer', declineOffer);
  step('DELETE', '', 'Withdraw my offer', withdrawOffer, ({ params }) =>
    matchInBrief(db, params.id),
  );
}
