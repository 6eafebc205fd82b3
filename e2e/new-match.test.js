import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, msBetween, plus } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { control, field, fill, see, tap } from './support/steps.js';

const MAX_TAPS = 5;

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

const upcomingOf = async (team) => (await team.captain.get(`/teams/${team.id}/upcoming`)).items;

test('last week’s match becomes a weekly one within five taps of Home, with nothing typed', async () => {
  const team = await app.team();
  const last = await app.ownMatch(team, { locationText: 'Office roof' });
  app.clock.advance(msBetween(app.clock.now(), last.startAt) + 3 * HOUR);
  const page = await app.open(team.captain, '', { width: 320, height: 640 });
  await page.evaluate(
    'window.taps = 0; addEventListener("pointerdown", () => window.taps++, true)',
  );

  await tap(page, 'New match');
  await tap(page, 'Every week', 'switch');
  await tap(page, 'Schedule');
  await see(page, 'Can you play?');

  const taps = await page.evaluate('window.taps');
  assert.ok(taps > 0 && taps <= MAX_TAPS, `It took ${taps} taps`);
  const weeks = await upcomingOf(team);
  assert.deepEqual(
    weeks.map(({ startAt, locationText }) => [startAt, locationText]),
    [1, 2, 3, 4].map((week) => [plus(last.startAt, week * 7 * DAY), 'Office roof']),
  );
  assert.ok(page.url().endsWith(`/matches/${weeks[0].id}`));
  await page.goBack();
  await control(page, /^Notifications/).waitFor();
});

test('a challenge keeps what was typed out of the address, and leaves no form behind', async () => {
  const [team, rival] = [
    await app.team({ sport: 'cricket' }),
    await app.team({ sport: 'cricket' }),
  ];
  const page = await app.open(team.captain);
  await tap(page, 'New match');
  await fill(page, 'Location', 'Tundikhel');
  await tap(page, 'A team on the app', 'radio');
  await tap(page, 'Continue');
  await tap(page, 'Pick a recent or nearby team');
  await tap(page, new RegExp(rival.username));
  assert.equal(await field(page, 'Location').inputValue(), 'Tundikhel');
  assert.doesNotMatch(page.url(), /Tundikhel/);
  await tap(page, 'Send challenge');
  await see(page, `Waiting for ${rival.name}`);
  await tap(page, 'Back');
  await control(page, /^Notifications/).waitFor();
});
