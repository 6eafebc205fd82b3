import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import UPNG from 'upng-js';

/** A photo's pixels as `{data, width, height}`, at most `side` each way and four bytes to a pixel. */
export async function samplePhoto(photo, side) {
  // React Native cannot read pixels, so they come by way of a tiny PNG.
  const base64 = await Image.compress(photo.uri, {
    compressionMethod: Platform.OS === 'android' ? 'auto' : 'manual',
    maxWidth: side,
    maxHeight: side,
    output: 'png',
    returnableOutputType: 'base64',
  });
  // Android breaks it into lines.
  const binary = atob(base64.replace(/\s/g, ''));
  const png = UPNG.decode(Uint8Array.from(binary, (byte) => byte.charCodeAt(0)).buffer);
  return { data: new Uint8Array(UPNG.toRGBA8(png)[0]), width: png.width, height: png.height };
}
