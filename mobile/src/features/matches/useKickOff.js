import { useEffect, useReducer } from 'react';
import { MATCH_LENGTH } from '#rules/matches.js';
import { DAY, msBetween, plus } from '#rules/time.js';
import { serverNow } from '../../utils/clock';

/** Renders again at a kick-off, a match's end or a proposal's lapse, which no event announces. */
export function useKickOff(matches = [], now = serverNow()) {
  const [, render] = useReducer((renders) => renders + 1, 0);
  const [next] = matches
    .filter(({ status }) => status === 'scheduled')
    .flatMap(({ startAt, move }) => [startAt, move?.startAt, plus(startAt, MATCH_LENGTH)])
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
