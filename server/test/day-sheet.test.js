import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { isOutsideHours, weeklyStarts } from '#rules/day-sheet.js';
import { assertRefused } from './support/client.js';
import { POSTGRES_ONLY, startCluster } from './support/cluster.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
const morning = () => app.clock.freeze('2030-03-01T02:45:00.000Z'); // 08:30 in Kathmandu
morning();
beforeEach(morning);

const call = (ground, startAt, more, headers) =>
  ground.owner.call(
    'POST',
    '/owner/bookings',
    { groundId: ground.id, startAt, customerName: 'Ram Thapa', ...more },
    headers,
  );
const take = async (...args) => (await call(...args)).body.items;
const mark = ({ owner }, { id }, outcome) => owner.call('PATCH', `/bookings/${id}`, { outcome });
const edit = ({ owner, id }, changes) => owner.patch(`/grounds/${id}`, changes);
const span = (days, from, to) => ({ startAt: app.at(days, from), endAt: app.at(days, to) });
const spanOf = ({ startAt, endAt }) => ({ startAt, endAt });
async function held({ owner }, days) {
  const { courts } = await owner.get(`/owner/day?date=${app.day(days)}`);
  return courts[0].cells.filter((cell) => cell.booking || cell.block).map(spanOf);
}
const slots = async (person, { id }) =>
  (await person.get(`/grounds/${id}/slots?date=${app.day(1)}`)).items;

test('a phone booking holds its slot, and only the owner learns whose it is', async () => {
  const [ground, player] = [await app.ground(), await app.user()];
  const evening = span(1, '18:00', '19:00');
  const [booking] = await take(ground, evening.startAt, { customerPhone: '984-123 4562' });
  assert.deepEqual(
    [booking.userId, booking.customerName, booking.customerPhone, booking.price],
    [null, 'Ram Thapa', '+9779841234562', '1500.00'],
  );
  assert.deepEqual(
    (await slots(player, ground)).filter(({ free }) => !free),
    [{ ...evening, price: '1500.00', currency: 'NPR', free: false }],
  );
  const mine = { groundId: ground.id, ...evening };
  await assertRefused(player.call('POST', '/bookings', mine), 409, 'slot_taken');
  await assertRefused(player.call('GET', `/bookings/${booking.id}`), 403, 'not_your_booking');
  await assertRefused(call(ground, evening.startAt), 409, 'slot_taken');
  const badNumber = await call(ground, app.at(1, '19:00'), { customerPhone: '12' });
  assert.deepEqual(Object.keys(badNumber.body.fields), ['customerPhone']);
});

test('a walk-in takes a slot under way, and a caller one beyond the players’ window', async () => {
  const ground = await app.ground();
  assert.equal((await take(ground, app.at(0, '08:00'), { price: '0' }))[0].price, '0.00');
  assert.equal((await call(ground, app.at(200, '08:00'))).status, 201);
  await assertRefused(call(ground, app.at(0, '07:00')), 422, 'slot_over');
  await assertRefused(call(ground, app.at(400, '08:00')), 422, 'too_far_ahead');
  await assertRefused(call(ground, app.at(1, '08:30')), 422, 'not_a_slot');
  await assertRefused(call(ground, null, span(1, '08:00', '10:00')), 409, 'slots_changed');
});

test('eight weeks with the third taken make seven and name it, also to a retry', async () => {
  const ground = await app.ground();
  await app.book(await app.user(), ground, app.at(15, '18:00'));
  const send = () => call(ground, app.at(1, '18:00'), { weeks: 8 }, { 'idempotency-key': 'k' });
  const { body } = await send();
  assert.deepEqual([body.items.length, body.skipped], [7, [app.at(15, '18:00')]]);
  assert.deepEqual((await send()).body, body);

  const ids = body.items.map(({ id }) => id);
  const cancel = (n, scope) => ground.owner.post(`/bookings/${ids[n]}/cancel`, { scope });
  await cancel(1);
  await cancel(5, 'this');
  await cancel(3, 'following');
  const left = app.db('bookings').where({ groundId: ground.id, status: 'confirmed' });
  assert.deepEqual(
    await left.orderBy('startAt').pluck('startAt'),
    [1, 15, 22].map((days) => app.at(days, '18:00')),
  );
});

