import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, plus } from '#rules/time.js';
import { sidesReadyButShort } from './support/invariants.js';
import { race, startRivals } from './support/rivals.js';
import { times } from './support/suite.js';

const { app, via, close } = await startRivals();
after(close);

const ROUNDS = 8;
const idsOf = (people) => people.map(({ id }) => id);
const eachRound = async (play) => {
  for (let round = 0; round < ROUNDS; round += 1) await play(round);
};

/** A new match that `people` have said yes to, in order, and calls to race on it. */
async function matchWith(team, people, fields) {
  const match = await app.ownMatch(team, fields);
  const path = `/matches/${match.id}`;
  for (const { id } of people) await app.answer(match, [team.captain], 'yes', { userId: id });
  const lead = (method, to, body) => (n) => via(n, team.captain).call(method, to, body);
  return {
    match,
    path,
    lead,
    says: (person, state) => (n) => via(n, person).put(`${path}/availability`, { state }),
    told: async (type) =>
      (await app.db('notices').where({ matchId: match.id, type }).pluck('userId')).sort(),
    async read() {
      assert.deepEqual(await sidesReadyButShort(app.db, app.clock.now()), []);
      const { availability, homeReady } = await team.captain.get(path);
      const yeses = availability.filter(({ state }) => state === 'yes');
      assert.equal(new Set(yeses.map(({ turn }) => turn)).size, yeses.length);
      const line = yeses.sort((a, b) => a.turn - b.turn);
      const ids = (waits) => line.filter((row) => row.waiting === waits).map((row) => row.userId);
      return { ready: homeReady, placed: ids(false), waiting: ids(true) };
    },
  };
}

test('of many yeses for the last place, only one is told that it has it', async () => {
  const team = await app.team({ size: 12 });
  const [early, late] = [team.people.slice(0, 4), team.people.slice(4)];
  await eachRound(async (round) => {
    const s = await matchWith(team, early, { maxPlayers: 5 });
    const replies = await race(
      round,
      late.map((person) => s.says(person, 'yes')),
    );
    const winners = late.filter((_, index) => !replies[index].myAnswer.waiting);
    const { placed, waiting } = await s.read();
    assert.deepEqual([placed, waiting.length], [idsOf([...early, ...winners]), 7]);
    assert.deepEqual(await s.told('minimum_reached'), [team.captain.id]);
  });
});

test('places freed in several ways at once go to as many who waited, in order', async () => {
  const team = await app.team({ size: 8 });
  const [stayers, waiters] = [team.people.slice(0, 3), team.people.slice(3)];
  await eachRound(async (round) => {
    const [name, leaver] = [await app.name(team), await app.join(team, await app.user())];
    const s = await matchWith(team, [...stayers, name, leaver, ...waiters], { maxPlayers: 5 });
    await team.captain.post(`${s.path}/ready`);
    const seat = ({ id }) => `/teams/${team.id}/members/${id}`;
    // Each of the three places is freed twice over.
    await race(round, [
      s.says(stayers[2], 'no'),
      s.lead('PUT', `${s.path}/availability`, { state: 'no', userId: stayers[2].id }),
      s.lead('DELETE', seat(name)),
      s.lead('PUT', `${s.path}/availability`, { state: 'maybe', userId: name.id }),
      (n) => via(n, leaver).delete('/me'),
      s.lead('DELETE', seat(leaver)),
    ]);
    const winners = idsOf(waiters.slice(0, 3));
    assert.deepEqual(await s.read(), {
      ready: true,
      placed: [...idsOf(stayers.slice(0, 2)), ...winners],
      waiting: idsOf(waiters.slice(3)),
    });
    assert.deepEqual(await s.told('place_won'), winners.sort());
  });
});

