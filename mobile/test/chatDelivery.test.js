import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_LENGTH, PAGE_SIZE } from '#rules/limits.js';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { rivals, send, shown } from './support/chat';
import { cutSocket, sockets } from './support/sockets';

const LINES = /^Line \d+$/;
const lines = (...numbers) => numbers.map((number) => `Line ${number}`);
const sendButton = () => screen.getByRole('button', { name: 'Send' });

async function openChat() {
  const scene = await rivals();
  await openApp({ as: scene.kings.captain, at: scene.at });
  await see('No messages yet');
  return scene;
}

/** Takes the server's events away from the app. Gives them, and a way to hand one over. */
function interceptEvents() {
  const socket = sockets.at(-1);
  const [deliver] = socket.listenersAny();
  const messages = [];
  socket.offAny().onAny((event, payload) => event === 'message:new' && messages.push(payload));
  return { messages, deliver: (message) => deliver('message:new', message) };
}

/** The next send fails. With `arrives`, the server has stored it all the same. */
function failNextSend({ arrives }) {
  const socket = sockets.at(-1);
  const original = socket.emitWithAck;
  socket.emitWithAck = async (event, payload) => {
    if (event !== 'message:send') return original.call(socket, event, payload);
    delete socket.emitWithAck;
    if (arrives) await socket.emitWithAck(event, payload);
    throw new Error('No acknowledgement');
  };
}

test('a message shows at once, and then as sent', async () => {
  const { stored } = await openChat();
  await fill('Message', '  Line 1 ');
  await waitFor(() => expect(sendButton()).toBeEnabled());
  fireEvent.press(sendButton());
  expect(screen.getByText('Sending…')).toBeTruthy();
  await see(/Sent$/);
  expect([shown(LINES), await stored()]).toEqual([lines(1), lines(1)]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('what was sent during a drop shows once and in order after it', async () => {
  const { bulls, say } = await openChat();
  await say(bulls.captain, 'Line 1');
  await see('Line 1');
  const mend = cutSocket();
  await see(/once reconnected/);
  await say(bulls.captain, 'Line 2', 'Line 3');
  mend();
  await see('Line 3');
  await say(bulls.captain, 'Line 4');
  await see('Line 4');
  expect(shown(LINES)).toEqual(lines(1, 2, 3, 4));
});

test('events that are repeated, late or missing still give each message in order', async () => {
  const { bulls, say } = await openChat();
  const { messages, deliver } = interceptEvents();
  await say(bulls.captain, ...lines(1, 2, 3, 4));
  await waitFor(() => expect(messages).toHaveLength(4));
  for (const index of [3, 0, 3, 0]) deliver(messages[index]);
  await see('Line 2');
  deliver(messages[2]);
  await waitFor(() => expect(shown(LINES)).toEqual(lines(1, 2, 3, 4)));
});

test('Retry after a lost acknowledgement does not send the message twice', async () => {
  const { stored } = await openChat();
  interceptEvents();
  failNextSend({ arrives: true });
  await send('Line 1');
  await see('Not sent');
  await tap('Retry');
  await see(/Sent$/);
  expect([shown(LINES), await stored()]).toEqual([lines(1), lines(1)]);
});

test('a draft and an unsent message outlast a restart with no socket, and wait to be sent', async () => {
  const { at, stored } = await openChat();
  failNextSend({ arrives: false });
  await send('Line 1');
  await see('Not sent');
  const mend = cutSocket();
  await fill('Message', 'Line 2');
  await waitFor(() => expect(sendButton()).toBeDisabled());

  await restartApp({ at });
  await see('Not sent');
  await screen.findByDisplayValue('Line 2');
  expect(sendButton()).toBeDisabled();
  expect(await stored()).toEqual([]);

  mend();
  await tap('Retry');
  await tap('Send');
  await waitFor(async () => expect(await stored()).toEqual(lines(1, 2)));
});

test('a message that is too long says so and is kept', async () => {
  await openChat();
  await fill('Message', 'x'.repeat(MAX_LENGTH.message + 1));
  await see(/^Use at most/);
  expect(sendButton()).toBeDisabled();
});

test('history is paged backwards', async () => {
  const { kings, bulls, say, at } = await rivals();
  const all = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `Line ${index}`);
  await say(bulls.captain, ...all.slice(0, 20));
  await say(kings.captain, ...all.slice(20));
  await openApp({ as: kings.captain, at });
  await see(all.at(-1));
  const list = () => screen.getByLabelText('Messages');
  const held = () =>
    list()
      .props.data.map(({ text }) => text)
      .reverse();
  expect(held()).toEqual(all.slice(5));
  fireEvent(list(), 'endReached');
  await waitFor(() => expect(held()).toEqual(all));
});
