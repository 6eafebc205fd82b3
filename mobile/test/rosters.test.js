import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, tap } from './support/app';
import { world } from './support/server';

async function join(text) {
  await fill('Join by username', text);
  await tap('Join');
}

async function requester(team, displayName) {
  const person = await world.user({ displayName });
  await person.post('/teams/join', { username: team.username });
  return person;
}

test('joining by username says what happened each time', async () => {
  const [own, other] = [await world.team(), await world.team()];
  await openApp({ as: own.captain, at: 'teams' });
  await join('nobody_here');
  await see('No team has that username');
  expect(screen.getByLabelText('Join by username')).toHaveDisplayValue('nobody_here');
  await join(other.captain.username);
  await see('That is a player’s username, not a team’s');
  await join(own.username);
  await see('You are already a member of this team');

  await join(` @${other.username.toUpperCase()} `);
  await see('Request sent');
  await see('Waiting for approval');
  expect(screen.queryByText('You are already a member of this team')).toBeNull();
  const { requests } = await other.captain.get(`/teams/${other.id}`);
  expect(requests).toMatchObject([{ userId: own.captain.id }]);
});

test('“Request sent” goes once the request has been decided', async () => {
  const [team, asha] = [await world.team(), await world.user()];
  await openApp({ as: asha, at: 'teams' });
  await join(team.username);
  await see('Request sent');
  await tap(new RegExp(team.username));
  await team.captain.post(`/teams/${team.id}/members/${asha.id}/approve`);
  await tap('Back');
  await see('My teams');
  await waitFor(() => expect(screen.queryByText('Request sent')).toBeNull());
});

test('a visitor asks to join from the team’s page', async () => {
  const team = await world.team();
  await openApp({ as: await world.user(), at: `teams/${team.id}` });
  await tap('Join team');
  await see('Waiting for approval');
  expect(screen.queryByRole('button', { name: 'Join team' })).toBeNull();
});

test('a leader approves one request and declines another', async () => {
  const team = await world.team();
  const bina = await requester(team, 'Bina');
  await requester(team, 'Chandra');
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Requests, 2', 'tab');
  await tap('Approve Bina');
  await see('Bina is now on the roster');
  await tap('Decline Chandra');
  await see('You declined Chandra’s request');
  await see('No requests waiting');
  const { members } = await team.captain.get(`/teams/${team.id}`);
  expect(members.map((member) => member.userId)).toEqual([team.captain.id, bina.id]);
});

test('approving a request that was just withdrawn says so', async () => {
  const team = await world.team();
  const dipak = await requester(team, 'Dipak');
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Requests, 1', 'tab');
  await dipak.delete(`/teams/${team.id}/members/${dipak.id}`);
  await tap('Approve Dipak');
  await see('No requests waiting');
  expect(await see('Request withdrawn')).toBeOnTheScreen();
});
