import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js';
import { assertRefused, createClient } from './support/client.js';
import { startKannel, startMailServer } from './support/gateways.js';
import { connect } from './support/socket.js';
import { serverForFile, serverForTest, tally, times } from './support/suite.js';

const app = await serverForFile();

const ask = (contact, server = app, headers) =>
  server.anonymous.call('POST', '/auth/request-code', { contact }, headers);
const verify = (contact, code, server = app, headers) =>
  server.anonymous.call('POST', '/auth/verify', { contact, code }, headers);
const verifyWithKey = (contact, code, key) =>
  verify(contact, code, app, { 'idempotency-key': key });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function newCode(contact, printedAs = contact) {
  app.clock.advance(MINUTE);
  assert.equal((await ask(contact)).status, 204);
  return app.codeFor(printedAs);
}

async function signIn(contact, printedAs) {
  const { body } = await verify(contact, await newCode(contact, printedAs));
  return { ...createClient(app.url, body.token), user: body.user };
}

test('a new contact signs in, sets up a profile, and is known the next time', async () => {
  const first = await signIn('asha@example.com');
  assert.equal(first.user, null);
  await assertRefused(first.call('GET', '/me'), 404, 'no_profile');
  await assertRefused(first.call('GET', '/home'), 403, 'profile_required');

  const profile = { displayName: 'आशा 🏆', role: 'player', sports: ['futsal'], skill: 'beginner' };
  const me = await first.put('/me', {
    ...profile,
    username: ' @Asha_G ',
    cityId: await app.cityId(),
  });
  assert.equal(me.username, 'asha_g');
  assert.equal(me.displayName, 'आशा 🏆');
  assert.deepEqual((await signIn(' Asha@Example.COM ', 'asha@example.com')).user, me);
});

test('one number is one account however it is typed', async () => {
  const { id } = await app.user({ contact: '+9779841234567' });
  const spellings = [
    '+977 984-1234567',
    '009779841234567',
    '9841234567',
    '977 9841234567',
    '९८४१२३४५६७',
    '(+977) 984–123–4567',
    '(00977) 984−1234567',
    '\u202a+977 984‑1234567\u202c',
  ];
  for (const typed of spellings) {
    assert.equal((await signIn(typed, '+9779841234567')).user.id, id, typed);
  }
});

test('one mailbox is one account however a keyboard spells it', async () => {
  const spellings = {
    "o'neil@example.com": ['O’Neil@example.com', 'o‘neil@example.com'],
    'sam@xn--kln-sna.example': ['sam@köln.example', 'Sam@KO\u0308LN.example'],
    'mary-ann@example.com': ['mary–ann@example.com'],
  };
  for (const [stored, typings] of Object.entries(spellings)) {
    const { id } = await app.user({ contact: stored });
    for (const typed of [stored, ...typings]) {
      assert.equal((await signIn(typed, stored)).user.id, id, typed);
    }
  }
});

test('a landline is told that it cannot receive a text, and none is sent', async (t) => {
  const kannel = await startKannel();
  t.after(kannel.close);
  for (const server of [app, await serverForTest(t, kannel.env)]) {
    const { fields } = await assertRefused(ask('01-4412345', server), 422, 'landline');
    assert.match(fields.contact, /cannot receive a text/);
  }
  assert.deepEqual(kannel.received, []);
  assert.equal(app.codeFor('+97714412345'), undefined);
});

test('what is no contact, or is abroad, is refused at its field', async () => {
  for (const contact of [
    'asha',
    'a@b',
    'a@köln.example/x',
    'a@köln.example:25',
    '12345',
    'a@example.com,b@example.com',
    'a@x.com\nBcc: b',
  ]) {
    const { fields } = await assertRefused(ask(contact), 422, 'bad_contact');
    assert.ok(fields.contact);
  }
  await assertRefused(ask('+44 7400 123456'), 422, 'foreign_number');
});

