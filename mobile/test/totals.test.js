import { screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { openApp, see, tap } from './support/app';
import { timeOut } from './support/network';
import { fileAt, fileNames } from './support/photos';
import { world } from './support/server';
import { signOut } from './support/steps';

async function take({ id: groundId, owner }, time, customerName) {
  const booking = { groundId, startAt: world.at(1, time), customerName };
  return (await owner.post('/owner/bookings', booking)).items[0];
}

test('totals follow bookings and payments, for a day and for its month', async () => {
  const ground = await world.ground();
  await openApp({ as: ground.owner, at: 'owner' });
  await tap('Totals');
  await tap('Day', 'tab');
  await tap('Next day');
  await see('No bookings in this period');

  await take(ground, '18:00', 'Ram');
  const { id } = await take(ground, '19:00', 'Sita');
  await ground.owner.patch(`/bookings/${id}`, { outcome: 'paid' });
  await see('NPR 3,000 booked, NPR 1,500 paid');
  await see('2 bookings');

  await tap('Month', 'tab');
  await screen.findByRole('img', { name: 'Tomorrow: NPR 3,000 booked, NPR 1,500 paid' });
  await tap('Previous month');
  await see('No bookings in this period');
});

test('the CSV reaches the share sheet as the server wrote it, and sign-out wipes the copy', async () => {
  const ground = await world.ground();
  await take(ground, '18:00', 'सुमन श्रेष्ठ');
  await openApp({ as: ground.owner, at: 'owner/totals' });
  await tap('Day', 'tab');
  await tap('Next day');
  await see('1 booking');
  timeOut('GET /owner/bookings.csv');
  await tap('Download CSV');
  await tap('Retry');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  const date = world.day(1);
  const sent = await ground.owner.get(`/owner/bookings.csv?from=${date}&to=${date}`);
  expect(fileAt(Share.open.mock.calls[0][0].url).toString()).toBe(sent);

  await tap('Back');
  await tap('Settings');
  await signOut();
  await waitFor(() => expect(fileNames()).toEqual([]));
});
