import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import nodemailer from 'nodemailer';
import { MINUTE } from '#rules/time.js';
import { smtpOptions } from '../src/services/smtp.js';
import { scratch } from './support/cli.js';
import { assertRefused } from './support/client.js';
import { startMailServer } from './support/gateways.js';
import { spawnServer } from './support/process.js';
import { startTestServer } from './support/server.js';
import { serverForTest, tally, times } from './support/suite.js';

async function mailForTest(t, options) {
  const mail = await startMailServer(options);
  t.after(mail.close);
  return mail;
}

/** Queues a reminder for each of `count` players, and gives their addresses. */
async function queueReminders(app, count) {
  const team = await app.team({ size: count + 1 });
  const match = await app.match(team, await app.team());
  await app.answer(match, [team.captain], 'yes');
  await team.captain.post(`/matches/${match.id}/remind`);
  // Some tests hand the queue to a process whose clock they cannot move.
  await app.db('outbox').update({ dueAt: app.clock.now() });
  return team.people.slice(1).map(({ contact }) => contact);
}

/** Leaves notices unanswered until `release`. `reached` resolves when the first is. */
function holdNotices(mail) {
  const gate = new EventTarget();
  const [reached, released] = ['reached', 'released'].map((name) => once(gate, name));
  mail.beforeAccepting = ({ raw }) => {
    if (!raw.includes('needs your answer')) return null;
    gate.dispatchEvent(new Event('reached'));
    return released;
  };
  return { reached, release: () => gate.dispatchEvent(new Event('released')) };
}

const askForCode = (app, contact) => app.anonymous.call('POST', '/auth/request-code', { contact });
const recipientsOf = (messages) => messages.flatMap(({ to }) => to).sort();

test('codes pass a queue of notices, on a mail server that allows 10 connections', async (t) => {
  let connections = 0;
  function onConnect(session, done) {
    connections += 1;
    done();
  }
  const mail = await mailForTest(t, { maxClients: 10, onConnect });
  const app = await serverForTest(t, mail.env);
  const players = await queueReminders(app, 30);
  const notices = holdNotices(mail);
  const sending = app.runJobs();
  await notices.reached;

  const replies = await Promise.all(times(20, (n) => askForCode(app, `new${n}@example.com`)));
  notices.release();
  await sending;
  assert.deepEqual(tally(replies), { 204: 20 });
  assert.deepEqual(recipientsOf(mail.received.slice(20)), players.sort());
  assert.ok(connections <= 10, `${connections} connections for 50 mails`);
});

test('a refusal of the server itself shows in /health, and its notices wait', async (t) => {
  const mail = await mailForTest(t);
  const app = await serverForTest(t, mail.env);
  const players = await queueReminders(app, 1);
  for (const reply of [
    '530 5.7.0 Authentication required',
    '530 Must issue a STARTTLS command first',
    '554 Relay access denied',
    '554 5.7.1 <asha@example.com>: Relay access denied',
    '550 relay not permitted',
    '550 Sender verify failed',
    '550 5.1.0 <team@example.com>: Sender address rejected: User unknown',
    '550 5.4.5 Daily sending quota exceeded',
    '553 sorry, that domain is not in my list of allowed rcpthosts',
    '503 5.5.1 Bad sequence of commands',
  ]) {
    mail.failWith = reply;
    await assertRefused(askForCode(app, 'asha@example.com'), 503, 'send_failed');
    assert.equal((await app.anonymous.get('/health')).email, 'failing', reply);
  }

  mail.failWith = '554 Relay access denied';
  await app.runJobs();
  mail.failWith = null;
  app.clock.advance(MINUTE);
  await app.runJobs();
  assert.deepEqual(recipientsOf(mail.received), players);
  assert.equal((await app.anonymous.get('/health')).status, 'ok');
});

test('a mailbox that is refused for good is told so at sign-in', async (t) => {
  const mail = await mailForTest(t);
  const app = await serverForTest(t, mail.env);
  for (const reply of [
    '550 5.1.1 <author@relay.example>: Recipient address rejected: User unknown',
    '550 5.1.1 <author@relay.example>: User unknown in relay recipient table',
    '550 No such user at relay.example',
    '550 5.2.1 The account is disabled',
    '501 5.1.3 Bad recipient address syntax',
    '556 5.1.10 The domain takes no mail',
  ]) {
    mail.failWith = reply;
    const { status, body } = await askForCode(app, 'author@relay.example');
    assert.equal(status, 422, reply);
    assert.match(JSON.stringify(body), /"email_refused".*"contact":.*does not take mail/);
  }
  assert.deepEqual([(await app.anonymous.get('/health')).status, app.logged], ['ok', []]);
});

test('a password crosses a network only under TLS', async (t) => {
  const logins = [];
  function onAuth({ username }, session, done) {
    logins.push(session.secure ? 'encrypted' : 'clear');
    done(null, { user: username });
  }
  const plain = await mailForTest(t, { onAuth, allowInsecureAuth: true });
  const upgrading = await mailForTest(t, { onAuth, disabledCommands: [], logger: false });

  /** Whatever host the address names, the connection is made to `mail`, on loopback. */
  async function outcome(url, mail = plain) {
    const connection = connect(new URL(mail.env.SMTP_URL).port, '127.0.0.1');
    await once(connection, 'connect');
    const getSocket = (options, done) => done(null, { connection });
    const transport = nodemailer.createTransport({ ...smtpOptions(url), getSocket });
    logins.length = 0;
    const message = { from: 'team@example.com', to: 'asha@example.com' };
    const failure = await transport.sendMail(message).then(
      () => null,
      ({ code }) => code,
    );
    transport.close();
    return [failure, ...logins];
  }

  for (const host of [
    'mail.invalid:587',
    '127.0.0.1.mail.invalid',
    'mail.invalid?requireTLS=false&ignoreTLS=true&opportunisticTLS=true',
  ]) {
    assert.deepEqual(await outcome(`smtp://club:s3cret@${host}`), ['ETLS'], host);
  }
  for (const host of ['localhost', '127.0.0.1', '[::1]']) {
    assert.deepEqual(await outcome(`smtp://club:s3cret@${host}`), [null, 'clear'], host);
  }
  assert.deepEqual(await outcome('smtp://mail.invalid'), [null]);
  // The test server's certificate is its own.
  const trusting = 'smtp://club:s3cret@mail.invalid?tls.rejectUnauthorized=false';
  assert.deepEqual(await outcome(trusting, upgrading), [null, 'encrypted']);
});

for (const mailServer of ['answers', 'hangs']) {
  test(`SIGTERM with mail queued exits 0 and loses none, if the mail server ${mailServer}`, async (t) => {
    const [first, second] = [await mailForTest(t), await mailForTest(t)];
    const DATA_DIR = await scratch(t);
    const before = await startTestServer({ DATA_DIR });
    const players = await queueReminders(before, 30);
    await before.close();

    const notices = holdNotices(first);
    const server = await spawnServer({ DATA_DIR, ...first.env });
    await notices.reached;
    const exited = server.stop();
    if (mailServer === 'answers') notices.release();
    assert.equal(await exited, 0);
    assert.doesNotMatch(server.output(), /"level"/);
    assert.ok(first.received.length < players.length);

    const after = await startTestServer({ DATA_DIR, ...second.env });
    await after.runJobs();
    await after.close();
    assert.deepEqual(recipientsOf([...first.received, ...second.received]), players.sort());
  });
}
