import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { fill, see, tap } from './support/steps.js';

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

test('a team whose reply was lost is found after a reload, and the next one is new', async () => {
  const captain = await app.user();
  const page = await app.open(captain, 'teams/form');
  await fill(page, 'Team name', 'First FC');
  await page.route('**/idempotency-keys/settle', (route) => route.abort());
  await page.route(`${app.url}/teams`, (route) => route.fetch().then(() => route.abort()));
  await tap(page, 'Create team');
  await see(page, 'Checking whether First FC was created');
  await page.reload();
  await see(page, 'Checking whether First FC was created');
  await page.unrouteAll();
  await page.waitForURL(/teams\/[0-9a-f-]{36}/);

  await page.goto('teams/form');
  await fill(page, 'Team name', 'Second Cricket');
  await tap(page, 'Create team');
  await page.waitForURL(/teams\/[0-9a-f-]{36}/);
  const { items } = await captain.get('/teams?mine=true');
  assert.deepEqual(
    items.map(({ name }) => name),
    ['First FC', 'Second Cricket'],
  );
});
