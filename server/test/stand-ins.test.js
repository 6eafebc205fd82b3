import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, plus } from '#rules/time.js';
import { suspendPerson } from '../src/features/moderation/suspend.js';
import { assertRefused } from './support/client.js';
import { connect } from './support/socket.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const PLACE = 'Behind Sita’s house';

const heard = async (person) => (await app.notices(person)).map(({ type }) => type);
const unread = async (person) => (await person.get('/home')).unreadCount;
const rowsOf = ({ availability }, { id }) => availability.filter(({ userId }) => userId === id);

/** Four members and the stand-in who makes up the five, marked ready. */
async function madeUp(fields) {
  const team = await app.team({ size: 4 });
  const match = await app.ownMatch(team, { locationText: PLACE, fee: '2000', ...fields });
  const at = (path = '') => `/matches/${match.id}${path}`;
  await app.answer(match, team.people, 'yes', { note: 'After the clinic' });
  const guest = await app.standIn(match, team);
  await team.captain.post(at('/ready'));
  return { team, captain: team.captain, match, at, guest };
}

test('a stand-in counts for ready, and has the match with its place and share', async () => {
  const { team, captain, match, at, guest } = await madeUp();
  const home = await guest.get('/home');
  for (const seen of [await guest.get(at()), ...home.matches]) {
    assert.deepEqual(seen.viewer, { teamIds: [team.id], ledTeamIds: [], standInFor: team.id });
    assert.deepEqual(
      [seen.id, seen.locationText, seen.squads[0].share, seen.homeReady, seen.myAnswer.state],
      [match.id, PLACE, '400.00', true, 'yes'],
    );
  }
  assert.deepEqual([home.matches.length, home.teamCount, home.unreadCount], [1, 0, 1]);
  assert.deepEqual(await heard(guest), ['stand_in_seated']);

  const [row] = rowsOf(await captain.put(at(`/payments/${guest.id}`), { paid: true }), guest);
  assert.deepEqual([row.standIn, row.role, row.paid], [true, null, true]);
  assert.equal(rowsOf(await guest.get(at()), guest)[0].paid, true);
});

test('a stand-in sees and does nothing else of the team', async () => {
  const { team, captain, match, at, guest } = await madeUp({ repeat: 'weekly' });
  const name = await app.name(team, 'Sita’s cousin');
  await app.answer(match, [captain], 'yes', { userId: name.id });
  await captain.put(at(`/payments/${captain.id}`), { paid: true });
  const seen = await guest.get(at());
  assert.doesNotMatch(JSON.stringify(seen), /clinic|cousin/);
  assert.equal(rowsOf(seen, captain)[0].paid, null);

  const stranger = await app.user();
  const nextWeek = (await captain.get(`/teams/${team.id}/upcoming`)).items[1];
  const paths = ['/teams?mine=true', '/conversations', '/bookings', '/challenges'];
  for (const path of [...paths, `/teams/${team.id}`, `/teams/${team.id}/upcoming`]) {
    assert.deepEqual((await guest.call('GET', path)).body, (await stranger.call('GET', path)).body);
  }
  await assertRefused(guest.call('GET', `/matches/${nextWeek.id}`), 404, 'not_found');
  for (const step of ['/ready', '/remind', '/cancel']) {
    await assertRefused(guest.call('POST', at(step), { reason: 'Rain' }), 403, 'not_leader');
  }
  const other = await app.standIn(match, team);
  await assertRefused(guest.call('DELETE', at(`/stand-ins/${other.id}`)), 403, 'not_leader');
});

const RELEASED = ['stand_in_released'];
for (const [path, [end, told]] of Object.entries({
  'dropping out': [({ guest, at }) => guest.delete(at(`/stand-ins/${guest.id}`)), []],
  'their own no': [({ guest, match }) => app.answer(match, [guest], 'no'), []],
  'a leader': [({ captain, guest, at }) => captain.delete(at(`/stand-ins/${guest.id}`)), RELEASED],
  'a leader’s no': [
    ({ captain, guest, match }) => app.answer(match, [captain], 'no', { userId: guest.id }),
    RELEASED,
  ],
  'a leader’s block': [({ captain, guest }) => captain.put(`/me/blocked/${guest.id}`), RELEASED],
  'a deleted account': [({ guest }) => guest.delete('/me')],
  'a suspension': [
    ({ guest }) => app.context.transact(null, (work) => suspendPerson(work, guest.id, app.day(0))),
  ],
})) {
  test(`a stand-in lost by ${path} clears ready, and loses the match`, async () => {
    const scene = await madeUp();
    const { captain, guest, at } = scene;
    await end(scene);
    const after = await captain.get(at());
    assert.deepEqual([after.homeReady, after.homeYesCount, rowsOf(after, guest)], [false, 4, []]);
    assert.equal((await app.notices(captain, 'ready_cleared')).length, 1);
    if (!told) return;
    assert.deepEqual([await heard(guest), await unread(guest)], [told, told.length]);
    assert.deepEqual((await guest.get('/home')).matches, []);
    await assertRefused(guest.call('GET', at()), 404, 'not_found');
    await assertRefused(guest.call('PUT', at('/availability'), { state: 'yes' }), 404, 'not_found');
    // As after a lost reply.
    for (const each of [guest, captain]) await each.delete(at(`/stand-ins/${guest.id}`));
  });
}

