import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

test('an account is deleted with no app and no JavaScript, after a mistyped code', async () => {
  const person = await app.user({ contact: '+9779841234567' });
  await app.ownMatch(await app.team({ captain: person }), { locationText: 'My <roof>' });
  const page = await app.browser.newPage({ javaScriptEnabled: false });
  const send = async (label, text, button) => {
    await page.getByLabel(label).fill(text);
    await page.getByRole('button', { name: button }).click();
  };
  await page.goto(`${app.url}/delete-account`);
  await send('E-mail or phone number', '+977 984-1234567', 'Send code');
  await send('Code', '123', 'Continue');
  await page.getByRole('alert').waitFor();
  await send('Code', app.codeFor(person.contact), 'Continue');
  await page.getByText('My <roof>').waitFor();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('heading', { name: 'Your account has been deleted' }).waitFor();
  assert.equal((await person.call('GET', '/me')).status, 401);
});
