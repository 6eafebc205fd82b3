import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { KEEP_CLOSED_REPORTS, DAILY_CAPS } from '#rules/limits.js';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { sendMessage } from '../src/features/chat/actions.js';
import { MAILS_AN_HOUR } from '../src/features/moderation/mail.js';
import { closeReport } from '../src/features/moderation/reports.js';
import { assertRefused } from './support/client.js';
import { startMailServer } from './support/gateways.js';
import { serverForFile, serverForTest, times } from './support/suite.js';

const app = await serverForFile();

const tryReport = (person, kind, { id }, reason = 'Abusive') =>
  person.call('POST', '/reports', { kind, id, reason });
const report = (person, kind, { id }, reason = 'Abusive') =>
  person.post('/reports', { kind, id, reason });
const stored = ({ id }, { db } = app) => db('reports').where({ id }).first();

async function say({ captain }, text) {
  const [{ id: conversationId }] = (await captain.get('/conversations')).items;
  return app.context.transact(captain.id, (work) => sendMessage(work, { conversationId, text }));
}

test('a report of each kind keeps the text as it was', async () => {
  const team = await app.team({ name: 'Rude Boys', description: 'We insult.' });
  const subjects = {
    user: [await app.user({ displayName: 'Rude Ram' }), /Rude Ram/],
    team: [team, /Rude Boys.*\nWe insult/],
    message: [await say(team, 'You are useless'), /^You are useless$/],
    ground: [await app.ground({ name: 'Fake Arena' }), /Fake Arena\nMaharajgunj/],
    tournament: [await app.tournament({ entryInfo: 'Wire the fee' }), /Wire the fee/],
  };
  const made = [];
  for (const [kind, [subject, text]] of Object.entries(subjects)) {
    made.push([await report(team.captain, kind, subject), text]);
    await assertRefused(tryReport(team.captain, kind, { id: randomUUID() }), 404, 'not_found');
  }
  await team.captain.patch(`/teams/${team.id}`, { name: 'Nice Boys', description: null });
  for (const [each, text] of made) assert.match((await stored(each)).text, text);
});

test('nobody reports what they may not read', async () => {
  const team = await app.team({ size: 2 });
  const message = await say(team, 'For leaders only');
  await assertRefused(tryReport(team.people[1], 'message', message), 403, 'not_leader');
  await assertRefused(tryReport(await app.user(), 'user', await app.name(team)), 404, 'not_found');
});

test('a repeat is the same report until the text changes, and a day has a cap', async () => {
  const [reporter, other] = [await app.user(), await app.user()];
  const repeats = await Promise.all(times(5, () => report(reporter, 'user', other)));
  assert.equal(new Set(repeats.map(({ id }) => id)).size, 1);
  await report(reporter, 'user', other, 'Threats too');
  assert.equal((await stored(repeats[0])).reason, 'Threats too');

  for (let count = 1; count < DAILY_CAPS.reports.all; count += 1) {
    await other.patch('/me', { displayName: `Name ${count}` });
    await report(reporter, 'user', other);
  }
  const next = await app.user();
  await assertRefused(tryReport(reporter, 'user', next), 429, 'daily_reports');
  await report(reporter, 'user', other);
  app.clock.advance(DAY);
  await report(reporter, 'user', next);
});

test('deleting an account erases its words from reports', async () => {
  const [reporter, author, other] = [await app.user(), await app.user(), await app.user()];
  const [ofAuthor, ofOther] = [
    await report(reporter, 'user', author),
    await report(reporter, 'user', other),
  ];
  const wordsIn = async (each) => stored(each).then(({ text, reason }) => [text, reason]);
  await author.delete('/me');
  assert.deepEqual(await wordsIn(ofAuthor), [null, 'Abusive']);
  await reporter.delete('/me');
  assert.deepEqual(await wordsIn(ofOther), [null, null]);
});

test('a closed report goes after 30 days, and an open one stays', async (t) => {
  const own = await serverForTest(t);
  const [first, second] = [await own.user(), await own.user()];
  const [closed, open] = [await report(first, 'user', second), await report(second, 'user', first)];
  await own.context.transact(null, (work) => closeReport(work, closed.id));
  own.clock.advance(KEEP_CLOSED_REPORTS - HOUR);
  await own.runJobs();
  assert.ok(await stored(closed, own));
  own.clock.advance(2 * HOUR);
  await own.runJobs();
  assert.equal(await stored(closed, own), undefined);
  assert.ok((await stored(open, own)).text);
});

test('the operator’s mail outlasts an outage, goes once, and gathers a flood', async (t) => {
  const mail = await startMailServer();
  t.after(mail.close);
  const own = await serverForTest(t, { ...mail.env, OPERATOR_EMAIL: 'help@example.com' });
  const reporter = await own.user();
  async function passTime(ms) {
    own.clock.advance(ms);
    await Promise.all(times(3, own.runJobs));
  }

  mail.failWith = '451 Try later';
  const { id } = await report(reporter, 'user', await own.user(), 'Private words');
  await passTime(0);
  mail.failWith = null;
  await passTime(DAY);
  assert.equal(mail.received.length, 1);
  const [{ to, raw }] = mail.received;
  assert.deepEqual(to, ['help@example.com']);
  assert.ok(raw.includes(id) && !raw.includes('Private words'));

  for (let count = 0; count < MAILS_AN_HOUR + 3; count += 1) {
    await report(reporter, 'user', await own.user());
    await passTime(MINUTE);
  }
  assert.equal(mail.received.length, MAILS_AN_HOUR);
  await passTime(HOUR);
  assert.equal(mail.received.length, MAILS_AN_HOUR + 1);
  assert.match(mail.received.at(-1).raw, /Subject: 4 new reports/);
});
