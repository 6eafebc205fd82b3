import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { pairIn } from '../src/features/owner/coordinates';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { whereabouts } from './support/maps';
import { breakRoute, loseReply } from './support/network';
import { offerPhoto } from './support/photos';
import { world } from './support/server';
import { pickWallClock } from './support/wallClock';

const mine = async (owner) => (await owner.get('/grounds?mine=true')).items;
const pin = () =>
  ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);

async function openNewForm() {
  const owner = await world.user({ role: 'owner' });
  await openApp({ as: owner, at: 'owner/ground-form' });
  await fill('Ground name', 'Hilltop Futsal');
  await tap('Futsal', 'checkbox');
  await fill('Address', 'Ring Road');
  await fill('Latitude', '27.7172, 85.3240');
  await fill('Price per slot', '1,500');
  return owner;
}

async function addPhoto(background) {
  const create = { width: 900, height: 600, channels: 3, background };
  offerPhoto(await sharp({ create }).jpeg().toBuffer());
  await tap('Add photo');
  await tap('Gallery');
  await tap('Use photo');
  await waitFor(() => expect(screen.queryByText('Use photo')).toBeNull());
}

const photosBecome = (owner, count) =>
  waitFor(async () => expect((await mine(owner))[0].photos).toHaveLength(count));

test.each([
  ['27.7172, 85.3240', { lat: '27.7172', lng: '85.3240' }],
  [' (27.7,85.3) ', { lat: '27.7', lng: '85.3' }],
  ['33.9° S, 18.4° E', { lat: '-33.9', lng: '18.4' }],
  ['−22,9; −43,2', { lat: '-22.9', lng: '-43.2' }],
  ['२७.७ ८५.३', { lat: '27.7', lng: '85.3' }],
  [`27°42'10"N 85°19'30"E`, { lat: '27.702778', lng: '85.325000' }],
  ['22° 54′ 30.6″ S, 43°11.5’W', { lat: '-22.908500', lng: '-43.191667' }],
  ['27,7172', null],
  ['27.7172', null],
])('the pair in "%s"', (text, pair) => expect(pairIn(text)).toEqual(pair));

test('a ground is listed with every field, and the form previews its slots', async () => {
  const owner = await openNewForm();
  await see('16 slots a day, 06:00–22:00');
  await pickWallClock('Closes', '06:20');
  await see('Not even one slot fits in the opening hours');
  await pickWallClock('Closes', '01:00');
  await fill('Slot length', '90');
  await see('12 slots a day, 06:00–00:00');
  await tap('List ground');
  await see('Manage ground');
  expect(await mine(owner)).toMatchObject([
    {
      name: 'Hilltop Futsal',
      sports: ['futsal'],
      address: 'Ring Road',
      lat: 27.7172,
      lng: 85.324,
      cityId: owner.cityId,
      closeTime: '01:00',
      slotMinutes: 90,
      pricePerSlot: '1500.00',
      currency: 'NPR',
    },
  ]);
});

test('bad input is named beside its field, and nothing typed is lost', async () => {
  const owner = await openNewForm();
  await fill('Latitude', '127.5');
  await fill('Slot length', '20');
  await tap('List ground');
  await see(/Enter decimal degrees from -90 to 90/);
  await see('Enter a whole number from 30 to 180');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Ring Road');
  expect(await mine(owner)).toEqual([]);
});

test('the pin comes from the map, the phone’s location, or a pair typed key by key', async () => {
  await openNewForm();
  const coordinate = { latitude: 27.123456789, longitude: 85.5 };
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate } });
  await waitFor(() => expect(pin()).toEqual(['27.123457', '85.5']));

  await tap('Use my current location');
  await see(/Your location is not available/);
  whereabouts.position = { lat: 28.2, lng: 83.9 };
  await tap('Use my current location');
  await waitFor(() => expect(pin()).toEqual(['28.2', '83.9']));

  const pair = '26.45, 87.27';
  for (let length = 0; length <= pair.length; length++)
    await fill('Latitude', pair.slice(0, length));
  expect(pin()).toEqual([pair, '83.9']);
  fireEvent(screen.getByLabelText('Latitude'), 'blur');
  await waitFor(() => expect(pin()).toEqual(['26.45', '87.27']));
});

