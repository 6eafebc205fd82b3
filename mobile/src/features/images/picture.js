import { SAMPLE_SIDE, backingFor, hasClearPixels } from '#rules/backing.js';
import { IMAGE_KINDS, MAX_IMAGE_BYTES, MAX_IMAGE_MEGABYTES } from '#rules/images.js';
import { ApiError } from '../../api/errors';
import { compressPhoto } from '../../services/compressor';
import { samplePhoto } from '../../services/photoSample';

const QUALITY = 0.85;
// Each further try has about half the pixels of the one before.
const SHRINKS = [1, 0.7, 0.5, 0.35, 0.25];

/** The least scale that leaves the cropped part all the pixels that will be stored. */
export const scaleFor = (photo, crop, kind) =>
  Math.min(1, IMAGE_KINDS[kind].width / (crop.width * photo.width));

/** Below half the stored size, a picture looks soft on a phone. */
export const isBlurry = (photo, crop, kind) =>
  crop.width * photo.width < IMAGE_KINDS[kind].width / 2;

/**
 * Adds the `backing` that the server will choose, and `isCutOut` if the photo has clear parts. One
 * whose pixels cannot be read here still gets its backing from the server.
 */
export async function withBacking(photo) {
  const sample = await samplePhoto(photo, SAMPLE_SIDE).catch(() => null);
  return sample
    ? { ...photo, backing: backingFor(sample), isCutOut: hasClearPixels(sample) }
    : photo;
}

/** Compresses a photo into a picture, `{kind, uri, type, crop, backing}`, safe to keep as JSON. */
export async function makePicture(photo, crop, kind) {
  for (const shrink of SHRINKS) {
    const { bytes, ...file } = await compressPhoto(photo, {
      crop,
      scale: scaleFor(photo, crop, kind) * shrink,
      quality: QUALITY,
      transparent: photo.isCutOut ?? photo.mayHaveAlpha,
    });
    if (bytes < MAX_IMAGE_BYTES) return { kind, backing: photo.backing, ...file };
  }
  throw new ApiError({ code: 'image_too_large', params: { max: MAX_IMAGE_MEGABYTES } });
}
