import { Platform } from 'react-native';
import sharp from 'sharp';
import { cornerColours, quarters } from '../../server/test/support/pictures.js';
import { compressPhoto } from '../src/services/compressor';
import { pickPhoto } from '../src/services/photoPicker';
import { allows } from './support/device';
import { fileAt, offerPhoto } from './support/photos';

afterEach(() => jest.restoreAllMocks());

// From the EXIF standard: how a 400 × 300 picture, stored with red and green above blue and yellow,
// is to be shown under each orientation.
const SHOWN = {
  1: '400×300 red green blue yellow',
  2: '400×300 green red yellow blue',
  3: '400×300 yellow blue green red',
  4: '400×300 blue yellow red green',
  5: '300×400 red blue green yellow',
  6: '300×400 blue red yellow green',
  7: '300×400 yellow green blue red',
  8: '300×400 green yellow red blue',
};

const FILES = {
  'a JPEG': (image) => image.jpeg(),
  'a clear PNG': (image) => image.ensureAlpha().png(),
  'a tiny WebP': (image) => image.webp({ lossless: true }),
};

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test.each(Object.keys(FILES))('%s is upright in all eight orientations', async (kind) => {
    const shown = {};
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      offerPhoto(await FILES[kind](quarters(400, 300).withMetadata({ orientation })).toBuffer());
      const { photo } = await pickPhoto('gallery');
      const options = { scale: 0.9, quality: 0.85, transparent: photo.mayHaveAlpha };
      const { uri } = await compressPhoto(photo, options);
      // The server obeys whatever orientation the file still carries.
      const stored = await sharp(fileAt(uri)).autoOrient().toBuffer();
      const corners = await cornerColours(stored);
      shown[orientation] = `${photo.width}×${photo.height} ${corners.join(' ')}`;
    }
    expect(shown).toEqual(SHOWN);
  });

  test('backing out of the picker is no failure', async () => {
    offerPhoto({ didCancel: true });
    expect(await pickPhoto('camera')).toEqual({});
  });
});

test('on iOS a refused camera is told apart from backing out', async () => {
  allows.camera = false;
  expect(await pickPhoto('camera')).toEqual({ failure: 'cameraDenied' });
});

test('on Android the camera needs no permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  allows.camera = false;
  offerPhoto(await quarters(40, 30).jpeg().toBuffer());
  expect(await pickPhoto('camera')).toMatchObject({ photo: { width: 40, height: 30 } });
});
