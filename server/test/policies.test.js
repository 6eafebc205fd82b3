import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#rules/time.js';
import { liftLock } from '../src/features/auth/attempts.js';
import { documentPage } from '../src/features/policies/documents.js';
import { scratch } from './support/cli.js';
import { assertRefused } from './support/client.js';
import { hiddenIn } from './support/links.js';
import { serverForFile, serverForTest } from './support/suite.js';

const app = await serverForFile({ OPERATOR_EMAIL: 'help@play.example' });

// The heading of /privacy that tells of each table.
const DISCLOSED = {
  'Your account': ['accounts'],
  'Your profile': ['users', 'usernames'],
  'Your position and pictures': ['images', 'places'],
  'Teams and matches': [
    ...['teams', 'memberships', 'challenges', 'matches', 'series', 'squads', 'availability'],
    ...['match_events', 'match_terms', 'result_reports', 'ratings', 'links'],
    ...['invitations', 'wanted_posts', 'offers'],
  ],
  'Grounds and tournaments': [
    'grounds',
    'bookings',
    'slot_blocks',
    'barred_players',
    'tournaments',
    'tournament_teams',
    'tournament_entries',
    'tournament_fixtures',
  ],
  'Messages and notices': [
    'conversations',
    'messages',
    'conversation_reads',
    'notices',
    'outbox',
    'relayed_events',
  ],
  'Blocks and reports': ['user_blocks', 'reports'],
  'Security records': [
    'sessions',
    'sign_in_attempts',
    'daily_counts',
    'idempotency_keys',
    'settings',
  ],
};

const submit = (to, fields) =>
  app.anonymous.call('POST', `/delete-account${to}`, String(new URLSearchParams(fields)), {
    'content-type': 'application/x-www-form-urlencoded',
  });

async function review(contact) {
  assert.equal((await submit('', { contact })).status, 200);
  return submit('/review', { contact, code: app.codeFor(contact) });
}

async function signIn(contact) {
  await app.anonymous.post('/auth/request-code', { contact });
  return app.anonymous.call('POST', '/auth/verify', { contact, code: app.codeFor(contact) });
}

