import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { assertRosterRules } from './support/invariants.js';
import { serverForFile, statementsOf, tally, times } from './support/suite.js';

const app = await serverForFile();

const member = (team, person) => `/teams/${team.id}/members/${person.id}`;
const setRole = (team, actor, person, role) => actor.call('PATCH', member(team, person), { role });
const remove = (team, actor, person) => actor.call('DELETE', member(team, person));

async function rolesIn(team) {
  const { members } = await team.captain.get(`/teams/${team.id}`);
  return team.people.map(({ id }) => members.find(({ userId }) => userId === id)?.role ?? null);
}

test('a vice-captain manages everyone but the captain', async () => {
  const team = await app.team({ size: 4 });
  const [captain, vice, second, third] = team.people;
  await app.setRole(team, vice, 'vice_captain');
  assert.equal((await setRole(team, vice, second, 'vice_captain')).status, 200);
  await assertRefused(setRole(team, vice, third, 'vice_captain'), 422, 'too_many_vice_captains');
  await assertRefused(setRole(team, vice, captain, 'player'), 403, 'not_captain');
  await assertRefused(setRole(team, vice, vice, 'captain'), 403, 'not_captain');
  await assertRefused(remove(team, vice, captain), 403, 'cannot_remove_captain');
  assert.equal((await remove(team, vice, second)).status, 204);
  assert.equal((await remove(team, vice, second)).status, 204);
  assert.deepEqual(await rolesIn(team), ['captain', 'vice_captain', null, 'player']);
  assert.equal((await app.notices(second, 'member_removed')).length, 1);
});

test('a captain hands over before leaving, and the two swap roles', async () => {
  const team = await app.team({ size: 3 });
  const [captain, vice, player] = team.people;
  await app.setRole(team, vice, 'vice_captain');
  await assertRefused(remove(team, captain, captain), 422, 'pass_captaincy_first');
  await assertRefused(setRole(team, captain, captain, 'player'), 422, 'pass_captaincy_first');
  await setRole(team, captain, vice, 'captain');
  assert.deepEqual(await rolesIn(team), ['vice_captain', 'captain', 'player']);
  await setRole(team, vice, player, 'captain');
  assert.deepEqual(await rolesIn(team), ['vice_captain', 'player', 'captain']);
  assert.equal((await app.notices(player, 'role_changed_captain')).length, 1);
  assert.equal((await remove(team, captain, captain)).status, 204);
});

test('a retried hand-over succeeds, though its sender is no longer a leader', async () => {
  const team = await app.team({ size: 2 });
  const [captain, heir] = team.people;
  const handOver = () =>
    captain.call('PATCH', member(team, heir), { role: 'captain' }, { 'idempotency-key': 'k' });
  assert.deepEqual(tally([await handOver(), await handOver()]), { 200: 2 });
  assert.deepEqual(await rolesIn(team), ['player', 'captain']);
});

test('the last to leave archives the team, which ends what it had pending', async () => {
  const [team, rival, other] = [await app.team(), await app.team(), await app.team()];
  const [match, challenge] = [await app.match(team, rival), await app.challenge(other, team)];
  const asker = await app.user();
  await asker.post('/teams/join', { username: team.username });
  await remove(team, team.captain, team.captain);

  assert.ok((await asker.get(`/teams/${team.id}`)).archivedAt);
  assert.ok((await asker.get('/teams?limit=100')).items.every(({ id }) => id !== team.id));
  assert.deepEqual((await asker.get('/me/requests')).items, []);
  assert.equal((await rival.captain.get(`/matches/${match.id}`)).status, 'cancelled');
  assert.equal((await other.captain.get(`/challenges/${challenge.id}`)).status, 'cancelled');
  const told = [
    [asker, 'team_archived'],
    [rival.captain, 'match_cancelled'],
    [other.captain, 'challenge_cancelled'],
  ];
  for (const [person, type] of told)
    assert.equal((await app.notices(person, type)).length, 1, type);
  await assertRefused(asker.call('POST', '/teams/join', team), 422, 'team_archived');
  await assert.rejects(app.challenge(other, team), /team_archived/);
});

test('races leave one captain and at most two vice-captains', async () => {
  for (let round = 0; round < 8; round += 1) {
    const team = await app.team({ size: 7 });
    const [captain, ...rest] = team.people;
    const promotions = await Promise.all(
      rest.map((p) => setRole(team, captain, p, 'vice_captain')),
    );
    assert.deepEqual(tally(promotions), { 200: 2, 422: 4 });
    await Promise.all(
      rest.flatMap((person) => [
        setRole(team, captain, person, 'captain'),
        remove(team, person, person),
      ]),
    );
    await assertRosterRules(app.db);
  }
});

test('the role rules hold after each of any run of roster actions', async () => {
  const person = fc.nat(4);
  const role = fc.constantFrom('captain', 'vice_captain', 'vice_captain', 'player');
  const kind = fc.constantFrom('role', 'role', 'role', 'remove', 'join', 'approve', 'wait');
  const actions = fc.array(fc.record({ kind, by: person, on: person, role }), {
    minLength: 30,
    maxLength: 40,
  });
  const succeeded = new Set();

  await fc.assert(
    fc.asyncProperty(actions, async (steps) => {
      const team = await app.team({ size: 5 });
      for (const step of steps) {
        const [actor, target] = [team.people[step.by], team.people[step.on]];
        const ask = () => target.call('POST', '/teams/join', { username: team.username });
        const before = await rolesIn(team);
        const reply = await {
          role: () => setRole(team, actor, target, step.role),
          remove: () => remove(team, actor, target),
          join: ask,
          approve: () => ask().then(() => actor.call('POST', `${member(team, target)}/approve`)),
          wait: async () => (app.clock.advance(DAY), { status: 200 }),
        }[step.kind]();
        assert.ok(reply.status < 500);

        const after = await rolesIn(team);
        const changed = after.flatMap((now, index) => (now === before[index] ? [] : [index]));
        if (changed.length > 0) succeeded.add(step.kind);
        if (reply.status >= 400) assert.deepEqual(changed, []);
        const led = ['captain', 'vice_captain'].includes(before[step.by]);
        if (!led) assert.ok(changed.every((index) => index === step.by && after[index] === null));
        if (before[step.by] !== 'captain')
          assert.equal(after.indexOf('captain'), before.indexOf('captain'));
        await assertRosterRules(app.db);
      }
    }),
    { seed: 20270106, numRuns: 15 },
  );
  assert.deepEqual([...succeeded].sort(), ['approve', 'remove', 'role']);
});

test('Team Detail takes no more statements for 60 members than for 2', async () => {
  const team = await app.team({ size: 2 });
  const statements = () => statementsOf(() => team.captain.get(`/teams/${team.id}`));
  const forTwo = await statements();
  await Promise.all(times(58, async () => app.join(team, await app.user())));
  await team.captain.get('/me');
  assert.deepEqual([forTwo, await statements()], [4, 4]);
});

test('approving twelve requests takes no more statements than approving one', async () => {
  async function statementsFor(count) {
    const { id, username, captain } = await app.team();
    const people = await Promise.all(times(count, () => app.user()));
    for (const person of people) await person.post('/teams/join', { username });
    await captain.get('/me');
    const userIds = people.map((person) => person.id);
    return statementsOf(() => captain.post(`/teams/${id}/requests/approve`, { userIds }));
  }
  assert.equal(await statementsFor(12), await statementsFor(1));
});
