import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { assertRosterRules } from './support/invariants.js';
import { serverForFile, tally, times } from './support/suite.js';

const app = await serverForFile();

const at = (team, path = '') => `/teams/${team.id}${path}`;
const roster = async (team, viewer = team.captain) =>
  (await viewer.get(at(team))).members.map(({ displayName }) => displayName);
const guests = (count) => times(count, (index) => `Guest ${index}`);
const addAll = (team, displayNames, headers) =>
  team.captain.call('POST', at(team, '/names'), { displayNames }, headers);
const approve = (team, person, name, leader = team.captain) =>
  leader.call('POST', at(team, `/members/${person.id}/approve`), { replaces: name?.id });
const stored = (names) =>
  app
    .db('users')
    .whereIn(
      'id',
      names.map(({ id }) => id),
    )
    .pluck('displayName');

async function asking(team, displayName, person) {
  person ??= await app.user({ displayName });
  await person.post('/teams/join', { username: team.username });
  return person;
}

/** A captain and `count` names, who have all said yes to a match for which the side is ready. */
async function readySide(count, makeMatch = app.ownMatch) {
  const team = await app.team();
  const names = [];
  for (const displayName of guests(count)) names.push(await app.name(team, displayName));
  const match = await makeMatch(team);
  for (const { id } of [team.captain, ...names]) {
    await app.answer(match, [team.captain], 'yes', { userId: id });
  }
  await team.captain.post(`/matches/${match.id}/ready`);
  return { team, names, match, seen: () => team.captain.get(`/matches/${match.id}`) };
}

test('names join the roster in the order given, once for each key, and can be corrected', async () => {
  const team = await app.team();
  const add = () =>
    team.captain.post(at(team, '/members'), { displayName: ' राम ' }, { 'idempotency-key': 'a' });
  const [ram, again] = await Promise.all([add(), add()]);
  assert.deepEqual(ram, { userId: again.userId, displayName: 'राम', hasAccount: false });
  app.clock.advance(1000);
  const list = ['Sita', 'Hari', 'Hari', 'Anil'];
  await Promise.all(times(3, () => addAll(team, list, { 'idempotency-key': 'b' })));
  const correct = (id) =>
    team.captain.call('PATCH', at(team, `/names/${id}`), { displayName: 'Ram' });
  await correct(ram.userId);
  assert.deepEqual(await roster(team), [team.captain.displayName, 'Ram', ...list]);

  await assertRefused(correct(team.captain.id), 422, 'has_account');
  await assertRefused(correct((await app.name(await app.team())).id), 409, 'name_gone');
  for (const bad of [[], ['Gita', ' '], ['x'.repeat(51)], [7], 'Gita', guests(61)]) {
    assert.equal((await addAll(team, bad)).status, 422);
  }
  assert.equal((await roster(team)).length, 6);
});

test('two leaders who paste one list at once add it once', async () => {
  const team = await app.team({ size: 2 });
  await app.setRole(team, team.people[1], 'vice_captain');
  const body = { displayNames: ['Hari', 'Sita'] };
  const paste = (leader) => leader.call('POST', at(team, '/names?shown=0'), body);
  assert.deepEqual(tally(await Promise.all(team.people.map(paste))), { 201: 1, 409: 1 });
  assert.equal((await roster(team)).length, 4);
});

test('names fill a team, whose people can still ask to join and take their own name’s place', async () => {
  const team = await app.team();
  const name = await app.name(team);
  assert.equal(
    (await assertRefused(addAll(team, guests(59)), 422, 'too_many_names')).params.room,
    58,
  );
  const replies = await Promise.all(times(3, () => addAll(team, guests(29))));
  assert.deepEqual(tally(replies), { 201: 2, 422: 1 });
  const person = await asking(team, 'Hari');
  await assertRefused(approve(team, person), 422, 'team_full');
  assert.equal((await approve(team, person, name)).body.memberCount, 60);
});

test('outsiders, requesters and opponents never get a name', async () => {
  const [team, rivals] = [await app.team(), await app.team()];
  const name = await app.name(team, 'Zorawar');
  const match = await app.match(team, rivals);
  await app.answer(match, [team.captain], 'yes', { userId: name.id });
  const pages = [at(team), `/t/${team.username}`, `/matches/${match.id}`, `/players/${name.id}`];
  const lists = [
    '/players?scope=province',
    '/search?q=Zor',
    `/teams/look-up?username=${team.username}`,
  ];
  for (const viewer of [rivals.captain, await asking(team, 'Gita')]) {
    for (const path of [...pages, ...lists]) {
      assert.doesNotMatch(String((await viewer.call('GET', path)).bytes), /Zorawar/, path);
    }
    assert.deepEqual(await roster(team, viewer), [team.captain.displayName, null]);
  }
  await assertRefused(team.captain.call('GET', `/players/${name.id}`), 404, 'not_found');
});

test('a name never leads or inherits', async () => {
  const team = await app.team();
  const name = await app.name(team);
  for (const role of ['captain', 'vice_captain']) {
    const reply = team.captain.call('PATCH', at(team, `/members/${name.id}`), { role });
    await assertRefused(reply, 422, 'name_cannot_lead');
  }
  app.clock.advance(1000);
  const player = await app.join(team, await app.user());
  await team.captain.delete('/me');
  assert.equal((await player.get(at(team))).viewer.role, 'captain');
});

test('removing a name recounts ready, and a name is told nothing', async () => {
  const { team, names, seen } = await readySide(4);
  await team.captain.delete(at(team, `/members/${names[0].id}`));
  assert.equal((await seen()).homeReady, false);
  assert.equal((await app.notices(team.captain, 'ready_cleared'))[0].params.player, 'Guest 0');
  const nameIds = app.db('users').where({ nameOnly: true }).select('id');
  assert.deepEqual(await app.db('notices').whereIn('userId', nameIds), []);
});

