import { screen } from '@testing-library/react-native';
import { HOUR, msBetween } from '#rules/time.js';
import { fill, openApp, see, tap } from './support/app';
import { loseReply } from './support/network';
import { advanceClock, now, world } from './support/server';

const SIX = '18:00–19:00';
const confirmPath = ({ id }, startAt) => `grounds/${id}/book?startAt=${startAt}`;
const bookingsOf = async (person) => (await person.get('/bookings')).items;
const scene = async (fields) => [await world.ground(fields), await world.user()];

test('a slot that someone else takes goes off offer while the grid is open', async () => {
  const [ground, player] = await scene();
  await openApp({ as: player, at: `grounds/${ground.id}?at=${world.at(2, '12:00')}` });
  await see('16 free slots');
  await world.book(await world.user(), ground, world.at(2, '18:00'));
  expect(await screen.findByRole('button', { name: `${SIX}, Taken` })).toBeDisabled();
});

test('a lost reply and a retry make one booking, which can be cancelled', async () => {
  const [ground, player] = await scene();
  await openApp({ as: player, at: confirmPath(ground, world.at(2, '18:00')) });
  await see('Pay at venue');
  await see(/owner sees the e-mail address or phone number/);
  loseReply('POST /bookings');
  await tap('Book');
  await tap('Retry');
  await see('You’re booked');
  expect(await bookingsOf(player)).toMatchObject([{ status: 'confirmed', teamId: null }]);

  await tap('Cancel booking');
  await tap('Cancel booking');
  await see('No upcoming bookings');
  await tap('Cancelled', 'tab');
  await see('Cancelled by the booker');
});

test('a changed price is refused once, and then shown', async () => {
  const [ground, player] = await scene();
  await openApp({ as: player, at: confirmPath(ground, world.at(2, '18:00')) });
  await screen.findAllByText('NPR 1,500');
  await ground.owner.patch(`/grounds/${ground.id}`, { pricePerSlot: '1800' });
  await tap('Book');
  await screen.findAllByText('NPR 1,800');
  expect(await bookingsOf(player)).toEqual([]);
  await tap('Book');
  await see('You’re booked');
  expect(await bookingsOf(player)).toMatchObject([{ price: '1800.00' }]);
});

test('a slot that was shortened on Confirm is refused once, and then shown', async () => {
  const [ground, player] = await scene();
  await openApp({ as: player, at: confirmPath(ground, world.at(2, '18:00')) });
  await see(SIX);
  await ground.owner.patch(`/grounds/${ground.id}`, { slotMinutes: 30 });
  await tap('Book');
  await see(/now 30 minutes, for NPR 1,500/);
  await see('18:00–18:30');
  expect(await bookingsOf(player)).toEqual([]);
  await tap('Book');
  await see('You’re booked');
});

test('a slot after midnight has its date and its band’s price, and says when it is already mine', async () => {
  const prices = [{ days: [1, 2, 3, 4, 5, 6, 7], from: '22:00', to: '02:00', price: '900' }];
  const [ground, player] = await scene({ closeTime: '02:00', prices });
  await openApp({ as: player, at: `grounds/${ground.id}?at=${world.at(2, '12:00')}` });
  const day = Number(world.day(3).slice(-2));
  await tap(new RegExp(`^\\w+ ${day} \\w+, 01:00–02:00, NPR 900$`));
  await see('Pay at venue');
  await world.book(player, ground, world.at(3, '01:00'));
  await tap('Book');
  await see(/^You have already booked/);
  await tap('See booking');
  await see('Confirmed');
});

test('a link to a time that is no slot leads back to the grid', async () => {
  const [ground, player] = await scene();
  await openApp({ as: player, at: confirmPath(ground, 'soon') });
  await see(/^No slot starts at that time/);
  await tap('Pick a slot');
  await see('Open 06:00–22:00');
});

test('the owner sees the contact until cancelling, and the reason reaches the booker', async () => {
  const [ground, player] = await scene();
  const { id } = await world.book(player, ground, world.at(2, '18:00'));
  await openApp({ as: ground.owner, at: `bookings/${id}` });
  await see(player.contact);
  await tap('Cancel booking');
  await fill('Reason', 'The roof leaks');
  await tap('Cancel booking');
  await see('Cancelled by the ground');
  expect(screen.queryByText(player.contact)).toBeNull();

  screen.unmount();
  await openApp({ as: player, at: 'notifications' });
  await tap(/cancelled your booking/);
  await see('The roof leaks');
});

test('a leader books a match’s ground for the team, on its day', async () => {
  const ground = await world.ground({ name: 'Derby Court' });
  const [home, away] = [await world.team(), await world.team()];
  const proposedAt = world.at(3, '18:00');
  const match = await world.match(home, away, {
    proposedAt,
    groundId: ground.id,
    locationText: null,
  });
  await openApp({ as: home.captain, at: `matches/${match.id}` });
  await see(/^Derby Court/);
  await see('Not booked');
  await tap('Book a ground for this match');
  await tap(`${SIX}, NPR 1,500`);
  await tap('Book');
  await see('You’re booked');
  expect(await bookingsOf(home.captain)).toMatchObject([{ startAt: proposedAt, teamId: home.id }]);
  await tap('Back');
  await tap('Back');
  await see('Booked');
});

test('the composer and the counter pick a listed ground of the sport', async () => {
  const sport = 'volleyball';
  const first = await world.ground({ name: 'First Hall', sports: [sport] });
  const second = await world.ground({ name: 'Second Hall', sports: [sport] });
  const [mine, theirs] = [await world.team({ sport }), await world.team({ sport })];
  await openApp({ as: mine.captain, at: `challenges/new?toTeamId=${theirs.id}` });
  await see(theirs.name);
  await fill('Location', 'Our yard');
  await tap('Browse listed grounds');
  await tap(/^First Hall/);
  await tap('Send challenge');
  await see('Pending');
  await see('First Hall');
  const [{ id, groundId }] = (await theirs.captain.get('/challenges')).items;
  expect(groundId).toBe(first.id);

  screen.unmount();
  await openApp({ as: theirs.captain, at: `challenges/${id}` });
  await tap('Counter');
  await tap('Browse listed grounds');
  await see('Second Hall');
  expect(screen.queryByText(/^Ground \d/)).toBeNull();
  await tap(/^Second Hall/);
  await tap('Send counter');
  await see(`Waiting for ${mine.name}`);
  expect(await mine.captain.get(`/challenges/${id}`)).toMatchObject({
    groundId: second.id,
    locationText: null,
  });
});

test('within two hours, Confirm warns and the booking has no Cancel', async () => {
  const [ground, player] = await scene();
  const startAt = world.at(1, '18:00');
  await advanceClock(msBetween(now(), startAt) - HOUR);
  await openApp({ as: player, at: confirmPath(ground, startAt) });
  await see(/you will not be able to cancel/);
  await tap('Book');
  await see('A booking can be cancelled up to 2 hours before it starts');
  expect(screen.queryByText('Cancel booking')).toBeNull();
});
