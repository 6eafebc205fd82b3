import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#rules/time.js';
import { assertRefused, createClient } from './support/client.js';
import { POSTGRES_ONLY, startCluster } from './support/cluster.js';
import { startMailServer } from './support/gateways.js';
import { startTestServer } from './support/server.js';
import { connect } from './support/socket.js';
import { tally, times } from './support/suite.js';

test('chat, live updates, sign-out and code limits cross processes', POSTGRES_ONLY, async (t) => {
  const { app, servers, via } = await startCluster(t);
  const [a, b] = [await app.team(), await app.team()];
  const [here, there] = [
    await connect(servers[0].url, a.captain.token),
    await connect(servers[1].url, b.captain.token),
  ];

  const { id } = await app.challenge(a, b);
  await there.next({ name: 'notice:new', type: 'challenge_received' });
  await there.next({ name: 'changed', id });
  await b.captain.post(`/challenges/${id}/accept`, { version: 1 });

  const { items } = await a.captain.get(`/conversations?teamId=${a.id}&otherTeamId=${b.id}`);
  const say = ({ socket }, text) =>
    socket.emitWithAck('message:send', { conversationId: items[0].id, text });
  // The last is too large for NOTIFY.
  await Promise.all([
    ...times(20, (n) => say(n % 2 ? here : there, `Message ${n}`)),
    say(here, '🏆'.repeat(2000)),
  ]);
  for (const live of [here, there]) {
    await Promise.all(times(21, (n) => live.next({ name: 'message:new', seq: n + 1 })));
    assert.equal(live.heard.filter(({ name }) => name === 'message:new').length, 21);
  }

  await via(0, b.captain).post('/auth/sign-out');
  assert.equal(await there.closed, 'io server disconnect');
  await assertRefused(via(1, b.captain).call('GET', '/me'), 401, 'signed_out');

  const onEither = (count, path, body) =>
    Promise.all(times(count, (n) => via(n, {}).call('POST', path, body)));
  const contact = 'asha@example.com';
  assert.deepEqual(tally(await onEither(6, '/auth/request-code', { contact })), { 204: 1, 429: 5 });
  const guess = { contact: 'nobody@example.com', code: '000000' };
  assert.deepEqual(tally(await onEither(12, '/auth/verify', guess)), { 422: 5, 429: 7 });
});

test(
  'two servers send a timed notice and its mail once, and see each other’s sockets',
  POSTGRES_ONLY,
  async (t) => {
    const mail = await startMailServer();
    const first = await startTestServer(mail.env);
    const second = await startTestServer({ ...mail.env, DATABASE_URL: first.databaseUrl });
    t.after(() => second.close().then(first.close).then(mail.close));
    const team = await first.team({ size: 3 });
    await first.answer(await first.match(team, await first.team()), [team.captain], 'yes');
    const [, away, online] = team.people;
    const live = await connect(second.url, online.token);

    for (const [time, servers] of [
      [24 * HOUR, [first, second]],
      [MINUTE, [first]],
    ]) {
      for (const server of [first, second]) server.clock.advance(time);
      await Promise.all(servers.map((server) => server.runJobs()));
    }
    await live.next({ type: 'reminder' });
    assert.equal(live.heard.filter(({ type }) => type === 'reminder').length, 1);
    assert.equal((await first.notices(createClient(second.url, away.token), 'reminder')).length, 1);
    assert.deepEqual(
      mail.received.map(({ to }) => to),
      [[away.contact]],
    );
  },
);
