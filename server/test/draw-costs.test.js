import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cupOf } from './support/draws.js';
import { assertDrawRules } from './support/invariants.js';
import { serverForFile, statementsOf, times } from './support/suite.js';

const app = await serverForFile();

async function leagueAtGround(size) {
  const ground = await app.ground();
  const teams = await Promise.all(times(size, () => app.team()));
  const cup = await cupOf(app, teams, { organiser: ground.owner, groundId: ground.id });
  const draw = (plan) => cup.draw({ format: 'league', blocksGround: true, ...plan });
  return { ground, teams, cup, draw };
}

async function costsOf(size) {
  const { teams, cup, draw } = await leagueAtGround(size);
  const { organiser, path } = cup;
  const steps = {
    draw: () => draw({ minutesApart: 180 }),
    redraw: () => draw({ minutesApart: 240 }),
    score: async () => cup.score((await cup.read()).fixtures[0], 1, 0),
    withdraw: () => cup.withdraw(teams[1]),
    relocate: () => organiser.call('PATCH', path, { groundId: null, locationText: 'Army Hall' }),
    callOff: () => organiser.call('POST', `${path}/cancel`, { reason: 'Rain' }),
  };
  const costs = {};
  for (const [name, step] of Object.entries(steps)) {
    costs[name] = await statementsOf(async () => assert.equal((await step()).status, 200));
    await assertDrawRules(app.db);
  }
  return costs;
}

test('no step of a league runs more statements for more teams', async () => {
  assert.deepEqual(await costsOf(12), await costsOf(4));
});

test('a draw still finds the one fixture that a side has booked', async () => {
  const { ground, teams, draw } = await leagueAtGround(4);
  const { home } = (await draw()).body.fixtures[2];
  const team = teams.find(({ name }) => name === home.name);
  const { id } = await app.book(team.captain, ground, app.at(8, '11:00'), { teamId: team.id });
  const { fixtures } = (await draw({ startAt: app.at(8, '09:00') })).body;
  assert.equal((await app.db('bookings').where({ id }).first()).matchId, fixtures[2].matchId);
});