test('an old offer does not bring back someone who dropped out, but a new one does', async () => {
  const { team, captain, match, at, guest } = await madeUp();
  await guest.delete(at(`/stand-ins/${guest.id}`));
  const [offer] = (await guest.get(at('/wanted'))).items[0].myOffers;
  assert.equal(offer.status, 'closed');
  await assertRefused(captain.call('POST', at(`/offers/${offer.id}/accept`)), 409, 'offer_closed');
  await app.standIn(match, team, guest);
  assert.equal((await guest.get(at())).homeYesCount, 5);
});

test('a stand-in holds a place, which goes to the first who waits', async () => {
  const { team, match, at, guest } = await madeUp({ maxPlayers: 5 });
  const late = await app.join(team, await app.user());
  assert.equal((await app.answer(match, [late], 'yes')).myAnswer.waiting, true);
  await guest.delete(at(`/stand-ins/${guest.id}`));
  assert.equal((await app.notices(late, 'place_won')).length, 1);
});

test('after a new time a stand-in is told, reminded, and counts once they confirm', async () => {
  const { captain, match, at, guest } = await madeUp();
  const startAt = plus(match.startAt, HOUR);
  await captain.post(at('/move'), { startAt });
  await captain.post(at('/remind'));
  assert.deepEqual([await heard(guest), await unread(guest)], [['reminder', 'match_moved'], 2]);
  const seen = await app.answer(match, [guest], 'yes');
  assert.deepEqual([seen.homeYesCount, rowsOf(seen, guest)[0].standIn], [1, true]);
});

test('a stand-in in a later week hears of that week alone, live', async (t) => {
  const { team, captain, at } = await madeUp({ repeat: 'weekly' });
  const week = (await captain.get(`/teams/${team.id}/upcoming`)).items[2];
  const guest = await app.standIn(week, team);
  const live = await connect(app.url, guest.token);
  t.after(() => live.socket.close());
  for (const [method, path, body] of [
    ['PATCH', '/squad', { fee: '900' }],
    ['PATCH', '', { opponentName: 'Bank XI' }],
    ['POST', '/move', { locationText: 'The school' }],
    ['POST', '/cancel', { reason: 'Rain' }],
  ]) {
    await captain.call(method, at(path), { ...body, scope: 'following' });
    await live.next({ name: 'changed', kind: 'match', id: week.id });
    assert.ok(live.heard.splice(0).every(({ kind, id }) => kind !== 'match' || id === week.id));
  }
  assert.deepEqual(
    (await app.notices(guest)).map(({ type, matchId, params }) => [
      type,
      matchId,
      params.following,
    ]),
    ['match_cancelled', 'match_moved', 'stand_in_seated'].map((type) => [type, week.id, undefined]),
  );
});

test('a stand-in is told when the team closes, and can still open the match', async () => {
  const team = await app.team();
  const match = await app.ownMatch(team);
  const guest = await app.standIn(match, team);
  await team.captain.delete('/me');
  assert.deepEqual([(await heard(guest))[0], await unread(guest)], ['match_cancelled', 1]);
  assert.equal((await guest.get(`/matches/${match.id}`)).status, 'cancelled');
});

test('a stand-in who joins keeps their yes, as a member', async () => {
  const { team, captain, match, at, guest } = await madeUp();
  await app.join(team, guest);
  const seen = await guest.get(at());
  assert.deepEqual([seen.viewer.standInFor, seen.homeReady], [null, true]);
  await assertRefused(captain.call('DELETE', at(`/stand-ins/${guest.id}`)), 409, 'not_stand_in');
  const rows = rowsOf(await app.answer(match, [guest], 'no'), guest);
  assert.deepEqual(
    rows.map((row) => [row.state, row.standIn, row.role]),
    [['no', false, 'player']],
  );
});

test('between two teams, a stand-in plays for one, and stays in its squad afterwards', async () => {
  const [home, away] = [await app.team({ size: 2 }), await app.team()];
  const former = home.people[1];
  await former.delete(`/teams/${home.id}/members/${former.id}`);
  const match = await app.match(home, away);
  const at = (path = '') => `/matches/${match.id}${path}`;
  const seat = at(`/stand-ins/${former.id}`);
  await app.standIn(match, home, former);
  await assertRefused(away.captain.call('DELETE', seat), 403, 'not_leader');
  const switching = { state: 'yes', teamId: away.id };
  await assertRefused(former.call('PUT', at('/availability'), switching), 403, 'not_in_squad');

  const { move } = await away.captain.post(at('/move'), { locationText: PLACE });
  await home.captain.post(at('/move/accept'), { version: move.version });
  app.clock.advance(51 * HOUR);
  await assertRefused(former.call('DELETE', seat), 422, 'match_started');
  await home.captain.post(at('/result'), { homeScore: 2, awayScore: 1 });
  assert.deepEqual((await heard(former)).slice(0, 2), ['result_entered', 'match_moved']);
  assert.equal((await former.get('/home')).lastResult.id, match.id);

  const roles = async () => rowsOf(await home.captain.get(at()), former).map(({ role }) => role);
  assert.deepEqual(await roles(), [null]);
  await app.join(home, former);
  assert.deepEqual(await roles(), ['player']);
});
