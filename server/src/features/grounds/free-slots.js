import { isTaken, whyNotOffer } from '#rules/bookings.js';
import { slotAt, slotsOfDay } from '#rules/slots.js';
import { addDays, whenClocksReach } from '#rules/time.js';
import { busyAtEach } from './busy.js';

/** A date's grid. In its small hours, what is left of the night before is that date's too. */
function slotsOfDate(hours, date, { zone, now }) {
  const hasBegun = whenClocksReach(date, '00:00', zone) <= now;
  const dates = hasBegun ? [addDays(date, -1), date] : [date];
  return dates.flatMap((each) => slotsOfDay(hours, each, zone));
}

/** The slots that these hours offer on the `date`, or the one under way at its `time`. */
function wantedSlots(hours, { date, time }, { zone, now }) {
  const slots = time
    ? [slotAt(hours, whenClocksReach(date, time, zone), zone)]
    : slotsOfDate(hours, date, { zone, now });
  return slots.filter((slot) => slot && !whyNotOffer(slot, now));
}

const hoursKey = ({ openTime, closeTime, slotMinutes }) => openTime + closeTime + slotMinutes;

/** The rows of the query `grounds` that have a wanted slot free, each with the first as `freeSlot`. */
export async function withFreeSlot(db, grounds, filters, when) {
  const rows = await grounds.select('id', 'openTime', 'closeTime', 'slotMinutes');
  // Thousands of grounds share a hundred or so patterns of hours.
  const wanted = new Map(rows.map((row) => [hoursKey(row), row]));
  for (const [key, hours] of wanted) wanted.set(key, wantedSlots(hours, filters, when));
  const grids = [...wanted.values()].filter((slots) => slots.length > 0);
  if (grids.length === 0) return [];

  const busy = await busyAtEach(db, rows, {
    startAt: grids.map((slots) => slots[0].startAt).sort()[0],
    endAt: grids
      .map((slots) => slots.at(-1).endAt)
      .sort()
      .at(-1),
  });
  for (const row of rows) {
    row.freeSlot = wanted.get(hoursKey(row)).find((slot) => !isTaken(slot, busy.get(row.id)));
  }
  return rows.filter(({ freeSlot }) => freeSlot);
}
