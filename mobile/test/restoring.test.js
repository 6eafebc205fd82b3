import { screen, waitFor } from '@testing-library/react-native';
import { openApp, see, tap } from './support/app';
import { world } from './support/server';

const sizeOf = async ({ id, captain }) => (await captain.get(`/teams/${id}`)).memberCount;

test('a leader brings back someone who was removed', async () => {
  const team = await world.team({ size: 2 });
  const [captain, player] = team.people;
  await captain.delete(`/teams/${team.id}/members/${player.id}`);
  await openApp({ as: captain, at: `teams/${team.id}` });
  await tap(`Bring back ${player.displayName}`);
  await waitFor(() => expect(screen.queryByText('Bring back')).toBeNull());
  await see(player.displayName);
  expect(await sizeOf(team)).toBe(2);
});

test('a leader who declined by mistake reopens the request and approves it', async () => {
  const [team, person] = [await world.team(), await world.user({ displayName: 'Hema' })];
  await person.post('/teams/join', { username: team.username });
  await openApp({ as: team.captain, at: `teams/${team.id}?tab=requests` });
  await tap('Decline Hema');
  await tap('Reopen request from Hema');
  await tap('Approve Hema');
  await waitFor(async () => expect(await sizeOf(team)).toBe(2));
});
