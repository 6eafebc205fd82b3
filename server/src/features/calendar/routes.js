import { PUBLIC } from '../../http/guards.js';
import { shape, string } from '../../http/shapes.js';
import { addressOf, requireKey, resetAddresses } from './addresses.js';
import { bookingEvent, matchEvent } from './events.js';
import { calendarOf } from './file.js';
import { findMatch, listBookings, listMatches } from './queries.js';

const response = { 200: shape({ url: string }) };

const sendCalendar = (reply, text) =>
  reply.type('text/calendar; charset=utf-8').header('x-robots-tag', 'noindex').send(text);

export function calendarRoutes(app, context) {
  const { db, clock } = context;

  app.get(
    '/me/calendar',
    { schema: { summary: 'The private address of my calendar feed', response } },
    ({ userId }) => addressOf(context, { userId }),
  );

  app.post(
    '/me/calendar/reset',
    { schema: { summary: 'End my calendar addresses, and get a new one', response } },
    async (request) => {
      await request.transact(resetAddresses);
      return addressOf(context, { userId: request.userId });
    },
  );

  app.get(
    '/matches/:id/calendar',
    { schema: { summary: 'The address of a calendar file of this match alone', response } },
    async ({ userId, params }) => {
      const { id: matchId } = await findMatch(db, { userId, matchId: params.id });
      return addressOf(context, { userId, matchId });
    },
  );

  app.get(
    '/calendars/:userId/:key/feed.ics',
    { config: PUBLIC, schema: { summary: 'A person’s matches and bookings, as text/calendar' } },
    async ({ params }, reply) => {
      await requireKey(context, params);
      const matches = await listMatches(db, params.userId, clock.now());
      const bookings = await listBookings(db, params.userId, clock.now());
      const events = [
        ...matches.map((match) => matchEvent(context, match)),
        ...bookings.map((booking) => bookingEvent(context, booking)),
      ];
      return sendCalendar(reply, calendarOf(context, events, { isFeed: true }));
    },
  );

  app.get(
    '/calendars/:userId/:key/:matchId/match.ics',
    { config: PUBLIC, schema: { summary: 'One match, as text/calendar' } },
    async ({ params }, reply) => {
      await requireKey(context, params);
      const event = matchEvent(context, await findMatch(db, params));
      return sendCalendar(reply, calendarOf(context, [event]));
    },
  );
}
