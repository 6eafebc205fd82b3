import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Notifier } from '../src/services/notifier';
import { fill, openApp, quiet, restartApp, see, tap } from './support/app';
import { rivals, send } from './support/chat';
import { everythingStored } from './support/device';
import { goOffline, goOnline } from './support/network';
import { world } from './support/server';
import { tray } from './support/tray';

afterEach(() => focusManager.setFocused(undefined));

const button = (name) => screen.findByRole('button', { name });
const untilStored = (text) => waitFor(async () => expect(await everythingStored()).toContain(text));
const untilWiped = (text) =>
  waitFor(async () => expect(await everythingStored()).not.toContain(text));

test('a message pops up, counts on Home and in the list, and is read by opening it', async () => {
  const { kings, bulls, say } = await rivals();
  await openApp({ as: kings.captain });
  await button('Chat');
  await say(bulls.captain, 'Bring bibs');
  await button('Om: Bring bibs');
  await tap('Chat, 1');
  await tap('1 unread');
  await see('Om · Bulls');
  await see('Today');
  await waitFor(async () => expect((await kings.captain.get('/home')).unreadChatCount).toBe(0));
  await tap('Back');
  await button('Om: Bring bibs');
  await see('As Kings');
  await waitFor(() => expect(screen.queryByLabelText('1 unread')).toBeNull());
});

test('a pop-up opens its conversation, where later messages do not pop up', async () => {
  const { kings, bulls, say } = await rivals();
  await openApp({ as: kings.captain });
  await button('Chat');
  await say(bulls.captain, 'Bring bibs');
  await tap('Om: Bring bibs');
  await see('Om · Bulls');
  await say(bulls.captain, 'And a ball');
  await see('And a ball');
  expect(screen.queryByText('Om: And a ball')).toBeNull();
});

test('in the background a message goes to the tray and stays unread', async () => {
  const { kings, bulls, say, at } = await rivals();
  await Notifier.register();
  await openApp({ as: kings.captain, at });
  await see('No messages yet');
  focusManager.setFocused(false);
  await say(bulls.captain, 'Bring bibs');
  await see('Bring bibs');
  await waitFor(() => expect(tray.shown().map(({ body }) => body)).toEqual(['Om: Bring bibs']));
  expect((await kings.captain.get('/home')).unreadChatCount).toBe(1);
  focusManager.setFocused(true);
  await waitFor(() => expect(tray.shown()).toEqual([]));
});

test('with chat muted, a message counts but does not pop up', async () => {
  const { kings, bulls, say } = await rivals();
  await kings.captain.patch('/me/notifications', { chat: false });
  await openApp({ as: kings.captain });
  await button('Chat');
  await say(bulls.captain, 'Bring bibs');
  await button('Chat, 1');
  expect(screen.queryByText('Om: Bring bibs')).toBeNull();
});

test('a leader demoted with the chat open loses it, from the phone too', async () => {
  const { kings, bulls, say, at } = await rivals();
  const vice = kings.people[1];
  await world.setRole(kings, vice, 'vice_captain');
  await say(bulls.captain, 'Our secret plan');
  await openApp({ as: vice, at: 'chat' });
  await tap(/Our secret plan/);
  await fill('Message', 'A secret reply');
  await untilStored('Our secret plan');

  await world.setRole(kings, vice, 'player');
  await see('No access');
  await say(bulls.captain, 'A later secret');
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  await untilWiped('secret');
  await tap('Back');
  await see('No conversations');

  goOffline();
  await restartApp({ at });
  await see('Not loaded yet');
});

test('a conversation lost while it was closed leaves the phone with the list', async () => {
  const { kings, bulls, say } = await rivals();
  const vice = kings.people[1];
  await world.setRole(kings, vice, 'vice_captain');
  await say(bulls.captain, 'Our secret plan', 'Agreed?');
  await openApp({ as: vice, at: 'chat' });
  await tap(/Agreed/);
  await untilStored('Our secret plan');
  await tap('Back');
  await world.setRole(kings, vice, 'player');
  await see('No conversations');
  await untilWiped('secret');
});

