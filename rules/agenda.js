import { CORRECTION_WINDOW } from './limits.js';
import { asOf, isOver, isUpcoming } from './matches.js';
import { isAsked } from './series.js';
import { minus } from './time.js';

/**
 * Sorts a user's matches, given earliest first, into Home's lists as they stand at `now`.
 * `matches` are those not yet over, but a series' weeks after its next are `laterWeeks`.
 */
export function agendaOf(given, now) {
  const all = given.map((match) => asOf(match, now));
  const open = all.filter((match) => match.status === 'scheduled' && !isOver(match, now));
  const nextOf = (seriesId) =>
    open.find((match) => match.seriesId === seriesId && isUpcoming(match, now));
  const isLater = (match) => !isAsked(match, now) && match !== nextOf(match.seriesId);

  const since = minus(now, CORRECTION_WINDOW);
  const recent = all.filter(({ startAt }) => startAt >= since);
  const awaitsMyScore = (match) =>
    match.status === 'scheduled' && isOver(match, now) && match.viewer.ledTeamIds.length > 0;
  return {
    matches: open.filter((match) => !isLater(match)),
    laterWeeks: open.filter(isLater),
    lastResult: recent.filter(({ status }) => status === 'completed').at(-1) ?? null,
    awaitingResult: recent.filter(awaitsMyScore),
  };
}