test('when the cap changes amid answers, each player’s last word on their place is true', async () => {
  const team = await app.team({ size: 11 });
  const [early, late] = [team.people.slice(0, 9), team.people.slice(9)];
  await eachRound(async (round) => {
    const s = await matchWith(team, early, { maxPlayers: 7 });
    const maxPlayers = round < ROUNDS / 2 ? 5 : 9;
    await race(round, [
      s.lead('PATCH', `${s.path}/squad`, { maxPlayers }),
      s.says(early[1], 'no'),
      ...late.map((person) => s.says(person, 'yes')),
    ]);
    const { placed, waiting } = await s.read();
    const stayed = idsOf(early.toSpliced(1, 1));
    assert.deepEqual([placed.length, [...placed, ...waiting].slice(0, 8)], [maxPlayers, stayed]);

    const [won, lost] = [await s.told('place_won'), await s.told('place_lost')];
    const hadPlace = idsOf(early.slice(0, 7));
    for (const id of [...placed, ...waiting]) {
      if (won.includes(id) || lost.includes(id))
        assert.equal(won.includes(id), placed.includes(id));
      else if (stayed.includes(id)) assert.equal(hadPlace.includes(id), placed.includes(id));
    }
  });
});

const RIVALS_OF_READY = {
  'a leader’s no': ({ s, name }) =>
    s.lead('PUT', `${s.path}/availability`, { state: 'no', userId: name.id }),
  'a name’s removal': ({ s, team, name }) =>
    s.lead('DELETE', `/teams/${team.id}/members/${name.id}`),
  'a new time': ({ s }) =>
    s.lead('POST', `${s.path}/move`, { startAt: plus(s.match.startAt, HOUR) }),
};

for (const [what, rival] of Object.entries(RIVALS_OF_READY)) {
  test(`Ready never outlasts ${what}`, async (t) => {
    const team = await app.team({ size: 4 });
    const statuses = [];
    await eachRound(async (round) => {
      const name = await app.name(team);
      const s = await matchWith(team, [...team.people, name]);
      // A request with no body gets ahead, so in the later rounds the rival is held back.
      const call = rival({ s, team, name });
      const later = (n) => sleep(round).then(() => call(n));
      const calls = [s.lead('POST', `${s.path}/ready`, {}), round < 4 ? call : later];
      const [ready, other] = await race(round, calls);
      assert.ok([200, 422].includes(ready.status) && other.status < 300);
      assert.equal((await s.read()).ready, false);
      const wasCleared = ready.status === 200 && what !== 'a new time';
      assert.equal((await s.told('ready_cleared')).length, wasCleared ? 1 : 0);
      statuses.push(ready.status);
    });
    t.diagnostic(statuses.join(' '));
  });
}

test('while a name is replaced, Ready goes through and no read sees the side short', async () => {
  const team = await app.team({ size: 4 });
  await eachRound(async (round) => {
    const [name, person] = [await app.name(team), await app.user()];
    await person.post('/teams/join', { username: team.username });
    const s = await matchWith(team, [name, ...team.people]);
    const [approval, ...replies] = await race(round, [
      s.lead('POST', `/teams/${team.id}/members/${person.id}/approve`, { replaces: name.id }),
      s.lead('POST', `${s.path}/ready`, {}),
      ...times(2, () => s.lead('GET', s.path)),
    ]);
    assert.ok(approval.status < 300);
    assert.deepEqual(
      replies.map(({ body }) => body.homeYesCount),
      [5, 5, 5],
    );
    const placed = idsOf([person, ...team.people]);
    assert.deepEqual(await s.read(), { ready: true, placed, waiting: [] });
    assert.deepEqual(await s.told('ready_cleared'), []);
  });
});

test('two people cannot both take over one name', async () => {
  const team = await app.team();
  await eachRound(async (round) => {
    const [name, ...people] = [await app.name(team), await app.user(), await app.user()];
    for (const person of people) await person.post('/teams/join', { username: team.username });
    const s = await matchWith(team, [name]);
    const approve = ({ id }) =>
      s.lead('POST', `/teams/${team.id}/members/${id}/approve`, { replaces: name.id });
    const replies = await race(round, people.map(approve));
    const admitted = people.filter((_, index) => replies[index].status < 300);
    assert.deepEqual([admitted.length, (await s.read()).placed], [1, idsOf(admitted)]);
  });
});
