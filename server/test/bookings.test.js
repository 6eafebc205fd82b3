import assert from 'node:assert/strict';
import { test } from 'node:test';
import pLimit from 'p-limit';
import { HOUR, MINUTE } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { POSTGRES_ONLY, startCluster } from './support/cluster.js';
import { asForm, quarters } from './support/pictures.js';
import { connect } from './support/socket.js';
import { serverForFile, tally, times } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze('2030-03-01T02:15:00.000Z'); // 08:00 in Kathmandu
const me = await app.user();

const book = (person, ground, startAt, more, headers) =>
  person.call('POST', '/bookings', { groundId: ground.id, startAt, ...more }, headers);
const grid = async (ground, days = 1, person = me) =>
  (await person.get(`/grounds/${ground.id}/slots?date=${app.day(days)}`)).items;
const slot = async (ground, time, person) =>
  (await grid(ground, 1, person)).find(({ startAt }) => startAt === app.at(1, time));
const edit = (ground, changes) => ground.owner.call('PATCH', `/grounds/${ground.id}`, changes);
const block = (ground, from, to, reason) =>
  ground.owner.call('POST', `/grounds/${ground.id}/blocks`, {
    startAt: app.at(1, from),
    endAt: app.at(1, to),
    reason,
  });
const cancel = (person, { id }, reason) =>
  person.call('POST', `/bookings/${id}/cancel`, { reason });

async function stampede(world, via) {
  const ground = await world.ground();
  // Sign-ins share one lock, and 200 at once would outwait the pool on a slow machine.
  const fewAtOnce = pLimit(5);
  const people = await Promise.all(times(200, () => fewAtOnce(world.user)));
  const [startAt, endAt] = [world.at(1, '18:00'), world.at(1, '19:00')];
  const tries = people.map((person, n) => () => book(via(n, person), ground, startAt));
  tries.splice(7, 0, () =>
    ground.owner.call('POST', `/grounds/${ground.id}/blocks`, { startAt, endAt }),
  );
  const replies = await Promise.all(tries.map((attempt) => attempt()));
  assert.deepEqual(tally(replies), { 201: 1, 409: 200 });
  assert.ok(replies.filter(({ body }) => body.message === 'Slot just taken').length >= 199);
  const { items } = await people[0].get(`/grounds/${ground.id}/slots?date=${world.day(1)}`);
  assert.deepEqual(
    items.filter(({ free }) => !free).map((taken) => taken.startAt),
    [startAt],
  );
}

test('200 bookings and a block on one slot have one winner', () =>
  stampede(app, (_, person) => person));

test('so they do across two processes', POSTGRES_ONLY, async (t) => {
  const cluster = await startCluster(t);
  await stampede(cluster.app, cluster.via);
});

test('book, cancel, book again, and a retry of the last is the same booking', async () => {
  const ground = await app.ground();
  const attempt = (key) => book(me, ground, app.at(1, '18:00'), {}, { 'idempotency-key': key });
  await cancel(me, (await attempt('first')).body);
  const [second, retry] = [await attempt('second'), await attempt('second')];
  assert.deepEqual([retry.status, retry.body], [201, second.body]);
  const rows = await app
    .db('bookings')
    .where({ groundId: ground.id })
    .orderBy('status')
    .pluck('status');
  assert.deepEqual(rows, ['cancelled_by_user', 'confirmed']);
});

test('a late-night grid runs past midnight, in the ground’s own time', async () => {
  const ground = await app.ground({ openTime: '06:00', closeTime: '01:00' });
  const slots = await grid(ground);
  assert.deepEqual(
    [slots.length, slots[0].startAt, slots[0].price],
    [19, '2030-03-02T00:15:00.000Z', '1500.00'],
  );
  const { id } = await app.book(me, ground, slots.at(-1).startAt);
  const onDay = async (days) =>
    (await ground.owner.get(`/owner/bookings?date=${app.day(days)}`)).items.map((b) => b.id);
  assert.deepEqual([await onDay(1), await onDay(2)], [[id], []]);
  await edit(ground, { slotMinutes: 90 });
  assert.equal((await grid(ground, 2)).length, 12);
});

test('only a real slot can be booked, not started, within 60 days, 10 at a time', async () => {
  const ground = await app.ground();
  await assertRefused(book(me, ground, app.at(1, '18:30')), 422, 'not_a_slot');
  await assertRefused(book(me, ground, app.at(1, '23:00')), 422, 'not_a_slot');
  await assertRefused(book(me, ground, app.at(0, '08:00')), 422, 'slot_started');
  await assertRefused(book(me, ground, app.at(60, '09:00')), 422, 'too_far_ahead');
  await assertRefused(
    book(me, ground, app.at(1, '09:00'), { teamId: (await app.team()).id }),
    403,
    'not_your_team',
  );
  const replies = await Promise.all(times(12, (n) => book(me, ground, app.at(49 + n, '08:00'))));
  assert.deepEqual(tally(replies), { 201: 10, 422: 2 });
});

