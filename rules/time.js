// The build without the zone table: the server loads the table, and the app gets its one zone.
import moment from 'moment-timezone/moment-timezone.js';
import { memoize } from './memoize.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// An instant is always a full ISO 8601 string in UTC, so `<` and `>` order two of them.
export const toInstant = (value) => new Date(value).toISOString();
export const plus = (instant, ms) => toInstant(Date.parse(instant) + ms);
export const minus = (instant, ms) => plus(instant, -ms);
export const msBetween = (from, to) => Date.parse(to) - Date.parse(from);

/** An instant, or the start of a `YYYY-MM-DD`, as the zone's clocks show it. */
export const inZone = (when, zone) =>
  // Moment takes several times as long to read an instant's text itself.
  moment.tz(typeof when === 'string' && when.endsWith('Z') ? Date.parse(when) : when, zone);

/** The instant at which the zone's clocks show this `YYYY-MM-DD` and `HH:mm`. */
export const fromWallClock = (date, time, zone) =>
  moment.tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', zone).toISOString();

export function toWallClock(instant, zone) {
  // Moment takes several times as long to write the text itself.
  const shown = plus(instant, inZone(instant, zone).utcOffset() * MINUTE);
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/** The end of a wait that began at `since`, rounded up to the minute, or null once it is over. */
export function waitEndsAt(since, wait, now) {
  if (!since || plus(since, wait) <= now) return null;
  return toInstant(Math.ceil((Date.parse(since) + wait) / MINUTE) * MINUTE);
}

export const addDays = (date, days) => plus(date, days * DAY).slice(0, 10);

/** The first instant at which the zone's clocks show this time, or jump past it. */
export const whenClocksReach = memoize((date, time, zone) => {
  const clocks = moment.tz.zone(zone);
  const shown = Date.parse(`${date}T${time}Z`);
  const offset = clocks.parse(shown);
  const instant = shown + offset * MINUTE;
  const isSkipped = clocks.utcOffset(instant) !== offset;
  return toInstant(isSkipped ? clocks.untils.filter((change) => change <= instant).pop() : instant);
});
