import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { connect } from './support/socket.js';
import { serverForFile, tally, times } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze('2030-03-01T04:15:00.000Z');

async function scene({ size = 7, yes = 0, inHours = 48 } = {}) {
  const [home, away] = [await app.team({ size }), await app.team({ size: 2 })];
  await app.setRole(home, home.people[1], 'vice_captain');
  const match = await app.match(home, away, { inHours });
  await app.answer(match, home.people.slice(0, yes), 'yes');
  const path = `/matches/${match.id}`;
  await app.db('notices').delete();
  /** The types of what a person has been told, oldest first. */
  const told = async (person) => (await app.notices(person)).map(({ type }) => type).reverse();
  return { home, away, match, path, told, captain: home.captain };
}

const passTime = async (ms) => {
  app.clock.advance(ms);
  await Promise.all(times(3, app.runJobs));
};

test('both squads are asked when a match is scheduled, a member of both once', async () => {
  const [home, away] = [await app.team({ size: 2 }), await app.team()];
  await app.join(away, home.people[1]);
  await app.match(home, away);
  for (const person of home.people)
    assert.equal((await app.notices(person, 'match_scheduled')).length, 1);
});

test('leaders hear of the minimum, a dropped yes and a cleared ready, and the opponent of ready', async () => {
  const { home, away, match, path, told, captain } = await scene({ yes: 4 });
  const [, vice, , , fifth, sixth] = home.people;
  await app.answer(match, [fifth, sixth], 'yes');
  await captain.post(`${path}/ready`);
  assert.deepEqual(await told(away.captain), ['opponent_ready']);
  await app.answer(match, [sixth], 'no');
  await fifth.delete(`/teams/${home.id}/members/${fifth.id}`);

  assert.deepEqual(await told(vice), ['minimum_reached', 'yes_dropped', 'ready_cleared']);
  assert.deepEqual(await told(away.captain), ['opponent_not_ready']);
  assert.deepEqual([await told(sixth), await told(away.people[1])], [[], []]);

  const { history } = await sixth.get(path);
  assert.deepEqual(
    history.map(({ type, displayName, cause, yesCount }) => [type, displayName, cause, yesCount]),
    [
      ['ready_cleared', fifth.displayName, 'left', 4],
      ['ready_marked', captain.displayName, null, 6],
    ],
  );
  const [card] = (await captain.get('/home')).matches;
  assert.deepEqual([card.homeCleared, card.awayCleared], [true, false]);
});

test('flipping an answer leaves one true notice, and sounds once', async (t) => {
  const { home, match, told, captain } = await scene({ yes: 6 });
  const live = await connect(app.url, captain.token);
  t.after(() => live.socket.close());
  const flipper = home.people[5];
  for (const state of ['no', 'yes', 'maybe', 'no', 'yes', 'no', 'yes']) {
    await app.answer(match, [flipper], state);
  }
  assert.deepEqual(await told(captain), ['yes_restored']);
  await live.next({ name: 'notice:new', id: (await app.notices(captain))[0].id });
  assert.equal(live.heard.filter(({ name, quiet }) => name === 'notice:new' && !quiet).length, 1);
});

test('Remind reaches only Maybe and No reply, once in 3 hours per side', async () => {
  const { home, away, match, path, told, captain } = await scene({ size: 5, yes: 2 });
  const [, vice, maybe, no, silent] = home.people;
  await app.answer(match, [maybe], 'maybe');
  await app.answer(match, [no], 'no');
  const remind = (leader) => leader.call('POST', `${path}/remind`);

  assert.deepEqual(tally(await Promise.all([remind(captain), remind(vice)])), { 200: 1, 422: 1 });
  assert.deepEqual(await Promise.all([vice, maybe, no, silent].map(told)), [
    [],
    ['reminder'],
    [],
    ['reminder'],
  ]);
  assert.deepEqual((await away.captain.get(path)).history, []);
  assert.equal((await remind(away.captain)).status, 200);

  app.clock.advance(3 * HOUR - MINUTE);
  await assertRefused(remind(captain), 422, 'remind_too_soon');
  app.clock.advance(MINUTE);
  assert.equal((await remind(captain)).status, 200);
  app.clock.advance(3 * HOUR);
  await app.answer(match, [maybe, silent], 'no');
  await assertRefused(remind(captain), 422, 'nobody_to_remind');
});

