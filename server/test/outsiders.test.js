import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const { paths } = await app.anonymous.get('/openapi.json');
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => [method.toUpperCase(), path]),
);

test('no read gives an outsider a typed place, and its words find nothing', async () => {
  const [home, away] = [await app.team({ size: 2 }), await app.team({ size: 2 })];
  const [stranger, former] = [await app.user({ role: 'owner' }), home.people[1]];
  const locationText = '12 Hiddenlane';
  const played = await app.match(home, away, { locationText, inHours: 3 });
  app.clock.advance(6 * HOUR);
  await home.captain.post(`/matches/${played.id}/result`, { homeScore: 1, awayScore: 0 });
  const next = await app.match(home, away, { locationText });
  await home.captain.post(`/matches/${next.id}/move`, { locationText: '14 Hiddenlane' });
  const own = await app.ownMatch(home, { locationText });
  await stranger.post('/teams/join', { username: home.username });
  await home.captain.delete(`/teams/${home.id}/members/${former.id}`);

  const ids = [
    home.id,
    home.username,
    home.captain.id,
    played.id,
    next.id,
    own.id,
    next.challengeId,
  ];
  const reads = routes
    .filter(([method]) => method === 'GET')
    .flatMap(([, path]) => ids.map((id) => path.replace(/\{\w+\}/g, id)));
  for (const person of [stranger, former]) {
    const headers = { authorization: `Bearer ${person.token}` };
    for (const path of new Set(reads)) {
      const reply = await fetch(app.url + path, { headers, redirect: 'manual' });
      assert.doesNotMatch(await reply.text(), /Hiddenlane/, path);
    }
  }
  assert.deepEqual((await stranger.get('/search?q=hiddenlane')).matches.items, []);

  const placesSeenBy = async (person) =>
    [
      await person.get(`/matches/${next.id}`),
      (await person.get(`/teams/${home.id}`)).upcomingMatches[0],
      (await person.get(`/teams/${home.id}/matches`)).items[0],
      (await person.get('/search')).matches.items[0],
    ].map((match) => [match.locationText, match.cityName]);
  assert.deepEqual(await placesSeenBy(stranger), Array(4).fill([null, 'Kathmandu']));
  assert.deepEqual(await placesSeenBy(away.people[1]), Array(4).fill([locationText, null]));
});

test('every route answers an outsider about a team’s own match as about none', async () => {
  const [team, other] = [await app.team(), await app.team()];
  const match = await app.ownMatch(team, { opponentName: 'Bank XI' });
  const bodies = {
    availability: { state: 'yes' },
    result: { homeScore: 1, awayScore: 0 },
    rating: { level: 'easy' },
  };
  for (const [method, path] of routes.filter(([, each]) => each.startsWith('/matches/{id}'))) {
    const body = bodies[path.split('/').at(-1)] ?? { reason: 'Rain', version: 1, paid: true };
    const ask = async (id) => {
      const url = path.replace('{id}', id).replace(/\{\w+\}/g, team.captain.id);
      const reply = await other.captain.call(
        method,
        url,
        method.startsWith('P') ? body : undefined,
      );
      return [reply.status, reply.body];
    };
    const answer = await ask(match.id);
    // Posts are for outsiders, so that list is empty and not missing.
    if (method === 'GET' && path.endsWith('/wanted')) assert.deepEqual(answer[1].items, []);
    else assert.equal(answer[0], 404, `${method} ${path}`);
    assert.deepEqual(answer, await ask(randomUUID()), `${method} ${path}`);
  }
});
