import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { inView } from './support/sight.js';
import { field, fill, see, tap, text } from './support/steps.js';

const SMALL_PHONE = { width: 360, height: 640 };

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

const firstError = (scope) => scope.getByRole('alert').filter({ visible: true }).first();
const hasFocus = (input) => input.evaluate((element) => element === document.activeElement);

test('Agree and save goes to each missing field in turn, pickers and chips too', async () => {
  const page = await app.open(await app.account(), '', SMALL_PHONE);
  await tap(page, 'Agree and save');
  await inView(firstError(page));
  assert.ok(await hasFocus(field(page, 'Display name')));

  await fill(page, 'Display name', 'Maya Joshi');
  await fill(page, 'Username', 'maya_joshi');
  // The same error is shown again at the second try.
  for (let tries = 0; tries < 2; tries++) {
    await tap(page, 'Agree and save');
    await inView(text(page, 'City'));
    await inView(firstError(page));
  }
});

test('what the server refuses is scrolled to', async () => {
  const other = await app.user();
  const page = await app.open(await app.user(), 'settings/profile', SMALL_PHONE);
  await fill(page, 'Username', other.username);
  await tap(page, 'Save profile');
  await inView(text(page, 'Username taken'));
});

test('Send challenge shows the missing opponent, and then a time that has passed', async () => {
  const [own, other] = [await app.team(), await app.team()];
  const page = await app.open(own.captain, 'challenges/new', { width: 360, height: 480 });
  await tap(page, 'Send challenge');
  await inView(firstError(page));

  await page.getByRole('textbox').first().fill(other.username);
  await see(page, other.name);
  await fill(page, 'Date', '2020-01-01');
  await tap(page, 'Send challenge');
  await inView(firstError(page));
});

test('an error below the view comes up clear of the floating button', async () => {
  const page = await app.open(await app.user(), 'teams/form', SMALL_PHONE);
  await fill(page, 'Description', 'x'.repeat(501));
  await fill(page, 'Team name', 'Boudha Blasters');
  await tap(page, 'Create team');
  await inView(firstError(page));
});

test('a form in a sheet scrolls too', async () => {
  const [from, to] = [await app.team(), await app.team()];
  const { id } = await app.challenge(from, to);
  const page = await app.open(to.captain, `challenges/${id}`, { width: 360, height: 300 });
  await tap(page, /^Counter/);
  const sheet = page.getByRole('dialog');
  await fill(sheet, 'Date', '2020-01-01');
  await tap(sheet, /^Send/);
  await inView(firstError(sheet));
});

test('the page does not show through an error that floats over it', async () => {
  const [team, asker] = [await app.team(), await app.user()];
  await team.captain.put(`/me/blocked/${asker.id}`);
  const page = await app.open(asker, `join/${team.username}`, SMALL_PHONE);
  await tap(page, 'Ask to join');
  const behindTint = await firstError(page).evaluate(
    (alert) => getComputedStyle(alert.parentElement.parentElement).backgroundColor,
  );
  assert.equal(behindTint, 'rgb(0, 0, 0)');
});
