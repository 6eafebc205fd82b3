import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { assertRosterRules, sidesReadyButShort } from './support/invariants.js';
import { asForm, quarters } from './support/pictures.js';
import { connect } from './support/socket.js';
import { serverForFile, times } from './support/suite.js';
import { tablesHolding } from './support/traces.js';

const app = await serverForFile();

const captainOf = async (team, viewer) =>
  (await viewer.get(`/teams/${team.id}`)).members
    .filter(({ role }) => role === 'captain')
    .map(({ userId }) => userId);

test('nothing of a deleted person is left, and every rule still holds', async () => {
  const me = await app.user({
    contact: 'zq@example.com',
    username: 'zq_me',
    displayName: 'Zq Me',
    role: 'owner',
  });
  const picture = await quarters(60, 60).png().toBuffer();
  const [mine, rivals] = [await app.team({ captain: me, size: 5 }), await app.team()];
  const [alone, ground, elsewhere] = [
    await app.team({ captain: me }),
    await app.ground({ owner: me }),
    await app.ground(),
  ];
  const booker = await app.user();

  await me.put('/me/avatar', asForm(picture));
  await me.post(`/grounds/${ground.id}/photos`, asForm(picture));
  await me.post('/teams/join', { username: rivals.username, note: 'zq request' });
  const past = await app.match(mine, rivals, { inHours: 3, note: 'zq terms' });
  await app.answer(past, [me], 'yes', { note: 'zq answer' });
  app.clock.advance(4 * HOUR);
  await me.post(`/matches/${past.id}/result`, { homeScore: 3, awayScore: 1 });
  await me.post(`/matches/${past.id}/rating`, { level: 'easy' }, { 'idempotency-key': 'zq key' });
  await me.post(`/matches/${(await app.match(mine, rivals)).id}/cancel`, { reason: 'zq reason' });
  const next = await app.match(mine, rivals);
  await app.answer(next, mine.people, 'yes');
  await me.post(`/matches/${next.id}/ready`);
  await me.post(`/grounds/${ground.id}/blocks`, {
    startAt: app.at(2, '06:00'),
    endAt: app.at(2, '07:00'),
    reason: 'zq block',
  });
  for (const [person, where] of [
    [me, elsewhere],
    [booker, ground],
  ]) {
    await me.post(`/bookings/${(await app.book(person, where, app.at(2, '09:00'))).id}/cancel`, {
      reason: 'zq why',
    });
    await app.book(person, where, app.at(2, '10:00'));
  }
  await app.tournament({ organiser: me, entryInfo: 'Write to zq@example.com' });
  const live = await connect(app.url, me.token);
  const [chat] = (await rivals.captain.get('/conversations')).items.filter(
    ({ kind }) => kind === 'challenge',
  );
  await live.socket.emitWithAck('message:send', { conversationId: chat.id, text: 'zq message' });

  // Hashes are random text, so a trace is the marker as a whole word.
  const TRACE = /["' ]zq[ _@]|\/images\//i;
  assert.equal((await tablesHolding(app.db, TRACE)).length, 12);
  const preview = await me.get('/me/deletion');
  assert.deepEqual(preview.teams.map(({ outcome }) => outcome).sort(), ['archived', 'handed_over']);
  assert.deepEqual(
    [preview.bookingCount, preview.grounds.length, preview.groundBookingCount],
    [1, 1, 1],
  );

  await me.delete('/me');
  assert.deepEqual([await tablesHolding(app.db, TRACE), await app.db('images')], [[], []]);
  assert.equal(await live.closed, 'io server disconnect');
  await assertRefused(me.call('GET', '/me'), 401, 'signed_out');
  await assertRosterRules(app.db);
  assert.deepEqual(await sidesReadyButShort(app.db, app.clock.now()), []);

  const [heir] = await captainOf(mine, booker);
  assert.equal(
    (
      await app.notices(
        mine.people.find(({ id }) => id === heir),
        'ready_cleared',
      )
    ).length,
    1,
  );
  assert.ok((await booker.get(`/teams/${alone.id}`)).archivedAt);
  assert.equal((await booker.get(`/teams/${rivals.id}`)).ratingsCount, 1);
  assert.equal((await rivals.captain.get(`/matches/${past.id}`)).homeScore, 3);
  assert.equal(
    (await rivals.captain.get(`/conversations/${chat.id}/messages`)).items[0].text,
    null,
  );
  assert.equal((await app.notices(booker, 'booking_cancelled')).length, 2);
  assert.deepEqual(await app.db('bookings').where({ status: 'confirmed' }), []);
  await assertRefused(booker.call('GET', `/players/${me.id}`), 404, 'not_found');

  const again = await app.user({ contact: me.contact, username: 'zq_me' });
  assert.notEqual(again.id, me.id);
});

test('the captaincy goes to the longest-serving vice-captain, else member', async () => {
  const team = await app.team();
  const people = [];
  while (people.length < 4) {
    app.clock.advance(MINUTE);
    people.push(await app.join(team, await app.user()));
  }
  await app.setRole(team, people[2], 'vice_captain');
  await team.captain.delete('/me');
  assert.deepEqual(await captainOf(team, people[3]), [people[2].id]);
  await people[2].delete('/me');
  assert.deepEqual(await captainOf(team, people[3]), [people[0].id]);
});

test('a request that races the deletion brings nothing back', async () => {
  for (let round = 0; round < 10; round += 1) {
    const [me, { username }, fields] = [await app.user(), await app.team(), await app.teamFields()];
    await Promise.all([
      me.delete('/me'),
      ...times(2, () => me.call('PUT', '/me', me)),
      me.call('POST', '/teams', fields),
      me.call('POST', '/teams/join', { username }),
    ]);
    assert.equal((await app.db('users').where({ id: me.id }).first()).displayName, null);
    assert.deepEqual(
      await app.db('memberships').where({ userId: me.id }).whereNot({ status: 'removed' }),
      [],
    );
  }
});
