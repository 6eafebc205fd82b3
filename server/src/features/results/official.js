import { everyoneIn, playersOf } from '../access/members.js';
import { notifyEach, retractLike } from '../notices/notify.js';
import { withdrawRatings } from '../ratings/actions.js';
import { storeResult } from './actions.js';
import { aboutScore } from './announce.js';

// A fixture's score is its organiser's word: final at once, and no team's report.

export const officialResult = ({ now }, { homeScore, awayScore }) => ({
  homeScore,
  awayScore,
  resultState: 'agreed',
  finalAt: now,
});

/** Each player keeps one notice of their team's results in a tournament: the latest. */
export async function storeOfficialResult(work, match, teams, score) {
  await storeResult(work, match, teams, officialResult(work, score));
  const type = match.resultState ? 'result_corrected' : 'result_entered';
  const notices = teams.map((team) => [
    playersOf(team),
    { type, topic: `report ${match.tournamentId} ${team.id}`, ...aboutScore(match, team, score) },
  ]);
  await notifyEach(work, notices);
  work.changed(everyoneIn(teams), 'match', match.id);
}

const NO_RESULT = {
  ...{ status: 'scheduled', homeScore: null, awayScore: null, resultState: null, scoredBy: null },
  ...{ finalAt: null, completedAt: null, correctedAt: null },
};

/** Gives the match as it now stands. */
export async function clearOfficialResult(work, match, teams) {
  await work
    .db('matches')
    .where({ id: match.id })
    .update({ ...NO_RESULT, nextCheckAt: work.now });
  await withdrawRatings(work, match.id, teams);
  await retractLike(work, (like) =>
    like
      .whereIn('userId', everyoneIn(teams))
      .where({ matchId: match.id })
      .whereIn('type', ['result_entered', 'result_corrected']),
  );
  work.changed(everyoneIn(teams), 'match', match.id);
  return { ...match, ...NO_RESULT };
}
