import { problem } from './problems.js';
import { DAY, plus } from './time.js';

export const RATING_SCORES = { easy: 1, normal: 2, hard: 3 };
export const RATING_LEVELS = Object.keys(RATING_SCORES);
export const RATING_WINDOW = 7 * DAY;

export function whyNotRate({ match, hasRated, now }) {
  if (match.status !== 'completed') return problem('match_not_completed');
  if (hasRated) return problem('already_rated');
  const isLate = now > plus(match.completedAt, RATING_WINDOW);
  return isLate ? problem('rating_closed', { days: RATING_WINDOW / DAY }) : null;
}
