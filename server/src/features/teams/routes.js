import { pageQuery } from '#rules/schemas/lists.js';
import { teamChangesSchema, teamListQuery, teamSchema } from '#rules/schemas/teams.js';
import { listOf } from '../../http/shapes.js';
import { readTeam, requireLeader } from '../access/members.js';
import { addImageRoutes } from '../images/upload.js';
import { fixtureShape } from '../matches/shapes.js';
import { createTeam, setTeamImage, updateTeam } from './actions.js';
import { matchHistory, teamDetail } from './detail.js';
import { listTeams } from './queries.js';
import { teamCardShape, teamShape } from './shapes.js';

export function teamRoutes(app, { db, clock }) {
  const view = (request, id = request.params.id) => teamDetail(db, id, request.userId, clock.now());
  app.get(
    '/teams',
    {
      schema: {
        summary: 'Teams nearby, or just mine',
        querystring: teamListQuery,
        response: { 200: listOf(teamCardShape) },
      },
    },
    (request) => listTeams(db, request.userId, request.query),
  );

  app.post(
    '/teams',
    { schema: { summary: 'Create a team', body: teamSchema, response: { 201: teamShape } } },
    async (request, reply) => {
      const id = await request.transactOnce((work) => createTeam(work, request.body));
      reply.code(201);
      return view(request, id);
    },
  );

  app.get(
    '/teams/:id',
    { schema: { summary: 'A team with its roster and matches', response: { 200: teamShape } } },
    (request) => view(request),
  );

  app.patch(
    '/teams/:id',
    { schema: { summary: 'Edit a team', body: teamChangesSchema, response: { 200: teamShape } } },
    async (request) => {
      await request.transact((work) => updateTeam(work, request.params.id, request.body));
      return view(request);
    },
  );

  for (const kind of ['logo', 'banner']) {
    addImageRoutes(app, {
      url: `/teams/:id/${kind}`,
      kind,
      shape: teamShape,
      authorize: async ({ params, userId }) => requireLeader(await readTeam(db, params.id), userId),
      save: (work, { params }, image) => setTeamImage(work, params.id, kind, image),
      view,
    });
  }

  app.get(
    '/teams/:id/matches',
    {
      schema: {
        summary: 'A team’s completed matches, latest first',
        querystring: pageQuery,
        response: { 200: listOf(fixtureShape) },
      },
    },
    (request) => matchHistory(db, request.params.id, request.userId, request.query, clock.now()),
  );
}
