import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { cornerColours, crest, draw, pixelsAt, quarters } from '../server/test/support/pictures.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

async function choose(page, button, bytes) {
  await tap(page, button);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  await (await chooser).setFiles({ name: 'photo', mimeType: 'image/jpeg', buffer: await bytes });
}

async function usePhoto(page) {
  await tap(page, 'Use photo');
  await seeNo(page, 'Use photo');
}

async function middleOfFrame(page) {
  const box = await control(page, 'Crop frame', 'img').boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function openForm() {
  const captain = await app.user();
  const page = await app.open(captain, 'teams');
  await tap(page, 'Create team');
  await fill(page, 'Team name', `Kings ${captain.username}`);
  return { captain, page };
}

/** Presses the button, and gives the bytes that the server then stores for each kind. */
async function storedAfter({ page, captain }, button, kinds) {
  const replies = kinds.map((kind) => page.waitForResponse(new RegExp(`/${kind}\\?`)));
  await tap(page, button);
  const { id } = await (await Promise.all(replies))[0].json();
  const team = await captain.get(`/teams/${id}`);
  return Promise.all(
    kinds.map(async (kind) => (await captain.call('GET', team[`${kind}Url`])).bytes),
  );
}

/** A photo whose red says how far across a pixel is, and whose green how far down. */
const ruler = (width, height) => draw(width, height, (x, y) => [x * 255, y * 255, 128]);

const POINTS = [0.15, 0.5, 0.85].flatMap((x) => [0.15, 0.85].map((y) => [x, y]));

function assertClose(pixels, expected) {
  const gaps = expected.flatMap((pixel, at) =>
    pixel.map((value, i) => Math.abs(value - pixels[at][i])),
  );
  assert.ok(Math.max(...gaps) < 6, `${pixels.join(' ')} is not ${expected.join(' ')}`);
}

/** The pixels at `POINTS` of the frame on the screen, which is 16 from each side. */
async function framedPixels(page, aspect) {
  const { x, y } = await middleOfFrame(page);
  const width = 2 * (x - 16);
  const clip = { x: 16, y: y - width / aspect / 2, width, height: width / aspect };
  return pixelsAt(await page.screenshot({ clip }), POINTS);
}

test('an off-centre crop stores just what was in the frame', async () => {
  const form = await openForm();
  const { page } = form;

  await choose(page, 'Add banner', ruler(2000, 1500).jpeg().toBuffer());
  const { x, y } = await middleOfFrame(page);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -350);
  await control(page, 'Zoom out').click({ trial: true });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y + 150, { steps: 60 });
  await page.mouse.up();
  const framedBanner = await framedPixels(page, 3);
  await usePhoto(page);

  // Stored on its side, as a phone held upright does.
  const turned = ruler(1200, 1600).rotate(270).withMetadata({ orientation: 6 });
  await choose(page, 'Add logo', turned.jpeg().toBuffer());
  const left = { x: x - 100, y };
  const touch = await page.context().newCDPSession(page);
  const fingers = (type, reach) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach.map((dy, id) => ({ id, x: left.x, y: left.y + dy })),
    });
  await control(page, 'Zoom in').click({ trial: true });
  await fingers('touchStart', [-40, 40]);
  for (let reach = 42; reach <= 110; reach += 2) await fingers('touchMove', [-reach, reach]);
  await fingers('touchEnd', []);
  await tap(page, 'Move photo up');
  const framedLogo = await framedPixels(page, 1);
  await usePhoto(page);

  const [banner, logo] = await storedAfter(form, 'Create team', ['banner', 'logo']);
  assertClose(await pixelsAt(banner, POINTS), framedBanner);
  assertClose(await pixelsAt(logo, POINTS), framedLogo);
  // Twice as near, and moved as far as the mouse and the fingers went.
  assertClose(await pixelsAt(banner, [[0.5, 0.5]]), [[170, 56]]);
  assertClose(await pixelsAt(logo, [[0.5, 0.5]]), [[92, 137]]);
});

