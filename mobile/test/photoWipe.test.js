import { Platform } from 'react-native';
import { quarters } from '../../server/test/support/pictures.js';
import { compressPhoto, wipePhotoFiles } from '../src/services/compressor';
import { pickPhoto } from '../src/services/photoPicker';
import { clearFiles, fileNames, keep, offerPhoto } from './support/photos';

const OTHERS = ['CFNetworkDownload_a1B2c3.tmp', 'map-tile.png'];

afterEach(() => jest.restoreAllMocks());

test.each(['android', 'ios'])('on %s the wipe takes every photo, and nothing else', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  clearFiles();
  for (const name of OTHERS) keep(Buffer.from('another library’s'), name);
  for (const format of ['jpeg', 'png', 'webp']) {
    offerPhoto(await quarters(400, 300).toFormat(format).toBuffer());
    const { photo } = await pickPhoto('gallery');
    await compressPhoto(photo, { scale: 0.1, quality: 0.85, transparent: photo.mayHaveAlpha });
  }
  expect(fileNames().length).toBeGreaterThan(OTHERS.length + 3);

  await wipePhotoFiles();
  expect(fileNames()).toEqual(OTHERS);
});
