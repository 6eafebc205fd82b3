import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { assertRefused } from '../test/support/client.js';
import { startCluster } from '../test/support/cluster.js';
import { startMailServer } from '../test/support/gateways.js';
import { spawnServer } from '../test/support/process.js';
import { connect } from '../test/support/socket.js';
import { serverForTest } from '../test/support/suite.js';
import { MINUTE } from '#rules/time.js';
import { eventually, lastingDatabase } from './support.js';

const { TEST_PG_CTL } = process.env;
const health = (server) => server.anonymous.call('GET', '/health');

test(
  'two servers ride out PostgreSQL’s restarts, and live updates resume',
  { skip: !TEST_PG_CTL && 'needs scripts/with-postgres' },
  async (t) => {
    const { app, servers, via } = await startCluster(t);
    const team = await app.team();
    const rename = (name) => via(0, team.captain).call('PATCH', `/teams/${team.id}`, { name });

    for (const mode of ['fast', 'immediate']) {
      const before = await connect(servers[1].url, team.captain.token);
      execFileSync(TEST_PG_CTL, ['stop', '--mode', mode], { stdio: 'ignore' });
      try {
        for (const server of servers) await assertRefused(health(server), 503, 'unavailable');
        await assertRefused(rename('Lost'), 503, 'unavailable');
        await assert.rejects(
          connect(app.url, team.captain.token),
          ({ data }) => data.code === 'unavailable',
        );
      } finally {
        execFileSync(TEST_PG_CTL, ['restart'], { stdio: 'ignore' });
      }

      for (const server of servers) await eventually(() => server.anonymous.get('/health'));
      // It may have missed events, so it is made to reconnect, which is when an app catches up.
      assert.equal(await before.closed, 'transport close');
      const after = await connect(servers[1].url, team.captain.token);
      assert.equal((await rename(mode)).body.name, mode);
      await after.next({ kind: 'team', id: team.id });
      after.socket.close();
    }
    assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
  },
);

test(
  'a full disk refuses writes, keeps reads, and needs no restart',
  { skip: process.platform !== 'linux' && 'needs prlimit' },
  async (t) => {
    const server = await spawnServer(await lastingDatabase(t, 'SQLite'));
    t.after(() => server.stop());
    const { id, name, captain } = await server.team();
    // No file may grow, or be written past its first page: to SQLite, a disk with no room.
    const limitFiles = (size) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
    const rename = () => captain.call('PATCH', `/teams/${id}`, { name: 'Renamed' });

    limitFiles(4096);
    await assertRefused(rename(), 503, 'unavailable');
    await assertRefused(health(server), 503, 'unavailable');
    assert.equal((await captain.get(`/teams/${id}`)).name, name);

    limitFiles('unlimited');
    assert.equal((await health(server)).body.status, 'ok');
    assert.equal((await rename()).body.name, 'Renamed');
  },
);

test('while the mail server is down people are told, and urgent mail waits for it', async (t) => {
  const first = await startMailServer();
  const app = await serverForTest(t, first.env);
  const team = await app.team({ size: 2 });
  const match = await app.match(team, await app.team());
  await first.close();

  const askForCode = () =>
    app.anonymous.call('POST', '/auth/request-code', { contact: 'asha@example.com' });
  await assertRefused(askForCode(), 503, 'send_failed');
  await app.answer(match, [team.captain], 'yes');
  await team.captain.post(`/matches/${match.id}/remind`);
  await app.sendMail();
  assert.deepEqual((await health(app)).body, { status: 'degraded', email: 'failing', sms: 'off' });

  const second = await startMailServer({ port: new URL(first.env.SMTP_URL).port });
  t.after(second.close);
  app.clock.advance(MINUTE);
  await app.runJobs();
  assert.deepEqual(
    second.received.map(({ to }) => to),
    [[team.people[1].contact]],
  );
  assert.deepEqual([(await health(app)).body.status, (await askForCode()).status], ['ok', 204]);
});