test('phone bookings are not the owner’s own, and go with the owner’s account', async () => {
  const ground = await app.ground();
  const { owner } = ground;
  await take(ground, app.at(1, '18:00'), { weeks: 26, customerPhone: '9841234562' });
  assert.deepEqual((await owner.get('/bookings')).items, []);
  assert.deepEqual((await owner.get('/home')).bookings, []);
  await app.book(owner, ground, app.at(1, '19:00'));
  await edit(ground, { address: 'A new street' });

  await owner.put(`/owner/barred/${(await app.user()).id}`);
  assert.equal((await owner.call('DELETE', '/me')).status, 204);
  const rows = await app.db('bookings').where({ groundId: ground.id });
  assert.doesNotMatch(JSON.stringify(rows), /Ram|9841234562|confirmed/i);
  assert.deepEqual(await app.db('barred_players').where({ ownerId: owner.id }), []);
});

test('earlier customers are suggested once each, to their own owner alone', async () => {
  const [ground, other] = [await app.ground(), await app.ground()];
  await take(ground, app.at(1, '18:00'), { weeks: 3, customerPhone: '9841234562' });
  await take(ground, app.at(1, '19:00'), { customerName: 'सीता राई' });
  const names = async ({ owner }, q) =>
    (await owner.get(`/owner/customers?q=${q}`)).items.map((each) => each.customerName).sort();
  assert.deepEqual(await names(ground, ''), ['Ram Thapa', 'सीता राई']);
  for (const q of ['THA', '98412']) assert.deepEqual(await names(ground, q), ['Ram Thapa']);
  assert.deepEqual(await names(ground, 'सी'), ['सीता राई']);
  assert.deepEqual(await names(other, ''), []);
});

test('no-shows count for a person across one owner’s courts, and a number shows for a day', async () => {
  const [ground, elsewhere, player] = [await app.ground(), await app.ground(), await app.user()];
  const courts = [ground, await app.ground({ owner: ground.owner }), elsewhere];
  const booked = [];
  for (const court of courts) booked.push(await app.book(player, court, app.at(0, '10:00')));
  const [byPhone] = await take(ground, app.at(0, '09:00'));
  await assertRefused(mark(ground, booked[0], 'no_show'), 422, 'booking_not_started');
  assert.equal((await mark(ground, booked[0], 'paid')).body.outcome, 'paid');

  const [lastMinute, dayAfter] = [app.at(1, '10:59'), app.at(1, '11:00')];
  app.clock.freeze(lastMinute);
  for (const [n, court] of courts.entries()) await mark(court, booked[n], 'no_show');
  const seenBy = (person) => person.get(`/bookings/${booked[0].id}`);
  const { booker } = await seenBy(ground.owner);
  assert.deepEqual([booker.noShows, booker.contact], [2, player.contact]);
  assert.equal((await seenBy(player)).outcome, undefined);
  assert.equal((await mark(ground, booked[0], null)).body.booker.noShows, 1);

  await mark(ground, byPhone, 'no_show');
  const [again] = await take(ground, app.at(3, '09:00'), { customerName: 'ram thapa' });
  assert.equal(again.booker.noShows, 1);
  app.clock.freeze(dayAfter);
  assert.equal((await seenBy(ground.owner)).booker.contact, null);
});

