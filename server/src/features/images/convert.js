import pLimit from 'p-limit';
import sharp from 'sharp';
import { IMAGE_KINDS, MAX_IMAGE_MEGAPIXELS, centredCrop, cropInPixels } from '#rules/images.js';
import { refuse } from '../../services/refusal.js';

// Only these three decoders ever see a user's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((type) => `VipsForeignLoad${type}Buffer`) });
sharp.cache(false);

// Conversions run on Node's pool of four threads, which files and DNS need too.
const inTurn = pLimit(2);

// What shows through a picture that is stored without its transparency: the app's card colour.
const BACKDROP = '#111111';

// JPEG wherever it will do, as that is what every chat app shows in a link preview.
const encode = (image, { keepsTransparency }) =>
  keepsTransparency
    ? image.webp({ quality: 88, alphaQuality: 100 })
    : image.flatten({ background: BACKDROP }).jpeg({ quality: 84, progressive: true });

async function open(bytes) {
  try {
    // Cameras write harmless oddities that sharp's default would refuse. We check the size.
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    return { image, size: (await image.metadata()).autoOrient };
  } catch {
    return refuse('image_format');
  }
}

async function convert(bytes, kind, crop) {
  const target = IMAGE_KINDS[kind];
  const { image, size } = await open(bytes);
  if (size.width * size.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    refuse('image_too_many_pixels', { max: MAX_IMAGE_MEGAPIXELS });
  }
  // Bare pixels are the step between, so no metadata can come through.
  const { data, info } = await image
    .extract(cropInPixels(crop ?? centredCrop(size, kind), size))
    .resize(target.width, target.height)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => refuse('image_damaged'));
  const pixels = () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  return {
    extension: target.keepsTransparency ? 'webp' : 'jpg',
    full: await encode(pixels(), target).toBuffer(),
    small: await encode(pixels().resize(target.smallWidth), target).toBuffer(),
  };
}

/** Judges bytes by content, turns them upright, crops them and encodes both stored sizes. */
export const convertImage = (bytes, kind, crop) => inTurn(convert, bytes, kind, crop);
