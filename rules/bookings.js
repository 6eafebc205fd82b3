import { MAX_BOOKINGS_IN_ALL } from './limits.js';
import { problem } from './problems.js';
import { overlaps } from './slots.js';
import { DAY, HOUR, minus, msBetween, plus } from './time.js';

export const BOOKING_DAYS = 60;
export const MAX_FUTURE_BOOKINGS = 10;
export const CANCEL_LEAD = 2 * HOUR;
export const MAX_GROUND_PHOTOS = 8;
export const MAX_OWNER_GROUNDS = 50;

/** Completion follows from the clock, so it is right even though nothing has stored it. */
export const bookingStatus = ({ status, endAt }, now) =>
  status === 'confirmed' && endAt <= now ? 'completed' : status;

/** An owner can reach a booker until a day after the end, to ask why they never came. */
export const showsContact = ({ status, endAt }, now) =>
  status === 'confirmed' && now < plus(endAt, DAY);

export function whyNotOffer({ startAt }, now) {
  if (startAt <= now) return problem('slot_started');
  return startAt > plus(now, BOOKING_DAYS * DAY)
    ? problem('too_far_ahead', { days: BOOKING_DAYS })
    : null;
}

/** `busy` is the ground's confirmed bookings and blocks. */
export const isTaken = (slot, busy) => busy.some((span) => overlaps(span, slot));

export const isFree = (slot, busy, now) => !whyNotOffer(slot, now) && !isTaken(slot, busy);

export function whyNotBook({ ground, slot, busy, futureCount, now }) {
  if (ground.hiddenAt) return problem('ground_hidden');
  if (!ground.active) return problem('ground_closed');
  const notOffered = whyNotOffer(slot, now);
  if (notOffered) return notOffered;
  if (!isFree(slot, busy, now)) return problem('slot_taken');
  return futureCount >= MAX_FUTURE_BOOKINGS
    ? problem('too_many_bookings', { max: MAX_FUTURE_BOOKINGS })
    : null;
}

export const whyNotHoldMore = (futureCount) =>
  futureCount >= MAX_BOOKINGS_IN_ALL
    ? problem('too_many_bookings_in_all', { max: MAX_BOOKINGS_IN_ALL })
    : null;

/** Exactly two hours before still counts. */
export const isTooLateToCancel = ({ startAt }, now) => now > minus(startAt, CANCEL_LEAD);

export function whyNotCancelBooking({ booking, asOwner, now }) {
  const status = bookingStatus(booking, now);
  if (status !== 'confirmed')
    return problem(status === 'completed' ? 'booking_over' : 'booking_cancelled');
  const tooLate = !asOwner && isTooLateToCancel(booking, now);
  return tooLate ? problem('too_late_to_cancel', { hours: CANCEL_LEAD / HOUR }) : null;
}

export function whyNotBlock({ block, busy, now }) {
  if (block.endAt <= block.startAt) return problem('ends_before_start');
  if (block.endAt <= now) return problem('block_over');
  if (msBetween(block.startAt, block.endAt) > BOOKING_DAYS * DAY) {
    return problem('block_too_long', { days: BOOKING_DAYS });
  }
  const clash = busy.find((span) => overlaps(span, block));
  return clash
    ? problem(`clashes_with_${clash.kind}`, { startAt: clash.startAt, endAt: clash.endAt })
    : null;
}
