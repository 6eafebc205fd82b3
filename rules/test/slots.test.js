import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { distanceKm } from '../distance.js';
import { formatMoney, fromMinor, toMinor } from '../money.js';
import { slotAt, slotsOfDay } from '../slots.js';
import { MINUTE, addDays, minus, msBetween, toWallClock, whenClocksReach } from '../time.js';

const ZONES = [
  'Asia/Kathmandu',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Africa/Cairo',
];
const pad = (number) => String(number).padStart(2, '0');
const clockTime = fc
  .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom(0, 0, 15, 30, 59))
  .map(([hour, minute]) => `${pad(hour)}:${pad(minute)}`);
const anyHours = fc.record({
  openTime: clockTime,
  closeTime: clockTime,
  slotMinutes: fc.integer({ min: 30, max: 180 }),
});

/** The dates in 2028 and 2029 on which the zone's clocks change, and one on which they do not. */
const changeDates = (zone) => [
  '2028-07-01',
  ...moment.tz
    .zone(zone)
    .untils.filter((at) => at > Date.UTC(2028) && at < Date.UTC(2030))
    .map((at) => toWallClock(new Date(at).toISOString(), zone).date),
];
const anyDay = fc.constantFrom(
  ...ZONES.flatMap((zone) => changeDates(zone).map((date) => ({ zone, date }))),
);

test('slots never overlap or leave the opening hours, in any zone and across clock changes', () => {
  const property = fc.property(anyHours, anyDay, (hours, { zone, date }) => {
    const wall = (instant) => Object.values(toWallClock(instant, zone)).join(' ');
    let previousEnd = '';
    for (const day of [-1, 0, 1].map((days) => addDays(date, days))) {
      const opens = `${day} ${hours.openTime}`;
      const closes = `${hours.closeTime <= hours.openTime ? addDays(day, 1) : day} ${hours.closeTime}`;
      const slots = slotsOfDay(hours, day, zone);
      // After clocks go back they show earlier times again, so only the first slot is held to this.
      if (slots.length > 0) assert.ok(wall(slots[0].startAt) >= opens);
      for (const slot of slots) {
        assert.equal(msBetween(slot.startAt, slot.endAt), hours.slotMinutes * MINUTE);
        assert.ok(slot.startAt >= previousEnd);
        assert.ok(wall(minus(slot.endAt, MINUTE)) < closes);
        previousEnd = slot.endAt;
      }
      for (const slot of slots.slice(-2)) assert.deepEqual(slotAt(hours, slot.startAt, zone), slot);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 1500 });
});

test('equal times mean 24 hours, or 23 and 25 when the clocks change', () => {
  const always = { openTime: '00:00', closeTime: '00:00', slotMinutes: 60 };
  const count = (date) => slotsOfDay(always, date, 'Europe/London').length;
  assert.deepEqual(['2028-07-01', '2028-03-26', '2028-10-29'].map(count), [24, 23, 25]);
});

test('a time that clocks skip is reached at the jump, and one that they repeat at its first', () => {
  const inLondon = (date, time) => whenClocksReach(date, time, 'Europe/London');
  assert.equal(inLondon('2028-03-26', '01:30'), '2028-03-26T01:00:00.000Z');
  assert.equal(inLondon('2028-03-26', '02:30'), '2028-03-26T01:30:00.000Z');
  assert.equal(inLondon('2028-10-29', '01:30'), '2028-10-29T00:30:00.000Z');
  assert.equal(
    whenClocksReach('2028-07-01', '00:00', 'Asia/Kathmandu'),
    '2028-06-30T18:15:00.000Z',
  );
});

test('money is exact in any currency', () => {
  assert.deepEqual(
    [toMinor('19.99', 'USD'), toMinor('1.005', 'KWD'), toMinor('900.00', 'JPY')],
    [1999, 1005, 900],
  );
  assert.deepEqual([fromMinor(5, 'NPR'), fromMinor(900, 'JPY')], ['0.05', '900']);
  assert.equal(toMinor('0.5', 'JPY'), null);
  assert.deepEqual(
    [formatMoney('1500.00', 'NPR'), formatMoney('12.50', 'GBP')],
    ['NPR 1,500', 'GBP 12.50'],
  );
});

test('distance is along the globe, and unknown without coordinates', () => {
  const [kathmandu, pokhara] = [
    { lat: 27.7017, lng: 85.3206 },
    { lat: 28.2669, lng: 83.9685 },
  ];
  assert.equal(Math.round(distanceKm(kathmandu, pokhara)), 147);
  assert.equal(distanceKm(kathmandu, { lat: null, lng: null }), null);
});
