import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '#rules/time.js';
import { personalLink } from '../src/features/links/store.js';
import { isGsm, splitSms } from '../src/services/sms-parts.js';
import { assertRefused } from './support/client.js';
import { NEEDS_KANNEL, startRealKannel } from './support/kannel.js';
import { serverForTest } from './support/suite.js';

const NUMBER = '+9779841234567';
const NAME = 'काठमाडौं युवा फुटसल क्लब ⚽ [बुढानीलकण्ठ] 😀';
const PUBLIC_URL = 'https://play.sports-team-booking.example';

const askForCode = (app) => app.anonymous.call('POST', '/auth/request-code', { contact: NUMBER });

/** A server on which one reminder waits to go to `NUMBER`. */
async function withReminder(t, env) {
  const app = await serverForTest(t, { ...env, SMS_NOTICES: 'true', PUBLIC_URL });
  const team = await app.team({ name: NAME });
  const player = await app.join(team, await app.user({ contact: NUMBER }));
  const match = await app.match(team, await app.team({ name: 'Patan Rovers' }));
  await team.captain.post(`/matches/${match.id}/remind`);
  app.clock.advance(MINUTE);
  const about = { matchId: match.id, teamId: team.id, userId: player.id };
  return { app, link: await personalLink(app.context, about) };
}

test('any text is split into parts of one SMS each, with nothing lost and its link whole', () => {
  const link = `${PUBLIC_URL}/app/matches/${crypto.randomUUID()}`;
  const words = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' }),
    fc.string({ maxLength: 200, size: 'max' }),
  );
  const letters = (text) => text.replace(/\s/g, '').replaceAll('’', "'");
  fc.assert(
    fc.property(words, words, (first, second) => {
      const text = `${first} ${second}\n\n${link}`;
      const parts = splitSms(text);
      assert.equal(letters(parts.join('')), letters(text));
      assert.ok(parts.at(-1).endsWith(link));
      for (const part of parts) {
        assert.ok(part.isWellFormed() && part.length > 0);
        assert.ok(part.length <= (isGsm(part) ? 160 : 70));
      }
    }),
  );
  assert.deepEqual(splitSms('Hema can’t play.\n\nSee why'), ["Hema can't play. See why"]);
  assert.deepEqual(splitSms('['.repeat(81)), ['['.repeat(80), '[']);
});

for (const settings of [[], ['max-messages = 5'], ['max-messages = 5', 'concatenation = true']]) {
  const title = settings.join(' and ') || 'its default settings';
  test(`a reminder arrives whole through Kannel with ${title}`, NEEDS_KANNEL, async (t) => {
    const kannel = await startRealKannel(t, settings);
    const { app, link } = await withReminder(t, kannel.env);
    await app.runJobs();
    const received = await kannel.receivedUpTo(link);
    assert.ok(received.every(({ to }) => to === NUMBER));
    assert.equal(
      received
        .map(({ text }) => text)
        .join(' ')
        .replace(/ on .*\?/, ' on DATE?'),
      `${NAME} needs your answer. Can you play Patan Rovers on DATE? ${link}`,
    );
  });
}

test('a sign-in code is one SMS through Kannel', NEEDS_KANNEL, async (t) => {
  const kannel = await startRealKannel(t);
  const app = await serverForTest(t, kannel.env);
  await askForCode(app);
  const [sms, ...more] = await kannel.receivedUpTo('ignore this message.');
  assert.deepEqual(more, []);
  const code = sms.text.slice(0, 6);
  assert.ok((await app.anonymous.post('/auth/verify', { contact: NUMBER, code })).token);
});

test('a wrong Kannel password shows in /health, and loses no notice', NEEDS_KANNEL, async (t) => {
  const kannel = await startRealKannel(t);
  const { SMS_URL } = kannel.env;
  const { app } = await withReminder(t, { SMS_URL: SMS_URL.replace('s3cret', 'wrong') });
  await app.runJobs();
  const health = await app.anonymous.get('/health');
  assert.deepEqual([health.status, health.sms], ['degraded', 'failing']);
  await assertRefused(askForCode(app), 503, 'send_failed');

  app.clock.advance(MINUTE);
  await app.runJobs();
  assert.deepEqual(await app.db('outbox').pluck('attempts'), [2, 2]);
});

test('a number that Kannel bars is told so, and is not tried again', NEEDS_KANNEL, async (t) => {
  const kannel = await startRealKannel(t, ['black-list-regex = 4567$']);
  const { app } = await withReminder(t, kannel.env);
  await app.runJobs();
  assert.deepEqual(await app.db('outbox'), []);
  await assertRefused(askForCode(app), 422, 'sms_refused');
  assert.equal((await app.anonymous.get('/health')).status, 'ok');
});
