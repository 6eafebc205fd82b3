import { screen, userEvent } from '@testing-library/react-native';
import sharp from 'sharp';
import { fill, see, tap } from './app';
import { offerPhoto } from './photos';
import { codeFor } from './server';

// What a person does on the screens that come before everything else.

export async function askForCode(contact) {
  await fill('E-mail or phone number', contact);
  await tap('Send code');
  await see('Enter your code');
}

export async function signInAs(contact) {
  await askForCode(contact);
  await fill('Code', await codeFor(contact));
}

export async function choosePlace(level, name) {
  await tap(new RegExp(`^${level}:`));
  await fill('Search', name);
  // The other towns of its district follow it, and show the same name under their own.
  const rows = await screen.findAllByRole('button', { name: new RegExp(`^${name}(,| \\(|$)`) });
  await userEvent.press(rows[0]);
}

export async function fillProfile({ displayName, username }) {
  await fill('Display name', displayName);
  await fill('Username', username);
  await choosePlace('City', 'Kathmandu');
  await tap('Futsal', 'checkbox');
}

/** Picks and crops a plain square, as the `photo` or the `logo`. */
export async function addPhoto(noun = 'photo') {
  const create = { width: 600, height: 600, channels: 3, background: 'red' };
  offerPhoto(await sharp({ create }).jpeg().toBuffer());
  await tap(`Add ${noun}`);
  await tap('Gallery');
  await tap('Use photo');
  await screen.findByRole('button', { name: `Change ${noun}` });
}

/** From Settings. */
export async function signOut() {
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await screen.findByRole('button', { name: 'Send code' });
}
