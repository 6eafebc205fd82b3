import { IMAGE_KINDS, MAX_IMAGE_BYTES, MAX_IMAGE_MEGABYTES } from '#rules/images.js';
import { ApiError } from '../../api/errors';
import { compressPhoto } from '../../services/compressor';
import { KINDS } from './kinds';

const QUALITY = 0.85;
// Each further try has about half the pixels of the one before.
const SHRINKS = [1, 0.7, 0.5, 0.35, 0.25];

/** The least scale that leaves the cropped part all the pixels that will be stored. */
export const scaleFor = (photo, crop, kind) =>
  Math.min(1, IMAGE_KINDS[kind].width / (crop.width * photo.width));

/** Below half the stored size, a picture looks soft on a phone. */
export const isBlurry = (photo, crop, kind) =>
  crop.width * photo.width < IMAGE_KINDS[kind].width / 2;

/** Compresses a photo into a picture: `{kind, uri, type, crop}`, which is safe to keep as JSON. */
export async function makePicture(photo, crop, kind) {
  for (const shrink of SHRINKS) {
    const { bytes, ...file } = await compressPhoto(photo, {
      crop,
      scale: scaleFor(photo, crop, kind) * shrink,
      quality: QUALITY,
      transparent: IMAGE_KINDS[kind].keepsTransparency && photo.mayHaveAlpha,
      backdrop: KINDS[kind].backdrop,
    });
    if (bytes < MAX_IMAGE_BYTES) return { kind, ...file };
  }
  throw new ApiError({ code: 'image_too_large', params: { max: MAX_IMAGE_MEGABYTES } });
}
