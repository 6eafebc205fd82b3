import { SAMPLE_SIDE } from '#rules/backing.js';

/** A sharp image as the small sample of pixels that `backingFor` takes. */
export async function sampleOf(image) {
  const { data, info } = await image
    .clone()
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
