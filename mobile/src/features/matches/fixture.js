import { isUpcoming } from '#rules/matches.js';

export const PHASES = {
  scheduled: { icon: 'calendar-check', tone: 'info' },
  awaitingScore: { icon: 'scoreboard-outline', tone: 'warning' },
  completed: { icon: 'flag-checkered', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'error' },
};

export const ANSWER_LOOKS = {
  yes: { icon: 'check-circle', tone: 'success' },
  maybe: { icon: 'help-circle', tone: 'warning' },
  no: { icon: 'close-circle', tone: 'error' },
  none: { icon: 'clock-outline', tone: 'neutral' },
};

/** The status as people read it: a scheduled match that has kicked off awaits its score. */
export const phaseOf = (match, now) =>
  match.status === 'scheduled' && !isUpcoming(match, now) ? 'awaitingScore' : match.status;

/** Both sides as `{team, score}`, home first unless `firstTeamId` is the away team. */
export function sidesOf(match, firstTeamId) {
  const home = { team: match.homeTeam, score: match.homeScore };
  const away = { team: match.awayTeam, score: match.awayScore };
  return firstTeamId === match.awayTeamId ? [away, home] : [home, away];
}

export const teamOf = (match, teamId) => sidesOf(match, teamId)[0].team;

/** "4 of 5 available", or "6 available" once past the minimum. */
export const countText = (t, { minimum }, yesCount) =>
  t(yesCount > minimum ? 'matches.meter.over' : 'matches.meter.count', { yesCount, minimum });
