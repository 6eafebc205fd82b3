import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
// The rules load no zone data of their own.
import 'moment-timezone';
import { cellsOfDay } from '../day-sheet.js';
import { SLOT_MINUTES, covers } from '../slots.js';
import { MINUTE, plus, toWallClock } from '../time.js';

const pad = (number) => String(number).padStart(2, '0');
const time = fc.nat(95).map((n) => `${pad(Math.floor(n / 4))}:${pad((n % 4) * 15)}`);
const grounds = fc.record({
  openTime: time,
  closeTime: time,
  slotMinutes: fc.integer(SLOT_MINUTES),
  active: fc.boolean(),
});

// One after another from the day before London's clocks change, on no grid at all.
const spans = fc
  .array(fc.tuple(fc.nat(400), fc.integer(SLOT_MINUTES), fc.boolean()), { minLength: 1 })
  .map((steps) => {
    let endAt = '2030-03-30T12:00:00.000Z';
    return steps.map(([gap, length, isBlock]) => {
      const startAt = plus(endAt, gap * MINUTE);
      endAt = plus(startAt, length * MINUTE);
      return { startAt, endAt, isBlock };
    });
  });

test('under any hours, each booking and block is on its own date’s sheet, and no cells overlap', () => {
  const zones = fc.constantFrom('Asia/Kathmandu', 'Europe/London');
  fc.assert(
    fc.property(grounds, spans, zones, (ground, held, zone) => {
      const blocks = held.filter(({ isBlock }) => isBlock);
      const bookings = held.filter(({ isBlock }) => !isBlock);
      for (const span of held) {
        const { date } = toWallClock(span.startAt, zone);
        const cells = cellsOfDay({ ground, bookings, blocks }, date, zone);
        const cell = cells.find((each) => covers(each, span.startAt));
        assert.equal(cell.booking ?? cell.block, span);
        assert.equal(cell.startAt, span.startAt);
        assert.ok(cells.slice(1).every(({ startAt }, index) => cells[index].endAt <= startAt));
      }
    }),
  );
});
