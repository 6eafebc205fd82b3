import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { breakRoute } from './support/network';
import { world } from './support/server';
import { pickTeamPicture } from './support/teamPictures';

const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

async function storedPictures(person) {
  const [{ bannerUrl, logoUrl }] = (await person.get('/teams?mine=true')).items;
  return { banner: Boolean(bannerUrl), logo: Boolean(logoUrl) };
}

const comesToHold = (person, pictures) =>
  waitFor(async () => expect(await storedPictures(person)).toEqual(pictures));

test('pictures survive in the draft, and upload once the team is made', async () => {
  const captain = await world.user();
  await openApp({ as: captain, at: 'teams/form' });
  await pickTeamPicture('banner');
  await pickTeamPicture('logo');
  await restartApp({ at: 'teams/form' });
  await see('Change banner');
  await fill('Team name', 'Picture Perfect');
  await tap('Create team');
  await see('Now bring in your players');
  await comesToHold(captain, { banner: true, logo: true });
  await gone(/^Uploading/);
});

test('one picture fails and is retried alone, and an edit removes it only on Save', async () => {
  const { id, captain } = await world.team();
  await openApp({ as: captain, at: `teams/${id}` });
  await tap('Edit team');
  await pickTeamPicture('banner');
  await pickTeamPicture('logo');
  const mend = breakRoute(`PUT /teams/${id}/banner`);
  await tap('Save changes');
  await see('Banner not uploaded');
  await comesToHold(captain, { banner: false, logo: true });
  mend();
  await tap('Retry');
  await comesToHold(captain, { banner: true, logo: true });
  await gone(/^Uploading/);

  async function removeBanner() {
    await tap('Edit team');
    await tap('Change banner');
    await tap('Remove banner');
    await see('Add banner');
  }
  await removeBanner();
  await tap('Back');
  await tap('Discard');
  await see('Now bring in your players');
  expect(await storedPictures(captain)).toEqual({ banner: true, logo: true });

  await removeBanner();
  await tap('Save changes');
  await see('Now bring in your players');
  expect(await storedPictures(captain)).toEqual({ banner: false, logo: true });
});
