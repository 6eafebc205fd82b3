import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_CAPS } from '#rules/limits.js';
import { assertRefused } from './support/client.js';
import { cupOf } from './support/draws.js';
import { serverForFile, statementsOf, times } from './support/suite.js';

const app = await serverForFile();

const seeds = (count) => times(count, (index) => `S${index + 1}`);
const pairs = ({ fixtures }) =>
  fixtures.map(({ home, away }) => `${home?.name ?? '?'} ${away?.name ?? '?'}`);

test('case 23: in a knockout of 5, 6 or 7 the best seeds get the byes, and no round sticks', async () => {
  for (const size of [5, 6, 7]) {
    const cup = await cupOf(app, seeds(size), { from: -3 });
    let { body } = await cup.draw();
    const openers = body.fixtures.filter(({ round }) => round === 1);
    const playing = openers.flatMap(({ home, away }) => [home.name, away.name]);
    assert.deepEqual(playing.sort(), seeds(size).slice(8 - size));
    assert.equal(body.fixtures.length, size - 1);
    for (const fixture of body.fixtures) {
      assert.equal(body.champion, null);
      ({ body } = await cup.score(fixture, 1, 0));
    }
    assert.deepEqual([pairs(body).at(-1), body.champion.name, body.winner], ['S1 S2', 'S1', null]);
    const { entryId } = body.champion;
    assert.equal((await cup.organiser.put(`${cup.path}/winner`, { entryId })).winner.name, 'S1');
  }
});

test('case 24: a winner cannot change once the next round was played, and the result is named', async () => {
  const cup = await cupOf(app, seeds(4), { from: -3 });
  const [first, second, final] = (await cup.draw()).body.fixtures;
  await assertRefused(cup.score(final, 1, 0), 422, 'sides_not_known');
  for (const fixture of [first, second, final]) await cup.score(fixture, 3, 1);
  for (const { status, body } of [await cup.score(first, 0, 2), await cup.clear(first)]) {
    assert.deepEqual([status, body.code, body.params.fixtureId], [422, 'later_result', final.id]);
    assert.match(body.message, /S1 3–1 S2/);
  }
  assert.equal((await cup.score(first, 4, 1)).body.fixtures[0].homeScore, 4);
  await cup.clear(final);
  assert.equal(pairs((await cup.score(first, 0, 2)).body)[2], 'S4 S2');
});

test('case 25: Euro 2004 group C', async () => {
  const goals = {
    'DEN ITA': [0, 0],
    'SWE BUL': [5, 0],
    'BUL DEN': [0, 2],
    'ITA SWE': [1, 1],
    'ITA BUL': [2, 1],
    'DEN SWE': [2, 2],
  };
  const cup = await cupOf(app, ['ITA', 'BUL', 'DEN', 'SWE'], { from: -3 });
  for (const fixture of (await cup.draw({ format: 'league' })).body.fixtures) {
    const [home, away] = [fixture.home.name, fixture.away.name];
    await cup.score(
      fixture,
      ...(goals[`${home} ${away}`] ?? goals[`${away} ${home}`].toReversed()),
    );
  }
  const { table, champion } = await cup.read();
  assert.deepEqual(
    table.map(({ name, points }) => `${name} ${points}`),
    ['SWE 5', 'DEN 5', 'ITA 5', 'BUL 0'],
  );
  const figures = { played: 3, won: 1, drawn: 2, lost: 0, scored: 8, conceded: 3, points: 5 };
  assert.deepEqual(table[0], { ...champion, ...figures });
});

test('a level knockout score needs a winner, and no other may contradict its score', async () => {
  const cup = await cupOf(app, seeds(3), { from: -3 });
  const [semi] = (await cup.draw()).body.fixtures;
  await assertRefused(cup.score(semi, 2, 2), 422, 'winner_needed');
  await assertRefused(cup.score(semi, 2, 2, cup.entryIdOf('S1')), 422, 'winner_needed');
  await assertRefused(cup.score(semi, 2, 1, cup.entryIdOf('S3')), 422, 'winner_against_score');
  for (const name of ['S3', 'S2']) {
    assert.equal(pairs((await cup.score(semi, 2, 2, cup.entryIdOf(name))).body)[1], `S1 ${name}`);
  }
});

test('a draw checks its sides, survives a retry, and is redone only until a result is in', async () => {
  await assertRefused((await cupOf(app, seeds(1))).draw(), 422, 'draw_size');
  const cup = await cupOf(app, seeds(4));
  const [best] = cup.plan.seeds;
  await assertRefused(cup.draw({ seeds: [best, best] }), 422, 'seeded_twice');
  await assertRefused(cup.draw({ seeds: [cup.id] }), 422, 'not_entered');
  await assertRefused(cup.draw({ startAt: app.at(400, '09:00') }), 422, 'fixture_too_late');
  await assertRefused(cup.draw({ blocksGround: true }), 422, 'no_ground_to_block');
  const stale = cup.organiser.call('POST', `${cup.path}/draw?shown=3`, cup.plan);
  await assertRefused(stale, 409, 'consequences_changed');

  assert.deepEqual((await cup.draw()).body, (await cup.draw()).body);
  assert.equal((await cup.draw({ seeds: [best] })).body.fixtures[0].home.name, 'S1');
  const { fixtures } = (await cup.draw({ format: 'league', seeds: undefined })).body;
  assert.deepEqual([fixtures.length, fixtures[5].startAt], [6, app.at(7, '14:00')]);
  const [early] = (await cup.score(fixtures[0], 0, 0)).body.fixtures;
  assert.ok(early.startAt <= app.clock.now());
  await assertRefused(cup.move(early, app.at(7, '09:00')), 422, 'fixture_was_played');
  await assertRefused(cup.draw(), 422, 'draw_has_results');
  await cup.clear(early);
  assert.equal((await cup.draw()).status, 200);
  await assertRefused(cup.score(early, 1, 0), 404, 'not_found');
});

