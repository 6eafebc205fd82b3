import { MIN_RATINGS, SCHEDULING_HORIZON } from './limits.js';
import { problem } from './problems.js';
import { hasOpponent, isOwnMatch } from './sides.js';
import { DAY, HOUR, plus } from './time.js';

/** How long after kick-off a match counts as over. */
export const MATCH_LENGTH = 2 * HOUR;
/** How long after kick-off a first report is taken. */
export const SCORE_WAIT = 30 * DAY;

/** Which weeks of a series a change is for. */
export const SCOPES = ['this', 'following'];

export const isOver = (match, now) => now >= plus(match.startAt, MATCH_LENGTH);

/** When a match completes with no score: once it is over, or later if it could have one. */
export const completesAt = (match) =>
  plus(match.startAt, hasOpponent(match) ? SCORE_WAIT : MATCH_LENGTH);

/** The match as the clock has left it, whether or not a job has stored that yet. */
export function asOf(match, now) {
  if (match.resultState === 'reported' && match.finalAt < now) {
    return { ...match, resultState: 'agreed', awaitedTeamId: null };
  }
  const completedAt = match.status === 'scheduled' && completesAt(match);
  return completedAt && completedAt <= now ? { ...match, status: 'completed', completedAt } : match;
}

export function whyNotStartAt(startAt, now) {
  if (startAt <= now) return problem('time_passed');
  return startAt > plus(now, SCHEDULING_HORIZON) ? problem('too_far_ahead_for_match') : null;
}

/** Answers and ready can change only while this holds: they freeze at kick-off. */
export const isUpcoming = (match, now) => match.status === 'scheduled' && now < match.startAt;

export function whyFrozen(match, now) {
  if (match.status === 'cancelled') return problem('match_cancelled');
  return isUpcoming(match, now) ? null : problem('match_started');
}

/** Its teams cannot move, cancel, rename or score the match of a tournament's fixture. */
export const whyNotTheirs = (match) => (match.tournamentId ? problem('organiser_decides') : null);

export function whyNotCancel(match, now) {
  if (match.tournamentId) return whyNotTheirs(match);
  const { status } = asOf(match, now);
  if (status !== 'scheduled') return problem(`match_${status}`);
  if (now < match.startAt) return null;
  return problem(hasOpponent(match) ? 'report_not_played' : 'match_started');
}

/** The time, place and opponent of a match between two teams are agreed between them. */
export const whyNotEdit = (match, now) =>
  whyNotTheirs(match) ??
  (isOwnMatch(match) ? whyFrozen(match, now) : problem('agreed_with_opponent'));

/** 'won', 'drawn' or 'lost', for one team of a completed match. */
export function outcomeFor(match, teamId) {
  if (match.homeScore === match.awayScore) return 'drawn';
  return match.homeScore > match.awayScore === (teamId === match.homeTeamId) ? 'won' : 'lost';
}

/** The mean of the ratings received, from 1 Easy to 3 Hard. Null until there are enough to show. */
export const fairPlayScore = ({ ratingsTotal, ratingsCount }) =>
  ratingsCount < MIN_RATINGS ? null : ratingsTotal / ratingsCount;
