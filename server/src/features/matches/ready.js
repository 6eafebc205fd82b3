import { whyFrozen } from '#rules/matches.js';
import { isReady, losesReady, whyNotReady } from '#rules/ready.js';
import { opponentIdOf, sideFields } from '#rules/sides.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { prepared } from '../../db/prepared.js';
import { enforce } from '../../services/refusal.js';
import { yesCountOf } from '../access/matches.js';
import { everyoneIn, readTeam } from '../access/members.js';
import { holdersOf, notify } from '../notices/notify.js';
import { record } from './history.js';
import { aboutMatch, lockMatch, pickSide } from './lock.js';

const yesAnswers = prepared((db, { matchId, teamId }) => yesCountOf(db, matchId, teamId));

/** Call with the team locked. In the statement that took the lock, the count would be stale. */
export async function countSide(work, match, team) {
  const [{ count }] = await yesAnswers(work.db, { matchId: match.id, teamId: team.id });
  return { yesCount: count, minimum: MINIMUM_PLAYERS[match.sport] };
}

/** Stores a side's ready with the `event` behind it, and tells the other side's leaders. */
async function storeReady(work, match, team, ready, event) {
  await work
    .db('matches')
    .where({ id: match.id })
    .update(sideFields(match, team.id, { ready }));
  await record(work, match, team, event);
  const opponentId = opponentIdOf(match, team.id);
  if (!opponentId) return;
  const opponent = await readTeam(work.db, opponentId);
  await notify(work, opponent.leaderIds, {
    type: ready ? 'opponent_ready' : 'opponent_not_ready',
    topic: `ready ${match.id} ${team.id}`,
    ...aboutMatch(match, opponent.id),
  });
}

async function setReady(work, matchId, teamId, ready) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader', teamId);
  const { yesCount } = await countSide(work, match, team);
  enforce(ready ? whyNotReady({ match, yesCount, now: work.now }) : whyFrozen(match, work.now));
  if (isReady(match, team.id) === ready) return;
  const type = ready ? 'ready_marked' : 'ready_taken_back';
  await storeReady(work, match, team, ready, { type, yesCount });
  work.changed(everyoneIn(teams), 'match', match.id);
}

export const markReady = (work, id, { teamId }) => setReady(work, id, teamId, true);
export const takeReadyBack = (work, id, { teamId }) => setReady(work, id, teamId, false);

// Each leader holds one notice about each player's yes, the latest, however often it flips.
const yesTopic = (match, team, playerId) => `yes ${match.id} ${team.id} ${playerId}`;

/**
 * The one recount: whatever takes a yes from a side calls this, in the same transaction and with
 * the team locked. `cause` is no, maybe, left, removed or switched.
 */
export async function recount(work, match, team, { playerId, cause }) {
  const count = await countSide(work, match, team);
  const { yesCount } = count;
  const notice = { playerId, ...aboutMatch(match, team.id, { cause, ...count }) };
  if (losesReady({ match, teamId: team.id, yesCount })) {
    const topic = `cleared ${match.id} ${team.id} ${playerId}`;
    await notify(work, team.leaderIds, { ...notice, type: 'ready_cleared', topic, toActor: true });
    const event = { type: 'ready_cleared', userId: playerId, cause, yesCount };
    await storeReady(work, match, team, false, event);
  } else {
    const topic = yesTopic(match, team, playerId);
    // A leader whose own yes it was hears instead who answered for them.
    const others = team.leaderIds.filter((id) => id !== playerId);
    await notify(work, others, { ...notice, type: 'yes_dropped', topic });
  }
}

/** A new yes is news if it makes up the minimum, or if the leaders heard that it had dropped. */
export async function welcomeYes(work, match, team, playerId) {
  const count = await countSide(work, match, team);
  const topic = yesTopic(match, team, playerId);
  const notice = { playerId, topic, ...aboutMatch(match, team.id, count) };
  if (count.yesCount === count.minimum) {
    await notify(work, team.leaderIds, { ...notice, type: 'minimum_reached' });
  } else {
    const told = (await holdersOf(work, topic)).filter((id) => team.leaderIds.includes(id));
    await notify(work, told, { ...notice, type: 'yes_restored' });
  }
}
