import { useEffect, useReducer } from 'react';
import moment from 'moment-timezone/moment-timezone.js';
import { SECOND, toInstant } from '#rules/time.js';

// The deployment decides both the time and the zone, whatever the phone is set to.
let deployment = { timeZone: 'UTC', clockOffset: 0 };

moment.tz.add('UTC|UTC|0|0|');

export function setClock({ timeZone, zoneData, clockOffset }) {
  if (timeZone !== deployment.timeZone) moment.tz.add(zoneData);
  deployment = { timeZone, clockOffset };
}

export const getZone = () => deployment.timeZone;

/** The server's time, as an instant that the rules take for `now`. */
export const serverNow = () => toInstant(Date.now() + deployment.clockOffset);

/** `serverNow()`, with a render every so often so that deadlines pass on screen. */
export function useNow(every = 30 * SECOND) {
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, every);
    return () => clearInterval(timer);
  }, [every]);
  return serverNow();
}
