import fc from 'fast-check';
import { IMAGE_KINDS, aspectOf, whyNotCrop } from '#rules/images.js';
import { MAX_ZOOM, dragged, frameIn, rangeOf, zoomOf, zoomed } from '../src/features/images/crop';
import { KINDS } from '../src/features/images/kinds';
import { isBlurry, scaleFor } from '../src/features/images/picture';

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('after any gestures the crop is one that the server takes, in the shape of its kind', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const point = fc.record({ x: between(-2, 3), y: between(-2, 3) });
  const scene = [
    fc.record({ width: side, height: side }),
    fc.constantFrom(...Object.keys(IMAGE_KINDS)),
    fc.array(fc.tuple(between(0.01, 20), point, point)),
  ];
  const holds = fc.property(...scene, (photo, kind, moves) => {
    const range = rangeOf(photo, kind);
    const crop = moves.reduce(
      (last, [factor, focus, by]) => dragged(zoomed(last, range, factor, focus), by),
      range.filling,
    );
    expect(whyNotCrop(crop)).toBeNull();
    expect((crop.width * photo.width) / (crop.height * photo.height)).toBeCloseTo(aspectOf(kind));
    expect(zoomOf(crop, range)).toBeLessThanOrEqual(MAX_ZOOM + 1e-9);
  });
  fc.assert(holds, { seed: 3 });
});

test('the photo follows a drag, and stops at its edge', () => {
  const crop = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
  expect(dragged(crop, { x: 0.25, y: -9 })).toEqual({ ...crop, x: 0.125, y: 0.5 });
});

test('what is between the fingers stays there during a pinch', () => {
  const range = { filling: WHOLE, widest: WHOLE };
  const crop = zoomed(WHOLE, range, 2, { x: 0.75, y: 0.25 });
  expect(crop).toEqual({ x: 0.375, y: 0.125, width: 0.5, height: 0.5 });
  expect(zoomed(crop, range, 0.01)).toEqual(WHOLE);
});

test.each(['logo', 'avatar'])('a shield fitted whole clears the round corners of a %s', (kind) => {
  const { x, y, width, height } = rangeOf({ width: 1600, height: 2200 }, kind).widest;
  const radius = KINDS[kind].corner;
  const intoCorner = [-x / width, -y / height].map((margin) => Math.max(0, radius - margin));
  expect(Math.max(x, y)).toBeLessThan(0);
  expect(Math.hypot(...intoCorner)).toBeLessThanOrEqual(radius);
});

test('the frame fits a tall stage and a short one', () => {
  expect(frameIn({ width: 320, height: 500 }, 3, 10)).toEqual({
    left: 10,
    top: 200,
    width: 300,
    height: 100,
  });
  expect(frameIn({ width: 800, height: 220 }, 1, 10)).toEqual({
    left: 300,
    top: 10,
    width: 200,
    height: 200,
  });
});

test('a photo shrinks until the framed part has the stored size, and never grows', () => {
  const photo = { width: 6000, height: 4000 };
  const part = (width) => ({ ...WHOLE, width });
  expect([1, 0.5, 0.1].map((width) => scaleFor(photo, part(width), 'banner'))).toEqual([
    0.25, 0.5, 1,
  ]);
  expect([0.2, 0.1].map((width) => isBlurry(photo, part(width), 'banner'))).toEqual([false, true]);
});

test('the app knows every kind that the server stores', () => {
  expect(Object.keys(KINDS)).toEqual(Object.keys(IMAGE_KINDS));
});
