import { Linking } from 'react-native';
import { openApp, restartApp, see, tap } from './support/app';
import { timeOut } from './support/network';
import { world } from './support/server';
import { fillProfile } from './support/steps';

test('Profile Setup links to the terms, and records the agreement', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const newcomer = await world.account();
  await openApp({ as: newcomer });
  await fillProfile({ displayName: 'Asha Rai', username: 'asha_agrees' });
  await tap(/^Terms of use/, 'link');
  expect(open).toHaveBeenCalledWith(expect.stringMatching(/^http.*\d\/terms$/));
  await tap('Agree and save');
  await see('Start with a team');
  expect((await newcomer.get('/me')).termsAgreedAt).not.toBeNull();
});

test('an earlier user is asked once, can retry, and then reaches the link they opened', async () => {
  await openApp({ as: await world.user({ agreesToTerms: false }), at: 'settings/help' });
  await see('Before you go on');
  timeOut('POST /me/agreement');
  await tap('Agree and continue');
  await tap('Retry');
  await see(/has not published an address/);
  await restartApp();
  await see('Start with a team');
});
