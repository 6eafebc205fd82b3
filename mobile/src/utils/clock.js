import { useEffect, useReducer } from 'react';
import moment from 'moment-timezone/moment-timezone.js';
import { SECOND, toInstant } from '#rules/time.js';

// The deployment decides both the time and the zone, whatever the phone is set to.
let config = { timeZone: 'UTC' };
let offset = 0;

moment.tz.add('UTC|UTC|0|0|');

/** Takes the zone and the time from `/config`, unless this copy of it has been taken already. */
export function setClock(latest) {
  if (latest === config) return;
  if (latest.timeZone !== config.timeZone) moment.tz.add(latest.zoneData);
  config = latest;
  offset = latest.clockOffset;
}

/**
 * Keeps in step when either clock is changed. The server stamped a reply with `serverTime` at some
 * moment since `sentAt`, so the offset moves only as far as that proves, and a slow reply does no harm.
 */
export function syncClock(serverTime, sentAt) {
  const stamp = Date.parse(serverTime);
  if (stamp) offset = Math.max(Math.min(offset, stamp - sentAt), stamp - Date.now());
}

export const getZone = () => config.timeZone;

/** The server's time, as an instant that the rules take for `now`. */
export const serverNow = () => toInstant(Date.now() + offset);

/** `serverNow()`, with a render every so often so that deadlines pass on screen. */
export function useNow(every = 30 * SECOND) {
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, every);
    return () => clearInterval(timer);
  }, [every]);
  return serverNow();
}
