import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

/** A match whose home side has `size` members, a vice-captain, and `yes` of them saying yes. */
async function scene({ size, yes = size, sport = 'futsal', ready = false }) {
  const [home, away] = [await app.team({ size, sport }), await app.team({ sport })];
  await app.setRole(home, home.people[1], 'vice_captain');
  const match = await app.match(home, away);
  await app.answer(match, home.people.slice(0, yes), 'yes');
  const markReady = (body) => home.captain.call('POST', `/matches/${match.id}/ready`, body);
  if (ready) assert.equal((await markReady()).status, 200);
  const view = (person = home.captain) => person.get(`/matches/${match.id}`);
  return { home, away, match, markReady, view, isReady: async () => (await view()).homeReady };
}

const entryOf = (match, person) => match.availability.filter(({ userId }) => userId === person.id);

const MINIMUMS = { football: 7, cricket: 8, futsal: 5, volleyball: 6, badminton: 1, esports: 1 };
for (const [sport, minimum] of Object.entries(MINIMUMS)) {
  test(`${sport} is ready at ${minimum} and above, and not below`, async () => {
    const { home, match, markReady } = await scene({ sport, size: minimum + 1, yes: minimum - 1 });
    await app.answer(match, [home.people[minimum]], 'maybe');
    const { message } = await assertRefused(markReady(), 422, 'not_enough_players');
    assert.equal(message, `Need ${minimum} available`);
    for (const person of home.people.slice(minimum - 1)) {
      assert.equal((await app.answer(match, [person], 'yes')).homeReady, false);
      const { homeReady, awayReady } = (await markReady()).body;
      assert.deepEqual([homeReady, awayReady], [true, false]);
      assert.equal((await home.captain.delete(`/matches/${match.id}/ready`)).homeReady, false);
    }
  });
}

test('a removal clears ready with one notice per leader, and a rejoiner has no reply', async () => {
  const { home, view, isReady } = await scene({ size: 5, ready: true });
  const [captain, vice, player, , fifth] = home.people;
  await captain.delete(`/teams/${home.id}/members/${fifth.id}`);
  assert.equal(await isReady(), false);
  for (const leader of [captain, vice]) {
    const [notice, ...more] = await app.notices(leader, 'ready_cleared');
    const { cause, player: name, yesCount } = notice.params;
    assert.deepEqual([cause, name, yesCount, more], ['removed', fifth.displayName, 4, []]);
  }
  assert.deepEqual(await app.notices(player, 'ready_cleared'), []);

  app.clock.advance(24 * HOUR);
  await app.join(home, fifth);
  assert.equal(entryOf(await view(), fifth)[0].state, null);
});

test('ready holds above the minimum, clears below it, and never turns itself back on', async () => {
  const { home, match, markReady } = await scene({ sport: 'volleyball', size: 7, ready: true });
  const [first, second] = home.people.slice(-2);
  assert.equal((await app.answer(match, [first], 'maybe')).homeReady, true);
  assert.equal((await app.answer(match, [second], 'no')).homeReady, false);
  assert.equal((await app.answer(match, [first], 'yes')).homeReady, false);
  assert.equal((await markReady()).body.homeReady, true);
});

test('a leader whose own no clears ready hears of it too', async () => {
  const { home, match } = await scene({ size: 5, ready: true });
  await app.answer(match, [home.captain], 'no');
  assert.equal((await app.notices(home.captain, 'ready_cleared')).length, 1);
});

test('leaving clears ready in every upcoming match, and keeps answers already played', async () => {
  const { home, away, match, view } = await scene({ size: 5, ready: true });
  const played = await app.match(home, away, { inHours: 3 });
  const later = await app.match(away, home, { inHours: 99 });
  for (const each of [played, later]) {
    await app.answer(each, home.people, 'yes');
    await home.captain.post(`/matches/${each.id}/ready`);
  }
  app.clock.advance(3 * HOUR);
  const leaver = home.people[4];
  await leaver.delete(`/teams/${home.id}/members/${leaver.id}`);

  assert.deepEqual([(await view()).homeReady, entryOf(await view(), leaver)], [false, []]);
  assert.equal((await home.captain.get(`/matches/${later.id}`)).awayReady, false);
  const frozen = await home.captain.get(`/matches/${played.id}`);
  assert.deepEqual([frozen.homeReady, entryOf(frozen, leaver)[0].state], [true, 'yes']);
  const answer = leaver.call('PUT', `/matches/${match.id}/availability`, { state: 'yes' });
  await assertRefused(answer, 403, 'not_in_squad');
});

test('a member of both teams picks one side, and switching recounts the other', async () => {
  const { home, away, match, markReady, view } = await scene({ size: 5, yes: 4 });
  const both = await app.join(away, home.people[4]);
  const answer = (body) => both.call('PUT', `/matches/${match.id}/availability`, body);
  await assertRefused(answer({ state: 'yes' }), 422, 'pick_team');
  await answer({ state: 'maybe', teamId: home.id });
  await answer({ state: 'yes' });
  assert.equal((await markReady()).body.homeReady, true);

  assert.equal((await answer({ state: 'yes', teamId: away.id })).body.homeReady, false);
  assert.deepEqual(
    entryOf(await view(), both).map(({ teamId }) => teamId),
    [away.id],
  );
  await both.delete(`/teams/${home.id}/members/${both.id}`);
  assert.equal(entryOf(await view(), both)[0].state, 'yes');
});

test('a leader cannot act for the other side', async () => {
  const { away, markReady } = await scene({ size: 5 });
  await assertRefused(markReady({ teamId: away.id }), 403, 'not_in_squad');
});

test('answers and ready freeze at kick-off', async () => {
  const { home, match, markReady, isReady } = await scene({ size: 5, ready: true });
  app.clock.advance(48 * HOUR);
  const { captain } = home;
  const answer = captain.call('PUT', `/matches/${match.id}/availability`, { state: 'no' });
  await assertRefused(answer, 422, 'match_started');
  await assertRefused(markReady(), 422, 'match_started');
  await assertRefused(captain.call('DELETE', `/matches/${match.id}/ready`), 422, 'match_started');
  assert.equal(await isReady(), true);
});

test('opponents see states but not notes, and outsiders see only the fixture', async () => {
  const { home, away, match, view } = await scene({ size: 2, yes: 0 });
  const [, player] = home.people;
  await app.answer(match, [player], 'no', { note: 'Bad knee' });
  assert.equal(entryOf(await view(), player)[0].note, 'Bad knee');
  const [{ state, note }] = entryOf(await view(away.captain), player);
  assert.deepEqual([state, note], ['no', null]);

  const requester = await app.user();
  await requester.post('/teams/join', { username: home.username });
  const seen = await view(requester);
  assert.equal(seen.homeTeam.name, home.name);
  for (const field of ['availability', 'homeReady', 'note', 'history'])
    assert.ok(!(field in seen), field);
});

test('a match made after a cancelled one starts with nobody’s yes', async () => {
  const { home, away, match, markReady } = await scene({ size: 5, ready: true });
  const cancelled = await away.captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });
  assert.deepEqual([cancelled.status, cancelled.homeReady], ['cancelled', false]);
  assert.equal((await app.notices(home.people[4], 'match_cancelled')).length, 1);
  await assertRefused(markReady(), 422, 'match_cancelled');

  const next = await app.match(home, away, { inHours: 72 });
  assert.deepEqual([next.homeReady, next.availability.filter(({ state }) => state)], [false, []]);
});
