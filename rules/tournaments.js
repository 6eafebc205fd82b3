import { MAX_TOURNAMENT_DAYS, MAX_UNFINISHED_TOURNAMENTS } from './limits.js';
import { problem } from './problems.js';
import { DAY, addDays, msBetween } from './time.js';

export const TOURNAMENT_STATUSES = ['upcoming', 'ongoing', 'completed'];
export const MAX_TOURNAMENT_TEAMS = 128;

/** `today` is the date in the deployment's zone. */
export function tournamentStatus({ startDate, endDate }, today) {
  if (today < startDate) return 'upcoming';
  return today <= endDate ? 'ongoing' : 'completed';
}

export function whyNotDates({ startDate, endDate }) {
  if (endDate < startDate) return problem('ends_before_start');
  return msBetween(startDate, endDate) > MAX_TOURNAMENT_DAYS * DAY
    ? problem('tournament_too_long')
    : null;
}

export const whyNotOrganiseMore = (unfinishedCount) =>
  unfinishedCount >= MAX_UNFINISHED_TOURNAMENTS
    ? problem('too_many_tournaments', { max: MAX_UNFINISHED_TOURNAMENTS })
    : null;

/** Home prefers tournaments that start between these dates: just begun, or within a month. */
export const startingSoon = (today) => ({ from: addDays(today, -3), to: addDays(today, 30) });

export const whyNotSetWinner = (tournament, today) =>
  tournamentStatus(tournament, today) === 'completed' ? null : problem('tournament_not_over');

/** One that was called off stays as it stood, for its teams to look at. */
export const whyNotChangeTournament = ({ cancelledAt }) =>
  cancelledAt ? problem('tournament_cancelled') : null;

export const whyNotCallOff = (tournament, today) =>
  whyNotChangeTournament(tournament) ??
  (tournamentStatus(tournament, today) === 'completed' ? problem('tournament_over') : null);

export const whyNotHoldAt = (ground, sport) =>
  ground.sports.includes(sport) ? null : problem('ground_wrong_sport');
