import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { DAY, HOUR, plus } from '#rules/time.js';
import { withTaps } from '../src/features/matches/taps';
import { openApp, quiet, see, tap } from './support/app';
import { breakRoute, goOffline, holdReply, loseReply, sent } from './support/network';
import { fixture } from './support/scenes';
import { advanceClock, now, world } from './support/server';
import { cutSocket } from './support/sockets';

const NAMES = ['Asha', 'Bikash', 'Chandra', 'Deepa', 'Hema', 'Gopal'];
const radio = (name) => screen.getByRole('radio', { name });
const shown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const writes = () => sent.filter(({ route }) => route.startsWith('PUT /matches'));

/** A captain, a `player`, and six who are only a name, of whom the first `yeses` have said yes. */
async function saturday({ yeses = 0, ...fields } = {}) {
  const team = await world.team({ size: 2 });
  const match = await world.ownMatch(team, fields);
  const [captain, player] = team.people;
  const names = [];
  for (const name of NAMES) names.push(await world.name(team, name));
  const set = ({ id }, state) => world.answer(match, [captain], state, { userId: id });
  for (const name of names.slice(0, yeses)) await set(name, 'yes');
  const at = `matches/${match.id}`;
  const rowOf = async ({ id }) =>
    (await captain.get(`/${at}`)).availability.find(({ userId }) => userId === id);
  return { team, captain, player, names, match, at, set, rowOf };
}

test('a leader’s answers show at once, with the queue and the share, each row with its own standing', async () => {
  const scene = await saturday({ yeses: 4, maxPlayers: 5, fee: '1500' });
  await openApp({ as: scene.captain, at: scene.at });
  await see('NPR 375 each so far');
  const held = holdReply(`PUT /${scene.at}/availability`);
  await tap('Yes for Hema', 'radio');
  await tap('Yes for Gopal', 'radio');
  shown('6 available');
  shown('NPR 300 each');
  shown('Sending… · Set by you');
  shown('Sending… · 1st in line · Set by you');
  shown('Answer needed');

  (await held)();
  await see('Saved · 1st in line · Set by you');
  expect(await scene.rowOf(scene.names[5])).toMatchObject({ state: 'yes', waiting: true });
});

test('a row that was not sent says so, and one whose reply was lost turns out saved', async () => {
  const { captain, names, at, rowOf } = await saturday();
  await openApp({ as: captain, at });
  const mend = breakRoute(`PUT /${at}/availability`);
  await tap('Yes for Asha', 'radio');
  await see('Not sent · Retry');
  expect(radio('Yes for Asha')).not.toBeChecked();
  shown('0 of 5 available');
  mend();

  loseReply(`PUT /${at}/availability`);
  await tap('No for Bikash', 'radio');
  await see('Saved · Set by you');
  await tap('Not sent. Retry for Asha');
  await waitFor(async () => expect((await rowOf(names[0])).state).toBe('yes'));
  await quiet();
  goOffline();
  expect(radio('Yes for Deepa')).toBeDisabled();
});

test('an answer for someone who has just left is taken off the screen', async () => {
  const { team, captain, names, at } = await saturday();
  cutSocket();
  await openApp({ as: captain, at });
  await see('Asha');
  await captain.delete(`/teams/${team.id}/members/${names[0].id}`);
  await tap('Yes for Asha', 'radio');
  await waitFor(() => expect(screen.queryByText('Asha')).toBeNull());
  shown('0 of 5 available');
});

test('a leader is asked before an answer that costs the team its ready, and only then', async () => {
  const { captain, at } = await saturday({ yeses: 6, maxPlayers: 5 });
  await captain.post(`/${at}/ready`, {});
  await openApp({ as: captain, at });
  await tap('No for Asha', 'radio');
  shown('Marked ready');
  expect(screen.queryByText(/in line/)).toBeNull();

  await tap('Maybe for Bikash', 'radio');
  await see('Without Bikash it has 4 of 5.');
  await tap('Keep their yes');
  await quiet();
  expect(writes()).toHaveLength(1);
  await tap('Maybe for Bikash', 'radio');
  await tap('Change anyway');
  await see('Ready was cleared');
});

