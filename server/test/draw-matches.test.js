import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { HOUR, msBetween } from '#rules/time.js';
import { hide, lockHideable, unhide } from '../src/features/moderation/hiding.js';
import { assertRefused } from './support/client.js';
import { cupOf } from './support/draws.js';
import { assertDrawRules, sidesReadyButShort } from './support/invariants.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
afterEach(async () => {
  await assertDrawRules(app.db);
  assert.deepEqual(await sidesReadyButShort(app.db, app.clock.now()), []);
});

const sport = 'badminton';
const teamsOf = (count) => Promise.all(times(count, () => app.team({ size: 2, sport })));
const matchOf = (team, { matchId }) => team.captain.get(`/matches/${matchId}`);
const ahead = async (team) => (await team.captain.get(`/teams/${team.id}`)).upcomingMatches;
const BEFORE_THE_DRAW = ['join_approved', 'entry_confirmed'];
const heard = async (team) =>
  (await app.notices(team.people[1]))
    .map(({ type }) => type)
    .filter((type) => !BEFORE_THE_DRAW.includes(type))
    .sort();

async function getReady(team, { matchId }) {
  await app.answer({ id: matchId }, [team.captain], 'yes');
  await team.captain.post(`/matches/${matchId}/ready`, {});
}

const operate = (action, kind, { id }) =>
  app.context.transact(null, async (work) => {
    await lockHideable(work, kind, id);
    await action(work, kind, id, { today: work.today });
  });

async function drawn(count, plan, fields) {
  const teams = await teamsOf(count);
  const cup = await cupOf(app, teams, { sport, ...fields });
  return { cup, teams, fixtures: (await cup.draw(plan)).body.fixtures };
}

test('a fixture is an ordinary match, which only the organiser moves or scores', async () => {
  const { cup, teams, fixtures } = await drawn(2, {}, { locationText: 'Army Hall' });
  const [[home, away], [final]] = [teams, fixtures];
  await getReady(home, final);
  const match = await matchOf(away, final);
  assert.deepEqual(
    [match.tournamentId, match.homeReady, match.locationText],
    [cup.id, true, 'Army Hall'],
  );
  const steps = [
    ['POST', '/move', { startAt: app.at(8, '09:00') }],
    ['POST', '/cancel', { reason: 'No' }],
    ['POST', '/result', { homeScore: 1, awayScore: 0 }],
    ['PATCH', '', { opponentName: 'Others' }],
  ];
  for (const [method, tail, body] of steps) {
    await assertRefused(
      home.captain.call(method, `/matches/${match.id}${tail}`, body),
      403,
      'organiser_decides',
    );
  }

  await cup.organiser.patch(cup.path, { locationText: 'Police Hall' });
  const relocated = await matchOf(home, final);
  assert.deepEqual([relocated.locationText, relocated.homeReady], ['Police Hall', true]);
  await cup.move(final, app.at(8, '10:00'));
  const moved = await matchOf(home, final);
  assert.deepEqual(
    [moved.startAt, moved.homeReady, moved.myEarlierState],
    [app.at(8, '10:00'), false, 'yes'],
  );

  await cup.score(final, 2, 1);
  await cup.score(final, 2, 0);
  const played = await matchOf(away, final);
  assert.deepEqual(
    [played.status, played.awayScore, played.resultState],
    ['completed', 0, 'agreed'],
  );
  assert.equal((await home.captain.get(`/teams/${home.id}`)).record.won, 1);
  await cup.withdraw(away);
  assert.equal((await matchOf(away, final)).awayTeamId, away.id);
  await cup.accept(away);
  await cup.clear(final);
  assert.equal((await matchOf(home, final)).homeScore, null);
  assert.ok(!(await heard(home)).includes('result_corrected'));
});

test('a team that accepts late takes up its fixtures, played or not', async () => {
  const [early, late] = await teamsOf(2);
  const cup = await cupOf(app, [early, 'Army', late], { sport, invited: [late] });
  const [semi, final] = (await cup.draw()).body.fixtures;
  assert.equal(semi.matchId, null);
  assert.equal((await matchOf(early, final)).awayTeam.name, 'To be decided');
  await getReady(early, final);
  await cup.score(semi, 0, 3);
  assert.deepEqual((await matchOf(early, final)).awayTeam, { id: null, name: late.name });
  assert.deepEqual(await heard(late), []);

  const { fixtures } = (await cup.accept(late)).body;
  const [played, next] = [await matchOf(late, fixtures[0]), await matchOf(late, final)];
  assert.deepEqual(
    [played.homeTeam.name, played.awayScore, played.status, fixtures[0].awayScore],
    ['Army', 3, 'completed', 3],
  );
  assert.deepEqual([next.awayTeamId, next.homeReady], [late.id, true]);
  assert.deepEqual(await heard(late), ['match_scheduled']);
});

