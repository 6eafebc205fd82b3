// Which colour goes behind a picture, so that artwork on a clear background can be seen.

/** A sample of at most this many pixels each way is enough to choose by. */
export const SAMPLE_SIDE = 96;

/** The app's own card colour, which needs no backing. */
export const DARK_BACKING = '#111111';
// In order of preference. Grey is for artwork that is both black and white.
const BACKINGS = [DARK_BACKING, '#ffffff', '#777777'];

// WCAG's least contrast for graphics, and the share of an outline that may fall short of it.
const MIN_CONTRAST = 3;
const MAY_BE_LOST = 0.15;
const HALF_CLEAR = 128;

const linear = (value) =>
  value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4;
const luminance = ([red, green, blue]) =>
  0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
const contrast = (a, b) => (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);

const fromHex = (colour) => colour.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const toHex = (rgb) => `#${rgb.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** `sample` is `{data, width, height}`, with four bytes to a pixel: red, green, blue and alpha. */
export const hasClearPixels = ({ data }) =>
  data.some((value, index) => index % 4 === 3 && value < HALF_CLEAR);

/**
 * A colour, or null if the picture shows on the app's dark surfaces as it is. A picture with no clear
 * part gets the colour of its corners, to go beside it when it is fitted whole.
 */
export function backingFor(sample) {
  if (!hasClearPixels(sample)) return cornerColour(sample);
  const outline = outlineOf(sample);
  const weigh = (pixels) => sum(pixels.map(({ weight }) => weight));
  const losses = BACKINGS.map(fromHex)
    .map(luminance)
    .map((behind) => weigh(outline.filter(({ light }) => contrast(light, behind) < MIN_CONTRAST)));
  const bearable = Math.max(Math.min(...losses), MAY_BE_LOST * weigh(outline));
  const backing = BACKINGS[losses.findIndex((loss) => loss <= bearable)];
  return backing === DARK_BACKING ? null : backing;
}

function pixelsOf({ data, width, height }) {
  return Array.from({ length: width * height }, (unused, index) => ({
    x: index % width,
    y: Math.floor(index / width),
    rgba: data.subarray(4 * index, 4 * index + 4),
  }));
}

/** Only the outline meets the backing: a yellow disc shows on black, whatever is written on it. */
function outlineOf(sample) {
  const { data, width, height } = sample;
  const alphaAt = (x, y) =>
    x < 0 || y < 0 || x >= width || y >= height ? 0 : data[4 * (y * width + x) + 3];
  return pixelsOf(sample).flatMap(({ x, y, rgba }) => {
    const beside = [alphaAt(x - 1, y), alphaAt(x + 1, y), alphaAt(x, y - 1), alphaAt(x, y + 1)];
    // A soft shadow is faint and fades slowly, so it counts for little.
    const weight = rgba[3] * (rgba[3] - Math.min(...beside));
    return weight > 0 ? [{ weight, light: luminance(rgba) }] : [];
  });
}

/** The second lightest of the four, since artwork that is trimmed tight may cover two. */
function cornerColour({ data, width, height }) {
  const corners = [0, width - 1, (height - 1) * width, height * width - 1]
    .map((index) => [...data.subarray(4 * index, 4 * index + 3)])
    .sort((a, b) => sum(b) - sum(a));
  return toHex(corners[1]);
}
