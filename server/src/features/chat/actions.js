import { randomUUID } from 'node:crypto';
import { whyReadOnly } from '#rules/chat.js';
import { inBatches } from '../../db/database.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { withoutBlockers } from '../access/blocks.js';
import { keyOfTeams, lockTeams } from '../access/members.js';
import { requireWithinLimits } from './limits.js';
import { leadersIn, messageAt, messageSentAs, readConversation, teamIdsIn } from './queries.js';

/** Opens the conversation of one team's leaders, or of two teams'. A pair's is reused. */
export const openConversation = (work, teamIds) => openConversations(work, [teamIds]);

/** The same for many, no two of them alike. */
export async function openConversations({ db, now }, lists) {
  const rows = lists.map((teamIds) => {
    const [firstTeamId, secondTeamId = null] = teamIds.toSorted();
    return {
      id: randomUUID(),
      channelName: keyOfTeams(teamIds),
      kind: secondTeamId ? 'challenge' : 'team_leaders',
      firstTeamId,
      secondTeamId,
      lastSeq: 0,
      updatedAt: now,
    };
  });
  for (const batch of inBatches(rows)) {
    await db('conversations').insert(batch).onConflict('channelName').merge(['updatedAt']);
  }
}

const storeRead = ({ db, userId }, conversationId, seq) =>
  db('conversation_reads')
    .insert({ userId, conversationId, seq })
    .onConflict(['userId', 'conversationId'])
    .merge()
    .where('conversation_reads.seq', '<', seq);

/** Stores a message and raises it for today's leaders. Gives the message. */
export async function sendMessage(work, { conversationId, text, clientId = null }) {
  const { db, userId: senderId } = work;
  const teamIds = teamIdsIn(found(await db('conversations').where({ id: conversationId }).first()));
  // The teams' locks put each send before or after a demotion, and the messages in one order.
  const teams = await lockTeams(work, teamIds);
  const side = teams.find((team) => team.leaderIds.includes(senderId)) ?? refuse('not_leader');
  const [earlier] = await messageSentAs(db, { conversationId, senderId, clientId });
  if (earlier) return earlier;

  const conversation = await readConversation(db, conversationId, senderId, work.now);
  enforce(whyReadOnly(conversation, work.now));
  await requireWithinLimits(work, conversation, teams);
  const seq = conversation.lastSeq + 1;
  await db('conversations')
    .where({ id: conversationId })
    .update({ lastSeq: seq, updatedAt: work.now });
  const fields = { senderId, teamId: side.id, text, clientId, createdAt: work.now };
  await db('messages').insert({ id: randomUUID(), conversationId, seq, ...fields });
  await storeRead(work, conversationId, seq);

  const [message] = await messageAt(db, { conversationId, seq });
  const leaderIds = teams.flatMap((team) => team.leaderIds);
  work.emit('message', { userIds: await withoutBlockers(work, leaderIds), message });
  return message;
}

export async function markReadUpTo(work, conversationId, seq) {
  const { lastSeq } = await readConversation(work.db, conversationId, work.userId, work.now);
  await storeRead(work, conversationId, Math.min(seq, lastSeq));
  work.changed([work.userId], 'conversation', conversationId);
}

/** Tells the devices that may hold the messages `where`, such as `{senderId}`, that their text changed. */
export async function announceRewritten(work, where) {
  const { db } = work;
  const conversations = await db('conversations').whereIn(
    'id',
    db('messages').where(where).select('conversationId'),
  );
  const leaders = await leadersIn(db, conversations);
  for (const conversation of conversations) {
    const here = leaders.filter(({ teamId }) => teamIdsIn(conversation).includes(teamId));
    work.changed(
      here.map(({ userId }) => userId),
      'messages',
      conversation.id,
    );
  }
}
