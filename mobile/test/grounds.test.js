import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAP_LOAD_LIMIT } from '../src/components/PinMap';
import { fill, openApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { whereabouts } from './support/maps';
import { world } from './support/server';

const NONE = 'No grounds match these filters';
const listed = () => screen.queryAllByText(/ Court$/).map((name) => name.props.children);
const expectList = (names) => waitFor(() => expect(listed()).toEqual(names));

let far, player;
beforeAll(async () => {
  const cityId = await world.cityId();
  const { lat, lng } = (await world.anonymous.get('/places')).items.find(({ id }) => id === cityId);
  await world.ground({ name: 'Near Court', lat: lat + 0.005, lng });
  far = await world.ground({ name: 'Far Court', lat: 27.9, lng, sports: ['futsal', 'cricket'] });
  await world.ground({ name: 'Patan Court', cityId: await world.cityId('Lalitpur'), lat: 27, lng });
  player = await world.user();
});

test('grounds come nearest first, and location is asked for only on a tap', async () => {
  await openApp({ as: player, at: 'grounds' });
  await expectList(['Near Court', 'Far Court']);
  await see(/^600 m · /);
  expect(whereabouts.prompts).toBe(0);

  await tap('Use my location');
  await see('Your location is unavailable, so distances are from Kathmandu');
  expect(listed()).toEqual(['Near Court', 'Far Court']);

  whereabouts.position = { lat: 27.912345, lng: far.lng };
  await tap('Use my location');
  await expectList(['Far Court', 'Near Court']);
  expect(await everythingStored()).not.toContain('27.912345');
});

test('filters narrow the list by sport and place', async () => {
  await openApp({ as: player, at: 'grounds' });
  await tap('Sport: Any sport');
  await tap('Cricket', 'radio');
  await expectList(['Far Court']);

  await tap('Place: Kathmandu');
  await fill('Search', 'Lalitpur');
  await tap(/^Lalitpur \(Patan\),/);
  await see(NONE);
  await tap('Sport: Cricket');
  await tap('Any sport', 'radio');
  await expectList(['Patan Court']);
});

test('a date and time leave out a ground that is taken then, and open on that day', async () => {
  await world.book(await world.user(), far, world.at(1, '18:00'));
  await openApp({ as: player, at: 'grounds' });
  await tap('When: Any time');
  await tap('Tomorrow', 'radio');
  await tap('Time');
  fireEvent(await screen.findByLabelText('Time'), 'change', {
    nativeEvent: { timestamp: Date.parse('2027-01-01T18:30:00Z') },
  });
  await tap('Show grounds');
  await see('Free 18:00–19:00');
  expect(listed()).toEqual(['Near Court']);

  await tap(/Near Court/);
  expect(await screen.findByRole('radio', { name: 'Tomorrow' })).toBeChecked();
});

test('an empty city offers its district in one tap', async () => {
  const neighbour = await world.user({ cityId: await world.cityId('Kirtipur') });
  await openApp({ as: neighbour, at: 'grounds' });
  await see(NONE);
  await tap('Search Kathmandu district');
  await expectList(['Near Court', 'Far Court']);
});

test('the map has a pin for each ground, and a pin leads to its ground', async () => {
  await openApp({ as: player, at: 'grounds' });
  await tap('Show map');
  expect(await screen.findAllByLabelText(/^Pin: /)).toHaveLength(2);
  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
  expect(screen.getByLabelText('Pin: Far Court')).toHaveAccessibilityValue({
    text: `${far.lat}, ${far.lng}`,
  });

  await tap('Pin: Far Court');
  await expectList(['Far Court']);
  await tap(/^Far Court/);
  await see('Pick a slot');
});

test('a map that does not load gives way to the list', async () => {
  whereabouts.loads = false;
  await openApp({ as: player, at: 'grounds' });
  await see('Near Court');
  await tap('Show map');
  expect(listed()).toEqual([]);

  const message = 'The map could not load, so here is the list.';
  await screen.findByText(message, {}, { timeout: 3 * MAP_LOAD_LIMIT });
  expect(listed()).toEqual(['Near Court', 'Far Court']);
  expect(screen.queryByTestId('map')).toBeNull();
});
