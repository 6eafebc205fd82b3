import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { control, see, setUpProfile, signIn, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

test('a switch works from the keyboard and outlasts a reload', async () => {
  const person = await app.user();
  const page = await app.open(person, 'settings');
  const saved = page.waitForResponse('**/me/notifications');
  await control(page, 'Challenges', 'switch').press('Space');
  await saved;
  await page.reload();
  await page.getByRole('switch', { name: 'Challenges', checked: false }).waitFor();
  assert.deepEqual((await person.get('/me')).muted, ['challenges']);
});

test('a captain deletes the account, the team has a new one, and the next person starts at Home', async () => {
  const { id, captain, people } = await app.team({ size: 3 });
  const page = await app.open(captain);
  await tap(page, 'Settings');
  await tap(page, /Delete my account/);
  await see(page, /becomes captain\.$/);
  await tap(page, 'Delete my account');
  await tap(page, 'Delete');
  await see(page, 'Your account has been deleted.');
  await page.waitForFunction(
    (traces) => !traces.some((trace) => JSON.stringify(globalThis.localStorage).includes(trace)),
    [captain.id, captain.token],
  );
  const { members } = await people[1].get(`/teams/${id}`);
  assert.deepEqual(members.map(({ role }) => role).toSorted(), ['captain', 'player']);

  await signIn(page, app, 'next@example.com');
  await setUpProfile(page, { displayName: 'Asha Rai', username: captain.username });
  await see(page, 'Start with a team');
});
