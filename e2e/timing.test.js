import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR, msBetween } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { control, see, seeNo } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

/** Stops the page's timers, so that what follows does not depend on the machine's speed. */
async function stopTime(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
}

async function open(person, path, options) {
  const page = await app.open(person, path, options);
  await page.clock.install();
  await page.reload();
  return page;
}

/** Two taps on one spot, with `between` awaited after the first. */
async function doubleTap(page, name, between) {
  const button = control(page, name).first();
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const touch = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await stopTime(page);
  await touch();
  await between();
  await page.clock.runFor(200);
  await touch();
  await page.clock.resume();
}

const writesOf = (page) => {
  const writes = [];
  page.on(
    'request',
    (request) => !['GET', 'HEAD'].includes(request.method()) && writes.push(request.method()),
  );
  return writes;
};

test('a double tap on Ready does not take it back', async () => {
  const team = await app.team({ size: 5 });
  const match = await app.match(team, await app.team());
  await app.answer(match, team.people, 'yes');
  const page = await open(team.captain, `matches/${match.id}`);
  const writes = writesOf(page);
  await doubleTap(page, 'Ready', () => see(page, 'Marked ready'));
  await see(page, /marked ready$/);
  await control(page, 'Take back ready').click({ trial: true });
  assert.deepEqual(writes, ['POST']);
});

test('a double tap on Ready when short does not spend the reminder', async () => {
  const team = await app.team({ size: 5 });
  const match = await app.match(team, await app.team());
  const page = await open(team.captain, `matches/${match.id}`);
  const writes = writesOf(page);
  await doubleTap(page, 'Ready', () => see(page, 'Need 5 available'));
  await control(page, 'Remind 4 undecided').last().click({ trial: true });
  assert.deepEqual(writes, []);
});

test('a double tap answers no question unseen, and a tap elsewhere is taken at once', async () => {
  const team = await app.team({ size: 5 });
  const match = await app.match(team, await app.team());
  await app.answer(match, team.people, 'yes');
  await team.captain.post(`/matches/${match.id}/ready`, {});
  const page = await open(team.captain, `matches/${match.id}`, { width: 320, height: 640 });
  const writes = writesOf(page);
  const middleOf = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const [no, anyway] = [control(page, 'No', 'radio'), control(page, 'Change anyway')];

  // Learns where the dialog's button comes, and brings No to that very spot.
  await no.press('Enter');
  const spot = await middleOf(anyway);
  await page.keyboard.press('Escape');
  await anyway.waitFor({ state: 'hidden' });
  const moveNo = (top) =>
    no.evaluate((node, y) => {
      let scroller = node;
      while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
      scroller.firstElementChild.style.paddingTop = '640px';
      scroller.scrollTop += node.getBoundingClientRect().top + node.offsetHeight / 2 - y;
    }, top);
  await moveNo(spot[1]);
  await stopTime(page);
  await page.touchscreen.tap(...(await middleOf(no)));
  await anyway.waitFor();
  await page.clock.runFor(200);
  await page.touchscreen.tap(...spot);
  await page.clock.runFor(1000);
  assert.equal(await anyway.count(), 1);
  assert.deepEqual(writes, []);

  await page.keyboard.press('Escape');
  await anyway.waitFor({ state: 'hidden' });
  await moveNo(spot[1] - 150);
  await page.clock.runFor(1000);
  await page.touchscreen.tap(...(await middleOf(no)));
  await anyway.waitFor();
  await page.touchscreen.tap(...spot);
  await anyway.waitFor({ state: 'hidden' });
});

test('a double tap on Withdraw spares the next request', async () => {
  const player = await app.user();
  for (const { username } of [await app.team(), await app.team()]) {
    await player.post('/teams/join', { username });
  }
  const page = await open(player, 'teams');
  const writes = writesOf(page);
  await doubleTap(page, /^Withdraw/, async () => {
    while ((await control(page, /^Withdraw/).count()) > 1) await page.clock.runFor(1);
  });
  await control(page, /^Withdraw/).click({ trial: true });
  assert.deepEqual(writes, ['DELETE']);
});

test('open screens stop asking at kick-off, even offline', async () => {
  const team = await app.team({ size: 2 });
  const match = await app.match(team, await app.team(), { inHours: 3 });
  const home = await open(team.captain, '');
  const detail = await open(team.people[1], `matches/${match.id}`);
  for (const page of [home, detail]) {
    await see(page, 'Answer needed');
    await page.context().setOffline(true);
    await stopTime(page);
    await page.clock.fastForward(msBetween(app.clock.now(), match.startAt) - HOUR);
    await see(page, 'Answer needed');
    await page.clock.fastForward(HOUR);
    await seeNo(page, 'Answer needed');
  }
  for (const page of [home, detail]) await see(page, 'In play');
  assert.equal(await control(home, 'Yes', 'radio').count(), 0);
  await home.clock.fastForward(2 * HOUR);
  await see(home, 'Awaiting a score');
});
