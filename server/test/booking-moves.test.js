import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

/** A player has booked 07:00 for each of the first `weeks` of the team's weekly match. */
async function scene(weeks = 1) {
  const [team, ground] = [await app.team({ size: 2 }), await app.ground()];
  const [captain, booker] = team.people;
  const match = await app.ownMatch(team, { groundId: ground.id, repeat: 'weekly' });
  const ids = [];
  for (let week = 0; week < weeks; week += 1) {
    ids.push(
      (await app.book(booker, ground, app.at(2 + 7 * week, '07:00'), { teamId: team.id })).id,
    );
  }
  const change = (step, body) => captain.post(`/matches/${match.id}/${step}`, body);
  const follow = (body = {}) => booker.call('POST', `/bookings/${ids[0]}/move`, body);
  const held = async () => (await booker.get('/bookings?tab=upcoming')).items;
  const starts = async () => (await held()).map(({ startAt }) => startAt);
  return { ground, captain, booker, match, ids, change, follow, held, starts };
}

test('the booker hears that the match has moved, and moves the booking after it', async () => {
  const { ground, captain, booker, match, ids, change, follow, starts } = await scene();
  const [other, startAt] = [await app.ground({ pricePerSlot: '900' }), app.at(3, '09:00')];
  const moved = await change('move', { startAt, groundId: other.id });
  assert.deepEqual([moved.booked, moved.leftBookings.map(({ id }) => id)], [false, ids]);
  assert.equal((await app.notices(booker, 'booking_match_moved'))[0].bookingId, ids[0]);

  await ground.owner.post('/notifications/read');
  await assertRefused(follow({ price: '1500' }), 409, 'price_changed');
  assert.equal((await follow({ price: '900' })).body.matchId, match.id);
  await assertRefused(follow(), 422, 'booking_not_left');
  assert.deepEqual(await starts(), [startAt]);
  const { booked, bookingLost, leftBookings } = await captain.get(`/matches/${match.id}`);
  assert.deepEqual([booked, bookingLost, leftBookings], [true, false, []]);
  assert.equal((await app.notices(ground.owner, 'booking_given_up')).length, 1);
  assert.equal((await app.notices(other.owner, 'booking_made')).length, 1);
});

test('the old slot is kept when the new one cannot be had, and holds a match that comes back', async () => {
  const { ground, booker, match, change, follow, starts } = await scene();
  await app.book(await app.user(), ground, app.at(2, '09:00'));
  for (const [terms, status, code] of [
    [{ startAt: app.at(2, '09:00') }, 409, 'slot_taken'],
    [{ startAt: app.at(2, '23:00') }, 422, 'no_slot_then'],
    [{ locationText: 'Park' }, 422, 'nowhere_to_move'],
  ]) {
    await change('move', terms);
    await assertRefused(follow(), status, code);
    assert.deepEqual(await starts(), [match.startAt]);
  }
  assert.equal(
    (await change('move', { startAt: match.startAt, groundId: ground.id })).booked,
    true,
  );
  assert.deepEqual(await app.notices(booker, 'booking_match_moved'), []);
});

test('later weeks follow, but for one whose new slot is taken', async () => {
  const { ground, change, follow, starts } = await scene(3);
  await app.book(await app.user(), ground, app.at(9, '08:00'));
  await change('move', { startAt: app.at(2, '08:00'), scope: 'following' });
  assert.deepEqual((await follow({ scope: 'following' })).body.skipped, [app.at(9, '08:00')]);
  assert.deepEqual(await starts(), [app.at(2, '08:00'), app.at(9, '07:00'), app.at(16, '08:00')]);
});

test('a series put off by a week keeps the bookings that it lands on', async () => {
  const { match, change, held } = await scene(2);
  await change('move', { startAt: app.at(9, '07:00'), scope: 'following' });
  assert.deepEqual(
    (await held()).map(({ matchId }) => matchId),
    [null, match.id],
  );
});

test('a cancelled series leaves its bookings for the booker to release in one step', async () => {
  const { booker, match, ids, change, starts } = await scene(3);
  await change('cancel', { reason: 'Monsoon', scope: 'following' });
  assert.equal((await app.notices(booker, 'booking_match_cancelled')).length, 3);
  assert.equal((await booker.get(`/matches/${match.id}`)).leftBookings[0].laterCount, 2);
  await booker.post(`/bookings/${ids[0]}/cancel`, { scope: 'following' });
  assert.deepEqual(await starts(), []);
});

test('a leader who ends a series hears of their own booking of a later week', async () => {
  const { ground, captain, match, change } = await scene(0);
  await app.book(captain, ground, app.at(9, '07:00'), { teamId: match.homeTeamId });
  await change('cancel', { reason: 'Monsoon', scope: 'following' });
  assert.equal((await app.notices(captain, 'booking_match_cancelled')).length, 1);
});
