import { CORRECTION_WINDOW, MIN_RATINGS } from './limits.js';
import { problem } from './problems.js';
import { DAY, plus } from './time.js';

/** Answers and ready can change only while this holds: they freeze at kick-off. */
export const isUpcoming = (match, now) => match.status === 'scheduled' && now < match.startAt;

export function whyFrozen(match, now) {
  if (match.status === 'cancelled') return problem('match_cancelled');
  return isUpcoming(match, now) ? null : problem('match_started');
}

export function whyNotScore(match, now) {
  if (match.status === 'cancelled') return problem('match_cancelled');
  if (now < match.startAt) return problem('match_not_started');
  if (match.completedAt && now > plus(match.completedAt, CORRECTION_WINDOW)) {
    return problem('score_final', { days: CORRECTION_WINDOW / DAY });
  }
  return null;
}

export const whyNotCancel = (match) =>
  match.status === 'scheduled' ? null : problem(`match_${match.status}`);

/** 'won', 'drawn' or 'lost', for one team of a completed match. */
export function outcomeFor(match, teamId) {
  if (match.homeScore === match.awayScore) return 'drawn';
  return match.homeScore > match.awayScore === (teamId === match.homeTeamId) ? 'won' : 'lost';
}

/** The mean of the ratings received, from 1 Easy to 3 Hard. Null until there are enough to show. */
export const fairPlayScore = ({ ratingsTotal, ratingsCount }) =>
  ratingsCount < MIN_RATINGS ? null : ratingsTotal / ratingsCount;
