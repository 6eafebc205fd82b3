import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { connect } from './support/socket.js';
import { serverForFile, statementsOf } from './support/suite.js';

const app = await serverForFile();
const ids = (items) => items.map(({ id }) => id);

/** The second player has booked for the team. */
async function scene(groundFields) {
  const [team, ground] = [await app.team({ size: 3 }), await app.ground(groundFields)];
  const [captain, booker, player] = team.people;
  const booking = await app.book(booker, ground, app.at(2, '07:00'), { teamId: team.id });
  return { team, ground, captain, booker, player, booking, path: `/bookings/${booking.id}` };
}

async function listedFor(person) {
  const { items } = await person.get('/bookings?tab=upcoming');
  assert.deepEqual(ids((await person.get('/home')).bookings), ids(items));
  return ids(items);
}

test('the squad sees who booked for the team, but no contact, and cannot cancel', async () => {
  const { ground, captain, booker, player, booking, path } = await scene();
  const own = await app.book(booker, ground, app.at(2, '09:00'));
  assert.deepEqual(await listedFor(booker), [booking.id, own.id]);
  assert.deepEqual(await listedFor(player), [booking.id]);
  await assertRefused(player.call('GET', `/bookings/${own.id}`), 403, 'not_your_booking');

  const seen = await player.get(path);
  assert.deepEqual([seen.bookedByName, seen.booker], [booker.displayName, undefined]);
  assert.ok(!JSON.stringify([seen, await player.get('/bookings')]).includes(booker.contact));
  await assertRefused(captain.call('POST', `${path}/cancel`, {}), 403, 'not_your_booking');
});

test('the squad hears of a cancellation at once, and its reason stays with the booker', async (t) => {
  const { ground, booker, player, booking, path } = await scene();
  const { socket, next } = await connect(app.url, player.token);
  t.after(() => socket.close());
  await ground.owner.post(`${path}/cancel`, { reason: 'You owe us for last week' });
  await next({ name: 'changed', kind: 'booking', id: booking.id });
  const [seen] = (await player.get('/bookings?tab=cancelled')).items;
  assert.deepEqual([seen.status, seen.cancelReason], ['cancelled_by_owner', null]);
  assert.equal((await booker.get(path)).cancelReason, 'You owe us for last week');
});

test('whoever has left or only asked to join sees no booking of the team but their own', async () => {
  const { team, captain, booker, player, booking, path } = await scene();
  const asker = await app.user();
  await asker.post('/teams/join', { username: team.username });
  await app.ownMatch(team, { bookingId: booking.id });
  for (const { id } of [player, booker]) await captain.delete(`/teams/${team.id}/members/${id}`);

  for (const person of [asker, player]) {
    assert.deepEqual(await listedFor(person), []);
    await assertRefused(person.call('GET', path), 403, 'not_your_booking');
  }
  assert.deepEqual(await listedFor(booker), [booking.id]);
  assert.equal((await booker.get(path)).matchId, null);
});

test('a leader can ask the squad until a match lies within the booking', async () => {
  const { team, ground, captain, booker, booking, path } = await scene();
  const offerTo = async (person) => {
    const { canAskSquad, matchId } = await person.get(path);
    return [canAskSquad, matchId];
  };
  await app.ownMatch(team, { startAt: booking.endAt });
  await app.ownMatch(team, { groundId: (await app.ground()).id });
  assert.deepEqual(await offerTo(captain), [true, null]);
  assert.deepEqual(await offerTo(booker), [false, null]);

  const match = await app.ownMatch(team, { startAt: app.at(2, '07:15') });
  assert.deepEqual([match.bookedPrice, match.bookedCurrency], ['1500.00', 'NPR']);
  assert.deepEqual(await offerTo(captain), [false, match.id]);
  assert.deepEqual(await offerTo(booker), [false, match.id]);
  assert.deepEqual(await offerTo(ground.owner), [false, null]);
  const again = { teamId: team.id, startAt: booking.startAt, bookingId: booking.id };
  await assertRefused(captain.call('POST', '/matches', again), 409, 'booking_has_match');

  await captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });
  assert.deepEqual(await offerTo(captain), [true, null]);
});

const REFUSED = {
  'is for another sport': () => scene({ sports: ['cricket'] }),
  'is cancelled': async (s) => s.booker.post(`${s.path}/cancel`, {}).then(() => s),
  'has started': (s) => {
    app.clock.freeze(s.booking.startAt);
    return s;
  },
};

for (const [name, arrange] of Object.entries(REFUSED)) {
  test(`a booking that ${name} offers no match, as it would be refused`, async () => {
    const { team, captain, booking } = await arrange(await scene());
    const [listed] = (await captain.get('/bookings')).items;
    assert.equal(listed.canAskSquad, false);
    const asked = { teamId: team.id, startAt: booking.startAt, bookingId: booking.id };
    assert.equal((await captain.call('POST', '/matches', asked)).status, 422);
  });
}

test('a list of bookings runs no more statements as it grows', async () => {
  const { team, captain, booking } = await scene();
  const count = () => statementsOf(() => captain.get('/bookings'));
  const before = await count();
  for (const days of [5, 6, 7]) {
    await app.book(captain, { id: booking.groundId }, app.at(days, '09:00'), { teamId: team.id });
  }
  assert.equal(await count(), before);
});
