import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceRangeOf } from '#rules/prices.js';
import { assertRefused } from './support/client.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze('2030-02-28T02:15:00.000Z'); // A Thursday, 08:00 in Kathmandu
const [FRIDAY, SATURDAY, SUNDAY] = [1, 2, 3];

const band = (days, from, to, price) => ({ days, from, to, price });
const edit = (ground, changes) => ground.owner.call('PATCH', `/grounds/${ground.id}`, changes);
const book = (person, { id }, startAt, more) =>
  person.call('POST', '/bookings', { groundId: id, startAt, ...more });
async function pricesOn({ id, owner }, day) {
  const { items } = await owner.get(`/grounds/${id}/slots?date=${app.day(day)}`);
  return items.map(({ price }) => Number(price));
}

test('a slot takes the band that it starts in, and the small hours are the evening before’s', async () => {
  const ground = await app.ground({
    ...{ openTime: '20:30', closeTime: '02:30' },
    prices: [band([5], '21:00', '01:00', '2000'), band([6], '00:00', '03:00', '900')],
  });
  assert.deepEqual(ground.prices[0], band([5], '21:00', '01:00', '2000.00'));
  assert.deepEqual(await pricesOn(ground, FRIDAY), [1500, 2000, 2000, 2000, 2000, 1500]);
  assert.deepEqual(await pricesOn(ground, SATURDAY), [1500, 1500, 1500, 1500, 900, 900]);
  assert.deepEqual(
    await pricesOn(ground, SUNDAY),
    times(6, () => 1500),
  );
  assert.deepEqual(priceRangeOf(ground), { lowest: '900.00', varies: true });
});

test('an evening’s band runs past midnight at a ground whose day starts there', async () => {
  const hours = { openTime: '00:00', closeTime: '00:00', slotMinutes: 180 };
  const ground = await app.ground({ ...hours, prices: [band([7], '21:00', '03:00', '2000')] });
  const plain = times(7, () => 1500);
  assert.deepEqual(await pricesOn(ground, SUNDAY), [...plain, 2000]);
  assert.deepEqual(await pricesOn(ground, SUNDAY + 1), [2000, ...plain]);
});

test('“from” is never a price that no slot has', async () => {
  const prices = [
    band([1, 2, 3, 4, 5, 6, 7], '06:00', '22:00', '2000'),
    band([1], '22:00', '24:00', '1'),
  ];
  assert.deepEqual(priceRangeOf(await app.ground({ prices })), {
    lowest: '2000.00',
    varies: false,
  });
});

test('a booking pays its band, and keeps that price', async () => {
  const me = await app.user();
  const ground = await app.ground({ prices: [band([5], '17:00', '21:00', '2000')] });
  const startAt = app.at(FRIDAY, '18:00');
  const { message } = await assertRefused(
    book(me, ground, startAt, { price: '1500' }),
    409,
    'price_changed',
  );
  assert.equal(message, 'The price has changed to NPR 2,000');
  const { id } = await app.book(me, ground, startAt, { price: '2000' });
  assert.equal((await edit(ground, { currency: 'JPY' })).body.prices[0].price, '2000');
  assert.deepEqual((await edit(ground, { prices: [] })).body.prices, []);
  assert.equal((await me.get(`/bookings/${id}`)).price, '2000.00');
});

test('overlapping bands are refused by name, and so are bad ones and a thirteenth', async () => {
  const ground = await app.ground();
  const evenings = band([5, 4, 3, 2, 1], '17:00', '21:00', '2000');
  const prices = [evenings, band([5, 6], '20:00', '22:00', '2500')];
  const { fields } = await assertRefused(edit(ground, { prices }), 422, 'bands_overlap');
  assert.equal(
    fields.prices,
    'The prices for Mon–Fri 17:00–21:00 and Fri, Sat 20:00–22:00 overlap',
  );
  const overnight = [band([7], '21:00', '08:00', '1'), band([1], '07:00', '09:00', '2')];
  await assertRefused(edit(ground, { prices: overnight }), 422, 'bands_overlap');

  const hourly = times(13, (n) => band([1], `${n + 6}:00`, `${n + 7}:00`, '1000'));
  await assertRefused(edit(ground, { prices: hourly }), 422, 'too_many_bands');
  const changes = [
    { days: [] },
    { days: [0] },
    { days: [{ toString: 1 }] },
    { to: '25:00' },
    { price: '1.555' },
    { price: { toString: 1 } },
  ];
  for (const bad of [null, 'cheap', [], {}, ...changes.map((each) => ({ ...evenings, ...each }))]) {
    assert.ok((await edit(ground, { prices: [bad] })).body.fields?.prices, JSON.stringify(bad));
  }
  assert.equal((await edit(ground, { prices: hourly.slice(1) })).body.prices.length, 12);
});

test('a slot whose length has changed since it was shown is refused', async () => {
  const [me, ground] = [await app.user(), await app.ground()];
  const [startAt, half, endAt] = ['19:00', '19:30', '20:00'].map((time) => app.at(FRIDAY, time));
  await edit(ground, { slotMinutes: 120 });
  await assertRefused(book(me, ground, startAt, { endAt }), 409, 'slot_changed');
  await edit(ground, { slotMinutes: 30 });
  const { message } = await assertRefused(
    book(me, ground, startAt, { endAt }),
    409,
    'slot_changed',
  );
  assert.match(message, /now 30 minutes, for NPR 1,500/);
  const { id } = await app.book(me, ground, startAt, { endAt: half });

  const again = await assertRefused(book(me, ground, startAt), 409, 'slot_yours');
  assert.equal(again.params.bookingId, id);
  await assertRefused(book(await app.user(), ground, startAt), 409, 'slot_taken');
});
