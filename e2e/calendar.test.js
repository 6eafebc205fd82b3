import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { see, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

test('a match downloads as a calendar file, and the feed’s link can be reset', async () => {
  const team = await app.team({ name: 'Kings' });
  const page = await app.open(team.captain, `matches/${(await app.ownMatch(team)).id}`, {
    width: 320,
  });
  await tap(page, 'Add to calendar');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: /This match only/ }).click();
  assert.match(await readFile(await (await download).path(), 'utf8'), /SUMMARY:Futsal with Kings/);
  await tap(page, /All my matches/);
  await tap(page, 'Reset link');
  await tap(page, 'Reset');
  await see(page, /This is your new link/);
  await see(page, (await team.captain.get('/me/calendar')).url);
});

test('the browser reads the manifest, and its icons are served', async () => {
  const page = await app.open(null);
  const devTools = await page.context().newCDPSession(page);
  const { url, errors, data } = await devTools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  for (const { src, type } of JSON.parse(data).icons) {
    assert.equal((await fetch(new URL(src, url))).headers.get('content-type'), type);
  }
});
