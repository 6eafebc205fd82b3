import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { migrate } from '../src/db/migrate.js';
import { assertRefused } from './support/client.js';
import { asForm, cornerColours, crest, draw, pixelsAt, quarters } from './support/pictures.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const team = await app.team();
const { captain } = team;

const [BLACK, NAVY, WHITE, GOLD] = [
  [0, 0, 0],
  [10, 25, 80],
  [255, 255, 255],
  [255, 204, 0],
];

const putLogo = async (image, query = '') =>
  (await captain.put(`/teams/${team.id}/logo${query}`, asForm(await image.png().toBuffer())))
    .logoUrl;
const download = async (url) => (await app.anonymous.call('GET', url)).bytes;

/** What is beside the artwork: 'clear', or a grey from 0 for black to 10 for white. */
async function backingAt(url) {
  const [[red, , , alpha]] = await pixelsAt(await download(url), [[0.02, 0.02]]);
  return alpha === 0 ? 'clear' : Math.round(red / 25.5);
}

const fromMiddle = (x, y) => Math.hypot(x - 0.5, y - 0.5);
const shadowed = draw(300, 300, (x, y) =>
  fromMiddle(x, y) < 0.3 ? [...WHITE, 255] : [...BLACK, Math.max(0, 0.4 - fromMiddle(x, y)) * 900],
);
const hairlines = draw(1200, 1200, (x, y) => [
  ...BLACK,
  Math.round(x * 1200) % 100 < 3 && fromMiddle(x, y) < 0.4 ? 255 : 0,
]);

for (const [name, image, expected] of [
  ['black', crest(() => BLACK), 10],
  ['navy with a white middle', crest((x, y) => (fromMiddle(x, y) < 0.35 ? WHITE : NAVY)), 10],
  ['black hairlines', hairlines, 10],
  ['half black and half white', crest((x) => (x < 0.5 ? BLACK : WHITE)), 5],
  ['white', crest(() => WHITE), 'clear'],
  ['white with a shadow', shadowed, 'clear'],
  ['gold with a black middle', crest((x, y) => (fromMiddle(x, y) < 0.35 ? BLACK : GOLD)), 'clear'],
  ['nothing at all', draw(9, 9, () => [0, 0, 0, 0]), 'clear'],
]) {
  test(`a crest of ${name} gets the backing that shows it`, async () => {
    const url = await putLogo(image);
    assert.equal(await backingAt(url), expected);
    assert.equal(await backingAt(`${url}?size=small`), expected);
  });
}

test('an avatar is backed as a logo is', async () => {
  for (const [colour, expected] of [
    [NAVY, 10],
    [WHITE, 1],
  ]) {
    const bytes = await crest(() => colour)
      .png()
      .toBuffer();
    const { avatarUrl } = await captain.put('/me/avatar', asForm(bytes));
    assert.equal(await backingAt(avatarUrl), expected);
  }
});

test('a link’s preview has nothing clear, so a white crest shows in a white chat', async () => {
  await putLogo(crest(() => WHITE));
  const page = await app.anonymous.get(`/t/${team.username}`);
  const { pathname } = new URL(/og:image" content="(.+?)"/.exec(page)[1]);
  assert.equal(await backingAt(pathname), 1);
});

test('a crop that reaches around a tall shield stores all of it, undistorted', async () => {
  const url = await putLogo(quarters(1600, 2200), '?x=-0.1875&y=0&width=1.375&height=1');
  const shield = sharp(await download(url)).extract({ left: 72, top: 0, width: 368, height: 512 });
  const colours = await cornerColours(await shield.toBuffer());
  assert.deepEqual(colours, ['red', 'green', 'blue', 'yellow']);
});

test('the margin continues an opaque picture’s own background, and a clear one’s', async () => {
  const around = '?x=-0.5&y=-0.5&width=2&height=2';
  const onPaper = crest(() => NAVY).flatten({ background: 'white' });
  assert.equal(await backingAt(await putLogo(onPaper, around)), 10);
  const tightShield = draw(90, 120, (x, y) => (y < 0.8 ? NAVY : WHITE));
  assert.equal(await backingAt(await putLogo(tightShield, around)), 10);
  const gold = crest(() => GOLD);
  assert.equal(await backingAt(await putLogo(gold, around)), 'clear');
});

test('a vast margin costs nothing, and one that hides part of the picture is refused', async () => {
  assert.ok(await putLogo(quarters(90, 90), '?x=-1e9&y=-1e9&width=2e9&height=2e9'));
  const form = asForm(await quarters(90, 90).png().toBuffer());
  for (const crop of ['x=-1&width=1.5', 'x=0.5&width=2', 'x=0&width=Infinity']) {
    const reply = captain.call('PUT', `/teams/${team.id}/logo?y=0&height=1&${crop}`, form);
    await assertRefused(reply, 422, 'bad_crop');
  }
});

test('an upgrade backs the dark logos already stored, and touches no other', async () => {
  async function storedBefore(bytes, digit) {
    const { id } = await app.team();
    const name = `${digit.repeat(32)}.webp`;
    await app.db('images').insert({ name, small: bytes, full: bytes });
    await app
      .db('teams')
      .where({ id })
      .update({ logoUrl: `/images/${name}` });
    return async () => (await captain.get(`/teams/${id}`)).logoUrl;
  }
  const webp = (image) => image.webp().toBuffer();
  const navy = await storedBefore(await webp(crest(() => NAVY)), 'a');
  const others = [
    await storedBefore(await webp(crest(() => WHITE)), 'b'),
    await storedBefore(await webp(quarters(90, 90)), 'c'),
    await storedBefore(Buffer.from('damaged'), 'd'),
  ];
  const addresses = () => Promise.all([navy, ...others].map((logoUrl) => logoUrl()));
  const [oldNavy, ...before] = await addresses();

  await app.db('knex_migrations').where({ name: '014-logo-backings' }).delete();
  await migrate(app.db);

  const [newNavy, ...after] = await addresses();
  assert.deepEqual(after, before);
  assert.notEqual(newNavy, oldNavy);
  assert.deepEqual([await backingAt(newNavy), await backingAt(`${newNavy}?size=small`)], [10, 10]);
});
