import { problem } from './problems.js';

export const MAX_IMAGE_MEGABYTES = 5;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 50;

/** The size that each kind is stored at, and the width of the small version that lists use. */
export const IMAGE_KINDS = {
  avatar: { width: 512, height: 512, smallWidth: 160, keepsTransparency: false },
  logo: { width: 512, height: 512, smallWidth: 160, keepsTransparency: true },
  banner: { width: 1500, height: 500, smallWidth: 600, keepsTransparency: false },
  photo: { width: 1200, height: 800, smallWidth: 420, keepsTransparency: false },
};

export const aspectOf = (kind) => IMAGE_KINDS[kind].width / IMAGE_KINDS[kind].height;

// A crop is `{ x, y, width, height }`, in fractions of the upright picture.
const CROP_PARTS = ['x', 'y', 'width', 'height'];
// Thirds that were rounded for the query string may add up to a little over 1.
const ROUNDING = 0.001;

/** The largest crop of this kind's shape, in the middle of a picture of `size`. */
export function centredCrop(size, kind) {
  const ratio = aspectOf(kind) / (size.width / size.height);
  const [width, height] = ratio < 1 ? [ratio, 1] : [1, 1 / ratio];
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

export const hasCrop = (crop) => CROP_PARTS.some((part) => crop[part] !== undefined);

export function whyNotCrop({ x, y, width, height }) {
  const fits = (start, length) => start >= 0 && length > 0 && start + length <= 1 + ROUNDING;
  return fits(x, width) && fits(y, height) ? null : problem('bad_crop');
}

/** A crop in whole pixels: at least one each way, and never outside the picture. */
export function cropInPixels(crop, size) {
  function span(start, length, total) {
    const from = Math.min(Math.round(start * total), total - 1);
    return [from, Math.max(1, Math.min(Math.round(length * total), total - from))];
  }
  const [left, width] = span(crop.x, crop.width, size.width);
  const [top, height] = span(crop.y, crop.height, size.height);
  return { left, top, width, height };
}
