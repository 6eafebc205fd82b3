import { conversationListQuery, messageListQuery, readUpToSchema } from '#rules/schemas/chat.js';
import {
  arrayOf,
  boolean,
  integer,
  listOf,
  maybeString,
  noContent,
  nullable,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { markReadUpTo } from './actions.js';
import {
  conversationDetail,
  listConversations,
  listMessages,
  readConversation,
} from './queries.js';

const conversationShape = shape({
  id: string,
  channelName: string,
  kind: string,
  teamIds: arrayOf(string),
  teams: arrayOf(badgeShape),
  memberUserIds: arrayOf(string),
  ledTeamIds: arrayOf(string),
  readOnly: boolean,
  // `hidden` or `disbanded`, if one of its teams is.
  teamGone: maybeString,
  lastSeq: integer,
  unreadCount: integer,
  lastMessage: nullable(shape({ senderId: string, senderName: maybeString, text: maybeString })),
  updatedAt: string,
});

// The name and the text are null once the sender's account is deleted.
const messageShape = shape({
  id: string,
  conversationId: string,
  seq: integer,
  senderId: string,
  senderName: maybeString,
  senderAvatarUrl: maybeString,
  teamId: string,
  text: maybeString,
  clientId: maybeString,
  createdAt: string,
});

export function chatRoutes(app, { db, clock }) {
  app.get(
    '/conversations',
    {
      schema: {
        summary: 'The conversations of the teams that I lead, latest first',
        querystring: conversationListQuery,
        response: { 200: listOf(conversationShape) },
      },
    },
    (request) => listConversations(db, request.userId, request.query, clock.now()),
  );

  app.get(
    '/conversations/:id',
    { schema: { summary: 'A conversation', response: { 200: conversationShape } } },
    (request) => conversationDetail(db, request.params.id, request.userId, clock.now()),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'A page of messages, oldest first',
        querystring: messageListQuery,
        response: { 200: listOf(messageShape) },
      },
    },
    async ({ params, userId, query }) => {
      const page = await listMessages(db, params.id, userId, query);
      // Checked last, so that nothing sent after a demotion can be in what was read.
      await readConversation(db, params.id, userId, clock.now());
      return page;
    },
  );

  app.post(
    '/conversations/:id/read',
    { schema: { summary: 'Mark messages as read', body: readUpToSchema, response: noContent } },
    async (request, reply) => {
      await request.transact((work) => markReadUpTo(work, request.params.id, request.body.seq));
      reply.code(204);
    },
  );
}