test('redrawing is capped', async () => {
  const cup = await cupOf(app, seeds(3));
  for (let count = 1; count <= DAILY_CAPS.draws.each; count += 1)
    await cup.draw({ minutesApart: count });
  assert.equal((await cup.draw()).body.code, 'daily_draws_each');
});

test('a side that goes gives walkovers, and gets back those that nothing leans on', async () => {
  const cup = await cupOf(app, seeds(4), { from: -3 });
  const [, second, final] = (await cup.draw()).body.fixtures;
  const addAgain = () => cup.organiser.post(`${cup.path}/teams`, { name: 'S1' });
  const { body } = await cup.remove('S1');
  assert.deepEqual([body.fixtures[0].walkover, pairs(body)[2]], [true, 'S4 ?']);
  assert.equal(pairs(await addAgain())[2], '? ?');
  await cup.remove('S1');
  for (const fixture of [second, final]) await cup.score(fixture, 1, 0);
  assert.equal((await addAgain()).champion.name, 'S4');
  assert.equal((await cup.remove('S4')).body.champion, null);

  const league = await cupOf(app, seeds(3));
  await league.draw({ format: 'league' });
  const { table } = (await league.remove('S1')).body;
  assert.deepEqual(
    table.map((row) => `${row.name} ${row.points} ${row.scored}`),
    ['S2 3 0', 'S3 3 0', 'S1 0 0'],
  );
});

test('a draw blocks its hours around the bookings in the way, and the blocks follow it', async () => {
  const [ground, booker] = [await app.ground(), await app.user({ displayName: 'Hema' })];
  const booking = await app.book(booker, ground, app.at(7, '10:00'));
  await app.book(booker, ground, app.at(7, '12:00'));
  const cup = await cupOf(app, seeds(4), { organiser: ground.owner, groundId: ground.id });
  async function takenHours() {
    const { items } = await booker.get(`/grounds/${ground.id}/slots?date=${app.day(7)}`);
    return items.flatMap(({ free }, index) => (free ? [] : index + 6));
  }
  const query = `format=knockout&minutesApart=60&startAt=${cup.plan.startAt}`;
  const { items } = await cup.organiser.get(`${cup.path}/draw/clashes?${query}`);
  assert.deepEqual(
    items.map(({ id, name }) => [id, name]),
    [[booking.id, 'Hema']],
  );

  await cup.draw();
  assert.deepEqual(await takenHours(), [10, 12]);
  const { fixtures } = (await cup.draw({ blocksGround: true })).body;
  assert.deepEqual(await takenHours(), [9, 10, 11, 12]);
  await booker.post(`/bookings/${booking.id}/cancel`, {});
  assert.deepEqual(await takenHours(), [9, 10, 11, 12]);
  await cup.move(fixtures[2], app.at(7, '18:00'));
  assert.deepEqual(await takenHours(), [9, 10, 12, 18]);
  await cup.organiser.post(`${cup.path}/cancel`, { reason: 'Rain' });
  assert.deepEqual(await takenHours(), [12]);
});

test('the share page shows the table and fixtures as text to anyone, unless it is hidden', async () => {
  const cup = await cupOf(app, ['<b>Army</b>', 'Police'], { from: -3, entryInfo: 'Call 98510' });
  await cup.score((await cup.draw({ format: 'league' })).body.fixtures[0], 7, 0);
  const page = await app.anonymous.get(`/c/${cup.id}.`);
  for (const text of ['&lt;b&gt;Army', '<b>7</b>', '<b>0</b>', '<td>+7</td>', 'Round 1']) {
    assert.ok(page.includes(text), text);
  }
  assert.doesNotMatch(String(page), /<b>Army|98510/);
  await app.db('tournaments').where({ id: cup.id }).update({ hiddenAt: app.clock.now() });
  for (const code of [cup.id, 'nonsense']) {
    assert.equal((await app.anonymous.call('GET', `/c/${code}`)).status, 404);
  }
});

test('a league has at most 32 sides, and costs one more statement to read', async () => {
  const cup = await cupOf(app, seeds(33));
  const before = await statementsOf(cup.read);
  const draw = () => cup.draw({ format: 'league', seeds: [] });
  await assertRefused(draw(), 422, 'draw_size');
  await cup.remove('S33');
  assert.equal((await draw()).body.fixtures.length, 496);
  assert.equal(await statementsOf(cup.read), before + 1);
});