test('a player sees who answered for them, their turn in line, and then their share', async () => {
  const scene = await saturday({ yeses: 6, maxPlayers: 5, fee: '1001' });
  const { captain, player, names, at, set } = scene;
  await set(player, 'yes');
  await openApp({ as: player, at });
  await see('You are 2nd in line');
  shown(`${captain.displayName} answered for you. You can change it.`);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  await tap('Yes', 'radio');
  expect(screen.queryByText(/answered for you/)).toBeNull();
  shown('You are 2nd in line');

  for (const name of names.slice(0, 2)) await set(name, 'no');
  await see('Your share is NPR 200.20');
  await captain.put(`/${at}/payments/${player.id}`, { paid: true });
  await see('You have paid your share');
});

test('a leader ticks who has paid before the match and after it, and can play again', async () => {
  const { captain, names, at, rowOf } = await saturday({ yeses: 6, maxPlayers: 5, fee: '1500' });
  await openApp({ as: captain, at });
  await tap('Tick who has paid');
  const held = holdReply(`PUT /${at}/payments/${names[0].id}`);
  await tap('Asha has paid', 'checkbox');
  shown('1 of 5 paid');
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  (await held)();
  await see('Saved · Paid');

  await advanceClock(3 * DAY);
  await tap('Bikash has paid', 'checkbox');
  await see('Full time');
  expect((await rowOf(names[1])).paid).toBe(true);
  expect(screen.queryByText(/score|opponent|^vs/i)).toBeNull();
  expect(screen.getByRole('button', { name: 'Play again' })).toBeOnTheScreen();
});

test('a moved match offers the earlier answer, which keeps its place when confirmed', async () => {
  const { captain, player, names, match, at, set } = await saturday({ maxPlayers: 5 });
  await world.answer(match, [player], 'yes');
  await set(names[5], 'maybe');
  await captain.post(`/${at}/move`, { startAt: plus(match.startAt, HOUR) });
  for (const name of names.slice(0, 5)) await set(name, 'yes');
  await openApp({ as: player, at });
  await see('The time has changed. You had said Yes.');
  shown('Had said Maybe');
  shown(`${captain.displayName} changed the time`);
  const held = holdReply(`PUT /${at}/availability`);
  await tap('Still yes');
  shown('You have a place');
  (await held)();
  await see('Saved');
  shown('You have a place');
});

test('Remind leaves out names, and the shared text has who is in, who waits and the share', async () => {
  const scene = await saturday({ yeses: 5, maxPlayers: 5, fee: '1500' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp({ as: scene.captain, at: scene.at });
  await see('Remind 1 undecided');
  await tap('Yes for Gopal', 'radio');
  await tap('No for Asha', 'radio');
  await tap('Yes for Asha', 'radio');
  await tap('Share');
  await tap('Share…');
  const [{ message }] = share.mock.lastCall;
  expect(message).toContain('NPR 300 each');
  expect(message).toContain(
    'In (5):\n1. Bikash\n2. Chandra\n3. Deepa\n4. Hema\n5. Gopal\nWaiting (1):\n1. Asha',
  );
});

test('the other side’s names are nameless, and not a leader’s to answer for', async () => {
  const { home, away, at } = await fixture();
  await world.name(away, 'Secret Striker');
  await openApp({ as: home.captain, at });
  await tap(away.name, 'tab');
  await see('A player');
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('the optimistic update foretells the server through a long run of taps', async () => {
  const scene = await saturday({ yeses: 6, maxPlayers: 5, fee: '1000' });
  const { team, captain, player, names, at } = scene;
  const people = [captain, player, ...names];
  const pick = (source, fields) => fields.split(' ').map((field) => source[field]);
  const essence = ({ availability, myAnswer, squads, homeYesCount }) => ({
    rows: availability.map((row) => pick(row, 'userId state turn waiting paid setBy')),
    mine: myAnswer && pick(myAnswer, 'state waiting setBy'),
    squads,
    homeYesCount,
  });
  let match = await captain.get(`/${at}`);
  for (let step = 0; step < 60; step++) {
    if (step === 30) match = await captain.post(`/${at}/move`, { startAt: world.at(3, '07:00') });
    const { id } = people[(step * 3) % people.length];
    const state = ['yes', 'yes', 'no', 'yes', 'yes', 'yes', 'maybe'][step % 7];
    const answer = { teamId: team.id, state, ...(id !== captain.id && { userId: id }) };
    const taps = [{ kind: 'answer', ...answer, note: null, at: now() }];
    const foretold = withTaps(match, taps, captain.id);
    match = await captain.put(`/${at}/availability`, answer);
    expect(essence(foretold)).toEqual(essence(match));
    expect(essence(withTaps(match, taps, captain.id))).toEqual(essence(match));
  }
});
