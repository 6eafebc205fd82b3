import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startDemoJourney } from './support/demo.js';
import { see, tap } from './support/steps.js';

let app;
before(async () => (app = await startDemoJourney()));
after(() => app.close());

test('in the demo, a new user with no team gets from Home to an offer in 3 taps', async () => {
  const { newcomer, poster } = app.people;
  const captain = await app.open(poster, `matches/${app.ids.short}/wanted`);
  await see(captain, 'Nisha Basnet');
  await app.untilListening(await poster.get('/me'));

  const page = await app.open(newcomer);
  await tap(page, /Boudha Yetis.*Needs 2 players/);
  await tap(page, 'Offer to play');
  await tap(page, 'Send offer');

  await see(page, 'Offer sent');
  await see(captain, newcomer.displayName);
  assert.doesNotMatch(await page.content(), /behind the stupa/);
});
