import assert from 'node:assert/strict';
import { test } from 'node:test';
import i18next from 'i18next';
import { initI18n } from '#rules/i18n.js';
import { describeNotice } from '#rules/notices.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze('2030-02-28T18:25:00.000Z'); // 00:10 on 1 March in Kathmandu
const { t } = initI18n(i18next.createInstance(), { getZone: () => 'Asia/Kathmandu' });

const edit = (ground, changes) => ground.owner.call('PATCH', `/grounds/${ground.id}`, changes);
const told = async (person, type) =>
  (await app.notices(person, type)).map((each) => describeNotice(t, each));

test('a price is read as it is written on a board', async () => {
  const ground = await app.ground({ pricePerSlot: '1' });
  for (const typed of [
    'Rs. 1,500',
    '1500/-',
    'Rs.1500/-',
    'NPR 1500',
    'रु. १,५००',
    '1500 rs',
    '₨1500',
  ]) {
    assert.equal((await edit(ground, { pricePerSlot: typed })).body.pricePerSlot, '1500.00', typed);
  }
});

test('a far pin or an unknown currency is refused, naming the cause', async () => {
  const owner = await app.user({ role: 'owner' });
  const list = async (fields) => owner.call('POST', '/grounds', await app.groundFields(fields));
  const swapped = await assertRefused(list({ lat: 85.3, lng: 27.7 }), 422, 'pin_swapped');
  assert.match(swapped.fields.lat, /100 km from Kathmandu.*try 27.7, 85.3/);
  await assertRefused(list({ lat: 0, lng: 0 }), 422, 'pin_unset');
  await assertRefused(list({ lat: 28.62 }), 422, 'pin_too_far');
  assert.equal((await list({ lat: 28.58 })).status, 201);
  const { fields } = await assertRefused(list({ currency: 'NRS' }), 422, 'unknown_currency');
  assert.equal(fields.currency, 'NRS is not a currency code. Did you mean NPR?');

  const { items } = await owner.get('/places');
  const unlocated = items.find(({ name }) => name === 'Budhanilkantha');
  assert.equal(unlocated.lat, null);
  await assertRefused(list({ cityId: unlocated.id, lat: 85.3, lng: 27.7 }), 422, 'pin_swapped');
  const ground = await app.ground({ cityId: unlocated.id });
  await assertRefused(edit(ground, { cityId: await app.cityId('Pokhara') }), 422, 'pin_too_far');
});

test('a ground stored with a far pin and an odd currency is still booked, edited and closed', async () => {
  const ground = await app.ground();
  const stored = { lat: 85.3, lng: 27.7, currency: 'NRS' };
  await app.db('grounds').where({ id: ground.id }).update(stored);
  assert.equal((await app.book(await app.user(), ground, app.at(1, '18:00'))).currency, 'NRS');
  for (const changes of [{ ...stored, name: 'Renamed' }, { currency: 'NPR' }, { active: false }]) {
    assert.equal((await edit(ground, changes)).status, 200);
  }
});

test('a ground’s number may be a landline, and goes with its owner’s account', async () => {
  const [player, ground] = [await app.user(), await app.ground({ phone: '01-4412345' })];
  const shown = async () => (await player.get(`/grounds/${ground.id}`)).phone;
  await edit(ground, { name: 'Renamed' });
  assert.equal(await shown(), '+97714412345');
  for (const phone of ['12', 'a@example.com'])
    await assertRefused(edit(ground, { phone }), 422, 'bad_ground_phone');
  assert.equal((await edit(ground, { phone: '' })).body.phone, null);
  assert.equal((await edit(ground, { phone: '९८४१ २३४५६७' })).body.phone, '+9779841234567');
  await ground.owner.call('DELETE', '/me');
  assert.equal(await shown(), null);
});

test('each booker hears once of a new address, and hears why a booking was cancelled', async () => {
  const [me, ground] = [await app.user(), await app.ground({ name: 'Arena' })];
  const { id } = await app.book(me, ground, app.at(2, '18:00'));
  await app.book(me, ground, app.at(1, '18:00'));
  await edit(ground, { address: ground.address, pricePerSlot: '1600' });
  assert.deepEqual(await told(me), []);
  for (const address of ['Old Road', 'Ring Road']) await edit(ground, { address });
  await ground.owner.post(`/bookings/${id}/cancel`, { reason: 'Flooded' });
  assert.deepEqual(await told(me), [
    'Arena cancelled your booking on Sun 3 Mar, 18:00: “Flooded”',
    'Arena, which you booked for Sat 2 Mar, 18:00, has a new address: Ring Road',
  ]);
});

test('at 00:10 a search for today finds what is left of the night', async () => {
  const { id, owner } = await app.ground({
    openTime: '18:00',
    closeTime: '04:00',
    slotMinutes: 120,
  });
  const firstFree = async (query) =>
    (await owner.get(`/grounds?ids=${id}&date=${query}`)).items[0].freeSlot.startAt;
  assert.equal(await firstFree(app.day(0)), app.at(0, '02:00'));
  assert.equal(await firstFree(`${app.day(0)}&time=02:00`), app.at(0, '02:00'));
  assert.equal(await firstFree(app.day(1)), app.at(1, '18:00'));
});
