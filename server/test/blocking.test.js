import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chatScene } from './support/chat.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

const block = (person, other) => person.put(`/me/blocked/${other.id}`);
const unblock = (person, other) => person.delete(`/me/blocked/${other.id}`);
const blockedIds = async (person, query = '') =>
  (await person.get(`/me/blocked${query}`)).items.map(({ userId }) => userId);
const ask = (person, { username }) => person.call('POST', '/teams/join', { username });
const challenge = (from, to) =>
  from.captain.call('POST', '/challenges', {
    fromTeamId: from.id,
    toTeamId: to.id,
    proposedAt: app.at(3, '07:00'),
    locationText: 'Dhuku Futsal',
  });
const statusOf = async (person, { id }) => (await person.get(`/challenges/${id}`)).status;

test('a block is listed once, for its maker alone, until it is undone or an account goes', async () => {
  const [me, first, second] = [await app.user(), await app.user(), await app.user()];
  for (const other of [first, first, second]) await block(me, other);
  const page = await me.get('/me/blocked?limit=1');
  const rest = await blockedIds(me, `?cursor=${page.nextCursor}`);
  assert.deepEqual([page.items[0].userId, ...rest].sort(), [first.id, second.id].sort());
  assert.deepEqual(await blockedIds(me, `?userId=${first.id}`), [first.id]);
  assert.deepEqual(await blockedIds(first), []);
  await unblock(me, first);
  await unblock(me, first);
  await second.delete('/me');
  assert.deepEqual(await blockedIds(me), []);
  await assertRefused(me.call('PUT', `/me/blocked/${me.id}`), 422, 'cannot_block_self');
  await assertRefused(me.call('PUT', `/me/blocked/${second.id}`), 404, 'not_found');
});

test('a block ends what is open, stops more through any team, and is undone at once', async () => {
  const [mine, theirs, third] = [await app.team(), await app.team(), await app.team()];
  const [me, pest] = [mine.captain, theirs.captain];
  const [unwanted, wanted] = [await app.challenge(theirs, mine), await app.challenge(third, mine)];
  await me.post(`/challenges/${unwanted.id}/counter`, { version: 1, note: 'Later?' });
  await ask(pest, mine);
  await block(me, pest);
  assert.deepEqual(
    [await statusOf(me, unwanted), await statusOf(me, wanted)],
    ['cancelled', 'pending'],
  );
  assert.equal((await me.get('/home')).requestCount, 0);
  assert.deepEqual((await pest.get('/me/requests')).items, []);

  for (const team of [mine, await app.team({ captain: me })]) {
    await assertRefused(ask(pest, team), 403, 'blocked');
    await assertRefused(challenge(theirs, team), 403, 'blocked');
    await assertRefused(challenge(await app.team({ captain: pest }), team), 403, 'blocked');
  }
  await unblock(me, pest);
  assert.equal((await ask(pest, mine)).status, 201);
  assert.equal((await challenge(theirs, mine)).status, 201);
});

test('a block guards only the teams that its maker leads today', async () => {
  const [mine, theirs] = [await app.team({ size: 2 }), await app.team()];
  await block(mine.people[1], theirs.captain);
  assert.equal((await ask(theirs.captain, mine)).status, 201);
  await app.setRole(mine, mine.people[1], 'vice_captain');
  await assertRefused(challenge(theirs, mine), 403, 'blocked');
});

test('a counter-proposal is no way round a block', async () => {
  const [mine, theirs] = [await app.team(), await app.team()];
  const counter = ({ id }) =>
    theirs.captain.call('POST', `/challenges/${id}/counter`, { version: 1, note: 'Cowards' });
  const first = await app.challenge(mine, theirs);
  assert.equal((await counter(first)).body.toUserName, theirs.captain.displayName);
  await block(mine.captain, theirs.captain);
  assert.equal(await statusOf(mine.captain, first), 'cancelled');
  await assertRefused(counter(await app.challenge(mine, theirs)), 403, 'blocked');
});

test('nothing that races a block stays open', async () => {
  for (let round = 0; round < 5; round += 1) {
    const [mine, theirs] = [await app.team(), await app.team()];
    await Promise.all([
      challenge(theirs, mine),
      block(mine.captain, theirs.captain),
      ask(theirs.captain, mine),
    ]);
    const { challenges, requestCount, unreadCount } = await mine.captain.get('/home');
    assert.deepEqual([challenges, requestCount, unreadCount], [[], 0, 0]);
  }
});

test('messages are hidden from the blocker alone: in history, previews, counts and live', async (t) => {
  const { a, b, online, path } = await chatScene(app, t);
  const [me, pest] = [b.captain, a.people[1]];
  const [mine, polite, rude] = [await online(me), await online(a.captain), await online(pest)];
  async function seenBy(person) {
    const { lastMessage, lastSeq, unreadCount } = await person.get(path);
    const texts = (await person.get(`${path}/messages`)).items.map(({ text }) => text);
    const { unreadChatCount } = await person.get('/home');
    return [texts.join(), lastMessage.text, lastSeq, unreadCount, unreadChatCount];
  }
  await polite.say('Hello');
  await rude.say('Rude');
  await block(me, pest);
  await rude.say('Ruder');
  assert.deepEqual(await seenBy(me), ['Hello', 'Hello', 1, 1, 1]);
  await me.post(`${path}/read`, { seq: 1 });
  assert.deepEqual(await seenBy(me), ['Hello', 'Hello', 1, 0, 0]);
  assert.deepEqual(await seenBy(a.captain), ['Hello,Rude,Ruder', 'Ruder', 3, 2, 1]);
  assert.equal((await mine.call('conversation:join')).lastSeq, 1);
  assert.deepEqual((await me.get(`${path}/messages?after=1`)).items, []);

  await polite.say('Sorry');
  await mine.next({ text: 'Sorry' });
  assert.deepEqual(mine.texts(), ['Hello', 'Rude', 'Sorry']);
  await unblock(me, pest);
  assert.equal((await seenBy(me))[0], 'Hello,Rude,Ruder,Sorry');
});
