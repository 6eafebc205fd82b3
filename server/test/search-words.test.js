import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const me = await app.user();
const [kathmandu, pokhara, dharan] = await Promise.all(
  ['Kathmandu', 'Pokhara', 'Dharan'].map(app.cityId),
);

/** The ids of all results of one kind, read a row at a time. */
async function found(kind, q) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const { [kind]: page } = await me.get(
      `/search?${new URLSearchParams({ kind, q, cursor, limit: 1 })}`,
    );
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

test('a team, a ground and their matches are found however a name’s signs are typed', async () => {
  const foundBy = {
    'St. Xavier’s Old Boys': ["xavier's", 'xaviers', 'xavier’s old'],
    '⚽Lions⚽ United': ['lions'],
    '[GG]Wolves': ['wolves', 'gg'],
    Team_Alpha: ['alpha'],
    'F.C. Jhapa': ['fc jhapa', 'f.c. jhapa'],
    'काठमाडौँ ११': ['काठमाडौं', 'काठमाडौँ 11'],
  };
  for (const [name, queries] of Object.entries(foundBy)) {
    const [team, ground] = [await app.team({ name }), await app.ground({ name })];
    const match = await app.match(team, await app.team({ name: 'Visitors' }));
    for (const q of queries) {
      assert.deepEqual(await found('teams', q), [team.id], q);
      assert.deepEqual(await found('grounds', q), [ground.id], q);
      assert.deepEqual(await found('matches', q), [match.id], q);
    }
  }
});

test('a match is found as people write it, with either team first', async () => {
  const [yak, himal] = [await app.team({ name: 'Yak' }), await app.team({ name: 'Himal' })];
  const match = await app.match(yak, himal);
  const other = await app.match(yak, await app.team({ name: 'Vultures' }), { inHours: 96 });
  for (const word of ['vs', 'VS.', 'v', 'v.', 'v/s', 'versus', 'विरुद्ध', '-']) {
    assert.deepEqual(await found('matches', `Yak ${word} Himal`), [match.id], word);
    assert.deepEqual(await found('matches', `Himal ${word} Yak`), [match.id], word);
  }
  assert.deepEqual(await found('matches', 'Yak vs'), [other.id, match.id]);
  assert.deepEqual(await found('matches', 'Yak v'), [other.id]);
  for (const q of ['vs', '⚽ vs']) assert.deepEqual(await found('matches', q), [], q);
});

test('teams and grounds are found by their city, after those that are named so', async () => {
  for (const [kind, create] of [
    ['teams', app.team],
    ['grounds', app.ground],
  ]) {
    const make = (name, cityId) =>
      create({ name, cityId, ...(kind === 'grounds' && { address: 'Ring Road' }) });
    const local = await make('Annapurna Futsal', kathmandu);
    const elsewhere = await make('Begnas Futsal', pokhara);
    const namesake = await make('Kathmandu Futsal', pokhara);
    const among = async (q) =>
      (await found(kind, q)).filter((id) =>
        [local, elsewhere, namesake].some((each) => each.id === id),
      );
    assert.deepEqual(await among('futsal kathmandu'), [namesake.id, local.id]);
    assert.deepEqual(await among('POKH futsal'), [elsewhere.id, namesake.id]);
    assert.deepEqual(await among('begnas kathmandu'), []);
  }
});

test('a city is searched by its name of today', async () => {
  const team = await app.team({ name: 'Rhinos', cityId: dharan });
  assert.deepEqual(await found('teams', 'rhinos dharan'), [team.id]);
  await app.db('places').where({ id: dharan }).update({ name: 'Vijayapur' });
  assert.deepEqual(await found('teams', 'rhinos vijayapur'), [team.id]);
  assert.deepEqual(await found('teams', 'rhinos dharan'), []);
});

test('a name that folds to many times its length is stored and found', async () => {
  const name = String.fromCodePoint(
    ...Array.from({ length: 40 }, (_, n) => (n % 2 ? 0x3300 + n : 0xfdfa)),
  );
  const team = await app.team({ name });
  assert.deepEqual(await found('teams', name), [team.id]);
});
