import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { serverForFile, times } from './support/suite.js';
import { check } from './week-model/check.js';
import { HOUR, TeamModel } from './week-model/model.js';
import { STEPS, instant } from './week-model/steps.js';

// Random runs of one team's own matches, series, names, stand-ins, places and shares, against the
// model in week-model/. ready-model.test.js does the same for a match between two teams.

const app = await serverForFile();
const seen = new Set();
const { MODEL_SEED = 1, MODEL_RUNS = 6 } = process.env;

const oneOf = fc.constantFrom;
const who = fc.nat(59);
const state = oneOf('yes', 'yes', 'yes', 'no', 'maybe');
const scope = oneOf('this', 'following');
const opponent = oneOf(null, 'Bank XI');
const fee = oneOf(null, 200_000, 100_001);
const anyMatch = fc.integer({ min: -9, max: 5 });

const step = (name, weight, fields) => ({
  weight,
  arbitrary: fc.record({
    name: fc.constant(name),
    leader: fc.nat(1),
    match: oneOf(0, 0, 0, 0, 0, 0, 1, 1, 2, 3, -1, -4),
    ...fields,
  }),
});
const steps = fc.array(
  fc.oneof(
    step('answer', 10, { who, state, note: oneOf(null, null, 'Late') }),
    step('answerFor', 10, { who, state }),
    step('rally', 3),
    step('ready', 5, { on: oneOf(true, true, true, false) }),
    step('cap', 5, { scope, extra: oneOf(-1, 0, 0, 1, 2, null) }),
    step('fee', 1, { scope, fee }),
    step('pay', 3, { who, paid: oneOf(true, true, false) }),
    step('opponent', 1, { scope, opponent }),
    step('newPlace', 1, { scope, match: anyMatch }),
    step('newTime', 3, { scope, hours: oneOf(1, -1, 24, -48, 240) }),
    step('cancel', 1, { scope: oneOf('this', 'this', 'following'), match: anyMatch }),
    step('score', 2, { match: anyMatch }),
    step('schedule', 1, {
      ...{ opponent, fee, extra: oneOf(null, 0, 1) },
      ...{ weekly: fc.boolean(), hours: oneOf(1, 30, 200) },
    }),
    step('addName', 1),
    step('join', 3, { who, replacing: oneOf(true, true, false) }),
    step('drop', 4, { who, how: oneOf('leave', 'remove', 'delete') }),
    step('seat', 6, { match: oneOf(0, 0, 0, 1, 1, 2, -1) }),
    step('unseat', 2, { who, how: oneOf('leave', 'remove', 'block', 'delete', 'join') }),
    step('wait', 4, { hours: oneOf(2, 22, 25, 47, 100, 168) }),
  ),
  { minLength: 60, maxLength: 70 },
);

const leader = 0;
const wait = (hours) => ({ name: 'wait', hours });
const opening = (opponent) => [
  ...times(3, () => ({ name: 'addName', leader })),
  { name: 'schedule', leader, weekly: true, hours: 48, opponent, extra: 1, fee: 200_000 },
  { name: 'rally', leader, match: 0 },
];
const sooner = { name: 'newTime', leader, match: 0, scope: 'this', hours: -24 };
// A week that kicks off before its usual time, then long enough for every series to go silent.
const CLOSING = [
  sooner,
  { name: 'kickOff' },
  wait(168),
  wait(700),
  wait(168),
  wait(700),
  wait(168),
];

/** What chance would seldom do: wait for the next `kickOff`, or `rally` a match to ready. */
function* expand(model, { name, ...fields }) {
  if (name === 'kickOff') {
    const { startAt = model.now } = model.ahead()[0] ?? {};
    return yield wait(Math.ceil((startAt - model.now) / HOUR));
  }
  if (name !== 'rally') return yield { name, ...fields };
  const start = model.matches.length + model.members.length;
  for (let n = 0; n < model.minimum + (start % 3); n += 1) {
    yield { name: 'answerFor', ...fields, who: start + n, state: 'yes' };
  }
  yield { name: 'ready', ...fields, on: true };
}

async function setScene(sport, minimum) {
  const model = new TeamModel(minimum, Math.ceil(Date.parse(app.clock.now()) / HOUR) * HOUR);
  app.clock.freeze(instant(model.now));
  const team = await app.team({ sport });
  const scene = { app, model, team, seen, views: 0 };
  model.admit({ ...team.captain, hasAccount: true, role: 'captain' });
  while (model.members.length < minimum + 1) await STEPS.join(scene, { leader });
  await app.setRole(team, model.members[1], 'vice_captain');
  model.members[1].role = 'vice_captain';
  return scene;
}

test('a team’s own matches, and who is told, match the model after every step', async () => {
  const sports = oneOf(['futsal', 5], ['futsal', 5], ['volleyball', 6]);
  const property = fc.asyncProperty(sports, opponent, steps, async (sport, against, run) => {
    const scene = await setScene(...sport);
    for (const planned of [...opening(against), ...run, ...CLOSING]) {
      for (const each of expand(scene.model, planned)) {
        const touched = await STEPS[each.name](scene, each);
        await check(scene, (match) => match === touched).catch((error) => {
          throw new Error(`After ${JSON.stringify(each)}`, { cause: error });
        });
      }
    }
    await check(scene, () => true);
  });
  await fc.assert(property, { seed: +MODEL_SEED, numRuns: +MODEL_RUNS, endOnFailure: true });

  const kinds = `place_won place_lost answer_set ready_cleared yes_dropped minimum_reached reminder
    match_scheduled match_moved match_cancelled series_stopped still_short result_needed
    stand_in_seated stand_in_released`;
  assert.deepEqual(
    kinds.split(/\s+/).filter((kind) => !seen.has(kind)),
    [],
  );
});
