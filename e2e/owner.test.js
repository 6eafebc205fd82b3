import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { quarters } from '../server/test/support/pictures.js';
import { startJourney } from './support/journey.js';
import { control, field, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

test('an owner sets the winner of a finished tournament, and Completed shows it', async () => {
  const { organiser } = await app.tournament({ name: 'Valley Cup', from: -3, to: -1 });
  const kings = await app.team({ name: 'Kathmandu Kings' });
  const page = await app.open(organiser);
  await tap(page, 'Owner Console');
  await tap(page, 'Tournaments', 'tab');
  await tap(page, /Valley Cup.*Winner not announced yet/);
  await fill(page, 'Team’s username', kings.username);
  await tap(page, 'Add team');
  await see(page, 'Kathmandu Kings');
  await tap(page, 'Set winner');
  await tap(page, /^Kathmandu Kings/);
  await tap(page, 'Confirm winner');
  await control(page, 'Change winner').waitFor();

  const fan = await app.open(kings.captain);
  await tap(fan, 'Tournaments', 'tab');
  await see(fan, 'No tournaments in this tab');
  await tap(fan, 'Completed', 'tab');
  await see(fan, 'Valley Cup');
  await see(fan, 'Winner: Kathmandu Kings');
});

test('an owner lists a ground, blocks a slot, and cancels a booking with a reason', async () => {
  const owner = await app.user({ role: 'owner' });
  const page = await app.open(owner);
  await tap(page, 'Owner Console');
  await tap(page, 'List a ground');
  await tap(page, 'Add photo');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  const buffer = await quarters(1800, 1200).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'photo', mimeType: 'image/jpeg', buffer });
  await tap(page, 'Use photo');
  await seeNo(page, 'Use photo');
  await fill(page, 'Ground name', 'Hilltop Futsal');
  await tap(page, 'Futsal', 'checkbox');
  await fill(page, 'Address', 'Ring Road, Sukedhara');
  await fill(page, 'Latitude', '27.7281, 85.3456');
  await fill(page, 'Closes', '21:00');
  await see(page, '15 slots a day, 06:00–21:00');
  await fill(page, 'Price per slot', '1,800');
  const uploaded = page.waitForResponse(/\/photos\?/);
  await tap(page, 'List ground');
  const ground = await (await uploaded).json();
  assert.deepEqual([ground.lat, ground.lng, ground.pricePerSlot], [27.7281, 85.3456, '1800.00']);
  const stored = await sharp((await owner.call('GET', ground.photos[0])).bytes).metadata();
  assert.deepEqual([stored.width, stored.height], [1200, 800]);

  const asha = await app.user({ displayName: 'Asha Gurung' });
  await app.book(asha, ground, app.at(1, '18:00'));
  await tap(page, 'Open the day sheet');
  await tap(page, 'Next day');
  await tap(page, /^Free, .*10:00–11:00/);
  await tap(page, 'Block this time instead');
  await fill(page, 'Reason', 'New nets');
  await tap(page, 'Block');
  await tap(page, /^Blocked, New nets, .*10:00–11:00/);
  await assert.rejects(app.book(asha, ground, app.at(1, '10:00')), /slot_taken/);
  await tap(page, 'Lift block');

  await tap(page, /^Free, .*10:00–11:00/);
  await fill(page, 'Customer’s name', 'Ram Thapa');
  await tap(page, 'Book');
  await control(page, /^Ram Thapa, .*10:00–11:00/).waitFor();

  await tap(page, /^Asha Gurung, .*18:00–19:00/);
  await see(page, asha.contact);
  await tap(page, 'Cancel booking');
  await fill(page, /^Reason/, 'The floodlights have failed');
  await tap(page, 'Cancel booking');

  const booker = await app.open(asha, 'notifications');
  await tap(booker, /Hilltop Futsal cancelled your booking/);
  await see(booker, /The floodlights have failed/);
});

test('at 320 wide, a caller gets the sixth court in two taps, and a player sees it taken', async () => {
  const owner = await app.user({ role: 'owner' });
  let court;
  for (let n = 1; n <= 6; n++) court = await app.ground({ owner, name: `Valley Arena Court ${n}` });
  const player = await app.open(await app.user(), `grounds/${court.id}?at=${app.at(1, '18:00')}`);
  await control(player, /^18:00–19:00, NPR/).waitFor();

  const page = await app.open(owner, 'owner', { width: 320, height: 640 });
  await tap(page, 'Next day');
  await tap(page, /^Free, .*18:00–19:00, Valley Arena Court 6/);
  await field(page, 'Customer’s name').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('Ram Thapa');
  await tap(page, 'Book');
  const cell = await control(page, /^Ram Thapa, 18:00–19:00/).boundingBox();
  const heading = await control(page, court.name).boundingBox();
  assert.ok(Math.abs(cell.x - heading.x) < cell.width / 4, 'The name stands above its column');
  await control(player, '18:00–19:00, Taken').waitFor();
});
