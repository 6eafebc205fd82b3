import { screen } from '@testing-library/react-native';
import { fill, tap } from './app';
import { world } from './server';

// Other people's sockets must not be cut along with the app's.
const { io } = jest.requireActual('socket.io-client');

/** Two teams with an open challenge, and the path `at` of their conversation. */
export async function rivals(kingsFields) {
  const kings = await world.team({ name: 'Kings', size: 2, ...kingsFields });
  const captain = await world.user({ displayName: 'Om' });
  const bulls = await world.team({ name: 'Bulls', size: 2, captain });
  const challenge = await world.challenge(kings, bulls);
  const { items } = await captain.get(`/conversations?teamId=${kings.id}&otherTeamId=${bulls.id}`);
  const [{ id }] = items;

  /** Sends from outside the app, and gives the last message. */
  async function say(person, ...texts) {
    const options = { transports: ['websocket'], auth: { token: person.token }, forceNew: true };
    const socket = io(process.env.SERVER_URL, options);
    let reply;
    for (const text of texts) {
      reply = await socket.emitWithAck('message:send', { conversationId: id, text });
    }
    socket.disconnect();
    return reply.message;
  }

  const stored = async () =>
    (await kings.captain.get(`/conversations/${id}/messages`)).items.map(({ text }) => text);

  return { kings, bulls, challenge, id, at: `chat/${id}`, say, stored };
}

export async function send(text) {
  await fill('Message', text);
  await tap('Send');
}

/** The texts on screen that fit the pattern, from the top down. The list is upside down. */
export const shown = (pattern) =>
  screen
    .queryAllByText(pattern)
    .map((node) => node.props.children)
    .reverse();
