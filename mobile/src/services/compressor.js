import { readdir, readFile, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { getFileSize, Image } from 'react-native-compressor';

/**
 * Scales a photo down, and gives `{uri, type, crop, bytes}`. The library cannot crop, so the crop
 * travels with the file for the server to apply.
 */
export async function compressPhoto(photo, { crop, scale, quality, transparent }) {
  // A square bound means the same before and after the photo is turned upright.
  const side = Math.ceil(Math.max(photo.width, photo.height) * scale);
  // On iOS the library turns the pixels upright, then copies each tag that its result lacks from
  // the original file. A PNG may so be told to turn again. Given no file, it copies none.
  const input = Platform.OS === 'ios' && transparent ? 'base64' : 'uri';
  const source = input === 'base64' ? await readFile(photo.uri, 'base64') : photo.uri;
  const uri = await Image.compress(source, {
    input,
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

// How the picker and the compressor name their files. Other libraries share the folder.
const PHOTO_FILE = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}\.(jpe?g|png|webp|gif|hei[cf])$/i;

/** Deletes the app's own copies of photos. What is left after a failure, the system clears. */
export async function wipePhotoFiles() {
  const names = await readdir(TemporaryDirectoryPath).catch(() => []);
  const photos = names.filter((name) => PHOTO_FILE.test(name));
  await Promise.allSettled(photos.map((name) => unlink(`${TemporaryDirectoryPath}/${name}`)));
}
