import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, createClient } from '../test/support/client.js';
import { POSTGRES_ONLY } from '../test/support/cluster.js';
import { spawnServer } from '../test/support/process.js';
import { connect } from '../test/support/socket.js';
import { times } from '../test/support/suite.js';
import { startRelay } from './relay.js';
import { eventually, inspect, lastingDatabase } from './support.js';

// Without the server's own time-outs these would wait for ever.
const options = { ...POSTGRES_ONLY, timeout: 120_000 };

async function serverBehindRelay(t) {
  const direct = await lastingDatabase(t, 'PostgreSQL');
  const relay = await startRelay(t, direct.DATABASE_URL);
  const server = await spawnServer({ DATABASE_URL: relay.url });
  t.after(() => server.stop('SIGKILL'));
  return { direct, relay, server, team: await server.team() };
}

// Side by side, since each mostly waits for a time-out.
describe('when PostgreSQL falls silent', { concurrency: true }, () => {
  test('a frozen PostgreSQL gets 503s, and afterwards writes really commit', options, async (t) => {
    const { direct, relay, server, team } = await serverBehindRelay(t);
    const rename = (name) => team.captain.call('PATCH', `/teams/${team.id}`, { name });
    const askForCode = (n) =>
      server.anonymous.call('POST', '/auth/request-code', { contact: `p${n}@example.com` });

    relay.freeze();
    // More than the pool holds, and some that freeze at a transaction's first statement.
    const calls = [
      ...times(5, askForCode),
      ...times(20, () => rename('Lost')),
      server.anonymous.call('GET', '/health'),
    ];
    await Promise.all(calls.map((call) => assertRefused(call, 503, 'unavailable')));
    relay.thaw();

    await eventually(() => server.anonymous.get('/health'));
    await eventually(async () => assert.equal((await rename('Saved')).status, 200));
    assert.deepEqual(await inspect(direct, (db) => db('teams').pluck('name')), ['Saved']);
    assert.equal(await server.stop(), 0);
  });

  test('a listener that dies in silence is replaced, and its apps catch up', options, async (t) => {
    const { direct, relay, server, team } = await serverBehindRelay(t);
    const other = await spawnServer(direct);
    t.after(() => other.stop('SIGKILL'));
    const before = await connect(server.url, team.captain.token);

    relay.silenceListeners();
    assert.equal(await before.closed, 'transport close');

    const after = await connect(server.url, team.captain.token);
    await createClient(other.url, team.captain.token).patch(`/teams/${team.id}`, { name: 'Heard' });
    await after.next({ kind: 'team', id: team.id });
    after.socket.close();
  });
});
