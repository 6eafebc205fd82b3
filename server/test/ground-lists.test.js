import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_PAGE_SIZE, PAGE_SIZE } from '#rules/limits.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
const player = await app.user();
const idsOf = (rows) => rows.map(({ id }) => id);
const listed = async (path) => (await player.get(path)).items;

// By name. The first 100 are blocked for all of day 2, and the last is closed.
const first = await app.ground({ name: 'Court 1000' });
const row = await app.db('grounds').where({ id: first.id }).first();
const copies = times(649, (n) => ({
  ...row,
  id: randomUUID(),
  nameKey: `court ${1001 + n}`,
  lat: n / 100,
  active: n < 648,
}));
await app.db.batchInsert('grounds', copies, 100);
const [open, closed] = [[row, ...copies.slice(0, -1)], copies.at(-1)];
const [full, free] = [open.slice(0, 100), open.slice(100)];
const span = { startAt: app.at(2, '00:00'), endAt: app.at(3, '00:00') };
await app
  .db('slot_blocks')
  .insert(full.map(({ id }) => ({ id: randomUUID(), groundId: id, ...span })));

for (const [query, expected] of [
  ['', open],
  [`date=${app.day(2)}`, free],
  [`date=${app.day(2)}&time=18:00`, free],
  ['sport=cricket', []],
  [`cityId=${await app.cityId('Pokhara')}`, []],
]) {
  test(`the pins and the pages each hold every ground that matches "${query}"`, async () => {
    assert.deepEqual(await player.get(`/grounds/pins?${query}`), {
      items: expected.map(({ id, lat, lng }) => ({ id, lat, lng })),
      nextCursor: null,
    });
    const pages = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await player.get(`/grounds?${query}&limit=100&cursor=${cursor}`);
      pages.push(...page.items);
      cursor = page.nextCursor;
    }
    assert.deepEqual(idsOf(pages), idsOf(expected));
    assert.deepEqual(idsOf(await listed(`/grounds?${query}`)), idsOf(expected.slice(0, PAGE_SIZE)));
  });
}

test('ids give just those grounds, in their order, if they still match', async () => {
  const wanted = idsOf(free.slice(0, MAX_PAGE_SIZE)).reverse();
  const page = await player.get(`/grounds?ids=${wanted}`);
  assert.deepEqual([idsOf(page.items), page.nextCursor], [wanted, null]);

  const ids = [free[0].id.toUpperCase(), full[0].id, closed.id, randomUUID(), free[0].id];
  assert.deepEqual(idsOf(await listed(`/grounds?ids=${ids}`)), [free[0].id, full[0].id]);
  assert.deepEqual(await listed(`/grounds?ids=${ids}&date=${app.day(2)}&time=07:30`), [
    {
      ...(await player.get(`/grounds/${free[0].id}`)),
      freeSlot: { startAt: app.at(2, '07:00'), endAt: app.at(2, '08:00') },
    },
  ]);
  assert.deepEqual(await listed('/grounds?ids='), []);
  assert.deepEqual(await listed(`/grounds?ids=${closed.id}&mine=true`), []);
  const own = await first.owner.get(`/grounds?ids=${closed.id}&mine=true`);
  assert.deepEqual(idsOf(own.items), [closed.id]);
});

test('a bad id, too many, or a time with no date is refused by its field', async () => {
  for (const [path, field] of [
    [`/grounds?ids=${first.id},1`, 'ids'],
    [`/grounds?ids=${idsOf(open.slice(0, MAX_PAGE_SIZE + 1))}`, 'ids'],
    ['/grounds/pins?time=18:00', 'date'],
  ]) {
    const { status, body } = await player.call('GET', path);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
});

test('a list and a search show a ground as its own route does, however it was edited', async () => {
  const name = 'Arena धुकु "\\ }],{ ⚽';
  await app.db('grounds').where({ id: first.id }).update({ name });
  const ground = await player.get(`/grounds/${first.id}`);
  const { grounds } = await player.get('/search?q=court');
  assert.equal(ground.name, name);
  assert.deepEqual([(await listed('/grounds'))[0], grounds.items[0]], [ground, ground]);
});
