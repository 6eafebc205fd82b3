import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze('2030-03-01T00:00:00.000Z');

const change = (cup, method, path, body) =>
  cup.organiser.call(method, `/tournaments/${cup.id}${path}`, body);

test('the status turns at midnight in the deployment’s zone, in the tabs and the detail alike', async () => {
  const cup = await app.tournament({ startDate: '2030-03-06', endDate: '2030-03-07' });
  const turns = {
    '2030-03-05T18:14:59.999Z': 'upcoming',
    '2030-03-05T18:15:00.000Z': 'ongoing',
    '2030-03-07T18:14:59.999Z': 'ongoing',
    '2030-03-07T18:15:00.000Z': 'completed',
  };
  for (const [now, status] of Object.entries(turns)) {
    app.clock.freeze(now);
    const seen = await cup.organiser.get(`/tournaments/${cup.id}`);
    assert.deepEqual([seen.status, seen.startDate], [status, '2030-03-06']);
    for (const tab of ['upcoming', 'ongoing', 'completed']) {
      const { items } = await cup.organiser.get(`/tournaments?status=${tab}`);
      assert.equal(items.length, tab === status ? 1 : 0, `${tab} at ${now}`);
    }
  }
});

test('teams of its sport are added by username, once', async () => {
  const [cup, team] = [await app.tournament(), await app.team()];
  await change(cup, 'POST', '/teams', { username: `@${team.username.toUpperCase()}` });
  const { body } = await change(cup, 'POST', '/teams', team);
  assert.deepEqual(
    body.teams.map(({ id }) => id),
    [team.id],
  );
  assert.equal((await app.notices(team.captain, 'tournament_entered')).length, 1);
  await assertRefused(
    change(cup, 'POST', '/teams', await app.team({ sport: 'cricket' })),
    422,
    'wrong_sport',
  );
  await assertRefused(change(cup, 'PATCH', '', { sport: 'cricket' }), 422, 'teams_entered');
  await assertRefused(
    change(cup, 'PUT', '/winner', { teamId: team.id }),
    422,
    'tournament_not_over',
  );
  assert.deepEqual((await change(cup, 'DELETE', `/teams/${team.id}`)).body.teams, []);
});

test('a completed tournament takes a winner, who is listed and stays so', async () => {
  const [cup, wrong, winner] = [
    await app.tournament({ from: -3 }),
    await app.team(),
    await app.team(),
  ];
  await change(cup, 'PUT', '/winner', { teamId: wrong.id });
  const { body } = await change(cup, 'PUT', '/winner', { teamId: winner.id });
  assert.deepEqual(
    [body.winnerTeamId, body.winner.name, body.teamCount],
    [winner.id, winner.name, 2],
  );
  assert.deepEqual(await app.notices(wrong.captain, 'tournament_won'), []);
  await assertRefused(change(cup, 'DELETE', `/teams/${winner.id}`), 422, 'winner_stays');
  await assertRefused(change(cup, 'PATCH', '', { endDate: app.day(0) }), 422, 'winner_is_set');
  await assertRefused(change(cup, 'PATCH', '', { endDate: app.day(-9) }), 422, 'ends_before_start');
  await assertRefused(change(cup, 'PATCH', '', { startDate: '2030-02-30' }), 422, 'bad_date');
});

test('Home features the soonest in the user’s province, placed by their ground', async () => {
  const cityId = await app.cityId('Pokhara');
  const { id: groundId, owner: organiser } = await app.ground({ cityId });
  await assert.rejects(app.tournament({ groundId }), /not_owner/);
  const made = [];
  for (const from of [9, -4, 0]) made.push(await app.tournament({ organiser, groundId, from }));
  const { tournaments } = await (await app.user({ cityId })).get('/home');
  assert.deepEqual(
    tournaments.map(({ id }) => id),
    [made[2].id],
  );
});

test('calling one off tells its teams once, takes it off Home and the lists, and freezes it', async () => {
  const [cup, team] = [await app.tournament({ from: 0 }), await app.team({ size: 2 })];
  const player = team.people[1];
  const isShown = async (path, person = player) =>
    JSON.stringify(await person.get(path)).includes(cup.id);
  const reason = 'The roof leaks';
  await change(cup, 'POST', '/teams', team);
  await team.captain.post(`/tournaments/${cup.id}/entries`, { teamId: team.id });
  assert.ok(await isShown('/home'));
  assert.equal((await change(cup, 'POST', '/cancel', { reason: ' ' })).status, 422);

  await change(cup, 'POST', '/cancel', { reason });
  const { body } = await change(cup, 'POST', '/cancel', { reason });
  assert.deepEqual([body.cancelledAt, body.cancelReason], [app.clock.now(), reason]);
  const told = await app.notices(player, 'tournament_cancelled');
  assert.deepEqual(
    told.map(({ params }) => params.reason),
    [reason],
  );
  assert.deepEqual(await app.notices(team.captain, 'tournament_entered'), []);
  assert.deepEqual([await isShown('/home'), await isShown('/tournaments')], [false, false]);
  assert.ok(await isShown('/tournaments?mine=true', cup.organiser));
  await assertRefused(change(cup, 'PATCH', '', { name: 'Back on' }), 422, 'tournament_cancelled');
  await assertRefused(change(cup, 'POST', '/teams', await app.team()), 422, 'tournament_cancelled');

  const over = await app.tournament({ from: -3 });
  await assertRefused(change(over, 'POST', '/cancel', { reason }), 422, 'tournament_over');
});

test('one held elsewhere has a city of its own, and one at a ground follows that ground', async () => {
  const [pokhara, lalitpur] = [await app.cityId('Pokhara'), await app.cityId('Lalitpur')];
  const away = await app.tournament({ locationText: 'Pokhara Stadium', cityId: pokhara });
  assert.equal(away.cityId, pokhara);
  const { body } = await change(away, 'PATCH', '', { cityId: lalitpur });
  assert.equal(body.cityId, lalitpur);
  assert.notEqual(body.provinceId, away.provinceId);
  await assertRefused(change(away, 'PATCH', '', { cityId: away.provinceId }), 422, 'unknown_city');

  const { id: groundId, owner: organiser, cityId } = await app.ground();
  const home = await app.tournament({ organiser, groundId, cityId: pokhara });
  assert.equal(home.cityId, cityId);
  const { districtId } = await organiser.patch(`/grounds/${groundId}`, { cityId: lalitpur });
  const moved = await organiser.get(`/tournaments/${home.id}`);
  assert.deepEqual([moved.cityId, moved.districtId], [lalitpur, districtId]);
});

test('its ground offers its sport, whichever of the two is edited', async () => {
  const { id: groundId, owner: organiser } = await app.ground({ sports: ['futsal'] });
  const cricket = { organiser, sport: 'cricket' };
  await assert.rejects(app.tournament({ ...cricket, groundId }), /ground_wrong_sport/);
  const [away, cup] = [
    await app.tournament(cricket),
    await app.tournament({ organiser, groundId }),
  ];
  await assertRefused(change(away, 'PATCH', '', { groundId }), 422, 'ground_wrong_sport');
  await assertRefused(change(cup, 'PATCH', '', { sport: 'cricket' }), 422, 'ground_wrong_sport');
  const dropFutsal = () => organiser.call('PATCH', `/grounds/${groundId}`, { sports: ['cricket'] });
  await assertRefused(dropFutsal(), 422, 'sport_hosted');
  await change(cup, 'POST', '/cancel', { reason: 'New turf' });
  assert.equal((await dropFutsal()).status, 200);
});
