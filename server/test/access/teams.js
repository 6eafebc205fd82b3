import { asForm, quarters } from '../support/pictures.js';
import { CALLERS, LEADERS, MEMBERS, SIGNED_IN, WITH_PROFILE } from './scene.js';

const picture = await quarters(30, 30).png().toBuffer();
const at = (scene, path = '') => `/teams/${scene.team.id}${path}`;

const imageRoutes = (kind) => ({
  [`PUT /teams/:id/${kind}`]: [LEADERS, (s) => [at(s, `/${kind}`), asForm(picture)]],
  [`DELETE /teams/:id/${kind}`]: [LEADERS, (s) => [at(s, `/${kind}`)]],
});

const decision = (name) => ({
  [`POST /teams/:id/members/:userId/${name}`]: [
    LEADERS,
    (s) => [at(s, `/members/${s.applicant.id}/${name}`)],
  ],
});

const SQUADS = [...MEMBERS, 'rival'];
const BOTH_LEADERS = [...LEADERS, 'rival'];

async function step(s, name, body, [from, to] = [s.rivals, s.team]) {
  const { id, version } = await s.app.challenge(from, to);
  return [`/challenges/${id}/${name}`, { version, ...body }];
}

async function moveStep(s, name, proposer) {
  const path = `${await s.match()}/move`;
  const { move } = await proposer.captain.post(path, { locationText: 'Ours' });
  return [`${path}/${name}`, { version: move.version }];
}

async function chatAt(s, path = '') {
  await s.app.challenge(s.team, s.rivals);
  const { items } = await s.team.captain.get('/conversations');
  return `/conversations/${items.find(({ kind }) => kind === 'challenge').id}${path}`;
}

async function rating(s) {
  const match = await s.match({ played: true });
  await s.team.captain.post(`${match}/result`, { homeScore: 2, awayScore: 1 });
  return [`${match}/rating`, { level: 'hard', teamId: s.team.id }];
}

const ownMatchAt = async (s, path = '') => `/matches/${(await s.app.ownMatch(s.team)).id}${path}`;

const answeringInvitation =
  (how) =>
  async ({ app, callers }) => {
    const { id, captain } = await app.team();
    for (const name of WITH_PROFILE) {
      await captain.post(`/teams/${id}/invitations`, { username: callers[name].username });
    }
    return [`/me/invitations/${id}/${how}`];
  };

