import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile, tally, times } from './support/suite.js';

// The addresses are only ever a header, as a proxy would write it.
const app = await serverForFile({ TRUST_PROXY: 1 });

const HOME = '198.51.100.1';
const elsewhere = (n = 0) => `203.0.113.${n}`;
const post = (path, body, from) =>
  app.anonymous.call('POST', path, body, { 'x-forwarded-for': from });
const ask = (contact, from) => post('/auth/request-code', { contact }, from);
const verify = (contact, code, from) => post('/auth/verify', { contact, code }, from);
const guess = (contact, from) =>
  verify(contact, app.codeFor(contact) === '000000' ? '000001' : '000000', from);

async function newCode(contact, from) {
  assert.equal((await ask(contact, from)).status, 204);
  return app.codeFor(contact);
}

async function inTurn(count, call) {
  const replies = [];
  while (replies.length < count) replies.push(await call(replies.length));
  return tally(replies);
}

test('a stranger’s wrong tries stop that stranger alone, whatever address they claim', async () => {
  const { contact } = await app.user();
  const replies = await Promise.all(times(8, () => guess(contact, `${HOME}, ${elsewhere()}`)));
  assert.deepEqual(tally(replies), { 422: 5, 429: 3 });
  const code = await newCode(contact, HOME);
  await assertRefused(verify(contact, code, elsewhere()), 429, 'too_many_tries');
  await assertRefused(verify(contact, code, `::ffff:${elsewhere()}`), 429, 'too_many_tries');
  assert.equal((await verify(contact, code, HOME)).status, 200);
});

test('an IPv6 /64 is one address', async () => {
  const { contact } = await app.user();
  assert.deepEqual(await inTurn(6, (n) => guess(contact, `2001:db8:0:1:${n}::1`)), {
    422: 5,
    429: 1,
  });
  await assertRefused(guess(contact, '2001:db8:0:2::1'), 422, 'wrong_code');
});

test('a stranger’s requests take neither the owner’s code, their resend nor their day', async () => {
  const { contact } = await app.user();
  await newCode(contact, elsewhere());
  const mine = await newCode(contact, HOME);
  for (let sent = 1; sent < 10; sent += 1) {
    app.clock.advance(MINUTE);
    await newCode(contact, elsewhere());
  }
  await assertRefused(ask(contact, elsewhere()), 429, 'too_many_codes');
  await newCode(contact, HOME);
  assert.equal((await verify(contact, mine, HOME)).status, 200);
});

test('a code follows a phone to another network, but many networks make no more to guess', async () => {
  const { contact } = await app.user();
  const codes = [];
  while (codes.length < 3) codes.push(await newCode(contact, elsewhere(codes.length)));
  await assertRefused(verify(contact, codes[0], HOME), 422, 'wrong_code');
  assert.equal((await verify(contact, codes[2], HOME)).status, 200);
  await assertRefused(verify(contact, codes[0], elsewhere(0)), 422, 'wrong_code');
});

test('all addresses together get 100 wrong tries and 100 codes a day for a contact', async () => {
  const { contact } = await app.user();
  assert.deepEqual(await inTurn(101, (n) => guess(contact, elsewhere(n))), { 422: 100, 429: 1 });
  assert.deepEqual(await inTurn(101, (n) => ask(contact, elsewhere(n))), { 204: 100, 429: 1 });
  app.clock.advance(DAY);
  assert.equal((await verify(contact, await newCode(contact, HOME), HOME)).status, 200);
});

test('+tags do not let one address flood a mailbox', async () => {
  assert.deepEqual(await inTurn(31, (n) => ask(`om+${n}@example.com`, elsewhere())), {
    204: 30,
    429: 1,
  });
  await newCode('om@example.com', HOME);
});

test('half of the hour’s SMS is kept for numbers with an account, and /health says so', async () => {
  app.clock.advance(DAY);
  const health = async () => Object.values(await app.anonymous.get('/health')).join();
  const member = (n) => `+977985100000${n % 4}`;
  for (let n = 0; n < 4; n += 1) await app.user({ contact: member(n) });

  const flood = await inTurn(301, (n) => ask(`${9841000000 + n}`, elsewhere(n < 62 ? 1 : 0)));
  assert.deepEqual(flood, { 204: 300, 429: 1 });
  assert.equal(await health(), 'degraded,off,limited');
  // The refusals count against the address, so they cannot be used to list who has an account.
  await assertRefused(ask('9842000000', elsewhere(0)), 429, 'sms_busy');
  await assertRefused(ask(member(0), elsewhere(0)), 429, 'network_busy');

  const members = await inTurn(301, (n) => ask(member(n), elsewhere(2 + Math.floor(n / 4))));
  assert.deepEqual(members, { 204: 300, 429: 1 });
  assert.equal(await health(), 'degraded,off,exhausted');
  await newCode('mail@example.com', HOME);

  app.clock.advance(HOUR);
  assert.equal(await health(), 'ok,off,off');
  assert.equal((await ask('9842000000', HOME)).status, 204);
});
