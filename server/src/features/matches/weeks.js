import { isWeekly } from '#rules/series.js';
import { upcomingMatchesOf } from '../access/matches.js';

/** Whether a change reaches past this one match, to the later weeks and the series itself. */
export const isOnward = (match, scope) => scope === 'following' && isWeekly(match);

/**
 * The matches that a change is for, this one first. A week that is cancelled, or agreed with an
 * opponent, is never among the rest.
 */
export async function weeksInScope(work, match, scope) {
  if (!isOnward(match, scope)) return [match];
  const later = await upcomingMatchesOf(work, match.homeTeamId)
    .where({ seriesId: match.seriesId, awayTeamId: null })
    .where('week', '>', match.week);
  return [match, ...later.sort((a, b) => a.week - b.week)];
}

/** The row that says what the weeks not yet made will be like. */
export const seriesOf = ({ db }, match) => db('series').where({ id: match.seriesId });
