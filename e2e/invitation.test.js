import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { inView } from './support/sight.js';
import { control, field, fill, see, signIn, tap } from './support/steps.js';

const MOST_TAPS = 8;

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

/** Has the page count its own clicks and the fields typed in, across page loads. */
async function countTaps(page) {
  const taps = [];
  await page.exposeFunction('noteTap', (name) => taps.push(name));
  await page.addInitScript(() => {
    const note = ({ target }) => window.noteTap(target.ariaLabel ?? target.textContent);
    for (const event of ['pointerdown', 'input']) window.addEventListener(event, note, true);
  });
  await page.reload();
  return taps;
}

test(`a newcomer goes from an invitation to a sent request in ${MOST_TAPS} taps or fewer`, async (t) => {
  const cityId = await app.cityId('Pokhara');
  const team = await app.team({ sport: 'cricket', cityId });
  await app.user({ username: 'chandra_rai' });
  const page = await app.open(null, `/t/${team.username}`);
  const taps = await countTaps(page);

  await tap(page, 'Open in the browser', 'link');
  await signIn(page, app, 'chandra@example.com');
  await fill(page, 'Display name', 'Chandra Rai');
  await field(page, 'Username').and(page.locator('[value="chandra_rai_2"]')).waitFor();
  await tap(page, 'Agree and save');
  await tap(page, 'Ask to join');
  await see(page, 'Request sent');

  t.diagnostic(`${taps.length} taps: ${taps.join(', ')}`);
  assert.ok(taps.includes('Ask to join') && taps.length <= MOST_TAPS, taps.join(', '));
  const me = await (await app.account('chandra@example.com')).get('/me');
  assert.deepEqual([me.username, me.cityId, me.sports], ['chandra_rai_2', cityId, ['cricket']]);
});

test('a reload or another account on the way loses neither the step nor the invitation', async () => {
  const team = await app.team();
  const page = await app.open(null, `join/${team.username}`);
  await fill(page, 'E-mail or phone number', 'work@example.com');
  await tap(page, 'Send code');
  await see(page, 'Enter your code');
  await page.reload();
  await fill(page, 'Code', app.codeFor('work@example.com'));
  await fill(page, 'Display name', 'Deepa');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Deepa'));
  await page.reload();
  assert.equal(await field(page, 'Display name').inputValue(), 'Deepa');

  await tap(page, 'Use another account');
  await signIn(page, app, (await app.user()).contact);
  await control(page, 'Ask to join').waitFor();
});

test('on a small phone, an invitation leaves the sign-in field in view', async () => {
  const team = await app.team();
  const page = await app.open(null, `join/${team.username}`, { width: 320, height: 568 });
  await see(page, /You’re joining/);
  await inView(field(page, 'E-mail or phone number'));
});

test('a link to no team leads on to the app', async () => {
  const page = await app.open(null, '/t/nobody');
  await tap(page, 'Go to the app', 'link');
  await see(page, 'Sign in or sign up');
});
