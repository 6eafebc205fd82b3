import {
  bookingListQuery,
  bookingSchema,
  cancelBookingSchema,
  dayQuery,
  moveBookingSchema,
} from '#rules/schemas/grounds.js';
import { wholeList } from '../../db/paging.js';
import { arrayOf, extend, listOf, string } from '../../http/shapes.js';
import { moveBooking } from './booking-moves.js';
import { bookingDetail, listBookings, ownersDay } from './booking-queries.js';
import { leftByLaterWeeks } from './booking-ties.js';
import { book, cancelBooking } from './bookings.js';
import { bookingShape } from './shapes.js';

export function bookingRoutes(app, { db, clock, config: { timeZone: zone } }) {
  const view = (request, id) => bookingDetail(db, id, request.userId, clock.now());
  const [one, many] = [{ 200: bookingShape }, { 200: listOf(bookingShape) }];

  app.get(
    '/bookings',
    {
      schema: {
        summary: 'My bookings, and my teams’',
        querystring: bookingListQuery,
        response: many,
      },
    },
    (request) => listBookings(db, request.userId, request.query, clock.now()),
  );

  app.post(
    '/bookings',
    {
      schema: {
        summary: 'Book a slot, to pay at the venue',
        body: bookingSchema,
        response: { 201: bookingShape },
      },
    },
    async (request, reply) => {
      const id = await request.transactOnce((work) => book(work, request.body, zone));
      reply.code(201);
      return view(request, id);
    },
  );

  app.get('/bookings/:id', { schema: { summary: 'A booking', response: one } }, (request) =>
    view(request, request.params.id),
  );

  app.post(
    '/bookings/:id/cancel',
    { schema: { summary: 'Cancel a booking', body: cancelBookingSchema, response: one } },
    async (request) =>
      view(
        request,
        await request.transactOnce((work) => cancelBooking(work, request.params.id, request.body)),
      ),
  );

  app.post(
    '/bookings/:id/move',
    {
      schema: {
        summary: 'Move a booking to where its match has gone',
        body: moveBookingSchema,
        response: { 200: extend(bookingShape, { skipped: arrayOf(string) }) },
      },
    },
    async (request) => {
      const id = await request.transactOnce((work) =>
        moveBooking(work, request.params.id, request.body, zone),
      );
      const booking = await view(request, id);
      const isOnward = request.body.scope === 'following';
      const stayed = isOnward ? await leftByLaterWeeks({ db, now: clock.now() }, booking) : [];
      return { ...booking, skipped: stayed.map(({ matchStartAt }) => matchStartAt) };
    },
  );

  app.get(
    '/owner/bookings',
    {
      schema: { summary: 'A day’s bookings at my grounds', querystring: dayQuery, response: many },
    },
    async ({ userId, query }) =>
      wholeList(await ownersDay(db, userId, query.date, { zone, now: clock.now() })),
  );
}
