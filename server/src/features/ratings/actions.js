import { randomUUID } from 'node:crypto';
import { RATING_SCORES, whyNotRate } from '#rules/ratings.js';
import { opponentIdOf } from '#rules/sides.js';
import { enforce } from '../../services/refusal.js';
import { lockMatch, pickSide } from '../matches/lock.js';

/** A leader rates the opponent. The totals on the team move in the same transaction. */
export async function rateOpponent(work, matchId, { level, teamId }) {
  const { db, now } = work;
  const { match, teams } = await lockMatch(work, matchId);
  const rater = pickSide(work, teams, 'leader', teamId);
  const hasRated = Boolean(await db('ratings').where({ matchId, raterTeamId: rater.id }).first());
  enforce(whyNotRate({ match, hasRated, now }));

  const rated = teams.find((team) => team.id === opponentIdOf(match, rater.id));
  const id = randomUUID();
  await db('ratings').insert({
    id,
    matchId,
    raterTeamId: rater.id,
    ratedTeamId: rated.id,
    level,
    createdAt: now,
  });
  await db('teams')
    .where({ id: rated.id })
    .increment({ ratingsCount: 1, ratingsTotal: RATING_SCORES[level] });
  work.changed(rater.memberIds, 'match', matchId);
  work.changed(rated.memberIds, 'team', rated.id);
  return id;
}
