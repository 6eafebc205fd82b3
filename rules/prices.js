import { memoize } from './memoize.js';
import { problem } from './problems.js';
import { closesNextDay, slotsOfPlainDay } from './slots.js';
import { addDays, inZone } from './time.js';

// A band is `{ days, from, to, price }`: a price for some weekdays, 1 (Monday) to 7, between two
// wall-clock times. As with opening hours, `to` at or before `from` means the next day.

export const MAX_PRICE_BANDS = 12;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// At a ground that is open all night, this is when the evening before ends at the latest.
const DAYBREAK = '06:00';

const smallHoursEnd = (hours) =>
  closesNextDay(hours) ? [hours.closeTime, DAYBREAK].sort()[0] : '00:00';

/** Whether a band holds when the calendar shows `weekday` and the clock `time`. */
function holds({ days, from, to }, hours, weekday, time) {
  const isPastMidnight = to <= from && time < to;
  const isWithin = isPastMidnight || (from <= time && (time < to || to <= from));
  const isEveningBefore = isPastMidnight || time < smallHoursEnd(hours);
  return isWithin && days.includes(isEveningBefore ? WEEKDAYS.at(weekday - 2) : weekday);
}

const priceAt = (ground, weekday, time) =>
  ground.prices.find((band) => holds(band, ground, weekday, time))?.price ?? ground.pricePerSlot;

/** What the slot that starts at `startAt` costs, as a decimal string in the ground's currency. */
export function priceOfSlot(ground, startAt, zone) {
  if (!ground.prices?.length) return ground.pricePerSlot;
  const start = inZone(startAt, zone);
  return priceAt(ground, start.isoWeekday(), start.format('HH:mm'));
}

const timesOfSlots = memoize((openTime, closeTime, slotMinutes) =>
  slotsOfPlainDay({ openTime, closeTime, slotMinutes }).map(({ startAt, endAt }) =>
    [startAt, endAt].map((instant) => instant.slice(11, 16)),
  ),
);

/** A weekday's grid as runs of slots at one price: `{ from, to, price }`. */
export function pricesOfDay(ground, weekday) {
  const runs = [];
  for (const [from, to] of timesOfSlots(ground.openTime, ground.closeTime, ground.slotMinutes)) {
    const price = priceAt(ground, from < ground.openTime ? (weekday % 7) + 1 : weekday, from);
    if (Number(runs.at(-1)?.price) === Number(price)) runs.at(-1).to = to;
    else runs.push({ from, to, price });
  }
  return runs;
}

/** The `lowest` price that some slot really has, and whether any other slot's `varies` from it. */
export function priceRangeOf(ground) {
  const runs = ground.prices?.length ? WEEKDAYS.flatMap((day) => pricesOfDay(ground, day)) : [];
  const [lowest = ground.pricePerSlot, ...rest] = runs
    .map(({ price }) => price)
    .sort((a, b) => a - b);
  return { lowest, varies: Number(rest.at(-1)) > Number(lowest) };
}

const A_SUNDAY = '2030-01-06';

/** "Mon" */
export const weekdayName = (day) => inZone(addDays(A_SUNDAY, day), 'UTC').format('ddd');

/** "Mon–Fri" or "Tue, Sat, Sun". `days` are in order. */
export function formatDays(days) {
  const runs = [];
  for (const day of days) {
    if (runs.at(-1)?.at(-1) === day - 1) runs.at(-1).push(day);
    else runs.push([day]);
  }
  return runs
    .map((run) => run.map(weekdayName))
    .flatMap((names) => (names.length > 2 ? `${names[0]}–${names.at(-1)}` : names))
    .join(', ');
}

/** "Mon–Fri 17:00–21:00" */
export const formatBand = ({ days, from, to }) => `${formatDays(days)} ${from}–${to}`;

/** Names the first two bands that would both price some moment of the week. */
export function whyBandsOverlap({ prices, ...hours }) {
  const clash = (first, second) =>
    // Whatever two bands share begins at one of these times.
    ['00:00', smallHoursEnd(hours), first.from, second.from].some((time) =>
      WEEKDAYS.some((day) => holds(first, hours, day, time) && holds(second, hours, day, time)),
    );
  for (const [index, second] of prices.entries()) {
    const first = prices.slice(0, index).find((earlier) => clash(earlier, second));
    if (first) return problem('bands_overlap', { first, second });
  }
  return null;
}
