import { screen, waitFor } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { handleBackground } from '../src/background';
import { Notifier } from '../src/services/notifier';
import { clearToken, readToken, saveToken } from '../src/services/tokenStore';
import { openApp, quiet, see } from './support/app';
import { lockKeychain } from './support/device';
import { resetNetwork, sent, timeOut } from './support/network';
import { advanceClock, world } from './support/server';
import { signOut } from './support/steps';
import { tray } from './support/tray';
import { isWaking, wake } from './support/waking';

handleBackground();

const bodies = () => tray.shown().map(({ body }) => body);
const expectTray = (...patterns) =>
  expect(bodies()).toEqual(patterns.map((p) => expect.stringMatching(p)));

/** A player whose closed app has just been woken, and has asked "Can you play?". */
async function asked(fields) {
  const team = await world.team({ name: 'Kings', size: 2 });
  const [captain, player] = team.people;
  const [welcome] = (await player.get('/notifications')).items;
  await player.post(`/notifications/${welcome.id}/read`);
  const match = await world.ownMatch(team, fields);
  await saveToken(player.token);
  await Notifier.register();
  await wake();
  const path = `/matches/${match.id}`;
  const stored = async () => (await player.get(path)).myAnswer?.state;
  return { team, captain, player, match, path, stored, question: tray.shown()[0] };
}

test('news shows once, in the server’s zone, and reminders follow a move and a cancellation', async () => {
  const { captain, path, question } = await asked();
  expectTray(/^Can you play\? Kings, .* 07:00/);
  expect(question.android.actions.map(({ title }) => title)).toEqual(['Yes', 'No']);
  expect(tray.categoryOf(question).actions.map(({ id }) => id)).toEqual(['yes', 'no']);
  await Notifier.clear();
  await wake();
  expectTray();

  const startAt = world.at(3, '09:00');
  await captain.post(`${path}/move`, { startAt });
  await wake();
  const [{ trigger }] = tray.scheduled();
  expect(Math.abs(Date.parse(startAt) - 3 * HOUR - trigger.timestamp)).toBeLessThan(MINUTE);
  await captain.post(`${path}/cancel`, { reason: 'Rain' });
  await wake();
  expectTray(/Rain/);
  expect([tray.scheduled(), tray.shown()[0].android.actions]).toEqual([[], undefined]);
});

test('a No is saved, says so, and takes the reminder with it', async () => {
  const { question, stored } = await asked();
  expect(tray.scheduled()).toHaveLength(1);
  await tray.pressButton(question, 'no');
  expectTray(/^You said No for .* 07:00/);
  expect([await stored(), tray.scheduled()]).toEqual(['no', []]);
});

test('a Yes to a full match says that it waits', async () => {
  const { team, captain, match, question } = await asked({ maxPlayers: 5 });
  for (let place = 0; place < 5; place++) {
    await world.answer(match, [captain], 'yes', { userId: (await world.name(team)).id });
  }
  await tray.pressButton(question, 'yes');
  expectTray(/waiting list/);
});

test('a Yes to a time that has changed is refused, and the new time is asked', async () => {
  const { captain, path, question, stored } = await asked();
  await captain.post(`${path}/move`, { startAt: world.at(3, '09:00') });
  await tray.pressButton(question, 'yes');
  expectTray(/^Your Yes for .* 07:00 was not saved/, /09:00/);
  expect(await stored()).toBeUndefined();
  await tray.pressButton(tray.shown()[1], 'yes');
  expect(await stored()).toBe('yes');
});

test('a locked keychain or a dead network loses nothing, and the buttons come back', async () => {
  const { path, question, stored } = await asked();
  const unlock = lockKeychain();
  await wake();
  await tray.pressButton(question, 'yes');
  unlock();
  expectTray(/did not get through/);
  expect(tray.scheduled()).toHaveLength(1);

  timeOut(`PUT ${path}/availability`);
  await tray.pressButton(tray.shown()[0], 'yes');
  expectTray(/did not get through/);
  expect(await stored()).toBeUndefined();
  resetNetwork();
  await tray.pressButton(tray.shown()[0], 'yes');
  expectTray(/^You said Yes/);
  expect(await stored()).toBe('yes');
});

test('a button never answers for another account, and an ended session empties the tray', async () => {
  const { captain, question } = await asked();
  await saveToken(captain.token);
  await tray.pressButton(question, 'yes');
  expect(bodies()[0]).toMatch(/signed out/);
  expect(JSON.stringify(sent)).not.toMatch(/availability/);
  await captain.post('/auth/sign-out');
  await wake();
  expect([tray.shown(), tray.scheduled()]).toEqual([[], []]);
});

test('nothing shows for someone who signs out during the fetch', async () => {
  const { team } = await asked();
  await world.ownMatch(team, { startAt: world.at(4, '07:00') });
  await Notifier.reset();
  const waking = wake();
  await new Promise(setImmediate);
  await clearToken();
  await waking;
  expect([tray.shown(), tray.scheduled()]).toEqual([[], []]);
});

test('a muted switch shows nothing, then or later, and a pile of news is summed up', async () => {
  const { team, player } = await asked();
  const schedule = (days) => world.ownMatch(team, { startAt: world.at(days, '18:00') });
  await Notifier.clear();
  await player.patch('/me/notifications', { matches: false });
  await schedule(3);
  await wake();
  expect(tray.scheduled()).toEqual([]);
  await player.patch('/me/notifications', { matches: true });
  await wake();
  expectTray();

  for (let days = 4; days < 10; days++) await schedule(days);
  await wake();
  expectTray(/^2 more/, ...Array(4).fill(/^Can you play/));
});

test('what the open app showed is not shown again, and sign-out ends the waking', async () => {
  const team = await world.team({ size: 2 });
  await Notifier.register();
  await world.ownMatch(team);
  await openApp({ as: team.people[1], at: 'settings' });
  await see('Sign out');
  await quiet();
  await world.ownMatch(team, { startAt: world.at(4, '18:00') });
  await see(/^Can you play.*18:00/);
  await wake({ running: true });
  screen.unmount();
  await wake();
  expectTray();

  await openApp({ at: 'settings' });
  await signOut();
  await waitFor(() => expect(isWaking()).toBe(false));
});

test('the token is renewed without the app being opened', async () => {
  const { player } = await asked();
  await advanceClock(20 * DAY);
  await wake();
  expect(await readToken()).toMatch(/^ey/);
  expect(await readToken()).not.toBe(player.token);
});
