import { queueOf } from '#rules/squads.js';
import { prepared } from '../../db/prepared.js';
import { notify } from '../notices/notify.js';
import { aboutMatch } from './lock.js';

const yeses = prepared((db, { matchId, teamId }) =>
  db('availability as answer')
    .leftJoin('squads', { 'squads.matchId': 'answer.matchId', 'squads.teamId': 'answer.teamId' })
    .where({ 'answer.matchId': matchId, 'answer.teamId': teamId, state: 'yes' })
    .select('userId', 'state', 'turn', 'standIn', 'maxPlayers'),
);

/** A side's yeses, as those `placed` and those `waiting`. */
export async function readQueue({ db }, match, team) {
  const rows = await yeses(db, { matchId: match.id, teamId: team.id });
  return queueOf(rows, rows[0]?.maxPlayers);
}

function tell(work, match, team, type, were, are) {
  const moved = were
    .filter(({ userId, standIn }) => standIn || team.memberIds.includes(userId))
    .map(({ userId }) => userId)
    .filter((id) => are.some(({ userId }) => userId === id));
  return notify(work, moved, { type, topic: `place ${match.id}`, ...aboutMatch(match, team.id) });
}

/** Makes a `change` to the yeses or the cap of locked teams, and tells whoever it moved in or out. */
export async function tellingPlaces(work, match, teams, change) {
  const queues = new Map();
  for (const team of teams) queues.set(team, await readQueue(work, match, team));
  await change();
  for (const [team, before] of queues) {
    const after = await readQueue(work, match, team);
    await tell(work, match, team, 'place_won', before.waiting, after.placed);
    await tell(work, match, team, 'place_lost', before.placed, after.waiting);
  }
}
