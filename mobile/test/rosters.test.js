import { screen } from '@testing-library/react-native';
import { MAX_MEMBERS } from '#rules/limits.js';
import { openApp, see, tap } from './support/app';
import { breakRoute, holdReply } from './support/network';
import { world } from './support/server';

async function requester(team, displayName) {
  const person = await world.user({ displayName });
  await person.post('/teams/join', { username: team.username });
  return { ...person, path: `/teams/${team.id}/members/${person.id}` };
}

const openRequests = (team) => openApp({ as: team.captain, at: `teams/${team.id}?tab=requests` });

test('a leader’s decisions show at once, and none waits for another', async () => {
  const team = await world.team();
  const bina = await requester(team, 'Bina');
  await requester(team, 'Chandra');
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Requests, 2', 'tab');
  const held = holdReply(`POST ${bina.path}/approve`);
  await tap('Approve Bina');
  await see('Approving Bina…');
  const release = await held;
  await tap('Decline Chandra');
  await see('You declined Chandra’s request');
  release();
  await see('Bina is now on the roster');
  await see('No requests waiting');
  const { members } = await team.captain.get(`/teams/${team.id}`);
  expect(members.map((member) => member.userId)).toEqual([team.captain.id, bina.id]);
});

test('a decision that fails gives the buttons back', async () => {
  const team = await world.team();
  const bina = await requester(team, 'Bina');
  await openRequests(team);
  const mend = breakRoute(`POST ${bina.path}/approve`);
  await tap('Approve Bina');
  await screen.findByRole('alert');
  mend();
  await tap('Approve Bina');
  await see('Bina is now on the roster');
});

test('a leader with a stale list hears what happened first', async () => {
  const team = await world.team({ size: 2 });
  const vice = team.people[1];
  await world.setRole(team, vice, 'vice_captain');
  const [dipak, esha] = [await requester(team, 'Dipak'), await requester(team, 'Esha')];
  await openRequests(team);
  await see('2 players waiting');
  breakRoute(`GET /teams/${team.id}`);
  await dipak.delete(dipak.path);
  await vice.post(`${esha.path}/approve`);
  await tap('Approve Dipak');
  await see('Request withdrawn');
  await tap('Decline Esha');
  await see(`Already approved by ${vice.displayName}`);
});

test('a request that is settled elsewhere keeps its place in the list', async () => {
  const team = await world.team();
  const dipak = await requester(team, 'Dipak');
  await openRequests(team);
  await see('1 player waiting');
  await dipak.delete(dipak.path);
  await see('Withdrawn, blocked, or declined by another leader');
  await dipak.post('/teams/join', { username: team.username });
  await see('1 player waiting');
});

test('approving all says so when the team fills up first', async () => {
  const team = await world.team({ size: MAX_MEMBERS - 2 });
  for (const name of ['Bina', 'Chandra', 'Dipak']) await requester(team, name);
  await openRequests(team);
  await tap('Approve all');
  await see('The team filled up first, so 1 player is still waiting.');
  expect(screen.getAllByText(/is now on the roster/)).toHaveLength(2);
  expect((await team.captain.get(`/teams/${team.id}`)).memberCount).toBe(MAX_MEMBERS);
});
