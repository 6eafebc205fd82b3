import { problem } from './problems.js';
import { MAX_TOURNAMENT_TEAMS, tournamentStatus, whyNotChangeTournament } from './tournaments.js';

// An entry is a side's standing in a tournament. Its status is one of:
//   added      listed by the organiser: a bare name, or a team whose leaders have yet to answer
//   accepted   listed, with both the organiser's and a leader's word
//   requested  a leader has asked, and the organiser has yet to answer
//   withdrawn  ended by the team
//   removed    ended by the organiser, as is a request that was declined

export const LISTED_STATUSES = ['added', 'accepted'];
export const LIVE_STATUSES = [...LISTED_STATUSES, 'requested'];

// Each of these takes a missing entry too.
export const isListed = (entry) => LISTED_STATUSES.includes(entry?.status);
export const isLive = (entry) => LIVE_STATUSES.includes(entry?.status);
export const isAccepted = (entry) => entry?.status === 'accepted';
export const isRequested = (entry) => entry?.status === 'requested';

export function whyNotEligible(tournament, team) {
  if (team.hiddenAt) return problem('team_hidden');
  if (team.archivedAt) return problem('team_archived');
  return team.sport === tournament.sport ? null : problem('wrong_sport');
}

export const whyNotListMore = (entries) =>
  entries.filter(isListed).length >= MAX_TOURNAMENT_TEAMS
    ? problem('tournament_full', { max: MAX_TOURNAMENT_TEAMS })
    : null;

/** Only its own leaders bring back a team that withdrew. */
export const whyNotAddAgain = (entry) =>
  entry?.status === 'withdrawn' ? problem('team_withdrew') : null;

export const whyEntriesClosed = (tournament, today) =>
  whyNotChangeTournament(tournament) ??
  (tournamentStatus(tournament, today) === 'completed' ? problem('entries_closed') : null);

export function whyNotAskToEnter({ tournament, entries, today }) {
  const isSwamped = entries.filter(isRequested).length >= MAX_TOURNAMENT_TEAMS;
  return (
    whyEntriesClosed(tournament, today) ??
    whyNotListMore(entries) ??
    (isSwamped ? problem('too_many_entry_requests') : null)
  );
}

export const whyNotApprove = (entry) =>
  isRequested(entry) ? null : (whyNotAddAgain(entry) ?? problem('entry_not_requested'));

export const whyNotRemoveEntry = (entry) => (entry.won ? problem('winner_stays') : null);
