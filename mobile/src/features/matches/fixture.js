import { asOf, isOver, isUpcoming } from '#rules/matches.js';
import { isNotPlayed } from '#rules/results.js';
import { hasOpponent, sideOf, sidesOf } from '#rules/sides.js';

export const PHASES = {
  scheduled: { icon: 'calendar-check', tone: 'info' },
  playing: { icon: 'whistle', tone: 'success' },
  awaitingScore: { icon: 'scoreboard-outline', tone: 'warning' },
  completed: { icon: 'flag-checkered', tone: 'success' },
  disputed: { icon: 'scale-balance', tone: 'warning' },
  notPlayed: { icon: 'calendar-remove-outline', tone: 'neutral' },
  noResult: { icon: 'timer-sand', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'error' },
};

export const ANSWER_LOOKS = {
  yes: { icon: 'check-circle', tone: 'success' },
  maybe: { icon: 'help-circle', tone: 'warning' },
  no: { icon: 'close-circle', tone: 'error' },
  none: { icon: 'clock-outline', tone: 'neutral' },
};

/** The status as people read it: a scheduled match is in play from kick-off, then awaits its score. */
export function phaseOf(match, now) {
  const { status } = asOf(match, now);
  if (match.resultState === 'disputed') return 'disputed';
  if (isNotPlayed(match)) return 'notPlayed';
  if (status === 'completed' && match.homeScore === null && hasOpponent(match)) return 'noResult';
  if (status !== 'scheduled' || isUpcoming(match, now)) return status;
  return isOver(match, now) ? 'awaitingScore' : 'playing';
}

export const teamOf = (match, teamId) => sideOf(match, teamId).team;

/** "Kings vs Yaks", or the team's name alone when it has no opponent. */
export function titleOf(t, match) {
  const [first, second] = sidesOf(match).map(({ team }) => team.name);
  return second ? t('matches.fixture', { first, second }) : first;
}

/** "4 of 5 available", or "6 available" once past the minimum. */
export const countText = (t, { minimum }, yesCount) =>
  t(yesCount > minimum ? 'matches.meter.over' : 'matches.meter.count', { yesCount, minimum });
