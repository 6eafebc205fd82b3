import ical, { ICalEvent } from 'ical-generator';
import { HOUR, SECOND } from '#rules/time.js';

const REFRESH_EVERY = HOUR;
const MAX_LINE_BYTES = 75;
const LAST_LINE = 'END:VCALENDAR';

const encoder = new TextEncoder();
// A continued line spends one byte on its leading space.
const room = new Uint8Array(MAX_LINE_BYTES - 1);

/** Breaks a long line between whole characters, which are all that `encodeInto` takes. */
function foldLine(line) {
  const { read } = encoder.encodeInto(line, room);
  return read === line.length ? line : `${line.slice(0, read)}\r\n ${foldLine(line.slice(read))}`;
}

/** The text of a calendar file. Only a feed has a name: a named file is imported as a new calendar. */
export function calendarOf({ t, clock }, events, { isFeed } = {}) {
  const stamp = clock.now();
  const name = t('terms.appName');
  const calendar = ical({
    prodId: { company: name, product: 'Calendar', language: 'EN' },
    method: 'PUBLISH',
    ...(isFeed && { name, ttl: REFRESH_EVERY / SECOND }),
  });
  // The events are folded here: the calendar would encode each character apart, doubling a feed's time.
  const body = events.map((event) => new ICalEvent({ stamp, ...event }, calendar)).join('');
  const head = String(calendar).slice(0, -LAST_LINE.length);
  return `${head}${body.split('\r\n').map(foldLine).join('\r\n')}${LAST_LINE}\r\n`;
}
