import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '#rules/limits.js';
import { list, openApp, see, settled, tap } from './support/app';
import { everythingStored } from './support/device';
import { whereabouts } from './support/maps';
import { world } from './support/server';

const COUNT = PAGE_SIZE + 5;
const listed = () => list().props.data.map(({ name }) => name);
const expectList = (some) => waitFor(() => expect(listed()).toEqual(some.map(({ name }) => name)));

// Nearest to the city first, which is the reverse of their order by name.
const grounds = [];
let owner, player;
beforeAll(async () => {
  const cityId = await world.cityId();
  const { lat, lng } = (await world.anonymous.get('/places')).items.find(({ id }) => id === cityId);
  [owner, player] = [await world.user({ role: 'owner' }), await world.user()];
  for (let n = 1; n <= COUNT; n += 1) {
    grounds.push(await world.ground({ owner, name: `Court ${99 - n}`, lat: lat + n / 100, lng }));
  }
});

test('pages come nearest first, and start again from where the device is', async () => {
  await openApp({ as: player, at: 'grounds' });
  await expectList(grounds.slice(0, PAGE_SIZE));

  whereabouts.position = { lat: 29.912345, lng: grounds[0].lng };
  await tap('Use my location');
  await expectList(grounds.toReversed().slice(0, PAGE_SIZE));
  await settled();
  act(() => list().props.onEndReached());
  await expectList(grounds.toReversed());
  await waitFor(async () => expect(await everythingStored()).toContain(grounds.at(-1).name));
  expect(await everythingStored()).not.toMatch(/29\.912345|\bkm\\?":/);
});

test('the map pins grounds beyond the first page, and fetches the one tapped', async () => {
  await openApp({ as: player, at: 'grounds' });
  await tap('Show map');
  expect(await screen.findAllByLabelText(/^Pin: /)).toHaveLength(COUNT);
  fireEvent.press((await screen.findAllByLabelText(/^Pin: Ground · \d+ km$/)).at(-1));
  await tap(new RegExp(`^${grounds.at(-1).name}`));
  await see('Pick a slot');
});

test('an owner has all their grounds at once, and sees one change as it happens', async () => {
  await openApp({ as: owner, at: 'owner?tab=grounds' });
  await expectList(grounds.toReversed());
  await owner.patch(`/grounds/${grounds[0].id}`, { name: 'Arena' });
  await waitFor(() => expect(listed()[0]).toBe('Arena'));
});
