import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MINUTE, msBetween } from '#rules/time.js';
import { startMailServer } from '../server/test/support/gateways.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, signIn, tap, text } from './support/steps.js';

const NO_SCRIPT = { javaScriptEnabled: false, width: 360, height: 640 };

let app;
let mail;
before(async () => {
  mail = await startMailServer();
  app = await startJourney(mail.env);
});
after(() => app.close().finally(mail.close));

/** The link in the text that Share is showing. */
const sharedLink = async (page) => (await text(page, /\/m\//).textContent()).match(/http\S+$/)[0];
const lastMailTo = (contact) => mail.received.findLast(({ to }) => to.includes(contact));
const byMail = { codeFor: (contact) => lastMailTo(contact).raw.match(/(\d{6}) is your/)[1] };

test('five answers by link make a side ready, and a No from a mail clears it', async () => {
  const team = await app.team({ size: 2 });
  const [, player] = team.people;
  const names = ['Hari', 'Sita', 'Gopal', 'पेम्बा'];
  for (const name of names) await app.name(team, name);
  const match = await app.ownMatch(team, { opponentName: 'Bank XI' });
  app.clock.advance(2 * MINUTE);
  await app.runJobs();

  const captain = await app.open(team.captain, `matches/${match.id}`);
  await tap(captain, 'Share');
  const link = await sharedLink(captain);
  await tap(captain, 'Close');

  for (const name of names) {
    const phone = await app.open(null, link, NO_SCRIPT);
    await tap(phone, name, 'link');
    await tap(phone, 'Yes');
    await see(phone, 'You are in.');
  }
  const [ownLink] = lastMailTo(player.contact).text.split('\n');
  const mailbox = await app.open(null, ownLink, NO_SCRIPT);
  await tap(mailbox, 'Yes');
  await see(mailbox, 'Enough to play');

  await see(captain, 'Enough to play');
  assert.equal(await text(captain, /^By link/).count(), 5);
  await tap(captain, 'Ready');
  await see(captain, /marked ready$/);

  await tap(mailbox, 'No');
  await see(mailbox, 'You said no.');
  await see(captain, 'Ready was cleared');
  await see(captain, '1 more needed');
  assert.equal((await team.captain.get(`/matches/${match.id}`)).homeReady, false);
});

test('with the pinned link, the next week is one tap', async () => {
  const team = await app.team();
  await app.name(team, 'Hari');
  const first = await app.ownMatch(team, { repeat: 'weekly', locationText: 'Lakeside Futsal' });
  const captain = await app.open(team.captain, `matches/${first.id}`);
  await tap(captain, 'Share');
  const weekly = control(captain, 'Every week', 'radio');
  await weekly.click({ trial: true });
  const spot = await weekly.boundingBox();
  await weekly.click();
  await see(captain, /plays every week/);
  // A sheet that shrank would put the backdrop under the finger.
  assert.ok(Math.abs((await weekly.boundingBox()).y - spot.y) < spot.height);
  const seriesUrl = await sharedLink(captain);
  const phone = await app.open(null, seriesUrl, NO_SCRIPT);
  await tap(phone, 'Hari', 'link');
  await tap(phone, 'Maybe');
  await see(phone, 'You said maybe.');

  app.clock.advance(msBetween(app.clock.now(), first.startAt));
  await phone.goto(seriesUrl);
  const { y, height } = await control(phone, 'Yes').boundingBox();
  assert.ok(y + height < NO_SCRIPT.height);
  await tap(phone, 'Yes');
  await see(phone, 'You are in.');
  const [next] = (await team.captain.get(`/teams/${team.id}/upcoming`)).items;
  assert.deepEqual([next.id === first.id, next.homeYesCount], [false, 1]);
});

async function openedLink(fields) {
  const team = await app.team(fields);
  const match = await app.ownMatch(team);
  const { url } = await team.captain.get(`/matches/${match.id}/link`);
  return { team, url, page: await app.open(null, url) };
}

test('someone with an account taps their name, signs in and lands on the match', async () => {
  const { team, page } = await openedLink({ size: 2 });
  const [, player] = team.people;
  await tap(page, player.displayName, 'link');
  await tap(page, 'Answer in the app', 'link');
  await see(page, 'Sign in, and the match opens next.');
  await signIn(page, byMail, player.contact);
  await tap(page, 'Yes', 'radio');
  await see(page, 'Saved');
});

test('a stranger asks to join, and once approved answers from the same link', async () => {
  const { team, url, page } = await openedLink();
  await tap(page, 'Ask to join', 'link');
  await signIn(page, byMail, 'chandra@example.com');
  await fill(page, 'Display name', 'Chandra Rai');
  await page.locator('[value="chandra_rai"]').waitFor();
  await tap(page, 'Agree and save');
  await tap(page, 'Ask to join');
  await see(page, 'Request sent');

  const [{ userId }] = (await team.captain.get(`/teams/${team.id}`)).requests;
  await team.captain.post(`/teams/${team.id}/members/${userId}/approve`);
  await page.goto(url);
  await see(page, 'Chandra Rai');
  await tap(page, 'Answer in the app', 'link');
  await tap(page, 'Yes', 'radio');
  await see(page, 'Saved');
});
