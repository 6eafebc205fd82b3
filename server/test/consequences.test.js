import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();

const place = (team, person) => `/teams/${team.id}/members/${person.id}`;
const view = (team, person = team.captain) => person.get(`/teams/${team.id}`);
const ask = (team, person, note) => person.post('/teams/join', { username: team.username, note });
const withdraw = (team, person) => person.call('DELETE', `/me/requests/${team.id}`);
const approve = (team, person) => team.captain.call('POST', `${place(team, person)}/approve`);

/** Gives what the step would really do. */
const assertChanged = async (pending) =>
  (await assertRefused(pending, 409, 'consequences_changed')).params.actual;

test('Withdraw can be repeated, and never takes anyone off a roster', async () => {
  const [team, asha] = [await app.team(), await app.user()];
  await ask(team, asha);
  assert.equal((await withdraw(team, asha)).status, 204);
  assert.equal((await withdraw(team, asha)).status, 204);
  assert.deepEqual((await view(team)).requests, []);

  await app.join(team, asha);
  await assertRefused(withdraw(team, asha), 409, 'already_member');
  assert.equal((await view(team)).memberCount, 2);
});

test('withdrawing a declined request does not lift the wait', async () => {
  const [team, asha] = [await app.team(), await app.user()];
  await ask(team, asha);
  await team.captain.post(`${place(team, asha)}/decline`);
  await withdraw(team, asha);
  const again = asha.call('POST', '/teams/join', { username: team.username });
  await assertRefused(again, 422, 'join_too_soon');
});

test('of an approval and a withdrawal sent together, exactly one succeeds', async () => {
  const team = await app.team();
  for (const person of await Promise.all(times(8, () => app.user()))) {
    await ask(team, person);
    const replies = await Promise.all([approve(team, person), withdraw(team, person)]);
    const { status } = (await view(team, person)).viewer;
    const statuses = replies.map((reply) => reply.status);
    assert.deepEqual(statuses, status === 'active' ? [200, 409] : [409, 204]);
  }
});

test('Leave archives a team only for someone who was told so', async () => {
  const team = await app.team({ size: 2 });
  const [captain, last] = team.people;
  await captain.delete('/me');
  const leave = (shown) => last.call('DELETE', `${place(team, last)}?shown=${shown}`);
  assert.equal(await assertChanged(leave('left')), 'archived');
  assert.equal((await view(team, last)).archivedAt, null);
  assert.equal((await leave('archived')).status, 204);
  assert.equal((await leave('archived')).status, 204);
  assert.ok((await view(team, last)).archivedAt);
});

test('Leave does not withdraw a request, though the same call with no `shown` does', async () => {
  const [team, asha] = [await app.team(), await app.user()];
  await ask(team, asha);
  await assertRefused(asha.call('DELETE', `${place(team, asha)}?shown=left`), 404, 'not_on_roster');
  assert.equal((await view(team)).requestCount, 1);
  await asha.delete(place(team, asha));
  assert.equal((await view(team)).requestCount, 0);
});

test('a hand-over or removal is refused if the member’s role has changed', async () => {
  const team = await app.team({ size: 2 });
  const [captain, other] = team.people;
  await app.setRole(team, other, 'vice_captain');
  await assertChanged(captain.call('DELETE', `${place(team, other)}?shown=player`));
  await app.setRole(team, other, 'player');
  const pass = (shown) =>
    captain.call('PATCH', `${place(team, other)}?shown=${shown}`, { role: 'captain' });
  assert.equal(await assertChanged(pass('vice_captain')), 'player');
  assert.equal((await view(team)).viewer.role, 'captain');
  assert.equal((await pass('player')).body.viewer.role, 'player');
});

test('Decline refuses only the request that the leader read', async () => {
  const [team, asha] = [await app.team(), await app.user()];
  await ask(team, asha);
  const [{ requestedAt }] = (await view(team)).requests;
  await withdraw(team, asha);
  app.clock.advance(MINUTE);
  await ask(team, asha, 'It is Asha, your keeper');
  const decline = (shown) =>
    team.captain.call('POST', `${place(team, asha)}/decline?shown=${shown}`);
  const actual = await assertChanged(decline(requestedAt));
  assert.deepEqual((await decline(actual)).body.requests, []);
});

test('Close ground cancels only as many bookings as it said', async () => {
  const [ground, player] = [await app.ground(), await app.user()];
  const booking = await app.book(player, ground, app.at(2, '18:00'));
  const close = (shown) =>
    ground.owner.call('PATCH', `/grounds/${ground.id}?shown=${shown}`, { active: false });
  assert.equal(await assertChanged(close(0)), '1');
  assert.equal((await player.get(`/grounds/${ground.id}`)).active, true);
  assert.equal((await player.get(`/bookings/${booking.id}`)).status, 'confirmed');
  assert.equal((await close(1)).status, 200);
  assert.equal((await close(1)).status, 200);
  assert.equal((await app.notices(player, 'booking_cancelled')).length, 1);
});

test('deletion is refused, whole, after any change to what its preview said', async () => {
  const ground = await app.ground();
  const { owner } = ground;
  const team = await app.team({ captain: owner, size: 3 });
  const [, first, second] = team.people;
  const preview = async () => (await owner.get('/me/deletion')).consequences;
  const changes = [
    () => app.setRole(team, second, 'vice_captain'),
    () => app.book(first, ground, app.at(2, '18:00')),
    async () => app.book(owner, await app.ground(), app.at(2, '18:00')),
    () => app.ground({ owner }),
    () => app.team({ captain: owner }),
  ];
  for (const change of changes) {
    const shown = await preview();
    await change();
    const actual = await assertChanged(owner.call('DELETE', `/me?shown=${shown}`));
    assert.equal(actual, await preview());
    assert.equal((await view(team)).viewer.role, 'captain');
    assert.deepEqual(await app.notices(first, 'booking_cancelled'), []);
  }

  const shown = await preview();
  await owner.patch(`/teams/${team.id}`, { name: 'A New Name' });
  await owner.delete(`/me?shown=${shown}`);
  assert.equal((await view(team, second)).viewer.role, 'captain');
});
