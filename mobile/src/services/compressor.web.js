import { inPixels, partsOf } from '#rules/images.js';

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

/** A canvas can crop, so only the framed part is kept: small enough to be its own data address. */
export async function compressPhoto(photo, { crop, scale, quality, transparent }) {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(crop.width * photo.width * scale));
  canvas.height = Math.max(1, Math.round(crop.height * photo.height * scale));
  const pen = canvas.getContext('2d');
  if (photo.backing) {
    pen.fillStyle = photo.backing;
    pen.fillRect(0, 0, canvas.width, canvas.height);
  }
  const { source, place } = partsOf(crop);
  const sides = ({ left, top, width, height }) => [left, top, width, height];
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo.image, ...sides(inPixels(source, photo)), ...sides(inPixels(place, canvas)));

  // Safari answers a request for WebP with a PNG.
  const uri = canvas.toDataURL(transparent ? 'image/webp' : 'image/jpeg', quality);
  const type = uri.slice('data:'.length, uri.indexOf(';'));
  return { uri, type, crop: WHOLE, bytes: Math.ceil((uri.length * 3) / 4) };
}

/** A picture here has no file: it goes with the account's storage. */
export const wipePhotoFiles = async () => {};
