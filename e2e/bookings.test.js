import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { control, see, tap, text } from './support/steps.js';

const SLOT = '18:00–19:00';

let app;
before(async () => (app = await startJourney({ TIME_ZONE: 'Asia/Kathmandu' })));
after(() => app.close());

async function pickSlot(page, ground) {
  await tap(page, new RegExp(ground.name));
  await tap(page, 'Tomorrow', 'radio');
  await tap(page, `${SLOT}, NPR 1,500`);
  await see(page, 'Pay at venue');
}

test('a booking follows its moved match, and the match says when it is lost', async () => {
  const [team, ground] = [await app.team(), await app.ground({ name: 'Baneshwor Futsal Arena' })];
  const match = await app.ownMatch(team, { groundId: ground.id, repeat: 'weekly' });
  const path = `/matches/${match.id}`;
  for (const days of [2, 9])
    await app.book(team.captain, ground, app.at(days, '07:00'), { teamId: team.id });
  await app.book(await app.user(), ground, app.at(9, '08:00'));
  const page = await app.open(team.captain, path.slice(1));
  await see(page, 'Booked');
  await team.captain.post(`${path}/move`, { startAt: app.at(2, '08:00'), scope: 'following' });
  await tap(page, 'Move booking');
  await see(page, /^These weeks keep their old slot/);
  await see(page, 'Booked');

  const { booking } = await team.captain.get(path);
  await ground.owner.post(`/bookings/${booking.id}/cancel`, {});
  await tap(page, 'Book again');
  await tap(page, '08:00–09:00, NPR 1,500');
  await tap(page, 'Book');
  await see(page, 'You’re booked');
  assert.equal((await team.captain.get(path)).booked, true);
});

test('of two who confirm one slot, one is booked and the other is back on a fresh grid', async () => {
  const ground = await app.ground({ name: 'Dhuku Futsal' });
  const pages = [];
  for (const person of [await app.user(), await app.user()]) {
    pages.push(await app.open(person, 'grounds'));
    await pickSlot(pages.at(-1), ground);
  }
  await Promise.all(pages.map((page) => tap(page, 'Book')));

  const outcomes = await Promise.all(
    pages.map((page) => text(page, /^(You’re booked|Slot just taken)$/).textContent()),
  );
  assert.deepEqual(outcomes.toSorted(), ['Slot just taken', 'You’re booked']);
  const [winner, loser] = outcomes[0] === 'Slot just taken' ? pages.toReversed() : pages;
  await see(winner, 'Confirmed');
  assert.ok(await control(loser, `${SLOT}, Taken`).isDisabled());

  await tap(loser, '19:00–20:00, NPR 1,500');
  await tap(loser, 'Book');
  await see(loser, 'You’re booked');
  const { items } = await ground.owner.get(`/owner/bookings?date=${app.day(1)}`);
  assert.deepEqual(
    items.map(({ startAt, status }) => [startAt, status]),
    ['18:00', '19:00'].map((time) => [app.at(1, time), 'confirmed']),
  );
});

test('offline, a ground opens and a slot can be tapped, but Book waits for the network', async () => {
  const ground = await app.ground({ name: 'Shantinagar Futsal' });
  const page = await app.open(await app.user(), 'grounds');
  await see(page, ground.name);
  assert.equal(await control(page, 'Show map').count(), 0);

  await page.context().setOffline(true);
  await pickSlot(page, ground);
  await see(page, 'Offline');
  assert.ok(await control(page, 'Book').isDisabled());

  await page.context().setOffline(false);
  await tap(page, 'Book');
  await see(page, 'You’re booked');
});
