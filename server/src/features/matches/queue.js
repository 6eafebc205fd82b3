import { isName } from '#rules/names.js';
import { queueOf } from '#rules/squads.js';
import { prepared } from '../../db/prepared.js';
import { notifyEach } from '../notices/notify.js';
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

/** Nothing reaches a player who is only a name, so the leaders are asked to pass it on. */
function tell(work, match, team, type, were, are) {
  const moved = were.filter(({ userId }) => are.some((each) => each.userId === userId));
  const readerIds = moved
    .filter(({ userId, standIn }) => standIn || team.memberIds.includes(userId))
    .map(({ userId }) => userId);
  const names = team.members.filter(
    (member) => isName(member) && moved.some(({ userId }) => userId === member.userId),
  );
  const topic = `place ${match.id}`;
  const about = aboutMatch(match, team.id);
  return notifyEach(work, [
    [readerIds, { type, topic, ...about }],
    ...names.map(({ userId: playerId }) => [
      team.leaderIds,
      { type: `name_${type}`, topic: `${topic} ${playerId}`, playerId, evenIfTold: true, ...about },
    ]),
  ]);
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