test('a swapped pin is refused once in words, and one tap swaps it', async () => {
  const owner = await openNewForm();
  await fill('Latitude', '85.3, 27.7');
  await tap('List ground');
  await screen.findByRole('alert', { name: /over 100 km from Kathmandu/ });
  expect(screen.getAllByText(/look swapped/)).toHaveLength(1);
  await tap('Swap them');
  await tap('List ground');
  await see('Manage ground');
  expect(await mine(owner)).toMatchObject([{ lat: 27.7, lng: 85.3 }]);
});

test('bands are added, changed and removed, and another court copies them', async () => {
  const prices = [[5], [7]].map((days) => ({ days, from: '17:00', to: '22:00', price: '2000' }));
  const { id, owner } = await world.ground({ name: 'Arena Court 1', phone: '01-4412345', prices });
  await openApp({ as: owner, at: `owner/grounds/${id}` });
  await tap('Edit ground');
  await tap('Add a price band');
  await tap('Fri', 'checkbox');
  await fill('Price', 'Rs. 1,000');
  await tap('Done');
  await see('The prices for Fri 17:00–22:00 and Fri 06:00–22:00 overlap');
  await pickWallClock('Until', '09:00');
  await tap('Done');
  await see('06:00–09:00');
  await tap(/^Sun 17:00–22:00/);
  await tap('Remove band');
  // An edit made elsewhere meanwhile leaves the typed bands whole.
  await owner.patch(`/grounds/${id}`, { address: 'New Road' });
  await screen.findByDisplayValue('New Road');
  await tap('Save changes');
  await see('From NPR 1,000 / 60 min');

  await tap('Add another court');
  await tap('List ground');
  await see('Arena Court 2');
  const both = {
    phone: '+97714412345',
    prices: [
      { days: [5], price: '2000.00' },
      { days: [5], to: '09:00', price: '1000.00' },
    ],
  };
  expect(await mine(owner)).toMatchObject([both, both]);

  await tap('Edit ground');
  for (const band of [/^Fri 06/, /^Fri 17/]) {
    await tap(band);
    await tap('Remove band');
  }
  await tap('Save changes');
  await see('NPR 1,500 / 60 min');
});

test('photos go up in order, and one can be removed later', async () => {
  const owner = await openNewForm();
  await addPhoto('red');
  await addPhoto('blue');
  await tap('List ground');
  await photosBecome(owner, 2);
  const [{ photos }] = await mine(owner);
  const { bytes } = await owner.call('GET', photos[0]);
  expect((await sharp(bytes).stats()).dominant.r).toBeGreaterThan(200);

  await tap('Edit ground');
  await see('2/8');
  await tap('Remove photo 1');
  await tap('Save changes');
  await photosBecome(owner, 1);
  expect((await mine(owner))[0].photos).toEqual([photos[1]]);
});

test('a photo whose reply was lost is not added twice, even after a restart', async () => {
  const { id, owner } = await world.ground();
  await openApp({ as: owner, at: `owner/grounds/${id}` });
  await tap('Edit ground');
  await addPhoto('red');
  loseReply(`POST /grounds/${id}/photos`);
  await tap('Save changes');
  await see('Photo not uploaded');
  await restartApp({ at: `owner/grounds/${id}` });
  await tap('Retry');
  await waitFor(() => expect(screen.queryByText(/Photo not uploaded|Uploading photo/)).toBeNull());
  expect((await mine(owner))[0].photos).toHaveLength(1);
});

test('a ninth photo is not offered', async () => {
  await openNewForm();
  for (let count = 0; count < 8; count++) await addPhoto('green');
  expect(screen.queryByText('Add photo')).toBeNull();
  await tap('Remove photo 8');
  await see('Add photo');
});

test('a ground whose reply was lost gets its photos, though its form was left', async () => {
  const owner = await openNewForm();
  await addPhoto('red');
  await addPhoto('blue');
  const mend = breakRoute('POST /idempotency-keys/settle');
  loseReply('POST /grounds');
  await tap('List ground');
  await see('Checking whether Hilltop Futsal was created');
  await tap('Back');
  await see(/may or may not have been saved/);
  await tap('Leave');
  await restartApp();
  mend();
  await photosBecome(owner, 2);
  expect(await mine(owner)).toHaveLength(1);
});
