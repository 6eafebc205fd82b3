import { isTaken } from './bookings.js';
import { problem } from './problems.js';
import { gridDateOf, openingOf, overlaps, slotsOfDay } from './slots.js';
import { DAY, addDays, fromWallClock, plus, toWallClock, whenClocksReach } from './time.js';

// The owner's side of bookings: those taken by phone, how each turned out, and a court's whole day.

export const MAX_WEEKS = 26;
export const PHONE_BOOKING_DAYS = 365;
export const OUTCOMES = ['paid', 'no_show'];

/** A walk-in can still take a slot that has started. */
export function whyNotBookByPhone({ ground, slot, now }) {
  if (ground.hiddenAt) return problem('ground_hidden');
  if (!ground.active) return problem('ground_closed');
  if (slot.endAt <= now) return problem('slot_over');
  return slot.startAt > plus(now, PHONE_BOOKING_DAYS * DAY)
    ? problem('too_far_ahead', { days: PHONE_BOOKING_DAYS })
    : null;
}

/** The same time on the clock each week, through any clock change. */
export function weeklyStarts(startAt, weeks, zone) {
  const { date, time } = toWallClock(startAt, zone);
  return Array.from({ length: weeks }, (_, week) =>
    week === 0 ? startAt : fromWallClock(addDays(date, 7 * week), time, zone),
  );
}

/** People may pay ahead, but cannot fail to come before the start. A mark can always be taken off. */
export function whyNotMark({ booking, outcome, now }) {
  if (!outcome) return null;
  if (booking.status.startsWith('cancelled')) return problem('booking_cancelled');
  return outcome === 'no_show' && now < booking.startAt ? problem('booking_not_started') : null;
}

/** What a court's sheet covers: the whole of the date, and on to closing if that is later. */
export function sheetSpanOf(hours, date, zone) {
  const [startAt, midnight] = [0, 1].map((n) => whenClocksReach(addDays(date, n), '00:00', zone));
  return { startAt, endAt: [midnight, openingOf(hours, date, zone).endAt].sort()[1] };
}

const clip = (span, to) => ({
  startAt: [span.startAt, to.startAt].sort()[1],
  endAt: [span.endAt, to.endAt].sort()[0],
});

export const byStart = (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt);

/**
 * A court's column, as cells that never overlap: each `booking` and `block` at its own time,
 * whatever the grid is now, and the slots that they leave whole.
 */
export function cellsOfDay({ ground, bookings, blocks }, date, zone) {
  const day = sheetSpanOf(ground, date, zone);
  const onDay = (spans) => spans.filter((span) => overlaps(span, day));
  const slots =
    ground.active && !ground.hiddenAt
      ? [addDays(date, -1), date].flatMap((each) => slotsOfDay(ground, each, zone))
      : [];
  return [
    ...onDay(bookings).map((booking) => ({
      startAt: booking.startAt,
      endAt: booking.endAt,
      booking,
    })),
    ...onDay(blocks).map((block) => ({ ...clip(block, day), block })),
    ...onDay(slots).filter((slot) => !isTaken(slot, bookings) && !isTaken(slot, blocks)),
  ].sort(byStart);
}

/** Whether a ground with these hours is shut as a booking or block starts, or as it ends. */
export function isOutsideHours(hours, { startAt, endAt }, zone) {
  return [startAt, plus(endAt, -1)].some((instant) => {
    const open = openingOf(hours, gridDateOf(hours, instant, zone), zone);
    return instant < open.startAt || instant >= open.endAt;
  });
}
