import { screen, waitFor } from '@testing-library/react-native';
import { openApp, quiet, see, tap } from './support/app';
import { loseReply } from './support/network';
import { world } from './support/server';
import { cutSocket } from './support/sockets';

async function invited() {
  const [team, guest] = [await world.team(), await world.user()];
  await team.captain.post(`/teams/${team.id}/invitations`, { username: guest.username });
  return { team, guest };
}
const openTo = async (guest) => (await guest.get('/me/invitations')).items.map(({ id }) => id);

test('the join screen offers someone invited to join, and not to ask', async () => {
  const { team, guest } = await invited();
  await openApp({ as: guest, at: `join/${team.username}` });
  await see(`${team.captain.displayName} invited you to join`);
  expect(screen.queryByText('Ask to join')).toBeNull();
  await tap(`Join ${team.name}`);
  await see('You’re in!');
});

test('after declining on the team’s page, a player can still ask', async () => {
  const { team, guest } = await invited();
  await openApp({ as: guest, at: `teams/${team.id}` });
  await tap(`Decline invitation from ${team.name}`);
  await see('Join team');
  expect(await openTo(guest)).toEqual([]);
});

test('Join on an invitation that was withdrawn says so, and sends no request', async () => {
  const { team, guest } = await invited();
  await openApp({ as: guest, at: 'teams' });
  await see('Invitations');
  await quiet();
  cutSocket();
  await team.captain.delete(`/teams/${team.id}/invitations/${guest.id}`);
  await tap(`Join ${team.name}`);
  await see('This invitation was withdrawn or has lapsed');
  expect((await guest.get('/me/requests')).items).toEqual([]);
});

test('a leader of two teams picks one on the player’s page, and a lost reply is no failure', async () => {
  const [{ captain }, guest] = [await world.team({ name: 'Alphas' }), await world.user()];
  const second = await world.team({ name: 'Betas', captain });
  await openApp({ as: captain, at: `players/${guest.id}` });
  await tap('Betas', 'radio');
  loseReply(`POST /teams/${second.id}/invitations`);
  await tap('Invite to Betas');
  await see('Invited');
  expect(await openTo(guest)).toEqual([second.id]);
  await tap(`Withdraw invitation to ${guest.displayName}`);
  await see('Invite to Betas');
  expect(screen.queryByText('Retry')).toBeNull();
  await tap('Invite to Betas');
  await see('Invited');
});

test('a leader withdraws from the roster', async () => {
  const { team, guest } = await invited();
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap(`Withdraw invitation to ${guest.displayName}`);
  await waitFor(() => expect(screen.queryByText('Invitations')).toBeNull());
  expect(await openTo(guest)).toEqual([]);
});
