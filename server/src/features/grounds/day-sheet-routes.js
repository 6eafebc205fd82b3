import { weeklyStarts } from '#rules/day-sheet.js';
import { customerQuery, outcomeSchema, phoneBookingSchema } from '#rules/schemas/day-sheet.js';
import { dayQuery } from '#rules/schemas/grounds.js';
import { pageQuery } from '#rules/schemas/lists.js';
import { wholeList } from '../../db/paging.js';
import { arrayOf, listOf, noContent, shape, string } from '../../http/shapes.js';
import { personShape } from '../users/shapes.js';
import { bar, listBarred, unbar } from './barring.js';
import { bookedTogether, bookingDetail } from './booking-queries.js';
import { busyFrom } from './busy.js';
import { suggestCustomers } from './customers.js';
import { daySheet } from './day-sheet.js';
import { ownedBy, readGround } from './ground.js';
import { bookByPhone, markOutcome } from './phone-bookings.js';
import { bookingShape, busyShape, customerShape, daySheetShape } from './shapes.js';

export function daySheetRoutes(app, { db, clock, config }) {
  const zone = config.timeZone;

  app.get(
    '/owner/day',
    {
      schema: {
        summary: 'My courts on a day, with their bookings, blocks and free slots',
        querystring: dayQuery,
        response: { 200: daySheetShape },
      },
    },
    ({ userId, query }) => daySheet(db, userId, query.date, { zone, now: clock.now() }),
  );

  app.post(
    '/owner/bookings',
    {
      schema: {
        summary: 'Book my ground for a customer, once or every week',
        body: phoneBookingSchema,
        response: { 201: shape({ items: arrayOf(bookingShape), skipped: arrayOf(string) }) },
      },
    },
    async (request, reply) => {
      const { body, userId } = request;
      const id = await request.transactOnce((work) => bookByPhone(work, body, config));
      const items = await bookedTogether(db, userId, id, clock.now());
      const skipped = weeklyStarts(body.startAt, body.weeks ?? 1, zone).filter(
        (week) => !items.some(({ startAt }) => startAt === week),
      );
      reply.code(201);
      return { items, skipped };
    },
  );

  app.patch(
    '/bookings/:id',
    {
      schema: {
        summary: 'Mark a booking at my ground paid or a no-show',
        body: outcomeSchema,
        response: { 200: bookingShape },
      },
    },
    async (request) => {
      const { params, body, userId } = request;
      await request.transact((work) => markOutcome(work, params.id, body.outcome));
      return bookingDetail(db, params.id, userId, clock.now());
    },
  );

  app.get(
    '/owner/customers',
    {
      schema: {
        summary: 'A few of my earlier customers, by name or number',
        querystring: customerQuery,
        response: { 200: listOf(customerShape) },
      },
    },
    async ({ userId, query }) =>
      wholeList(await suggestCustomers(db, userId, query.q, clock.now())),
  );

  app.get(
    '/grounds/:id/busy',
    {
      schema: {
        summary: 'The times of my ground’s bookings and blocks that are not over',
        response: { 200: listOf(busyShape) },
      },
    },
    async ({ userId, params }) => {
      ownedBy(await readGround(db, params.id), userId);
      return wholeList(await busyFrom(db, params.id, clock.now()));
    },
  );

  app.get(
    '/owner/barred',
    {
      schema: {
        summary: 'The players whom I have barred',
        querystring: pageQuery,
        response: { 200: listOf(personShape) },
      },
    },
    ({ userId, query }) => listBarred(db, userId, query),
  );

  app.put(
    '/owner/barred/:userId',
    { schema: { summary: 'Bar a player from booking my grounds', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => bar(work, request.params.userId));
      reply.code(204);
    },
  );

  app.delete(
    '/owner/barred/:userId',
    { schema: { summary: 'Let a barred player book again', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => unbar(work, request.params.userId));
      reply.code(204);
    },
  );
}
