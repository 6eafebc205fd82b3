import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { assertRefused } from './support/client.js';
import { QUARTERS, asForm, cornerColours, draw, pixelsAt, quarters } from './support/pictures.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
const team = await app.team();
const { captain } = team;
const photo = await quarters(400, 300).jpeg().toBuffer();

const upload = (kind, bytes, query = '') =>
  captain.call('PUT', `/teams/${team.id}/${kind}${query}`, asForm(bytes));
const download = (url) => app.anonymous.call('GET', url);

async function stored(kind, bytes, query) {
  const reply = await upload(kind, bytes, query);
  assert.equal(reply.status, 200, String(reply.bytes));
  return (await download(reply.body[`${kind}Url`])).bytes;
}

async function sizeOf(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

// Where the stored quarters (red, green, blue, yellow) belong once each orientation is applied.
const UPRIGHT = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [2, 0, 3, 1],
  7: [3, 1, 2, 0],
  8: [1, 3, 0, 2],
};

for (const [orientation, order] of Object.entries(UPRIGHT)) {
  test(`orientation ${orientation} comes out upright, square and with no metadata`, async () => {
    const tagged = await quarters(400, 300)
      .withMetadata({ orientation: Number(orientation) })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '27/1 42/1 0/1' } })
      .jpeg()
      .toBuffer();
    assert.ok((await sharp(tagged).metadata()).exif);
    const expected = order.map((index) => QUARTERS[index]);

    const logo = await stored('logo', tagged);
    const { width, height, exif, xmp, icc } = await sharp(logo).metadata();
    assert.deepEqual([width, height, exif, xmp, icc], [512, 512, undefined, undefined, undefined]);
    assert.deepEqual(await cornerColours(logo), expected);

    const topRight = await stored('logo', tagged, '?x=0.55&y=0&width=0.45&height=0.45');
    assert.deepEqual(
      await cornerColours(topRight),
      times(4, () => expected[1]),
    );
  });
}

test('a logo’s clear corners stay clear, in both sizes', async () => {
  const disc = draw(300, 300, (x, y) => [
    255,
    204,
    0,
    Math.hypot(x - 0.5, y - 0.5) < 0.4 ? 255 : 0,
  ]);
  const { logoUrl } = (await upload('logo', await disc.png().toBuffer())).body;
  for (const url of [logoUrl, `${logoUrl}?size=small`]) {
    const [corner, middle] = await pixelsAt((await download(url)).bytes, [
      [0.02, 0.02],
      [0.5, 0.5],
    ]);
    assert.deepEqual([corner[3], middle[3]], [0, 255]);
  }
});

test('a banner is 1500×500 with a small version, whatever shape and colours came', async () => {
  const inputs = [
    quarters(300, 900).webp(),
    quarters(1, 1).png(),
    quarters(90, 30).toColourspace('cmyk').jpeg(),
    quarters(90, 30).toColourspace('b-w').jpeg(),
    quarters(90, 30).toColourspace('rgb16').png(),
    quarters(90, 30).png({ palette: true }),
  ];
  for (const input of inputs) {
    assert.deepEqual(await sizeOf(await stored('banner', await input.toBuffer())), [1500, 500]);
  }
  const { bannerUrl } = await captain.get(`/teams/${team.id}`);
  assert.deepEqual(await cornerColours((await download(bannerUrl)).bytes), QUARTERS);
  const small = await download(`${bannerUrl}?size=small`);
  assert.deepEqual(await sizeOf(small.bytes), [600, 200]);
  assert.match(small.headers.get('cache-control'), /immutable/);
});

test('what cannot be used is refused with its cause, and the old logo stays', async () => {
  const { logoUrl } = (await upload('logo', photo)).body;
  const blank = { create: { width: 8000, height: 6300, channels: 3, background: 'white' } };
  const cases = [
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 422, 'image_format'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'image_format',
    ],
    [Buffer.from('just text'), 422, 'image_format'],
    [Buffer.alloc(0), 422, 'image_format'],
    [await quarters(40, 40).gif().toBuffer(), 422, 'image_format'],
    [photo.subarray(0, photo.length / 2), 422, 'image_damaged'],
    [await sharp(blank).jpeg().toBuffer(), 422, 'image_too_many_pixels'],
    [Buffer.concat([photo, Buffer.alloc(5 * 1024 * 1024)]), 413, 'image_too_large'],
  ];
  for (const [bytes, status, code] of cases)
    await assertRefused(upload('logo', bytes), status, code);

  const crops = ['x=0.6&y=0&width=0.5&height=0.5', 'x=-1&y=0&width=1&height=1', 'x=0', 'x=a'];
  for (const crop of crops) await assertRefused(upload('logo', photo, `?${crop}`), 422, 'bad_crop');

  const put = (...rest) => captain.call('PUT', `/teams/${team.id}/logo`, ...rest);
  await assertRefused(put({ file: 'x' }), 422, 'image_missing');
  await assertRefused(put(asForm(photo, 'other')), 422, 'image_missing');
  const cutShort = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab';
  await assertRefused(
    put(cutShort, { 'content-type': 'multipart/form-data; boundary=b' }),
    422,
    'image_missing',
  );

  assert.equal((await captain.get(`/teams/${team.id}`)).logoUrl, logoUrl);
  assert.equal((await download(logoUrl)).status, 200);
});

test('a removed or replaced image is deleted, and the other is untouched', async () => {
  await upload('banner', photo);
  const before = (await upload('logo', photo)).body;
  const after = await captain.delete(`/teams/${team.id}/banner`);
  assert.deepEqual([after.bannerUrl, after.logoUrl], [null, before.logoUrl]);
  assert.equal((await download(before.bannerUrl)).status, 404);

  await Promise.all(times(4, () => upload('logo', photo)));
  const { logoUrl } = await captain.get(`/teams/${team.id}`);
  assert.deepEqual(await app.db('images').pluck('name'), [logoUrl.replace('/images/', '')]);
});

test('uploads past the bound are told to retry, and free their places', async () => {
  const large = await quarters(3000, 2000).png().toBuffer();
  const replies = await Promise.all(times(24, () => upload('banner', large)));
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200, 429]));
  assert.equal((await upload('banner', photo)).status, 200);
});

test('an avatar shows on rosters, survives a profile edit, and can be removed', async () => {
  const { avatarUrl } = await captain.put('/me/avatar', asForm(photo));
  assert.deepEqual(await sizeOf((await download(avatarUrl)).bytes), [512, 512]);
  await captain.put('/me', { ...captain, displayName: 'Renamed', avatarUrl: '/elsewhere' });
  assert.equal((await captain.get(`/teams/${team.id}`)).members[0].avatarUrl, avatarUrl);
  assert.equal((await captain.delete('/me/avatar')).avatarUrl, null);
  assert.equal((await download(avatarUrl)).status, 404);
});
