import { after, before, test } from 'node:test';
import { HOUR, msBetween } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { inView } from './support/sight.js';
import { control, see, seeNo, text } from './support/steps.js';

const SMALL_PHONE = { width: 320, height: 568 };

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

test('a captain’s Home opens on the next match, and follows it by the clock alone', async () => {
  const [team, ground] = [await app.team({ size: 2 }), await app.ground()];
  const match = await app.ownMatch(team, { repeat: 'weekly', groundId: ground.id });
  const page = await app.open(team.captain, '', SMALL_PHONE);
  await page.clock.install();
  await page.reload();
  await inView(control(page, 'New match'));
  await inView(control(page, 'Yes', 'radio'));
  await control(page, 'Yes', 'radio').click();
  await see(page, 'Saved');

  await page.context().setOffline(true);
  await see(page, 'Offline');
  await page.clock.fastForward(msBetween(app.clock.now(), match.startAt));
  await inView(text(page, 'In play'));
  await inView(text(page, ground.address));
  await see(page, 'Your answer: Yes');
  await see(page, 'Answer needed');

  await page.clock.fastForward(2 * HOUR);
  await seeNo(page, 'In play');
  await see(page, 'Last match');
  await inView(text(page, 'Answer needed'));
});
