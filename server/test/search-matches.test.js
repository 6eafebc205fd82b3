import assert from 'node:assert/strict';
import { test } from 'node:test';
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

  await ground.owner.patch(`/grounds/${ground.id}`, {
    name: 'New Forge',
    cityId,
    lat: 26.81,
    lng: 87.28,
  });
  assert.ok(await finds({ q: 'forge', cityId }));
  assert.ok(!(await finds({ q: 'mill' })));
  assert.ok(!(await finds({ cityId: ground.cityId })));
});

test('any script or sign in a name is found as typed, and is no operator', async () => {
  const home = await app.team({ name: "O'Neil & Sons* a|b c\\d ^e" });
  const away = await app.team({ name: 'काठमाडौं ⚽️Stars NOT 100%' });
  const finds = finderOf(home.captain, await app.match(home, away));
  for (const q of [
    "o'n",
    'neil',
    'sons*',
    'a|b',
    'c\\',
    '^e',
    'काठ',
    'क',
    'stars',
    'NOT',
    '100%',
  ]) {
    assert.ok(await finds({ q }), q);
  }
  for (const q of ['&', '⚽', 'a|z', 'ठमा', 'sons OR z', '%00', '1_0', '㍿'.repeat(40)]) {
    assert.ok(!(await finds({ q })), q);
  }
});

test('an address that folds to many times its length is stored and found', async () => {
  const ground = await app.ground({ address: '㍿'.repeat(200) });
  const home = await app.team();
  const match = await app.match(home, await app.team(), { groundId: ground.id });
  assert.ok(await finderOf(home.captain, match)({ q: '㍿'.repeat(40) }));
});

test('a match with a side that is only a name, or missing, is not listed', async () => {
  const [home, away] = [await app.team({ name: 'Ibises' }), await app.team({ name: 'Egrets' })];
  const sides = [
    { awayTeamId: null },
    { awayTeamId: null, awayName: 'Egrets' },
    { homeTeamId: null, homeName: 'Ibises' },
  ];
  for (const [index, columns] of sides.entries()) {
    const match = await app.match(home, away, { inHours: 48 + 24 * index });
    const finds = finderOf(home.captain, match);
    assert.ok(await finds({ q: 'ibises egrets' }));
    await app.db('matches').where({ id: match.id }).update(columns);
    for (const params of [{}, { q: 'ibises' }, { q: 'egrets' }, { cityId: home.cityId }]) {
      assert.ok(!(await finds(params)), JSON.stringify([columns, params]));
    }
  }
});
