import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { covers } from '#rules/slots.js';
import { matchesWords } from '#rules/text.js';
import { HOUR, plus } from '#rules/time.js';
import { serverForFile, times } from './support/suite.js';

// Both searches take short cuts that depend on the data, so they are held to the plain answer.

const app = await serverForFile();
const { db } = app;
const me = await app.user();
const cities = await Promise.all(['Kathmandu', 'Pokhara', 'Dharan'].map(app.cityId));
const oneOf = (items) => fc.constantFrom(...items);
const idsOf = (rows) => rows.map(({ id }) => id);

/** Stores copies of a row, each with its own changes, since the API would take too long. */
async function copy(table, id, changes) {
  const row = await db(table).where({ id }).first();
  const rows = changes.map((change) => ({ ...row, id: randomUUID(), ...change }));
  await db.batchInsert(table, rows, 100);
  return rows;
}

test('matches are found alike whether a search is common or rare', async () => {
  const words = ['red', 'kings', 'yaks', 'valley', 'reds', 'rare', 'y', 'ra'];
  const teams = [];
  for (const [index, name] of ['Red Kings', 'Red Yaks', 'Valley Reds', 'Kings', 'Rare'].entries()) {
    const skill = index % 2 ? 'advanced' : 'beginner';
    teams.push(await app.team({ name, skill, cityId: cities[index % 3] }));
  }
  const ground = await app.ground({ name: 'Yaks Arena', cityId: cities[2] });
  const first = await app.match(teams[0], teams[1]);
  const matches = await copy(
    'matches',
    first.id,
    times(1300, (n) => ({
      challengeId: null,
      homeTeamId: teams[n % 150 === 7 ? 4 : n % 4].id,
      awayTeamId: teams[(n + 1 + (n % 3)) % 4].id,
      groundId: n % 5 === 0 ? ground.id : null,
      sport: n % 7 === 0 ? 'cricket' : 'futsal',
      status: n % 11 === 0 ? 'cancelled' : 'scheduled',
      startAt: plus(first.startAt, -(n + 1) * HOUR),
    })),
  );

  const fits =
    ({ q = '', cityId, skill, sport }) =>
    (match) => {
      const sides = [match.homeTeamId, match.awayTeamId].map((id) =>
        teams.find((team) => team.id === id),
      );
      const named = match.groundId ? [...sides, ground] : sides;
      return (
        match.status !== 'cancelled' &&
        matchesWords(named.map(({ name }) => name).join(' '), q) &&
        (!cityId || (match.groundId ? ground : sides[0]).cityId === cityId) &&
        (!skill || sides.some((team) => team.skill === skill)) &&
        (!sport || match.sport === sport)
      );
    };
  const queries = fc.record(
    {
      q: fc.subarray(words, { minLength: 1, maxLength: 3 }).map((some) => some.join(' ')),
      cityId: oneOf(cities),
      skill: oneOf(['advanced', 'beginner']),
      sport: oneOf(['futsal', 'cricket']),
      limit: oneOf([20, 100]),
    },
    { requiredKeys: ['limit'] },
  );
  for (const query of fc.sample(queries, { seed: 1, numRuns: 60 })) {
    const found = [];
    for (let cursor = ''; cursor !== null;) {
      const params = new URLSearchParams({ ...query, kind: 'matches', cursor });
      const { matches: page } = await me.get(`/search?${params}`);
      found.push(...idsOf(page.items));
      cursor = page.nextCursor;
    }
    assert.deepEqual(found, idsOf([first, ...matches].filter(fits(query))), JSON.stringify(query));
  }
});

test('the grounds free on a date or at a time are those whose own grids say so', async () => {
  const [cityId] = cities;
  const hours = fc.record({
    openTime: oneOf(['00:00', '06:00', '18:30']),
    closeTime: oneOf(['02:00', '06:00', '21:45']),
    slotMinutes: oneOf([45, 60, 180]),
  });
  const grounds = [];
  for (const [index, fields] of fc.sample(hours, { seed: 1, numRuns: 12 }).entries()) {
    const ground = await app.ground({ ...fields, name: `Court ${10 + index}` });
    const { items } = await me.get(`/grounds/${ground.id}/slots?date=${app.day(2)}`);
    for (const { startAt } of items.slice(0, index % 4)) await app.book(me, ground, startAt);
    const block = { startAt: app.at(3, '05:00'), endAt: app.at(3 + (index % 3), '19:10') };
    if (index % 4 === 0) await ground.owner.post(`/grounds/${ground.id}/blocks`, block);
    grounds.push(ground);
  }

  const gridOf = async ({ id }, day) =>
    (await me.get(`/grounds/${id}/slots?date=${app.day(day)}`)).items;
  for (const day of [-1, 0, 2, 3, 4, 60, 61]) {
    for (const time of ['', '00:30', '02:00', '05:59', '06:00', '19:00', '21:40']) {
      const expected = [];
      for (const ground of grounds) {
        const slots = [
          ...(time || day === 0 ? await gridOf(ground, day - 1) : []),
          ...(await gridOf(ground, day)),
        ];
        const slot = slots.find((each) => each.free && (!time || covers(each, app.at(day, time))));
        if (slot) expected.push([ground.id, slot.startAt]);
      }
      const { items } = await me.get(
        `/grounds?cityId=${cityId}&date=${app.day(day)}${time && `&time=${time}`}`,
      );
      const found = items.map(({ id, freeSlot }) => [id, freeSlot.startAt]);
      assert.deepEqual(found, expected, `day ${day} ${time}`);
    }
  }
});
