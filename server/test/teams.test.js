import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile, tally, times } from './support/suite.js';

const app = await serverForFile();

const create = async (person, fields) =>
  person.call('POST', '/teams', await app.teamFields(fields));
const edit = (team, fields) => team.captain.call('PATCH', `/teams/${team.id}`, fields);

test('the creator is captain, and the city fills in the places above it', async () => {
  const team = await app.team({ name: '  काठमाडौं <Kings> 👑 ' });
  const { items: places } = await app.anonymous.get('/places');
  const nameOf = (id) => places.find((place) => place.id === id).name;
  assert.equal(team.name, 'काठमाडौं <Kings> 👑');
  assert.deepEqual(
    [nameOf(team.districtId), nameOf(team.provinceId)],
    ['Kathmandu', 'Bagmati Province'],
  );
  assert.deepEqual(
    team.members.map(({ userId, role }) => [userId, role]),
    [[team.captain.id, 'captain']],
  );
  assert.equal(team.fairPlayScore, null);
});

test('users and teams share one namespace, in any letter case', async () => {
  const kings = await app.team({ username: 'ktm_kings', name: 'Kings' });
  const other = await app.team({ name: 'Kings' });
  const taken = await assertRefused(
    create(other.captain, { username: 'KTM_Kings' }),
    409,
    'username_taken',
  );
  assert.deepEqual([taken.message, taken.fields.username], ['Username taken', 'Username taken']);
  await assertRefused(edit(other, { username: '@KTM_kings' }), 409, 'username_taken');
  await assertRefused(edit(other, { username: kings.captain.username }), 409, 'username_taken');
  const asUser = other.captain.call('PUT', '/me', { ...other.captain, username: 'ktm_kings' });
  await assertRefused(asUser, 409, 'username_taken');
  assert.equal((await other.captain.get('/usernames/KTM_Kings')).available, false);
  assert.equal((await other.captain.get('/usernames/ktm_queens')).available, true);
});

test('of those who create one username at once, one wins', async () => {
  const people = await Promise.all(times(6, () => app.user()));
  const replies = await Promise.all(people.map((person) => create(person, { username: 'wanted' })));
  assert.deepEqual(tally(replies), { 201: 1, 409: 5 });
});

test('lengths count characters, not bytes or UTF-16 halves', async () => {
  const me = await app.user();
  assert.equal(
    (await create(me, { name: '🏆'.repeat(50), description: '⚽'.repeat(500) })).status,
    201,
  );
  const { fields } = await assertRefused(
    create(me, { description: 'a'.repeat(501) }),
    422,
    'too_long',
  );
  assert.match(fields.description, /500/);
  await assertRefused(create(me, { name: ' \u200b ' }), 422, 'required');
});

test('two leaders who edit different fields do not undo each other', async () => {
  const team = await app.team({ size: 2, description: 'Saturdays' });
  await app.setRole(team, team.people[1], 'vice_captain');
  await Promise.all([
    edit(team, { name: 'Renamed' }),
    team.people[1].patch(`/teams/${team.id}`, { skill: 'advanced' }),
  ]);
  const { name, skill, description } = (await edit(team, {})).body;
  assert.deepEqual([name, skill, description], ['Renamed', 'advanced', 'Saturdays']);
  assert.equal((await edit(team, { description: '' })).body.description, '');
});

test('a team keeps up to 5 earlier usernames, which still find it', async () => {
  const team = await app.team({ username: 'name_0' });
  for (let n = 1; n <= 5; n += 1)
    assert.equal((await edit(team, { username: `name_${n}` })).status, 200);
  await assertRefused(edit(team, { username: 'name_6' }), 422, 'too_many_usernames');
  assert.equal((await edit(team, { username: 'name_2' })).body.username, 'name_2');

  const stranger = await app.user();
  await assertRefused(create(stranger, { username: 'name_0' }), 409, 'username_taken');
  assert.equal((await stranger.post('/teams/join', { username: 'name_0' })).teamId, team.id);
  assert.equal((await stranger.get('/usernames/name_6')).available, true);
});

test('the sport is fixed while a challenge is open or a match is scheduled', async () => {
  const [a, b] = [await app.team(), await app.team()];
  const { id, version } = await app.challenge(a, b);
  await assertRefused(edit(b, { sport: 'cricket' }), 422, 'sport_in_use');
  const { matchId } = await b.captain.post(`/challenges/${id}/accept`, { version });
  await assertRefused(edit(a, { sport: 'cricket' }), 422, 'sport_in_use');
  assert.equal((await edit(a, { sport: 'futsal' })).status, 200);
  await a.captain.post(`/matches/${matchId}/cancel`, { reason: 'Rain' });
  assert.equal((await edit(a, { sport: 'cricket' })).body.sport, 'cricket');
});

test('a user has at most 20 teams and requests, even when racing', async () => {
  const me = await app.user();
  await me.post('/teams/join', { username: (await app.team()).username });
  await Promise.all(times(10, () => create(me)));
  app.clock.advance(DAY);
  assert.deepEqual(tally(await Promise.all(times(12, () => create(me)))), { 201: 9, 422: 3 });
  const { username } = await app.team();
  await assertRefused(me.call('POST', '/teams/join', { username }), 422, 'too_many_teams');
});

test('nobody’s contact or request note reaches those it is not for', async () => {
  const team = await app.team({ size: 2 });
  const asker = await app.user();
  await asker.post('/teams/join', { username: team.username, note: 'Goalkeeper' });
  const seenBy = async (person) => JSON.stringify(await person.get(`/teams/${team.id}`));
  assert.match(await seenBy(team.captain), /Goalkeeper/);
  assert.doesNotMatch(await seenBy(team.captain), /@example/);
  for (const person of [team.people[1], asker, await app.user()]) {
    assert.doesNotMatch(await seenBy(person), /Goalkeeper|request(s|Count)|@example/);
  }
});

test('a taken username comes with free alternatives, and a team’s own is free to it', async () => {
  const { id, captain } = await app.team({ username: 'tigers' });
  await app.team({ username: 'tigers_club' });
  assert.deepEqual(await captain.get('/usernames/Tigers?sport=futsal'), {
    available: false,
    whyNot: { code: 'username_taken' },
    alternatives: ['tigers_futsal', 'tigers_2', 'tigers_3'],
  });
  assert.deepEqual(await captain.get(`/usernames/tigers?ownerId=${id}`), { available: true });
  await assertRefused(captain.call('GET', '/usernames/no%20spaces'), 422, 'bad_username');
});
