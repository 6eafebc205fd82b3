import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_DRAW_SIDES, MIN_DRAW_SIDES, pairingsOf } from '../draws.js';
import { standingsOf } from '../standings.js';

const fixturesIn = (text) =>
  text.split(', ').map((result) => {
    const [homeEntryId, homeScore, awayScore, awayEntryId] = result.split(/[ -]/);
    return { homeEntryId, awayEntryId, homeScore: Number(homeScore), awayScore: Number(awayScore) };
  });

const tableOf = (sides, results) =>
  standingsOf(sides.split(' '), fixturesIn(results))
    .map(({ entryId, points }) => `${entryId} ${points}`)
    .join(', ');

// Euro 2004, group C, from openfootball (CC0).
test('three level sides are split by the goals scored among them', () => {
  const results = 'DEN 0-0 ITA, SWE 5-0 BUL, BUL 0-2 DEN, ITA 1-1 SWE, ITA 2-1 BUL, DEN 2-2 SWE';
  assert.equal(tableOf('BUL ITA DEN SWE', results), 'SWE 5, DEN 5, ITA 5, BUL 0');
});

test('the match between two level sides outweighs their overall difference', () => {
  const results = 'A 1-0 B, B 9-0 C, B 9-0 D, A 1-0 C, D 1-0 A, C 1-0 D';
  assert.equal(tableOf('D C B A', results), 'A 6, B 6, C 3, D 3');
});

test('sides still level are split by the matches among just them', () => {
  // Among the three, A and B both have 3–2, and A beat B.
  const results = 'A 2-0 B, B 3-0 C, C 2-1 A, A 1-0 D, B 9-0 D, C 1-0 D';
  assert.equal(tableOf('D C B A', results), 'A 6, B 6, C 6, D 0');
});

test('after a draw between them, overall difference decides, and then goals scored', () => {
  assert.equal(tableOf('B A C', 'A 1-1 B, A 2-0 C, B 4-3 C'), 'A 4, B 4, C 0');
  assert.equal(tableOf('A B C', 'A 1-1 B, A 1-0 C, B 4-3 C'), 'B 4, A 4, C 0');
});

test('a walkover gives the points and no goals, and an unplayed fixture gives nothing', () => {
  const unscored = { homeScore: null, awayScore: null };
  const table = standingsOf(
    ['A', 'B', 'C'],
    [
      { ...unscored, homeEntryId: 'A', awayEntryId: 'B', winnerEntryId: 'B' },
      { ...unscored, homeEntryId: 'B', awayEntryId: 'C', winnerEntryId: null },
    ],
  );
  const goalless = { drawn: 0, scored: 0, conceded: 0 };
  assert.deepEqual(table, [
    { entryId: 'B', played: 1, won: 1, lost: 0, points: 3, ...goalless },
    { entryId: 'A', played: 1, won: 0, lost: 1, points: 0, ...goalless },
    { entryId: 'C', played: 0, won: 0, lost: 0, points: 0, ...goalless },
  ]);
});

test('a table of any size adds up, whatever order the results came in', () => {
  for (let size = MIN_DRAW_SIDES; size <= MAX_DRAW_SIDES; size += 1) {
    const sides = Array.from({ length: size }, (_, index) => `side ${index + 10}`);
    const pairings = pairingsOf('league', sides);
    const score = fc.record({ homeScore: fc.nat(2), awayScore: fc.nat(2) });
    const scores = fc.array(score, { maxLength: pairings.length, size: 'max' });

    const property = fc.property(scores, (results) => {
      const fixtures = pairings.map((pairing, index) => ({ ...pairing, ...results[index] }));
      const table = standingsOf(sides, fixtures);
      const total = (column) => table.reduce((sum, row) => sum + row[column], 0);
      const draws = results.filter(({ homeScore, awayScore }) => homeScore === awayScore).length;

      assert.deepEqual(table.map(({ entryId }) => entryId).sort(), sides);
      assert.equal(total('played'), 2 * results.length);
      assert.equal(total('points'), 3 * results.length - draws);
      assert.equal(total('scored'), total('conceded'));
      assert.ok(table.every((row, index) => index === 0 || row.points <= table[index - 1].points));
      assert.deepEqual(standingsOf(sides, fixtures.toReversed()), table);
    });
    fc.assert(property, { seed: size, numRuns: 15 });
  }
});
