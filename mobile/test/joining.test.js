import Clipboard from '@react-native-clipboard/clipboard';
import { screen, waitFor } from '@testing-library/react-native';
import { MAX_MEMBERS } from '#rules/limits.js';
import { fill, openApp, see, tap } from './support/app';
import { breakRoute } from './support/network';
import { world } from './support/server';
import { signInAs } from './support/steps';

async function find(text) {
  await fill('Join by username', text);
  await tap('Join');
}

const requestsOf = async (team) => (await team.captain.get(`/teams/${team.id}`)).requests;
const ask = (person, { username }) => person.post('/teams/join', { username });
const decide = (team, person, decision) =>
  team.captain.post(`/teams/${team.id}/members/${person.id}/${decision}`);

test('the field says what is wrong with a name, and offers near misses', async () => {
  const own = await world.team();
  const other = await world.team({ name: 'Thamel Tigers', username: 'tt_futsal' });
  await openApp({ as: own.captain, at: 'teams' });
  await find(other.captain.username);
  await see('That is a player’s username, not a team’s');
  await find(own.username);
  await see('You are already a member of this team');
  await find('Thamel');
  await see('No team has that username');
  expect(screen.getByLabelText('Join by username')).toHaveDisplayValue('Thamel');
  expect(screen.queryByText('You are already a member of this team')).toBeNull();
  await tap(/Thamel Tigers/);
  await see(other.captain.displayName);
  expect(await requestsOf(other)).toEqual([]);
});

test('a pasted link leads to a request with a note, which the Teams tab withdraws', async () => {
  const team = await world.team();
  await openApp({ as: await world.user(), at: 'teams' });
  await find(`Join us: https://play.example/t/${team.username.toUpperCase()}\u200b `);
  await fill('Note to the captain', 'Keeper');
  await tap('Ask to join');
  await see('Request sent');
  expect(await requestsOf(team)).toMatchObject([{ note: 'Keeper' }]);
  await tap('Back');
  await tap(`Withdraw request to ${team.name}`);
  await waitFor(() => expect(screen.queryByText('Pending requests')).toBeNull());
  expect(await requestsOf(team)).toEqual([]);
});

test('a request that fails keeps its note for the retry', async () => {
  const team = await world.team();
  await openApp({ as: await world.user(), at: `teams/${team.id}` });
  await tap('Join team');
  await fill('Note to the captain', 'Left wing');
  const mend = breakRoute('POST /teams/join');
  await tap('Ask to join');
  await screen.findByRole('alert');
  mend();
  await tap('Retry');
  await see('Request sent');
  expect(await requestsOf(team)).toMatchObject([{ note: 'Left wing' }]);
});

test('a link waits behind Sign-in, which names the team', async () => {
  const [team, asha] = [await world.team(), await world.user()];
  await ask(asha, team);
  await openApp({ at: `join/${team.username}` });
  await see(`You’re joining @${team.username}`);
  await signInAs(asha.contact);
  await see('You have already asked to join');
});

test('an approved player is led to the team’s next match', async () => {
  const [team, asha] = [await world.team(), await world.user()];
  await world.match(team, await world.team());
  await ask(asha, team);
  await openApp({ as: asha, at: `join/${team.username}` });
  await see('You have already asked to join');
  await decide(team, asha, 'approve');
  await see('You’re in!');
  await see('Can you play?');
  await tap('Open team');
  await tap(/A match needs your answer/);
  await screen.findByRole('radio', { name: 'Maybe' });
});

test('a declined player is told when they can ask again', async () => {
  const [team, asha] = [await world.team(), await world.user()];
  await ask(asha, team);
  await openApp({ as: asha, at: `join/${team.username}` });
  await see('You have already asked to join');
  await decide(team, asha, 'decline');
  await see('Your request was declined');
  await see(/You can ask to join again after .*\d/);
});

async function archivedTeam() {
  const team = await world.team();
  await world.ownMatch(team);
  await team.captain.delete(`/teams/${team.id}/members/${team.captain.id}`);
  return team;
}

test.each([
  [/That team is full/, () => world.team({ size: MAX_MEMBERS })],
  ['That team has been archived', archivedTeam],
  ['No team has that username', () => ({ username: 'nobody_here' })],
  ['No team has that username', () => ({ username: 'x' })],
])('a link that cannot be followed says: %s', async (message, makeTeam) => {
  await openApp({ as: await world.user(), at: `join/${(await makeTeam()).username}` });
  await see(message);
  expect(screen.queryByRole('button', { name: 'Ask to join' })).toBeNull();
});

test('the invitation can be copied', async () => {
  const team = await world.team();
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Invite players');
  await tap('Copy');
  await see(/Invitation copied/);
  expect(Clipboard.setString).toHaveBeenCalledWith(expect.stringContaining(`/t/${team.username}`));
});
