import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratch } from './support/cli.js';
import { createClient } from './support/client.js';
import { asForm, quarters } from './support/pictures.js';
import { startTestServer } from './support/server.js';
import { serverForFile, times } from './support/suite.js';

// Lists send stored cards, and a ground's own route reads its columns. The two must never differ.

const app = await serverForFile();
const player = await app.user();
const picture = await quarters(800, 600).jpeg().toBuffer();

const entryIn = ({ items }, id) => items.find((item) => item.id === id);

async function assertListedAsItIs({ id, owner }) {
  const ground = await player.get(`/grounds/${id}`);
  assert.deepEqual(entryIn(await owner.get('/grounds?mine=true'), id), ground);
  const dated = entryIn(await player.get(`/grounds?date=${app.day(2)}&time=07:30`), id);
  const freeSlot = { startAt: app.at(2, '07:00'), endAt: app.at(2, '08:00') };
  const { grounds } = await player.get(`/search?q=${encodeURIComponent(ground.name)}`);
  assert.deepEqual(
    [entryIn(await player.get('/grounds'), id), entryIn(grounds, id), dated],
    ground.active ? [ground, ground, { ...ground, freeSlot }] : [undefined, undefined, undefined],
  );
  return ground;
}

test('every list shows each kind of edit at once', async () => {
  const ground = await app.ground();
  const { owner } = ground;
  const path = `/grounds/${ground.id}`;
  await assertListedAsItIs(ground);

  const edits = [
    { name: 'धुकु "Arena" \\ }],{ ⚽', address: '</script>","freeSlot":{}' },
    { sports: ['cricket', 'futsal'], cityId: await app.cityId('Pokhara'), lat: -0.1, lng: 84 },
    { pricePerSlot: '12.345', currency: 'KWD', openTime: '05:00' },
    { active: false },
    { active: true },
  ];
  for (const edit of edits) {
    await owner.patch(path, edit);
    const listed = await assertListedAsItIs(ground);
    assert.deepEqual(listed, { ...listed, ...edit });
  }

  await owner.post(`${path}/photos`, asForm(picture));
  const { photos } = await assertListedAsItIs(ground);
  assert.equal(photos.length, 1);
  await owner.delete(`${path}/photos/${photos[0].split('/').pop()}`);
  assert.deepEqual((await assertListedAsItIs(ground)).photos, []);
});

test('edits that race leave a card that has them all', async () => {
  const ground = await app.ground();
  const path = `/grounds/${ground.id}`;
  await Promise.all([
    ...times(4, () => ground.owner.post(`${path}/photos`, asForm(picture))),
    ...times(10, (n) => ground.owner.patch(path, { name: `Court ${n}` })),
    ...times(10, (n) => ground.owner.patch(path, { pricePerSlot: `${1000 + n}` })),
  ]);
  assert.equal((await assertListedAsItIs(ground)).photos.length, 4);
});

test('a deleted owner’s photos leave the card too', async () => {
  const { id, owner } = await app.ground();
  await owner.post(`/grounds/${id}/photos`, asForm(picture));
  await owner.delete('/me');
  const { card } = await app.db('grounds').where({ id }).first();
  assert.deepEqual(JSON.parse(card).photos, []);
});

test('a list is JSON even when it is empty', async () => {
  const { headers, body } = await player.call('GET', '/grounds?mine=true');
  assert.equal(headers.get('content-type'), 'application/json; charset=utf-8');
  assert.deepEqual(body, { items: [], nextCursor: null });
});

test('a start makes again the cards that are missing or out of date', async (t) => {
  const settings = { DATA_DIR: await scratch(t) };
  const first = await startTestServer(settings);
  const { id, owner } = await first.ground({ name: 'Dhuku' });
  const other = await first.ground({ name: 'Shantinagar' });
  const { items } = await owner.get('/grounds');
  await first.db('grounds').where({ id }).update({ card: null });
  await first.db('grounds').where({ id: other.id }).update({ card: '{}' });
  await first.close();

  const second = await startTestServer(settings);
  t.after(second.close);
  assert.equal(items.length, 2);
  assert.deepEqual((await createClient(second.url, owner.token).get('/grounds')).items, items);
});
