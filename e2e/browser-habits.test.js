import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { control, field, fill, see, seeNo, tap, text } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

async function declineReload(page) {
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await asked;
}

test('the space bar works chips and tabs', async () => {
  const team = await app.team();
  for (const [path, name, role, state] of [
    ['teams/form', 'Cricket', 'radio', 'checked'],
    [`teams/${team.id}`, 'Matches', 'tab', 'selected'],
  ]) {
    const page = await app.open(team.captain, path);
    await control(page, name, role).press('Space');
    await page.getByRole(role, { name, [state]: true }).waitFor();
  }
});

test('the Tab key never reaches a tab that is behind the one in front', async () => {
  const team = await app.team();
  const page = await app.open(team.captain);
  await see(page, 'Next matches');
  await tap(page, /^Teams/, 'tab');
  await see(page, team.name);
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    assert.equal(await page.locator('[aria-hidden=true] :focus').count(), 0);
  }
});

test('Back takes a question away with the screen that asked it', async () => {
  const team = await app.team({ size: 2 });
  const { displayName } = team.people[1];
  const page = await app.open(team.captain, 'teams');
  await tap(page, new RegExp(team.name));
  await tap(page, new RegExp(displayName));
  await tap(page, /Remove from team/);
  await see(page, `Remove ${displayName}?`);
  await page.goBack();
  await seeNo(page, `Remove ${displayName}?`);
});

test('Back and a reload both ask before a counter-proposal is lost', async () => {
  const [from, to] = [await app.team(), await app.team()];
  await app.challenge(from, to);
  const page = await app.open(to.captain);
  await tap(page, /^Challenges/);
  await tap(page, 'Counter');
  await fill(page, 'Location', 'Our court');
  await page.goBack();
  await tap(page, 'Keep editing');
  await declineReload(page);
  assert.equal(await field(page, 'Location').inputValue(), 'Our court');
});

test('a button keeps its size while it is busy', async () => {
  const page = await app.open(await app.user(), 'teams/form', { width: 320 });
  await fill(page, 'Team name', 'Slow Link United');
  await page.route(/\/teams$/, () => {});
  const button = control(page, 'Create team');
  const atRest = await button.boundingBox();
  await button.click();
  await button.and(page.locator('[aria-busy=true]')).waitFor();
  assert.deepEqual(await button.boundingBox(), atRest);
});

test('a name that starts with a flag gets a letter as its initial', async () => {
  const team = await app.team({ captain: await app.user({ displayName: '🇳🇵 Zenith Rai' }) });
  const page = await app.open(team.captain, `teams/${team.id}`);
  await text(page, 'Z').waitFor();
});
