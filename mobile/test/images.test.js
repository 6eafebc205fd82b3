import { randomBytes } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '#rules/images.js';
import {
  cornerColours,
  crest,
  draw,
  pixelsAt,
  quarters,
} from '../../server/test/support/pictures.js';
import { http } from '../src/api/client';
import { PicturePreview } from '../src/features/images/components/PicturePreview';
import { makePicture } from '../src/features/images/picture';
import { STALL_TIMEOUT, sendPicture } from '../src/features/images/sendPicture';
import { startUpload } from '../src/features/images/uploads';
import { pickPhoto } from '../src/services/photoPicker';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { everythingStored } from './support/device';
import { breakRoute, goOffline, goOnline, holdReply, sent } from './support/network';
import { clearFiles, lastFile, offerPhoto } from './support/photos';
import { world } from './support/server';
import { fillProfile, signOut } from './support/steps';

const UPLOAD = 'PUT /me/avatar';
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };
const all = (colour) => Array(4).fill(colour);
const plain = (background) =>
  sharp({ create: { width: 600, height: 600, channels: 3, background } });
const [red, blue] = ['#e61414', '#1414e6'].map((colour) => () => plain(colour).jpeg().toBuffer());
const uploadsSent = () => sent.filter(({ route }) => route === UPLOAD).length;

async function editProfile() {
  const me = await world.user();
  await openApp({ as: me, at: 'settings' });
  await tap(/^Edit profile/);
  return me;
}

async function choose(photo, source = 'Gallery') {
  offerPhoto(await photo);
  await tap(/^(Add|Change) photo$/);
  await tap(source);
}

async function upload(photo) {
  await choose(photo);
  await tap('Use photo');
  await waitFor(() => expect(screen.queryByText('Crop photo')).toBeNull());
}

const finished = () => waitFor(() => expect(screen.queryByText('Uploading photo')).toBeNull());

const expectAvatar = (person, colours) =>
  waitFor(async () => {
    const { bytes } = await person.call('GET', (await person.get('/me')).avatarUrl);
    expect(await cornerColours(bytes)).toEqual(colours);
  });

async function pictureOf(bytes, kind, crop = WHOLE) {
  offerPhoto(await bytes);
  return makePicture((await pickPhoto('gallery')).photo, crop, kind);
}

test('a photo chosen in Profile Setup is stored once the profile is', async () => {
  const newcomer = await world.account();
  await openApp({ as: newcomer });
  await upload(red());
  await fillProfile({ displayName: 'Asha', username: 'asha_photo' });
  expect(uploadsSent()).toBe(0);
  await tap('Agree and save');
  await expectAvatar(newcomer, all('red'));
});

test('saving the profile keeps the photo', async () => {
  const me = await editProfile();
  await upload(red());
  await finished();
  await fill('Display name', 'Asha Gurung');
  await tap('Save profile');
  await see('Asha Gurung');
  await expectAvatar(me, all('red'));
});

test('a pinch and a drag frame a part of a turned photo, and that part is stored', async () => {
  const me = await editProfile();
  await choose(
    quarters(900, 1200).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    'Camera',
  );
  const frame = await screen.findByLabelText('Crop frame');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 332, height: 332 } } });
  const perform = (gesture, change) =>
    act(async () => fireGestureHandler(getByGestureTestId(gesture), [{}, {}, change]));
  await perform('pinch', { scale: 3, focalX: 166, focalY: 166 });
  await perform('pan', { translationX: -400, translationY: 400 });
  await tap('Use photo');
  await expectAvatar(me, all('green'));
});

test('a navy crest is on white in the crop, in the form and once stored', async () => {
  const me = await editProfile();
  const onWhite = () => screen.UNSAFE_queryAllByType(View).filter(isWhite).length;
  const isWhite = ({ props }) => StyleSheet.flatten(props.style)?.backgroundColor === '#ffffff';
  const held = holdReply(UPLOAD);
  await choose(
    crest(() => [10, 25, 80])
      .png()
      .toBuffer(),
  );
  await see('Fill frame');
  expect(onWhite()).toBe(1);
  await tap('Use photo');
  await see('Uploading photo');
  expect(onWhite()).toBe(screen.UNSAFE_getAllByType(PicturePreview).length);
  (await held)();
  await finished();
  const { bytes } = await me.call('GET', (await me.get('/me')).avatarUrl);
  // It started whole, so the disc no longer reaches this near the side.
  expect(await pixelsAt(bytes, [[0.15, 0.5]])).toEqual([[255, 255, 255, 255]]);
});

test('the buttons do what fingers do', async () => {
  const me = await editProfile();
  await choose(quarters(800, 800).jpeg().toBuffer());
  expect(await screen.findByRole('button', { name: 'Move photo right' })).toBeDisabled();
  const presses = { 'Zoom in': 4, 'Move photo right': 6, 'Move photo up': 6 };
  for (const [name, times] of Object.entries(presses)) {
    for (let press = 0; press < times; press += 1) await tap(name);
  }
  await tap('Use photo');
  await expectAvatar(me, all('blue'));
});

