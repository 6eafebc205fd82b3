import { OPEN_STATUSES } from '#rules/challenges.js';
import { whyReadOnly } from '#rules/chat.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { anyAmong } from '../../db/among.js';
import { pageOf, rowsForPage } from '../../db/paging.js';
import { prepared } from '../../db/prepared.js';
import { found, refuse } from '../../services/refusal.js';
import { joinBadge, readBadge } from '../access/badges.js';
import { blockedBy } from '../access/blocks.js';
import { keyOfTeams, teamIdsOfUser } from '../access/members.js';

export const teamIdsIn = ({ firstTeamId, secondTeamId }) =>
  [firstTeamId, secondTeamId].filter(Boolean);

export const matchesBetween = (db, teamIds) =>
  db('matches').whereIn('homeTeamId', teamIds).whereIn('awayTeamId', teamIds);

export const leadersIn = (db, conversations) =>
  db('memberships')
    .whereIn('teamId', conversations.flatMap(teamIdsIn))
    .whereIn('role', LEADER_ROLES);

/** The conversations of the teams that a user leads today. */
function conversationsOf(db, userId) {
  const led = teamIdsOfUser(db, userId).whereIn('role', LEADER_ROLES);
  return db('conversations').where(anyAmong(db, ['firstTeamId', 'secondTeamId'], led));
}

const withReads = (conversations, userId) =>
  conversations.leftJoin('conversation_reads as read', (on) =>
    on.on('read.conversationId', 'conversations.id').onVal('read.userId', userId),
  );

/** A subquery for the messages of the outer query's conversation that a user is shown. */
const shownTo = (db, userId) =>
  db('messages as shown')
    .where('shown.conversationId', db.ref('conversations.id'))
    .whereNull('shown.hiddenAt')
    .whereNotIn('shown.senderId', blockedBy(db, userId));

const unreadBy = (db, userId) =>
  shownTo(db, userId).whereRaw('?? > coalesce(??, 0)', ['shown.seq', 'read.seq']);

function described(db, conversations, userId, now) {
  const challenges = () => db('challenges').where({ pairKey: db.ref('conversations.channelName') });
  const matches = () =>
    matchesBetween(db, [db.ref('conversations.firstTeamId'), db.ref('conversations.secondTeamId')]);
  const lastShown = shownTo(db, userId).select('shown.seq').orderBy('shown.seq', 'desc').limit(1);
  const query = withReads(conversations, userId)
    .leftJoin('messages as last', {
      'last.conversationId': 'conversations.id',
      'last.seq': db.raw('?', [lastShown]),
    })
    .leftJoin('users as sender', 'sender.id', 'last.senderId')
    .select('conversations.*', {
      unreadCount: unreadBy(db, userId).count(),
      lastShownSeq: db.raw('coalesce(??, 0)', ['last.seq']),
      lastText: 'last.text',
      lastSenderId: 'last.senderId',
      lastSenderName: 'sender.displayName',
      hasOpenChallenge: challenges()
        .whereIn('status', OPEN_STATUSES)
        .where('proposedAt', '>', now)
        .count(),
      hasScheduledMatch: matches().where('matches.status', 'scheduled').count(),
      lastCompletedAt: matches().max('completedAt'),
      teamGone: db.raw(`case
        when coalesce("first"."archivedAt", "second"."archivedAt") is not null then 'disbanded'
        when coalesce("first"."hiddenAt", "second"."hiddenAt") is not null then 'hidden' end`),
    });
  joinBadge(query, 'first', 'firstTeamId');
  return joinBadge(query, 'second', 'secondTeamId', 'leftJoin');
}

const oneConversation = prepared((db, { id, userId, now }) =>
  described(db, conversationsOf(db, userId), userId, now).where('conversations.id', id),
);

/** Refuses anyone who does not lead one of its teams today. */
export async function readConversation(db, id, userId, now) {
  const [row] = await oneConversation(db, { id, userId, now });
  if (row) return row;
  found(await db('conversations').where({ id }).first('id'));
  return refuse('not_leader');
}

async function toConversations(db, rows, userId, now) {
  const leaders = await leadersIn(db, rows).orderBy(['teamId', 'userId']);
  return rows.map((row) => {
    const teamIds = teamIdsIn(row);
    const here = leaders.filter(({ teamId }) => teamIds.includes(teamId));
    return {
      ...row,
      teamIds,
      teams: teamIds.map((id, index) => readBadge(row, index === 0 ? 'first' : 'second', id)),
      memberUserIds: [...new Set(here.map((leader) => leader.userId))],
      ledTeamIds: here.filter((leader) => leader.userId === userId).map(({ teamId }) => teamId),
      readOnly: Boolean(whyReadOnly(row, now)),
      lastSeq: row.lastShownSeq,
      lastMessage: row.lastSenderId && {
        senderId: row.lastSenderId,
        senderName: row.lastSenderName,
        text: row.lastText,
      },
    };
  });
}

export async function conversationDetail(db, id, userId, now) {
  const row = await readConversation(db, id, userId, now);
  return (await toConversations(db, [row], userId, now))[0];
}

/** With `teamId`, just the conversation of that team, or of it and `otherTeamId`. */
export async function listConversations(db, userId, { teamId, otherTeamId, ...page }, now) {
  const mine = conversationsOf(db, userId);
  if (teamId) mine.where({ channelName: keyOfTeams([teamId, otherTeamId].filter(Boolean)) });
  const keys = { 'conversations.updatedAt': 'instant', 'conversations.id': 'id' };
  const onPage = db.from(rowsForPage(mine, page, keys).as('conversations'));
  const query = described(db, onPage, userId, now);
  const { items, nextCursor } = await pageOf(query, { limit: page.limit }, keys);
  return { items: await toConversations(db, items, userId, now), nextCursor };
}

const unread = prepared((db, { userId }) =>
  withReads(conversationsOf(db, userId), userId)
    .whereRaw('?? > coalesce(??, 0)', ['lastSeq', 'read.seq'])
    .whereExists(unreadBy(db, userId))
    .count({ count: '*' }),
);
export const countUnreadConversations = async (db, userId) =>
  (await unread(db, { userId }))[0].count;

const messages = (db) =>
  db('messages')
    .join('users', 'users.id', 'senderId')
    .select('messages.*', 'users.displayName as senderName', 'users.avatarUrl as senderAvatarUrl');

export const messageAt = prepared((db, { conversationId, seq }) =>
  messages(db).where({ conversationId, seq }),
);

export const messageSentAs = prepared((db, { conversationId, senderId, clientId }) =>
  messages(db).where({ conversationId, senderId, clientId }),
);

/** Each page is oldest first. Pages go back from the latest or, with `after`, on from that number. */
export async function listMessages(db, conversationId, userId, { after, ...page }) {
  const query = messages(db)
    .where({ conversationId, hiddenAt: null })
    .whereNotIn('senderId', blockedBy(db, userId));
  const keys = { seq: 'number' };
  if (after !== undefined) return pageOf(query.where('seq', '>', after), page, keys, 'asc');
  const { items, nextCursor } = await pageOf(query, page, keys);
  return { items: items.reverse(), nextCursor };
}
