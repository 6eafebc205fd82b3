import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, plus } from '#rules/time.js';
import { race, startRivals } from './support/rivals.js';
import { tally, times } from './support/suite.js';

const WEEK = 7 * DAY;

async function rivalsFor(t) {
  const rivals = await startRivals();
  t.after(rivals.close);
  return rivals;
}

const weeksOf = ({ db }, { seriesId }) =>
  db('matches')
    .leftJoin('squads', 'squads.matchId', 'matches.id')
    .where({ seriesId })
    .orderBy('week')
    .select('id', 'week', 'status', 'startAt', 'maxPlayers', 'awayName');

test('two servers make each week once, and ask each player once', async (t) => {
  const { app, advance, runJobs } = await rivalsFor(t);
  const team = await app.team({ size: 2 });
  const teams = [team, await app.team(), await app.team()];
  const firsts = [];
  for (const each of teams) {
    for (let n = 0; n < 5; n += 1) firsts.push(await app.ownMatch(each, { repeat: 'weekly' }));
  }
  for (const [round, days] of [3, 7, 7].entries()) {
    await advance(days * DAY);
    await race(round, [runJobs, runJobs]);
  }
  for (const first of firsts) {
    assert.deepEqual(
      (await weeksOf(app, first)).map(({ startAt }) => startAt),
      times(7, (week) => plus(first.startAt, week * WEEK)),
    );
  }
  const asked = await app
    .db('notices')
    .where({ userId: team.people[1].id, type: 'match_scheduled' })
    .pluck('matchId');
  assert.deepEqual([asked.length, new Set(asked).size], [20, 20]);
});

// Each is a change to the third week and those after it, and what must then hold of every one.
const CHANGES = {
  cancellation: {
    request: () => ['POST', '/cancel', { reason: 'Winter' }],
    holds: ({ status }) => status === 'cancelled',
  },
  'new time': {
    request: ({ startAt }) => ['POST', '/move', { startAt: plus(startAt, HOUR) }],
    holds: ({ startAt, week }, first) => startAt === plus(first.startAt, week * WEEK + HOUR),
  },
  cap: {
    request: () => ['PATCH', '/squad', { maxPlayers: 8 }],
    holds: ({ maxPlayers }) => maxPlayers === 8,
  },
  opponent: {
    request: () => ['PATCH', '', { opponentName: 'Bank XI' }],
    holds: ({ awayName }) => awayName === 'Bank XI',
  },
};

test('a change to the following weeks reaches the week that a job is making', async (t) => {
  const { app, via, advance, runJobs } = await rivalsFor(t);
  const changes = times(6, () => Object.entries(CHANGES)).flat();
  for (const [index, [name, { request, holds }]] of changes.entries()) {
    const team = await app.team();
    const startAt = plus(app.clock.now(), HOUR).replace(/:\d\d\.\d+Z/, ':00.000Z');
    const first = await app.ownMatch(team, { startAt, repeat: 'weekly' });
    const third = (await weeksOf(app, first))[2];
    await advance(HOUR);

    const [method, ending, body] = request(third);
    const scoped = { ...body, scope: 'following' };
    const change = (n) =>
      via(n, team.captain).call(method, `/matches/${third.id}${ending}`, scoped);
    const [reply] = await race(Math.floor(index / 4), [change, runJobs]);
    assert.equal(reply.status, 200);

    await runJobs(0);
    const weeks = await weeksOf(app, first);
    assert.deepEqual(
      weeks.map((week) => holds(week, first)),
      weeks.map(({ week }) => week >= 2),
      name,
    );
    // A cancellation that came first leaves no fifth week to make.
    assert.ok(weeks.length === 5 || (name === 'cancellation' && weeks.length === 4), name);
  }
});

test('requests that come together cannot pass 5 series or 60 matches', async (t) => {
  const { app, via } = await rivalsFor(t);
  const team = await app.team();
  const schedule = (repeat) => (n) =>
    via(n, team.captain).call('POST', '/matches', {
      teamId: team.id,
      startAt: app.at(2, '07:00'),
      repeat,
    });
  for (const [repeat, count, room, code] of [
    ['weekly', 12, 5, 'too_many_series'],
    [null, 48, 40, 'too_many_matches'],
  ]) {
    const replies = await race(0, Array(count).fill(schedule(repeat)));
    assert.equal(tally(replies)[201], room);
    assert.equal(replies.filter(({ body }) => body.code === code).length, count - room);
  }
  assert.equal((await team.captain.get(`/teams/${team.id}/upcoming`)).items.length, 60);
});
