import { problem } from './problems.js';
import { closesNextDay } from './slots.js';
import { inZone } from './time.js';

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

/** What the slot that starts at `startAt` costs, as a decimal string in the ground's currency. */
export function priceOfSlot(ground, startAt, zone) {
  if (!ground.prices?.length) return ground.pricePerSlot;
  const start = inZone(startAt, zone);
  const [weekday, time] = [start.isoWeekday(), start.format('HH:mm')];
  const band = ground.prices.find((each) => holds(each, ground, weekday, time));
  return band?.price ?? ground.pricePerSlot;
}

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
