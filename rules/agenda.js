import { CORRECTION_WINDOW } from './limits.js';
import { SCORE_WAIT, asOf, isOver, isUpcoming } from './matches.js';
import { reportersOf } from './results.js';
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
  const iReport = (match) => reportersOf(match).some((id) => match.viewer.ledTeamIds.includes(id));
  const awaitsMyScore = (match) =>
    match.status === 'scheduled' && isOver(match, now) && iReport(match);
  const awaitsMyWord = (match) =>
    match.resultState === 'disputed'
      ? iReport(match) && match.startAt >= minus(now, SCORE_WAIT)
      : match.viewer.ledTeamIds.includes(match.awaitedTeamId);
  return {
    matches: open.filter((match) => !isLater(match)),
    laterWeeks: open.filter(isLater),
    lastResult: recent.filter(({ status }) => status === 'completed').at(-1) ?? null,
    awaitingResult: all.filter(awaitsMyScore),
    awaitingAgreement: all.filter(awaitsMyWord),
  };
}
