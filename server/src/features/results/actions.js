import { isNotPlayed, reportsFor, resultOf, saySame, whyNotReport } from '#rules/results.js';
import { enforce } from '../../services/refusal.js';
import { everyoneIn } from '../access/members.js';
import { lockMatch, pickSide } from '../matches/lock.js';
import { reportsOf } from '../matches/reports.js';
import { withdrawRatings } from '../ratings/actions.js';
import { announceReport } from './announce.js';

/** The first result completes the match. `scoredBy` is whoever gave the score that stands. */
export async function storeResult(work, match, teams, result) {
  const { db, userId, now } = work;
  const authorship = !saySame(match, result) && {
    scoredBy: result.homeScore === null ? null : userId,
    correctedAt: match.resultState ? now : null,
  };
  await db('matches')
    .where({ id: match.id })
    .update({
      ...result,
      ...authorship,
      status: 'completed',
      completedAt: match.completedAt ?? now,
    });
  if (isNotPlayed(result)) await withdrawRatings(work, match.id, teams);
}

/** Sets the report of the user's own side, and never the other's. */
export async function reportResult(work, matchId, input) {
  const { db, userId, now } = work;
  const { homeScore = null, awayScore = null } = input;
  const { match, teams } = await lockMatch(work, matchId);
  const { id: teamId } = pickSide(work, teams, 'leader', input.teamId);
  match.reports = await reportsOf(db, match);
  const { ours, theirs } = reportsFor(match, teamId);
  const reason = homeScore === null ? input.reason : null;
  const report = { matchId, teamId, homeScore, awayScore, reason, userId, reportedAt: now };

  const isRepeat = saySame(ours, report);
  // The retry of a confirmation whose reply was lost.
  if (isRepeat && match.resultState === 'agreed') return;
  enforce(whyNotReport({ match, teamId, userId, now }));
  if (isRepeat && ours.reason === reason) return;

  await db('result_reports').insert(report).onConflict(['matchId', 'teamId']).merge();
  work.changed(everyoneIn(teams), 'match', matchId);
  if (isRepeat) return;
  const result = resultOf(match, theirs ? [report, theirs] : [report], now);
  await storeResult(work, match, teams, result);
  await announceReport(work, { match, teams, report, result });
}