test('a deleted person’s messages are erased on screen and in storage', async () => {
  const { kings, bulls, say } = await rivals();
  await openApp({ as: kings.captain, at: 'chat' });
  await tap(/^Bulls/);
  await see('No messages yet');
  await say(bulls.captain, 'My secret number');
  await untilStored('My secret number');
  await bulls.captain.delete('/me');
  await restartApp({ at: 'chat' });
  await tap(/^Bulls/);
  await see('Message erased');
  await see('A former player · Bulls');
  await untilWiped('secret');
});

test('a conversation says why it has become read-only', async () => {
  const { kings, bulls, challenge, at } = await rivals();
  await openApp({ as: kings.captain, at });
  await send('Saturday?');
  await see(/Sent$/);
  await bulls.captain.post(`/challenges/${challenge.id}/reject`, { version: challenge.version });
  await see(/no open challenge or recent match/);
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  await see('Saturday?');
});

test('leaders reach chat from both teams, the challenge and the match', async () => {
  const { kings, bulls, challenge } = await rivals();
  const { version, id } = challenge;
  const { matchId } = await bulls.captain.post(`/challenges/${id}/accept`, { version });
  await openApp({ as: kings.captain, at: `teams/${kings.id}` });
  await tap('Leaders’ chat');
  await see('Only your captain and vice-captains can read this.');
  for (const [at, way] of [
    [`teams/${bulls.id}`, 'Chat as Kings'],
    [`challenges/${id}`, 'Chat with their leaders'],
    [`matches/${matchId}`, 'Chat with their leaders'],
  ]) {
    await restartApp({ at });
    await tap(way);
    await see('As Kings');
  }
});

test('a draft stays in sight while the conversation is read-only, and can be sent after', async () => {
  const { kings, bulls, challenge, at, stored } = await rivals();
  await openApp({ as: bulls.captain, at });
  await fill('Message', 'Sunday instead?');
  await kings.captain.post(`/challenges/${challenge.id}/cancel`, { version: challenge.version });
  await see('Read-only. Your draft is kept.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sunday instead?');
  expect(await button('Send')).toBeDisabled();
  await world.challenge(kings, bulls);
  await tap('Send');
  await waitFor(async () => expect(await stored()).toEqual(['Sunday instead?']));
});

test('a message that arrives while the reader is scrolled up stays unread until they return', async () => {
  const { kings, bulls, say, at } = await rivals();
  const unread = async () => (await kings.captain.get('/home')).unreadChatCount;
  const scrollTo = (y) =>
    fireEvent.scroll(screen.getByLabelText('Messages'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });
  await say(bulls.captain, 'Bring bibs');
  await openApp({ as: kings.captain, at });
  await waitFor(async () => expect(await unread()).toBe(0));
  scrollTo(400);
  await say(bulls.captain, 'And a ball');
  await button('1 new message');
  await quiet();
  expect(await unread()).toBe(1);
  scrollTo(0);
  await waitFor(async () => expect(await unread()).toBe(0));
});

test.each(['open', 'closed'])(
  'a deletion erases messages live from a chat that is %s',
  async (state) => {
    const { kings, bulls, say, at } = await rivals();
    await say(bulls.captain, 'My secret number');
    await openApp({ as: kings.captain, at });
    await see('My secret number');
    await untilStored('My secret number');
    if (state === 'closed') await tap('Back');
    await bulls.captain.delete('/me');
    if (state === 'open') await see('Message erased');
    await untilWiped('secret');
  },
);

test.each(['online', 'offline'])(
  'a leader demoted while %s on Home keeps no message',
  async (state) => {
    const { kings, bulls, say, at } = await rivals();
    const vice = kings.people[1];
    await world.setRole(kings, vice, 'vice_captain');
    await say(bulls.captain, 'Our secret plan');
    await openApp({ as: vice, at });
    await fill('Message', 'A secret reply');
    await untilStored('Our secret plan');
    if (state === 'offline') goOffline();
    await restartApp({ at: '' });
    await world.setRole(kings, vice, 'player');
    goOnline();
    await untilWiped('secret');
  },
);
