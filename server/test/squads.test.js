import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, plus } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

/** A ready side whose whole team has said yes, the captain first. `waiting()` gives places in the team. */
async function overbooked(size, maxPlayers) {
  const team = await app.team({ size });
  const match = await app.ownMatch(team, { maxPlayers });
  const at = (path = '') => `/matches/${match.id}${path}`;
  await app.answer(match, team.people, 'yes');
  await team.captain.post(at('/ready'));
  const indexOf = ({ userId }) => team.people.findIndex(({ id }) => id === userId);
  const waiting = async () =>
    (await team.captain.get(at())).availability
      .filter((each) => each.waiting)
      .map(indexOf)
      .sort((a, b) => a - b);
  const told = async (type) =>
    (await app.db('notices').where({ type, matchId: match.id })).map(indexOf).sort((a, b) => a - b);
  return { ...team, match, at, waiting, told };
}

test('of 12 for 10 places, the first who waited gets the one that frees, and ready stays', async () => {
  const { people, match, waiting, told } = await overbooked(12, 10);
  assert.deepEqual(await waiting(), [10, 11]);
  await app.answer(match, [people[2], people[10]], 'yes', { note: 'Late' });
  assert.deepEqual(await waiting(), [10, 11]);
  assert.equal((await people[10].get('/home')).matches[0].myAnswer.waiting, true);

  assert.equal((await app.answer(match, [people[3]], 'no')).homeReady, true);
  assert.deepEqual([await waiting(), await told('place_won')], [[11], [10]]);
  assert.equal((await app.answer(match, [people[3]], 'yes')).myAnswer.waiting, true);
});

for (const [path, free] of Object.entries({
  'a maybe': ({ match }, person) => app.answer(match, [person], 'maybe'),
  'a leader’s no': ({ match, captain }, { id }) =>
    app.answer(match, [captain], 'no', { userId: id }),
  leaving: ({ id }, person) => person.delete(`/teams/${id}/members/${person.id}`),
  removal: ({ id, captain }, person) => captain.delete(`/teams/${id}/members/${person.id}`),
  'a deleted account': (_, person) => person.delete('/me'),
})) {
  test(`a place freed by ${path} goes to the first who waited`, async () => {
    const side = await overbooked(7, 5);
    await free(side, side.people[1]);
    assert.deepEqual([await side.waiting(), await side.told('place_won')], [[6], [5]]);
    assert.equal((await side.captain.get(side.at())).homeReady, true);
  });
}

test('leaders are asked to tell a name of a place won or lost, while its yes stands', async () => {
  const side = await overbooked(5, 5);
  const { captain, people, match, at } = side;
  const hari = await app.name(side, 'Hari');
  await app.setRole(side, people[1], 'vice_captain');
  const unread = async (leader) =>
    (await app.notices(leader))
      .filter(({ type, readAt }) => type.startsWith('name_place') && !readAt)
      .map(({ type, params }) => `${type} ${params.player}`);
  await app.answer(match, [captain], 'yes', { userId: hari.id });
  await captain.patch(at('/squad'), { maxPlayers: 6 });
  await captain.patch(at('/squad'), { maxPlayers: 5 });
  assert.deepEqual(await unread(people[1]), ['name_place_lost Hari']);

  await app.answer(match, [people[2]], 'no');
  assert.deepEqual(await unread(captain), ['name_place_won Hari']);
  assert.deepEqual(await side.told('yes_dropped'), [0, 1]);
  await app.answer(match, [captain], 'no', { userId: hari.id });
  assert.deepEqual(await unread(captain), []);
});

test('changing the cap moves people in order and tells them, never below the minimum', async () => {
  const { captain, at, waiting, told } = await overbooked(8, 7);
  await assertRefused(
    captain.call('PATCH', at('/squad'), { maxPlayers: 4 }),
    422,
    'too_few_places',
  );
  await captain.patch(at('/squad'), { maxPlayers: 5 });
  assert.deepEqual(
    [await waiting(), await told('place_lost')],
    [
      [5, 6, 7],
      [5, 6],
    ],
  );
  await captain.patch(at('/squad'), { maxPlayers: null });
  assert.deepEqual(
    [await waiting(), await told('place_won'), await told('place_lost')],
    [[], [5, 6, 7], []],
  );
});

