import sharp from 'sharp';

export const COLOURS = {
  red: [230, 20, 20],
  green: [20, 200, 20],
  blue: [20, 20, 230],
  yellow: [240, 220, 20],
};
export const QUARTERS = Object.keys(COLOURS);

/** A sharp image whose pixels are `paint(x, y)`, for x and y from 0 to 1. */
export function draw(width, height, paint) {
  const channels = paint(0, 0).length;
  const pixels = Buffer.alloc(width * height * channels);
  for (let index = 0; index < width * height; index += 1) {
    pixels.set(
      paint((index % width) / width, Math.floor(index / width) / height),
      index * channels,
    );
  }
  return sharp(pixels, { raw: { width, height, channels } });
}

/** Red and green above, blue and yellow below. */
export const quarters = (width, height) =>
  draw(width, height, (x, y) => COLOURS[QUARTERS[(x < 0.5 ? 0 : 1) + (y < 0.5 ? 0 : 2)]]);

/** The RGBA pixel at each `[x, y]`, given as fractions. */
export async function pixelsAt(bytes, points) {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const start = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 4;
    return [...data.subarray(start, start + 4)];
  });
}

/** The name of the colour near each corner, in the order of `QUARTERS`. */
export async function cornerColours(bytes) {
  const corners = [0.05, 0.95].flatMap((y) => [0.05, 0.95].map((x) => [x, y]));
  const isNear = (pixel, name) =>
    COLOURS[name].every((value, i) => Math.abs(value - pixel[i]) < 40);
  return (await pixelsAt(bytes, corners)).map((pixel) =>
    QUARTERS.find((name) => isNear(pixel, name)),
  );
}

export function asForm(bytes, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'logo.jpg');
  return form;
}

/** A disc whose colour is `paint(x, y)`, on a clear background. */
export const crest = (paint) =>
  draw(300, 300, (x, y) => [...paint(x, y), Math.hypot(x - 0.5, y - 0.5) < 0.4 ? 255 : 0]);
