import { problem } from './problems.js';
import { isOwnMatch } from './sides.js';
import { DAY, plus } from './time.js';

export const RATING_SCORES = { easy: 1, normal: 2, hard: 3 };
export const RATING_LEVELS = Object.keys(RATING_SCORES);
export const RATING_WINDOW = 7 * DAY;

export function whyNotRate({ match, hasRated, now }) {
  if (isOwnMatch(match)) return problem('no_team_to_rate');
  if (match.status !== 'completed') return problem('match_not_completed');
  if (hasRated) return problem('already_rated');
  const isLate = now > plus(match.completedAt, RATING_WINDOW);
  return isLate ? problem('rating_closed', { days: RATING_WINDOW / DAY }) : null;
}
