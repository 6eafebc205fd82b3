import { rangeQuery } from '#rules/schemas/day-sheet.js';
import { csvNameOf, whyNotTotal } from '#rules/totals.js';
import { wholeList } from '../../db/paging.js';
import { gzipReply } from '../../http/gzip.js';
import { arrayOf, integer, maybeString, shape, string } from '../../http/shapes.js';
import { enforce } from '../../services/refusal.js';
import { bookingsCsv } from './bookings-csv.js';
import { ownersTotals } from './totals.js';

const figuresOf = (subject) =>
  arrayOf(
    shape({
      ...subject,
      currency: string,
      bookings: integer,
      noShows: integer,
      booked: string,
      paid: string,
    }),
  );

const totalsShape = shape({
  items: figuresOf({ groundId: string, groundName: string }),
  nextCursor: maybeString,
  days: figuresOf({ date: string }),
  overall: figuresOf({}),
});

export function totalsRoutes(app, { db, config, t }) {
  const zone = config.timeZone;

  app.get(
    '/owner/totals',
    {
      schema: {
        summary: 'What was booked and paid at my grounds between two dates',
        querystring: rangeQuery,
        response: { 200: totalsShape },
      },
    },
    async ({ userId, query }) => {
      enforce(whyNotTotal(query), 'to');
      const { items, ...sums } = await ownersTotals(db, userId, query, zone);
      return { ...wholeList(items), ...sums };
    },
  );

  app.get(
    '/owner/bookings.csv',
    {
      onSend: gzipReply,
      schema: {
        summary: 'The bookings at my grounds between two dates, for a spreadsheet',
        querystring: rangeQuery,
        response: { 200: { content: { 'text/csv': { schema: string } } } },
      },
    },
    async ({ userId, query }, reply) => {
      enforce(whyNotTotal(query), 'to');
      const csv = await bookingsCsv(db, userId, query, { zone, t });
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${csvNameOf(query)}"`);
      return csv;
    },
  );
}
