import { fromMinor } from '#rules/money.js';
import { addDays, whenClocksReach } from '#rules/time.js';
import { datesIn } from '#rules/totals.js';
import { prepared } from '../../db/prepared.js';

const FIGURES = {
  bookings: 'count(*)',
  noShows: `count(*) filter (where outcome = 'no_show')`,
  booked: 'sum(bookings."priceMinor")',
  paid: `sum(bookings."priceMinor") filter (where outcome = 'paid')`,
};

const midnightAfter = (date, zone) => whenClocksReach(addDays(date, 1), '00:00', zone);

/** A booking counts on the calendar date of its start, so new opening hours move no past total. */
export const instantsOf = ({ from, to }, zone) => ({
  from: whenClocksReach(from, '00:00', zone),
  until: midnightAfter(to, zone),
});

export const bookingsInRange = (db, { ownerId, from, until }) =>
  db('bookings')
    .join('grounds', 'grounds.id', 'bookings.groundId')
    .where({ 'grounds.ownerId': ownerId })
    .where('startAt', '>=', from)
    .where('startAt', '<', until);

const figuresBy = (column) =>
  prepared((db, params) =>
    bookingsInRange(db, params)
      .where({ status: 'confirmed' })
      .select(column, 'bookings.currency')
      .select(Object.entries(FIGURES).map(([name, sql]) => db.raw(`${sql} as ??`, [name])))
      .groupBy(column, 'bookings.currency')
      .orderBy([column, 'bookings.currency']),
  );
const figuresByCourt = figuresBy('groundId');
const figuresByStart = figuresBy('startAt');

/** Adds up rows of `FIGURES` once for each currency among them, since those cannot be mixed. */
function perCurrency(rows) {
  const currencies = [...new Set(rows.map(({ currency }) => currency))].sort();
  return currencies.map((currency) => {
    const own = rows.filter((row) => row.currency === currency);
    const sum = (name) => own.reduce((total, row) => total + Number(row[name] ?? 0), 0);
    return {
      currency,
      bookings: sum('bookings'),
      noShows: sum('noShows'),
      booked: fromMinor(sum('booked'), currency),
      paid: fromMinor(sum('paid'), currency),
    };
  });
}

/** `starts` are in order. SQLite knows no time zones, so they are put into days here. */
function perDay(starts, range, zone) {
  let next = 0;
  return datesIn(range).flatMap((date) => {
    const [first, end] = [next, midnightAfter(date, zone)];
    while (starts[next]?.startAt < end) next += 1;
    return perCurrency(starts.slice(first, next)).map((figures) => ({ date, ...figures }));
  });
}

/** The figures of all but cancelled bookings: for each court, for each day that has any, and in all. */
export async function ownersTotals(db, ownerId, range, zone) {
  const params = { ownerId, ...instantsOf(range, zone) };
  const [grounds, courts, starts] = await Promise.all([
    db('grounds').where({ ownerId }).orderBy(['nameKey', 'id']),
    figuresByCourt(db, params),
    figuresByStart(db, params),
  ]);

  const items = grounds.flatMap(({ id: groundId, name: groundName, active, currency }) => {
    const own = courts.filter((row) => row.groundId === groundId);
    const isIdle = active && own.length === 0;
    return perCurrency(isIdle ? [{ currency }] : own).map((figures) => ({
      groundId,
      groundName,
      ...figures,
    }));
  });
  return { items, days: perDay(starts, range, zone), overall: perCurrency(courts) };
}