test.each([
  ['Gallery', { errorCode: 'permission' }, /^Photo access is off/],
  ['Camera', { errorCode: 'permission' }, /^Camera access is off/],
  ['Camera', { errorCode: 'camera_unavailable' }, /^No camera is available/],
  ['Gallery', Buffer.from('not a picture'), /could not be opened/],
])('%s failing says why and leaves the placeholder (%#)', async (source, answer, message) => {
  await editProfile();
  await choose(answer, source);
  await see(message);
  await tap('Close');
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});

test('a failed upload keeps the old photo, and Retry and Remove work', async () => {
  const me = await editProfile();
  await upload(red());
  await finished();
  const mend = breakRoute(UPLOAD);
  await upload(blue());
  await see('Photo not uploaded');
  await expectAvatar(me, all('red'));

  mend();
  await tap('Retry');
  await expectAvatar(me, all('blue'));
  await tap('Change photo');
  await tap('Remove photo');
  await waitFor(async () => expect((await me.get('/me')).avatarUrl).toBeNull());
});

test('of several photos chosen during an upload, only the latest follows it', async () => {
  const me = await editProfile();
  const held = holdReply(UPLOAD);
  await upload(red());
  const release = await held;
  await upload(red());
  await upload(blue());
  release();
  await finished();
  await expectAvatar(me, all('blue'));
  expect(uploadsSent()).toBe(2);
});

test('an upload made offline fails at once, and is not sent on reconnecting', async () => {
  await editProfile();
  await choose(red());
  await goOffline();
  await tap('Use photo');
  await see('Photo not uploaded');
  await goOnline();
  await tap('Discard');
  expect(screen.queryByText('Photo not uploaded')).toBeNull();
  expect(uploadsSent()).toBe(0);
});

async function killDuringUpload() {
  const me = await editProfile();
  const held = holdReply(UPLOAD);
  await upload(blue());
  await held;
  await me.delete('/me/avatar');
  await restartApp({ at: 'settings' });
  await see('The app closed before the upload finished.');
  return me;
}

test('an upload that a restart cut off can be retried', async () => {
  const me = await killDuringUpload();
  await tap('Retry');
  await expectAvatar(me, all('blue'));
});

test('a picture whose file is gone says so, and offers no Retry', async () => {
  await killDuringUpload();
  clearFiles();
  await tap('Retry');
  await see(/no longer on your phone/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('sign-out wipes an unfinished upload and its file', async () => {
  await killDuringUpload();
  await signOut();
  await waitFor(async () => expect(await everythingStored()).not.toContain('file:'));
  expect(lastFile()).toBeUndefined();
});

test.each(['png', 'webp'])('a %s logo keeps its clear corners', async (format) => {
  const team = await world.team();
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await see(`@${team.username}`);
  const disc = draw(700, 700, (x, y) => [
    230,
    20,
    20,
    Math.hypot(x - 0.5, y - 0.5) < 0.4 ? 255 : 0,
  ]);
  const picture = await pictureOf(disc.toFormat(format).toBuffer(), 'logo');
  await startUpload({ kind: 'logo', url: `/teams/${team.id}/logo`, picture });
  const { logoUrl } = await team.captain.get(`/teams/${team.id}`);
  const pixels = await pixelsAt((await team.captain.call('GET', logoUrl)).bytes, [
    [0, 0],
    [0.5, 0.5],
  ]);
  expect(pixels.map((pixel) => pixel[3])).toEqual([0, 255]);
});

test('a picture that is still too large at its sharp size shrinks until it fits', async () => {
  const raw = { width: 1800, height: 1800, channels: 4 };
  const noise = await sharp(randomBytes(1800 * 1800 * 4), { raw })
    .png()
    .toBuffer();
  expect(noise.length).toBeGreaterThan(2 * MAX_IMAGE_BYTES);
  await pictureOf(noise, 'logo', { x: 0, y: 0, width: 0.25, height: 0.25 });
  expect(lastFile().length).toBeLessThan(MAX_IMAGE_BYTES);
});

test('a slow upload goes on while it moves, and times out once it stalls', async () => {
  const picture = await pictureOf(red(), 'avatar');
  const link = jest
    .spyOn(http, 'request')
    .mockImplementationOnce(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
  jest.useFakeTimers();
  try {
    const outcome = sendPicture({ url: '/me/avatar', picture }, null, () => {}).catch((e) => e);
    for (let tenths = 1; tenths < 10; tenths += 1) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT - 1);
      link.mock.lastCall[0].onUploadProgress({ progress: tenths / 10 });
    }
    expect(link.mock.lastCall[0].signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT);
    expect((await outcome).code).toBe('timeout');
  } finally {
    jest.useRealTimers();
    link.mockRestore();
  }
});
