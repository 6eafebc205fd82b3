import { Platform } from 'react-native';
import { quarters } from '../../server/test/support/pictures.js';
import { pickPhoto } from '../src/services/photoPicker';
import { offerPhoto } from './support/photos';

afterEach(() => jest.restoreAllMocks());

test.each(['android', 'ios'])('on %s all eight orientations give the upright size', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  const sizes = [];
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    offerPhoto(await quarters(40, 30).withMetadata({ orientation }).jpeg().toBuffer());
    const { photo } = await pickPhoto('gallery');
    sizes.push([photo.width, photo.height]);
  }
  expect(sizes).toEqual([...Array(4).fill([40, 30]), ...Array(4).fill([30, 40])]);
});

test('backing out of the picker is no failure', async () => {
  offerPhoto({ didCancel: true });
  expect(await pickPhoto('camera')).toEqual({});
});
