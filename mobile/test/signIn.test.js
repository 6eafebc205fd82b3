import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '#rules/time.js';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { loseReply, sent } from './support/network';
import { advanceClock, codeFor, world } from './support/server';
import { askForCode, fillProfile, signInAs, signOut } from './support/steps';

test('a newcomer signs up, saves a profile and lands on the link that they opened', async () => {
  await openApp({ at: 'settings' });
  await see(/Codes are printed on its console/);
  await signInAs('asha@example.com');
  await fillProfile({ displayName: 'आशा 🏐', username: ' @Asha_Rai ' });
  await tap('Ground owner', 'radio');
  await tap('Advanced', 'radio');
  await tap('Agree and save');
  await see('@asha_rai');

  await restartApp({ at: 'settings' });
  for (const saved of ['आशा 🏐', 'Ground owner', 'Kathmandu', 'Futsal', 'Advanced']) {
    expect(await see(saved)).toBeOnTheScreen();
  }
});

test('a returning user skips Profile Setup', async () => {
  const bikash = await world.user({ displayName: 'Bikash' });
  await openApp({ at: 'settings' });
  await signInAs(bikash.contact);
  expect(await see(`@${bikash.username}`)).toBeOnTheScreen();
});

test('a wrong code is refused at its field, and the right one works however it is typed', async () => {
  await openApp();
  await askForCode('chandra@example.com');
  const code = await codeFor('chandra@example.com');
  await fill('Code', code === '000000' ? '111111' : '000000');
  await see('That code is wrong or has expired');

  const devanagari = [...code].map((digit) => '०१२३४५६७८९'[digit]);
  await fill('Code', devanagari.join(' '));
  expect(await see('Set up your profile')).toBeOnTheScreen();
});

test('a bad contact is refused at its field and stays as typed', async () => {
  await openApp();
  await fill('E-mail or phone number', 'deepa@example');
  await tap('Send code');
  await see('Enter a valid e-mail address or phone number');
  expect(screen.getByLabelText('E-mail or phone number')).toHaveDisplayValue('deepa@example');
});

test('when the reply to Send code is lost, Retry leads to the code that was sent', async () => {
  await openApp();
  loseReply('POST /auth/request-code');
  await fill('E-mail or phone number', 'esha@example.com');
  await tap('Send code');
  await tap('Retry');
  await see(/Resend in \d+ s/);
  await see(/no new one was made/);
  await fill('Code', await codeFor('esha@example.com'));
  expect(await see('Set up your profile')).toBeOnTheScreen();
});

test.each([
  ['Retry', () => tap('Retry')],
  ['the same code after a restart', (code) => restartApp().then(() => fill('Code', code))],
])('when the reply to the code is lost, %s signs in', async (_, tryAgain) => {
  const contact = `${crypto.randomUUID()}@example.com`;
  await openApp();
  loseReply('POST /auth/verify');
  await signInAs(contact);
  await see('Retry');
  await tryAgain(await codeFor(contact));
  expect(await see('Set up your profile')).toBeOnTheScreen();
});

test('straight after a sign-out, a new code is sent and works', async () => {
  const { contact } = await world.user();
  await openApp({ at: 'settings' });
  await signInAs(contact);
  await signOut();
  await signInAs(contact);
  expect(await screen.findByRole('tab', { name: 'Teams' })).toBeOnTheScreen();
});

test('a landline is refused at its field', async () => {
  await openApp();
  await fill('E-mail or phone number', '01-4412345');
  await tap('Send code');
  await see(/cannot receive a text/);
  expect(screen.getByLabelText('E-mail or phone number')).toHaveProp('aria-invalid', true);
});

test('another code can be asked for once the countdown ends', async () => {
  await openApp();
  await see(/Codes are printed/);
  await askForCode('gita@example.com');
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

  await advanceClock(MINUTE);
  const realNow = Date.now;
  const phoneClock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + MINUTE);
  await tap('Resend code');
  await see('A new code is on its way.');
  phoneClock.mockRestore();
  await waitFor(() =>
    expect(sent.filter(({ route }) => route === 'POST /auth/request-code')).toHaveLength(2),
  );
});