test('a booking keeps its time and price through an edit, and a stale price is refused', async () => {
  const ground = await app.ground();
  const { id } = await app.book(me, ground, app.at(1, '18:00'), { price: '1500' });
  await edit(ground, { openTime: '06:30', pricePerSlot: '1,999.90' });
  const kept = await me.get(`/bookings/${id}`);
  assert.deepEqual([kept.startAt, kept.price], [app.at(1, '18:00'), '1500.00']);
  for (const time of ['17:30', '18:30'])
    await assertRefused(book(me, ground, app.at(1, time)), 409, 'slot_yours');
  await assertRefused(
    book(me, ground, app.at(1, '19:30'), { price: '1500.00' }),
    409,
    'price_changed',
  );
  assert.equal(
    (await app.book(me, ground, app.at(1, '19:30'), { price: '1999.9' })).price,
    '1999.90',
  );
});

test('a price or a pin as people type it is read, or refused where it is ambiguous', async () => {
  const ground = await app.ground();
  const prices = { '१५००': '1500.00', '1,50,000': '150000.00', ' 1 200.5 ': '1200.50', 0: '0.00' };
  for (const [typed, read] of Object.entries(prices)) {
    assert.equal((await edit(ground, { pricePerSlot: typed })).body.pricePerSlot, read);
  }
  for (const typed of ['12,5', '-1', '1e3', 'Rs', '15k', '1.500']) {
    assert.ok((await edit(ground, { pricePerSlot: typed })).body.fields.pricePerSlot, typed);
  }
  const { lat, openTime, pricePerSlot } = (
    await edit(ground, { lat: '27,7°', openTime: '6:00', pricePerSlot: 900, currency: 'jpy' })
  ).body;
  assert.deepEqual([lat, openTime, pricePerSlot], [27.7, '06:00', '900']);
  await assertRefused(edit(ground, { closeTime: '06:45' }), 422, 'no_slots');
});

test('a block never takes a booking’s place, and its reason is the owner’s alone', async () => {
  const ground = await app.ground();
  await app.book(me, ground, app.at(1, '18:00'));
  const { message } = await assertRefused(
    block(ground, '17:00', '20:00'),
    409,
    'clashes_with_booking',
  );
  assert.equal(message, 'This clashes with a booking on Sat 2 Mar, 18:00–19:00');
  await assertRefused(block(ground, '12:00', '11:00'), 422, 'ends_before_start');

  const { body: made } = await block(ground, '19:00', '20:30', 'Ram, 9841000000');
  await assertRefused(book(me, ground, app.at(1, '20:00')), 409, 'slot_taken');
  assert.deepEqual((await slot(ground, '20:00', ground.owner)).block, made);
  assert.equal(made.reason, 'Ram, 9841000000');
  assert.doesNotMatch(
    JSON.stringify(await grid(ground, 1, await app.user())),
    /Ram|block|bookingId/,
  );
  await ground.owner.delete(`/grounds/${ground.id}/blocks/${made.id}`);
  assert.equal((await slot(ground, '20:00')).free, true);
});

test('the list filters by place, sport and free time', async () => {
  const cityId = await app.cityId('Pokhara');
  const [taken, blocked, long, night, cricket, closed] = await Promise.all(
    [
      {},
      {},
      { slotMinutes: 90, openTime: '07:00' },
      { openTime: '20:00', closeTime: '02:00' },
      { sports: ['cricket'] },
      {},
    ].map((fields) => app.ground({ cityId, ...fields })),
  );
  await app.book(me, taken, app.at(1, '18:00'));
  await block(blocked, '06:00', '22:00');
  await edit(closed, { active: false });
  const found = async (query) =>
    new Set((await me.get(`/grounds?cityId=${cityId}&${query}`)).items.map(({ id }) => id));
  const just = (...grounds) => new Set(grounds.map(({ id }) => id));

  assert.deepEqual(await found('sport=cricket'), just(cricket));
  assert.deepEqual(await found(`sport=futsal&date=${app.day(1)}`), just(taken, long, night));
  assert.deepEqual(await found(`sport=futsal&date=${app.day(1)}&time=18:00`), just(long));
  assert.deepEqual(await found(`date=${app.day(2)}&time=01:00`), just(night));
  assert.deepEqual(await found(`date=${app.day(-1)}`), just());
});

