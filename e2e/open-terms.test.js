import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR, plus } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { field, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

const CLASH = 'Your team already has a match then';

async function open(team, challenge) {
  const page = await app.open(team.captain, `challenges/${challenge.id}`, { width: 320 });
  await app.untilListening(team.captain);
  return page;
}

test('an open counter keeps what is typed, and sends no old term over a newer one', async () => {
  const [from, to] = [await app.team(), await app.team()];
  const challenge = await app.challenge(from, to);
  const url = `/challenges/${challenge.id}`;
  const page = await open(to, challenge);
  await tap(page, 'Counter');
  await fill(page, 'Location', 'Our court');
  const proposedAt = plus(challenge.proposedAt, 5 * HOUR);
  await to.captain.post(`${url}/counter`, { version: 1, proposedAt });
  await see(page, 'Back to the challenge');
  await from.captain.post(`${url}/counter`, { version: 2, locationText: 'Dhuku Futsal' });
  await see(page, 'Just changed to: Dhuku Futsal');
  assert.equal(await field(page, 'Location').inputValue(), 'Our court');
  await tap(page, 'Send counter');
  await see(page, 'Not sent, because this changed while you were editing');
  await tap(page, 'Keep mine');
  await tap(page, 'Send counter');
  await seeNo(page, 'Propose other terms');
  const stored = await to.captain.get(url);
  assert.deepEqual([stored.proposedAt, stored.locationText], [proposedAt, 'Our court']);
});

test('a proposed move pops up whole, and moves no field of an open Move sheet', async () => {
  const ours = await app.team({ name: 'Kathmandu Kings Futsal Club' });
  const theirs = await app.team({ name: 'Patan Panthers Saturday Sporting Club' });
  const { id } = await app.match(ours, theirs);
  const propose = (time) =>
    theirs.captain.post(`/matches/${id}/move`, { startAt: app.at(5, time) });
  const page = await app.open(ours.captain, '', { width: 320 });
  await app.untilListening(ours.captain);
  await propose('18:30');
  const sentence = page.getByRole('alert').getByText(/asks to move/);
  assert.ok(await sentence.evaluate((text) => text.scrollHeight <= text.clientHeight));
  await sentence.click();

  await tap(page, 'Counter');
  await fill(page, 'Location', 'Our court');
  // A click waits until the sheet has come to rest.
  await field(page, 'Location').click();
  const before = await field(page, 'Location').boundingBox();
  await propose('19:30');
  await see(page, 'This changed while you were editing');
  assert.deepEqual(await field(page, 'Location').boundingBox(), before);
});

test('Retry on a step that had arrived finishes it', async () => {
  for (const [step, taps, outcome] of [
    ['counter', ['Send counter'], 'Countered'],
    ['accept', ['Accept'], 'Can you play?'],
    ['cancel', ['Cancel challenge', 'Yes, cancel'], 'Cancelled'],
  ]) {
    const [from, to] = [await app.team(), await app.team()];
    const page = await open(step === 'cancel' ? from : to, await app.challenge(from, to));
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.context().route(`**/challenges/*/${step}`, loseReply, { times: 1 });
    if (step === 'counter') {
      await tap(page, 'Counter');
      await fill(page, 'Location', 'Our court');
    }
    for (const name of taps) await tap(page, name);
    if (step === 'counter') await see(page, /· Our court$/);
    await tap(page, 'Retry');
    await seeNo(page, 'Propose other terms');
    await see(page, outcome);
    assert.equal(await page.getByRole('alert').count(), 0);
  }
});

test('a leader is warned of a second match, and sees when an agreed one is cancelled', async () => {
  const [from, to] = [await app.team(), await app.team()];
  const { startAt } = await app.ownMatch(to);
  const challenge = await app.challenge(from, to, { proposedAt: plus(startAt, HOUR / 2) });
  const page = await open(to, challenge);
  await see(page, CLASH);
  const { matchId } = await to.captain.post(`/challenges/${challenge.id}/accept`, { version: 1 });
  await see(page, 'Accepted');
  await seeNo(page, CLASH);
  await from.captain.post(`/matches/${matchId}/cancel`, { reason: 'Rain' });
  await see(page, 'Match cancelled');
});

test('a challenge leaves Home when its time passes', async () => {
  const [from, to] = [await app.team(), await app.team()];
  const { proposedAt } = await app.challenge(from, to);
  const page = await app.open(to.captain);
  await page.clock.install();
  await page.reload();
  const row = `${from.name} vs ${to.name}`;
  await see(page, row);
  // With no replies, only the app's own clock can take it off.
  await page.context().setOffline(true);
  await page.clock.fastForward(Date.parse(proposedAt) - Date.parse(app.clock.now()) + HOUR);
  await seeNo(page, row);
});
