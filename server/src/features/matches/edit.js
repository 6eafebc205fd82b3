import { whyNotEdit } from '#rules/matches.js';
import { enforce } from '../../services/refusal.js';
import { refreshSide } from './announce.js';
import { lockMatch, pickSide } from './lock.js';
import { isOnward, seriesOf, weeksInScope } from './weeks.js';

/** Names the opponent that is not on the app, or takes the name away. Answers stay. */
export async function nameOpponent(work, matchId, { opponentName: awayName, scope }) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader');
  enforce(whyNotEdit(match, work.now));
  if (awayName === undefined) return;
  if (isOnward(match, scope)) await seriesOf(work, match).update({ awayName });
  for (const week of await weeksInScope(work, match, scope)) {
    await work.db('matches').where({ id: week.id }).update({ awayName });
    await refreshSide(work, week, team);
  }
}
