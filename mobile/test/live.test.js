import { screen, waitFor } from '@testing-library/react-native';
import { emit } from '../src/api/socket';
import { currentAccount, replaceToken } from '../src/api/session';
import { openApp, quiet, restartApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { goOffline, goOnline, holdReply, sent, turnAway } from './support/network';
import { tokenFor, world } from './support/server';
import { cutSocket, sockets } from './support/sockets';
import { signOut } from './support/steps';

const rename = (team, name) => team.captain.patch(`/teams/${team.id}`, { name });
const timesSent = (route) => sent.filter((request) => request.route === route).length;
const connected = () => waitFor(() => expect(sockets.at(-1).connected).toBe(true));
const nextEvent = (event) => new Promise((resolve) => sockets.at(-1).once(event, resolve));

async function watchTeam() {
  const team = await world.team({ size: 2 });
  await openApp({ as: team.people[1], at: `teams/${team.id}` });
  await see(team.name);
  await connected();
  await quiet();
  return team;
}

test('a change by someone else shows, and refetches only what it touches', async () => {
  const team = await watchTeam();
  sent.length = 0;
  await rename(team, 'Renamed Rovers');
  await see('Renamed Rovers');
  await quiet();
  expect(timesSent('GET /me')).toBe(0);
  expect(sockets).toHaveLength(1);
});

test.each([
  ['Home', () => '', () => 'GET /home'],
  ['Match Detail', ({ id }) => `matches/${id}`, ({ id }) => `GET /matches/${id}`],
])('a teammate’s answer costs %s one request', async (_, pathOf, routeOf) => {
  const team = await world.team({ size: 3 });
  const match = await world.ownMatch(team);
  await openApp({ as: team.people[1], at: pathOf(match) });
  await see(/^0 of 5/);
  await connected();
  await quiet();
  sent.length = 0;
  await world.answer(match, [team.people[2]], 'yes');
  await see(/^1 of 5/);
  await quiet();
  expect(sent.map(({ route }) => route)).toEqual([routeOf(match)]);
});

test('an answer that a busy server turned away is sent again unasked', async () => {
  const team = await world.team();
  const path = `/matches/${(await world.ownMatch(team)).id}`;
  await openApp({ as: team.captain, at: path.slice(1) });
  await see(/^0 of 5/);
  turnAway(`PUT ${path}/availability`);
  await tap('Yes', 'radio');
  await waitFor(async () => expect((await team.captain.get(path)).myAnswer?.state).toBe('yes'));
  expect(timesSent(`PUT ${path}/availability`)).toBe(2);
});

test('a cold start reads each thing once', async () => {
  const team = await watchTeam();
  await waitFor(async () => expect(await everythingStored()).toContain(team.name));
  sent.length = 0;
  await restartApp({ at: `teams/${team.id}` });
  await waitFor(() => expect(timesSent(`GET /teams/${team.id}`)).toBe(1));
  await connected();
  await quiet();
  expect([timesSent(`GET /teams/${team.id}`), timesSent('GET /home')]).toEqual([1, 1]);
});

test('a burst during a slow fetch costs one more fetch, and ends in the latest state', async () => {
  const team = await watchTeam();
  const route = `GET /teams/${team.id}`;
  sent.length = 0;
  const held = holdReply(route);
  await rename(team, 'First');
  const release = await held;
  for (const name of ['Second', 'Third', 'Fourth']) {
    await Promise.all([nextEvent('changed'), rename(team, name)]);
  }
  release();
  await see('Fourth');
  await quiet();
  expect(timesSent(route)).toBe(2);
});

test('a change during the very first fetch is not lost', async () => {
  const team = await world.team();
  const held = holdReply(`GET /teams/${team.id}`);
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  const release = await held;
  await connected();
  await Promise.all([nextEvent('changed'), rename(team, 'Too Quick')]);
  release();
  expect(await see('Too Quick')).toBeOnTheScreen();
});

test('what was missed while the socket was down shows once it is back', async () => {
  const team = await watchTeam();
  const mend = cutSocket();
  await rename(team, 'Missed It');
  await quiet();
  expect(screen.queryByText('Missed It')).toBeNull();
  mend();
  expect(await see('Missed It')).toBeOnTheScreen();
});

test('a reconnect presents the token that the account holds by then', async () => {
  const contact = 'renewed@example.com';
  const me = await world.user({ contact });
  await openApp({ as: me });
  await connected();
  await replaceToken(currentAccount(), await tokenFor(contact));
  // The server disconnects the old token's socket, and would refuse that token from now on.
  await Promise.all([nextEvent('connect'), me.post('/auth/sign-out')]);
  expect(currentAccount()).not.toBeNull();
});

test('a session that the server ends leads to Sign-in without a tap', async () => {
  const team = await watchTeam();
  await team.people[1].post('/auth/sign-out');
  expect(await see('Send code')).toBeOnTheScreen();
});

test('sign-out closes the socket', async () => {
  await openApp({ as: await world.user() });
  await tap('Settings');
  await connected();
  await signOut();
  await see('Send code');
  expect(sockets.map((socket) => socket.active)).toEqual([false]);
});

test('an event is acknowledged, and one sent while down fails and is not kept', async () => {
  await watchTeam();
  expect(await emit('ground:watch', {})).toEqual({ ok: true });
  goOffline();
  await expect(emit('ground:watch', {})).rejects.toMatchObject({ code: 'network' });
  expect(sockets[0].sendBuffer).toEqual([]);
  goOnline();
  await connected();
});
