import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { control, field, fill, see, tap, text } from './support/steps.js';

let app, mine, rival;
before(async () => {
  app = await startJourney();
  const cityId = await app.cityId('Kirtipur');
  mine = await app.team({ name: 'Valley Kings' });
  const captain = await app.user({ displayName: 'Hema Gurung', cityId });
  rival = await app.team({ name: 'Hill Rovers', cityId, captain });
});
after(() => app.close());

test('a captain finds a player in the district and starts a challenge to their team', async () => {
  const page = await app.open(mine.captain);
  await tap(page, 'Discover', 'tab');
  await see(page, 'Valley Kings');
  await tap(page, 'Players', 'tab');
  await see(page, 'No other players in Kathmandu yet');
  await tap(page, 'Look in Kathmandu district');
  await see(page, '5.1 km');
  await tap(page, /Hema Gurung/);
  await page.waitForURL(`**/players/${rival.captain.id}`);
  await tap(page, /Hill Rovers/);
  await tap(page, /^Challenge/);
  await page.waitForURL(`**/challenges/new?toTeamId=${rival.id}`);
});

test('Search finds a team, a ground and a match as it is typed', async () => {
  await app.ground({ name: 'Hillside Arena' });
  const match = await app.match(mine, rival);
  const page = await app.open(mine.captain, '', { width: 320 });
  await tap(page, 'Search');
  await fill(page, 'Search teams, grounds and matches', 'hill');
  await see(page, 'Hillside Arena');
  await see(page, 'Hill Rovers');
  await tap(page, /^City/);
  await fill(page, 'Search', 'Kathmandu');
  await tap(page, /^Kathmandu,/);
  await text(page, 'Hill Rovers').waitFor({ state: 'hidden' });
  assert.ok(await control(page, 'Province: Bagmati Province').isVisible());
  await tap(page, /Valley Kings vs Hill Rovers/);
  await page.waitForURL(`**/matches/${match.id}`);
});

test('a filter’s long list of places scrolls within its sheet', async () => {
  const page = await app.open(mine.captain, 'search', { width: 320, height: 640 });
  await tap(page, /^City/);
  const dialog = page.getByRole('dialog');
  await control(dialog, 'Any city').click({ trial: true });
  const { y } = await control(dialog, 'Any city').boundingBox();
  const { y: fieldY } = await field(dialog, 'Search').boundingBox();
  assert.ok(fieldY > 0 && y < 640, 'the search field and the last button are both in view');
});
