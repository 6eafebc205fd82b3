import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { HOUR, plus } from '#rules/time.js';
import { sidesReadyButShort } from './support/invariants.js';
import { serverForFile } from './support/suite.js';

// Random runs of actions against a small model of the ready rule, written apart from `rules/`.
// Each side has a captain who stays, and a pool of players moves between them, or stands in.
// A team's own matches are in ready-model-week.test.js.

const app = await serverForFile();
const SIDES = ['home', 'away'];
const other = (side) => SIDES[1 - SIDES.indexOf(side)];
const MEMBERS = 8;
const OUTSIDERS = 2;
const pick = (list, index) => list[index % list.length];
const seen = new Set();

function createModel(minimum, { startAt, locationText }) {
  const model = {
    terms: { startAt, locationText },
    members: { home: new Set(), away: new Set() },
    answers: new Map(),
    ready: { home: false, away: false },
    // The types that each captain must hear from the current step.
    hears: { home: null, away: null },
    tell: (side, type) => void (model.hears[side] ??= type),
    proposal: null,
    caps: { home: null, away: null },
    // `answers` is kept in the order that they were given.
    yeses: (side) =>
      [...model.answers]
        .filter(([, a]) => a.side === side && a.state === 'yes')
        .map(([who]) => who),
    yesCount: (side) => model.yeses(side).length,
    waits: (who, side) => model.yeses(side).indexOf(who) >= (model.caps[side] ?? Infinity),
    // Each yes, and whether it waits.
    places: () =>
      SIDES.flatMap((side) =>
        model.yeses(side).map((who) => ({ who, side, waits: model.waits(who, side) })),
      ),
    loseYes(side, { byCaptain }) {
      if (model.ready[side] && model.yesCount(side) < minimum) {
        model.ready[side] = false;
        model.tell(side, 'ready_cleared');
        model.tell(other(side), 'opponent_not_ready');
      } else if (!byCaptain) model.tell(side, 'yes_dropped');
    },
    standsInFor: (who) => (model.answers.get(who)?.standIn ? model.answers.get(who).side : null),
    unseat(who, { byCaptain }) {
      const side = model.standsInFor(who);
      model.answers.delete(who);
      model.loseYes(side, { byCaptain });
      if (model.hears[side] === 'ready_cleared') seen.add('stand-in clears ready');
    },
    minimum,
  };
  return model;
}

