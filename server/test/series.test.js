import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, plus, toWallClock } from '#rules/time.js';
import { createClient } from './support/client.js';
import { serverForTest } from './support/suite.js';

const WEEK = 7 * DAY;

/** A team of two with a weekly match, on a server whose clock the test may move by months. */
async function weekly(t, fields) {
  const app = await serverForTest(t);
  const team = await app.team({ size: 2 });
  const first = await app.ownMatch(team, { repeat: 'weekly', ...fields });
  // Sessions end within a month.
  const as = async ({ contact }) => createClient(app.url, await app.tokenFor(contact));
  const scene = { app, team, first, captain: team.captain, player: team.people[1] };
  scene.weeks = async () => (await scene.captain.get(`/teams/${team.id}/upcoming`)).items;
  scene.offsets = async () =>
    (await scene.weeks()).map(
      ({ startAt }) => (Date.parse(startAt) - Date.parse(first.startAt)) / WEEK,
    );
  scene.goToWeek = async (week) => {
    app.clock.freeze(plus(first.startAt, week * WEEK));
    await app.runJobs();
    [scene.captain, scene.player] = [await as(team.captain), await as(team.people[1])];
  };
  scene.told = async (type) =>
    (await app.notices(scene.player, type)).map(({ matchId }) => matchId);
  return scene;
}

test('a series stays four weeks ahead, with the next on Home and each asked a week before', async (t) => {
  const s = await weekly(t, { maxPlayers: 10, fee: '2,000', opponentName: 'Bank XI' });
  const [first, second] = await s.weeks();
  assert.deepEqual(await s.offsets(), [0, 1, 2, 3]);
  assert.deepEqual(
    (await s.player.get('/home')).matches.map(({ id }) => id),
    [first.id],
  );
  assert.deepEqual(await s.told('match_scheduled'), [first.id]);
  const newcomer = await s.app.join(s.team, await s.app.user());
  assert.equal((await s.app.notices(newcomer, 'match_scheduled')).length, 1);

  await s.goToWeek(0);
  await s.app.runJobs();
  assert.deepEqual(await s.offsets(), [1, 2, 3, 4]);
  assert.deepEqual(await s.told('match_scheduled'), [second.id, first.id]);
  const {
    squads: [squad],
    awayTeam,
    seriesId,
  } = (await s.weeks()).at(-1);
  assert.deepEqual(
    [squad.maxPlayers, squad.fee, awayTeam.name, seriesId],
    [10, '2000.00', 'Bank XI', first.seriesId],
  );
});

test('a cancelled week stays cancelled through an edit of the series and a month', async (t) => {
  const s = await weekly(t);
  const [first, second] = await s.weeks();
  await s.captain.post(`/matches/${second.id}/cancel`, { reason: 'Holiday' });
  const scope = 'following';
  await s.captain.post(`/matches/${first.id}/move`, {
    startAt: plus(first.startAt, DAY),
    locationText: 'Hall',
    scope,
  });
  await s.captain.patch(`/matches/${first.id}/squad`, { maxPlayers: 12, scope });
  assert.deepEqual(
    await s.offsets(),
    [1, 15, 22].map((days) => days / 7),
  );
  assert.equal((await s.told('match_moved')).length, 1);

  await s.goToWeek(4.5);
  assert.deepEqual(
    await s.offsets(),
    [36, 43, 50, 57].map((days) => days / 7),
  );
  for (const week of await s.weeks())
    assert.deepEqual([week.locationText, week.squads[0].maxPlayers], ['Hall', 12]);
  const stored = await s.app.db('matches').where({ week: 1 }).select('id', 'status');
  assert.deepEqual(stored, [{ id: second.id, status: 'cancelled' }]);
});

test('a change to one week leaves the others, and the weeks to come, alone', async (t) => {
  const s = await weekly(t, { locationText: 'Hall' });
  const last = (await s.weeks()).at(-1);
  await s.captain.post(`/matches/${last.id}/move`, {
    startAt: plus(last.startAt, HOUR),
    locationText: 'Roof',
  });
  await s.captain.patch(`/matches/${last.id}`, { opponentName: 'Bank XI' });
  assert.deepEqual(await s.told('match_moved'), []);
  await s.goToWeek(0);
  assert.deepEqual(
    (await s.weeks()).map(({ locationText, awayTeam }) => [locationText, awayTeam?.name]).slice(1),
    [
      ['Hall', undefined],
      ['Roof', 'Bank XI'],
      ['Hall', undefined],
    ],
  );
  assert.equal((await s.offsets()).at(-1), 4);
});

test('a weekly 07:00 in London is 07:00 across a change of the clocks', async (t) => {
  const app = await serverForTest(t, { TIME_ZONE: 'Europe/London' });
  app.clock.freeze('2030-03-10T12:00:00.000Z');
  const team = await app.team();
  await app.ownMatch(team, { startAt: '2030-03-16T07:00:00Z', repeat: 'weekly' });
  app.clock.advance(WEEK);
  await app.runJobs();
  const { items } = await team.captain.get(`/teams/${team.id}/upcoming`);
  assert.deepEqual(
    items.map(({ startAt }) => toWallClock(startAt, 'Europe/London').time),
    Array(4).fill('07:00'),
  );
  assert.equal(items.at(-1).startAt, '2030-04-13T06:00:00.000Z');
});

test('cancelling the following weeks sends one notice, and ends the series', async (t) => {
  const s = await weekly(t);
  const [, second] = await s.weeks();
  await s.captain.post(`/matches/${second.id}/cancel`, { reason: 'Winter', scope: 'following' });
  assert.deepEqual([await s.offsets(), await s.told('match_cancelled')], [[0], [second.id]]);
  await s.goToWeek(2);
  assert.deepEqual(await s.offsets(), []);
});

test('it stops when nobody has answered four in a row, and the leaders hear', async (t) => {
  const s = await weekly(t);
  await s.app.answer(s.first, [s.player], 'no');
  for (const week of [0, 1, 2, 3]) await s.goToWeek(week);
  assert.deepEqual(await s.offsets(), [4, 5, 6, 7]);
  await s.goToWeek(4);
  assert.deepEqual(await s.offsets(), []);
  assert.equal((await s.app.notices(s.captain, 'series_stopped')).length, 1);
  await s.goToWeek(9);
  assert.deepEqual(await s.offsets(), []);
});

test('it stops when its team is archived', async (t) => {
  const s = await weekly(t);
  for (const person of s.team.people.toReversed())
    await person.delete(`/teams/${s.team.id}/members/${person.id}`);
  await s.goToWeek(1);
  assert.deepEqual(await s.app.db('matches').pluck('status'), Array(4).fill('cancelled'));
});

test('new weeks are not put at a ground that has closed', async (t) => {
  const s = await weekly(t);
  const ground = await s.app.ground();
  await s.captain.post(`/matches/${s.first.id}/move`, { groundId: ground.id, scope: 'following' });
  await ground.owner.patch(`/grounds/${ground.id}`, { active: false });
  await s.goToWeek(0);
  assert.equal((await s.weeks()).at(-1).groundId, null);
});
