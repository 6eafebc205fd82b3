import { useEffect, useReducer } from 'react';
import { isUpcoming } from '#rules/matches.js';
import { DAY, msBetween } from '#rules/time.js';
import { serverNow } from '../../utils/clock';

/** Renders again when the next of `matches` kicks off, of which the server sends no word. */
export function useKickOff(matches = [], now = serverNow()) {
  const [, render] = useReducer((renders) => renders + 1, 0);
  const next = matches.find((match) => isUpcoming(match, now));
  useEffect(() => {
    if (!next) return;
    // A timer of several weeks overflows, and fires at once.
    const timer = setTimeout(render, Math.min(msBetween(serverNow(), next.startAt), DAY));
    return () => clearTimeout(timer);
  });
  return now;
}
