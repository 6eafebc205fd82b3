import { Platform } from 'react-native';
import { getFileSize, Image } from 'react-native-compressor';

/**
 * Scales a photo down, and gives `{uri, type, crop, bytes}`. The library cannot crop, so the crop
 * travels with the file for the server to apply.
 */
export async function compressPhoto(photo, { crop, scale, quality, transparent }) {
  // A square bound means the same before and after the photo is turned upright.
  const side = Math.ceil(Math.max(photo.width, photo.height) * scale);
  const uri = await Image.compress(photo.uri, {
    // On Android only 'auto' avoids decoding every pixel. On iOS it may hand a HEIC back unchanged.
    compressionMethod: Platform.OS === 'android' ? 'auto' : 'manual',
    maxWidth: side,
    maxHeight: side,
    quality,
    output: transparent ? 'png' : 'jpg',
  });
  const type = transparent ? 'image/png' : 'image/jpeg';
  return { uri, type, crop, bytes: Number(await getFileSize(uri)) };
}
