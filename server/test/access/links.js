import { CALLERS, LEADERS, MEMBERS } from './scene.js';

async function linkAt({ team, match }) {
  const { url } = await team.captain.get(`${await match()}/link`);
  return new URL(url).pathname;
}

export const linkRoutes = {
  'GET /matches/:id/link': [MEMBERS, async (s) => [`${await s.match()}/link?teamId=${s.team.id}`]],
  'POST /teams/:id/links/reset': [LEADERS, (s) => [`/teams/${s.team.id}/links/reset`]],
  'GET /m/:token': [CALLERS, async (s) => [await linkAt(s)]],
  'GET /m/:token/*': [CALLERS, async (s) => [`${await linkAt(s)}/`]],
  'POST /m/:token': [
    CALLERS,
    async (s) => [await linkAt(s), { state: 'yes', userId: (await s.app.name(s.team)).id }],
  ],
};
