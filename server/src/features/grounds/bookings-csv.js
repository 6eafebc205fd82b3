import Papa from 'papaparse';
import { memoize } from '#rules/memoize.js';
import { fromMinor } from '#rules/money.js';
import { toWallClock } from '#rules/time.js';
import { withByteOrderMark } from '#rules/totals.js';
import { prepared } from '../../db/prepared.js';
import { shownName } from '../access/hidden.js';
import { bookingsInRange, instantsOf } from './totals.js';

const wallClock = memoize(toWallClock);

// A spreadsheet runs a cell that starts like a formula, and in some languages a semicolon starts a cell.
const asText = (typed) => typed?.replace(/(^|;)(?=[\s"]*[=+\-@])/g, "$1'");

const isStanding = ({ status }) => status === 'confirmed';
const bookedOf = (row) => (isStanding(row) ? fromMinor(row.priceMinor, row.currency) : null);

function statusOf(row) {
  if (isStanding(row)) return row.outcome ?? 'unpaid';
  return row.cancelledByOperator ? 'cancelled_by_operator' : row.status;
}

const COLUMNS = {
  date: (row, { zone }) => wallClock(row.startAt, zone).date,
  start: (row, { zone }) => wallClock(row.startAt, zone).time,
  end: (row, { zone }) => wallClock(row.endAt, zone).time,
  court: (row) => asText(row.groundName),
  customer: (row, { t }) => asText(row.customerName ?? row.displayName) ?? t('terms.deletedUser'),
  team: (row) => asText(row.teamName),
  source: (row, { t }) => t(`csv.${row.userId ? 'inApp' : 'byPhone'}`),
  status: (row, { t }) => t(`csv.${statusOf(row)}`),
  currency: (row) => row.currency,
  booked: bookedOf,
  paid: (row) => (row.outcome === 'paid' ? bookedOf(row) : null),
};

const bookingRows = prepared((db, params) =>
  bookingsInRange(db, params)
    .leftJoin('users', 'users.id', 'bookings.userId')
    .leftJoin('teams', 'teams.id', 'bookings.teamId')
    .select('startAt', 'endAt', 'userId', 'customerName', 'outcome', 'users.displayName')
    .select('bookings.status', 'cancelledByOperator', 'bookings.priceMinor', 'bookings.currency')
    .select({ groundName: 'grounds.name', teamName: shownName(db, 'team', 'teams') })
    .orderBy(['startAt', 'grounds.nameKey', 'bookings.createdAt']),
);

/** A line for each booking in the range. Its last two columns add up to the owner's totals. */
export async function bookingsCsv(db, ownerId, range, { zone, t }) {
  const rows = await bookingRows(db, { ownerId, ...instantsOf(range, zone) });
  const context = { zone, t: memoize(t) };
  const cells = Object.values(COLUMNS);
  const heading = Object.keys(COLUMNS).map((name) => t(`csv.column.${name}`));
  const lines = rows.map((row) => cells.map((cell) => cell(row, context)));
  return withByteOrderMark(`${Papa.unparse([heading, ...lines])}\r\n`);
}
