import { problem } from './problems.js';
import { DAY, addDays, inZone, msBetween } from './time.js';

// An owner's totals cover a range of dates, `{ from, to }`, with both included.

export const PERIODS = ['day', 'week', 'month'];
export const MAX_TOTAL_DAYS = 366;

const dayCount = ({ from, to }) => msBetween(from, to) / DAY + 1;

export function whyNotTotal(range) {
  if (range.to < range.from) return problem('ends_before_start');
  return dayCount(range) > MAX_TOTAL_DAYS
    ? problem('range_too_long', { days: MAX_TOTAL_DAYS })
    : null;
}

export const datesIn = (range) =>
  Array.from({ length: dayCount(range) }, (_, days) => addDays(range.from, days));

/** The day, week or month that holds `date`. A week starts on Monday, as a price band's days do. */
export function rangeOf(period, date) {
  const unit = period === 'week' ? 'isoWeek' : period;
  const day = inZone(date, 'UTC');
  return { from: day.startOf(unit).format('YYYY-MM-DD'), to: day.endOf(unit).format('YYYY-MM-DD') };
}

export const csvNameOf = ({ from, to }) => `bookings-${from}-to-${to}.csv`;

/** Excel reads a CSV as UTF-8 only if it starts with a byte order mark. */
export const withByteOrderMark = (text) => text.replace(/^\uFEFF?/, '\uFEFF');
