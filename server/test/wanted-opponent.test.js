import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_UNANSWERED_MESSAGES } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { race, startRivals } from './support/rivals.js';
import { connect } from './support/socket.js';
import { postWanted } from './support/wanted.js';

const { app, via, close } = await startRivals();
after(close);

const ROUNDS = 6;
const pair = async (fields) => [await app.team(fields), await app.team(fields)];
const wantOpponent = async (team, fields) =>
  postWanted(team, await app.ownMatch(team, fields), { opponent: true });
const heardOf = async ({ id }, person) =>
  (await app.notices(person)).filter(({ matchId }) => matchId === id).map(({ type }) => type);

test('the accepted team is the away side of the same match, which is then like any other', async (t) => {
  const [home, away] = await pair({ size: 2 });
  const [other, ground, startAt] = [await app.team(), await app.ground(), app.at(2, '07:00')];
  const booking = await app.book(home.captain, ground, startAt, { teamId: home.id });
  const s = await wantOpponent(home, { startAt, bookingId: booking.id });
  await app.answer(s.match, home.people, 'yes');
  const [offer, loser] = [await s.offer(away), await s.offer(other)];

  await home.captain.post(`${offer}/accept`);
  const match = await home.captain.post(`${offer}/accept`);
  assert.deepEqual(
    [match.id, match.awayTeamId, match.homeYesCount, match.booking.id],
    [s.match.id, away.id, 2, booking.id],
  );
  assert.deepEqual(await heardOf(match, away.captain), ['opponent_accepted']);
  assert.deepEqual(await heardOf(match, away.people[1]), ['match_scheduled']);
  assert.equal((await heardOf(match, home.people[1]))[0], 'opponent_found');
  assert.deepEqual(await heardOf(match, other.captain), ['offer_closed']);
  await assertRefused(home.captain.call('POST', `${loser}/accept`), 409, 'offer_closed');

  const chats = await away.captain.get(`/conversations?teamId=${away.id}&otherTeamId=${home.id}`);
  const { socket } = await connect(app.url, away.captain.token);
  t.after(() => socket.close());
  const conversationId = chats.items[0].id;
  for (let sent = 0; sent <= MAX_UNANSWERED_MESSAGES; sent += 1) {
    await socket.emitWithAck('message:send', { conversationId, text: 'Which bibs?' });
  }
  const { items } = await home.captain.get(`/conversations/${conversationId}/messages`);
  assert.equal(items.length, MAX_UNANSWERED_MESSAGES + 1);

  const proposed = await home.captain.post(`${s.path}/move`, { startAt: app.at(2, '09:00') });
  assert.deepEqual([proposed.startAt, Boolean(proposed.move)], [startAt, true]);
  app.clock.advance(3 * DAY);
  t.after(() => app.clock.advance(-3 * DAY));
  for (const { captain } of [home, away]) {
    await captain.post(`${s.path}/result`, { homeScore: 2, awayScore: 1 });
  }
  await away.captain.post(`${s.path}/rating`, { level: 'hard' });
});

test('a week that has an opponent no longer follows its series, nor leads it', async () => {
  const [home, away] = await pair({ size: 2 });
  await app.ownMatch(home, { repeat: 'weekly', fee: '1000' });
  const weeks = async () => (await home.captain.get(`/teams/${home.id}/upcoming`)).items;
  const [first, , third] = await weeks();
  const s = await postWanted(home, third, { opponent: true });
  await home.captain.post(`${await s.offer(away)}/accept`);
  assert.deepEqual(
    (await weeks()).map((week) => week.awayTeamId),
    [null, null, away.id, null],
  );
  assert.deepEqual(await heardOf(third, home.people[1]), ['match_scheduled']);

  const scope = 'following';
  await away.captain.patch(`${s.path}/squad`, { fee: '5', scope });
  const series = await app.db('series').where({ id: first.seriesId }).first();
  assert.equal(Number(series.feeMinor), 100000);
  await home.captain.post(`/matches/${first.id}/move`, { startAt: app.at(2, '09:00'), scope });
  await home.captain.post(`/matches/${first.id}/cancel`, { reason: 'Monsoon', scope });
  assert.deepEqual(
    (await weeks()).map(({ id, startAt }) => [id, startAt]),
    [[third.id, third.startAt]],
  );
});

