import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_CAPS } from '#rules/limits.js';
import { MAX_TOURNAMENT_TEAMS } from '#rules/tournaments.js';
import { assertRefused } from './support/client.js';
import { connect } from './support/socket.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();

/** A tournament, a team of two, and the steps that either can take. Each gives the whole reply. */
async function scene(fields) {
  const [{ id, organiser }, team] = [await app.tournament(fields), await app.team({ size: 2 })];
  const path = `/tournaments/${id}`;
  const organise = (method, tail, body) => organiser.call(method, path + tail, body);
  return {
    ...{ id, path, organiser, organise, team, captain: team.captain, player: team.people[1] },
    add: ({ username } = team) => organise('POST', '/teams', { username }),
    addName: (name) => organise('POST', '/teams', { name }),
    enter: (side = team) => side.captain.call('POST', `${path}/entries`, { teamId: side.id }),
    withdraw: (side = team) => side.captain.call('DELETE', `${path}/teams/${side.id}`),
    remove: (side = team) => organise('DELETE', `/teams/${side.id}`),
    listed: async () => (await organiser.get(path)).teams.map(({ name }) => name),
    heard: async (person) =>
      (await app.notices(person))
        .filter((each) => each.tournamentId === id)
        .map(({ type }) => type),
  };
}

test('an added team is a bare name, and only its leaders hear, until one accepts', async () => {
  const { path, organiser, team, captain, player, ...cup } = await scene({ from: -3 });
  await app.db('teams').where({ id: team.id }).update({ logoUrl: '/images/crest' });
  await cup.add();
  await cup.organise('PUT', '/winner', { teamId: team.id });
  const stranger = await app.user();
  for (const url of [path, '/tournaments?status=completed']) {
    const seen = JSON.stringify(await stranger.get(url));
    assert.ok(seen.includes(team.name));
    for (const link of [team.id, team.username, 'crest']) assert.ok(!seen.includes(link), link);
  }
  assert.deepEqual(await cup.heard(captain), ['tournament_won', 'tournament_entered']);
  assert.deepEqual(await cup.heard(player), []);
  assert.equal((await captain.get(path)).myTeams[0].status, 'added');

  await Promise.all([cup.enter(), cup.enter()]);
  const { teams, winner, winnerTeamId } = await stranger.get(path);
  assert.deepEqual(teams, [winner]);
  assert.deepEqual(
    [winnerTeamId, winner.accepted, winner.logoUrl],
    [team.id, true, '/images/crest'],
  );
  assert.deepEqual(await cup.heard(player), ['entry_confirmed']);
  assert.deepEqual(await cup.heard(organiser), ['entry_accepted']);
});

test('a side that is only a name is listed once, can win, and can be removed', async () => {
  const { team, ...cup } = await scene({ from: -3 });
  await cup.add();
  for (const name of ['Army Club', ' army  club', 'Bir XI']) await cup.addName(name);
  assert.deepEqual(await cup.listed(), ['Army Club', 'Bir XI', team.name]);
  await assertRefused(cup.addName(team.name), 422, 'name_entered');
  await assertRefused(cup.addName(' '), 422, 'required');

  const { body } = await cup.organise('PUT', '/winner', { name: 'Army Club' });
  const [army, bir] = body.teams;
  assert.deepEqual(
    [body.winner, body.winnerTeamId, army.id, body.teamCount],
    [army, null, null, 3],
  );
  await assertRefused(cup.organise('DELETE', `/entries/${army.entryId}`), 422, 'winner_stays');
  await cup.organise('PUT', '/winner', { entryId: bir.entryId });
  await cup.organise('DELETE', `/entries/${army.entryId}`);
  assert.deepEqual(await cup.listed(), ['Bir XI', team.name]);
  await assertRefused(
    cup.organise('PUT', '/winner', { entryId: army.entryId }),
    422,
    'not_entered',
  );

  const other = await scene({ from: -3 });
  await assertRefused(
    other.organise('PUT', '/winner', { entryId: bir.entryId }),
    422,
    'not_entered',
  );
  await assertRefused(other.organise('DELETE', `/entries/${bir.entryId}`), 404, 'not_found');
});

test('a request is seen by the organiser alone, who declines or approves it', async () => {
  const { path, organiser, captain, player, team, ...cup } = await scene();
  await cup.enter();
  await cup.enter();
  assert.deepEqual(await cup.heard(organiser), ['entry_requested']);
  assert.ok(!JSON.stringify(await player.get(path)).includes(team.name));
  const entry = `/entries/${(await organiser.get(path)).requests[0].entryId}`;
  const approve = () => cup.organise('POST', `${entry}/approve`);
  const decline = () => cup.organise('DELETE', `${entry}?shown=requested`);

  await decline();
  assert.deepEqual(
    [await cup.heard(captain), await cup.heard(organiser)],
    [['entry_declined'], []],
  );
  await assertRefused(approve(), 409, 'entry_not_requested');

  await cup.enter();
  await approve();
  const { body } = await approve();
  assert.deepEqual([body.requests, body.teams[0].accepted], [[], true]);
  for (const person of team.people) assert.deepEqual(await cup.heard(person), ['entry_confirmed']);
  await assertRefused(decline(), 409, 'consequences_changed');
});