test('a barred player keeps their booking, and makes no more with that owner under any +tag', async () => {
  const [ground, elsewhere] = [await app.ground(), await app.ground()];
  const player = await app.user({ contact: 'late@example.com' });
  const alias = await app.user({ contact: 'late+2@example.com' });
  const { id } = await app.book(player, ground, app.at(1, '10:00'));
  const path = `/owner/barred/${player.id}`;
  await ground.owner.put(path);
  assert.equal((await ground.owner.call('PUT', path)).status, 204);
  const next = { groundId: ground.id, startAt: app.at(1, '11:00') };
  for (const person of [player, alias]) {
    await assertRefused(person.call('POST', '/bookings', next), 403, 'barred');
    assert.equal((await person.get(`/grounds/${next.groundId}`)).barred, true);
  }
  await app.book(player, elsewhere, next.startAt);
  const { status, booker } = await ground.owner.get(`/bookings/${id}`);
  assert.deepEqual([status, booker.barred], ['confirmed', true]);
  assert.equal((await ground.owner.get('/owner/barred')).items[0].userId, player.id);
  await ground.owner.call('DELETE', path);
  assert.equal((await player.call('POST', '/bookings', next)).status, 201);
});

test('every booking and block shows at its own time, whatever the grid becomes', async () => {
  const [ground, first, second] = [await app.ground(), await app.user(), await app.user()];
  const [early, six, seven] = [
    span(1, '06:00', '07:00'),
    span(1, '18:00', '19:00'),
    span(1, '19:00', '20:00'),
  ];
  const block = span(1, '21:00', '22:00');
  for (const { startAt } of [early, six]) await app.book(first, ground, startAt);
  await app.book(second, ground, seven.startAt);
  await ground.owner.post(`/grounds/${ground.id}/blocks`, block);
  const shownTo = async (person) =>
    (await slots(person, ground)).filter((slot) => slot.bookingId || slot.block).map(spanOf);

  await edit(ground, { slotMinutes: 120, openTime: '08:00', closeTime: '20:00' });
  assert.deepEqual([await shownTo(first), await shownTo(second)], [[early, six], [seven]]);
  assert.deepEqual(await shownTo(ground.owner), [early, six, seven, block]);
  assert.deepEqual(await held(ground, 1), [early, six, seven, block]);

  const { items } = await ground.owner.get(`/grounds/${ground.id}/busy`);
  const outside = (openTime, closeTime) =>
    items.filter((each) => isOutsideHours({ openTime, closeTime }, each, 'Asia/Kathmandu'));
  assert.deepEqual(outside('08:00', '20:00').map(spanOf), [early, block]);
  assert.deepEqual(outside('08:00', '08:00'), []);

  await edit(ground, { closeTime: '08:00' });
  assert.deepEqual(await held(ground, 1), [early, six, seven, block]);
});

test('a weekly 07:00 in London stays 07:00 across a clock change', () => {
  assert.deepEqual(weeklyStarts('2030-03-25T07:00:00.000Z', 2, 'Europe/London'), [
    '2030-03-25T07:00:00.000Z',
    '2030-04-01T06:00:00.000Z',
  ]);
});

async function race(world, via) {
  const ground = await world.ground();
  const weeks = times(4, (week) => world.at(1 + 7 * week, '18:00'));
  const tries = [];
  for (let n = 0; n < 24; n += 1) {
    const slot = { groundId: ground.id, startAt: weeks[n % 4] };
    const byPhone = { ...slot, customerName: `Caller ${n}`, weeks: n % 3 ? 4 - (n % 4) : 1 };
    tries.push([via(n, await world.user()), '/bookings', slot]);
    tries.push([via(n + 1, ground.owner), '/owner/bookings', byPhone]);
  }
  const replies = await Promise.all(tries.map(([who, ...sent]) => who.call('POST', ...sent)));
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([201, 409]));
  const won = replies
    .filter(({ status }) => status === 201)
    .flatMap(({ body }) => body.items ?? body);
  assert.deepEqual(won.map(({ startAt }) => startAt).sort(), weeks);
  const { items } = await ground.owner.get(`/grounds/${ground.id}/busy`);
  assert.deepEqual(
    items.map(({ startAt }) => startAt),
    weeks,
  );
}

test('players, phone bookings and weekly ones race, and each week has one winner', () =>
  race(app, (_, person) => person));

test('so it has across two processes', POSTGRES_ONLY, async (t) => {
  const cluster = await startCluster(t);
  await race(cluster.app, cluster.via);
});
