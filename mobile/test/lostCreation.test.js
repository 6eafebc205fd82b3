import { screen, waitFor } from '@testing-library/react-native';
import { openAccountStorage } from '../src/api/storage';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { breakRoute, goOffline, goOnline, holdReply, loseReply, sent } from './support/network';
import { world } from './support/server';
import { pickTeamPicture, storeTeamPicture } from './support/teamPictures';

const CHECKING = 'Checking whether First FC was created';
const teamsOf = async (person) => (await person.get('/teams?mine=true')).items;
const teamsBecome = (person, teams) =>
  waitFor(async () => expect(await teamsOf(person)).toMatchObject(teams));
const seeTeamPage = () => see('Now bring in your players');
const draftEnds = () =>
  waitFor(async () => expect(await everythingStored()).not.toContain('team-draft'));
const WITH_LOGO = { logoUrl: expect.any(String) };

async function fillFirstFc() {
  const captain = await world.user();
  const username = `first_${captain.id.slice(0, 8)}`;
  await openApp({ as: captain, at: 'teams' });
  await tap('Create team');
  await fill('Team name', 'First FC');
  await fill('Team username', username);
  await pickTeamPicture('logo');
  return { captain, username };
}

/** The server cannot be asked what happened either, until the returned function is called. */
async function createUnanswered(fault = loseReply) {
  const mendAsking = breakRoute('POST /idempotency-keys/settle');
  const mendCreating = fault('POST /teams');
  await tap('Create team');
  await see(CHECKING);
  mendCreating?.();
  return mendAsking;
}

async function fillSecondCricket({ id }) {
  await fill('Team name', 'Second Cricket');
  await fill('Team username', `second_${id.slice(0, 8)}`);
  await tap('Cricket', 'radio');
}

afterEach(() => expect(sent.filter(({ route }) => route.startsWith('PATCH'))).toEqual([]));

test('a lost reply alone goes unnoticed', async () => {
  const { captain } = await fillFirstFc();
  loseReply('POST /teams');
  await tap('Create team');
  await seeTeamPage();
  await teamsBecome(captain, [{ name: 'First FC', ...WITH_LOGO }]);
  await draftEnds();
});

test('the form cannot be edited until the answer comes, and Retry makes no second team', async () => {
  const { captain } = await fillFirstFc();
  const mend = await createUnanswered();
  expect(screen.queryByLabelText('Team name')).toBeNull();
  expect(screen.queryByLabelText('Change logo')).toBeNull();
  await tap('Retry');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled());
  mend();
  await seeTeamPage();
  await teamsBecome(captain, [{ name: 'First FC', ...WITH_LOGO }]);
  expect(sent.filter(({ route }) => route === 'POST /teams')).toHaveLength(1);
});

test('a team found after its form has closed gets its logo, and the next is a new team', async () => {
  const { captain } = await fillFirstFc();
  const mend = await createUnanswered();
  await tap('Back');
  const [{ id }] = await teamsOf(captain);
  await captain.patch(`/teams/${id}`, { name: 'Renamed FC' });
  mend();
  await teamsBecome(captain, [WITH_LOGO]);
  await draftEnds();

  await tap('Create team');
  await see('A name is enough');
  await fillSecondCricket(captain);
  await tap('Create team');
  await seeTeamPage();
  expect(await teamsOf(captain)).toMatchObject([
    { id, name: 'Renamed FC', sport: 'futsal' },
    { name: 'Second Cricket', sport: 'cricket', logoUrl: null },
  ]);
});

test('after a restart the team gets the pictures that it still lacks', async () => {
  const { captain } = await fillFirstFc();
  await pickTeamPicture('banner');
  const mend = await createUnanswered();
  const [{ id }] = await teamsOf(captain);
  const { logoUrl } = await storeTeamPicture(captain, `/teams/${id}/logo`);
  await restartApp({ at: 'teams' });
  mend();
  await teamsBecome(captain, [{ bannerUrl: expect.any(String), logoUrl }]);
  await draftEnds();
  expect(sent.map(({ route }) => route)).not.toContain(`PUT /teams/${id}/logo`);
});

test('starting over offline leaves the first team its logo, and the new draft its text', async () => {
  const { captain } = await fillFirstFc();
  const mend = await createUnanswered();
  goOffline();
  mend();
  await tap('Start over');
  await see(/If First FC was created, it stays/);
  await tap('Start over');
  await fillSecondCricket(captain);
  goOnline();
  await teamsBecome(captain, [{ name: 'First FC', ...WITH_LOGO }]);

  await restartApp({ at: 'teams/form' });
  await tap('Create team');
  await seeTeamPage();
  expect(await teamsOf(captain)).toMatchObject([
    { name: 'First FC', sport: 'futsal' },
    { name: 'Second Cricket', sport: 'cricket', logoUrl: null },
  ]);
});

test('a request that never arrived claims no team of that username made elsewhere', async () => {
  const { captain, username } = await fillFirstFc();
  const mend = await createUnanswered(breakRoute);
  await captain.post('/teams', await world.teamFields({ name: 'Laptop FC', username }));
  mend();
  await see('Username taken');
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('First FC');

  await fill('Team username', `${username}_b`);
  await tap('Retry');
  await teamsBecome(captain, [
    { name: 'First FC', ...WITH_LOGO },
    { name: 'Laptop FC', logoUrl: null },
  ]);
});

test('a form reopened while its request is on its way waits for that team', async () => {
  const { captain } = await fillFirstFc();
  const held = holdReply('POST /teams');
  await tap('Create team');
  const release = await held;
  await tap('Back');
  await tap('Create team');
  await see(CHECKING);
  release();
  await seeTeamPage();
  await teamsBecome(captain, [WITH_LOGO]);
});

test('a team that was given up meanwhile ends its draft, with no upload left to fail', async () => {
  const { captain } = await fillFirstFc();
  const mend = await createUnanswered();
  await tap('Back');
  const [{ id }] = await teamsOf(captain);
  await captain.delete(`/teams/${id}/members/${captain.id}`);
  mend();
  await draftEnds();
  expect(sent.map(({ route }) => route)).not.toContain(`PUT /teams/${id}/logo`);
});

test('a draft from version 0.1.0 makes a new team, whatever its old try made', async () => {
  const captain = await world.user();
  const first = await world.teamFields({ name: 'First FC' });
  await captain.call('POST', '/teams', first, { 'idempotency-key': 'old' });
  const values = await world.teamFields({ name: 'Second Cricket', description: '' });
  const storage = openAccountStorage(captain.id);
  await storage.write('team-draft:attempt', { key: 'old', tries: [first], olderIds: [] });
  await storage.write('team-draft:fields', { values, ownUsername: true });

  await openApp({ as: captain, at: 'teams/form' });
  await tap('Create team');
  await seeTeamPage();
  expect(await teamsOf(captain)).toMatchObject([{ name: 'First FC' }, { name: 'Second Cricket' }]);
  await draftEnds();
});
