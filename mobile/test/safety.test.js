import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { rivals, shown } from './support/chat';
import { everythingStored } from './support/device';
import { hide, world } from './support/server';

async function block(name) {
  await tap(new RegExp(`^Block ${name}`));
  await tap('Block');
  await see(`You have blocked ${name}.`);
  await tap('Close');
}

async function report(what) {
  await tap(new RegExp(`^Report this ${what}`));
  await fill('What is wrong?', 'It asks for money up front');
  await tap('Send report');
  await see('Report sent');
}

test('blocking from a message hides that person’s, while the chat goes on, until Settings undoes it', async () => {
  const { kings, bulls, say, at } = await rivals();
  const vice = bulls.people[1];
  await world.setRole(bulls, vice, 'vice_captain');
  await say(bulls.captain, 'Line 1');
  await say(vice, 'Line 2');
  await say(bulls.captain, 'Line 3');
  await openApp({ as: kings.captain, at });
  await tap(new RegExp(`^More options for ${vice.displayName}’s message`));
  await report('message');
  await block(vice.displayName);
  await waitFor(() => expect(shown(/^Line/)).toEqual(['Line 1', 'Line 3']));
  await say(vice, 'Line 4');
  await say(bulls.captain, 'Line 5', 'Line 6');
  await waitFor(async () => expect(await everythingStored()).toMatch(/Line 3.*Line 5.*Line 6/));
  expect(shown(/^Line/)).toEqual(['Line 1', 'Line 3', 'Line 5', 'Line 6']);

  await restartApp({ at: 'settings' });
  await tap('Blocked people');
  await tap(`Unblock ${vice.displayName}`);
  await see('Nobody is blocked');
  await restartApp({ at });
  await see('Line 4');
});

test('blocking from a challenge or a request ends it', async () => {
  const { kings, bulls, challenge } = await rivals();
  await openApp({ as: bulls.captain, at: `challenges/${challenge.id}` });
  await tap(`More options for ${kings.captain.displayName}`);
  await block(kings.captain.displayName);
  await see('Cancelled');

  const stranger = await world.user({ displayName: 'Zed' });
  await stranger.post('/teams/join', { username: bulls.username });
  await restartApp({ at: `teams/${bulls.id}?tab=requests` });
  await tap('More options for Zed');
  await block('Zed');
  await see(/^Withdrawn, blocked/);
});

test('a person, team, ground and tournament are each reported from their own page', async () => {
  const [team, ground, cup] = [await world.team(), await world.ground(), await world.tournament()];
  const me = await world.user();
  await openApp({ as: me, at: `players/${me.id}` });
  await see(me.displayName);
  expect(screen.queryByRole('button', { name: /^More options/ })).toBeNull();
  for (const [what, at] of [
    ['person', `players/${team.captain.id}`],
    ['team', `teams/${team.id}`],
    ['ground', `grounds/${ground.id}`],
    ['tournament', `tournaments/${cup.id}`],
  ]) {
    await restartApp({ at });
    await tap(/^More options/);
    await report(what);
  }
});

test('a blocked person’s page says so, and offers no invitation until it is undone', async () => {
  const [{ captain }, zed] = [await world.team(), await world.user({ displayName: 'Zed' })];
  await captain.put(`/me/blocked/${zed.id}`);
  await openApp({ as: captain, at: `players/${zed.id}` });
  await see('You have blocked Zed.');
  expect(screen.queryByText('Invite to your team')).toBeNull();
  await tap(/^Unblock Zed/);
  await see('Invite to your team');
});

test('a hidden team is marked in its captain’s list, and New match says why it cannot play', async () => {
  const team = await world.team();
  await hide('team', team);
  await openApp({ as: team.captain, at: 'teams' });
  await see('Hidden');
  await restartApp({ at: 'matches/new' });
  await see(/^Only its members can see this team/);
});

test('a hidden ground offers its owner no slot and no copy', async () => {
  const ground = await world.ground();
  await hide('ground', ground);
  await openApp({ as: ground.owner, at: 'owner' });
  await see('No open courts');
  for (const at of [`grounds/${ground.id}`, `owner/grounds/${ground.id}`]) {
    await restartApp({ at });
    await see(/^Only you can see this ground/);
    expect(screen.queryByText(/^(Pick a slot|Add another court)$/)).toBeNull();
  }
});

test('a booking that went with its hidden ground does not blame the ground', async () => {
  const [ground, player] = [await world.ground(), await world.user()];
  const earlier = await world.book(player, ground, world.at(2, '17:00'));
  await world.book(player, ground, world.at(2, '18:00'));
  await ground.owner.post(`/bookings/${earlier.id}/cancel`, { reason: 'The roof leaks' });
  await hide('ground', ground);
  await openApp({ as: player, at: 'bookings' });
  await tap('Cancelled', 'tab');
  await see('Cancelled by the ground');
  await see('Cancelled by this service');
  await tap(/18:00–19:00/);
  await see(/^The people who run this service hid this ground/);
});

test('a hidden team’s chat tells both sides why it is read-only, and suggests no challenge', async () => {
  const { kings, bulls, at } = await rivals();
  await hide('team', bulls);
  for (const { captain } of [kings, bulls]) {
    await openApp({ as: captain, at });
    await see(/^One of these teams has been hidden/);
    expect(screen.queryByText(/Send a challenge/)).toBeNull();
    screen.unmount();
  }
});

test('an organiser cannot report their own tournament, even once it cannot be edited', async () => {
  const cup = await world.tournament();
  await hide('tournament', cup);
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  await see(/^Only you can see this tournament/);
  expect(screen.queryByRole('button', { name: /^(More options|Edit)/ })).toBeNull();
});

test('a barred player is told on the ground’s page, and before Book', async () => {
  const [ground, player] = [await world.ground(), await world.user()];
  const path = `/owner/barred/${player.id}`;
  await ground.owner.put(path);
  await openApp({ as: player, at: `grounds/${ground.id}/book?startAt=${world.at(2, '18:00')}` });
  await see(/not taking bookings from you/);
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();

  await restartApp({ at: `grounds/${ground.id}` });
  await see(/not taking bookings from you/);
  expect(screen.queryByText('Pick a slot')).toBeNull();
  await ground.owner.delete(path);
  await see('Pick a slot');
});
