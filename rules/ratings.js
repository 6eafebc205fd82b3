import { problem } from './problems.js';
import { isOwnMatch } from './sides.js';
import { DAY, plus } from './time.js';

export const RATING_SCORES = { easy: 1, normal: 2, hard: 3 };
export const RATING_LEVELS = Object.keys(RATING_SCORES);
export const RATING_WINDOW = 7 * DAY;

/** `match` has its `reports`. A dispute over the score alone bars no rating, or a loser could. */
export function whyNotRate({ match, hasRated, isInBothTeams, now }) {
  if (isOwnMatch(match)) return problem('no_team_to_rate');
  if (isInBothTeams) return problem('in_both_teams');
  if (!match.resultState) return problem('match_not_completed');
  if (match.reports.some(({ played }) => !played)) return problem('match_not_played');
  if (hasRated) return problem('already_rated');
  const isLate = now > plus(match.completedAt, RATING_WINDOW);
  return isLate ? problem('rating_closed', { days: RATING_WINDOW / DAY }) : null;
}
