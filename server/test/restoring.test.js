import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_MEMBERS, MAX_USER_TEAMS, REJOIN_WAIT } from '#rules/limits.js';
import { assertRefused } from './support/client.js';
import { assertRosterRules } from './support/invariants.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze();

const at = (team, person) => `/teams/${team.id}/members/${person.id}`;
const restore = (team, person, by = team.captain) => by.call('POST', `${at(team, person)}/restore`);
const roleIn = ({ body }, { id }) => body.members.find(({ userId }) => userId === id)?.role;
const undoable = async (team, viewer = team.captain) =>
  (await viewer.get(`/teams/${team.id}`)).undoable?.map(({ userId }) => userId).sort();

async function teamWithVice(size) {
  const team = await app.team({ size });
  await app.setRole(team, team.people[1], 'vice_captain');
  return [team, ...team.people];
}

test('the captain hears of each removal by another, and undoes it', async () => {
  const [team, captain, vice, second, player] = await teamWithVice(4);
  await app.setRole(team, second, 'vice_captain');
  const guest = await app.name(team);
  await app.answer(await app.ownMatch(team), [player], 'yes');
  const before = await captain.get(`/teams/${team.id}`);
  const gone = [second, player, guest];
  for (const person of gone) await vice.delete(at(team, person));

  const told = (await app.notices(captain, 'teammate_removed')).reverse();
  assert.deepEqual(
    told.map(({ params }) => [params.actor, params.player]),
    gone.map(({ displayName }) => [vice.displayName, displayName]),
  );
  assert.deepEqual(await undoable(team), gone.map(({ id }) => id).sort());
  assert.equal(await undoable(team, player), undefined);

  app.clock.advance(REJOIN_WAIT - 1);
  for (const person of gone) await restore(team, person);
  await vice.delete(at(team, player));
  await restore(team, player);
  const { body } = await restore(team, player);
  assert.deepEqual([body.members, body.undoable], [before.members, []]);
  assert.deepEqual(await app.notices(captain, 'teammate_removed'), []);
  assert.deepEqual(
    (await app.notices(player)).map(({ type }) => type),
    ['match_scheduled', 'member_restored', 'join_approved'],
  );
  assert.deepEqual(await app.db('notices').where({ userId: guest.id }), []);
});

test('an undone decline waits again, and can be approved', async () => {
  const [team, person] = [await app.team(), await app.user()];
  await person.post('/teams/join', { username: team.username });
  await team.captain.post(`${at(team, person)}/decline`);
  assert.equal((await restore(team, person)).body.requestCount, 1);
  assert.deepEqual(
    (await app.notices(person)).map(({ type, readAt }) => [type, readAt]),
    [['request_restored', null]],
  );
  assert.equal((await team.captain.post(`${at(team, person)}/approve`)).memberCount, 2);
});

test('nobody comes back who left, is deleted, was replaced, never asked, or went a day ago', async () => {
  const team = await app.team({ size: 4 });
  const [captain, left, deleted, late] = team.people;
  const [guest, newcomer] = [await app.name(team), await app.user()];
  await captain.delete(at(team, late));
  app.clock.advance(REJOIN_WAIT);
  await left.delete(at(team, left));
  await captain.delete(at(team, deleted));
  await deleted.delete('/me');
  await newcomer.post('/teams/join', { username: team.username });
  await captain.post(`${at(team, newcomer)}/approve`, { replaces: guest.id });
  assert.deepEqual(await undoable(team), []);
  for (const person of [left, deleted, late, guest, await app.user()]) {
    await assertRefused(restore(team, person), 422, 'cannot_undo');
  }
});

test('the limits on vice-captains, members and teams hold', async () => {
  const [team, captain, vice, busy, ...others] = await teamWithVice(5);
  for (const person of [vice, busy]) await captain.delete(at(team, person));
  for (const person of others) await app.setRole(team, person, 'vice_captain');
  assert.equal(roleIn(await restore(team, vice), vice), 'player');

  for (let count = 0; count < MAX_USER_TEAMS; count += 1) {
    await busy.post('/teams/join', { username: (await app.team()).username });
  }
  await assertRefused(restore(team, busy), 422, 'in_too_many_teams');

  await captain.delete(at(team, vice));
  const displayNames = times(MAX_MEMBERS - 3, (index) => `Guest ${index}`);
  await captain.post(`/teams/${team.id}/names`, { displayNames });
  await assertRefused(restore(team, vice), 422, 'team_full');
  await assertRosterRules(app.db);
});

test('a blocked leader brings nobody back, and only the captain overrules a leader’s block', async () => {
  const [team, captain, vice, blocker, blocked] = await teamWithVice(4);
  for (const person of [blocker, blocked]) await vice.delete(at(team, person));
  await blocker.put(`/me/blocked/${vice.id}`);
  await vice.put(`/me/blocked/${blocked.id}`);
  await assertRefused(restore(team, blocker, vice), 403, 'blocked');
  await assertRefused(restore(team, blocked, vice), 403, 'captain_must_undo');
  assert.equal(roleIn(await restore(team, blocked, captain), blocked), 'player');
});

test('an undo that races the account’s deletion leaves no deleted member', async () => {
  for (let round = 0; round < 5; round += 1) {
    const team = await app.team({ size: 2 });
    const [captain, player] = team.people;
    await captain.delete(at(team, player));
    const [, { status }] = await Promise.all([player.delete('/me'), restore(team, player)]);
    assert.ok([200, 422].includes(status));
    assert.equal((await captain.get(`/teams/${team.id}`)).memberCount, 1);
  }
});
