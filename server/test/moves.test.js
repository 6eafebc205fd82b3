import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAILED_PROPOSALS_A_DAY } from '#rules/moves.js';
import { DAY, HOUR, minus, plus } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { startMailServer } from './support/gateways.js';
import { serverForFile, serverForTest } from './support/suite.js';

const shared = await serverForFile();

/** Two ready sides of two, whose players have both said yes. The home side proposes by default. */
async function scene(app = shared) {
  const squad = () => app.team({ size: 2, sport: 'badminton' });
  const [home, away] = [await squad(), await squad()];
  const match = await app.match(home, away);
  const path = `/matches/${match.id}`;
  for (const team of [home, away]) {
    await app.answer(match, team.people, 'yes');
    await team.captain.post(`${path}/ready`);
  }
  const later = plus(match.startAt, 2 * DAY);
  const ask = (terms, team = home) => team.captain.call('POST', `${path}/move`, terms);
  const propose = async (terms = { startAt: later }, team = home) =>
    (await team.captain.post(`${path}/move`, terms)).move;
  const step = (name, { version }, team = away) =>
    team.captain.call('POST', `${path}/move/${name}`, { version });
  const read = () => home.captain.get(path);
  return { home, away, match, path, later, ask, propose, step, read };
}

const standing = (m) => [m.startAt, m.homeReady, m.awayReady, m.homeYesCount, m.awayYesCount];
const untouched = ({ startAt }) => [startAt, true, true, 2, 2];
const unread = async (person, type) =>
  (await shared.notices(person, type)).filter(({ readAt }) => !readAt);

test('the old time stands until the other side accepts, and then everyone is asked again', async () => {
  const { home, away, match, path, later, propose, step, read } = await scene();
  const move = await propose();
  assert.deepEqual(move, {
    ...{ startAt: later, groundId: null, groundName: null, locationText: match.locationText },
    ...{ byTeamId: home.id, version: 1 },
  });
  assert.deepEqual(standing(await read()), untouched(match));
  assert.deepEqual((await away.captain.get('/home')).matches[0].move, move);
  assert.equal((await unread(away.captain, 'move_proposed')).length, 1);
  assert.deepEqual(await shared.notices(away.people[1], 'move_proposed'), []);
  assert.ok(!('move' in (await (await shared.user()).get(path))));

  const { body: moved } = await step('accept', move);
  assert.deepEqual([moved.id, moved.move], [match.id, null]);
  assert.deepEqual(standing(moved), [later, false, false, 0, 0]);
  assert.deepEqual(
    moved.availability.map(({ state, earlierState }) => [state, earlierState]),
    Array(4).fill([null, 'yes']),
  );
  for (const person of [...home.people, away.people[1]]) {
    const told = (await shared.notices(person)).filter(({ matchId }) => matchId === match.id);
    assert.deepEqual(
      told.map(({ type, params }) => [type, params.startAt]),
      [['match_moved', later]],
    );
  }
});

test('a place is kept by confirming within a day, on either side', async (t) => {
  const app = await serverForTest(t);
  const { home, away, match, path, propose, step } = await scene(app);
  for (const { captain } of [home, away]) await captain.patch(`${path}/squad`, { maxPlayers: 1 });
  await step('accept', await propose());
  await app.answer(match, [home.people[1], away.people[1]], 'yes');
  assert.equal((await app.answer(match, [away.captain], 'yes')).myAnswer.waiting, false);
  app.clock.advance(DAY + HOUR);
  assert.equal((await app.answer(match, [home.captain], 'yes')).myAnswer.waiting, true);
});

test('a new place alone keeps answers and ready', async () => {
  const { match, propose, step } = await scene();
  const ground = await shared.ground({ sports: ['badminton'] });
  const move = await propose({ groundId: ground.id });
  assert.deepEqual([move.groundName, move.locationText], [ground.name, null]);
  const { body: moved } = await step('accept', move);
  assert.deepEqual([moved.groundId, moved.locationText], [ground.id, null]);
  assert.deepEqual(standing(moved), untouched(match));
});

test('news of a place does not replace news of a time', async () => {
  const { home, propose, step } = await scene();
  await step('accept', await propose());
  await step('accept', await propose({ locationText: 'Court 2' }));
  const told = await unread(home.people[1], 'match_moved');
  assert.deepEqual(
    told.map(({ params }) => params.placeOnly),
    [true, false],
  );
});

test('rejecting or withdrawing changes nothing and bars nobody', async () => {
  const { home, away, match, propose, step, read } = await scene();
  const first = await propose();
  await assertRefused(step('accept', first, home), 403, 'not_your_turn');
  await assertRefused(step('cancel', first), 403, 'not_your_move');
  assert.equal((await step('reject', first)).body.move, null);
  assert.equal((await unread(home.captain, 'move_rejected')).length, 1);
  assert.deepEqual(await unread(away.captain, 'move_proposed'), []);

  const second = await propose();
  await assertRefused(step('accept', first), 409, 'move_changed');
  await step('cancel', second, home);
  await assertRefused(step('accept', second), 409, 'move_changed');
  assert.equal((await unread(away.captain, 'move_cancelled')).length, 1);
  assert.deepEqual(standing(await read()), untouched(match));
  assert.equal((await shared.challenge(home, away, { inHours: 200 })).status, 'pending');
});

