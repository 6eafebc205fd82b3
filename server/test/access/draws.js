import { cupOf } from '../support/draws.js';
import { OWNER, ownerOf } from './grounds.js';
import { CALLERS } from './scene.js';

const cupFor = async (s) => cupOf(s.app, ['Army', 'Police'], { organiser: await ownerOf(s) });

async function fixtureAt(s, tail = '') {
  const cup = await cupFor(s);
  return cup.pathOf((await cup.draw()).body.fixtures[0]) + tail;
}

export const drawRoutes = {
  'POST /tournaments/:id/draw': [
    OWNER,
    (s) => cupFor(s).then(({ path, plan }) => [`${path}/draw`, plan]),
  ],
  'GET /tournaments/:id/draw/clashes': [
    OWNER,
    (s) =>
      cupFor(s).then(({ path, plan }) => [
        `${path}/draw/clashes?format=league&minutesApart=60&startAt=${plan.startAt}`,
      ]),
  ],
  'PATCH /tournaments/:id/fixtures/:fixtureId': [
    OWNER,
    async (s) => [await fixtureAt(s), { startAt: s.app.at(7, '12:00') }],
  ],
  'PUT /tournaments/:id/fixtures/:fixtureId/result': [
    OWNER,
    async (s) => [await fixtureAt(s, '/result'), { homeScore: 2, awayScore: 1 }],
  ],
  'DELETE /tournaments/:id/fixtures/:fixtureId/result': [
    OWNER,
    async (s) => [await fixtureAt(s, '/result')],
  ],
  'GET /c/:code': [CALLERS, async (s) => [`/c/${(await cupFor(s)).id}`]],
};
