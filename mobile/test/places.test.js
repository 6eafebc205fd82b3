import { screen, waitFor } from '@testing-library/react-native';
import { rankCities } from '../src/features/discover/cities';
import { indexPlaces } from '../src/features/places/placeIndex';
import { fill, list, openApp, see, tap } from './support/app';
import { world } from './support/server';

let places;
beforeAll(async () => {
  places = indexPlaces((await world.anonymous.get('/places')).items);
});

const labelOf = ({ name, parentId }) => `${name}, ${places.nameOf(parentId)}`;
const found = (typed) => places.search('city', typed).map(labelOf);

test('a town is found by its name, its district, another spelling or its other name', () => {
  expect(found('damak')[0]).toBe('Damak, Jhapa');
  expect(found('Lalitpur').slice(0, 2)).toEqual(['Lalitpur, Lalitpur', 'Bagmati, Lalitpur']);
  expect(found('jhapa')).toHaveLength(15);
  expect(found('madi chit')).toEqual(['Madi, Chitwan']);
  expect(found('Birganj')).toEqual(['Birgunj, Parsa']);
  expect(found('besishahar')).toEqual(['Besisahar, Lamjung']);
  expect(found('patan')).toEqual(['Patan, Baitadi', 'Lalitpur, Lalitpur']);
  expect(found('nowhere')).toEqual([]);
});

test('Nepal’s 17 main cities lead the list, and those that a search finds as well', () => {
  const cities = places.search('city', '');
  expect(cities.findLastIndex(({ major }) => major)).toBe(16);
  expect(found('ka').slice(0, 2)).toEqual(['Kalaiya, Bara', 'Kathmandu, Kathmandu']);
  expect(found('p')[0]).toBe('Pokhara, Kaski');
});

test('towns with no coordinates rank beside their district, and get no distance', () => {
  const cities = places.search('city', '');
  const rankedFrom = (name) => {
    const home = cities.find((city) => city.name === name);
    return rankCities(cities, home, home.id, places);
  };
  const inOrder = (ranked, names) =>
    expect(ranked.map(({ name }) => name).filter((name) => names.includes(name))).toEqual(names);

  const fromKathmandu = rankedFrom('Kathmandu');
  inOrder(fromKathmandu, ['Kathmandu', 'Tokha', 'Hetauda', 'Gajuri', 'Pokhara', 'Damak']);
  expect(fromKathmandu.find(({ name }) => name === 'Tokha').km).toBeNull();

  const fromDamak = rankedFrom('Damak');
  inOrder(fromDamak, ['Damak', 'Birtamod', 'Dharan', 'Janakpurdham', 'Kathmandu', 'Dhangadhi']);
  expect(fromDamak.filter(({ km }) => km !== null)).toEqual([]);
});

test('the picker tells namesakes apart, and Discover reaches the far end of the country', async () => {
  const [far, near] = [await world.cityId('Tikapur'), await world.cityId('Birtamod')];
  await world.team({ name: 'Far West', cityId: far });
  await world.team({ name: 'Next Door', cityId: near });
  const as = await world.user({ cityId: await world.cityId('Damak') });
  await openApp({ as, at: 'discover' });
  await tap(/^Place: /);
  await fill('Search', 'Madi');
  await screen.findByLabelText('Madi, Chitwan, Bagmati Province');
  await screen.findByLabelText('Madi, Kaski, Gandaki Pradesh');
  await tap('Anywhere');
  await see('Distances from Damak are not known');
  await see('Far West');
  await waitFor(() =>
    expect(list().props.data.map(({ name }) => name)).toEqual(['Next Door', 'Far West']),
  );
  await tap(/^Place: /);
  await see('Main cities');
});
