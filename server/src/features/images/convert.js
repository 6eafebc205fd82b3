import pLimit from 'p-limit';
import sharp from 'sharp';
import { DARK_BACKING, backingFor } from '#rules/backing.js';
import {
  IMAGE_KINDS,
  MAX_IMAGE_MEGAPIXELS,
  centredCrop,
  inPixels,
  partsOf,
} from '#rules/images.js';
import { refuse } from '../../services/refusal.js';
import { sampleOf } from '../../services/sample.js';

// Only these three decoders ever see a user's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((type) => `VipsForeignLoad${type}Buffer`) });
sharp.cache(false);

// Conversions run on Node's pool of four threads, which files and DNS need too.
const inTurn = pLimit(2);

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

// JPEG wherever it will do, as that is what every chat app shows in a link preview.
const asJpeg = (image, backing) =>
  image.flatten({ background: backing ?? DARK_BACKING }).jpeg({ quality: 84, progressive: true });

function encode(image, { keepsTransparency }, backing) {
  if (!keepsTransparency) return asJpeg(image, backing);
  if (backing) image.flatten({ background: backing });
  return image.webp({ quality: 88, alphaQuality: 100 });
}

async function open(bytes) {
  try {
    // Cameras write harmless oddities that sharp's default would refuse. We check the size.
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { autoOrient: size, hasAlpha } = await image.metadata();
    return { image, size, hasAlpha };
  } catch {
    return refuse('image_format');
  }
}

async function convert(bytes, kind, crop) {
  const target = IMAGE_KINDS[kind];
  const { image, size, hasAlpha } = await open(bytes);
  if (size.width * size.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    refuse('image_too_many_pixels', { max: MAX_IMAGE_MEGAPIXELS });
  }
  const { source, place } = partsOf(crop ?? centredCrop(size, kind));
  const { left, top, width, height } = inPixels(place, target);
  const [right, bottom] = [target.width - width - left, target.height - height - top];
  const hasMargin = width < target.width || height < target.height;
  const damaged = () => refuse('image_damaged');
  const backing = hasAlpha || hasMargin ? backingFor(await sampleOf(image).catch(damaged)) : null;

  image.extract(inPixels(source, size)).resize(width, height);
  if (hasMargin) image.extend({ left, top, right, bottom, background: CLEAR });
  // Bare pixels are the step between, so no metadata can come through.
  const { data, info } = await image
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const pixels = () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  return {
    extension: target.keepsTransparency ? 'webp' : 'jpg',
    full: await encode(pixels(), target, backing).toBuffer(),
    small: await encode(pixels().resize(target.smallWidth), target, backing).toBuffer(),
  };
}

/** Judges bytes by content, turns them upright, crops them and encodes both stored sizes. */
export const convertImage = (bytes, kind, crop) => inTurn(convert, bytes, kind, crop);

/** A stored image with nothing clear left, since a chat app may draw a link's preview on white. */
export const previewOf = (bytes) => inTurn(() => asJpeg(sharp(bytes)).toBuffer());