test('asking is refused for another sport, once it is over, and past the daily cap', async () => {
  const cup = await scene();
  await assertRefused(cup.enter(await app.team({ sport: 'cricket' })), 422, 'wrong_sport');
  await assertRefused((await scene({ from: -3 })).enter(), 422, 'entries_closed');
  for (let count = 0; count < DAILY_CAPS.entry_requests.each; count++) {
    await cup.enter();
    await cup.withdraw();
  }
  await assertRefused(cup.enter(), 429, 'daily_entry_requests_each');
  assert.deepEqual(await cup.heard(cup.organiser), []);
});

test('a block stops an invitation, and a request', async () => {
  const { organiser, captain, ...cup } = await scene();
  await captain.put(`/me/blocked/${organiser.id}`);
  await organiser.put(`/me/blocked/${captain.id}`);
  await assertRefused(cup.add(), 403, 'blocked');
  await assertRefused(cup.enter(), 403, 'blocked');
});

test('a leader withdraws even the winner, and the team is not added again', async () => {
  const { team, organiser, captain, ...cup } = await scene({ from: -3 });
  const { entryId } = (await cup.organise('PUT', '/winner', { teamId: team.id })).body.winner;
  await cup.withdraw();
  const { body } = await cup.withdraw();
  assert.deepEqual([body.teams, body.winner, body.teamCount], [[], null, 0]);
  assert.deepEqual(
    [await cup.heard(organiser), await cup.heard(captain)],
    [['entry_withdrawn'], []],
  );
  await cup.remove();
  await assertRefused(cup.add(), 422, 'team_withdrew');
  for (const side of [{ teamId: team.id }, { entryId }]) {
    await assertRefused(cup.organise('PUT', '/winner', side), 422, 'team_withdrew');
  }
});

test('a leader still withdraws once the organiser has gone and the tournament is off', async () => {
  const cup = await scene();
  await cup.add();
  await cup.organiser.delete('/me');
  await assertRefused(cup.enter(), 422, 'tournament_cancelled');
  assert.deepEqual((await cup.withdraw()).body.teams, []);
  assert.deepEqual(await app.db('notices').where({ userId: cup.organiser.id }), []);
});

test('a captain of two teams keeps a notice for each, until that team is removed', async () => {
  const { team, captain, player, ...cup } = await scene();
  const second = await app.team({ captain });
  const invited = async () =>
    (await app.notices(captain, 'tournament_entered')).map(({ teamId }) => teamId);
  for (const side of [team, second]) await cup.add(side);
  assert.deepEqual(await invited(), [second.id, team.id]);
  await cup.remove(second);
  assert.deepEqual(await invited(), [team.id]);
  await cup.enter();
  await cup.remove();
  for (const person of [captain, player])
    assert.deepEqual(await cup.heard(person), ['entry_removed']);
});

test('a team that has accepted keeps its sport, but an invitation only lapses', async () => {
  const { team, ...cup } = await scene();
  const invited = await app.team();
  for (const side of [team, invited]) await cup.add(side);
  await cup.enter();
  const toCricket = ({ id, captain }) =>
    captain.call('PATCH', `/teams/${id}`, { sport: 'cricket' });
  await assertRefused(toCricket(team), 422, 'sport_entered');
  assert.equal((await toCricket(invited)).status, 200);
  assert.deepEqual(await cup.listed(), [team.name]);
});

test('a team that disbands withdraws from what is to come, and keeps what it won', async () => {
  const [coming, past, team] = [await scene(), await scene({ from: -3 }), await app.team()];
  for (const cup of [coming, past]) {
    await cup.add(team);
    await cup.enter(team);
  }
  await past.organise('PUT', '/winner', { teamId: team.id });
  await team.captain.delete('/me');
  assert.deepEqual(await coming.listed(), []);
  assert.deepEqual(await coming.heard(coming.organiser), ['entry_withdrawn']);
  assert.equal((await past.player.get(past.path)).winner.name, team.name);
});

test('a finished tournament that is given new dates loses a team that has changed sport', async () => {
  const { team, captain, ...cup } = await scene({ from: -3 });
  await cup.add();
  await cup.enter();
  await captain.patch(`/teams/${team.id}`, { sport: 'cricket' });
  assert.deepEqual(await cup.listed(), [team.name]);
  await cup.organise('PATCH', '', { endDate: app.day(5) });
  assert.deepEqual(await cup.listed(), []);
});

test('of several teams at once, only one gets the last place', async () => {
  const cup = await scene();
  for (let count = 1; count < MAX_TOURNAMENT_TEAMS; count++) await cup.addName(`Side ${count}`);
  const teams = await Promise.all(times(3, () => app.team()));
  await Promise.all(teams.flatMap((team) => [cup.enter(team), cup.add(team)]));
  assert.equal((await cup.listed()).length, MAX_TOURNAMENT_TEAMS);
  await assertRefused(cup.enter(), 422, 'tournament_full');
});

test('new dates reach a squad that is in, and the leaders of one that is invited', async () => {
  const { player, ...cup } = await scene();
  const invited = await app.team({ size: 2 });
  await cup.enter();
  for (const side of [cup.team, invited]) await cup.add(side);
  const live = await connect(app.url, player.token);
  await cup.organise('PATCH', '', { name: 'Tihar Cup' });
  await live.next({ name: 'changed', kind: 'tournament' });
  assert.deepEqual(await app.notices(player, 'tournament_moved'), []);

  for (const days of [20, 21]) await cup.organise('PATCH', '', { endDate: app.day(days) });
  const told = async (person) =>
    (await app.notices(person, 'tournament_moved')).map(({ params }) => params.endDate);
  for (const person of [player, invited.captain])
    assert.deepEqual(await told(person), [app.day(21)]);
  assert.deepEqual(await told(invited.people[1]), []);
});
