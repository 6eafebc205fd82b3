import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
const [kathmandu, kirtipur, patan, pokhara] = await Promise.all(
  ['Kathmandu', 'Kirtipur', 'Lalitpur', 'Pokhara'].map(app.cityId),
);
const me = await app.user({ displayName: 'Me' });

const team = async (name, cityId, more) =>
  app.team({
    name,
    cityId,
    captain: await app.user({
      displayName: `${name} captain`,
      cityId,
      sports: [more?.sport ?? 'futsal'],
    }),
    ...more,
  });
const kings = await team('Kathmandu Kings', kathmandu, { username: 'ktm_kings' });
const etoiles = await team('Étoiles 100%', kirtipur, { skill: 'advanced' });
await team('Patan Pacers', patan, { sport: 'cricket' });
const lakers = await team('Lakeside Kings', pokhara);
const arena = await app.ground({
  name: 'Kingsway Arena',
  address: 'Phewa Marg',
  cityId: pokhara,
  owner: await app.user({ role: 'owner', cityId: pokhara }),
});
const atArena = await app.match(kings, etoiles, { groundId: arena.id });
const atHome = await app.match(etoiles, lakers, { inHours: 72 });

async function all(path, field = 'name') {
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await me.get(`${path}&cursor=${cursor}`);
    names.push(...page.items.map((item) => item[field]));
    cursor = page.nextCursor;
  }
  return names;
}

test('Discover looks in the user’s city, and widens by scope', async () => {
  assert.deepEqual(await all('/teams?'), ['Kathmandu Kings']);
  assert.deepEqual(await all('/teams?scope=district'), ['Étoiles 100%', 'Kathmandu Kings']);
  assert.deepEqual(await all('/teams?scope=province&sport=cricket'), ['Patan Pacers']);
  assert.deepEqual(await all(`/teams?cityId=${patan}&scope=province&skill=advanced`), [
    'Étoiles 100%',
  ]);
  assert.deepEqual(await all(`/teams?provinceId=${lakers.provinceId}&scope=city`), [
    'Lakeside Kings',
  ]);
  assert.deepEqual(await all('/teams?cityId=999999&scope=district'), []);
  assert.deepEqual(await all('/players?', 'displayName'), ['Kathmandu Kings captain']);
  assert.deepEqual(await all('/players?scope=province&sport=cricket', 'displayName'), [
    'Patan Pacers captain',
  ]);
});

test('a player’s page has their teams, and nothing private', async () => {
  const player = await me.get(`/players/${kings.captain.id}`);
  assert.deepEqual(
    player.teams.map(({ name, role }) => [name, role]),
    [['Kathmandu Kings', 'captain']],
  );
  assert.doesNotMatch(JSON.stringify([player, await me.get('/players')]), /@example|muted|authId/);
});

test('the order of cities holds across pages of any size', async () => {
  const cities = await Promise.all(['Dharan', 'Ilam', 'Jumla', 'Butwal', 'Gaur'].map(app.cityId));
  const expected = [];
  for (const [rank, count] of [1, 0, 5, 2, 3].entries()) {
    for (const name of times(count, (n) => `${'ZYXWV'[rank]} ${n}`)) {
      await team(name, cities[rank]);
      expected.push(name);
    }
  }
  for (const limit of [1, 2, 3, 30]) {
    const query = `cityOrder=${cities}&limit=${limit}`;
    assert.deepEqual(await all(`/teams?${query}`), expected);
    assert.deepEqual(
      await all(`/players?${query}`, 'displayName'),
      expected.map((name) => `${name} captain`),
    );
  }
  assert.deepEqual(await all(`/teams?cityOrder=${cities}&sport=cricket`), []);
});

async function found(query) {
  const { teams, grounds, matches } = await me.get(`/search?${new URLSearchParams(query)}`);
  return [teams, grounds, matches].flatMap(({ items }) => items.map(({ id }) => id));
}
const ids = (...records) => records.map(({ id }) => id);

test('one query finds teams, grounds and matches by the starts of words', async () => {
  assert.deepEqual(await found({ q: 'KING' }), ids(kings, lakers, arena, atHome, atArena));
  assert.deepEqual(await found({ q: 'etoiles lakeside' }), ids(atHome));
  assert.deepEqual(await found({ q: '@ktm_k' }), ids(kings, atArena));
  assert.deepEqual(await found({ q: 'phewa' }), ids(arena, atArena));
  assert.deepEqual(await found({ q: '100%' }), ids(etoiles, atHome, atArena));
  for (const q of ['ings', '%', '_', 'k_ngs', '\\', "'", '!'])
    assert.deepEqual(await found({ q }), [], q);
});

test('chips narrow each kind that they apply to, and a match is where its ground is', async () => {
  assert.deepEqual(await found({ q: 'king', cityId: pokhara }), ids(lakers, arena, atArena));
  assert.deepEqual(await found({ cityId: kirtipur }), ids(etoiles, atHome));
  assert.deepEqual(await found({ q: 'king', skill: 'beginner' }), ids(arena));
  assert.deepEqual(await found({ q: 'king', sport: 'cricket' }), []);
});

test('a renamed team is found by its new name, and one kind can be paged', async () => {
  await kings.captain.patch(`/teams/${kings.id}`, { name: 'Valley Kings' });
  const query = { q: 'kings', kind: 'teams', limit: 1 };
  const { teams } = await me.get(`/search?${new URLSearchParams(query)}`);
  assert.deepEqual(await found({ ...query, cursor: teams.nextCursor }), ids(kings));
  assert.deepEqual(await found({ q: 'valley ktm', kind: 'teams' }), ids(kings));
});
