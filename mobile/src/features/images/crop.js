// A crop is the rules' `{x, y, width, height}`, in fractions of the upright photo. Distances and
// points on the screen are in fractions of the frame.
import { aspectOf, centredCrop } from '#rules/images.js';
import { KINDS } from './kinds';

export const MAX_ZOOM = 5;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

// Where the crop is longer than the photo, the photo lies in its middle.
const placed = (start, length) => (length > 1 ? (1 - length) / 2 : clamp(start, 0, 1 - length));

const keptInside = ({ x, y, width, height }) => ({
  x: placed(x, width),
  y: placed(y, height),
  width,
  height,
});

/** The crop that just fills the frame, which is zoom 1, and the `widest` that one may zoom out to. */
export function rangeOf(photo, kind) {
  const filling = centredCrop(photo, kind);
  if (!KINDS[kind].fitsWhole) return { filling, widest: filling };
  // The frame's round corners cut this far into it, along each side.
  const inset = KINDS[kind].corner * (1 - Math.SQRT1_2);
  const [across, down] = [1 - (2 * inset) / aspectOf(kind), 1 - 2 * inset];
  const zoom = Math.min(filling.width * across, filling.height * down);
  const size = { width: filling.width / zoom, height: filling.height / zoom };
  return { filling, widest: keptInside({ x: 0, y: 0, ...size }) };
}

export const zoomOf = (crop, { filling }) => filling.width / crop.width;

/** The photo follows the finger, so the crop goes the other way. */
export const dragged = (crop, by) =>
  keptInside({ ...crop, x: crop.x - by.x * crop.width, y: crop.y - by.y * crop.height });

/** Whatever is under `focus` stays there. */
export function zoomed(crop, range, factor, focus = { x: 0.5, y: 0.5 }) {
  const zoom = clamp(zoomOf(crop, range) * factor, zoomOf(range.widest, range), MAX_ZOOM);
  const [width, height] = [range.filling.width / zoom, range.filling.height / zoom];
  return keptInside({
    x: crop.x + focus.x * (crop.width - width),
    y: crop.y + focus.y * (crop.height - height),
    width,
    height,
  });
}

/** The largest frame of this shape in the middle of a stage. */
export function frameIn(stage, aspect, margin) {
  const width = Math.max(
    1,
    Math.min(stage.width - 2 * margin, (stage.height - 2 * margin) * aspect),
  );
  const height = width / aspect;
  return { width, height, left: (stage.width - width) / 2, top: (stage.height - height) / 2 };
}

export const isSameCrop = (a, b) =>
  Object.keys(a).every((part) => Math.abs(a[part] - b[part]) < 1e-6);
