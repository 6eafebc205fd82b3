import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { asForm, quarters } from './support/pictures.js';
import { connect } from './support/socket.js';
import { serverForFile, tally, times } from './support/suite.js';

const app = await serverForFile({ PUBLIC_URL: 'https://play.example' });

const ask = (person, username, note) => person.call('POST', '/teams/join', { username, note });
const decide = (team, person, decision, leader = team.captain) =>
  leader.call('POST', `/teams/${team.id}/members/${person.id}/${decision}`);
const withdraw = (team, person) => person.call('DELETE', `/me/requests/${team.id}`);
const leave = (team, person) => person.delete(`/teams/${team.id}/members/${person.id}`);
const view = (team) => team.captain.get(`/teams/${team.id}`);

async function asker(team) {
  const person = await app.user();
  await person.post('/teams/join', { username: team.username });
  return person;
}

test('however the name is pasted, and however often, it is one request', async () => {
  const team = await app.team({ username: 'ktm_kings' });
  const me = await app.user();
  const pastes = [' @KTM_Kings ', '\u200bktm_kings\u200e', 'https://play.example/t/ktm_kings?x=1'];
  const replies = await Promise.all([...pastes, ...pastes].map((text) => ask(me, text, 'Keeper')));
  assert.deepEqual(tally(replies), { 200: 5, 201: 1 });
  for (const { body } of replies) assert.deepEqual(body, { teamId: team.id, status: 'requested' });

  const { requests } = await view(team);
  assert.deepEqual(
    requests.map(({ userId, note }) => [userId, note]),
    [[me.id, 'Keeper']],
  );
  assert.equal((await app.notices(team.captain, 'join_requested')).length, 1);
  assert.equal((await team.captain.get('/home')).requestCount, 1);
  assert.equal((await me.get('/me/requests')).items[0].id, team.id);

  await decide(team, me, 'approve');
  assert.equal((await view(team)).members[1].role, 'player');
  assert.equal((await ask(me, 'ktm_kings')).body.status, 'active');
});

test('a name that is no team’s says what it is, and near misses are offered', async () => {
  const me = await app.user();
  await app.team({ name: 'Étoile Rouge', username: 'red_star' });
  await app.team({ name: 'Redwood', username: 'trees' });
  await assertRefused(ask(me, 'red'), 404, 'team_not_found');
  await assertRefused(ask(me, 'काठमाडौं'), 404, 'team_not_found');
  await assertRefused(ask(me, me.username), 404, 'username_is_player');

  const offered = async (text) =>
    (await me.get(`/teams/suggestions?username=${encodeURIComponent(text)}`)).items.map(
      (t) => t.username,
    );
  assert.deepEqual(await offered('@RED'), ['red_star', 'trees']);
  assert.deepEqual(await offered('etoile r'), ['red_star']);
  for (const text of ['%', 'r_d', '@']) assert.deepEqual(await offered(text), []);
});

test('approving from a stale list says what happened, and changes nothing', async () => {
  const team = await app.team({ size: 2 });
  const vice = team.people[1];
  await app.setRole(team, vice, 'vice_captain');
  const [gone, taken] = [await asker(team), await asker(team)];

  await withdraw(team, gone);
  const stale = await assertRefused(decide(team, gone, 'approve'), 409, 'request_withdrawn');
  assert.equal(stale.message, 'Request withdrawn');
  assert.equal((await view(team)).members.length, 2);

  await decide(team, taken, 'approve', vice);
  const second = await assertRefused(decide(team, taken, 'decline'), 409, 'request_approved');
  assert.equal(second.message, `Already approved by ${vice.displayName}`);
  assert.equal((await decide(team, taken, 'approve', vice)).status, 200);
  assert.deepEqual(await app.notices(team.captain, 'join_requested'), []);
});

test('after a decline the player waits a day, and the leaders are left in peace', async () => {
  app.clock.freeze('2030-03-06T04:15:00.000Z');
  const team = await app.team();
  const me = await asker(team);
  await decide(team, me, 'decline');
  assert.equal((await app.notices(me, 'join_declined')).length, 1);

  app.clock.advance(MINUTE);
  const { message } = await assertRefused(ask(me, team.username), 422, 'join_too_soon');
  assert.equal(message, 'You can ask to join again after Thu 7 Mar, 10:00');
  const preview = await me.get(`/teams/look-up?username=${team.username}`);
  assert.equal(preview.whyNotJoin.code, 'join_too_soon');
  assert.deepEqual(await app.notices(team.captain), []);

  app.clock.advance(24 * 60 * MINUTE - MINUTE);
  assert.equal((await ask(me, team.username)).status, 201);
});

