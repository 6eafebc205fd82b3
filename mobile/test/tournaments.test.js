import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, tap } from './support/app';
import { goOffline, loseReply, sent } from './support/network';
import { world } from './support/server';
import { choosePlace } from './support/steps';
import { pickWallClock } from './support/wallClock';

const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const read = ({ id, organiser }) => organiser.get(`/tournaments/${id}`);
const enter = ({ id, organiser }, { username }) =>
  organiser.post(`/tournaments/${id}/teams`, { username });

test('each tab lists its own tournaments, or says that it has none', async () => {
  await world.tournament({ name: 'Spring Cup' });
  await world.tournament({ name: 'Night League', from: 0, to: 0 });
  await openApp({ as: await world.user(), at: 'tournaments' });
  await see('Spring Cup');
  expect(screen.queryByRole('button', { name: 'New tournament' })).toBeNull();
  await tap('Ongoing', 'tab');
  await see('Night League');
  expect(screen.queryByText('Spring Cup')).toBeNull();
  await tap('Completed', 'tab');
  await see('No tournaments in this tab');
});

test('a player reads the details, and cannot change them', async () => {
  const cup = await world.tournament({
    startDate: '2020-02-28',
    endDate: '2020-03-02',
    locationText: 'Town Hall',
  });
  await enter(cup, await world.team({ name: 'Kings' }));
  await openApp({ as: await world.user(), at: `tournaments/${cup.id}` });
  await see('28 Feb – 2 Mar 2020');
  for (const fact of ['Town Hall · Kathmandu', 'NPR 5,000 a team.', 'Kings', 'Not announced yet']) {
    await see(fact);
  }
  const changes = /Edit tournament|Set winner|Add team|Remove/;
  expect(screen.queryByRole('button', { name: changes })).toBeNull();
});

test('an owner creates one at their ground, once, though the reply is lost', async () => {
  const { owner, id } = await world.ground({ name: 'Court One' });
  await openApp({ as: owner, at: 'owner/tournament-form' });
  await fill('Tournament name', 'Harvest Cup');
  await tap('Futsal', 'radio');
  await tap('Court One', 'radio');
  await pickWallClock('First day', world.day(9));
  await pickWallClock('Last day', world.day(8));
  await tap('Create tournament');
  await see('The end must come after the start');

  await pickWallClock('First day', world.day(10));
  loseReply('POST /tournaments');
  await tap('Create tournament');
  await see('Participating teams');
  expect((await owner.get('/tournaments?mine=true')).items).toMatchObject([
    { name: 'Harvest Cup', groundId: id, startDate: world.day(10), endDate: world.day(10) },
  ]);
});

test('an edit is saved, and a refusal lands on its field', async () => {
  const cup = await world.tournament();
  await enter(cup, await world.team());
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  await tap('Edit tournament');
  await fill('Entry details', 'Free to enter');
  await tap('Cricket', 'radio');
  await tap('Save changes');
  await see('Remove the teams and decline any requests before changing the sport');
  await tap('Futsal', 'radio');
  await tap('Save changes');
  await see('Free to enter');
  expect(await read(cup)).toMatchObject({ sport: 'futsal', description: cup.description });
});

test('the organiser adds teams by username, and takes one off', async () => {
  const cup = await world.tournament();
  const [kings, batters] = [
    await world.team({ name: 'Kings' }),
    await world.team({ sport: 'cricket' }),
  ];
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  for (const [username, outcome] of [
    ['nobody_here', 'No team has that username'],
    [batters.username, 'That team plays another sport'],
    [`@${kings.username.toUpperCase()}`, 'Kings'],
  ]) {
    await fill('Team’s username', username);
    await tap('Add team');
    await see(outcome);
  }
  expect(screen.getByLabelText('Team’s username')).toHaveDisplayValue('');
  await tap('Remove Kings');
  await tap('Remove');
  await see('No teams listed yet');
  expect((await read(cup)).teams).toEqual([]);
});

test('the winner is a listed team, and can be corrected to another by username', async () => {
  const cup = await world.tournament({ from: -3, to: -1 });
  const bulls = await world.team({ name: 'Bulls' });
  await enter(cup, await world.team({ name: 'Kings' }));
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  await tap('Set winner');
  await tap(/^Kings/);
  await tap('Confirm winner');
  await gone('Who won?');
  await screen.findByLabelText('Winner: Kings');
  expect(screen.queryByRole('button', { name: 'Remove Kings' })).toBeNull();

  await tap('Change winner');
  await fill('Winner’s username', bulls.username);
  await tap('Choose this team');
  await tap('Confirm winner');
  await screen.findByLabelText('Winner: Bulls');
  expect((await read(cup)).winnerTeamId).toBe(bulls.id);
});

test('no winner is offered on the last day, and nothing can be changed offline', async () => {
  const cup = await world.tournament({ from: -1, to: 0 });
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  await see('Ongoing');
  expect(screen.queryByText('Set winner')).toBeNull();
  goOffline();
  await see('Offline');
  expect(screen.getByRole('button', { name: 'Add team' })).toBeDisabled();
  expect(sent.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
});

test('a notice opens its tournament', async () => {
  const cup = await world.tournament({ name: 'Winter Cup' });
  const kings = await world.team({ name: 'Kings' });
  await enter(cup, kings);
  await openApp({ as: kings.captain, at: 'notifications' });
  await tap(/Kings is invited to Winter Cup/);
  await see('Participating teams');
});

test('Home features the tournaments of the user’s province', async () => {
  const cityId = await world.cityId('Pokhara');
  const organiser = await world.user({ role: 'owner', cityId });
  await world.tournament({ name: 'Lakeside Cup', organiser });
  await world.tournament({ name: 'Faraway Cup' });
  await openApp({ as: await world.user({ cityId }) });
  await see('Lakeside Cup');
  expect(screen.queryByText('Faraway Cup')).toBeNull();
  await tap(/Lakeside Cup/);
  await see('Participating teams');
});

test('the organiser calls one off with a reason, and can then change nothing', async () => {
  const cup = await world.tournament();
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  await tap('Call off tournament');
  await fill('Reason', 'The roof leaks');
  await tap('Call it off');
  await see('Called off');
  await see('The roof leaks');
  expect(screen.queryByRole('button', { name: /Edit tournament|Add team|Call/ })).toBeNull();
});

test('the city of one held somewhere else can be corrected', async () => {
  const cup = await world.tournament({ locationText: 'Pokhara Stadium' });
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  await tap('Edit tournament');
  await choosePlace('City', 'Pokhara');
  await tap('Save changes');
  await see('Pokhara Stadium · Pokhara');
});

test('the Completed list names the winner as soon as its pop-up does', async () => {
  const cup = await world.tournament({ name: 'Maghe Cup', from: -1, to: -1 });
  const yaks = await world.team({ name: 'Yaks' });
  await openApp({ as: yaks.captain, at: 'tournaments?status=completed' });
  await see('Maghe Cup');
  await cup.organiser.put(`/tournaments/${cup.id}/winner`, { teamId: yaks.id });
  await see('Winner: Yaks');
});
