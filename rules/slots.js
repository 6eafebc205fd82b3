import { MINUTE, addDays, toInstant, toWallClock, whenClocksReach } from './time.js';

// `hours` is a ground's `{ openTime, closeTime, slotMinutes }`. Opening hours are wall-clock times.

export const SLOT_MINUTES = { min: 30, max: 180 };

/** Closing at or before opening means the next day, so equal times mean 24 hours. */
export const closesNextDay = ({ openTime, closeTime }) => closeTime <= openTime;

/** From when a ground opens on `date` until it closes. */
export const openingOf = (hours, date, zone) => ({
  startAt: whenClocksReach(date, hours.openTime, zone),
  endAt: whenClocksReach(closesNextDay(hours) ? addDays(date, 1) : date, hours.closeTime, zone),
});

/** A day's grid of `{ startAt, endAt }`, from its opening. A last partial slot is dropped. */
export function slotsOfDay(hours, date, zone) {
  const opening = openingOf(hours, date, zone);
  const [opens, closes] = [Date.parse(opening.startAt), Date.parse(opening.endAt)];
  const length = hours.slotMinutes * MINUTE;
  const count = Math.floor((closes - opens) / length);
  const edges = Array.from({ length: count + 1 }, (_, index) => toInstant(opens + index * length));
  return edges.slice(1).map((endAt, index) => ({ startAt: edges[index], endAt }));
}

/** The grid of a day with no clock change, with its times of day in UTC. */
export const slotsOfPlainDay = (hours) => slotsOfDay(hours, '2030-01-01', 'UTC');

/** The day whose grid an instant belongs to: the small hours are the evening before's. */
export function gridDateOf(hours, instant, zone) {
  const { date } = toWallClock(instant, zone);
  const isOvernight =
    closesNextDay(hours) && instant < whenClocksReach(date, hours.closeTime, zone);
  return isOvernight ? addDays(date, -1) : date;
}

export const covers = ({ startAt, endAt }, instant) => startAt <= instant && instant < endAt;

/** The slot under way at an instant, if the ground has one then. */
export const slotAt = (hours, instant, zone) =>
  slotsOfDay(hours, gridDateOf(hours, instant, zone), zone).find((slot) => covers(slot, instant));

export const overlaps = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

/** The parts of `span` that nothing in `busy`, which is earliest first, takes up. */
export function gapsIn(span, busy) {
  const gaps = [];
  let { startAt } = span;
  for (const taken of busy.filter((each) => overlaps(each, span))) {
    if (startAt < taken.startAt) gaps.push({ startAt, endAt: taken.startAt });
    if (startAt < taken.endAt) startAt = taken.endAt;
  }
  return startAt < span.endAt ? [...gaps, { startAt, endAt: span.endAt }] : gaps;
}
