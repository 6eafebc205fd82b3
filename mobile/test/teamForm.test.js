import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { breakRoute, loseReply } from './support/network';
import { world } from './support/server';

const NO_REPLY = 'Could not reach the server. Check your connection.';
const teamsOf = async (person) => (await person.get('/teams?mine=true')).items;
const username = () => screen.getByLabelText('Team username');
const seeTeamPage = () => see('Now bring in your players');

async function openForm(name, profile) {
  const captain = await world.user(profile);
  await openApp({ as: captain, at: 'teams/form' });
  await fill('Team name', name);
  return captain;
}

test('a name alone makes a team, whose page offers an invitation', async () => {
  const cityId = await world.cityId('Pokhara');
  const asha = await openForm('Lakeside Lions', { sports: ['cricket'], skill: 'advanced', cityId });
  await screen.findByRole('heading', { name: 'Lakeside Lions' });
  await see('@lakeside_lions is free');
  await tap('Create team');

  await seeTeamPage();
  expect(screen.getByLabelText('Fair play: Not rated')).toBeOnTheScreen();
  expect(await teamsOf(asha)).toMatchObject([{ sport: 'cricket', skill: 'advanced', cityId }]);
  expect(await everythingStored()).not.toContain('team-draft');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await tap('Invite players');
  await tap('Share');
  expect(share.mock.calls[0][0].message).toMatch(/@lakeside_lions.* http:.*\/t\/lakeside_lions$/);
});

test('the username follows the name until it is edited, in any script', async () => {
  await openForm('काठमाडौं किंग्स', { username: 'nirmal' });
  await see('@nirmal_futsal is free');
  await fill('Team username', 'Our Kings');
  await fill('Team name', 'Kings');
  await see('Use 3 to 20 letters a–z, digits or _');
  expect(username()).toHaveDisplayValue('Our Kings');
});

test('a taken username is flagged while typing, with free ones to tap', async () => {
  await world.team({ username: 'second_side' });
  const bina = await openForm('Second Side');
  await see('Username taken');
  expect(username()).toHaveDisplayValue('second_side');
  await tap('Create team');
  await tap('Use @second_side_club');
  await tap('Create team');
  await seeTeamPage();
  expect(await teamsOf(bina)).toMatchObject([{ username: 'second_side_club' }]);
});

test('a draft survives leaving and a restart, until the user starts over', async () => {
  await openForm('Night Owls');
  await fill('Team username', 'owls_xi');
  await tap('Back');
  await restartApp({ at: 'teams/form' });
  await fill('Team name', 'Night Owls United');
  expect(username()).toHaveDisplayValue('owls_xi');

  await tap('Start over');
  await tap('Start over');
  await see('A name is enough');
  await restartApp({ at: 'teams/form' });
  await see('A name is enough');
  expect(username()).toHaveDisplayValue('');
});

test('a try that never arrived is sent again with its edits', async () => {
  const captain = await openForm('Never Sent');
  const mend = breakRoute('POST /teams');
  await tap('Create team');
  await see(NO_REPLY);
  mend();
  await fill('Team name', 'Sent At Last');
  await tap('Retry');
  await seeTeamPage();
  expect(await teamsOf(captain)).toMatchObject([{ username: 'sent_at_last' }]);
});

test('an edit asks before it is dropped, and leaves another leader’s edit alone', async () => {
  const team = await world.team({ description: 'Tuesdays at seven' });
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Edit team');
  await fill('Team name', 'Renamed Rovers');
  await fill('Description', '');
  await tap('Back');
  await tap('Keep editing');
  await team.captain.patch(`/teams/${team.id}`, { skill: 'beginner' });
  await tap('Save changes');

  await seeTeamPage();
  expect(await teamsOf(team.captain)).toMatchObject([
    { name: 'Renamed Rovers', username: team.username, description: '', skill: 'beginner' },
  ]);
});

test('a field changed back after a save with no answer is saved as it now reads', async () => {
  const team = await world.team();
  await openApp({ as: team.captain, at: `teams/form/${team.id}` });
  await fill('Team name', 'Second Thoughts');
  loseReply(`PATCH /teams/${team.id}`);
  await tap('Save changes');
  await see(NO_REPLY);
  await fill('Team name', team.name);
  await tap('Retry');
  await seeTeamPage();
  expect(await teamsOf(team.captain)).toMatchObject([{ name: team.name }]);
});

test('a draft that the phone cannot store says so, and leaving asks first', async () => {
  await openForm('Full');
  await see('Draft saved');
  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = (key, value) =>
    key.includes('team-draft') ? Promise.reject(new Error('Disk full')) : setItem(key, value);
  try {
    await fill('Team name', 'Full Disk');
    await see('Draft not saved');
    await tap('Back');
    await see('Discard your changes?');
  } finally {
    AsyncStorage.setItem = setItem;
  }
});

test('a refusal at a field that may be out of sight is named beside Save', async () => {
  const team = await world.team();
  await world.challenge(team, await world.team());
  await openApp({ as: team.captain, at: `teams/form/${team.id}` });
  await tap('Cricket', 'radio');
  await tap('Save changes');
  await see(/The sport cannot change/);
  await see('Check: Sport');
});
