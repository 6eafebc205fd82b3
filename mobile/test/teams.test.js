import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { fill, list, openApp, see, tap } from './support/app';
import { goOffline } from './support/network';
import { advanceClock, world } from './support/server';

const button = (name) => screen.queryByRole('button', { name });

test('a player gets no leader’s action, even through a link to the form', async () => {
  const team = await world.team({ size: 2 });
  await openApp({ as: team.people[1], at: `teams/form/${team.id}` });
  await see('Only the captain and vice-captains can do that');
  await tap('Back');
  await tap('Teams', 'tab');
  await tap(new RegExp(team.name));
  await screen.findByRole('tab', { name: 'Roster' });
  expect(screen.queryByRole('tab', { name: /Requests/ })).toBeNull();
  expect(button(/Edit team|Challenge|Join team/)).toBeNull();
});

test.each([
  ['futsal', true],
  ['cricket', false],
])('a %s captain is offered Challenge on a futsal team: %s', async (sport, offered) => {
  const [own, other] = [await world.team({ sport }), await world.team()];
  await openApp({ as: own.captain, at: 'teams' });
  await see(own.name);
  await fill('Join by username', other.username);
  await tap('Join');
  await tap(new RegExp(other.captain.displayName));
  await screen.findByRole('tab', { name: 'Roster' });
  expect(Boolean(button('Challenge'))).toBe(offered);
});

test('offline, the teams stay readable and nothing can be changed', async () => {
  const team = await world.team();
  await openApp({ as: team.captain, at: 'teams' });
  await see(team.name);
  goOffline();
  await see('Offline');
  expect(screen.getByText(team.name)).toBeOnTheScreen();
  expect(button('Join')).toBeDisabled();
  expect(button('Create team')).toBeDisabled();
});

test('a team’s page shows its record, its results and what is coming', async () => {
  const [home, away] = [await world.team(), await world.team()];
  const played = await world.match(home, away, { inHours: 3 });
  await advanceClock(DAY);
  await home.captain.post(`/matches/${played.id}/result`, { homeScore: 1, awayScore: 4 });
  await world.match(home, away);
  await openApp({ as: away.captain, at: `teams/${away.id}` });
  await screen.findByLabelText('Matches: 1, with 1 won, 0 drawn and 0 lost');
  await tap('Matches', 'tab');
  await see('Upcoming');
  await see('Recent results');
  await screen.findByRole('radio', { name: 'Yes' });
  expect(screen.getAllByRole('button', { name: new RegExp(home.name) })).toHaveLength(2);
});

test('the match history goes on past its first page', async () => {
  const home = await world.team();
  const matches = [];
  while (matches.length <= PAGE_SIZE) {
    matches.push(
      await world.match(home, await world.team(), { inHours: 3 * (matches.length + 1) }),
    );
  }
  await advanceClock(5 * DAY);
  for (const [homeScore, { id }] of matches.entries()) {
    await home.captain.post(`/matches/${id}/result`, { homeScore, awayScore: 0 });
  }
  await openApp({ as: await world.user(), at: `teams/${home.id}` });
  await tap('Matches', 'tab');
  await tap('See all');
  const listed = () => list().props.data.map((match) => match.id);
  await waitFor(() => expect(listed()).toHaveLength(PAGE_SIZE));
  fireEvent(list(), 'endReached');
  await waitFor(() => expect(listed()).toEqual(matches.map((match) => match.id).reverse()));
});
