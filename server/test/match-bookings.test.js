import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up } from '../src/db/migrations/022-match-bookings.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const read = (person, { id }) => person.get(`/matches/${id}`);
const heard = async (person, type) => (await app.notices(person, type)).length;
const placeOf = ({ groundId, locationText }) => [groundId, locationText];
const close = ({ id, owner }) => owner.patch(`/grounds/${id}`, { active: false });

async function scene({ size = 3 } = {}) {
  const [home, away, ground] = [await app.team({ size }), await app.team(), await app.ground()];
  const startAt = app.at(2, '07:00');
  const agree = (place) =>
    app.match(home, away, { proposedAt: startAt, locationText: null, ...place });
  const book = (person, more) => app.book(person, ground, startAt, { teamId: home.id, ...more });
  return { home, away, ground, startAt, agree, book };
}

test('a booking holds one match, never one at a typed place, and passes on when that is off', async () => {
  const { home, ground, agree, book } = await scene();
  const matches = [await agree({ locationText: 'School yard' })];
  for (let n = 0; n < 2; n += 1) matches.push(await agree({ groundId: ground.id }));
  const booked = async () =>
    (await Promise.all(matches.map((match) => read(home.captain, match)))).map((m) => m.booked);
  await assert.rejects(book(home.captain, { matchId: matches[0].id }), /slot_not_for_match/);
  await book(home.captain, { matchId: matches[2].id });
  assert.deepEqual(await booked(), [false, false, true]);
  await home.captain.post(`/matches/${matches[2].id}/cancel`, { reason: 'Twice' });
  assert.deepEqual(await booked(), [false, true, false]);
});

test('a match agreed after the booking was made takes it', async () => {
  const { home, away, ground, agree, book } = await scene();
  const { id } = await book(home.people[1]);
  const match = await agree({ groundId: ground.id });
  assert.deepEqual([match.booking.id, match.bookedPrice], [id, '1500.00']);
  assert.deepEqual([match.groundLat, match.groundLng], [ground.lat, ground.lng]);
  const theirs = await read(away.captain, match);
  assert.deepEqual([theirs.booked, theirs.bookedPrice], [true, null]);
});

test('a leader’s booking gives a match its place, and a player’s does not', async () => {
  const { home, away, ground, agree, book } = await scene();
  const match = await agree();
  const { id } = await book(home.people[1]);
  assert.deepEqual(placeOf(await read(home.captain, match)), [null, null]);
  await home.people[1].post(`/bookings/${id}/cancel`, {});
  await book(home.captain);
  const seen = await read(away.captain, match);
  assert.deepEqual([seen.groundId, seen.booked], [ground.id, true]);
  assert.equal(await heard(away.captain, 'match_placed'), 1);
});

