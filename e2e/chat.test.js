import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { control, field, fill, see, tap, text } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

async function send(page, message) {
  await fill(page, 'Message', message);
  await tap(page, 'Send');
}

test('two leaders talk about a challenge, and a player has no access', async () => {
  const tigers = await app.team({ name: 'Thamel Tigers', size: 2 });
  const rhinos = await app.team({ name: 'Patan Rhinos' });
  const challenge = await app.challenge(tigers, rhinos);
  const opponent = await app.open(rhinos.captain);
  await control(opponent, 'Chat').waitFor();

  const captain = await app.open(tigers.captain, `challenges/${challenge.id}`);
  await tap(captain, 'Chat with their leaders');
  await send(captain, 'Two halves of 25?');
  await see(captain, /Sent$/);

  await tap(opponent, 'Chat, 1');
  await tap(opponent, /^Thamel Tigers.*1 unread$/);
  await see(opponent, `${tigers.captain.displayName} · Thamel Tigers`);
  await send(opponent, 'Fine by us');
  await see(captain, 'Fine by us');
  const top = async (message) => (await text(captain, message).boundingBox()).y;
  assert.ok((await top('Two halves of 25?')) < (await top('Fine by us')));

  const player = await app.open(tigers.people[1], captain.url());
  await see(player, 'No access');
  for (const [path, loaded] of [
    ['', 'Next matches'],
    [`challenges/${challenge.id}`, 'Patan Rhinos'],
    [`teams/${tigers.id}`, 'Fair play'],
    ['chat', 'No conversations'],
  ]) {
    await player.goto(path);
    await see(player, loaded);
    assert.equal(await control(player, /chat/i).count(), 0);
  }
});

test('offline, sending is off and the draft is kept', async () => {
  const team = await app.team();
  const page = await app.open(team.captain, `teams/${team.id}`);
  await tap(page, 'Leaders’ chat');
  await see(page, 'No messages yet');
  await page.context().setOffline(true);
  await see(page, 'You can send once reconnected. Your draft is kept.');
  await fill(page, 'Message', 'Training on Friday');
  assert.ok(await control(page, 'Send').isDisabled());

  await page.context().setOffline(false);
  await page.reload();
  assert.equal(await field(page, 'Message').inputValue(), 'Training on Friday');
  await tap(page, 'Send');
  await see(page, /Sent$/);
});
