import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '#rules/time.js';
import { fill, openApp, restartApp, see, settled, tap } from './support/app';
import { everythingStored } from './support/device';
import { loseReply, sent } from './support/network';
import { codeFor, world } from './support/server';
import { cutSocket } from './support/sockets';
import { addPhoto, askForCode, fillProfile, signInAs } from './support/steps';

const untilStored = (text) => waitFor(async () => expect(await everythingStored()).toContain(text));
const usernameIs = (value) =>
  waitFor(() => expect(screen.getByLabelText('Username')).toHaveDisplayValue(value));
const getsAvatar = (person) =>
  waitFor(async () => expect((await person.get('/me')).avatarUrl).toMatch(/^\/images\//));

describe('the code step', () => {
  test('outlasts a restart, with the invitation, and leaves no contact behind', async () => {
    const team = await world.team();
    const person = await world.user();
    await openApp({ at: `join/${team.username}` });
    await askForCode(person.contact);
    await restartApp();
    await see(`You’re joining @${team.username}`);
    await fill('Code', await codeFor(person.contact));
    await see('Ask to join');
    await waitFor(async () => expect(await everythingStored()).not.toContain(person.contact));

    await restartApp();
    await screen.findByRole('tab', { name: 'Teams' });
    expect(screen.queryByText('Ask to join')).toBeNull();
  });

  test.each([
    ['its code has run out', 11 * MINUTE],
    ['the clock has gone back', -60 * MINUTE],
  ])('is not restored once %s', async (_, shift) => {
    const contact = `${crypto.randomUUID()}@example.com`;
    await openApp();
    await askForCode(contact);
    await untilStored(contact);
    const realNow = Date.now;
    const phoneClock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
    await restartApp();
    await see('Send code');
    phoneClock.mockRestore();
    expect(await everythingStored()).not.toContain(contact);
  });
});

describe('Profile Setup', () => {
  test('outlasts a restart, photo included', async () => {
    const newcomer = await world.account();
    await openApp({ as: newcomer });
    await addPhoto();
    await fillProfile({ displayName: 'Asha Rai', username: 'my_own_pick' });
    await untilStored('futsal');
    await restartApp();
    await see('Change photo');
    await tap('Agree and save');
    await getsAvatar(newcomer);
    expect(await newcomer.get('/me')).toMatchObject({
      displayName: 'Asha Rai',
      username: 'my_own_pick',
      sports: ['futsal'],
    });
    await waitFor(async () => expect(await everythingStored()).not.toContain('profile-draft'));
  });

  test.each([
    ['Retry', () => tap('Retry')],
    ['a restart', () => see('Retry').then(() => restartApp())],
    ['a live update', (mendSocket) => mendSocket()],
  ])('stores the photo when the reply is lost and %s tells of the profile', async (_, learn) => {
    const newcomer = await world.account();
    const mendSocket = cutSocket();
    await openApp({ as: newcomer });
    await addPhoto();
    await fillProfile({ displayName: 'Bina', username: `b${Date.now()}` });
    loseReply('PUT /me');
    await tap('Agree and save');
    await learn(mendSocket);
    await getsAvatar(newcomer);
  });

  test('gives no photo to a profile that was set up on another device', async () => {
    const contact = 'twice@example.com';
    await openApp({ as: await world.account(contact) });
    await addPhoto();
    await world.user({ contact });
    await restartApp();
    await screen.findByRole('tab', { name: 'Teams' });
    await waitFor(async () => expect(await everythingStored()).not.toContain('profile-draft'));
    await settled();
    expect(sent.map(({ route }) => route)).not.toContain('PUT /me/avatar');
  });

  test('suggests a free username until the user types their own', async () => {
    await world.user({ username: 'ram_thapa' });
    await openApp({ as: await world.account() });
    await fill('Display name', 'Ram Thapa');
    await usernameIs('ram_thapa_2');
    await fill('Display name', 'राम थापा');
    await usernameIs(/^player_[0-9a-f]{4}$/);
    await fill('Username', 'keeper');
    await fill('Display name', 'Ram');
    await settled();
    await usernameIs('keeper');
  });

  test('keeps the invitation through Use another account, and nothing that was typed', async () => {
    const team = await world.team({ sport: 'cricket', cityId: await world.cityId('Pokhara') });
    await openApp({ as: await world.account(), at: `join/${team.username}` });
    await fill('Display name', 'Wrong Account');
    await tap('Use another account');
    await signInAs('right@example.com');
    await screen.findByRole('button', { name: /^City: Pokhara/ });
    expect(screen.getByRole('checkbox', { name: 'Cricket' })).toBeChecked();
    expect(await everythingStored()).not.toContain('Wrong Account');
    await fill('Display name', 'Right Account');
    await tap('Agree and save');
    expect(await see('Ask to join')).toBeOnTheScreen();
  });
});
