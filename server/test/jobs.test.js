import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { startMailServer } from './support/gateways.js';
import { serverForTest, times } from './support/suite.js';

const WEEK = 7 * DAY;

async function scene(t) {
  const mail = await startMailServer();
  t.after(mail.close);
  const app = await serverForTest(t, mail.env);
  app.clock.freeze('2030-03-01T04:15:00.000Z');
  const [team, rivals] = [await app.team({ size: 2 }), await app.team()];
  async function passTime(ms = 0) {
    app.clock.advance(ms);
    await app.runJobs();
    await app.sendMail();
  }
  return {
    ...{ app, mail, team, passTime },
    /** A match whose first "Can you play?" is out of the way. */
    async schedule(inHours) {
      const match = await app.match(team, rivals, { inHours });
      const asked = app.db('notices').where({ type: 'match_scheduled' }).select('seq');
      await app.db('outbox').whereIn('noticeSeq', asked).delete();
      return match;
    },
    count: async (person, type) => (await app.notices(person, type)).length,
    /** One run with the clock a week ahead, which is then put right. */
    async runAhead() {
      await passTime(WEEK);
      app.clock.advance(-WEEK);
    },
  };
}

test('requests are answered while timed notices and their mail are being worked through', async (t) => {
  const { app, team } = await scene(t);
  for (const inHours of times(30, (n) => 30 + n / 4)) {
    await app.match(team, await app.team(), { inHours });
  }
  // With no sender there is no network to wait for, which would let requests in by itself.
  app.context.senders.email = null;
  app.clock.advance(14 * HOUR);

  let isRunning = true;
  const jobs = app.runJobs().finally(() => (isRunning = false));
  const waiting = new Set();
  while (isRunning) {
    await app.anonymous.get('/health');
    waiting.add((await app.db('outbox')).length);
  }
  await jobs;
  assert.ok(waiting.size > 3, `The queue was seen only at ${[...waiting]}`);
});

test('a clock that ran a week ahead costs no match its timed notices', async (t) => {
  const { team, schedule, passTime, runAhead, count } = await scene(t);
  const [captain, player] = team.people;
  await schedule(48);
  await schedule(6 * 24);
  await runAhead();
  assert.equal(await count(captain, 'result_needed'), 1);

  // The first check has come due before any job has seen the right time.
  await passTime(25 * HOUR);
  assert.deepEqual(
    [await count(player, 'reminder'), await count(captain, 'result_needed')],
    [1, 0],
  );
  await passTime(25 * HOUR);
  assert.equal(await count(captain, 'result_needed'), 1);
  await passTime(70 * HOUR);
  assert.deepEqual([await count(player, 'reminder'), await count(captain, 'still_short')], [2, 2]);
  await passTime(26 * HOUR);
  assert.equal(await count(captain, 'result_needed'), 2);
});

test('a reminder sent a week early is sent again in its time, and never in between', async (t) => {
  const { mail, schedule, passTime, runAhead } = await scene(t);
  await schedule(7.5 * 24);
  // As two servers would, if one's clock stayed wrong.
  for (let turn = 0; turn < 3; turn += 1) {
    await runAhead();
    await passTime(MINUTE);
  }
  assert.equal(mail.received.length, 1);
  await passTime(6.5 * DAY);
  assert.equal(mail.received.length, 2);
});

test('a clock that fell a week behind repeats no reminder and loses no prompt', async (t) => {
  const { mail, team, schedule, passTime, count } = await scene(t);
  await schedule(3);
  await schedule(29);
  await passTime(6 * HOUR);
  await passTime(-WEEK);
  await passTime(WEEK);
  assert.deepEqual([mail.received.length, await count(team.captain, 'result_needed')], [1, 1]);
});

test('mail that waited, or failed, while the clock ran ahead goes once it is right', async (t) => {
  const { mail, team, schedule, passTime, runAhead } = await scene(t);
  for (const inHours of [48, 10 * 24]) {
    await team.captain.post(`/matches/${(await schedule(inHours)).id}/remind`);
  }
  mail.failWith = 451;
  await runAhead();
  mail.failWith = null;
  await passTime();
  assert.deepEqual(
    mail.received.map(({ text }) => text.match(/needs your answer/g).length),
    [2],
  );
});

test('Remind does not wait for a reminder that was stamped a week ahead', async (t) => {
  const { app, team, schedule } = await scene(t);
  const { id } = await schedule(10 * 24);
  const remind = async () => (await team.captain.call('POST', `/matches/${id}/remind`)).status;
  app.clock.advance(WEEK);
  await remind();
  app.clock.advance(-WEEK);
  assert.deepEqual([await remind(), await remind()], [200, 422]);
});

test('a clock that ran ahead prunes nothing that had a day left', async (t) => {
  const { app, team, passTime } = await scene(t);
  await team.captain.post('/teams', await app.teamFields(), { 'idempotency-key': 'k' });
  await app.anonymous.post('/auth/request-code', { contact: 'asha@example.com' });
  const tables = ['sessions', 'sign_in_attempts', 'idempotency_keys', 'notices'];
  const rows = () => Promise.all(tables.map(async (table) => (await app.db(table)).length));
  await passTime();
  const before = await rows();
  await passTime(365 * DAY);
  assert.deepEqual(await rows(), before);
});
