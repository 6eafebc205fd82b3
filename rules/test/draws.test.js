import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_DRAW_SIDES, MIN_DRAW_SIDES, nextPlace, pairingAt, pairingsOf } from '../draws.js';

// Named so that a better seed sorts first.
const seedsOf = (size) => Array.from({ length: size }, (_, seed) => `seed ${seed + 10}`);
const sidesOf = ({ homeEntryId, awayEntryId }) => [homeEntryId, awayEntryId];

function forEverySize(check) {
  for (let size = MIN_DRAW_SIDES; size <= MAX_DRAW_SIDES; size += 1) check(seedsOf(size), size);
}

/** Plays a knockout in order, and gives its pairings with every side filled in. */
function playOut(seeds, pickWinner) {
  const pairings = pairingsOf('knockout', seeds);
  for (const [index, pairing] of pairings.entries()) {
    assert.ok(sidesOf(pairing).every(Boolean), `a round of ${seeds.length} got stuck`);
    pairing.winner = pickWinner(sidesOf(pairing), index);
    const place = nextPlace(pairing);
    const next = pairingAt(pairings, place);
    if (!next) continue;
    assert.equal(next[place.side], null);
    next[place.side] = pairing.winner;
  }
  return pairings;
}

test('in a league every pair meets once, and nobody plays twice in a round', () => {
  forEverySize((seeds, size) => {
    const pairings = pairingsOf('league', seeds);
    const pairs = seeds.flatMap((a, index) => seeds.slice(index + 1).map((b) => `${a},${b}`));
    assert.deepEqual(pairings.map((pairing) => sidesOf(pairing).sort().join()).sort(), pairs);

    const turns = pairings.flatMap((pairing) => sidesOf(pairing).map((id) => pairing.round + id));
    assert.equal(new Set(turns).size, turns.length);
    assert.equal(pairings.at(-1).round, size % 2 ? size : size - 1);
  });
});

test('in a league each side is at home and away within one of each other', () => {
  forEverySize((seeds, size) => {
    const pairings = pairingsOf('league', seeds);
    for (const id of seeds) {
      const home = pairings.filter(({ homeEntryId }) => homeEntryId === id).length;
      assert.ok(Math.abs(2 * home - (size - 1)) <= 1, `${id} of ${size} is at home ${home} times`);
    }
  });
});

test('a knockout gives its byes to the best seeds', () => {
  forEverySize((seeds, size) => {
    const first = pairingsOf('knockout', seeds).filter(({ round }) => round === 1);
    const byes = 2 ** Math.ceil(Math.log2(size)) - size;
    assert.deepEqual(first.flatMap(sidesOf).sort(), seeds.slice(byes));
  });
});

test('whoever wins, all but one go out once, and the top two meet only in the final', () => {
  forEverySize((seeds, size) => {
    const homeWins = fc.array(fc.boolean(), { minLength: size - 1, maxLength: size - 1 });
    const property = fc.property(homeWins, fc.boolean(), (wins, topTwoWin) => {
      const isTop = (id) => seeds.indexOf(id) < 2;
      const played = playOut(
        seeds,
        (sides, index) => (topTwoWin && sides.find(isTop)) || sides[wins[index] ? 0 : 1],
      );
      const losers = played.map((pairing) => sidesOf(pairing).find((id) => id !== pairing.winner));
      assert.deepEqual([...losers, played.at(-1).winner].sort(), seeds);
      assert.ok(!played.slice(0, -1).some((pairing) => sidesOf(pairing).every(isTop)));
    });
    fc.assert(property, { seed: size, numRuns: 30 });
  });
});
