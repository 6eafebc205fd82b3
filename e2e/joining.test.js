import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, setUpProfile, signIn, tap } from './support/steps.js';

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

test('a stranger goes from the link to the roster while the captain watches', async () => {
  const team = await app.team({ name: 'KTM Kings', username: 'ktm_kings' });
  await app.match(team, await app.team());
  const captain = await app.open(team.captain, `teams/${team.id}?tab=requests`);
  await see(captain, 'No requests waiting');

  const stranger = await app.open(null, '/t/ktm_kings');
  await tap(stranger, 'Open in the browser', 'link');
  await see(stranger, 'You’re joining @ktm_kings');
  await signIn(stranger, app, 'chandra@example.com');
  await setUpProfile(stranger, { displayName: 'Chandra Rai', username: 'chandra' });
  await fill(stranger, 'Note to the captain', 'Keeper, from Sunday’s game');
  await tap(stranger, 'Ask to join');
  await see(stranger, 'Request sent');

  await see(captain, 'Keeper, from Sunday’s game');
  await tap(captain, 'Approve Chandra Rai');
  await see(captain, 'Chandra Rai is now on the roster');

  await see(stranger, 'You’re in!');
  await see(stranger, 'Can you play?');
  await tap(stranger, 'Open team');
  await see(control(stranger, /Chandra Rai \(you\)/), 'Player');
});

test('a returning player asks in two taps, and the captain’s tab gets its badge', async () => {
  const team = await app.team();
  const captain = await app.open(team.captain, 'teams');
  await see(captain, 'My teams');
  const player = await app.open(await app.user(), `/t/${team.username}`);
  await tap(player, 'Open in the browser', 'link');
  await tap(player, 'Ask to join');
  await see(player, 'Request sent');
  await control(captain, 'Teams, 1', 'tab').waitFor();
  await see(captain, '1 request');

  await tap(player, 'Withdraw request');
  await seeNo(captain, '1 request');
  await control(captain, 'Teams', 'tab').waitFor();
});

test('the QR code on the screen decodes to the team’s link', async () => {
  const team = await app.team({ username: 'a_twenty_letter_name' });
  const page = await app.open(team.captain, `teams/${team.id}`, { width: 320 });
  await tap(page, 'Invite players');
  await control(page, /^QR code/, 'img')
    .locator('svg')
    .waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = jsQR(new Uint8ClampedArray(data), info.width, info.height);
  assert.equal(code?.data, `${app.url}/t/${team.username}`);
});

test('Copy works without the clipboard API, and owns up when the browser refuses', async () => {
  const team = await app.team();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await app.open(team.captain, `teams/${team.id}`, { permissions });
  // As on plain http.
  const clipboard = await page.evaluateHandle(() => navigator.clipboard);
  await page.evaluate(() => delete Navigator.prototype.clipboard);
  await tap(page, 'Invite players');
  await tap(page, 'Copy');
  await see(page, /Invitation copied/);
  const copied = await clipboard.evaluate((real) => real.readText());
  assert.ok(copied.endsWith(`${app.url}/t/${team.username}`), copied);

  await page.evaluate(() => void (document.execCommand = () => false));
  await tap(page, 'Copy');
  await see(page, /Could not copy/);
  await seeNo(page, /Invitation copied/);
});
