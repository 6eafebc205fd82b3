import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { goOffline } from './support/network';
import { world } from './support/server';
import { choosePlace } from './support/steps';

const search = (words) => fill('Search teams, grounds and matches', words);
const expectTeams = (names) =>
  waitFor(() =>
    expect(screen.queryAllByText(/^Lakeside \w+$/).map(({ props }) => props.children)).toEqual(
      names.map((name) => `Lakeside ${name}`),
    ),
  );

let me;
beforeAll(async () => {
  const aces = await world.team({ name: 'Lakeside Aces', skill: 'advanced' });
  await world.team({ name: 'Lakeside Bats', sport: 'cricket' });
  await world.team({ name: 'Lakeside Cats', cityId: await world.cityId('Lalitpur') });
  await world.team({ name: 'Lakeside Dons', cityId: await world.cityId('Pokhara') });
  await world.match(aces, await world.team({ name: 'Hill Rovers' }));
  await world.ground({ name: 'The Lakeside Arena' });
  me = await world.user();
});

test('one query finds all three kinds, and each opens', async () => {
  await openApp({ as: me });
  await tap('Search');
  await see('Find a team, ground or match');
  await search('LAKE');
  await expectTeams(['Aces', 'Bats', 'Cats']);
  await see('Advanced');
  expect(screen.queryByRole('button', { name: 'More grounds' })).toBeNull();
  await tap(/^The Lakeside Arena/);
  await see('Pick a slot');
  await tap('Back');
  await tap(/^Lakeside Aces vs Hill Rovers/);
  await see('Hill Rovers');
  expect(screen.queryByText(/Dhuku Futsal/)).toBeNull();
  await tap('Back');
  await tap('More teams');
  await expectTeams(['Aces', 'Bats', 'Cats', 'Dons']);
});

test('the four chips narrow it, and a province drops a city outside it', async () => {
  await openApp({ as: me, at: 'search' });
  await search('lake');
  await choosePlace('City', 'Lalitpur');
  await expectTeams(['Cats']);
  await choosePlace('Province', 'Gandaki Pradesh');
  await expectTeams(['Dons']);
  await tap('Sport: Any sport');
  await tap('Cricket', 'radio');
  await see('Nothing found');
  await tap('Clear filters');
  await tap('Skill level: Any level');
  await tap('Advanced', 'radio');
  await expectTeams(['Aces']);
  await see('The Lakeside Arena');
});

test('a query that is too long says so, and offline shows no other query’s results', async () => {
  await openApp({ as: me, at: 'search' });
  await search('x'.repeat(51));
  await see('Use at most 50 characters');
  await search('hill');
  await see('Hill Rovers');
  goOffline();
  await search('lake');
  await see('Not loaded yet');
});

test('what was searched for is not kept on the device', async () => {
  await openApp({ as: me, at: 'search' });
  await search('rover');
  await see('Hill Rovers');
  await tap('Back');
  await tap('Discover', 'tab');
  await tap('Players', 'tab');
  await waitFor(async () => expect(await everythingStored()).toContain('players'));
  expect(await everythingStored()).not.toContain('rover');
});
