import { randomUUID } from 'node:crypto';
import { whyNotCancel, whyNotScore } from '#rules/matches.js';
import { nextCheckAt } from '#rules/reminders.js';
import { teamIdsOf } from '#rules/sides.js';
import { enforce } from '../../services/refusal.js';
import { readTeam } from '../access/members.js';
import { announce, leadersOf } from './announce.js';
import { lockMatch, requireSide } from './lock.js';
import { upcomingMatchesOf } from './squad-changes.js';

/**
 * Makes every match, whatever it comes from, and asks the squads. A side is a locked team or
 * `{name}`, and `away` may be left out. `terms` are the match's own columns, such as `startAt`.
 */
export async function createMatch(work, { home, away }, terms) {
  const teams = [home, away].filter((side) => side?.id);
  const nameOnly = (side) => (side && !side.id ? side.name : null);
  const match = {
    ...terms,
    id: randomUUID(),
    homeTeamId: home.id ?? null,
    awayTeamId: away?.id ?? null,
    homeName: nameOnly(home),
    awayName: nameOnly(away),
    sport: teams[0].sport,
    status: 'scheduled',
    homeReady: false,
    awayReady: false,
    nextCheckAt: nextCheckAt(terms.startAt, work.now),
    createdAt: work.now,
  };
  await work.db('matches').insert(match);
  await announce(work, match, teams, 'match_scheduled');
  return match;
}

/** The first score completes the match. A later one corrects it. */
export async function enterResult(work, matchId, { homeScore, awayScore }) {
  const { match, teams } = await lockMatch(work, matchId);
  requireSide(work, teams, 'leader');
  enforce(whyNotScore(match, work.now));
  if (match.homeScore === homeScore && match.awayScore === awayScore) return;

  const correcting = match.status === 'completed';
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

async function storeCancelled(work, match, teams, cancelReason) {
  await work.db('matches').where({ id: match.id }).update({
    status: 'cancelled',
    homeReady: false,
    awayReady: false,
    cancelledBy: work.userId,
    cancelReason,
  });
  await announce(work, match, teams, 'match_cancelled');
}

export async function cancelMatch(work, matchId, { reason }) {
  const { match, teams } = await lockMatch(work, matchId);
  requireSide(work, teams, 'leader');
  enforce(whyNotCancel(match));
  await storeCancelled(work, match, teams, reason);
  return matchId;
}

/** For a team that is being archived. Its lock alone will do, as every other step needs it too. */
export async function cancelUpcomingMatches(work, teamId) {
  for (const match of await upcomingMatchesOf(work, teamId)) {
    const teams = [];
    for (const id of teamIdsOf(match)) teams.push(await readTeam(work.db, id));
    await storeCancelled(work, match, teams, null);
  }
}