test('timed notices go out once each, 24 and 3 hours before, and then for the score', async () => {
  const { home, away, match, told, captain } = await scene({ yes: 4 });
  const [maybe, silent] = home.people.slice(4);
  await app.answer(match, [maybe], 'maybe');
  await passTime(24 * HOUR - MINUTE);
  assert.deepEqual(await told(silent), []);

  await passTime(MINUTE);
  assert.deepEqual([await told(silent), await told(maybe)], [['reminder'], []]);
  assert.deepEqual(
    [await told(captain), await told(away.captain)],
    [['still_short'], ['still_short']],
  );

  await app.answer(match, [maybe], 'yes');
  await passTime(21 * HOUR);
  assert.deepEqual(await told(captain), ['minimum_reached', 'not_ready_yet']);
  assert.deepEqual(await told(silent), ['reminder']);

  await passTime(5 * HOUR);
  await passTime(5 * HOUR);
  assert.deepEqual(await told(captain), ['minimum_reached', 'not_ready_yet', 'result_needed']);
});

test('no timed notice goes to a ready side, for a cancelled match, or after kick-off', async () => {
  const ready = await scene({ size: 5, yes: 5 });
  await ready.captain.post(`${ready.path}/ready`);
  await passTime(46 * HOUR);
  assert.deepEqual(await ready.told(ready.captain), []);

  const cancelled = await scene();
  await cancelled.captain.post(`${cancelled.path}/cancel`, { reason: 'Rain' });
  await passTime(46 * HOUR);
  assert.deepEqual(await cancelled.told(cancelled.home.people[3]), ['match_cancelled']);

  const missed = await scene();
  await passTime(49 * HOUR);
  assert.deepEqual(
    [await missed.told(missed.captain), await missed.told(missed.home.people[3])],
    [[], []],
  );
});

test('a squad that was asked within the day is not reminded on top of it', async () => {
  const { home, told } = await scene({ inHours: 20 });
  await passTime(18 * HOUR);
  assert.deepEqual([await told(home.people[3]), await told(home.captain)], [[], ['still_short']]);
});

test('a match names the user’s other yeses within 2 hours of it', async () => {
  const { home, away, path, captain } = await scene({ size: 2 });
  const [near, far] = [
    await app.match(home, away, { inHours: 50 }),
    await app.match(home, away, { inHours: 50.1 }),
  ];
  for (const other of [near, far]) await app.answer(other, [captain], 'yes');
  assert.deepEqual(
    (await captain.get(path)).clashes.map(({ id }) => id),
    [near.id],
  );
  assert.deepEqual((await home.people[1].get(path)).clashes, []);
});

test('of several matches, the newest notice is about the nearest', async () => {
  const [team, rivals] = [await app.team(), await app.team()];
  const ids = {};
  for (const inHours of [50, 10, 90, 30, 70])
    ids[inHours] = (await app.match(team, rivals, { inHours })).id;
  const nearestFirst = Object.values(ids);
  const matchIdsOf = async (person, type) =>
    (await app.notices(person, type)).map(({ matchId }) => matchId);

  const player = await app.join(team, await app.user());
  assert.deepEqual(await matchIdsOf(player, 'match_scheduled'), nearestFirst);

  for (const id of nearestFirst) await app.answer({ id }, [player], 'yes');
  await player.delete(`/teams/${team.id}/members/${player.id}`);
  assert.deepEqual(await matchIdsOf(team.captain, 'yes_dropped'), nearestFirst);
});
