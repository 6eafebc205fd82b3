import { keepsTurn } from '#rules/squads.js';

/** Stores an answer over the one `before` it, if any, and gives it its turn. It tells nobody. */
export async function storeAnswer({ db, now }, match, before, after) {
  const last = db('availability').where({ matchId: match.id }).max('turn');
  const turn = keepsTurn(before, after, match, now)
    ? before.turn
    : db.raw('coalesce(?, 0) + 1', [last]);
  const paid = before?.teamId === after.teamId && Boolean(before.paid);
  await db('availability')
    .insert({ ...after, matchId: match.id, turn, paid, earlierState: null, updatedAt: now })
    .onConflict(['matchId', 'userId'])
    .merge();
}
