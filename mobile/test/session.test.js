import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY } from '#rules/time.js';
import { readToken } from '../src/services/tokenStore';
import { fill, openApp, quiet, restartApp, see, tap } from './support/app';
import { everythingStored, reportConnection } from './support/device';
import { breakRoute, goOffline, goOnline, holdReply, sent, timeOut } from './support/network';
import { advanceClock, world } from './support/server';
import { cutSocket } from './support/sockets';
import { signInAs, signOut } from './support/steps';

const untilStored = (text) => waitFor(async () => expect(await everythingStored()).toContain(text));
const saveButton = () => screen.getByRole('button', { name: 'Save profile' });

async function openAndCache(person) {
  await openApp({ as: person, at: 'settings' });
  await see(`@${person.username}`);
  await untilStored(person.username);
  await untilStored('zoneData');
}

test('a 401 leads to Sign-in and leaves no copy of the account’s data', async () => {
  const asha = await world.user({ displayName: 'Asha' });
  cutSocket();
  await openAndCache(asha);
  await tap(/^Edit profile/);
  await fill('Display name', 'Asha Rai');
  await quiet();
  await asha.post('/auth/sign-out');
  await tap('Save profile');

  await see(/Your session has ended/);
  await waitFor(async () => expect(await everythingStored()).not.toContain(asha.username));
  expect(await readToken()).toBeNull();
});

test('signing out ends the token on the server', async () => {
  const bina = await world.user({ displayName: 'Bina' });
  await openApp({ as: bina, at: 'settings' });
  await signOut();
  await waitFor(async () => expect((await bina.call('GET', '/me')).status).toBe(401));
});

test('a reply that comes after sign-out reaches neither the next user nor the disk', async () => {
  const [first, second] = [
    await world.user({ displayName: 'Chandrakala' }),
    await world.user({ displayName: 'Deepa' }),
  ];
  await openAndCache(first);
  await tap(/^Edit profile/);
  const held = holdReply('PATCH /me');
  await tap('Save profile');
  const letThrough = await held;
  await tap('Back');
  await signOut();

  await signInAs(second.contact);
  await untilStored(second.username);
  await act(async () => letThrough());
  expect(screen.queryByText(/Chandrakala/)).toBeNull();
  goOffline();
  await restartApp({ at: 'settings' });

  await see(`@${second.username}`);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByText(/Chandrakala/)).toBeNull();
  const stored = await everythingStored();
  for (const trace of [first.id, first.username, first.token, 'Chandrakala']) {
    expect(stored).not.toContain(trace);
  }
});

test('Wi-Fi with no internet is not offline while the server answers', async () => {
  reportConnection({ isConnected: true, isInternetReachable: false });
  await openApp({ as: await world.user({ displayName: 'Esha' }), at: 'settings/profile' });
  await see('Save profile');
  expect(screen.queryByText('Offline')).toBeNull();
  expect(saveButton()).toBeEnabled();
});

test('offline, the banner shows and a write is neither sent nor queued', async () => {
  const gita = await world.user({ displayName: 'Gita' });
  await openApp({ as: gita, at: 'settings/profile' });
  await fill('Display name', 'Gita Thapa');
  goOffline();
  await see('Offline');
  expect(saveButton()).toBeDisabled();

  goOnline();
  await waitFor(() => expect(saveButton()).toBeEnabled());
  await quiet();
  expect(sent.map(({ route }) => route)).not.toContain('PATCH /me');
});

test('an unreachable server signs nobody out, and the cached copy outlives it', async () => {
  const hari = await world.user({ displayName: 'Hari' });
  await openAndCache(hari);
  breakRoute('GET /me');
  sent.length = 0;
  await restartApp({ at: 'settings' });
  await waitFor(() => expect(sent.filter(({ route }) => route === 'GET /me')).toHaveLength(2));

  goOffline();
  await restartApp({ at: 'settings' });
  expect(await see(`@${hari.username}`)).toBeOnTheScreen();
});

test('a first load that times out offers Retry', async () => {
  const indra = await world.user({ displayName: 'Indra' });
  timeOut('GET /me');
  await openApp({ as: indra, at: 'settings' });
  await see('The server took too long to answer.');
  await tap('Retry');
  expect(await see(`@${indra.username}`)).toBeOnTheScreen();
});

test('a first start with no network says so, and loads when it returns', async () => {
  const jeevan = await world.user({ displayName: 'Jeevan' });
  goOffline();
  await openApp({ as: jeevan, at: 'settings' });
  await see('Not loaded yet');
  goOnline();
  expect(await see(`@${jeevan.username}`)).toBeOnTheScreen();
});

test('a token that is over a day old by the server’s clock is renewed in use', async () => {
  const kiran = await world.user({ displayName: 'Kiran' });
  await advanceClock(2 * DAY);
  await openApp({ as: kiran, at: 'settings/profile' });
  await tap('Save profile');
  await waitFor(async () => expect(await readToken()).not.toBe(kiran.token));
  expect(await readToken()).not.toBeNull();
});
