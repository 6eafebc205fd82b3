// A crop is the rules' `{x, y, width, height}`, in fractions of the upright photo. `widest` is the
// crop at zoom 1. Distances and points on the screen are in fractions of the frame.

export const MAX_ZOOM = 5;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

const keptInside = ({ x, y, width, height }) => ({
  x: clamp(x, 0, 1 - width),
  y: clamp(y, 0, 1 - height),
  width,
  height,
});

export const zoomOf = (crop, widest) => widest.width / crop.width;

/** The photo follows the finger, so the crop goes the other way. */
export const dragged = (crop, by) =>
  keptInside({ ...crop, x: crop.x - by.x * crop.width, y: crop.y - by.y * crop.height });

/** Whatever is under `focus` stays there. */
export function zoomed(crop, widest, factor, focus = { x: 0.5, y: 0.5 }) {
  const zoom = clamp(zoomOf(crop, widest) * factor, 1, MAX_ZOOM);
  const [width, height] = [widest.width / zoom, widest.height / zoom];
  return keptInside({
    x: crop.x + focus.x * (crop.width - width),
    y: crop.y + focus.y * (crop.height - height),
    width,
    height,
  });
}

/** One or two touches as their middle, in the frame, and the distance between them. */
export function gripOf([first, second = first], frame) {
  return {
    x: ((first.x + second.x) / 2 - frame.left) / frame.width,
    y: ((first.y + second.y) / 2 - frame.top) / frame.height,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** The crop after the fingers went from one grip to the next. */
export function gripped(crop, widest, from, to) {
  const factor = from.spread && to.spread ? to.spread / from.spread : 1;
  return dragged(zoomed(crop, widest, factor, from), { x: to.x - from.x, y: to.y - from.y });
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
