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

// A crop is `{ x, y, width, height }`, in fractions of the upright picture. One that is longer than
// the picture holds all of it that way, with a margin.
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
  const isInside = (start, length) => start >= 0 && length > 0 && start + length <= 1 + ROUNDING;
  const isAround = (start, length) =>
    start <= 0 && start + length >= 1 - ROUNDING && Number.isFinite(length);
  const fits = (start, length) => isInside(start, length) || isAround(start, length);
  return fits(x, width) && fits(y, height) ? null : problem('bad_crop');
}

/** The part of the picture that a crop holds, and where that part lies in fractions of the crop. */
export function partsOf(crop) {
  function span(start, length) {
    const from = Math.max(start, 0);
    const held = Math.min(start + length, 1) - from;
    return length > 1 + ROUNDING
      ? [from, held, (from - start) / length, held / length]
      : [from, length, 0, 1];
  }
  const [across, down] = [span(crop.x, crop.width), span(crop.y, crop.height)];
  const box = (at) => ({ x: across[at], y: down[at], width: across[at + 1], height: down[at + 1] });
  return { source: box(0), place: box(2) };
}

/** A box of fractions in whole pixels: at least one each way, and never outside `size`. */
export function inPixels(box, size) {
  function span(start, length, total) {
    const from = Math.min(Math.round(start * total), total - 1);
    return [from, Math.max(1, Math.min(Math.round(length * total), total - from))];
  }
  const [left, width] = span(box.x, box.width, size.width);
  const [top, height] = span(box.y, box.height, size.height);
  return { left, top, width, height };
}