test('a proposal does not hide that ready was cleared, and a new time does', async () => {
  const { home, match, propose, step, read } = await scene();
  await shared.answer(match, home.people, 'no');
  const move = await propose();
  assert.equal((await read()).homeCleared, true);
  assert.equal((await step('accept', move)).body.homeCleared, false);
});

test('a move that changes nothing, or into the past, is refused', async () => {
  const { match, ask } = await scene();
  const { startAt, locationText } = match;
  await assertRefused(ask({}), 422, 'nothing_moved');
  await assertRefused(ask({ startAt, locationText: ` ${locationText} ` }), 422, 'nothing_moved');
  await assertRefused(ask({ startAt: minus(startAt, 9 * DAY) }), 422, 'time_passed');
});

test('sending a step again after a lost reply does nothing twice', async () => {
  const { home, match, propose, step } = await scene();
  const move = await propose();
  assert.deepEqual(await propose(), move);
  await step('accept', move);
  await shared.answer(match, home.people, 'yes');
  const again = await step('accept', move);
  assert.deepEqual([again.status, again.body.homeYesCount], [200, 2]);
  await assertRefused(step('reject', move), 409, 'move_changed');
});

test('a crossing proposal must have seen the first, and two alike are agreement', async () => {
  const { home, away, later, ask, propose } = await scene();
  const { version } = await propose();
  const startAt = plus(later, HOUR);
  await assertRefused(ask({ startAt, version: 0 }, away), 409, 'move_changed');
  assert.equal((await propose({ startAt, version }, away)).byTeamId, away.id);
  assert.deepEqual(await unread(away.captain, 'move_proposed'), []);
  assert.equal((await unread(home.captain, 'move_proposed')).length, 1);
  const { body } = await ask({ startAt, version });
  assert.deepEqual([body.startAt, body.move], [startAt, null]);
});

test('a leader of both teams says who proposes, and answers for the other', async () => {
  const { home, away, later, ask, propose, step } = await scene();
  await shared.setRole(away, await shared.join(away, home.captain), 'vice_captain');
  await assertRefused(ask({ startAt: later }), 422, 'pick_team');
  const move = await propose({ startAt: later, teamId: home.id });
  assert.equal((await step('accept', move, home)).body.startAt, later);
});

test('a proposal lapses at the earlier time, and nobody moves after kick-off', async (t) => {
  const app = await serverForTest(t);
  const { away, match, later, ask, propose, step, read } = await scene(app);
  const sooner = await propose({ startAt: minus(match.startAt, DAY) });
  const before = await away.captain.get('/home');
  assert.equal(before.unreadChangesAt, sooner.startAt);
  app.clock.advance(DAY + HOUR);
  assert.equal((await read()).move, null);
  assert.equal((await away.captain.get('/home')).unreadCount, before.unreadCount - 1);
  await assertRefused(step('accept', sooner), 422, 'move_lapsed');

  const move = await propose();
  app.clock.advance(DAY);
  assert.equal((await read()).move, null);
  await assertRefused(step('accept', move), 422, 'match_started');
  await assertRefused(ask({ startAt: later }), 422, 'match_started');
});

test('cancelling the match ends its proposal', async () => {
  const { home, away, path, propose, step } = await scene();
  const move = await propose();
  assert.equal((await home.captain.post(`${path}/cancel`, { reason: 'Rain' })).move, null);
  await assertRefused(step('accept', move), 422, 'match_cancelled');
  assert.deepEqual(await unread(away.captain, 'move_proposed'), []);
});

test('a ground that no longer suits cannot be accepted', async () => {
  const { match, propose, step, read } = await scene();
  const ground = await shared.ground({ sports: ['badminton'] });
  const move = await propose({ groundId: ground.id });
  await ground.owner.patch(`/grounds/${ground.id}`, { sports: ['futsal'] });
  assert.equal((await step('accept', move)).status, 422);
  assert.equal((await read()).locationText, match.locationText);
});

test('a few proposals a day are mailed, and the move is mailed to both squads', async (t) => {
  const gateway = await startMailServer();
  t.after(gateway.close);
  const app = await serverForTest(t, gateway.env);
  const { later, propose, step } = await scene(app);
  const mailed = (words) => gateway.received.filter(({ raw }) => words.test(raw)).length;
  let move;
  for (let count = 1; count <= 10; count += 1) {
    move = await propose({ startAt: plus(later, count * HOUR) });
    await app.sendMail();
  }
  assert.equal(mailed(/asks to move/), MAILED_PROPOSALS_A_DAY);
  await step('accept', move);
  await app.sendMail();
  assert.equal(mailed(/has moved/), 3);
});
