import { playersOf } from '../access/members.js';
import { aboutMatch } from '../matches/lock.js';
import { notifyEach } from '../notices/notify.js';

/** Who in a team hears what, as `[userIds, type]`. Someone named twice hears only the first. */
function newsFor(team, before, { resultState, awaitedTeamId }) {
  if (resultState === 'reported') {
    return [
      [team.id === awaitedTeamId ? team.leaderIds : [], 'result_to_confirm'],
      [playersOf(team), before ? 'result_corrected' : 'result_entered'],
    ];
  }
  // Players hear when a dispute starts or ends, since only then does the score change for them.
  const concernsPlayers = (before === 'disputed') !== (resultState === 'disputed');
  return [[concernsPlayers ? playersOf(team) : team.leaderIds, `result_${resultState}`]];
}

/** As `aboutMatch`, with the score as that team sees it. */
export function aboutScore(match, team, { homeScore, awayScore }) {
  const scores = [homeScore, awayScore];
  const [scored, conceded] = team.id === match.homeTeamId ? scores : scores.toReversed();
  return aboutMatch(match, team.id, { scored, conceded });
}

/** `match` is as it was before `report`. However often reports change, each person keeps one notice. */
export function announceReport(work, { match, teams, report, result }) {
  const notices = teams.flatMap((team) => {
    const about = aboutScore(match, team, report);
    return newsFor(team, match.resultState, result).map(([userIds, type]) => [
      userIds,
      { type, topic: `report ${match.id}`, ...about },
    ]);
  });
  return notifyEach(work, notices);
}
