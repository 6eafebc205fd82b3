import { shownQuery } from '#rules/schemas/consequences.js';
import {
  approveAllSchema,
  approveSchema,
  joinSchema,
  lookUpSchema,
  roleSchema,
} from '#rules/schemas/teams.js';
import { wholeList } from '../../db/paging.js';
import { BEFORE_PROFILE } from '../../http/guards.js';
import {
  anyObject,
  extend,
  listOf,
  maybeString,
  noContent,
  nullable,
  shape,
  string,
} from '../../http/shapes.js';
import { teamIdIn } from '../access/pasted-team.js';
import { teamDetail } from '../teams/detail.js';
import { listRequestedTeams } from '../teams/queries.js';
import { teamCardShape, teamShape } from '../teams/shapes.js';
import { addInvitationRoutes, invitationShape } from './invitation-routes.js';
import { previewTeam, suggestTeams } from './look-up.js';
import { removeMember, setRole } from './members.js';
import { addNameRoutes } from './name-routes.js';
import { approveRequests, decideRequest, requestToJoin, withdrawRequest } from './requests.js';
import { restoreMember } from './restore.js';
import { addSharePage } from './share-page.js';

const previewShape = extend(teamCardShape, {
  captainName: maybeString,
  invitation: nullable(invitationShape),
  whyNotJoin: nullable(shape({ code: string, params: anyObject })),
});
const joinedShape = shape({ teamId: string, status: string });

export function rosterRoutes(app, context) {
  const { db, clock } = context;
  const response = { 200: teamShape };
  /** A leader's change to the roster answers with the team as it now stands. */
  const changeRoster = (action) => async (request) => {
    const { id, userId } = request.params;
    await request.transactOnce(async (work) => {
      await action(work, id, userId, request);
      return id;
    });
    return teamDetail(db, id, request.userId, clock.now());
  };

  app.get(
    '/teams/look-up',
    {
      // An invited newcomer's profile starts from the team's city and sport.
      config: BEFORE_PROFILE,
      schema: {
        summary: 'Preview the team that a username or link names',
        querystring: lookUpSchema,
        response: { 200: previewShape },
      },
    },
    async (request) => {
      const teamId = await teamIdIn(db, request.query.username);
      return previewTeam(db, teamId, request.userId, clock.now());
    },
  );

  app.get(
    '/teams/suggestions',
    {
      schema: {
        summary: 'Teams whose name or username starts that way',
        querystring: lookUpSchema,
        response: { 200: listOf(teamCardShape) },
      },
    },
    async (request) => wholeList(await suggestTeams(db, request.userId, request.query.username)),
  );

  addSharePage(app, context);
  addNameRoutes(app, context);
  addInvitationRoutes(app, context);

  app.post(
    '/teams/join',
    {
      schema: {
        summary: 'Ask to join a team, or join one that has invited me',
        body: joinSchema,
        response: { 200: joinedShape, 201: joinedShape },
      },
    },
    async (request, reply) => {
      const joined = await request.transact((work) => requestToJoin(work, request.body));
      reply.code(joined.isNew ? 201 : 200);
      return joined;
    },
  );

  app.get(
    '/me/requests',
    {
      schema: {
        summary: 'The teams that I have asked to join',
        response: { 200: listOf(extend(teamCardShape, { requestedAt: string })) },
      },
    },
    async (request) => wholeList(await listRequestedTeams(db, request.userId)),
  );

  app.delete(
    '/me/requests/:teamId',
    { schema: { summary: 'Withdraw my request to join', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => withdrawRequest(work, request.params.teamId));
      reply.code(204);
    },
  );

  app.post(
    '/teams/:id/members/:userId/approve',
    { schema: { summary: 'Approve a request to join', body: approveSchema, response } },
    changeRoster((work, id, userId, { body }) => decideRequest(work, id, userId, 'approved', body)),
  );

  app.post(
    '/teams/:id/members/:userId/decline',
    { schema: { summary: 'Decline a request to join', querystring: shownQuery, response } },
    changeRoster((work, id, userId, { query }) =>
      decideRequest(work, id, userId, 'declined', query),
    ),
  );

  app.post(
    '/teams/:id/members/:userId/restore',
    { schema: { summary: 'Undo a removal or a decline', response } },
    changeRoster(restoreMember),
  );

  app.post(
    '/teams/:id/requests/approve',
    { schema: { summary: 'Approve several requests', body: approveAllSchema, response } },
    changeRoster((work, id, _, { body }) => approveRequests(work, id, body.userIds)),
  );

  app.patch(
    '/teams/:id/members/:userId',
    {
      schema: {
        summary: 'Change a member’s role',
        querystring: shownQuery,
        body: roleSchema,
        response,
      },
    },
    changeRoster((work, id, userId, { body, query }) =>
      setRole(work, id, userId, body.role, query.shown),
    ),
  );

  app.delete(
    '/teams/:id/members/:userId',
    {
      schema: {
        summary: 'Remove a member, or leave',
        querystring: shownQuery,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { id, userId } = request.params;
      await request.transact((work) => removeMember(work, id, userId, request.query.shown));
      reply.code(204);
    },
  );
}
