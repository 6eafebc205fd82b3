import { screen, waitFor } from '@testing-library/react-native';
import { MAX_EARLIER_USERNAMES } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { fill, openApp, see, settled, tap } from './support/app';
import { loseReply } from './support/network';
import { advanceClock, world } from './support/server';
import { cutSocket } from './support/sockets';

const place = (team, person) => `/teams/${team.id}/members/${person.id}`;
const view = (team, person = team.captain) => person.get(`/teams/${team.id}`);
const ask = (person, { username }, note) => person.post('/teams/join', { username, note });
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

/** Opens a screen that hears nothing live. */
async function openUnaware(as, at, text) {
  cutSocket();
  await openApp({ as, at });
  await screen.findAllByText(text);
  await settled();
}

test.each([
  ['the Teams tab', () => 'teams'],
  ['the team’s page', (team) => `teams/${team.id}`],
  ['the join screen', (team) => `join/${team.username}`],
])('on %s, Withdraw just after an approval leaves the player in, and says so', async (_, path) => {
  const [team, asha] = [await world.team(), await world.user()];
  await ask(asha, team);
  await openUnaware(asha, path(team), /^Withdraw/);
  await team.captain.post(`${place(team, asha)}/approve`);
  await tap(/^Withdraw request/);
  await see('Not withdrawn');
  await settled();
  expect(screen.queryByText(/^Withdraw/)).toBeNull();
  await see(/so you are in/);
  expect((await view(team)).memberCount).toBe(2);
});

test('Leave asks again if the others left while it was asking', async () => {
  const team = await world.team({ size: 2 });
  const [captain, last] = team.people;
  await openApp({ as: last, at: `teams/${team.id}` });
  await tap('Leave team');
  await see(`Leave ${team.name}?`);
  await captain.delete('/me');
  await tap('Leave');
  await see(/nothing was done\.\s+You are its last member/);
  expect((await view(team, last)).archivedAt).toBeNull();
  await tap('Archive team');
  await waitFor(async () => expect((await view(team, last)).archivedAt).toBeTruthy());
});

test('a hand-over asks again if it would cost the captain more than it said', async () => {
  const team = await world.team({ size: 2 });
  const vice = team.people[1];
  await world.setRole(team, vice, 'vice_captain');
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Leave team');
  await tap(`Make ${vice.displayName} captain`);
  await see(/you become a vice-captain/);
  await vice.patch(place(team, vice), { role: 'player' });
  await tap('Pass captaincy');
  await see(/is now a player, so nothing was done\.\s+They become the captain and you become a p/);
  await tap('Cancel');
  expect((await view(team)).viewer.role).toBe('captain');
});

test('Decline shows a request that was made again, and does not decline it unread', async () => {
  const [team, asha] = [await world.team(), await world.user()];
  await ask(asha, team);
  await openUnaware(team.captain, `teams/${team.id}?tab=requests`, 'Decline');
  await asha.delete(`/me/requests/${team.id}`);
  await advanceClock(MINUTE);
  await ask(asha, team, 'Your keeper');
  await tap(`Decline ${asha.displayName}`);
  await screen.findAllByText(/Your keeper/);
  expect((await view(team)).requestCount).toBe(1);
});

test('Close ground asks again about bookings that the screen had not heard of', async () => {
  const [ground, player] = [await world.ground(), await world.user()];
  await openUnaware(ground.owner, `owner/grounds/${ground.id}`, 'Open the day sheet');
  await world.book(player, ground, world.at(2, '08:00'));
  await tap('Close ground');
  await see(/^Players can no longer find or book it/);
  await tap('Close ground');
  await see(/nothing was done\.\s+Its 1 future booking is cancelled/);
  await tap('Keep open');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await world.notices(player, 'booking_cancelled')).toEqual([]);
});

test('Delete account stops, and lists what is new, if its list was out of date', async () => {
  const team = await world.team({ size: 2 });
  const [captain, other] = team.people;
  await openUnaware(captain, 'settings/delete', `${other.displayName} becomes captain.`);
  await other.delete(place(team, other));
  await tap('Delete my account');
  await tap('Delete');
  await see(/^Nothing was done/);
  await see('You are its last member, so it is archived. Its description and images are erased.');
  await tap('Delete my account');
  await tap('Delete');
  await see('Your account has been deleted.');
});

test('"already a member" goes when the membership does', async () => {
  const team = await world.team({ size: 2 });
  const asha = team.people[1];
  await openApp({ as: asha, at: 'teams' });
  await fill('Join by username', `Join us @${team.username}.`);
  await tap('Join');
  await see('You are already a member of this team');
  await asha.delete(place(team, asha));
  await gone('You are already a member of this team');
});

test('a withdrawn request leaves neither "sent" nor its lost reply behind', async () => {
  const team = await world.team();
  await openApp({ as: await world.user(), at: `join/${team.username}` });
  loseReply('POST /teams/join');
  await tap('Ask to join');
  await see('Request sent');
  await tap('Withdraw request');
  await screen.findByRole('button', { name: 'Ask to join' });
  expect(screen.queryByText('Request sent')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a team at the rename limit is offered its earlier usernames, not a free one', async () => {
  const { id, captain, username } = await world.team();
  for (let count = 0; count < MAX_EARLIER_USERNAMES; count++) {
    await captain.patch(`/teams/${id}`, { username: `renamed_${count}` });
  }
  await openApp({ as: captain, at: `teams/${id}` });
  await tap('Edit team');
  await fill('Team username', 'one_more');
  await see(/A team keeps at most 5 earlier usernames/);
  await tap(new RegExp(username));
  await see(new RegExp(`@${username} is free`));
});
