import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Notifier } from '../src/services/notifier';
import { openApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { breakRoute, goOffline, holdReply, loseReply } from './support/network';
import { fixture } from './support/scenes';
import { world } from './support/server';
import { cutSocket, sockets } from './support/sockets';
import { tray } from './support/tray';

const SAVE = 'PATCH /me/notifications';
const DELETED = 'Your account has been deleted.';

afterEach(() => focusManager.setFocused(undefined));

const switchOf = (name) => screen.getByRole('switch', { name });
const expectMuted = (person, muted) =>
  waitFor(async () => expect((await person.get('/me')).muted).toEqual(muted));

async function confirmDeletion() {
  await tap('Delete my account');
  await tap('Delete');
}

async function expectWiped(person) {
  await screen.findByRole('button', { name: 'Send code' });
  await waitFor(async () => expect(await everythingStored()).not.toContain(person.id));
  expect(await everythingStored()).not.toContain(person.token);
}

test('a switch shows at once, and the last of several quick taps holds', async () => {
  const person = await world.user();
  await openApp({ as: person, at: 'settings' });
  const held = holdReply(SAVE);
  await tap('Chat', 'switch');
  const release = await held;
  expect(switchOf('Chat')).not.toBeChecked();
  await tap('Chat', 'switch');
  await tap('Bookings', 'switch');
  expect(switchOf('Chat')).toBeChecked();
  await act(async () => release());
  await expectMuted(person, ['bookings']);
  expect(switchOf('Bookings')).not.toBeChecked();
});

test('a switch that was not saved goes back and offers Retry, and offline it is disabled', async () => {
  const person = await world.user();
  await openApp({ as: person, at: 'settings' });
  const mend = breakRoute(SAVE);
  await tap('E-mail and SMS', 'switch');
  await see(/^Could not reach the server/);
  expect(switchOf('E-mail and SMS')).toBeChecked();
  mend();
  await tap('Retry');
  await expectMuted(person, ['email']);
  goOffline();
  expect(switchOf('Matches')).toBeDisabled();
});

test('a muted kind neither pops up nor reaches the tray, and the inbox keeps it', async () => {
  const team = await world.team();
  const ask = async (displayName) =>
    (await world.user({ displayName })).post('/teams/join', { username: team.username });
  await Notifier.register();
  await openApp({ as: team.captain, at: 'settings' });
  await tap('Teams', 'switch');
  await expectMuted(team.captain, ['teams']);
  await waitFor(() => expect(sockets.at(-1).connected).toBe(true));
  await tap('Back');
  await ask('Dipak');
  await screen.findByRole('button', { name: 'Notifications, 1' });
  expect(screen.queryByText(/^Dipak asked to join/)).toBeNull();

  focusManager.setFocused(false);
  await ask('Hema');
  await world.challenge(await world.team(), team);
  await waitFor(() => expect(tray.shown()).not.toEqual([]));
  expect(tray.shown().map(({ body }) => body)).toEqual([expect.stringMatching(/challenge/)]);
  await act(async () => focusManager.setFocused(true));
  await tap(/^Notifications/);
  await see(/^Hema asked to join/);
});

test('the Matches switch clears the phone’s reminders and brings them back', async () => {
  const { home } = await fixture();
  await openApp({ as: home.captain, at: 'settings' });
  await waitFor(() => expect(tray.scheduled()).toHaveLength(1));
  await tap('Matches', 'switch');
  await waitFor(() => expect(tray.scheduled()).toHaveLength(0));
  await tap('Matches', 'switch');
  await waitFor(() => expect(tray.scheduled()).toHaveLength(1));
});

test('a player becomes an owner in Edit profile', async () => {
  await openApp({ as: await world.user(), at: 'settings' });
  await tap(/^Edit profile/);
  await tap('Ground owner', 'radio');
  await tap('Save profile');
  await see('Sign out');
  await tap('Back');
  await screen.findByRole('button', { name: 'Owner Console' });
});

test('deletion first says what will happen, and leaves nothing on the device', async () => {
  const owner = await world.user({ role: 'owner' });
  const led = await world.team({ captain: owner, size: 2 });
  await world.team({ captain: owner });
  await world.join(await world.team(), owner);
  const ground = await world.ground({ owner, name: 'Dhuku Futsal' });
  for (const time of ['18:00', '19:00']) await world.book(led.people[1], ground, world.at(2, time));
  await world.book(owner, await world.ground(), world.at(2, '18:00'));

  await openApp({ as: owner, at: 'settings' });
  await tap(/^Delete my account/);
  await see(`${led.people[1].displayName} becomes captain.`);
  await see('You are its last member, so it is archived. Its description and images are erased.');
  await see('You leave this team.');
  await see('1 upcoming booking is cancelled');
  await see('Dhuku Futsal');
  await see('2 upcoming bookings are cancelled');
  await waitFor(async () => expect(await everythingStored()).toContain(owner.id));
  await confirmDeletion();
  await see(DELETED);
  await expectWiped(owner);
  await expect(owner.get('/me')).rejects.toThrow(/401/);
});

test('a deletion whose reply is lost still ends at Sign-in', async () => {
  const person = await world.user();
  cutSocket();
  await openApp({ as: person, at: 'settings/delete' });
  loseReply('DELETE /me');
  await confirmDeletion();
  await see(DELETED);
  await expectWiped(person);
});

test('a deletion that did not arrive says so, and Retry finishes it', async () => {
  await openApp({ as: await world.user(), at: 'settings/delete' });
  const mend = breakRoute('DELETE /me');
  await confirmDeletion();
  await see(/^Could not reach the server/);
  mend();
  await tap('Retry');
  await see(DELETED);
});

test('a session that had already ended is not reported as a deletion', async () => {
  const person = await world.user();
  cutSocket();
  await openApp({ as: person, at: 'settings/delete' });
  await tap('Delete my account');
  await person.post('/auth/sign-out');
  await tap('Delete');
  await see(/^Your session has ended/);
  expect(screen.queryByText(DELETED)).toBeNull();
});
