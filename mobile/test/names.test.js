import { screen } from '@testing-library/react-native';
import { fill, openApp, see, tap } from './support/app';
import { breakRoute, loseReply } from './support/network';
import { world } from './support/server';

const open = (team, as = team.captain, tab = '') => openApp({ as, at: `teams/${team.id}${tab}` });
const read = (team) => team.captain.get(`/teams/${team.id}`);
const others = async (team) => (await read(team)).members.slice(1).map((each) => each.displayName);

async function requester(team, displayName) {
  const person = await world.user({ displayName });
  await person.post('/teams/join', { username: team.username });
  return person;
}

async function paste(team, text) {
  await open(team);
  await tap(/^Add players by name/);
  await fill('Names', text);
}

test('a pasted list adds those who are ticked, and whoever is on the roster starts unticked', async () => {
  const team = await world.team({ captain: await world.user({ displayName: 'Gita Rai' }) });
  await paste(team, 'Saturday 7am ⚽\n1. Gita ✅\n2. Hari\n३. सीता\n4. Pemba\n5.');
  await see('May be Gita Rai, who is on the roster');
  await tap(/^Pemba/, 'checkbox');
  await tap('Add 2 players');
  await screen.findByRole('button', { name: /Manage सीता/ });
  expect(await others(team)).toEqual(['Hari', 'सीता']);
});

test('after a lost reply nobody is added twice, by Retry or by a longer list', async () => {
  const team = await world.team();
  await paste(team, 'Hari');
  await see('1 of 1 ticked');
  const mend = breakRoute(`GET /teams/${team.id}`);
  loseReply(`POST /teams/${team.id}/names`);
  await tap('Add 1 player');
  await screen.findByRole('alert');
  await fill('Names', 'Hari, Sita');
  await screen.findByRole('button', { name: 'Add 2 players' });
  mend();
  await tap('Add 2 players');
  await see(/^The roster has just changed/);
  await see('Already on the roster');
  loseReply(`POST /teams/${team.id}/names`);
  await tap('Add 1 player');
  await tap('Retry');
  await screen.findByRole('button', { name: /Manage Sita/ });
  expect(await others(team)).toEqual(['Hari', 'Sita']);
});

test('a name can be corrected, and is offered no role', async () => {
  const team = await world.team();
  await world.name(team, 'Hrai');
  await open(team);
  await tap(/Manage Hrai/);
  expect(screen.queryByText('Make captain')).toBeNull();
  await tap(/^Correct the name/);
  await fill('Name', 'Hari');
  await tap('Save name');
  await screen.findByRole('button', { name: /Manage Hari/ });
});

test('Approve all leaves a look-alike waiting, whose approval replaces the name', async () => {
  const team = await world.team();
  await world.name(team, 'Pemba');
  const name = await world.name(team, 'Hari dai');
  const match = await world.ownMatch(team);
  await world.answer(match, [team.captain], 'yes', { userId: name.id });
  const hari = await requester(team, 'Hari Thapa');
  await requester(team, 'Sita Rai');
  await open(team, team.captain, '?tab=requests');
  await tap('Approve all');
  await see('Add Sita Rai as a new player?');
  await tap('Approve');
  await see('Sita Rai is now on the roster');
  await tap('Approve Hari Thapa');
  await see('Looks like them');
  await tap('Replace Hari dai');
  await tap('Replace');
  await see('Hari Thapa has taken the place of “Hari dai”');
  expect(await others(team)).toEqual(['Pemba', 'Sita Rai', 'Hari Thapa']);
  expect((await hari.get(`/matches/${match.id}`)).myAnswer.state).toBe('yes');
});

test('an outsider sees only how many names there are', async () => {
  const team = await world.team();
  await world.name(team);
  await world.name(team);
  await open(team, await world.user());
  await see('2 more players');
  expect(screen.queryByText('A former player')).toBeNull();
});

test('a captain with only names is warned that leaving archives the team and erases them', async () => {
  const team = await world.team();
  await world.name(team);
  await open(team);
  await tap('Leave team');
  await see(/the names on its roster are erased/);
  await tap('Archive team');
  await see('Join by username');
  expect((await read(team)).archivedAt).not.toBeNull();
});
