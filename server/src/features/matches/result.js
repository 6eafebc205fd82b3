import { asOf, whyNotScore } from '#rules/matches.js';
import { enforce } from '../../services/refusal.js';
import { announce, leadersOf } from './announce.js';
import { lockMatch, requireSide } from './lock.js';

/** The first score completes the match. A later one corrects it. */
export async function enterResult(work, matchId, { homeScore, awayScore }) {
  const { match, teams } = await lockMatch(work, matchId);
  requireSide(work, teams, 'leader');
  enforce(whyNotScore(asOf(match, work.now), work.now));
  if (match.homeScore === homeScore && match.awayScore === awayScore) return;

  const correcting = match.homeScore !== null;
  await work
    .db('matches')
    .where({ id: matchId })
    .update({
      homeScore,
      awayScore,
      status: 'completed',
      scoredBy: work.userId,
      [correcting ? 'correctedAt' : 'completedAt']: work.now,
    });
  const type = correcting ? 'result_corrected' : 'result_entered';
  await announce(work, match, teams, type, leadersOf);
}
