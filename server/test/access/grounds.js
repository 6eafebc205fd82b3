import { asForm, quarters } from '../support/pictures.js';
import { LEADERS, WITH_PROFILE } from './scene.js';

const picture = await quarters(30, 30).png().toBuffer();
export const OWNER = ['outsider'];

// The rival is an owner too, so that being some ground's owner is shown not to be enough.
export async function ownerOf(s) {
  await s.callers.rival.put('/me', { ...s.callers.rival, role: 'owner' });
  return s.callers.outsider;
}
const ground = async (s) => s.app.ground({ owner: await ownerOf(s) });
const groundAt = async (s, path = '') => `/grounds/${(await ground(s)).id}${path}`;
const evening = (s) => ({ startAt: s.app.at(2, '18:00'), endAt: s.app.at(2, '19:00') });
const bookingAt = async (s, path = '') =>
  `/bookings/${(await s.app.book(s.callers.player, await ground(s), evening(s).startAt)).id}${path}`;
const cupAt = async (s, path = '', from = -5) => {
  const { id } = await s.app.tournament({
    organiser: await ownerOf(s),
    sport: 'badminton',
    from,
  });
  return `/tournaments/${id}${path}`;
};
/** The path of the scene's team's request to enter. */
async function entryAt(s, action = '') {
  const path = await cupAt(s, '/entries', 7);
  const { myTeams } = await s.team.captain.post(path, { teamId: s.team.id });
  return `${path}/${myTeams[0].entryId}${action}`;
}

export const groundRoutes = {
  'GET /grounds': [WITH_PROFILE, () => ['/grounds']],
  'GET /grounds/pins': [WITH_PROFILE, () => ['/grounds/pins']],
  'POST /grounds': [OWNER, async (s) => ['/grounds', await s.app.groundFields()]],
  'GET /grounds/:id': [WITH_PROFILE, async (s) => [await groundAt(s)]],
  'PATCH /grounds/:id': [OWNER, async (s) => [await groundAt(s), { active: false }]],
  'POST /grounds/:id/photos': [OWNER, async (s) => [await groundAt(s, '/photos'), asForm(picture)]],
  'DELETE /grounds/:id/photos/:name': [
    OWNER,
    async (s) => {
      const path = await groundAt(s, '/photos');
      const { photos } = await s.callers.outsider.post(path, asForm(picture));
      return [photos[0].replace('/images', path)];
    },
  ],
  'GET /grounds/:id/slots': [
    WITH_PROFILE,
    async (s) => [await groundAt(s, `/slots?date=${s.app.day(1)}`)],
  ],
  'POST /grounds/:id/blocks': [OWNER, async (s) => [await groundAt(s, '/blocks'), evening(s)]],
  'DELETE /grounds/:id/blocks/:blockId': [
    OWNER,
    async (s) => {
      const path = await groundAt(s, '/blocks');
      return [`${path}/${(await s.callers.outsider.post(path, evening(s))).id}`];
    },
  ],

  'GET /bookings': [WITH_PROFILE, () => ['/bookings']],
  'POST /bookings': [
    WITH_PROFILE,
    async (s) => ['/bookings', { groundId: (await ground(s)).id, ...evening(s) }],
  ],
  'GET /bookings/:id': [['player', ...OWNER], async (s) => [await bookingAt(s)]],
  'POST /bookings/:id/cancel': [['player', ...OWNER], async (s) => [await bookingAt(s, '/cancel')]],
  'POST /bookings/:id/move': [
    ['player'],
    async (s) => {
      const court = await s.app.ground({ owner: await ownerOf(s), sports: [s.team.sport] });
      const { startAt, endAt } = evening(s);
      const { id } = await s.app.book(s.callers.player, court, startAt, { teamId: s.team.id });
      const match = await s.app.ownMatch(s.team, { startAt, bookingId: id });
      await s.team.captain.post(`/matches/${match.id}/move`, { startAt: endAt });
      return [`/bookings/${id}/move`, {}];
    },
  ],
  'PATCH /bookings/:id': [OWNER, async (s) => [await bookingAt(s), { outcome: 'paid' }]],
  'GET /grounds/:id/busy': [OWNER, async (s) => [await groundAt(s, '/busy')]],
  'GET /owner/day': [WITH_PROFILE, (s) => [`/owner/day?date=${s.app.day(0)}`]],
  'GET /owner/totals': [WITH_PROFILE, () => ['/owner/totals?from=2030-03-01&to=2030-03-31']],
  'GET /owner/bookings.csv': [
    WITH_PROFILE,
    () => ['/owner/bookings.csv?from=2030-03-01&to=2030-03-31'],
  ],
  'GET /owner/customers': [WITH_PROFILE, () => ['/owner/customers']],
  'GET /owner/barred': [WITH_PROFILE, () => ['/owner/barred']],
  'PUT /owner/barred/:userId': [OWNER, (s) => [`/owner/barred/${s.callers.player.id}`]],
  'DELETE /owner/barred/:userId': [OWNER, (s) => [`/owner/barred/${s.callers.player.id}`]],
  'POST /owner/bookings': [
    OWNER,
    async (s) => [
      '/owner/bookings',
      { groundId: (await ground(s)).id, ...evening(s), customerName: 'Ram' },
    ],
  ],
  'GET /owner/bookings': [WITH_PROFILE, (s) => [`/owner/bookings?date=${s.app.day(0)}`]],

  'GET /tournaments': [WITH_PROFILE, () => ['/tournaments']],
  'POST /tournaments': [
    OWNER,
    () => [
      '/tournaments',
      { name: 'Cup', sport: 'futsal', startDate: '2030-03-06', endDate: '2030-03-07' },
    ],
  ],
  'GET /tournaments/:id': [WITH_PROFILE, async (s) => [await cupAt(s)]],
  'PATCH /tournaments/:id': [OWNER, async (s) => [await cupAt(s), { name: 'Shield' }]],
  'POST /tournaments/:id/teams': [
    OWNER,
    async (s) => [await cupAt(s, '/teams'), { username: s.team.username }],
  ],
  'DELETE /tournaments/:id/teams/:teamId': [
    [...LEADERS, ...OWNER],
    async (s) => [await cupAt(s, `/teams/${s.team.id}`)],
  ],
  'POST /tournaments/:id/entries': [
    LEADERS,
    async (s) => [await cupAt(s, '/entries', 7), { teamId: s.team.id }],
  ],
  'POST /tournaments/:id/entries/:entryId/approve': [
    OWNER,
    async (s) => [await entryAt(s, '/approve')],
  ],
  'DELETE /tournaments/:id/entries/:entryId': [
    [...LEADERS, ...OWNER],
    async (s) => [await entryAt(s)],
  ],
  'POST /tournaments/:id/cancel': [
    OWNER,
    async (s) => [await cupAt(s, '/cancel', 7), { reason: 'Too few teams' }],
  ],
  'PUT /tournaments/:id/winner': [
    OWNER,
    async (s) => [await cupAt(s, '/winner'), { teamId: s.team.id }],
  ],
};
