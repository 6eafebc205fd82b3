import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { msBetween } from '#rules/time.js';
import { fill, openApp, see, tap } from './support/app';
import { advanceClock, now, world } from './support/server';

const slotsOf = async ({ id, owner }) =>
  (await owner.get(`/grounds/${id}/slots?date=${world.day(1)}`)).items;

test('a player has no shortcut to the console, and a link does not let them in', async () => {
  await openApp({ as: await world.user(), at: 'owner' });
  await see('No access');
  await tap('Back');
  await see('No pending challenges');
  expect(screen.queryByRole('button', { name: 'Owner Console' })).toBeNull();
});

test('one owner cannot manage another’s ground', async () => {
  const { id } = await world.ground();
  await openApp({ as: await world.user({ role: 'owner' }), at: `owner/grounds/${id}` });
  await see('Only this ground’s owner can do that');
});

test('a new owner is led to list a ground', async () => {
  await openApp({ as: await world.user({ role: 'owner' }) });
  await tap(/^List your ground/);
  await see('Ground name');
  await tap('Back');
  await tap('Owner Console');
  await see('No grounds listed yet');
});

test('the day shows bookings across grounds as they come, and how to reach each booker', async () => {
  const first = await world.ground({ name: 'Court One' });
  const second = await world.ground({ name: 'Court Two', owner: first.owner });
  const asha = await world.user({ displayName: 'Asha', contact: '+9779841234567' });
  const bikash = await world.user({ displayName: 'Bikash' });
  await world.book(asha, first, world.at(1, '18:00'));
  await openApp({ as: first.owner });
  await tap(/Today at your courts/);
  await tap('Next day');
  await see('Asha');
  await world.book(bikash, second, world.at(1, '07:00'));
  await tap('Bikash, 07:00–08:00, Court Two');

  Linking.openURL.mockResolvedValue();
  await tap(new RegExp(bikash.contact));
  expect(Linking.openURL).toHaveBeenLastCalledWith(`mailto:${bikash.contact}`);
  await tap('Bar from my grounds');
  await tap('Bar');
  await see('Barred from your grounds');
  await tap('Back');
  await tap('Grounds', 'tab');
  await tap('Barred players');
  await tap('Lift the bar');
  await waitFor(() => expect(screen.queryAllByText('Barred players')).toHaveLength(0));
  await world.book(bikash, second, world.at(1, '08:00'));
});