test('of two sides that book different grounds for a match at once, one is refused', async () => {
  const { home, away, startAt, agree } = await scene();
  const { id: matchId } = await agree();
  const grounds = [await app.ground(), await app.ground()];
  const replies = await Promise.all(
    [home, away].map(({ id: teamId, captain }, n) =>
      captain.call('POST', '/bookings', { groundId: grounds[n].id, startAt, teamId, matchId }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422]);
});

const LOSSES = {
  'the owner cancels': ({ ground }, { id }) => ground.owner.post(`/bookings/${id}/cancel`, {}),
  'the booker cancels': ({ home }, { id }) => home.people[1].post(`/bookings/${id}/cancel`, {}),
  'the ground closes': ({ ground }) => close(ground),
  'the booker deletes their account': ({ home }) => home.people[1].delete('/me'),
};

for (const [name, lose] of Object.entries(LOSSES)) {
  test(`when ${name}, both sides’ leaders and the squad hear, and the match says so`, async () => {
    const s = await scene({ size: 5 });
    const match = await s.agree({ groundId: s.ground.id });
    await app.answer(match, s.home.people, 'yes');
    await s.home.captain.post(`/matches/${match.id}/ready`);
    await lose(s, await s.book(s.home.people[1]));
    for (const { captain } of [s.home, s.away]) {
      const { booked, bookingLost } = await read(captain, match);
      assert.deepEqual([booked, bookingLost], [false, true]);
      assert.equal(await heard(captain, 'match_booking_lost'), 1);
      assert.equal(await heard(captain, 'team_booking_cancelled'), 0);
    }
    assert.equal(await heard(s.home.people[2], 'team_booking_cancelled'), 1);
  });
}

test('booking again takes back the flag and the notices', async () => {
  const { home, away, ground, agree, book } = await scene();
  const match = await agree({ groundId: ground.id });
  await ground.owner.post(`/bookings/${(await book(home.captain)).id}/cancel`, {});
  assert.equal((await app.notices(home.captain, 'booking_cancelled'))[0].matchId, match.id);
  await book(home.captain);
  assert.equal((await read(away.captain, match)).bookingLost, false);
  assert.equal(await heard(away.captain, 'match_booking_lost'), 0);
  assert.equal(await heard(home.people[1], 'team_booking_cancelled'), 0);
});

test('a closed ground is flagged on its matches, and takes no more', async () => {
  const { home, away, ground, agree } = await scene();
  const groundId = ground.id;
  const match = await agree({ groundId });
  const { id, version } = await app.challenge(home, away, { groundId });
  await close(ground);
  assert.equal((await read(away.captain, match)).groundActive, false);
  assert.equal(await heard(away.captain, 'match_ground_closed'), 1);
  const later = app.at(3, '07:00');
  for (const [path, body] of [
    [`/challenges/${id}/accept`, { version }],
    [`/challenges/${id}/counter`, { version, proposedAt: later }],
    [`/matches/${match.id}/move`, { startAt: later }],
    ['/matches', { teamId: away.id, startAt: later, groundId }],
  ]) {
    await assertRefused(away.captain.call('POST', path, body), 422, 'ground_closed');
  }
});

test('a counter leaves one place, also when it sends the old one back', async () => {
  const { home, away, ground } = await scene();
  const groundId = ground.id;
  const { id, ...sent } = await app.challenge(home, away, { groundId, locationText: 'Yard' });
  assert.deepEqual(placeOf(sent), [groundId, null]);
  const counter = async ({ captain }, version, place) =>
    placeOf(await captain.post(`/challenges/${id}/counter`, { version, ...place }));
  assert.deepEqual(await counter(away, 1, { groundId, locationText: 'Park' }), [null, 'Park']);
  assert.deepEqual(await counter(home, 2, { groundId, locationText: 'Park' }), [groundId, null]);
  assert.deepEqual(await counter(away, 3, { locationText: 'Park' }), [null, 'Park']);
});

test('the upgrade ties each stored booking to one match that it fits', async () => {
  const [listed, unplaced, typed] = [await scene(), await scene(), await scene()];
  const named = await scene();
  const cases = [
    [listed, await listed.agree(), false],
    [listed, await listed.agree({ groundId: listed.ground.id }), true],
    [unplaced, await unplaced.agree(), true],
    [typed, await typed.agree({ locationText: 'Yard' }), false],
    [named, await named.agree({ locationText: named.ground.name.toLowerCase() }), true],
  ];
  for (const { home, book } of [listed, unplaced, typed, named]) await book(home.captain);
  await app.db('matches').where({ id: cases[2][1].id }).update({ groundId: null });
  await app.db.raw('drop index bookings_of_match');
  await app.db.raw('alter table bookings drop column "matchId"');
  await up(app.db);
  // Not through the API: PostgreSQL refuses what the server prepared before the columns moved.
  for (const [{ ground }, { id }, isTied] of cases) {
    const { groundId } = await app.db('matches').where({ id }).first('groundId');
    const booked = Boolean(await app.db('bookings').where({ matchId: id }).first('id'));
    assert.deepEqual([booked, groundId], [isTied, isTied ? ground.id : null]);
  }
});
