import { Platform } from 'react-native';
import { clearCache, getFileSize, Image } from 'react-native-compressor';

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

// Where the picker and the compressor write. The library appends this to the app's cache folder,
// so it stays inside the app's sandbox: on Android the loose files of that folder go, and on iOS
// all of the app's own tmp. Both are places that the system may empty too.
const PHOTO_FOLDER = Platform.select({ android: '/', ios: '../../tmp' });

/** Deletes the app's own copies of photos. What is left after a failure, the system clears. */
export const wipePhotoFiles = () => Promise.allSettled([clearCache(PHOTO_FOLDER)]);
