import { whyNotOffer } from '#rules/bookings.js';
import { memoize } from '#rules/memoize.js';
import { closingOf, covers, gridDateOf, slotsOfDay } from '#rules/slots.js';
import { prepared } from '../../db/prepared.js';

// Thousands of grounds share a hundred or so patterns of hours, so grids are made per pattern.

const HOURS = ['openTime', 'closeTime', 'slotMinutes'];
const KEY_SQL = '"openTime" || "closeTime" || "slotMinutes"';
const keyOf = ({ openTime, closeTime, slotMinutes }) => openTime + closeTime + slotMinutes;

const allPatterns = prepared((db) => db('grounds').distinct(HOURS));

const wholeDay = memoize((date, openTime, slotMinutes, zone) =>
  slotsOfDay({ openTime, closeTime: openTime, slotMinutes }, date, zone),
);

/** `slotsOfDay`, for many hours at once: grids that open alike differ only in where they stop. */
function gridOf(hours, date, zone) {
  const closes = closingOf(hours, date, zone);
  const slots = wholeDay(date, hours.openTime, hours.slotMinutes, zone);
  return slots.slice(0, slots.findLastIndex(({ endAt }) => endAt <= closes) + 1);
}

/** The slots on offer for a date, or under way at an `instant`. Null if no ground has any. */
export async function wantedSlots(db, { date, instant }, { zone, now }) {
  const isOfferedAt = memoize((startAt) => !whyNotOffer({ startAt }, now));
  const isOffered = (slot) => isOfferedAt(slot.startAt);
  function slotsFor(hours) {
    const day = instant ? gridDateOf(hours, instant, zone) : date;
    const grid = gridOf(hours, day, zone);
    const slots = instant ? grid.filter((slot) => covers(slot, instant)) : grid;
    return slots.slice(slots.findIndex(isOffered), slots.findLastIndex(isOffered) + 1);
  }
  const patterns = (await allPatterns(db)).map((hours) => [keyOf(hours), slotsFor(hours)]);
  const byKey = new Map(patterns.filter(([, slots]) => slots.length > 0));
  if (byKey.size === 0) return null;

  const grids = [...byKey.values()];
  return {
    startAt: grids.map((slots) => slots[0].startAt).sort()[0],
    endAt: grids
      .map((slots) => slots.at(-1).endAt)
      .sort()
      .at(-1),
    // A ground's hours may have changed since the patterns were read.
    at: (ground) => byKey.get(ground.pattern) ?? [],
    /** Narrows a query of grounds to those that have any, and selects what `at` needs. */
    narrow(grounds) {
      if (byKey.size < patterns.length) grounds.whereIn(db.raw(KEY_SQL), [...byKey.keys()]);
      return grounds.select({ pattern: db.raw(KEY_SQL) });
    },
  };
}
