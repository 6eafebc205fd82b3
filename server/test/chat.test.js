import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { chatScene } from './support/chat.js';
import { assertRefused } from './support/client.js';
import { connect } from './support/socket.js';
import { serverForFile, serverForTest, times } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze();

const scene = (t) => chatScene(app, t);

const kindsFor = async (person) =>
  (await person.get('/conversations')).items.map(({ kind }) => kind).sort();

test('leaders have their team’s conversation and the pair’s, and a player has neither', async (t) => {
  const { a, b, online, path } = await scene(t);
  const [captain, vice, player] = a.people;
  assert.deepEqual(
    [await kindsFor(vice), await kindsFor(player)],
    [['challenge', 'team_leaders'], []],
  );
  const { memberUserIds } = await captain.get(path);
  assert.deepEqual(memberUserIds.sort(), [captain.id, vice.id, b.captain.id].sort());
  const outsider = await online(player);
  for (const reply of [await outsider.call('conversation:join'), await outsider.say('Hello')]) {
    assert.deepEqual([reply.ok, reply.code], [false, 'not_leader']);
  }
});

test('someone who drops out fetches what they missed, once each and in order', async (t) => {
  const { a, b, online, path } = await scene(t);
  const [first, sender] = [await online(a.captain), await online(b.captain)];
  await sender.say('1');
  const { seq } = await first.next({ text: '1' });
  first.socket.close();
  await Promise.all([sender.say('2', 'two'), sender.say('2', 'two'), sender.say('3')]);
  const second = await online(a.captain);
  assert.equal((await second.call('conversation:join')).lastSeq, 3);
  const missed = (await a.captain.get(`${path}/messages?after=${seq}`)).items;
  await sender.say('4');
  await second.next({ text: '4' });
  assert.deepEqual(
    [...first.texts(), ...missed.map(({ text }) => text), ...second.texts()],
    ['1', '2', '3', '4'],
  );
});

test('messages sent at once get one order, and history pages back through it', async (t) => {
  const { a, b, challenge, online, path } = await scene(t);
  await b.captain.post(`/challenges/${challenge.id}/accept`, challenge);
  const senders = [await online(a.captain), await online(b.captain)];
  await Promise.all(times(25, (n) => senders[n % 2].say(`Message ${n}`)));
  const seqs = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await a.captain.get(`${path}/messages?limit=10&cursor=${cursor}`);
    seqs.unshift(...page.items.map(({ seq }) => seq));
    cursor = page.nextCursor;
  }
  assert.deepEqual(
    seqs,
    times(25, (n) => n + 1),
  );

  const vice = a.people[1];
  const unread = async () => [
    (await vice.get(path)).unreadCount,
    (await vice.get('/home')).unreadChatCount,
  ];
  assert.deepEqual(await unread(), [25, 1]);
  for (const seq of [999, 3]) await vice.post(`${path}/read`, { seq });
  assert.deepEqual(await unread(), [0, 0]);
});

test('a vice-captain demoted with the chat open gets nothing more', async (t) => {
  const { a, b, online, path } = await scene(t);
  const vice = a.people[1];
  const [demoted, sender] = [await online(vice), await online(b.captain)];
  await demoted.call('conversation:join');
  await sender.say('Before');
  await app.setRole(a, vice, 'player');
  await Promise.all(times(10, () => sender.say('After')));
  assert.equal((await demoted.say('Still here?')).code, 'not_leader');
  assert.deepEqual([demoted.texts(), await kindsFor(vice)], [['Before'], []]);
  await assertRefused(vice.call('GET', `${path}/messages`), 403, 'not_leader');
});

test('a pair writes only while it has business, and reuses its conversation', async (t) => {
  const { a, b, challenge, online, path } = await scene(t);
  const live = await online(a.captain);
  const canWrite = async () => {
    const { ok } = await live.say('Hello');
    assert.equal((await a.captain.get(path)).readOnly, !ok);
    return ok;
  };
  await a.captain.post(`/challenges/${challenge.id}/cancel`, challenge);
  assert.equal(await canWrite(), false);
  const { id } = await app.match(b, a, { inHours: 3 });
  assert.equal(await canWrite(), true);
  app.clock.advance(4 * HOUR);
  await a.captain.post(`/matches/${id}/result`, { homeScore: 1, awayScore: 1 });
  app.clock.advance(7 * DAY);
  assert.equal(await canWrite(), true);
  app.clock.advance(MINUTE);
  assert.equal(await canWrite(), false);
  assert.deepEqual(await kindsFor(a.captain), ['challenge', 'team_leaders']);
});

