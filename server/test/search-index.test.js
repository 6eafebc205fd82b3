import assert from 'node:assert/strict';
import { test } from 'node:test';
import { POSTGRES_ONLY, startCluster } from './support/cluster.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

/** Gives a function that says whether a search finds the match. */
const finderOf = (person, match) => async (params) => {
  const { matches } = await person.get(`/search?kind=matches&${new URLSearchParams(params)}`);
  return matches.items.some(({ id }) => id === match.id);
};

test('a match follows each edit of its teams, and goes when cancelled', async () => {
  const home = await app.team({ name: 'Otters', username: 'river_side', skill: 'beginner' });
  const away = await app.team({ name: 'Herons', skill: 'beginner' });
  const match = await app.match(home, away);
  const finds = finderOf(home.captain, match);
  const cityId = await app.cityId('Pokhara');
  const edits = [
    [home, { name: 'Beavers' }, { q: 'otters herons' }, { q: 'beavers herons' }],
    [away, { name: 'Storks' }, { q: 'herons' }, { q: 'sto bea' }],
    [home, { username: 'dam_builders' }, { q: 'river_' }, { q: '@dam_b' }],
    [away, { skill: 'advanced' }, null, { skill: 'advanced' }],
    [home, { skill: 'advanced' }, { skill: 'beginner' }, { skill: 'advanced' }],
    [home, { cityId }, { cityId: home.cityId }, { cityId }],
  ];
  for (const [team, changes, before, after] of edits) {
    if (before) assert.ok(await finds(before), JSON.stringify(before));
    await team.captain.patch(`/teams/${team.id}`, changes);
    if (before) assert.ok(!(await finds(before)), JSON.stringify(before));
    assert.ok(await finds(after), JSON.stringify(after));
  }

  await home.captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });
  await home.captain.patch(`/teams/${home.id}`, { name: 'Minks' });
  for (const params of [{}, { q: 'storks' }, { q: 'minks' }]) assert.ok(!(await finds(params)));
});

test('a match follows its ground’s name and city', async () => {
  const ground = await app.ground({ name: 'Old Mill' });
  const home = await app.team();
  const match = await app.match(home, await app.team(), { groundId: ground.id });
  const finds = finderOf(home.captain, match);
  const cityId = await app.cityId('Dharan');
  assert.ok(await finds({ q: 'mill', cityId: ground.cityId }));

  await ground.owner.patch(`/grounds/${ground.id}`, { name: 'New Forge', cityId });
  assert.ok(await finds({ q: 'forge', cityId }));
  assert.ok(!(await finds({ q: 'mill' })));
  assert.ok(!(await finds({ cityId: ground.cityId })));
});

test('any script or sign in a name is found as typed, and is no operator', async () => {
  const home = await app.team({ name: "O'Neil & Sons* a|b c\\d ^e" });
  const away = await app.team({ name: 'काठमाडौं ⚽️Stars NOT 100%' });
  const finds = finderOf(home.captain, await app.match(home, away));
  for (const q of ["o'n", '&', 'sons*', 'a|b', 'c\\', '^e', 'काठ', 'क', '⚽', 'NOT', '100%']) {
    assert.ok(await finds({ q }), q);
  }
  for (const q of [
    'neil',
    'son*',
    'a|z',
    'ठमा',
    'stars',
    'sons OR z',
    '1%',
    'sport',
    '㍿'.repeat(40),
  ]) {
    assert.ok(!(await finds({ q })), q);
  }
});

test('a word that folds to more than an index holds is stored and found', async () => {
  const ground = await app.ground({ address: '㍿'.repeat(200) });
  const home = await app.team();
  const match = await app.match(home, await app.team(), { groundId: ground.id });
  assert.ok(await finderOf(home.captain, match)({ q: '㍿'.repeat(40) }));
});

test('edits and new matches that race on two processes lose no word', POSTGRES_ONLY, async (t) => {
  const { app: first, via } = await startCluster(t);
  const ground = await first.ground();
  const [home, away] = [await first.team(), await first.team()];
  const played = await first.match(home, away, { groundId: ground.id });

  for (let round = 10; round < 50; round += 1) {
    const [from, to] = [await first.team(), await first.team()];
    const { id, version } = await first.challenge(from, to, { groundId: ground.id });
    const [accepted] = await Promise.all([
      via(round, to.captain).post(`/challenges/${id}/accept`, { version }),
      via(round + 1, ground.owner).patch(`/grounds/${ground.id}`, { name: `Pitch${round}` }),
      via(round, home.captain).patch(`/teams/${home.id}`, { name: `Hosts${round}` }),
      via(round + 1, away.captain).patch(`/teams/${away.id}`, { name: `Guests${round}` }),
    ]);
    const q = `pitch${round} hosts${round} guests${round}`;
    assert.ok(await finderOf(home.captain, played)({ q }), q);
    assert.ok(await finderOf(home.captain, { id: accepted.matchId })({ q: `pitch${round}` }));
  }
});