test('after a new time, a place is kept by confirming within a day', async () => {
  const { captain, people, match, at, waiting, told } = await overbooked(7, 5);
  await captain.post(at('/move'), { startAt: plus(match.startAt, 2 * DAY) });
  await app.answer(
    match,
    [0, 2, 3, 5, 6, 4].map((index) => people[index]),
    'yes',
  );
  assert.deepEqual([await waiting(), await told('place_lost')], [[6], [6]]);
  app.clock.advance(DAY + HOUR);
  await app.answer(match, [people[1]], 'yes');
  assert.deepEqual(await waiting(), [1, 6]);
});

test('shares cover the fee, and a leader ticks who has paid, after the match too', async () => {
  const { captain, people, match, at } = await overbooked(7, 6);
  const tick = ({ id }) => captain.call('PUT', at(`/payments/${id}`), { paid: true });
  await assertRefused(
    captain.call('PATCH', at('/squad'), { fee: '10.005' }),
    422,
    'price_too_fine',
  );
  app.clock.freeze(plus(match.startAt, DAY));
  await captain.patch(at('/squad'), { fee: '2000' });
  await assertRefused(tick(people[6]), 422, 'has_no_place');
  await tick(people[1]);
  const { squads, myAnswer } = await people[1].get(at());
  assert.deepEqual([squads[0].share, squads[0].currency, myAnswer.paid], ['333.34', 'NPR', true]);
});

test('the other side sees no cap, fee, message, waiting list or payment', async () => {
  const [home, away] = [await app.team({ size: 6 }), await app.team()];
  const match = await app.match(home, away);
  const at = (path = '') => `/matches/${match.id}${path}`;
  await app.answer(match, home.people, 'yes');
  const before = await away.captain.get(at());
  await home.captain.patch(at('/squad'), { maxPlayers: 5, fee: '900', message: 'Press high' });
  await home.captain.put(at(`/payments/${home.captain.id}`), { paid: true });
  assert.deepEqual(await away.captain.get(at()), before);
  const tick = away.captain.call('PUT', at(`/payments/${home.captain.id}`), { paid: false });
  await assertRefused(tick, 422, 'has_no_place');

  await home.captain.delete('/me');
  assert.equal((await home.people[1].get(at())).squads[0].message, null);
});

test('a leader answers for their own side only, and the player is told and can change it', async () => {
  const [home, away] = [await app.team({ size: 3 }), await app.team()];
  const [captain, player, both] = home.people;
  await app.join(away, both);
  const match = await app.match(home, away);
  const answerFor = (actor, { id: userId }, more) =>
    actor.call('PUT', `/matches/${match.id}/availability`, { state: 'yes', userId, ...more });
  await app.answer(match, [both], 'yes', { teamId: away.id });
  await app.answer(match, [player], 'maybe', { note: 'Depends on work' });
  await assertRefused(answerFor(player, captain), 403, 'not_leader');
  await assertRefused(answerFor(away.captain, player), 404, 'not_on_roster');
  await assertRefused(answerFor(captain, both), 409, 'plays_for_other_side');
  await assertRefused(answerFor(captain, player, { note: 'Owes me' }), 422, 'note_is_own');

  for (const state of ['no', 'yes', 'no', 'yes']) await answerFor(captain, player, { state });
  const { myAnswer } = await player.get(`/matches/${match.id}`);
  assert.deepEqual(
    [myAnswer.state, myAnswer.setBy, myAnswer.note],
    ['yes', captain.id, 'Depends on work'],
  );
  const told = await app.notices(player, 'answer_set');
  assert.deepEqual(
    told.map(({ params }) => params.state),
    ['yes'],
  );
  assert.equal((await app.answer(match, [player], 'no')).myAnswer.setBy, null);
});
