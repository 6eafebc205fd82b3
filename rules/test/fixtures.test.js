import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_DRAW_SIDES, MIN_DRAW_SIDES, seedingOf } from '../draws.js';
import { hoursOf, isDecided, resolveFixtures, scheduleOf, winnerOf } from '../fixtures.js';
import { gapsIn } from '../slots.js';
import { championOf } from '../standings.js';

const at = (time) => `2030-01-05T${time}:00.000Z`;
const span = (from, to) => ({ startAt: at(from), endAt: at(to) });
const plan = (format, minutesApart = 60) => ({ format, startAt: at('09:00'), minutesApart });

// Park and Miller's generator, so that a failure repeats.
const seeded = (state) => () => (state = (state * 48271) % 2147483647) / 2147483647;

test('a knockout of any size ends with one unbeaten side, whoever withdraws and returns on the way', () => {
  for (let size = MIN_DRAW_SIDES; size <= MAX_DRAW_SIDES; size += 1) {
    const random = seeded(size);
    const ids = Array.from({ length: size }, (_, index) => `side ${index}`);
    const order = seedingOf(ids, [ids[1]], random);
    assert.deepEqual([order[0], order.toSorted()], [ids[1], ids.toSorted()]);
    const out = new Set();
    let fixtures = scheduleOf(plan('knockout'), order);
    while (!fixtures.every(isDecided)) {
      const next = fixtures.find((fixture) => !isDecided(fixture));
      for (const id of [next.homeEntryId, next.awayEntryId]) assert.ok(id && !out.has(id));
      const someone = ids[Math.floor(random() * size)];
      if (random() < 0.6) Object.assign(next, { homeScore: 1, awayScore: random() < 0.5 ? 0 : 2 });
      else if (!out.delete(someone)) out.add(someone);
      fixtures = resolveFixtures('knockout', fixtures, (id) => out.has(id));
    }
    const losers = fixtures.map((each) =>
      winnerOf(each) === each.homeEntryId ? each.awayEntryId : each.homeEntryId,
    );
    assert.deepEqual([...losers, championOf('knockout', ids, fixtures)].sort(), ids.toSorted());
  }
});

test('a league has no champion while nothing splits its top two', () => {
  const ids = ['a', 'b'];
  const [only] = scheduleOf(plan('league'), ids);
  const after = (homeScore) => championOf('league', ids, [{ ...only, homeScore, awayScore: 1 }]);
  assert.deepEqual([after(null), after(1), after(0)], [null, null, only.awayEntryId]);
});

test('fixtures hold their ground until the next, two hours at most, and around what is booked', () => {
  const hours = (minutes, now) =>
    hoursOf(scheduleOf(plan('league', minutes), ['a', 'b', 'c']), minutes, at(now));
  assert.deepEqual(hours(40, '08:00'), [span('09:00', '11:00')]);
  assert.deepEqual(hours(180, '11:00'), [span('12:00', '14:00'), span('15:00', '17:00')]);
  assert.deepEqual(
    gapsIn(span('09:00', '13:00'), [span('08:30', '09:30'), span('11:00', '12:00')]),
    [span('09:30', '11:00'), span('12:00', '13:00')],
  );
});
