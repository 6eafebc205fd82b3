import { screen } from '@testing-library/react-native';
import { fill, see, tap } from './app';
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
  await tap(new RegExp(`^${name}(,|$)`));
}

export async function fillProfile({ displayName, username }) {
  await fill('Display name', displayName);
  await fill('Username', username);
  await choosePlace('City', 'Kathmandu');
  await tap('Futsal', 'checkbox');
}

/** From Settings. */
export async function signOut() {
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await screen.findByRole('button', { name: 'Send code' });
}
