import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_CAPS } from '#rules/limits.js';
import { DAY, MINUTE, SECOND } from '#rules/time.js';
import { scratch } from './support/cli.js';
import { startMailServer } from './support/gateways.js';
import { mailingScene } from './support/mailing.js';
import { spawnServer } from './support/process.js';
import { startTestServer } from './support/server.js';
import { connect } from './support/socket.js';

const questionsIn = (mails) => mails.map(({ text }) => text.match(/Can you play/g)?.length ?? 0);
const schedule = (app, team, days) => app.ownMatch(team, { startAt: app.at(days, '07:00') });

test('the notices of a minute make one mail, which counts once against the day’s', async (t) => {
  const { app, team, player, mailsTo } = await mailingScene(t);
  app.clock.freeze();
  for (const days of [3, 4, 5]) {
    await app.runJobs();
    await schedule(app, team, days);
    app.clock.advance(20 * SECOND);
  }
  await app.runJobs();
  assert.deepEqual(questionsIn(mailsTo(player)), [3]);
  assert.match(mailsTo(player)[0].html, /<title>Can you play\? .* \(and 2 more\)</);
  assert.equal((await app.db('daily_counts').where({ kind: 'mails' })).length, 1);

  await schedule(app, team, 6);
  await app.sendMail();
  assert.deepEqual(questionsIn(mailsTo(player)), [3, 1]);
});

test('a mail leaves out what was answered, read, muted or asked twice', async (t) => {
  const { app, team, captain, player, mailsTo } = await mailingScene(t);
  await schedule(app, team, 3);
  await app.db('notices').where({ userId: player.id }).update({ readAt: app.clock.now() });
  await app.answer(await schedule(app, team, 4), [player], 'yes');
  await captain.post(`/matches/${(await schedule(app, team, 5)).id}/remind`);
  await player.patch('/me/notifications', { challenges: false });
  await app.challenge(await app.team(), await app.team({ captain: player }));
  await app.sendMail();
  assert.deepEqual(questionsIn(mailsTo(player)), [1]);
  assert.doesNotMatch(mailsTo(player)[0].text, /challenged/);
  assert.deepEqual([mailsTo(captain), await app.db('outbox')], [[], []]);
});

test('what piled up while the mail server was down arrives as one mail', async (t) => {
  const { app, mail, team, player, mailsTo } = await mailingScene(t);
  mail.failWith = 451;
  for (const days of [3, 4, 5]) {
    await schedule(app, team, days);
    for (let minute = 0; minute < 5; minute += 1) await app.sendMail();
  }
  mail.failWith = null;
  for (let minute = 0; minute < 20; minute += 1) await app.sendMail();
  assert.deepEqual(questionsIn(mailsTo(player)), [3]);
});

test('a connection that dies is mailed only what it may have missed', async (t) => {
  const { app, team, player, mailsTo } = await mailingScene(t);
  app.clock.freeze();
  const live = await connect(app.url, player.token);
  for (const days of [3, 4]) {
    await schedule(app, team, days);
    app.clock.advance(MINUTE / 2);
  }
  await app.runJobs();
  app.app.io.disconnectSockets(true);
  await live.closed;
  await app.sendMail();
  assert.deepEqual(questionsIn(mailsTo(player)), [1]);
});

test('a series asks about each match a week ahead, and no sooner', async (t) => {
  const { app, team, player, mailsTo } = await mailingScene(t);
  app.clock.freeze(app.at(1, '12:00'));
  const first = await app.ownMatch(team, { startAt: app.at(4, '07:00'), repeat: 'weekly' });
  await app.sendMail();
  await app.answer(first, [player], 'yes');
  for (const expected of [[1], [1], [1], [1, 1], [1, 1]]) {
    app.clock.advance(DAY);
    await app.runJobs();
    await app.sendMail();
    assert.deepEqual(questionsIn(mailsTo(player)), expected);
  }
});

test('join requests cannot use up a leader’s mail for the day', async (t) => {
  const { app, team, captain, mailsTo } = await mailingScene(t);
  for (let count = 0; count < DAILY_CAPS.mails.all; count += 1) {
    await (await app.user()).post('/teams/join', { username: team.username });
    await app.sendMail();
  }
  assert.equal(mailsTo(captain).length, DAILY_CAPS.strangerMails.all);
  await app.match(team, await app.team());
  await app.sendMail();
  assert.match(mailsTo(captain).at(-1).text, /Can you play/);
});

test('a batch under way is claimed by nobody else, even along with a later notice', async (t) => {
  const { app, mail, team, player, mailsTo } = await mailingScene(t);
  const { databaseUrl: DATABASE_URL } = app;
  const other = DATABASE_URL ? await startTestServer({ ...mail.env, DATABASE_URL }) : app;
  const fallDue = () => app.db('outbox').where({ attempts: 0 }).update({ dueAt: app.clock.now() });
  for (const days of [3, 4]) await schedule(app, team, days);
  mail.beforeAccepting = async () => {
    mail.beforeAccepting = () => {};
    await schedule(app, team, 5);
    await fallDue();
    await other.runJobs();
  };
  await fallDue();
  await Promise.all([app, other, app, other].map((server) => server.runJobs()));
  if (other !== app) await other.close();
  assert.deepEqual(questionsIn(mailsTo(player)), [1, 2]);
});

test('a batch whose server is killed in mid-send goes whole from the next', async (t) => {
  const [hanging, working] = [await startMailServer(), await startMailServer()];
  t.after(() => Promise.all([hanging.close(), working.close()]));
  const DATA_DIR = await scratch(t);
  const before = await startTestServer({ DATA_DIR });
  const team = await before.team({ size: 2 });
  for (const days of [3, 4]) await schedule(before, team, days);
  await before.db('outbox').update({ dueAt: before.clock.now() });
  await before.close();

  const reached = new Promise((resolve) => {
    hanging.beforeAccepting = () => new Promise(() => resolve());
  });
  const server = await spawnServer({ DATA_DIR, ...hanging.env });
  await reached;
  await server.stop('SIGKILL');

  const after = await startTestServer({ DATA_DIR, ...working.env });
  await after.sendMail();
  await after.close();
  assert.deepEqual(questionsIn(working.received), [2]);
});