test('a tall shield is fitted whole, and a black crest is stored as the frame showed it', async () => {
  const form = await openForm();
  const { page } = form;
  await choose(page, 'Add logo', ruler(1600, 2200).jpeg().toBuffer());
  await tap(page, 'Fit whole');
  await usePhoto(page);
  const [shield] = await storedAfter(form, 'Create team', ['logo']);
  const ends = await pixelsAt(shield, [
    [0.5, 0.09],
    [0.5, 0.91],
  ]);
  assertClose(ends, [
    [127, 2],
    [127, 252],
  ]);

  await tap(page, 'Edit team');
  await choose(
    page,
    'Change logo',
    crest(() => [0, 0, 0])
      .png()
      .toBuffer(),
  );
  await control(page, 'Fill frame').waitFor();
  const framed = await framedPixels(page, 1);
  await usePhoto(page);
  const [logo] = await storedAfter(form, 'Save changes', ['logo']);
  assertClose(framed, [[255, 255, 255, 255]]);
  assertClose(await pixelsAt(logo, POINTS), framed);
});

test('Escape closes only the topmost layer, and focus comes back to what opened it', async () => {
  const { page } = await openForm();
  await choose(page, 'Add logo', ruler(600, 600).jpeg().toBuffer());
  for (const name of ['Crop logo', 'Team logo']) {
    const layer = page.getByRole('dialog', { name });
    await layer.locator(':focus').waitFor();
    await page.keyboard.press('Escape');
    await layer.waitFor({ state: 'hidden' });
  }
  await control(page, 'Add logo').and(page.locator(':focus')).waitFor();
});

test('a 12 MB photo goes up small, and a logo keeps its clear corners', async () => {
  const raw = { width: 4000, height: 3000, channels: 3 };
  const photo = await sharp(randomBytes(4000 * 3000 * 3), { raw })
    .jpeg({ quality: 96 })
    .toBuffer();
  assert.ok(photo.length > 12e6);
  const disc = draw(700, 700, (x, y) => [
    230,
    20,
    20,
    Math.hypot(x - 0.5, y - 0.5) < 0.4 ? 255 : 0,
  ]);

  const form = await openForm();
  await choose(form.page, 'Add banner', photo);
  await usePhoto(form.page);
  await choose(form.page, 'Add logo', disc.png().toBuffer());
  await usePhoto(form.page);
  const sending = form.page.waitForRequest(/\/banner\?/);
  const [banner, logo] = await storedAfter(form, 'Create team', ['banner', 'logo']);

  assert.ok(Number(await (await sending).headerValue('content-length')) < 500_000);
  const { width, height } = await sharp(banner).metadata();
  assert.deepEqual([width, height], [1500, 500]);
  const [corner, middle] = await pixelsAt(logo, [
    [0, 0],
    [0.5, 0.5],
  ]);
  assert.deepEqual([corner[3], middle[3]], [0, 255]);
});

test('a failed upload keeps the team and its old logo, and Retry outlives a reload', async () => {
  const form = await openForm();
  const { page, captain } = form;
  await choose(page, 'Add logo', quarters(600, 600).png().toBuffer());
  await usePhoto(page);
  await storedAfter(form, 'Create team', ['logo']);
  const [{ id, logoUrl }] = (await captain.get('/teams?mine=true')).items;

  await page.route(/\/logo\?/, (route) => route.abort());
  await tap(page, 'Edit team');
  await choose(page, 'Change logo', quarters(600, 600).rotate(180).png().toBuffer());
  await usePhoto(page);
  await tap(page, 'Save changes');
  await see(page, 'Logo not uploaded');
  assert.equal((await captain.get(`/teams/${id}`)).logoUrl, logoUrl);

  await page.unrouteAll();
  await page.reload();
  const [logo] = await storedAfter(form, 'Retry', ['logo']);
  assert.deepEqual(await cornerColours(logo), ['yellow', 'blue', 'green', 'red']);
  await seeNo(page, 'Logo not uploaded');
});

test('on the smallest screen the warning of a blurry photo stays clear of the frame', async () => {
  const { page } = await openForm();
  await page.setViewportSize({ width: 320, height: 568 });
  await choose(page, 'Add logo', ruler(90, 90).jpeg().toBuffer());
  const warning = await page.getByText('This may look blurry at full size').boundingBox();
  const stage = await control(page, 'Crop frame', 'img').boundingBox();
  assert.ok(warning.y >= stage.y + stage.height);
});

test('a file that is no picture is refused in plain words', async () => {
  const { page } = await openForm();
  await choose(page, 'Add logo', Buffer.from('not a picture'));
  await see(page, /could not be opened as a picture/);
  await tap(page, 'Close');
  await control(page, 'Add logo').waitFor();
});
