import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, tap } from './support/app';
import { timeOut } from './support/network';
import { tokenFor, world } from './support/server';
import { cutSocket } from './support/sockets';
import { addPhoto, choosePlace, fillProfile } from './support/steps';

const newcomer = async () => ({ token: await tokenFor(`${crypto.randomUUID()}@example.com`) });
const picker = (name) => screen.findByRole('button', { name });

test('an empty profile shows what each field needs', async () => {
  await openApp({ as: await newcomer() });
  await tap('Agree and save');
  await see('Choose a city from the list');
  expect(screen.getAllByText('This is required')).toHaveLength(2);
  expect(screen.getByText('Choose at least one')).toBeOnTheScreen();
});

test('a username that is taken in another letter case is refused, and nothing is lost', async () => {
  const first = await world.user({ displayName: 'Asha' });
  await openApp({ as: await newcomer(), at: 'settings' });
  await fillProfile({ displayName: 'Second Asha', username: first.username.toUpperCase() });
  await tap('Agree and save');
  await see('Username taken');
  expect(screen.getByLabelText('Username')).toHaveProp('aria-invalid', true);

  await fill('Username', 'second_asha');
  await tap('Agree and save');
  expect(await see('Second Asha')).toBeOnTheScreen();
});

test('a city fills the levels above it, and another province clears it', async () => {
  await openApp({ as: await newcomer() });
  await choosePlace('City', 'Pokhara');
  await picker(/^District: Kaski/);
  await picker(/^Province: Gandaki/);

  await tap(/^Province:/);
  await tap(/^Lumbini/);
  await picker('District: Choose');
  await tap('City: Choose a city');
  await see('Babai');
  await fill('Search', 'zzz');
  expect(await see('No place matches that')).toBeOnTheScreen();
});

test('a save that times out offers Retry, which saves what was typed', async () => {
  const bina = await world.user({ displayName: 'Bina' });
  await openApp({ as: bina, at: 'settings' });
  await tap(/^Edit profile/);
  await fill('Display name', 'Bina Gurung');
  timeOut('PATCH /me');
  await tap('Save profile');
  await see('The server took too long to answer.');

  await tap('Retry');
  await see('Bina Gurung');
  expect(await bina.get('/me')).toMatchObject({ displayName: 'Bina Gurung' });
});

test('an edit leaves alone what another device changed meanwhile', async () => {
  const deepa = await world.user({ displayName: 'Deepa' });
  cutSocket();
  await openApp({ as: deepa, at: 'settings' });
  await tap(/^Edit profile/);
  await fill('Display name', 'Deepa Rai');
  await deepa.patch('/me', { skill: 'advanced', sports: ['cricket'] });
  await tap('Save profile');
  await see('Deepa Rai');
  expect(await deepa.get('/me')).toMatchObject({ skill: 'advanced', sports: ['cricket'] });
});

test('leaving an edit does not call a stored photo unsaved', async () => {
  const esha = await world.user({ displayName: 'Esha' });
  await openApp({ as: esha, at: 'settings' });
  await tap(/^Edit profile/);
  await addPhoto();
  await waitFor(() => expect(screen.queryByText('Uploading photo')).toBeNull());
  await fill('Display name', 'Someone else');
  await tap('Back');
  await see(/^Some of your changes were saved/);
  await tap('Leave');
  await see('Esha');
  expect((await esha.get('/me')).avatarUrl).toMatch(/^\/images\//);
});

test('leaving an edit with unsaved changes asks first', async () => {
  await openApp({ as: await world.user({ displayName: 'Chandra' }), at: 'settings' });
  await tap(/^Edit profile/);
  await fill('Display name', 'Someone else');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Someone else');

  await tap('Back');
  await tap('Discard');
  expect(await see('Chandra')).toBeOnTheScreen();
});