const LAPSES = {
  'its team changes sport': (s, home, away) =>
    away.captain.patch(`/teams/${away.id}`, { sport: 'cricket' }),
  'its team closes': (s, home, away) =>
    away.captain.delete(`/teams/${away.id}/members/${away.captain.id}`),
  'the poster names an opponent': (s, home) =>
    home.captain.patch(s.path, { opponentName: 'Bank XI' }),
};
for (const [name, lapse] of Object.entries(LAPSES)) {
  test(`an offer cannot be accepted once ${name}`, async () => {
    const [home, away] = await pair();
    const s = await wantOpponent(home);
    const offer = await s.offer(away);
    await lapse(s, home, away);
    await assertRefused(home.captain.call('POST', `${offer}/accept`), 409, 'offer_closed');
    await app.runJobs();
    assert.deepEqual(await heardOf(s.match, home.captain), []);
  });
}

test('the offered team is another, of the same sport', async () => {
  const [home, cricket] = [await app.team(), await app.team({ sport: 'cricket' })];
  const { path } = await wantOpponent(home);
  const offer = ({ id, captain }) => captain.call('POST', `${path}/offers`, { teamId: id });
  await assertRefused(offer(cricket), 422, 'different_sport');
  await assertRefused(offer(home), 422, 'same_team');
});

async function withVice() {
  const home = await app.team({ size: 2 });
  await app.setRole(home, home.people[1], 'vice_captain');
  return home;
}

test('two accepts at once give one opponent', async () => {
  const [home, rivals] = [await withVice(), await pair()];
  for (let round = 0; round < ROUNDS; round += 1) {
    const s = await wantOpponent(home);
    const offers = [await s.offer(rivals[0]), await s.offer(rivals[1])];
    const replies = await race(
      round,
      offers.map((offer, i) => (n) => via(n, home.people[i]).call('POST', `${offer}/accept`)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const [winner, loser] = replies[0].status === 200 ? rivals : rivals.toReversed();
    assert.equal((await home.captain.get(s.path)).awayTeamId, winner.id);
    assert.deepEqual(await heardOf(s.match, loser.captain), ['offer_closed']);
  }
});

test('an opponent who is accepted as the match is cancelled hears that it is off', async () => {
  const [home, away] = [await withVice(), await app.team()];
  for (let round = 0; round < ROUNDS; round += 1) {
    const s = await wantOpponent(home);
    const offer = await s.offer(away);
    const [{ status }] = await race(round, [
      (n) => via(n, home.captain).call('POST', `${offer}/accept`),
      (n) => via(n, home.people[1]).post(`${s.path}/cancel`, { reason: 'Rain' }),
    ]);
    await app.runJobs();
    const [latest] = await heardOf(s.match, away.captain);
    assert.equal(latest, status === 200 ? 'match_cancelled' : 'offer_match_cancelled');
  }
});

const SENDERS = {
  team: [() => app.team(), { opponent: true }],
  player: [() => app.user(), { players: 1 }],
};
for (const [name, [makeSender, wanted]] of Object.entries(SENDERS)) {
  test(`a ${name} that offers to two for one evening gets one match, even if both accept at once`, async () => {
    const hosts = await pair();
    for (let round = 0; round < ROUNDS; round += 1) {
      const sender = await makeSender();
      const offerTo = async (host, time) => {
        const match = await app.ownMatch(host, { startAt: app.at(2, time) });
        return (await postWanted(host, match, wanted)).offer(sender);
      };
      const offers = [await offerTo(hosts[0], '19:00'), await offerTo(hosts[1], '20:00')];
      const morning = await offerTo(hosts[0], '07:00');
      const replies = await race(
        round,
        offers.map((offer, i) => (n) => via(n, hosts[i].captain).call('POST', `${offer}/accept`)),
      );
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
      assert.equal((await app.notices(sender.captain ?? sender, 'offer_clashed')).length, 1);
      await hosts[0].captain.post(`${morning}/accept`);
    }
  });
}
