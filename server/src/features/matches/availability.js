import { whyFrozen } from '#rules/matches.js';
import { enforce } from '../../services/refusal.js';
import { everyoneIn } from '../access/members.js';
import { lockMatch, pickSide } from './lock.js';
import { recount, welcomeYes } from './ready.js';

/** A player answers for themselves. A member of both teams stays on the side that they picked. */
export async function answer(work, matchId, { state, note = null, teamId }) {
  const { db, userId } = work;
  const { match, teams } = await lockMatch(work, matchId);
  const before = await db('availability').where({ matchId, userId }).first();
  const team = pickSide(work, teams, 'member', teamId ?? before?.teamId);
  enforce(whyFrozen(match, work.now));

  const switched = before && before.teamId !== team.id;
  if (before?.state === state && before.note === note && !switched) return;
  await db('availability')
    .insert({ matchId, userId, teamId: team.id, state, note, updatedAt: work.now })
    .onConflict(['matchId', 'userId'])
    .merge();

  if (before?.state === 'yes' && (switched || state !== 'yes')) {
    const formerSide = teams.find(({ id }) => id === before.teamId);
    const cause = switched ? 'switched' : state;
    await recount(work, match, formerSide, { playerId: userId, cause });
  }
  if (state === 'yes' && (switched || before?.state !== 'yes'))
    await welcomeYes(work, match, team, userId);
  work.changed(everyoneIn(teams), 'match', matchId);
}
