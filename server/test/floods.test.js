import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_CAPS } from '#rules/limits.js';
import { DAY, HOUR, plus } from '#rules/time.js';
import { startMailServer } from './support/gateways.js';
import { serverForFile, serverForTest } from './support/suite.js';

const app = await serverForFile();

const inbox = async (person) => (await app.notices(person)).map(({ type }) => type);
const readAll = (person) => person.post('/notifications/read');

async function repeat(count, action) {
  for (let n = 0; n < count; n += 1) await action(n);
}

/** The action works as often as its cap allows, and is then refused in a sentence with the figure. */
async function assertCapped(kind, scope, action) {
  const max = DAILY_CAPS[kind][scope];
  await repeat(max, action);
  await assert.rejects(action(max), new RegExp(`429 .*daily_${kind}.*You can .*${max} .* a day`));
}

test('a challenge cancelled unread leaves nothing, and a new team repeats no more of them', async () => {
  const [from, to] = [await app.team(), await app.team()];
  const other = await app.team({ captain: from.captain });
  await assertCapped('challenges', 'each', async (n) => {
    const { id, version } = await app.challenge(n % 2 ? from : other, to);
    await from.captain.post(`/challenges/${id}/cancel`, { version });
  });
  assert.deepEqual(await inbox(to.captain), []);
});

test('a leader who reads each challenge holds one notice about that team', async () => {
  const [from, to] = [await app.team(), await app.team()];
  await repeat(3, async () => {
    const { id, version } = await app.challenge(from, to);
    await readAll(to.captain);
    await from.captain.post(`/challenges/${id}/cancel`, { version });
  });
  assert.deepEqual(await inbox(to.captain), ['challenge_cancelled']);
});

test('the wait after a rejection follows the person into a new team and a new account', async () => {
  const captain = await app.user({ contact: 'keen@example.com' });
  const to = await app.team();
  const { id, version } = await app.challenge(await app.team({ captain }), to);
  await to.captain.post(`/challenges/${id}/reject`, { version });
  await assert.rejects(app.challenge(await app.team({ captain }), to), /challenge_too_soon/);
  await captain.delete('/me');
  const fresh = await app.team({ captain: await app.user({ contact: 'keen+2@example.com' }) });
  await assert.rejects(app.challenge(fresh, to), /challenge_too_soon/);
  await app.challenge(fresh, await app.team());
  app.clock.advance(DAY);
  await app.challenge(fresh, to);
});

test('asking to join and withdrawing leaves nothing, and asking twice counts once', async () => {
  const [team, person] = [await app.team(), await app.user()];
  await assertCapped('requests', 'each', async () => {
    await repeat(2, () => person.post('/teams/join', { username: team.username }));
    await person.delete(`/me/requests/${team.id}`);
  });
  assert.deepEqual(await inbox(team.captain), []);
});

test('an owner hears that a booking was given up only after reading that it was made', async () => {
  const ground = await app.ground();
  async function bookAndCancel(person, meanwhile) {
    const { id } = await app.book(person, ground, app.at(2, '18:00'));
    await meanwhile?.(ground.owner);
    await person.post(`/bookings/${id}/cancel`, {});
  }
  const person = await app.user();
  await assertCapped('bookings', 'all', () => bookAndCancel(person));
  assert.deepEqual(await inbox(ground.owner), []);
  await bookAndCancel(await app.user(), readAll);
  assert.deepEqual(await inbox(ground.owner), ['booking_given_up']);
});

test('own matches that come and go unseen leave one notice, and an answered one its own', async () => {
  const team = await app.team({ size: 2 });
  const [captain, player] = team.people;
  await assertCapped('matches', 'each', async (n) => {
    const match = await app.ownMatch(team, n % 10 === 1 ? { repeat: 'weekly' } : {});
    if (n === 0) await app.answer(match, [player], 'yes');
    await captain.post(`/matches/${match.id}/cancel`, { scope: 'following', reason: 'Rain' });
  });
  assert.deepEqual(await inbox(player), [
    'match_cancelled',
    'match_cancelled',
    'match_scheduled',
    'join_approved',
  ]);
});

test('moves and proposals are capped for each match, and leave one notice', async () => {
  const [home, away] = [await app.team({ size: 2 }), await app.team()];
  for (const { id } of [await app.ownMatch(home), await app.match(home, away)]) {
    await assertCapped('moves', 'each', (n) =>
      home.captain.post(`/matches/${id}/move`, { startAt: app.at(n + 3, '07:00') }),
    );
  }
  assert.equal((await app.notices(home.people[1], 'match_moved')).length, 1);
  assert.equal((await app.notices(away.captain, 'move_proposed')).length, 1);
});

test('flipping an answer, ready, a role or a result adds nothing to anyone’s inbox', async () => {
  const [home, away] = [
    await app.team({ size: 2, sport: 'badminton' }),
    await app.team({ sport: 'badminton' }),
  ];
  const [captain, player] = home.people;
  const match = await app.match(home, away);
  const report = (leader, homeScore) =>
    leader.post(`/matches/${match.id}/result`, { homeScore, awayScore: 0 });
  async function assertNoGrowth(flip) {
    const inboxes = () => Promise.all([captain, player, away.captain].map(inbox));
    await repeat(2, flip);
    const before = await inboxes();
    await repeat(2, flip);
    assert.deepEqual(await inboxes(), before);
  }
  await assertNoGrowth(async () => {
    await app.answer(match, [captain], 'yes', { userId: player.id });
    await captain.post(`/matches/${match.id}/ready`);
    await app.answer(match, [captain], 'no', { userId: player.id });
    for (const role of ['vice_captain', 'player']) await app.setRole(home, player, role);
  });
  app.clock.freeze(plus(match.startAt, 2 * HOUR));
  await report(away.captain, 9);
  await assertNoGrowth(() => repeat(2, (n) => report(captain, n)));
});

test('one organiser enters a team only so often, whatever the tournament', async () => {
  const [team, organiser] = [await app.team(), await app.user({ role: 'owner' })];
  await assertCapped('entries', 'each', async () => {
    const { id } = await app.tournament({ organiser });
    await organiser.post(`/tournaments/${id}/teams`, { username: team.username });
  });
});

test('a person is mailed ten notices a day, and still gets sign-in codes', async (t) => {
  const { env, received, close } = await startMailServer();
  t.after(close);
  const mailing = await serverForTest(t, env);
  const team = await mailing.team({ size: 2 });
  const [captain, player] = team.people;
  async function callOff() {
    const match = await mailing.ownMatch(team);
    await mailing.answer(match, [player], 'yes');
    await captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });
    await Promise.all([mailing.sendMail(), mailing.runJobs()]);
  }
  await repeat(13, callOff);
  assert.equal(received.length, 10);
  assert.equal(received.filter(({ raw }) => raw.includes('10 messages in a day')).length, 1);
  assert.equal((await mailing.notices(player, 'match_cancelled')).length, 13);

  await mailing.anonymous.post('/auth/request-code', { contact: player.contact });
  assert.equal(received.length, 11);
  mailing.clock.advance(DAY);
  await callOff();
  assert.equal(received.length, 12);
});
