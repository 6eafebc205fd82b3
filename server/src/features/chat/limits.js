import { whyTooFast, whyWaitForAnswer } from '#rules/chat.js';
import { MINUTE, minus } from '#rules/time.js';
import { enforce } from '../../services/refusal.js';
import { matchesBetween, teamIdsIn } from './queries.js';

/** Whether a team has ever written to the other, challenged it, countered or had a match with it. */
async function hasAnswered(db, conversation, teamId) {
  const { id, channelName } = conversation;
  const challenge = db('challenges')
    .where({ pairKey: channelName })
    .where((any) => any.where({ fromTeamId: teamId }).orWhere('version', '>', 1));
  const message = db('messages').where({ conversationId: id, teamId });
  const match = matchesBetween(db, teamIdsIn(conversation));
  for (const sign of [message, challenge, match]) if (await sign.first('id')) return true;
  return false;
}

/**
 * Refuses a message that would be one too many. Both limits count the stored messages, under the
 * teams' locks, so neither a new challenge nor a second connection starts them afresh.
 */
export async function requireWithinLimits({ db, userId, now }, conversation, teams) {
  const other = teams.find((team) => !team.leaderIds.includes(userId));
  if (other && !(await hasAnswered(db, conversation, other.id))) {
    // They have written nothing, so every message so far is this side's.
    enforce(whyWaitForAnswer(conversation.lastSeq));
  }
  const sentAt = await db('messages')
    .where({ conversationId: conversation.id, senderId: userId })
    .where('createdAt', '>', minus(now, MINUTE))
    .orderBy('createdAt')
    .pluck('createdAt');
  enforce(whyTooFast(sentAt, now));
}
