import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#rules/time.js';
import { startKannel, startMailServer } from './support/gateways.js';
import { connect } from './support/socket.js';
import { serverForTest, times } from './support/suite.js';

/** A ready badminton side, whose only yes is a player's and not the captain's. */
async function scene(t, start, { env, contact, name } = {}) {
  const gateway = await start();
  t.after(gateway.close);
  const app = await serverForTest(t, {
    ...gateway.env,
    PUBLIC_URL: 'https://play.example',
    ...env,
  });
  const captain = await app.user({ contact });
  const home = await app.team({ captain, size: 2, sport: 'badminton', name: name ?? 'Smashers' });
  const match = await app.match(home, await app.team({ sport: 'badminton' }));
  const say = (state) => app.answer(match, [home.people[1]], state);
  const markReady = () => captain.post(`/matches/${match.id}/ready`);
  await say('yes');
  await markReady();
  await app.db('outbox').delete();
  async function passTime(ms = MINUTE) {
    app.clock.advance(ms);
    await Promise.all(times(3, app.runJobs));
  }
  return { app, gateway, captain, home, match, say, markReady, passTime };
}

test('a cleared ready is mailed once to a leader whose app is closed', async (t) => {
  const name = 'Smashers\r\nBcc: x@example.com';
  const { gateway, captain, match, say, passTime } = await scene(t, startMailServer, { name });
  await passTime();
  assert.deepEqual(gateway.received, []);
  await say('no');
  await passTime();
  await passTime(10 * MINUTE);
  assert.deepEqual(
    gateway.received.map(({ to }) => to),
    [[captain.contact]],
  );
  assert.ok(gateway.received[0].raw.includes(`https://play.example/app/matches/${match.id}`));
  assert.match(gateway.received[0].raw, /is no longer ready/);
  assert.doesNotMatch(gateway.received[0].raw, /^Bcc:/m);
});

test('nobody who is connected is mailed, unless the connection turns out to be dead', async (t) => {
  const { app, gateway, captain, say, markReady, passTime } = await scene(t, startMailServer);
  const live = await connect(app.url, captain.token);
  await say('no');
  await passTime();
  await passTime(MINUTE);
  assert.deepEqual([gateway.received, await app.db('outbox')], [[], []]);

  await say('yes');
  await markReady();
  await say('no');
  await passTime(MINUTE / 2);
  app.app.io.disconnectSockets(true);
  await live.closed;
  await passTime(MINUTE);
  assert.equal(gateway.received.length, 1);
});

test('mail that fails is retried, unless it is refused for good or is no longer true', async (t) => {
  const { app, gateway, say, markReady, passTime } = await scene(t, startMailServer);
  async function clearWhileMailGives(code) {
    await say('yes');
    await markReady();
    gateway.failWith = code;
    await say('no');
    await passTime();
    gateway.failWith = null;
  }
  await clearWhileMailGives(451);
  await passTime(MINUTE);
  assert.equal(gateway.received.length, 1);

  await clearWhileMailGives(550);
  await passTime(MINUTE);
  await clearWhileMailGives(451);
  await say('yes');
  await markReady();
  await passTime(MINUTE);
  await clearWhileMailGives(451);
  for (let day = 0; day < 9; day += 1) await passTime(2 * DAY);
  assert.deepEqual([gateway.received.length, await app.db('outbox')], [1, []]);
});

test('reminders and cancellations are mailed too', async (t) => {
  const { gateway, captain, home, match, say, passTime } = await scene(t, startMailServer);
  await say('maybe');
  await captain.post(`/matches/${match.id}/remind`);
  await passTime();
  await captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });
  await passTime();
  const toPlayer = gateway.received.filter(({ to }) => to[0] === home.people[1].contact);
  assert.deepEqual(
    toPlayer.map(({ raw }) => /needs your answer|is cancelled/.exec(raw)[0]),
    ['needs your answer', 'is cancelled'],
  );
});

for (const [SMS_NOTICES, count] of [
  ['true', 1],
  ['false', 0],
]) {
  test(`with SMS_NOTICES=${SMS_NOTICES}, ${count} urgent notice goes by SMS`, async (t) => {
    const options = { env: { SMS_NOTICES }, contact: '+9779841234567', name: 'युवा & Co' };
    const { gateway, say, passTime } = await scene(t, startKannel, options);
    await say('no');
    await passTime();
    const sent = gateway.received.map(({ to, coding, text }) => [to, coding, text.slice(0, 9)]);
    assert.deepEqual(
      sent.slice(0, 1),
      times(count, () => ['+9779841234567', '2', 'युवा & Co']),
    );
  });
}

for (const name of ['matches', 'email']) {
  test(`the ${name} switch stops the mail, and not the inbox`, async (t) => {
    const { app, gateway, captain, say, passTime } = await scene(t, startMailServer);
    await captain.patch('/me/notifications', { [name]: false, chat: false });
    assert.deepEqual((await captain.patch('/me/notifications', { chat: true })).muted, [name]);
    const live = await connect(app.url, captain.token);
    await say('no');
    assert.equal((await live.next({ type: 'ready_cleared' })).muted, name === 'matches');
    app.app.io.disconnectSockets(true);
    await passTime();
    assert.deepEqual(
      [gateway.received, (await app.notices(captain, 'ready_cleared')).length],
      [[], 1],
    );
  });
}

test('a booking that its owner cancels is mailed to the booker, with the reason', async (t) => {
  const { app, gateway, captain, passTime } = await scene(t, startMailServer);
  const ground = await app.ground();
  const { id } = await app.book(captain, ground, app.at(1, '18:00'));
  await ground.owner.post(`/bookings/${id}/cancel`, { reason: 'Flooded' });
  await passTime();
  assert.deepEqual(
    gateway.received.map(({ to }) => to),
    [[captain.contact]],
  );
  assert.ok(gateway.received[0].raw.includes(`/app/bookings/${id}`));
  assert.match(gateway.received[0].text, /cancelled your booking.*“Flooded”/);
});

test('a ground’s new address is mailed to a booker', async (t) => {
  const { app, gateway, captain, passTime } = await scene(t, startMailServer);
  const ground = await app.ground();
  await app.book(captain, ground, app.at(1, '18:00'));
  await ground.owner.patch(`/grounds/${ground.id}`, { address: 'New Road' });
  await passTime();
  assert.match(gateway.received[0].text, /has a new address: New Road/);
});