const STEPS = {
  async answer({ model, path, teams, pool }, { who, side, state, byCaptain }) {
    const before = model.answers.get(who);
    const actor = byCaptain ? teams[side].captain : pool[who];
    const reply = await actor.call('PUT', `${path}/availability`, {
      state,
      teamId: teams[side].id,
      userId: pool[who].id,
    });
    // Only the player can change sides.
    const isTheirs = !byCaptain || !before || before.side === side;
    const standIn = model.standsInFor(who) === side;
    assert.equal(reply.status === 200, (model.members[side].has(who) || standIn) && isTheirs);
    if (reply.status !== 200 || (before?.state === state && before.side === side)) return;
    if (standIn && state === 'no') return model.unseat(who, { byCaptain });
    // Confirming what was said before a new time keeps its turn.
    if (before?.earlier === state && before.side === side) seen.add('confirm');
    else model.answers.delete(who);
    model.answers.set(who, { side, state, standIn });
    if (before?.state === 'yes') model.loseYes(before.side, { byCaptain });
    if (before?.state === 'yes' && before.side !== side) seen.add('switch');
    if (state === 'yes' && model.yesCount(side) === model.minimum && !byCaptain)
      model.tell(side, 'minimum_reached');
  },

  async seat({ model, match, teams, pool }, { who, side }) {
    const isOutside = (each) =>
      !model.answers.has(each) && SIDES.every((name) => !model.members[name].has(each));
    const guest = pick([...pool.keys()].filter(isOutside), who);
    if (guest === undefined) return;
    // The daily caps are not what is on trial here.
    await app.db('daily_counts').delete();
    const seating = app.standIn(match, teams[side], pool[guest]);
    if (model.yesCount(side) >= (model.caps[side] ?? Infinity)) {
      return assert.rejects(seating, /no_free_places/);
    }
    await seating;
    model.answers.set(guest, { side, state: 'yes', standIn: true });
  },

  async unseat({ model, path, teams, pool }, { who, byCaptain }) {
    const guest = pick([...pool.keys()].filter(model.standsInFor), who);
    if (guest === undefined) return;
    const actor = byCaptain ? teams[model.standsInFor(guest)].captain : pool[guest];
    await actor.delete(`${path}/stand-ins/${pool[guest].id}`);
    model.unseat(guest, { byCaptain });
  },

  async cap({ model, path, teams }, { side, extra }) {
    model.caps[side] = extra === null ? null : model.minimum + extra;
    await teams[side].captain.patch(`${path}/squad`, { maxPlayers: model.caps[side] });
  },

  async join({ model, teams, pool }, { who, side }) {
    if (model.members[side].has(who)) return;
    // The wait after a removal is not what is on trial here.
    await app.db('memberships').where({ userId: pool[who].id }).update({ endReason: null });
    await app.join(teams[side], pool[who]);
    model.members[side].add(who);
    if (model.standsInFor(who) !== side) return;
    model.answers.get(who).standIn = false;
    seen.add('stand-in joins');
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

  async propose({ model, path, teams }, { side, retimes }) {
    const { startAt, moveVersion } = await teams[side].captain.get(path);
    const terms = retimes
      ? { startAt: plus(startAt, (moveVersion + 1) * HOUR) }
      : { locationText: `Court ${moveVersion}` };
    const { move } = await teams[side].captain.post(`${path}/move`, terms);
    model.proposal = { side, terms, version: move.version };
    model.tell(other(side), 'move_proposed');
  },

  async settle({ model, path, teams }, { how }) {
    if (!model.proposal) return;
    const { side, terms, version } = model.proposal;
    const actor = how === 'cancel' ? side : other(side);
    await teams[actor].captain.post(`${path}/move/${how}`, { version });
    model.proposal = null;
    const news = { accept: 'match_moved', reject: 'move_rejected', cancel: 'move_cancelled' };
    model.tell(other(actor), news[how]);
    if (how !== 'accept') return;
    Object.assign(model.terms, terms);
    if (!terms.startAt) return;
    model.ready = { home: false, away: false };
    for (const answer of model.answers.values()) {
      Object.assign(answer, { earlier: answer.state ?? answer.earlier, state: null });
    }
  },

  async ready({ model, path, teams }, { side, on }) {
    const reply = await teams[side].captain.call(on ? 'POST' : 'DELETE', `${path}/ready`);
    assert.equal(reply.status, on && model.yesCount(side) < model.minimum ? 422 : 200);
    if (reply.status !== 200 || model.ready[side] === on) return;
    model.ready[side] = on;
    model.tell(other(side), on ? 'opponent_ready' : 'opponent_not_ready');
  },
};

/** Whoever the step moved in or out of a place is told, and nobody else. */
async function checkPlaces({ model, pool }, before) {
  const moved = model
    .places()
    .filter((now) => before.some((was) => isDeepStrictEqual(was, { ...now, waits: !now.waits })))
    .map(({ who, waits }) => `${waits ? 'place_lost' : 'place_won'} ${pool[who].id}`);
  const told = await app.db('notices').whereIn('type', ['place_won', 'place_lost']);
  assert.deepEqual(told.map(({ type, userId }) => `${type} ${userId}`).sort(), moved.sort());
  for (const { type } of told) seen.add(type);
}

async function check({ model, path, teams, pool }) {
  const match = await teams.home.captain.get(path);
  assert.deepEqual({ home: match.homeReady, away: match.awayReady }, model.ready);
  assert.deepEqual({ startAt: match.startAt, locationText: match.locationText }, model.terms);
  assert.equal(match.move?.version, model.proposal?.version);
  const answered = match.availability.filter(({ state }) => state);
  const expected = [...model.answers]
    .filter(([, { state }]) => state)
    .map(
      // The other side's waiting list is its own affair.
      ([who, { side, state, standIn }]) =>
        `${pool[who].id} ${teams[side].id} ${state} ${standIn} ${side === 'home' ? model.waits(who, side) : null}`,
    );
  assert.deepEqual(
    answered.map((a) => `${a.userId} ${a.teamId} ${a.state} ${a.standIn} ${a.waiting}`).sort(),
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

const who = fc.nat(MEMBERS + OUTSIDERS - 1);
const side = fc.constantFrom('home', 'home', 'home', 'away');
const step = (name, weight, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), side, ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('answer', 8, {
      who,
      state: fc.constantFrom('yes', 'yes', 'yes', 'yes', 'maybe', 'no'),
      byCaptain: fc.constantFrom(false, false, true),
    }),
    step('cap', 2, { extra: fc.constantFrom(0, 0, 1, null) }),
    step('propose', 2, { retimes: fc.boolean() }),
    step('settle', 1, { how: fc.constantFrom('accept', 'accept', 'reject', 'cancel') }),
    step('seat', 3, { who }),
    step('unseat', 2, { who, byCaptain: fc.boolean() }),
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
      home: await app.team({ sport, size: MEMBERS + 1 }),
      away: await app.team({ sport }),
    };
    const match = await app.match(teams.home, teams.away);
    const model = createModel(minimum, match);
    const world = {
      model,
      match,
      teams,
      path: `/matches/${match.id}`,
      pool: teams.home.people.slice(1),
    };
    world.pool.forEach((_, index) => model.members.home.add(index));
    while (world.pool.length < MEMBERS + OUTSIDERS) world.pool.push(await app.user());
    await app.db('notices').delete();

    const opening = [...Array(minimum).keys()].map((n) => ({
      name: 'answer',
      who: n,
      side: 'home',
      state: 'yes',
    }));
    for (const each of [...opening, ...run]) {
      const places = model.places();
      await STEPS[each.name](world, each);
      await checkPlaces(world, places);
      await check(world);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 12 });
  for (const kind of [
    'ready_cleared',
    'yes_dropped',
    'minimum_reached',
    'switch',
    'match_moved',
    'move_rejected',
    'confirm',
    'place_won',
    'place_lost',
    'stand-in clears ready',
    'stand-in joins',
  ])
    assert.ok(seen.has(kind), kind);
});
