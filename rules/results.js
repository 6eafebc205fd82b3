import { CORRECTION_WINDOW } from './limits.js';
import { SCORE_WAIT, asOf, whyNotTheirs } from './matches.js';
import { problem } from './problems.js';
import { hasOpponent, teamIdsOf } from './sides.js';
import { DAY, plus } from './time.js';

// Each side holds one report: a score, or no score if it says that the match was not played.

const NO_SCORE = { homeScore: null, awayScore: null };

/** The teams whose leaders may report. The server, Home and Match Detail all ask here. */
export const reportersOf = (match) =>
  hasOpponent(match) && !match.tournamentId ? teamIdsOf(match) : [];

/** Two reports of a match that was not played agree, whatever their reasons. */
export const saySame = (a, b) =>
  Boolean(a && b) && a.homeScore === b.homeScore && a.awayScore === b.awayScore;

export const reportsFor = ({ reports }, teamId) => ({
  ours: reports.find((report) => report.teamId === teamId),
  theirs: reports.find((report) => report.teamId !== teamId),
});

export const isNotPlayed = ({ resultState, homeScore }) =>
  Boolean(resultState) && resultState !== 'disputed' && homeScore === null;

/** Why `userId`, a leader of `teamId`, cannot give or change its report. `match` has its `reports`. */
export function whyNotReport({ match, teamId, userId, now }) {
  const { status, resultState, completedAt } = asOf(match, now);
  const { ours, theirs } = reportsFor(match, teamId);
  const days = CORRECTION_WINDOW / DAY;
  if (match.tournamentId) return whyNotTheirs(match);
  if (status === 'cancelled') return problem('match_cancelled');
  if (!reportersOf(match).includes(teamId)) return problem('no_score_needed');
  if (now < match.startAt) return problem('match_not_started');
  if (status === 'completed' && !resultState) {
    return problem('match_closed', { days: SCORE_WAIT / DAY });
  }
  if (resultState === 'agreed') return problem('score_final');
  // Or someone who leads both teams could make a result final alone.
  if (theirs?.userId === userId) return problem('reported_for_other_side');
  // Each change gives the other side its days afresh, so changes have to end.
  const isLate = ours && !theirs && now > plus(completedAt, CORRECTION_WINDOW);
  return isLate ? problem('report_fixed', { days }) : null;
}

/** What `reports` make of a match, when one of them has just been given or changed. */
export function resultOf(match, reports, now) {
  const [{ homeScore, awayScore }] = reports;
  const answered = { homeScore, awayScore, awaitedTeamId: null };
  if (reports.length > 1) {
    return saySame(...reports)
      ? { ...answered, resultState: 'agreed', finalAt: now }
      : { ...answered, ...NO_SCORE, resultState: 'disputed', finalAt: null };
  }
  const awaitedTeamId = reportersOf(match).find((id) => id !== reports[0].teamId) ?? null;
  const from = awaitedTeamId ? now : (match.completedAt ?? now);
  const finalAt = plus(from, CORRECTION_WINDOW);
  return { homeScore, awayScore, awaitedTeamId, resultState: 'reported', finalAt };
}