test('a code is as forgiving as a contact, works once, and is not stored as it is', async () => {
  const code = await newCode('once@example.com');
  const stored = JSON.stringify(await app.db('sign_in_attempts').select('codeHash', 'contactHash'));
  assert.ok(!stored.includes(code) && !stored.includes('once@'));
  const typed = ` ${code.slice(0, 3)}-${code.slice(3)} `.replace(/\d/g, (d) => '०१२३४५६७८९'[d]);
  const replies = await Promise.all(times(3, () => verify('once@example.com', typed)));
  assert.deepEqual(tally(replies), { 200: 1, 422: 2 });
});

test('a repeated key gets the same session again, and the code works for nobody else', async () => {
  const contact = 'lost@example.com';
  const code = await newCode(contact);
  const [first, retry] = await Promise.all(times(2, () => verifyWithKey(contact, code, 'mine')));
  assert.deepEqual(tally([first, retry]), { 200: 2 });
  await assertRefused(verify(contact, code), 422, 'wrong_code');
  await assertRefused(verifyWithKey(contact, code, 'theirs'), 422, 'wrong_code');
  await assertRefused(verifyWithKey(contact, wrong(code), 'mine'), 422, 'wrong_code');
  await assertRefused(verifyWithKey('other@example.com', code, 'mine'), 422, 'wrong_code');

  await createClient(app.url, retry.body.token).post('/auth/sign-out');
  await assertRefused(
    createClient(app.url, first.body.token).call('GET', '/me'),
    401,
    'signed_out',
  );
  await assertRefused(verifyWithKey(contact, code, 'mine'), 422, 'wrong_code');
});

test('a key can be repeated for 10 minutes only', async () => {
  const contact = 'slow@example.com';
  const code = await newCode(contact);
  await verifyWithKey(contact, code, 'mine');
  app.clock.advance(9 * MINUTE);
  assert.equal((await verifyWithKey(contact, code, 'mine')).status, 200);
  app.clock.advance(MINUTE);
  await assertRefused(verifyWithKey(contact, code, 'mine'), 422, 'wrong_code');
});

test('a used code does not hold back the next, for known and unknown contacts alike', async () => {
  for (const contact of [(await app.user()).contact, 'unknown@example.com']) {
    for (let sent = 0; sent < 10; sent += 1) {
      assert.equal((await ask(contact)).status, 204);
      assert.equal((await ask(contact)).status, 429);
      assert.equal((await verify(contact, app.codeFor(contact))).status, 200);
    }
    await assertRefused(ask(contact), 429, 'too_many_codes');
  }
});

test('what a clock a week ahead stamped bars nobody, then or a week later', async (t) => {
  const server = await serverForTest(t);
  const contact = 'early@example.com';
  server.clock.advance(7 * DAY);
  await ask(contact, server);
  const early = server.codeFor(contact);
  await Promise.all(times(5, () => verify(contact, wrong(early), server)));

  server.clock.advance(-7 * DAY);
  await assertRefused(verify(contact, early, server), 422, 'wrong_code');
  for (const wait of [0, 7 * DAY]) {
    server.clock.advance(wait);
    assert.equal((await ask(contact, server)).status, 204);
    assert.equal((await verify(contact, server.codeFor(contact), server)).status, 200);
    await server.runJobs();
  }
});

test('a code lasts 10 minutes, and only the two latest work', async () => {
  const stale = await newCode('late@example.com');
  app.clock.advance(10 * MINUTE);
  await assertRefused(verify('late@example.com', stale), 422, 'wrong_code');

  const codes = [];
  while (codes.length < 3) codes.push(await newCode('late@example.com'));
  await assertRefused(verify('late@example.com', codes[0]), 422, 'wrong_code');
  assert.equal((await verify('late@example.com', codes[1])).status, 200);
});

test('a resend waits a minute, and a day allows 10', async () => {
  assert.deepEqual(tally(await Promise.all(times(4, () => ask('eager@example.com')))), {
    204: 1,
    429: 3,
  });
  for (let sent = 1; sent < 10; sent += 1) await newCode('eager@example.com');
  app.clock.advance(HOUR);
  await assertRefused(ask('eager@example.com'), 429, 'too_many_codes');
  app.clock.advance(DAY);
  assert.equal((await ask('eager@example.com')).status, 204);
});

