import { whyFrozen } from '#rules/matches.js';
import { isReady, losesReady, readyField, whyNotReady } from '#rules/ready.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { prepared } from '../../db/prepared.js';
import { enforce } from '../../services/refusal.js';
import { everyoneIn } from '../access/members.js';
import { notify } from '../notices/notify.js';
import { aboutMatch, lockMatch, pickSide } from './lock.js';

// Leaving erases future answers, so every yes for an upcoming match is an active member's.
const yesAnswers = prepared((db, { matchId, teamId }) =>
  db('availability').where({ matchId, teamId, state: 'yes' }).count({ count: '*' }),
);

/** Call with the team locked. In the statement that took the lock, the count would be stale. */
const countYesOf = async (work, match, team) =>
  (await yesAnswers(work.db, { matchId: match.id, teamId: team.id }))[0].count;

const storeReady = (work, match, team, ready) =>
  work
    .db('matches')
    .where({ id: match.id })
    .update({ [readyField(match, team.id)]: ready });

/** A leader marks their side ready, or takes that back. */
export async function setReady(work, matchId, { teamId, ready }) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader', teamId);
  const yesCount = await countYesOf(work, match, team);
  enforce(ready ? whyNotReady({ match, yesCount, now: work.now }) : whyFrozen(match, work.now));
  if (isReady(match, team.id) === ready) return;
  await storeReady(work, match, team, ready);
  work.changed(everyoneIn(teams), 'match', match.id);
}

/**
 * The one recount: whatever takes a yes from a side calls this, in the same transaction and with
 * the team locked. `cause` is no, maybe, left, removed or switched.
 */
export async function recount(work, match, team, { playerId, cause }) {
  const yesCount = await countYesOf(work, match, team);
  if (!losesReady({ match, teamId: team.id, yesCount })) return;
  await storeReady(work, match, team, false);
  await notify(work, team.leaderIds, {
    type: 'ready_cleared',
    toActor: true,
    playerId,
    ...aboutMatch(match, team.id, { cause, yesCount, minimum: MINIMUM_PLAYERS[match.sport] }),
  });
}
