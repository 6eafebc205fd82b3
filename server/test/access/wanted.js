import { LEADERS, WITH_PROFILE } from './scene.js';

async function posted({ app }, team) {
  const path = `/matches/${(await app.ownMatch(team)).id}`;
  await team.captain.put(`${path}/wanted`, { opponent: true });
  return path;
}

async function offered(s, poster, sender, step = '') {
  const path = `${await posted(s, poster)}/offers`;
  const { id } = await sender.captain.post(path, { teamId: sender.id });
  return [`${path}/${id}${step}`];
}

export const wantedRoutes = {
  'GET /wanted': [WITH_PROFILE, () => ['/wanted']],
  'GET /matches/:id/wanted': [WITH_PROFILE, async (s) => [`${await posted(s, s.team)}/wanted`]],
  'PUT /matches/:id/wanted': [
    LEADERS,
    async (s) => [`${await s.match()}/wanted`, { teamId: s.team.id, players: 2 }],
  ],
  'POST /matches/:id/offers': [
    LEADERS,
    async (s) => [`${await posted(s, s.rivals)}/offers`, { teamId: s.team.id }],
  ],
  'POST /matches/:id/offers/:offerId/accept': [
    LEADERS,
    (s) => offered(s, s.team, s.rivals, '/accept'),
  ],
  'POST /matches/:id/offers/:offerId/decline': [
    LEADERS,
    (s) => offered(s, s.team, s.rivals, '/decline'),
  ],
  'DELETE /matches/:id/offers/:offerId': [LEADERS, (s) => offered(s, s.rivals, s.team)],
};