test('a match is booked while a booking of either team covers its start, at its ground', async (t) => {
  const [ground, elsewhere, home, away] = [
    await app.ground(),
    await app.ground(),
    await app.team(),
    await app.team(),
  ];
  await assert.rejects(
    app.challenge(home, away, { groundId: (await app.ground({ sports: ['cricket'] })).id }),
    /ground_wrong_sport/,
  );
  const match = await app.match(home, away, {
    groundId: ground.id,
    proposedAt: app.at(1, '18:15'),
  });
  const isBooked = async () => (await home.captain.get(`/matches/${match.id}`)).booked;
  await app.book(home.captain, elsewhere, app.at(1, '18:00'), { teamId: home.id });
  assert.deepEqual([match.groundName, await isBooked()], [ground.name, false]);

  const live = await connect(app.url, home.captain.token);
  t.after(() => live.socket.close());
  await live.socket.emitWithAck('ground:watch', { groundId: ground.id });
  const booking = await app.book(away.captain, ground, app.at(1, '18:00'), { teamId: away.id });
  await Promise.all([
    live.next({ kind: 'ground', id: ground.id }),
    live.next({ kind: 'match', id: match.id }),
  ]);
  assert.equal(await isBooked(), true);
  await cancel(away.captain, booking);
  assert.equal(await isBooked(), false);
});

test('closing a ground cancels what is to come, and frees its owner to be a player', async () => {
  const ground = await app.ground();
  const [{ owner }, booker] = [ground, await app.user()];
  await app.book(booker, ground, app.at(1, '18:00'));
  await assertRefused(owner.call('PUT', '/me', { ...owner, role: 'player' }), 422, 'owns_grounds');
  assert.equal((await owner.get(`/grounds/${ground.id}`)).futureBookingCount, 1);
  await edit(ground, { active: false });
  assert.equal((await app.notices(booker, 'booking_cancelled')).length, 1);
  await assertRefused(book(booker, ground, app.at(1, '18:00')), 422, 'ground_closed');
  await owner.put('/me', { ...owner, role: 'player' });
  await assertRefused(edit(ground, { active: true }), 403, 'owners_only');
});

test('a ground has up to 8 photos, and a removed one is deleted', async () => {
  const { id, owner } = await app.ground();
  const picture = await quarters(60, 40).png().toBuffer();
  const add = () => owner.call('POST', `/grounds/${id}/photos`, asForm(picture));
  assert.deepEqual(tally(await Promise.all(times(8, add))), { 201: 8 });
  await assertRefused(add(), 422, 'too_many_photos');
  const [first] = (await owner.get(`/grounds/${id}`)).photos;
  assert.equal(
    (await owner.delete(first.replace('/images', `/grounds/${id}/photos`))).photos.length,
    7,
  );
  assert.equal((await app.anonymous.call('GET', first)).status, 404);
});

test('a user cancels up to 2 hours before and an owner until the end, who sees the contact a day longer', async () => {
  const [ground, booker] = [await app.ground(), await app.user()];
  const [first, second, third] = await Promise.all(
    ['10:00', '11:00', '12:00'].map((time) => app.book(booker, ground, app.at(0, time))),
  );
  const contactOn = async ({ id }) => (await ground.owner.get(`/bookings/${id}`)).booker.contact;
  assert.equal((await cancel(booker, first)).body.status, 'cancelled_by_user');
  app.clock.advance(HOUR + MINUTE);
  await assertRefused(cancel(booker, second), 422, 'too_late_to_cancel');
  assert.equal((await cancel(ground.owner, second, 'Flooded')).body.status, 'cancelled_by_owner');
  assert.equal((await app.notices(booker, 'booking_cancelled'))[0].bookingId, second.id);
  assert.equal((await booker.get(`/bookings/${second.id}`)).cancelReason, 'Flooded');
  assert.deepEqual([await contactOn(first), await contactOn(third)], [null, booker.contact]);
  assert.deepEqual(
    (await booker.get('/home')).bookings.map(({ id }) => id),
    [third.id],
  );

  app.clock.advance(4 * HOUR);
  const tab = async (name) =>
    (await booker.get(`/bookings?tab=${name}`)).items.map(({ status }) => status);
  assert.deepEqual(
    [await tab('upcoming'), await tab('past'), (await tab('cancelled')).length],
    [[], ['completed'], 2],
  );
  app.clock.advance(24 * HOUR);
  assert.equal(await contactOn(third), null);
  await assertRefused(cancel(ground.owner, third), 422, 'booking_over');
});
