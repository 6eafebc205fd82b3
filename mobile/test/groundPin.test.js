import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { currentLocation } from '../src/services/location';
import { fill, openApp, see, tap } from './support/app';
import { allows, prompts } from './support/device';
import { whereabouts } from './support/maps';
import { world } from './support/server';

const POKHARA = { lat: 28.2, lng: 83.9 };

beforeEach(() => {
  whereabouts.position = POKHARA;
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['precise', { ...POKHARA, accuracy: 10 }],
  ['approximate', { ...POKHARA, accuracy: 2000 }],
  [false, null],
])('on Android one prompt, answered %s, settles the pin', async (answer, fix) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  allows.location = answer;
  expect(await currentLocation({ precise: true })).toEqual(fix);
  expect(prompts).toEqual(['location']);
});

test('a rough pin says how far out it may be, until it is corrected', async () => {
  allows.location = 'approximate';
  await openApp({ as: await world.user({ role: 'owner' }), at: 'owner/ground-form' });
  await tap('Use my current location');
  await see(/This pin may be 2.0 km out/);
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('28.2');

  await fill('Latitude', '28.21');
  expect(screen.queryByText(/This pin may be/)).toBeNull();
});