test('a replacement keeps the answer, place and payment, with ready untouched and no news of it', async () => {
  const { team, names, match, seen } = await readySide(5, (side) =>
    app.ownMatch(side, { maxPlayers: 5, fee: '1500' }),
  );
  await team.captain.put(`/matches/${match.id}/payments/${names[0].id}`, { paid: true });
  const [placed, waiting] = [await asking(team, 'Hari'), await asking(team, 'Sita')];
  const [before, told] = [await seen(), await app.notices(team.captain, 'yes_dropped')];
  await approve(team, placed, names[0]);
  await approve(team, waiting, names[4]);
  assert.equal((await approve(team, placed, names[0])).status, 200, 'a retry');

  const after = await seen();
  const rowOf = ({ id }) => after.availability.find(({ userId }) => userId === id);
  const facts = ({ state, waiting: waits, paid }) => [state, waits, paid];
  assert.deepEqual([placed, waiting].map(rowOf).map(facts), [
    ['yes', false, true],
    ['yes', true, false],
  ]);
  assert.deepEqual([after.homeReady, after.availability.length], [true, 6]);
  assert.deepEqual([after.history, after.squads], [before.history, before.squads]);
  assert.deepEqual(await app.notices(team.captain, 'yes_dropped'), told);
  for (const person of [placed, waiting]) {
    assert.deepEqual(
      (await app.notices(person)).map(({ type }) => type),
      ['join_approved'],
    );
  }
  assert.deepEqual(await stored([names[0], names[4]]), [null, null]);
});

test('what leaders heard of a name is put right when the person who replaced it answers', async () => {
  const { team, names, match } = await readySide(6);
  const vice = await app.join(team, await app.user());
  await app.setRole(team, vice, 'vice_captain');
  await app.answer(match, [team.captain], 'no', { userId: names[0].id });
  const person = await asking(team, 'Hari');
  await approve(team, person, names[0]);
  assert.equal((await app.notices(vice, 'yes_dropped'))[0].params.player, 'Hari');
  await app.answer(match, [person], 'yes');
  assert.deepEqual(await app.notices(vice, 'yes_dropped'), []);
});

test('someone who has answered for the opponent is not counted twice when they replace a name', async () => {
  const rivals = await app.team({ size: 2 });
  const { team, names, match, seen } = await readySide(4, (side) => app.match(side, rivals));
  const [, person] = rivals.people;
  await app.answer(match, [person], 'yes');
  await approve(team, await asking(team, null, person), names[0]);
  const { homeReady, homeYesCount, awayYesCount, history } = await seen();
  assert.deepEqual([homeReady, homeYesCount, awayYesCount], [false, 4, 1]);
  const [{ params }] = await app.notices(team.captain, 'ready_cleared');
  assert.deepEqual([params.cause, params.player], ['switched', person.displayName]);
  assert.equal(history[0].displayName, person.displayName);
});

test('one name is replaced once, and only a name of this team is', async () => {
  const team = await app.team({ size: 2 });
  const [, vice] = team.people;
  await app.setRole(team, vice, 'vice_captain');
  const [name, other] = [await app.name(team), await app.name(team)];
  const people = [await asking(team, 'Hari'), await asking(team, 'Hari')];
  await assertRefused(approve(team, people[0], vice), 422, 'has_account');
  await assertRefused(approve(team, people[0], await app.name(await app.team())), 409, 'name_gone');
  const replies = await Promise.all(
    people.map((each, i) => approve(team, each, name, team.people[i])),
  );
  assert.deepEqual(tally(replies), { 200: 1, 409: 1 });
  const won = replies.findIndex(({ status }) => status === 200);
  await assertRefused(approve(team, people[won], other, team.people[won]), 409, 'request_approved');
  assert.equal((await team.captain.get(at(team))).requests.length, 1);
});

test('approving several leaves waiting whoever looks like a name', async () => {
  const team = await app.team();
  await app.name(team, 'Bikash dai');
  const people = [await asking(team, 'Vikas Thapa'), await asking(team, 'Sita Rai')];
  const userIds = people.map(({ id }) => id);
  const { requests, memberCount } = await team.captain.post(at(team, '/requests/approve'), {
    userIds,
  });
  assert.deepEqual([requests.map(({ userId }) => userId), memberCount], [[people[0].id], 3]);
});

for (const [how, go] of Object.entries({
  async leaves(team) {
    const path = at(team, `/members/${team.captain.id}?shown=`);
    await assertRefused(team.captain.call('DELETE', `${path}left`), 409, 'consequences_changed');
    await team.captain.delete(`${path}archived`);
  },
  async 'deletes their account'({ captain }) {
    const { teams, consequences } = await captain.get('/me/deletion');
    assert.deepEqual([teams[0].outcome, teams[0].nameCount], ['archived', 4]);
    await captain.delete(`/me?shown=${consequences}`);
  },
})) {
  test(`a captain with only names who ${how} archives the team, and erases every name it had`, async () => {
    const rivals = await app.team();
    const { team, names, match } = await readySide(5, (side) => app.match(side, rivals));
    await team.captain.delete(at(team, `/members/${names[0].id}`));
    app.clock.advance(DAY);
    await go(team);
    const { archivedAt, members } = await rivals.captain.get(at(team));
    assert.deepEqual([Boolean(archivedAt), members], [true, []]);
    assert.deepEqual(
      await stored(names),
      times(5, () => null),
    );
    assert.equal((await app.notices(rivals.captain))[0].type, 'match_cancelled');
    assert.deepEqual(await app.db('availability').where({ matchId: match.id }), []);
    await assertRosterRules(app.db);
  });
}
