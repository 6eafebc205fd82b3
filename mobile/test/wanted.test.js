import { screen } from '@testing-library/react-native';
import { fill, openApp, see, settled, tap } from './support/app';
import { loseReply } from './support/network';
import { fixture, readyFixture } from './support/scenes';
import { world } from './support/server';
import { cutSocket } from './support/sockets';

async function posted(wanted, fields) {
  const team = await world.team(fields);
  const path = `/matches/${(await world.ownMatch(team)).id}`;
  await team.captain.put(`${path}/wanted`, wanted);
  return { team, path, at: `${path.slice(1)}/wanted` };
}

test('“Need 5 available” offers to find the players who are missing', async () => {
  const { home, match, at } = await fixture({ size: 3 });
  await world.answer(match, home.people, 'yes');
  await openApp({ as: home.captain, at });
  await tap(/^(Mark r|R)eady/);
  await see('Need 5 available');
  await tap('Find 2 players');
  await tap('Post');
  await tap('Needs 2 players · No offers waiting');

  await tap('Edit post');
  await fill('Players needed', '0');
  await tap('Save');
  await see('Enter a whole number from 1 to 20');
  await fill('Players needed', '3');
  await tap('Save');
  await see('Needs 3 players');
  await tap('Take down');
  await tap('Take down');
  await see('Nobody is needed for this match');
});

test('a cleared ready offers the same', async () => {
  const { home, match, at } = await readyFixture();
  await world.answer(match, [home.people[1]], 'no');
  await openApp({ as: home.captain, at });
  await tap('Find 1 player');
  await tap('Post');
  await see('Needs 1 player · No offers waiting');
});

test('a new match finds its opponent, whose offer arrives live', async () => {
  const [home, away] = [await world.team(), await world.team({ name: 'Wolves' })];
  await openApp({ as: home.captain, at: 'matches/new' });
  await tap('Find one', 'radio');
  await tap('Schedule');
  await tap('Post');
  await see('Needs an opponent · No offers waiting');

  const [{ id }] = (await home.captain.get(`/teams/${home.id}/upcoming`)).items;
  await away.captain.post(`/matches/${id}/offers`, { teamId: away.id });
  await tap('Needs an opponent · 1 offer');
  await tap('Accept Wolves');
  await tap('Accept');
  await see('Offer accepted');
  await tap('Open the match');
  await screen.findAllByText('Wolves');
  expect(screen.queryByText('Find an opponent')).toBeNull();
});

test('a leader offers their team from Discover, once despite a lost reply, and withdraws', async () => {
  const { team, path } = await posted({ opponent: true }, { name: 'Hawks', sport: 'cricket' });
  const ours = await world.team({ name: 'Owls', sport: 'cricket' });
  await openApp({ as: ours.captain, at: 'discover' });
  await tap('Wanted', 'tab');
  await see('Needs an opponent');
  await tap(/Hawks/);
  await tap('Offer my team');
  await fill('Note', 'We bring the ball');
  loseReply(`POST ${path}/offers`);
  await tap('Send offer');
  await tap('Retry');
  await see('Offer sent: Owls');
  const [{ offers }] = (await team.captain.get(`${path}/wanted`)).items;
  expect(offers.map(({ note }) => note)).toEqual(['We bring the ball']);
  await tap('Withdraw offer');
  await see('Offer withdrawn: Owls');
});

test('a post that closes under an offer says so, and keeps the note', async () => {
  const { team, path, at } = await posted({ players: 1 });
  await openApp({ as: await world.user(), at });
  await tap('Offer to play');
  await fill('Note', 'In goal');
  await team.captain.put(`${path}/wanted`, { players: 0 });
  await tap('Send offer');
  await see('They are no longer looking');
  await settled();
  expect(screen.getByDisplayValue('In goal')).toBeTruthy();
});

test('accepting an offer that was withdrawn meanwhile says why it has gone', async () => {
  const { team, path, at } = await posted({ opponent: true });
  const away = await world.team({ name: 'Lions' });
  const { id } = await away.captain.post(`${path}/offers`, { teamId: away.id });
  cutSocket();
  await openApp({ as: team.captain, at });
  await tap('Accept Lions');
  await away.captain.delete(`${path}/offers/${id}`);
  await tap('Accept');
  await see(/^No offers are waiting/);
  await see('This offer has been withdrawn');
});

test('Home’s “See all” opens the board', async () => {
  await posted({ players: 1 });
  await openApp({ as: await world.user() });
  await tap('See all that teams need');
  await screen.findByRole('tab', { name: 'Wanted', selected: true });
});

test('ending a series says that a week with an opponent stays', async () => {
  const [home, away] = [await world.team(), await world.team()];
  await world.ownMatch(home, { repeat: 'weekly' });
  const weeks = (await home.captain.get(`/teams/${home.id}/upcoming`)).items;
  const path = `/matches/${weeks.at(-1).id}`;
  await home.captain.put(`${path}/wanted`, { opponent: true });
  const { id } = await away.captain.post(`${path}/offers`, { teamId: away.id });
  await home.captain.post(`${path}/offers/${id}/accept`);
  await openApp({ as: home.captain, at: `matches/${weeks[0].id}` });
  await tap(/^Cancel match/);
  await tap('This and following', 'radio');
  await see(/A week agreed with an opponent stays/);
});

test('a squad that cannot make up the numbers is offered the board, until it has posted', async () => {
  const { home, match, at } = await fixture({ size: 3 });
  await world.answer(match, home.people, 'yes');
  await openApp({ as: home.captain, at });
  await tap('Find 2 players');
  expect((await screen.findByLabelText(/^Note/)).props.multiline).toBe(true);
  await tap('Post');
  await see('Posted. You will be told of each offer.');
  expect(screen.queryByText('Find 2 players')).toBeNull();
});

test('the post that was tapped comes first, and an accept that leaves it open says who is in', async () => {
  const { team, path } = await posted({ opponent: true, players: 2 });
  await (await world.user({ displayName: 'Gita' })).post(`${path}/offers`, {});
  await openApp({ as: team.captain, at: path.slice(1) });
  await tap('Needs 2 players · 1 offer');
  const [first] = await screen.findAllByText(/^Needs (2 players|an opponent)$/);
  expect(first).toHaveTextContent('Needs 2 players');
  await tap('Accept Gita');
  await tap('Accept');
  await see('Gita is in, and has been told.');
});

test('a player who has said yes elsewhere is warned before offering', async () => {
  const ours = await world.team();
  await world.answer(await world.ownMatch(ours), ours.people, 'yes');
  await openApp({ as: ours.captain, at: (await posted({ players: 1 })).at });
  await tap('Offer to play');
  await see(/Can you make both\?$/);
});

test('Home leaves out a post that has declined the user', async () => {
  const cityId = await world.cityId('Pokhara');
  const player = await world.user({ cityId });
  const { team, path } = await posted({ players: 1 }, { name: 'Lakers', cityId });
  await posted({ players: 1 }, { name: 'Gliders', cityId });
  const { id } = await player.post(`${path}/offers`, {});
  await team.captain.post(`${path}/offers/${id}/decline`);
  await openApp({ as: player });
  await see('Gliders');
  expect(screen.queryByText('Lakers')).toBeNull();
});

test('a leader who follows a mail to a post that has closed is led to the match', async () => {
  const { team, path, at } = await posted({ players: 1 });
  await team.captain.put(`${path}/wanted`, { players: 0 });
  await openApp({ as: team.captain, at });
  await tap('Open the match');
  await see('Can you play?');
});