test('a conversation says when one of its teams has disbanded', async (t) => {
  const { a, b, path } = await scene(t);
  assert.equal((await a.captain.get(path)).teamGone, null);
  await app.db('teams').where({ id: b.id }).update({ archivedAt: app.clock.now() });
  assert.equal((await a.captain.get(path)).teamGone, 'disbanded');
});

test('a bad call gets an answer, and the socket carries on', async (t) => {
  const { a, online } = await scene(t);
  const live = await online(a.captain);
  const bad = {
    required: ' ',
    too_long: 'x'.repeat(2001),
    bad_characters: 'a\0',
    invalid: { toString: 1 },
  };
  for (const [code, text] of Object.entries(bad)) assert.equal((await live.say(text)).code, code);
  for (const payload of [null, 'text', [1], 7]) {
    assert.equal((await live.socket.emitWithAck('message:send', payload)).ok, false);
  }
  live.socket.emit('message:send');
  assert.equal((await live.call('constructor')).code, 'not_found');
  assert.equal((await live.say('<b>नमस्ते</b>\n🙏')).message.text, '<b>नमस्ते</b>\n🙏');
});

test('socket calls are rate-limited too', async (t) => {
  const server = await serverForTest(t, { RATE_LIMIT: 3 });
  const { socket } = await connect(server.url, (await server.user()).token);
  const replies = await Promise.all(times(5, () => socket.emitWithAck('ground:watch', {})));
  assert.deepEqual(
    replies.map(({ code }) => code ?? 'ok'),
    ['ok', 'ok', 'ok', 'rate_limited', 'rate_limited'],
  );
});

const codesOf = async (replies) => (await Promise.all(replies)).map(({ code }) => code ?? 'ok');

test('an unanswered team has five messages between its leaders, however often it challenges', async (t) => {
  const { a, b, challenge, online } = await scene(t);
  const senders = [await online(a.captain), await online(a.people[1])];
  await senders[0].say('First', 'first');
  const codes = await codesOf(times(6, (n) => senders[n % 2].say('Well?')));
  assert.deepEqual(codes.sort(), ['chat_unanswered', 'chat_unanswered', 'ok', 'ok', 'ok', 'ok']);
  assert.equal((await senders[0].say('First', 'first')).message.seq, 1);
  await a.captain.post(`/challenges/${challenge.id}/cancel`, challenge);
  await app.challenge(a, b);
  assert.match((await senders[0].say('Well?')).message, /5 messages.*reply or accept/);
});

test('a reply, a counter or an acceptance allows thirty messages a minute', async (t) => {
  for (const step of ['reply', 'counter', 'accept']) {
    const { a, b, challenge, online } = await scene(t);
    if (step === 'reply') await (await online(b.captain)).say('Go on');
    else await b.captain.post(`/challenges/${challenge.id}/${step}`, { version: 1, note: 'Bibs?' });
    const devices = [await online(a.captain), await online(a.captain)];
    const codes = await codesOf(times(32, (n) => devices[n % 2].say('Hello')));
    assert.deepEqual(
      codes.filter((code) => code !== 'ok'),
      ['chat_too_fast', 'chat_too_fast'],
    );
    app.clock.advance(MINUTE - 1);
    assert.deepEqual((await devices[0].say('Hello')).params, { max: 30, seconds: 1 });
    app.clock.advance(1);
    assert.equal((await devices[0].say('Hello')).ok, true);
  }
});

test('the opponent hears that a deleted person’s messages were erased', async (t) => {
  const { a, b, online } = await scene(t);
  const [leaver, opponent] = [await online(a.people[1]), await online(b.captain)];
  const { message } = await leaver.say('My number');
  await a.people[1].delete('/me');
  assert.equal((await opponent.next({ kind: 'messages' })).id, message.conversationId);
});