test('wrong tries stop at 5 in 10 minutes and 20 a day, and a resend resets neither', async () => {
  const contact = 'guess@example.com';
  for (let round = 0; round < 4; round += 1) {
    const guess = wrong(await newCode(contact));
    const replies = await Promise.all(times(8, () => verify(contact, guess)));
    assert.deepEqual(tally(replies), { 422: 5, 429: 3 });
    await assertRefused(verify(contact, await newCode(contact)), 429, 'too_many_tries');
    app.clock.advance(10 * MINUTE);
  }
  await assertRefused(verify(contact, await newCode(contact)), 429, 'too_many_tries');
  app.clock.advance(DAY);
  assert.equal((await verify(contact, await newCode(contact))).status, 200);
});

test('one network has room for a crowd and no more, and cannot pose as another', async (t) => {
  const server = await serverForTest(t);
  const replies = [];
  for (let n = 0; n < 241; n += 1) {
    replies.push(await ask(`fan${n}@example.com`, server, { 'x-forwarded-for': `203.0.113.${n}` }));
  }
  assert.deepEqual(tally(replies), { 204: 240, 429: 1 });
  assert.equal(replies.at(-1).body.code, 'network_busy');
});

test('a token lasts 30 days, and renewing it does not end it', async () => {
  const me = await app.user();
  app.clock.advance(29 * DAY);
  const renewed = createClient(app.url, (await me.post('/auth/renew')).token);
  assert.equal((await me.get('/me')).id, me.id);
  app.clock.advance(DAY + SECOND);
  await assertRefused(me.call('GET', '/me'), 401, 'signed_out');
  assert.equal((await renewed.get('/me')).id, me.id);
});

test('sign-out ends that session and its socket at once, and no other', async () => {
  const me = await app.user();
  const otherPhone = createClient(app.url, await app.tokenFor(me.contact));
  const live = await connect(app.url, me.token);
  await me.post('/auth/sign-out');
  assert.equal(await live.closed, 'io server disconnect');
  await assertRefused(me.call('GET', '/me'), 401, 'signed_out');
  await assert.rejects(connect(app.url, me.token), ({ data }) => data.code === 'signed_out');
  assert.equal((await otherPhone.get('/me')).id, me.id);
});

test('a token that is malformed, unsigned or from another server is 401', async (t) => {
  const { token } = await app.user();
  const none = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
  const foreign = (await (await serverForTest(t)).user()).token;
  for (const bad of ['x', 'a.b.c', `${none}.${token.split('.')[1]}.`, foreign]) {
    await assertRefused(createClient(app.url, bad).call('GET', '/me'), 401, 'signed_out');
  }
});

test('codes go out by e-mail, and a failed send can be retried at once', async (t) => {
  const mail = await startMailServer();
  t.after(mail.close);
  const server = await serverForTest(t, mail.env);
  await assertRefused(ask('9841234567', server), 422, 'use_email');

  mail.failWith = 451;
  await assertRefused(ask('asha@example.com', server), 503, 'send_failed');
  mail.failWith = null;
  assert.equal((await ask('asha@example.com', server)).status, 204);

  const [{ to, raw }] = mail.received;
  assert.deepEqual(to, ['asha@example.com']);
  const [, code] = /Subject: (\d{6}) is your Sports Team Booking code/.exec(raw);
  assert.equal((await verify('asha@example.com', code, server)).status, 200);
  assert.deepEqual(server.printed, []);
  assert.equal(server.logged.length, 1);
  assert.doesNotMatch(server.logged[0], /asha@/);
});

test('codes go out through Kannel, and its address is never logged', async (t) => {
  const kannel = await startKannel();
  t.after(kannel.close);
  const server = await serverForTest(t, kannel.env);
  await assertRefused(ask('asha@example.com', server), 422, 'use_phone');

  kannel.status = 503;
  await assertRefused(ask('984 1234567', server), 503, 'send_failed');
  kannel.status = 202;
  await ask('984 1234567', server);

  const [{ to, password, text }] = kannel.received;
  assert.deepEqual([to, password], ['+9779841234567', 's3cret']);
  assert.equal((await verify(to, text.slice(0, 6), server)).status, 200);
  assert.doesNotMatch(server.logged.join(), /s3cret|9841234567/);
});
