import { shownQuery } from '#rules/schemas/consequences.js';
import {
  blockSchema,
  dayQuery,
  groundChangesSchema,
  groundFilters,
  groundListQuery,
  groundSchema,
} from '#rules/schemas/grounds.js';
import { wholeList } from '../../db/paging.js';
import { listOf, noContent } from '../../http/shapes.js';
import { found } from '../../services/refusal.js';
import { receiveImage, uploadSchema } from '../images/upload.js';
import { addPhoto, createGround, removePhoto, updateGround } from './actions.js';
import { isBarred } from './barring.js';
import { futureBookings } from './bookings.js';
import { ownedBy, readGround, readGroundAs } from './ground.js';
import { listGrounds, listPins } from './listing.js';
import { blockShape, groundShape, pinShape, slotShape } from './shapes.js';
import { blockSlots, liftBlock, slotGrid } from './slots.js';

export function groundRoutes(app, { db, keys, clock, config }) {
  const when = ({ userId }) => ({ userId, zone: config.timeZone, now: clock.now() });

  async function view({ userId, params }, id = params.id) {
    const ground = await readGroundAs(db, id, userId);
    if (ground.ownerId !== userId) {
      return (await isBarred({ db, keys }, ground, userId)) ? { ...ground, barred: true } : ground;
    }
    const future = futureBookings({ db, now: clock.now() }).where({ groundId: id });
    return { ...ground, ...(await future.count({ futureBookingCount: '*' }).first()) };
  }
  const response = { 200: groundShape };

  app.get(
    '/grounds',
    {
      schema: {
        summary: 'Grounds by place, sport and free time, or mine',
        querystring: groundListQuery,
        response: { 200: listOf(groundShape) },
      },
    },
    (request) => listGrounds(db, request.query, when(request)),
  );

  app.get(
    '/grounds/pins',
    {
      schema: {
        summary: 'Where all the grounds that match are',
        querystring: groundFilters,
        response: { 200: listOf(pinShape) },
      },
    },
    (request) => listPins(db, request.query, when(request)),
  );

  app.post(
    '/grounds',
    { schema: { summary: 'List a ground', body: groundSchema, response: { 201: groundShape } } },
    async (request, reply) => {
      const id = await request.transactOnce((work) => createGround(work, request.body, config));
      reply.code(201);
      return view(request, id);
    },
  );

  app.get('/grounds/:id', { schema: { summary: 'A ground', response } }, (request) =>
    view(request),
  );

  app.patch(
    '/grounds/:id',
    {
      schema: {
        summary: 'Edit, close or reopen a ground',
        querystring: shownQuery,
        body: groundChangesSchema,
        response,
      },
    },
    async (request) => {
      const { params, body, query } = request;
      await request.transact((work) => updateGround(work, params.id, body, { ...query, config }));
      return view(request);
    },
  );

  app.post(
    '/grounds/:id/photos',
    {
      schema: {
        summary: 'Add a photo from a multipart "file"',
        ...uploadSchema,
        response: { 201: groundShape },
      },
    },
    async (request, reply) => {
      ownedBy(await readGround(db, request.params.id), request.userId);
      const image = await receiveImage(request, 'photo');
      await request.transactOnce((work) => addPhoto(work, request.params.id, image));
      reply.code(201);
      return view(request);
    },
  );

  app.delete(
    '/grounds/:id/photos/:name',
    { schema: { summary: 'Remove the photo whose address ends in this name', response } },
    async (request) => {
      await request.transact((work) => removePhoto(work, request.params.id, request.params.name));
      return view(request);
    },
  );

  app.get(
    '/grounds/:id/slots',
    {
      schema: {
        summary: 'A day’s slots',
        querystring: dayQuery,
        response: { 200: listOf(slotShape) },
      },
    },
    async (request) =>
      wholeList(await slotGrid(db, request.params.id, request.query.date, when(request))),
  );

  app.post(
    '/grounds/:id/blocks',
    {
      schema: {
        summary: 'Block a stretch of time',
        body: blockSchema,
        response: { 201: blockShape },
      },
    },
    async (request, reply) => {
      const id = await request.transactOnce((work) =>
        blockSlots(work, request.params.id, request.body),
      );
      reply.code(201);
      return found(await db('slot_blocks').where({ id }).first());
    },
  );

  app.delete(
    '/grounds/:id/blocks/:blockId',
    { schema: { summary: 'Lift a block', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => liftBlock(work, request.params.id, request.params.blockId));
      reply.code(204);
    },
  );
}
