import { randomUUID } from 'node:crypto';
import { RATING_SCORES, whyNotRate } from '#rules/ratings.js';
import { opponentIdOf } from '#rules/sides.js';
import { enforce } from '../../services/refusal.js';
import { everyoneIn } from '../access/members.js';
import { lockMatch, pickSide, requireSide } from '../matches/lock.js';
import { reportsOf } from '../matches/reports.js';
import { belongedSince } from './queries.js';

/** A leader rates the opponent. The totals on the team move in the same transaction. */
export async function rateOpponent(work, matchId, { level, teamId }) {
  const { db, userId, now } = work;
  const { match, teams } = await lockMatch(work, matchId);
  // Someone who leads both is not asked which, as they may rate for neither.
  const rater = pickSide(work, teams, 'leader', teamId ?? requireSide(work, teams, 'leader')[0].id);
  const rated = teams.find((team) => team.id === opponentIdOf(match, rater.id));
  const hasRated = Boolean(await db('ratings').where({ matchId, raterTeamId: rater.id }).first());
  const isInBothTeams = Boolean(
    rated &&
    (await belongedSince(db, { userId, teamId: rated.id, startAt: match.startAt }).first()),
  );
  match.reports = await reportsOf(db, match);
  enforce(whyNotRate({ match, hasRated, isInBothTeams, now }));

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

/** Takes back the ratings of a match that turns out not to have been played. `teams` are locked. */
export async function withdrawRatings(work, matchId, teams) {
  const { db } = work;
  for (const { id, ratedTeamId, level } of await db('ratings').where({ matchId })) {
    await db('ratings').where({ id }).delete();
    await db('teams')
      .where({ id: ratedTeamId })
      .decrement({ ratingsCount: 1, ratingsTotal: RATING_SCORES[level] });
    work.changed(everyoneIn(teams), 'team', ratedTeamId);
  }
}
