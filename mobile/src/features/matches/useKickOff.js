import { useEffect, useReducer } from 'react';
import { MATCH_LENGTH } from '#rules/matches.js';
import { DAY, msBetween, plus } from '#rules/time.js';
import { serverNow } from '../../utils/clock';

/** Renders again when one of `matches` kicks off or is over, of which the server sends no word. */
export function useKickOff(matches = [], now = serverNow()) {
  const [, render] = useReducer((renders) => renders + 1, 0);
  const [next] = matches
    .filter(({ status }) => status === 'scheduled')
    .flatMap(({ startAt }) => [startAt, plus(startAt, MATCH_LENGTH)])
    .filter((moment) => moment > now)
    .sort();
  useEffect(() => {
    if (!next) return;
    // A timer of several weeks overflows, and fires at once.
    const timer = setTimeout(render, Math.min(msBetween(serverNow(), next), DAY));
    return () => clearTimeout(timer);
  });
  return now;
}
