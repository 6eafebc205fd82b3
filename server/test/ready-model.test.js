import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sidesReadyButShort } from './support/invariants.js';
import { serverForFile } from './support/suite.js';

// Random runs of actions against a small model of the ready rule, written apart from `rules/`.
// Each side has a captain who stays, and a pool of players moves between them.

const app = await serverForFile();
const SIDES = ['home', 'away'];
const other = (side) => SIDES[1 - SIDES.indexOf(side)];
const POOL = 8;
const seen = new Set();

function createModel(minimum) {
  const model = {
    members: { home: new Set(), away: new Set() },
    answers: new Map(),
    ready: { home: false, away: false },
    // The types that each captain must hear from the current step.
    hears: { home: null, away: null },
    tell: (side, type) => void (model.hears[side] ??= type),
    yesCount: (side) =>
      [...model.answers.values()].filter((a) => a.side === side && a.state === 'yes').length,
    loseYes(side, { byCaptain }) {
      if (model.ready[side] && model.yesCount(side) < minimum) {
        model.ready[side] = false;
        model.tell(side, 'ready_cleared');
        model.tell(other(side), 'opponent_not_ready');
      } else if (!byCaptain) model.tell(side, 'yes_dropped');
    },
    minimum,
  };
  return model;
}

const STEPS = {
  async answer({ model, path, teams, pool }, { who, side, state }) {
    const reply = await pool[who].call('PUT', `${path}/availability`, {
      state,
      teamId: teams[side].id,
    });
    assert.equal(reply.status, model.members[side].has(who) ? 200 : 403);
    if (reply.status !== 200) return;
    const before = model.answers.get(who);
    model.answers.set(who, { side, state });
    if (before?.state === state && before.side === side) return;
    if (before?.state === 'yes') model.loseYes(before.side, {});
    if (before?.state === 'yes' && before.side !== side) seen.add('switch');
    if (state === 'yes' && model.yesCount(side) === model.minimum)
      model.tell(side, 'minimum_reached');
  },

  async join({ model, teams, pool }, { who, side }) {
    if (model.members[side].has(who)) return;
    // The wait after a removal is not what is on trial here.
    await app.db('memberships').where({ userId: pool[who].id }).update({ endReason: null });
    await app.join(teams[side], pool[who]);
    model.members[side].add(who);
  },

  async drop({ model, teams, pool }, { who, side, byCaptain }) {
    if (!model.members[side].delete(who)) return;
    const actor = byCaptain ? teams[side].captain : pool[who];
    await actor.delete(`/teams/${teams[side].id}/members/${pool[who].id}`);
    const answer = model.answers.get(who);
    if (answer?.side === side) model.answers.delete(who);
    if (answer?.side === side && answer.state === 'yes') model.loseYes(side, { byCaptain });
    if (!byCaptain) model.tell(side, 'member_left');
  },

  async ready({ model, path, teams }, { side, on }) {
    const reply = await teams[side].captain.call(on ? 'POST' : 'DELETE', `${path}/ready`);
    assert.equal(reply.status, on && model.yesCount(side) < model.minimum ? 422 : 200);
    if (reply.status !== 200 || model.ready[side] === on) return;
    model.ready[side] = on;
    model.tell(other(side), on ? 'opponent_ready' : 'opponent_not_ready');
  },
};

async function check({ model, path, teams, pool }) {
  const match = await teams.home.captain.get(path);
  assert.deepEqual({ home: match.homeReady, away: match.awayReady }, model.ready);
  const answered = match.availability.filter(({ state }) => state);
  const expected = [...model.answers].map(
    ([who, a]) => `${pool[who].id} ${teams[a.side].id} ${a.state}`,
  );
  assert.deepEqual(
    answered.map((a) => `${a.userId} ${a.teamId} ${a.state}`).sort(),
    expected.sort(),
  );
  assert.deepEqual(await sidesReadyButShort(app.db, app.clock.now()), []);

  for (const side of SIDES) {
    const types = await app.db('notices').where({ userId: teams[side].captain.id }).pluck('type');
    assert.deepEqual(types, model.hears[side] ? [model.hears[side]] : [], side);
    seen.add(model.hears[side]);
    model.hears[side] = null;
  }
  await app.db('notices').delete();
}

const who = fc.nat(POOL - 1);
const side = fc.constantFrom('home', 'home', 'home', 'away');
const step = (name, weight, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), side, ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('answer', 8, { who, state: fc.constantFrom('yes', 'yes', 'yes', 'yes', 'maybe', 'no') }),
    step('join', 3, { who }),
    step('drop', 2, { who, byCaptain: fc.boolean() }),
    step('ready', 4, { on: fc.constantFrom(true, true, true, false) }),
  ),
  { minLength: 50, maxLength: 70 },
);

test('the rule and the notices match the model after every step', async () => {
  const sports = fc.constantFrom(['futsal', 5], ['volleyball', 6], ['badminton', 1]);
  const property = fc.asyncProperty(sports, steps, async ([sport, minimum], run) => {
    const teams = {
      home: await app.team({ sport, size: POOL + 1 }),
      away: await app.team({ sport }),
    };
    const match = await app.match(teams.home, teams.away);
    const model = createModel(minimum);
    const world = { model, teams, path: `/matches/${match.id}`, pool: teams.home.people.slice(1) };
    world.pool.forEach((_, index) => model.members.home.add(index));
    await app.db('notices').delete();

    const opening = [...Array(minimum).keys()].map((n) => ({
      name: 'answer',
      who: n,
      side: 'home',
      state: 'yes',
    }));
    for (const each of [...opening, ...run]) {
      await STEPS[each.name](world, each);
      await check(world);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 12 });
  for (const kind of ['ready_cleared', 'yes_dropped', 'minimum_reached', 'switch'])
    assert.ok(seen.has(kind), kind);
});
