import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_RANKED_CITIES } from '#rules/schemas/search.js';
import { MAP_LOAD_LIMIT } from '../src/components/PinMap';
import { occupiedPage, resultsPage } from '../src/features/discover/cities';
import { fill, list, openApp, restartApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { whereabouts } from './support/maps';
import { goOffline } from './support/network';
import { world } from './support/server';

const listed = () => list().props.data.map((item) => item.name ?? item.displayName);
const expectList = (names) => waitFor(() => expect(listed()).toEqual(names));
const pins = () =>
  screen.queryAllByLabelText(/^Pin: /).map(({ props }) => props.accessibilityLabel);

const NEAREST_FIRST = ['Zenith', 'Patan Pumas', 'Kirtipur Kings', 'Hetauda Hawks', 'Aces'];
const CROWD = Array.from({ length: 31 }, (_, index) => `Crowd ${index + 10}`);

async function teamIn(city, name, fields) {
  const cityId = await world.cityId(city);
  const captain = await world.user({ cityId, displayName: `Captain of ${name}`, ...fields });
  return world.team({ name, cityId, captain, skill: captain.skill, sport: captain.sports[0] });
}

let me, zenith;
beforeAll(async () => {
  zenith = await teamIn('Kathmandu', 'Zenith');
  await teamIn('Kirtipur', 'Kirtipur Kings', { skill: 'advanced' });
  await teamIn('Lalitpur', 'Patan Pumas', { sports: ['cricket'] });
  await teamIn('Hetauda', 'Hetauda Hawks');
  // Dhading has no coordinates.
  await teamIn('Dhading', 'Aces');
  await teamIn('Pokhara', 'Lakesiders');
  const cityId = await world.cityId('Lalitpur');
  for (const displayName of CROWD) await world.user({ cityId, displayName });
  me = await world.user();
});

test('it starts in the own city, and each scope lists nearest first', async () => {
  await openApp({ as: me, at: 'discover' });
  await expectList(['Zenith']);
  await tap('District', 'radio');
  await expectList(['Zenith', 'Kirtipur Kings']);
  await see('5.1 km');
  await tap('Province', 'radio');
  await expectList(NEAREST_FIRST);
  expect(whereabouts.prompts).toBe(0);

  whereabouts.position = { lat: 27.43, lng: 85.03 };
  await tap('Use my location');
  await expectList(['Hetauda Hawks', 'Kirtipur Kings', 'Patan Pumas', 'Zenith', 'Aces']);
});

test('place, sport and skill narrow the list', async () => {
  await openApp({ as: me, at: 'discover' });
  await tap('Province', 'radio');
  await tap('Skill level: Any level');
  await tap('Advanced', 'radio');
  await expectList(['Kirtipur Kings']);
  await tap('Sport: Any sport');
  await tap('Cricket', 'radio');
  await see('No teams match these filters');
  await tap('Skill level: Advanced');
  await tap('Any level', 'radio');
  await expectList(['Patan Pumas']);
  await tap('Sport: Cricket');
  await tap('Any sport', 'radio');

  await tap(/^Place: /);
  await tap('District', 'radio');
  await fill('Search', 'Kaski');
  await tap(/^Kaski,/);
  await expectList(['Lakesiders']);
  await tap(/^Place: /);
  await tap('Anywhere');
  await expectList([...NEAREST_FIRST, 'Lakesiders']);
});

test('the order holds across pages', async () => {
  await openApp({ as: me, at: 'discover' });
  await tap('Players', 'tab');
  await tap('Province', 'radio');
  await waitFor(() => expect(listed()).toHaveLength(30));
  fireEvent(list(), 'endReached');
  const captains = NEAREST_FIRST.map((name) => `Captain of ${name}`);
  await expectList([...captains.slice(0, 2), ...CROWD, ...captains.slice(2)]);
});

test('more cities than one request takes are asked for in batches', async () => {
  const empty = Array.from({ length: 2 * MAX_RANKED_CITIES }, (_, index) => 900_000 + index);
  const [patan, pokhara] = [await world.cityId('Lalitpur'), await world.cityId('Pokhara')];
  const ask = ({ cityOrder, cursor }) =>
    me.get(`/players?${new URLSearchParams({ cityOrder, ...(cursor && { cursor }) })}`);
  const order = [patan, ...empty, pokhara];

  const pages = [await resultsPage(ask, order, null)];
  while (pages.at(-1).nextCursor)
    pages.push(await resultsPage(ask, order, pages.at(-1).nextCursor));
  expect(pages.map(({ items }) => items.length)).toEqual([30, 2, 1]);
  expect(pages[2].items[0].displayName).toBe('Captain of Lakesiders');
  expect(await occupiedPage(ask, order, null)).toEqual({
    items: [patan, pokhara],
    nextCursor: null,
  });
});

test('an empty city offers its district in one tap', async () => {
  const cityId = await world.cityId('Chapali Bhadrakali');
  const person = await world.user({ cityId });
  await openApp({ as: person, at: 'discover' });
  await see('No teams in Chapali Bhadrakali yet');
  await tap('Look in Kathmandu district');
  await expectList(['Zenith', 'Kirtipur Kings']);
});

test('the map pins each city with results, past a crowded one, and a pin lists them', async () => {
  await openApp({ as: me, at: 'discover' });
  await tap('Players', 'tab');
  await tap('Province', 'radio');
  await tap('Show map');
  const cities = ['Kathmandu', 'Lalitpur', 'Kirtipur', 'Hetauda'];
  await waitFor(() =>
    expect(pins()).toEqual(expect.arrayContaining(cities.map((c) => `Pin: ${c}`))),
  );
  expect(pins()).not.toContain('Pin: Banepa');
  expect(pins()).not.toContain('Pin: Dhading');
  await see('Dhading has no map position. See it in the list.');
  await tap('Pin: Hetauda');
  await tap(/^Players in Hetauda/);
  await expectList(['Captain of Hetauda Hawks']);
});

test('a city with no position, or a map that does not load, leaves the list', async () => {
  await openApp({
    as: await world.user({ cityId: await world.cityId('Dhading') }),
    at: 'discover',
  });
  await tap('Show map');
  await see(/^The map has no position/);
  await expectList(['Aces']);

  await tap('Show list');
  await tap('Province', 'radio');
  whereabouts.loads = false;
  await tap('Show map');
  await screen.findByTestId('map');
  await screen.findByText(/^The map could not load/, {}, { timeout: 3 * MAP_LOAD_LIMIT });
  await waitFor(() => expect(listed()[0]).toBe('Aces'));
});

test('a roster leads to a player, and the player to their team', async () => {
  await openApp({ as: me, at: `teams/${zenith.id}` });
  await tap('View Captain of Zenith');
  await tap(/Captain · @/);
  await screen.findByRole('button', { name: 'View Captain of Zenith' });
});

test('a list seen before opens offline after a restart', async () => {
  await openApp({ as: me, at: 'discover' });
  await expectList(['Zenith']);
  await waitFor(async () => expect(await everythingStored()).toContain('Zenith'));
  await waitFor(async () => expect(await everythingStored()).toContain('Hetauda'));
  goOffline();
  await restartApp({ at: 'discover' });
  await see('Zenith');
  await tap('Players', 'tab');
  await see('Not loaded yet');
});
