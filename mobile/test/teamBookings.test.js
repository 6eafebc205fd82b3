import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, see, tap } from './support/app';
import { world } from './support/server';

const button = (name) => screen.queryByRole('button', { name });

async function scene() {
  const team = await world.team({ name: 'Kings', size: 3 });
  const ground = await world.ground();
  const [captain, booker, player] = team.people;
  const book = () => world.book(booker, ground, world.at(2, '07:00'), { teamId: team.id });
  return { team, ground, captain, booker, player, book };
}

test('a teammate’s booking arrives on Home, and a player can only look at it', async () => {
  const { ground, booker, player, book } = await scene();
  await openApp({ as: player });
  await screen.findByRole('tab', { name: /Home/ });
  await book();
  await see(new RegExp(`Kings · booked by ${booker.displayName}`));
  await tap(new RegExp(`^${ground.name}`));
  await see('Booked by');
  expect(screen.queryByText(booker.contact)).toBeNull();
  expect([button('Cancel booking'), button('Ask the squad')]).toEqual([null, null]);
});

test('someone who is removed loses the team’s bookings from an open list', async () => {
  const { team, ground, captain, player, book } = await scene();
  await book();
  await openApp({ as: player, at: 'bookings' });
  await see(ground.name);
  expect(button('Cancel booking')).toBeNull();
  await captain.delete(`/teams/${team.id}/members/${player.id}`);
  await see('No upcoming bookings');
});

test('“Ask the squad” becomes “Open the match” when another leader has asked', async () => {
  const { team, captain, book } = await scene();
  const { id: bookingId } = await book();
  await openApp({ as: captain, at: `bookings/${bookingId}` });
  await see('Ask the squad');
  await world.ownMatch(team, { bookingId });
  await tap('Open the match');
  await see('NPR 1,500 in all');
});

test('a team’s own match is booked from its page, for that team', async () => {
  const { team, ground, captain } = await scene();
  const match = await world.ownMatch(team, { groundId: ground.id });
  await openApp({ as: captain, at: `matches/${match.id}` });
  await tap('Book a ground for this match');
  await tap('07:00–08:00, NPR 1,500');
  await see('The squad sees this booking, and that you made it.');
  await tap('Book');
  await tap('Open the match');
  await see('Booked');
});

test('a match at a listed ground hands its pin to the maps app', async () => {
  const { team, ground, player } = await scene();
  const match = await world.ownMatch(team, { groundId: ground.id });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openApp({ as: player, at: `matches/${match.id}` });
  await tap(`Directions to ${ground.name}`);
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining(`${ground.lat},${ground.lng}`));
});

test('“Ask the squad” schedules a match in the booking, at its price', async () => {
  const { captain, book } = await scene();
  const { id } = await book();
  await openApp({ as: captain, at: 'bookings' });
  await tap('Ask the squad');
  await tap(/^Schedule/);
  await see('NPR 1,500 in all');
  expect((await captain.get(`/bookings/${id}`)).matchId).toEqual(expect.any(String));
});

test('a leader who is asking the squad is told when the booking is cancelled', async () => {
  const { captain, booker, book } = await scene();
  const { id } = await book();
  await openApp({ as: captain, at: `bookings/${id}` });
  await tap('Ask the squad');
  await see('This is the time and ground of your booking.');
  await booker.post(`/bookings/${id}/cancel`, {});
  await see(/^That booking was cancelled/);
});

test('a booker goes from a booking to its cancelled match, and releases it there', async () => {
  const { team, captain, booker, book } = await scene();
  const { id } = await book();
  const match = await world.ownMatch(team, { bookingId: id });
  await captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });
  await openApp({ as: booker, at: `bookings/${id}` });
  await tap('Open the match');
  await tap('Release booking');
  await tap('Cancel booking');
  await waitFor(() => expect(screen.queryByText('Still booked')).toBeNull());
  expect((await booker.get(`/bookings/${id}`)).status).toBe('cancelled_by_user');
});
