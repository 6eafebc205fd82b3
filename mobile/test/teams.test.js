import { screen } from '@testing-library/react-native';
import { DAY } from '#rules/time.js';
import { fill, openApp, see, tap } from './support/app';
import { goOffline, loseReply } from './support/network';
import { advanceClock, world } from './support/server';

const button = (name) => screen.queryByRole('button', { name });
const teamsOf = async (person) => (await person.get('/teams?mine=true')).items;

test('a name and a username make a team, with the rest taken from the profile', async () => {
  const cityId = await world.cityId('Pokhara');
  const asha = await world.user({ sports: ['cricket'], skill: 'advanced', cityId });
  await openApp({ as: asha, at: 'teams' });
  await see('No teams yet — create or join one');
  await tap('Create team');
  await fill('Team name', 'Lakeside Lions');
  await fill('Team username', 'Lakeside_XI');
  await tap('Create team');

  await see('@lakeside_xi');
  expect(screen.getByLabelText('Fair play: Not rated')).toBeOnTheScreen();
  expect(await teamsOf(asha)).toMatchObject([{ sport: 'cricket', skill: 'advanced', cityId }]);
  await tap('Back');
  expect(await screen.findByRole('button', { name: /Lakeside Lions/ })).toBeOnTheScreen();
});

test('a taken username is refused at its field, and a retry makes one team', async () => {
  const taken = await world.team();
  const bina = await world.user();
  await openApp({ as: bina, at: 'teams/form' });
  await fill('Team name', 'Second Side');
  await fill('Team username', taken.username.toUpperCase());
  await tap('Create team');
  await see('Username taken');
  expect(screen.getByLabelText('Team username')).toHaveProp('aria-invalid', true);

  await fill('Team username', 'second_side');
  loseReply('POST /teams');
  await tap('Create team');
  await tap('Retry');
  await see('@second_side');
  expect(await teamsOf(bina)).toMatchObject([{ name: 'Second Side' }]);
});

test('an edit sends only what changed, so another leader’s edit stays', async () => {
  const team = await world.team({ description: 'Tuesdays at seven' });
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Edit team');
  await fill('Team name', 'Renamed Rovers');
  await fill('Description', '');
  await team.captain.patch(`/teams/${team.id}`, { skill: 'beginner' });
  await tap('Save changes');

  await screen.findByRole('heading', { name: 'Renamed Rovers' });
  const saved = await team.captain.get(`/teams/${team.id}`);
  expect(saved).toMatchObject({ description: '', skill: 'beginner' });
});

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
  await tap(new RegExp(other.username));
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
  expect(screen.getAllByRole('button', { name: new RegExp(home.name) })).toHaveLength(2);
});