test('someone who left or withdrew may ask again at once, and someone removed may not', async () => {
  const team = await app.team({ size: 3 });
  const [captain, leaver, removed] = team.people;
  await leave(team, leaver);
  await captain.delete(`/teams/${team.id}/members/${removed.id}`);
  for (let round = 0; round < 3; round += 1) {
    await withdraw(team, leaver);
    assert.equal((await ask(leaver, team.username)).status, 201);
  }
  assert.equal((await app.notices(captain, 'join_requested')).length, 1);
  await assertRefused(ask(removed, team.username), 422, 'join_too_soon');
});

test('approve-all fills the places oldest first, and the last place has one winner', async () => {
  const team = await app.team();
  const waiting = [];
  while (waiting.length < 64) {
    app.clock.advance(1000);
    waiting.push(await asker(team));
  }
  const approveAll = (people) =>
    team.captain.call('POST', `/teams/${team.id}/requests/approve`, {
      userIds: people.map(({ id }) => id),
    });
  assert.equal((await approveAll(waiting.slice(0, 58))).body.memberCount, 59);

  const last = await Promise.all(times(3, (n) => decide(team, waiting[58 + n], 'approve')));
  assert.deepEqual(tally(last), { 200: 1, 422: 2 });
  await assertRefused(ask(await app.user(), team.username), 422, 'team_full');
  await assertRefused(approveAll(waiting), 422, 'team_full');

  await leave(team, waiting[0]);
  const [oldest] = (await view(team)).requests;
  const { members, requests } = (await approveAll(waiting.toReversed())).body;
  assert.deepEqual([members.length, requests.length], [60, 4]);
  assert.ok(members.some(({ userId }) => userId === oldest.userId));
});

test('a team holds at most 100 waiting requests', async () => {
  const team = await app.team();
  await Promise.all(times(100, () => asker(team)));
  await assertRefused(ask(await app.user(), team.username), 422, 'too_many_requests');
});

test('a request and its decision arrive live, and reach nobody else', async (t) => {
  const team = await app.team();
  const match = await app.match(team, await app.team());
  const [me, bystander] = [await app.user(), await app.user()];
  const sockets = await Promise.all(
    [team.captain, me, bystander].map((p) => connect(app.url, p.token)),
  );
  t.after(() => sockets.forEach(({ socket }) => socket.close()));
  const [captain, mine, other] = sockets;

  await ask(me, team.username);
  const request = await captain.next({ name: 'notice:new', type: 'join_requested' });
  assert.deepEqual([request.params.actor, request.teamId], [me.displayName, team.id]);
  await captain.next({ name: 'changed', kind: 'team', id: team.id });

  await decide(team, me, 'approve');
  await mine.next({ type: 'join_approved' });
  await mine.next({ type: 'match_scheduled', matchId: match.id });
  assert.deepEqual(other.heard, []);
});

test('the inbox counts what is unread', async () => {
  const team = await app.team();
  await Promise.all(times(3, () => asker(team)));
  const unread = async () => (await team.captain.get('/home')).unreadCount;
  const [latest] = await app.notices(team.captain);
  await team.captain.post(`/notifications/${latest.id}/read`);
  assert.equal(await unread(), 2);
  await team.captain.post('/notifications/read');
  assert.equal(await unread(), 0);
});

test('the share page shows the team as text, and nothing of its members', async () => {
  const captain = await app.user({ displayName: 'Secret Captain' });
  const name = '<script>"&\'</script> {{x}} $t(a)';
  const team = await app.team({ captain, name, username: 'odd_ones', description: '<b>Hi</b>' });
  const picture = asForm(await quarters(60, 20).png().toBuffer());
  const { bannerUrl } = await captain.put(`/teams/${team.id}/banner`, picture);
  await captain.patch(`/teams/${team.id}`, { username: 'odd_two' });

  const page = await app.anonymous.get('/t/Odd_Ones.');
  const escaped = '&lt;script&gt;&quot;&amp;&#39;&lt;/script&gt; {{x}} $t(a)';
  assert.ok(page.includes(`<meta property="og:title" content="${escaped}"`));
  assert.ok(page.includes(`og:image" content="https://play.example${bannerUrl}"`));
  assert.ok(page.includes('href="/app/join/odd_two"'));
  assert.ok(page.includes('href="sportsteambooking://join/odd_two"'));
  assert.doesNotMatch(page, new RegExp(`<script|<b>|Secret|${captain.username}|${captain.id}`));

  for (const missing of ['nobody_here', captain.username, '%3Cscript%3E']) {
    const { status, body } = await app.anonymous.call('GET', `/t/${missing}`);
    assert.equal(status, 404);
    assert.match(body, /No team has that username/);
  }
});
