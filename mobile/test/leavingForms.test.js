import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, tap } from './support/app';
import { breakRoute, holdReply, loseReply, sent } from './support/network';
import { world } from './support/server';
import { cutSocket } from './support/sockets';
import { pickTeamPicture, storeTeamPicture } from './support/teamPictures';

const NOT_SAVED = 'What you changed here has not been saved.';
const UNANSWERED = /may or may not have been saved/;
const NO_REPLY = 'Could not reach the server. Check your connection.';
const seeTeamPage = () => see('Now bring in your players');

async function renameTeam(team) {
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Edit team');
  await fill('Team name', 'New Name');
  return `PATCH /teams/${team.id}`;
}

test('the question follows a save from unsaved to on its way', async () => {
  const route = await renameTeam(await world.team());
  await tap('Back');
  await see(NOT_SAVED);
  await tap('Keep editing');

  const held = holdReply(route);
  await tap('Save changes');
  const release = await held;
  await tap('Back');
  await see('Leave while saving?');
  release();
  await seeTeamPage();
  await waitFor(() => expect(screen.queryByText('Leave while saving?')).toBeNull());
});

test('a question about a save on its way goes when that save is refused', async () => {
  const team = await world.team();
  await world.challenge(team, await world.team());
  const held = holdReply(await renameTeam(team));
  await tap('Cricket', 'radio');
  await tap('Save changes');
  const release = await held;
  await tap('Back');
  await see('Leave while saving?');
  release();
  await waitFor(() => expect(screen.queryByText('Leave while saving?')).toBeNull());
  await tap('Back');
  await see(NOT_SAVED);
});

test('after a lost reply it claims nothing, even if the field is changed back', async () => {
  const team = await world.team();
  const route = await renameTeam(team);
  cutSocket();
  loseReply(route);
  await tap('Save changes');
  await see('Not confirmed');
  await fill('Team name', team.name);
  await tap('Back');
  await see(UNANSWERED);
});

test('nothing is asked once the server shows that the save arrived', async () => {
  loseReply(await renameTeam(await world.team()));
  await tap('Save changes');
  await see('Nothing to save');
  await tap('Back');
  await seeTeamPage();
});

test('a save that half succeeded says so, and Retry does only the rest', async () => {
  const team = await world.team();
  const url = `/teams/${team.id}`;
  await storeTeamPicture(team.captain, `${url}/banner`);
  await renameTeam(team);
  await tap('Change banner');
  await tap('Remove banner');
  await pickTeamPicture('logo');
  const mend = breakRoute(`DELETE ${url}/banner`);
  await tap('Save changes');
  await see('Partly saved');
  await tap('Back');
  await see(/Some of your changes were saved/);
  await tap('Stay');
  await waitFor(async () => expect((await team.captain.get(url)).logoUrl).not.toBeNull());

  await team.captain.patch(url, { name: 'Newer Still' });
  mend();
  await tap('Retry');
  await seeTeamPage();
  expect(await team.captain.get(url)).toMatchObject({ name: 'Newer Still', bannerUrl: null });
  expect(sent.filter(({ route }) => route === `PUT ${url}/logo`)).toHaveLength(1);
});

test('a request to join that got no answer is not called unsaved', async () => {
  const team = await world.team();
  await openApp({ as: await world.user(), at: `join/${team.username}` });
  await fill(/^Note/, 'I keep goal');
  breakRoute('POST /teams/join');
  await tap('Ask to join');
  await see(NO_REPLY);
  await tap('Back');
  await see(UNANSWERED);
});

test('a save that ends after its form was left closes no other screen', async () => {
  const cup = await world.tournament();
  await openApp({ as: cup.organiser, at: `tournaments/${cup.id}` });
  await tap('Edit tournament');
  await fill('Entry details', 'Free to enter');
  const held = holdReply(`PATCH /tournaments/${cup.id}`);
  await tap('Save changes');
  const release = await held;
  await tap('Back');
  await tap('Leave');
  await tap('Edit tournament');
  release();
  await waitFor(() =>
    expect(screen.getByLabelText('Entry details')).toHaveDisplayValue('Free to enter'),
  );
  await tap('Back');
  await see('Participating teams');
});