test('the three pages need no token or script, and give the operator’s contact', async () => {
  for (const page of ['/terms', '/privacy', '/delete-account']) {
    const { headers, body } = await app.anonymous.call('GET', page);
    assert.match(headers.get('content-type'), /^text\/html/);
    assert.match(body, /mailto:help@play\.example/);
    assert.doesNotMatch(body, /<script|{{|policies\./);
  }
  assert.equal((await app.anonymous.get('/config')).operatorEmail, 'help@play.example');
});

test('the privacy page accounts for every table', async () => {
  const folder = path.join(import.meta.dirname, '../src/db/migrations');
  const source = readdirSync(folder)
    .map((file) => readFileSync(path.join(folder, file)))
    .join();
  const untold = [...source.matchAll(/createTable\('(\w+)'/g)]
    .map(([, table]) => table)
    .filter((table) => !Object.values(DISCLOSED).flat().includes(table));
  assert.deepEqual(
    untold,
    [],
    `Tell of ${untold} in locales/policies.js, and add it to DISCLOSED.`,
  );
  const page = await app.anonymous.get('/privacy');
  for (const heading of Object.keys(DISCLOSED))
    assert.ok(page.includes(`>${heading}</h2>`), heading);
});

test('the operator’s own text or HTML replaces a page, and a bad file is named', async (t) => {
  const folder = await scratch(t);
  const file = (name, content) => {
    writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  };
  const { anonymous } = await serverForTest(t, {
    TERMS_FILE: file('terms.txt', '\ufeff# नियम\r\nAge <16 & {{free}}\r\n\r\nBe kind'),
    PRIVACY_FILE: file('privacy.html', '<h1>Ours</h1>'),
  });
  const terms = await anonymous.get('/terms');
  assert.match(
    terms,
    />नियम<\/h2><p dir="auto">Age &lt;16 &amp; {{free}}<\/p><p dir="auto">Be kind/,
  );
  assert.doesNotMatch(terms, /No abuse|mailto/);
  assert.equal(await anonymous.get('/privacy'), '<h1>Ours</h1>');

  for (const bad of [
    path.join(folder, 'none'),
    file('empty', '\n'),
    file('latin', Buffer.of(0xe9)),
  ]) {
    const context = { t: app.context.t, config: { policyFiles: { terms: bad } } };
    assert.throws(() => documentPage(context, 'terms'), /TERMS_FILE/);
  }
});

test('agreement is recorded once, and a program that sends none works as before', async () => {
  const program = await app.user({ agreesToTerms: undefined });
  assert.equal(program.termsAgreedAt, null);
  await app.team({ captain: program });
  const { termsAgreedAt } = await program.post('/me/agreement');
  assert.ok(termsAgreedAt);
  app.clock.advance(HOUR);
  await program.post('/me/agreement');
  const saved = await program.put('/me', { ...program, agreesToTerms: false });
  assert.equal(saved.termsAgreedAt, termsAgreedAt);
});

test('a code shows what will happen, then deletes, and a second tap says the same', async () => {
  const { id, captain, people } = await app.team({ name: '<b>Kings', size: 2 });
  const shown = await review(captain.contact);
  assert.ok(shown.body.includes(`${people[1].displayName} becomes captain.`));
  assert.ok(shown.body.includes('&lt;b&gt;Kings'));
  await captain.get('/me');

  const form = hiddenIn(shown);
  const replies = await Promise.all([submit('/confirm', form), submit('/confirm', form)]);
  for (const { body } of [...replies, await submit('/confirm', form)])
    assert.match(body, /has been deleted/);
  await assertRefused(captain.call('GET', '/me'), 401, 'signed_out');
  assert.equal((await people[1].get(`/teams/${id}`)).members[0].role, 'captain');
  await assertRefused(app.anonymous.call('POST', '/auth/verify', form), 422, 'wrong_code');
});

test('nothing is deleted once the consequences have changed, or the code has expired', async () => {
  const me = await app.user();
  const form = hiddenIn(await review(me.contact));
  await app.team({ captain: me, name: 'Late Starters' });
  const again = await submit('/confirm', form);
  assert.equal(again.status, 409);
  assert.match(again.body, /Late Starters[^]*nothing was deleted/);
  app.clock.advance(10 * MINUTE);
  assert.match((await submit('/confirm', hiddenIn(again))).body, /wrong or has expired/);
  await me.get('/me');
});

test('one person’s code deletes nobody else, and guesses share sign-in’s cap', async () => {
  const [me, other] = [await app.user(), await app.user()];
  const form = hiddenIn(await review(me.contact));
  assert.equal((await submit('/confirm', { ...form, accountId: other.id })).status, 422);
  const forged = { ...form, contact: other.contact, accountId: other.id };
  for (const step of ['/review', '/confirm', '/review', '/confirm', '/review']) {
    assert.equal((await submit(step, forged)).status, 422);
  }
  assert.match((await submit('/confirm', forged)).body, /Too many wrong codes/);
  await assertRefused(signIn(other.contact), 429, 'too_many_tries');
  await Promise.all([me.get('/me'), other.get('/me')]);
});

test('a contact with no account learns that only with its code, and gets none', async () => {
  const contact = 'nobody@example.com';
  assert.match((await review(contact)).body, /No account uses nobody@example\.com/);
  assert.deepEqual(await app.db('accounts').where({ contact }), []);
  assert.match((await submit('', { contact })).body, /name="code"[^]*A code was just sent/);
});

test('a bad contact comes back as typed, as text, beside its error', async () => {
  const { status, body } = await submit('', { contact: '"><i>asha' });
  assert.equal(status, 422);
  assert.match(body, /value="&quot;&gt;&lt;i&gt;asha"[^]*role="alert"/);
});

test('a suspended person can delete their account, which does not end the suspension', async () => {
  const { id, contact } = await app.user();
  await app.db('accounts').where({ id }).update({ suspendedAt: app.clock.now() });
  assert.match(
    (await submit('/confirm', hiddenIn(await review(contact)))).body,
    /has been deleted/,
  );
  assert.deepEqual(await app.db('accounts').where({ contact }), []);
  await assertRefused(signIn(contact), 403, 'suspended');
  await liftLock(app.context, contact);
  app.clock.advance(MINUTE);
  assert.equal((await signIn(contact)).body.user, null);
});