export const teamRoutes = {
  'GET /teams': [WITH_PROFILE, () => ['/teams']],
  'POST /teams': [WITH_PROFILE, async (s) => ['/teams', await s.app.teamFields()]],
  'POST /idempotency-keys/settle': [
    WITH_PROFILE,
    () => ['/idempotency-keys/settle', { path: '/teams', key: 'k' }],
  ],
  'GET /teams/:id': [WITH_PROFILE, (s) => [at(s)]],
  'PATCH /teams/:id': [LEADERS, (s) => [at(s), { name: 'Renamed' }]],
  'GET /teams/:id/matches': [WITH_PROFILE, (s) => [at(s, '/matches')]],
  ...imageRoutes('logo'),
  ...imageRoutes('banner'),

  'GET /teams/look-up': [SIGNED_IN, (s) => [`/teams/look-up?username=${s.team.username}`]],
  'POST /teams/join': [WITH_PROFILE, (s) => ['/teams/join', { username: s.team.username }]],
  'DELETE /me/requests/:teamId': [WITH_PROFILE, (s) => [`/me/requests/${s.team.id}`]],
  'GET /players/look-up': [
    WITH_PROFILE,
    (s) => [`/players/look-up?username=${s.teammate.username}`],
  ],
  'POST /teams/:id/invitations': [
    LEADERS,
    (s) => [at(s, '/invitations'), { username: s.callers.outsider.username }],
  ],
  'GET /teams/:id/invitations': [LEADERS, (s) => [at(s, '/invitations')]],
  'DELETE /teams/:id/invitations/:userId': [
    LEADERS,
    (s) => [at(s, `/invitations/${s.callers.outsider.id}`)],
  ],
  'GET /me/invitations': [WITH_PROFILE, () => ['/me/invitations']],
  'POST /me/invitations/:teamId/accept': [WITH_PROFILE, answeringInvitation('accept')],
  'POST /me/invitations/:teamId/decline': [WITH_PROFILE, answeringInvitation('decline')],
  'GET /teams/suggestions': [WITH_PROFILE, () => ['/teams/suggestions?username=team']],
  'GET /t/:username/*': [CALLERS, (s) => [`/t/${s.team.username}/`]],
  'GET /t/:username': [CALLERS, (s) => [`/t/${s.team.username}`]],
  'POST /teams/:id/requests/approve': [
    LEADERS,
    (s) => [at(s, '/requests/approve'), { userIds: [s.applicant.id] }],
  ],
  ...decision('approve'),
  ...decision('decline'),
  'POST /teams/:id/members/:userId/restore': [
    LEADERS,
    async (s) => {
      const path = at(s, `/members/${s.teammate.id}`);
      await s.team.captain.delete(path);
      return [`${path}/restore`];
    },
  ],
  'POST /teams/:id/members': [LEADERS, (s) => [at(s, '/members'), { displayName: 'Hari' }]],
  'POST /teams/:id/names': [LEADERS, (s) => [at(s, '/names'), { displayNames: ['Hari'] }]],
  'PATCH /teams/:id/names/:userId': [
    LEADERS,
    async (s) => [at(s, `/names/${(await s.app.name(s.team)).id}`), { displayName: 'Hari' }],
  ],
  'PATCH /teams/:id/members/:userId': [
    LEADERS,
    (s) => [at(s, `/members/${s.teammate.id}`), { role: 'vice_captain' }],
  ],
  'DELETE /teams/:id/members/:userId': [LEADERS, (s) => [at(s, `/members/${s.teammate.id}`)]],

  'GET /challenges': [WITH_PROFILE, () => ['/challenges']],
  'POST /challenges': [
    LEADERS,
    (s) => [
      '/challenges',
      { fromTeamId: s.team.id, toTeamId: s.rivals.id, proposedAt: s.app.at(20, '10:00') },
    ],
  ],
  'GET /challenges/:id': [
    SQUADS,
    async (s) => [`/challenges/${(await s.app.challenge(s.team, s.rivals)).id}`],
  ],
  'POST /challenges/:id/accept': [LEADERS, (s) => step(s, 'accept')],
  'POST /challenges/:id/reject': [LEADERS, (s) => step(s, 'reject')],
  'POST /challenges/:id/counter': [LEADERS, (s) => step(s, 'counter', { locationText: 'Ours' })],
  'POST /challenges/:id/cancel': [LEADERS, (s) => step(s, 'cancel', {}, [s.team, s.rivals])],

  'GET /conversations': [WITH_PROFILE, () => ['/conversations']],
  'GET /conversations/:id': [BOTH_LEADERS, async (s) => [await chatAt(s)]],
  'GET /conversations/:id/messages': [BOTH_LEADERS, async (s) => [await chatAt(s, '/messages')]],
  'POST /conversations/:id/read': [
    BOTH_LEADERS,
    async (s) => [await chatAt(s, '/read'), { seq: 0 }],
  ],

  'POST /matches': [
    LEADERS,
    (s) => ['/matches', { teamId: s.team.id, startAt: s.app.at(2, '07:00') }],
  ],
  'GET /teams/:id/upcoming': [MEMBERS, (s) => [at(s, '/upcoming')]],
  'PATCH /matches/:id': [LEADERS, async (s) => [await ownMatchAt(s), { opponentName: 'Bank XI' }]],
  'POST /matches/:id/move': [
    LEADERS,
    async (s) => [await ownMatchAt(s, '/move'), { locationText: 'Ours' }],
  ],
  'POST /matches/:id/move/accept': [LEADERS, (s) => moveStep(s, 'accept', s.rivals)],
  'POST /matches/:id/move/reject': [LEADERS, (s) => moveStep(s, 'reject', s.rivals)],
  'POST /matches/:id/move/cancel': [LEADERS, (s) => moveStep(s, 'cancel', s.team)],
  'PATCH /matches/:id/squad': [
    LEADERS,
    async (s) => [`${await s.match()}/squad`, { teamId: s.team.id, fee: '900' }],
  ],
  'PUT /matches/:id/payments/:userId': [
    LEADERS,
    async (s) => {
      const { id } = await s.app.answer(await s.app.ownMatch(s.team), [s.teammate], 'yes');
      return [`/matches/${id}/payments/${s.teammate.id}`, { paid: true }];
    },
  ],
  // A stand-in's own use of it is in stand-ins.test.js.
  'DELETE /matches/:id/stand-ins/:userId': [
    LEADERS,
    async (s) => {
      const match = await s.app.match(s.team, s.rivals);
      return [`/matches/${match.id}/stand-ins/${(await s.app.standIn(match, s.team)).id}`];
    },
  ],
  'POST /matches/:id/rating': [LEADERS, rating],
  'GET /matches/:id': [WITH_PROFILE, async (s) => [await s.match()]],
  'PUT /matches/:id/availability': [
    SQUADS,
    async (s) => [`${await s.match()}/availability`, { state: 'no' }],
  ],
  'POST /matches/:id/ready': [
    LEADERS,
    async (s) => [`${await s.match()}/ready`, { teamId: s.team.id }],
  ],
  'DELETE /matches/:id/ready': [
    LEADERS,
    async (s) => [`${await s.match()}/ready?teamId=${s.team.id}`],
  ],
  'POST /matches/:id/remind': [
    LEADERS,
    async (s) => [`${await s.match()}/remind`, { teamId: s.team.id }],
  ],
  'POST /matches/:id/result': [
    BOTH_LEADERS,
    async (s) => [`${await s.match({ played: true })}/result`, { homeScore: 2, awayScore: 1 }],
  ],
  'POST /matches/:id/cancel': [
    BOTH_LEADERS,
    async (s) => [`${await s.match()}/cancel`, { reason: 'Rain' }],
  ],
};
