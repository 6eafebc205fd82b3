import { shownQuery } from '#rules/schemas/consequences.js';
import { invitationSchema } from '#rules/schemas/teams.js';
import { wholeList } from '../../db/paging.js';
import {
  extend,
  listOf,
  maybeString,
  noContent,
  nullable,
  shape,
  string,
} from '../../http/shapes.js';
import { readTeam, requireLeader } from '../access/members.js';
import { teamDetail } from '../teams/detail.js';
import { teamCardShape, teamShape } from '../teams/shapes.js';
import { personShape } from '../users/shapes.js';
import { acceptInvitation, declineInvitation } from './invitation-answers.js';
import { findInvitation, invitationsFrom, teamsInviting } from './invitation-store.js';
import { invitePlayer, withdrawInvitation } from './invite.js';

export const invitationShape = shape({
  invitedBy: string,
  invitedByName: maybeString,
  replaces: maybeString,
  replacesName: maybeString,
  createdAt: string,
  expiresAt: string,
});

// `status` is invited or active. It is null for a retry that comes after the invitation has ended.
const sentShape = shape({
  userId: string,
  status: maybeString,
  invitation: nullable(invitationShape),
});

function addLeadersRoutes(app, { db, clock }) {
  app.post(
    '/teams/:id/invitations',
    {
      schema: {
        summary: 'Invite a player by username',
        querystring: shownQuery,
        body: invitationSchema,
        response: { 201: sentShape },
      },
    },
    async (request, reply) => {
      const { params, body, query } = request;
      const userId = await request.transactOnce((work) =>
        invitePlayer(work, params.id, body, query.shown),
      );
      reply.code(201);
      const invitation = await findInvitation(db, params.id, userId, clock.now());
      if (invitation) return { userId, status: 'invited', invitation };
      const { memberIds } = await readTeam(db, params.id);
      return { userId, status: memberIds.includes(userId) ? 'active' : null, invitation: null };
    },
  );

  app.get(
    '/teams/:id/invitations',
    {
      schema: {
        summary: 'The players whom a team has invited',
        response: { 200: listOf(extend(personShape, { invitation: invitationShape })) },
      },
    },
    async ({ params, userId }) => {
      requireLeader(await readTeam(db, params.id), userId);
      const rows = await invitationsFrom(db, params.id, clock.now());
      return wholeList(rows.map((row) => ({ ...row, invitation: row })));
    },
  );

  app.delete(
    '/teams/:id/invitations/:userId',
    { schema: { summary: 'Withdraw an invitation', response: noContent } },
    async (request, reply) => {
      const { id, userId } = request.params;
      await request.transact((work) => withdrawInvitation(work, id, userId));
      reply.code(204);
    },
  );
}

function addPlayersRoutes(app, { db, clock }) {
  app.get(
    '/me/invitations',
    {
      schema: {
        summary: 'The teams that have invited me',
        response: { 200: listOf(extend(teamCardShape, { invitation: invitationShape })) },
      },
    },
    async ({ userId }) => wholeList(await teamsInviting(db, userId, clock.now())),
  );

  app.post(
    '/me/invitations/:teamId/accept',
    { schema: { summary: 'Join a team that has invited me', response: { 200: teamShape } } },
    async (request) => {
      const { teamId } = request.params;
      await request.transact((work) => acceptInvitation(work, teamId));
      return teamDetail(db, teamId, request.userId, clock.now());
    },
  );

  app.post(
    '/me/invitations/:teamId/decline',
    { schema: { summary: 'Decline an invitation', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => declineInvitation(work, request.params.teamId));
      reply.code(204);
    },
  );
}

export function addInvitationRoutes(app, context) {
  addLeadersRoutes(app, context);
  addPlayersRoutes(app, context);
}