test('a regular is booked every week, marked paid, called, and cancelled onward', async () => {
  const ground = await world.ground();
  const ram = { groundId: ground.id, customerName: 'Ram', customerPhone: '9841234567' };
  await ground.owner.post('/owner/bookings', { ...ram, startAt: world.at(15, '18:00') });
  await openApp({ as: ground.owner, at: 'owner' });
  await tap('Next day');
  await tap(/^Free, .*18:00–19:00/);
  await tap('Ram · 4567');
  await tap('Every week', 'switch');
  await tap('Book');
  await see('7 weeks booked');
  await see('Not free, so not booked');
  await tap('Done');

  await tap(/^Ram, .*18:00–19:00/);
  await tap('Paid', 'radio');
  Linking.openURL.mockResolvedValue();
  await tap(/9779841234567/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+9779841234567');
  await tap('Back');
  await tap(/^Ram, Paid, .*18:00–19:00/);
  await tap('Cancel booking');
  await tap('This and the following', 'radio');
  await see('Cancel this booking and those of the later weeks?');
  await tap('Cancel booking');
  await see('Cancelled by the ground');
  expect((await ground.owner.get(`/grounds/${ground.id}/busy`)).items).toHaveLength(1);
});

test('the ground form warns of a booking outside its hours', async () => {
  const ground = await world.ground();
  await world.book(await world.user(), ground, world.at(1, '06:00'));
  await ground.owner.patch(`/grounds/${ground.id}`, { openTime: '08:00' });
  await openApp({ as: ground.owner, at: `owner/ground-form/${ground.id}` });
  await see('1 booking or block lies outside these hours');
});

test('a block runs up to the next booking at most, keeps its reason, and can be lifted', async () => {
  const ground = await world.ground();
  await world.book(await world.user(), ground, world.at(1, '12:00'));
  await openApp({ as: ground.owner, at: 'owner' });
  await tap('Next day');
  await screen.findByRole('button', { name: /^(?!Free).*12:00–13:00/ });
  await tap(/^Free, .*10:00–11:00/);
  await tap('Block this time instead');
  await tap('12:00', 'radio');
  expect(screen.queryByRole('radio', { name: '13:00' })).toBeNull();
  await fill('Reason', 'New nets');
  await tap('Block');
  await tap(/^Blocked, New nets, .*10:00–12:00/);
  expect((await slotsOf(ground)).filter((slot) => slot.block)).toHaveLength(2);

  await tap('Lift block');
  await screen.findByRole('button', { name: /^Free, .*10:00–11:00/ });
  expect((await slotsOf(ground)).filter((slot) => slot.block)).toEqual([]);
});

test('a block that a booking has just beaten names the clash', async () => {
  const ground = await world.ground();
  await openApp({ as: ground.owner, at: 'owner' });
  await world.book(await world.user(), ground, world.at(1, '21:00'));
  await tap('Next day');
  await screen.findByRole('button', { name: /^(?!Free).*21:00–22:00/ });
  await tap(/^Free, .*10:00–11:00/);
  await tap('Block this time instead');
  await world.book(await world.user(), ground, world.at(1, '10:00'));
  await tap('Block');
  await see(/This clashes with a booking on .*10:00–11:00/);
});

test('closing says how many bookings it cancels, and the ground can reopen', async () => {
  const ground = await world.ground();
  const player = await world.user();
  for (const time of ['08:00', '09:00']) await world.book(player, ground, world.at(2, time));
  await openApp({ as: ground.owner, at: `owner/grounds/${ground.id}` });
  await tap('Close ground');
  await see(/Its 2 future bookings are cancelled/);
  await tap('Close ground');
  await see('This ground is closed');
  expect(await world.notices(player, 'booking_cancelled')).toHaveLength(2);
  await tap('Reopen ground');
  await see('Open the day sheet');
});

test('the callers of a court that has closed can still be reached', async () => {
  const { id, owner } = await world.ground();
  const ram = { groundId: id, customerName: 'Ram', customerPhone: '9841234567' };
  await owner.post('/owner/bookings', { ...ram, startAt: world.at(1, '18:00') });
  await owner.patch(`/grounds/${id}`, { active: false });
  await openApp({ as: owner, at: 'owner' });
  await tap('Next day');
  await see('No open courts');
  await tap(/Ram/);
  await see('+9779841234567');
});

test('yesterday’s no-show is marked, and shows on that player’s next booking', async () => {
  const [ground, asha] = [await world.ground(), await world.user({ displayName: 'Asha' })];
  await world.book(asha, ground, world.at(1, '18:00'));
  await world.book(asha, ground, world.at(2, '19:00'));
  await advanceClock(msBetween(now(), world.at(2, '09:00')));
  await openApp({ as: ground.owner, at: 'owner' });
  await tap('Previous day');
  await tap(/^Asha, Not paid, 18:00–19:00/);
  await see(asha.contact);
  await tap('No-show', 'radio');
  await tap('Back');
  await screen.findByRole('button', { name: /^Asha, No-show, / });
  await tap('Next day');
  await tap(/^Asha, 19:00–20:00/);
  await see('1 no-show at your grounds');
});

test('a cancelled booking and a block’s end have their date after midnight', async () => {
  const ground = await world.ground({ openTime: '18:00', closeTime: '02:00' });
  const { id } = await world.book(await world.user(), ground, world.at(2, '01:00'));
  await ground.owner.post(`/bookings/${id}/cancel`, {});
  await openApp({ as: ground.owner, at: 'owner' });
  await tap('Next day');
  await see(/^\w{3} \d+ \w{3}.*, 01:00–02:00/);
  await tap(/^Free, .*23:00–00:00/);
  await tap('Block this time instead');
  await see(/^\w{3} \d+ \w{3}.*, 02:00$/);
});

test('after midnight, the sheet opens on today, with what is left of the night', async () => {
  const ground = await world.ground({ openTime: '08:00', closeTime: '08:00' });
  await world.book(await world.user(), ground, world.at(2, '01:00'));
  await advanceClock(msBetween(now(), world.at(2, '00:30')));
  await openApp({ as: ground.owner, at: 'owner' });
  await see('01:00–02:00');
  await screen.findByRole('button', { name: /^Today, / });
});

test('a booking that is over shows as not paid, and asks for no money once paid or cancelled', async () => {
  const ground = await world.ground();
  const book = (customerName, time) =>
    ground.owner.post('/owner/bookings', {
      groundId: ground.id,
      startAt: world.at(1, time),
      customerName,
    });
  await book('Ram', '10:00');
  await ground.owner.post(`/bookings/${(await book('Sita', '11:00')).items[0].id}/cancel`, {});
  await advanceClock(msBetween(now(), world.at(1, '12:00')));
  await openApp({ as: ground.owner, at: 'owner' });
  await tap(/^Ram, Not paid/);
  await see('Pay at venue');
  await tap('Paid', 'radio');
  await waitFor(() => expect(screen.queryByText('Pay at venue')).toBeNull());
  await tap('Back');
  await tap(/Sita/);
  await see('Cancelled by the ground');
  expect(screen.queryByText('Pay at venue')).toBeNull();
});

test('a ground’s form shows its prices as they were typed', async () => {
  const prices = [{ days: [6], from: '06:00', to: '22:00', price: '2000' }];
  const ground = await world.ground({ prices });
  await openApp({ as: ground.owner, at: `owner/ground-form/${ground.id}` });
  await screen.findByDisplayValue('1500');
  await tap(/^Sat 06:00/);
  await screen.findByDisplayValue('2000');
});
