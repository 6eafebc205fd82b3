import notifee from '@notifee/react-native';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { notices as sentences } from '#rules/locales/en/notices.js';
import { NOTICE_TYPES } from '#rules/notices.js';
import { lookOf } from '../src/features/notices/looks';
import { useAskForNotifications } from '../src/features/notices/permission';
import { Notifier } from '../src/services/notifier';
import { list, openApp, quiet, restartApp, see, tap } from './support/app';
import { breakRoute } from './support/network';
import { world } from './support/server';
import { sockets } from './support/sockets';
import { signOut } from './support/steps';
import { tray } from './support/tray';

afterEach(() => {
  focusManager.setFocused(undefined);
  Platform.OS = 'ios';
});

const button = (name) => screen.findByRole('button', { name });
const unreadCards = () => screen.queryAllByRole('button', { name: /^New: / });
const unreadOnServer = async (person) => (await person.get('/home')).unreadCount;

async function ask(team, displayName = 'Dipak') {
  const person = await world.user({ displayName });
  await person.post('/teams/join', { username: team.username });
  return `${displayName} asked to join ${team.name}`;
}

async function openLive(as, at) {
  await openApp({ as, at });
  await waitFor(() => expect(sockets.at(-1).connected).toBe(true));
  await screen.findAllByRole('heading');
}

async function leaveInBackground(as) {
  await Notifier.register();
  await openLive(as);
  await button(/^Notifications/);
  focusManager.setFocused(false);
}

async function inTray(body) {
  await waitFor(() => expect(tray.shown().map((shown) => shown.body)).toContainEqual(body));
  return tray.shown().at(-1);
}

test('a request pops up, counts on the bell, and opens the requests', async () => {
  const team = await world.team();
  await openLive(team.captain);
  await button('Notifications');
  const sentence = await ask(team);
  await button('Notifications, 1');
  await tap(sentence);
  await button('Approve Dipak');
  await waitFor(async () => expect(await unreadOnServer(team.captain)).toBe(0));
  expect([tray.prompts, tray.shown()]).toEqual([0, []]);
});

test('a request pops up on its team’s page, and opens the requests each time', async () => {
  const team = await world.team();
  await openLive(team.captain, `teams/${team.id}?tab=requests`);
  await tap('Roster', 'tab');
  await tap(await ask(team));
  await button('Approve Dipak');
});

test('the inbox keeps a pop-up away only while its newest rows are in view', async () => {
  const team = await world.team();
  await openLive(team.captain, 'notifications');
  await see('Nothing yet');
  const first = await ask(team);
  await button(new RegExp(`^New: ${first}`));
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();

  list().props.onScroll({ nativeEvent: { contentOffset: { y: 900 } } });
  await ask(team, 'Hema');
  expect(await button('Dismiss')).toBeOnTheScreen();
});

test('the inbox grows live, and a notice opens its subject and is then read', async () => {
  const [from, to] = [await world.team(), await world.team()];
  await openLive(to.captain, 'notifications');
  await see('Nothing yet');
  await world.challenge(from, to);
  await tap(new RegExp(`^New: ${from.name} challenged`));
  await button('Accept');
  await tap('Back');
  await button(new RegExp(`^${from.name} challenged .*Just now$`));
  expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();
});

test('marking all as read is undone when it fails, and Retry finishes it', async () => {
  const team = await world.team();
  await ask(team);
  const sentence = await ask(team, 'Hema');
  await openLive(team.captain, 'notifications');
  await see(sentence);
  const mend = breakRoute('POST /notifications/read');
  await tap('Mark all as read');
  await see('Retry');
  expect(unreadCards()).toHaveLength(2);
  mend();
  await tap('Retry');
  await waitFor(() => expect(unreadCards()).toEqual([]));
  await waitFor(async () => expect(await unreadOnServer(team.captain)).toBe(0));
});

test('refused alerts leave the inbox whole, and point to the settings', async () => {
  const team = await world.team();
  tray.allows = false;
  await openLive(team.captain, 'notifications');
  await tap('Turn on alerts');
  await button('Open settings');
  expect(await see(await ask(team))).toBeOnTheScreen();
});

test('the offer goes once alerts are on', async () => {
  await openLive(await world.user(), 'notifications');
  await tap('Turn on alerts');
  await waitFor(() => expect(screen.queryByText('Turn on alerts')).toBeNull());
  expect(await Notifier.permission()).toBe('on');
});

test('permission is asked once, whatever the answer', async () => {
  tray.allows = false;
  const client = new QueryClient();
  const wrapper = ({ children }) => createElement(QueryClientProvider, { client }, children);
  const { result } = renderHook(useAskForNotifications, { wrapper });
  await result.current();
  await result.current();
  expect(tray.prompts).toBe(1);
  client.clear();
});

test.each(['foreground', 'background'])('a %s press opens the subject', async (where) => {
  const team = await world.team();
  await leaveInBackground(team.captain);
  const shown = await inTray(await ask(team));
  await tray.press(shown, where);
  await button('Approve Dipak');
  expect(tray.shown()).toEqual([]);
});

test('on Android names stay text, and a press that starts the app opens the subject', async () => {
  const team = await world.team({ name: '<b>Kings & Co' });
  await leaveInBackground(team.captain);
  Platform.OS = 'android';
  await ask(team);
  const notification = await inTray('Dipak asked to join &lt;b>Kings &amp; Co');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  await restartApp();
  expect(await button('Approve Dipak')).toBeOnTheScreen();
});

test('a change of mind replaces the notification without a sound', async () => {
  const home = await world.team({ sport: 'badminton' });
  const away = await world.team({ sport: 'badminton' });
  const match = await world.match(home, away);
  await world.answer(match, [away.captain], 'yes');
  const ready = `/matches/${match.id}/ready`;
  await leaveInBackground(home.captain);
  await away.captain.post(ready, {});
  const first = await inTray(`${away.name} is ready to play ${home.name}`);
  await away.captain.delete(ready);
  const second = await inTray(`${away.name} is no longer ready to play ${home.name}`);
  expect(tray.shown()).toEqual([second]);
  const sounds = (shown) => [shown.ios.sound, tray.channelOf(shown).sound];
  expect([...sounds(first), ...sounds(second)]).toEqual([
    'default',
    'default',
    undefined,
    undefined,
  ]);
});

test('sign-out clears the tray, and the next account ignores an old press', async () => {
  const team = await world.team();
  await leaveInBackground(team.captain);
  const shown = await inTray(await ask(team));
  await tap('Settings');
  await signOut();
  await waitFor(() => expect(tray.shown()).toEqual([]));
  await tray.press(shown, 'background');
  screen.unmount();
  await openLive(await world.user());
  await tap('Notifications');
  await see('Nothing yet');
  expect(screen.queryByText(team.name, { includeHiddenElements: true })).toBeNull();
});

test('every type of notice has a sentence and a look of its own', () => {
  const plain = lookOf('from_a_newer_server').icon;
  const isBare = (type) => !sentences[type] || lookOf(type).icon === plain;
  expect(Object.keys(NOTICE_TYPES).filter(isBare)).toEqual([]);
});

test('a muted kind of notice reaches the inbox, with no pop-up and no alert', async () => {
  const team = await world.team();
  await team.captain.patch('/me/notifications', { teams: false });
  await leaveInBackground(team.captain);
  await ask(team, 'Hema');
  await button('Notifications, 1');
  await quiet();
  expect(tray.shown()).toEqual([]);

  focusManager.setFocused(true);
  const sentence = await ask(team, 'Gita');
  await button('Notifications, 2');
  expect(screen.queryByText(sentence)).toBeNull();
});