test('a corrected round swaps one side of the next match, and the other loses nothing', async () => {
  const { cup, teams, fixtures } = await drawn(3);
  const [[top, second, third], [semi, final]] = [teams, fixtures];
  await cup.score(semi, 1, 0);
  for (const team of [top, second]) await getReady(team, final);
  const guest = await app.standIn({ id: final.matchId }, second);
  await cup.score(semi, 0, 1);
  const match = await matchOf(top, final);
  assert.deepEqual(
    [match.awayTeamId, match.homeReady, match.awayReady, match.awayYesCount],
    [third.id, true, false, 0],
  );
  assert.deepEqual(await ahead(second), []);
  for (const person of [second.captain, guest]) {
    const [{ matchId }] = await app.notices(person, 'match_cancelled');
    assert.equal((await person.get(`/matches/${matchId}`)).status, 'cancelled');
    assert.equal((await person.get(`/matches/${match.id}`)).availability, undefined);
  }
});

test('a redraw keeps the matches of pairs that meet again, and leaves no litter', async () => {
  const { cup, teams, fixtures } = await drawn(4);
  const [top, , third] = teams;
  await getReady(top, fixtures[0]);
  const same = (await cup.draw({ minutesApart: 90 })).body.fixtures;
  assert.equal((await matchOf(top, same[0])).homeReady, true);
  assert.equal((await matchOf(third, fixtures[1])).startAt, app.at(7, '10:30'));

  for (const format of ['league', 'knockout', 'league', 'knockout']) {
    await cup.draw({ format, seeds: cup.plan.seeds.toReversed() });
  }
  assert.equal((await matchOf(top, fixtures[0])).status, 'cancelled');
  const page = await third.captain.get(`/teams/${third.id}`);
  assert.deepEqual([page.upcomingMatches.length, page.cancelledMatches], [1, []]);
  assert.equal((await heard(third)).length, 2);
});

test('a withdrawal, a disbanding and a hiding are walkovers, told once', async () => {
  const { cup, teams } = await drawn(5, { format: 'league' });
  const [stays, leaves, disbands, hidden] = teams;
  await cup.withdraw(leaves);
  assert.deepEqual([(await ahead(stays)).length, await ahead(leaves)], [3, []]);
  for (const team of [stays, leaves]) {
    assert.equal((await app.notices(team.people[1], 'match_cancelled')).length, 1);
  }
  for (const person of disbands.people.toReversed()) {
    await person.delete(`/teams/${disbands.id}/members/${person.id}`);
  }
  const points = async () =>
    (await cup.read()).table.find(({ name }) => name === stays.name).points;
  await operate(hide, 'team', hidden);
  assert.deepEqual([(await ahead(stays)).length, await points()], [1, 9]);
  await operate(unhide, 'team', hidden);
  assert.deepEqual([(await ahead(stays)).length, await points()], [2, 6]);
});

test('calling off, or deleting the organiser, cancels what is unplayed', async () => {
  const endings = [
    (cup) => cup.organiser.post(`${cup.path}/cancel`, { reason: 'Rain' }),
    (cup) => cup.organiser.delete('/me'),
  ];
  for (const end of endings) {
    const { cup, teams, fixtures } = await drawn(4, { format: 'league' });
    await cup.score(fixtures[0], 1, 0);
    await end(cup);
    const after = (await teams[0].captain.get(cup.path)).fixtures;
    assert.deepEqual([after[0].homeScore, after[5].startAt], [1, fixtures[5].startAt]);
    for (const team of teams) {
      assert.deepEqual(await ahead(team), []);
      assert.equal((await app.notices(team.people[1], 'match_cancelled')).length, 1);
    }
  }
});

test('a tournament that is hidden and shown again gets its matches back', async () => {
  const { cup, teams } = await drawn(3, { format: 'league' });
  await operate(hide, 'tournament', cup);
  assert.deepEqual(await ahead(teams[0]), []);
  await operate(unhide, 'tournament', cup);
  assert.equal((await ahead(teams[0])).length, 2);
});

test('a result that was rated can be removed, and the draw redone', async () => {
  const { cup, teams, fixtures } = await drawn(2, {}, { from: -1 });
  const [final] = fixtures;
  await cup.score(final, 1, 0);
  await teams[0].captain.post(`/matches/${final.matchId}/rating`, { level: 'easy' });
  await cup.clear(final);
  assert.equal((await cup.draw({ seeds: cup.plan.seeds.toReversed() })).status, 200);
});

test('a team that is away to a bare name can share, list and find players for its match', async () => {
  const [team] = await teamsOf(1);
  const cup = await cupOf(app, ['Army Club', team], { sport });
  const [{ matchId }] = (await cup.draw()).body.fixtures;
  const addresses = [
    await team.captain.get(`/matches/${matchId}/link`),
    await team.captain.get(`/matches/${matchId}/calendar`),
  ];
  for (const { url } of addresses) {
    const { bytes } = await app.anonymous.call('GET', new URL(url).pathname);
    assert.match(String(bytes), /Army Club/);
  }
  const guest = await app.standIn({ id: matchId }, team);
  assert.equal((await guest.get('/home')).matches[0].homeTeam.name, 'Army Club');
});

test('a day of fixtures asks and reminds a squad once, and never for a score', async () => {
  const { cup, teams } = await drawn(4, { format: 'league' });
  const [team] = teams;
  assert.deepEqual(await heard(team), ['match_scheduled', 'tournament_drawn']);
  app.clock.advance(msBetween(app.clock.now(), cup.plan.startAt) - 10 * HOUR);
  await app.runJobs();
  assert.deepEqual(await heard(team), ['match_scheduled', 'reminder', 'tournament_drawn']);
  app.clock.advance(20 * HOUR);
  await app.runJobs();
  assert.deepEqual(await app.notices(team.captain, 'result_needed'), []);
  assert.deepEqual((await team.captain.get('/home')).awaitingResult, []);
});

test('removing a score that came before kick-off gives the fixture its time back', async () => {
  const [team] = await teamsOf(1);
  const cup = await cupOf(app, [team, 'Army', 'Police', 'Thimi'], { sport });
  const semis = (await cup.draw()).body.fixtures.slice(0, 2);
  for (const [index, fixture] of semis.entries()) {
    await cup.score(fixture, 0, 1);
    await cup.score(fixture, 0, 2);
    assert.equal((await cup.clear(fixture)).body.fixtures[index].startAt, fixture.startAt);
  }
  assert.deepEqual(
    [(await ahead(team)).length, await heard(team)],
    [1, ['match_moved', 'tournament_drawn']],
  );

  const played = app.at(-1, '09:00');
  await cup.score(semis[0], 0, 1);
  await cup.move(semis[0], played);
  assert.equal((await cup.clear(semis[0])).body.fixtures[0].startAt, played);
});

test('a redraw takes back its question about a match that it cancels', async () => {
  const { cup, teams, fixtures } = await drawn(2);
  await getReady(teams[0], fixtures[0]);
  await cup.draw({ seeds: cup.plan.seeds.toReversed() });
  assert.deepEqual(await heard(teams[0]), ['match_scheduled', 'tournament_redrawn']);
});

test('an opponent that has yet to accept shows by its latest name', async () => {
  const [team, invited] = await teamsOf(2);
  const cup = await cupOf(app, [team, invited], { sport, invited: [invited] });
  const [final] = (await cup.draw()).body.fixtures;
  await invited.captain.patch(`/teams/${invited.id}`, { name: 'Patan Smashers' });
  assert.deepEqual((await matchOf(team, final)).awayTeam, { id: null, name: 'Patan Smashers' });
});

test('hiding a tournament takes the names that its organiser typed off its teams’ pages', async () => {
  const [team] = await teamsOf(1);
  const cup = await cupOf(app, [team, 'Sore Losers'], { sport, from: -3 });
  await cup.score((await cup.draw()).body.fixtures[0], 1, 0);
  const page = async () => JSON.stringify(await team.captain.get(`/teams/${team.id}`));
  await operate(hide, 'tournament', cup);
  assert.doesNotMatch(await page(), /Sore Losers/);
  await operate(unhide, 'tournament', cup);
  assert.match(await page(), /Sore Losers/);
});
