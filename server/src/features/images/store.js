import { randomBytes } from 'node:crypto';
import path from 'node:path';

/**
 * Stores a converted image in place of the one at `oldUrl`, which is deleted. Either may be null.
 * Gives the new address, which nobody can guess and which never shows anything else.
 */
export async function replaceImage({ db }, oldUrl, image) {
  if (oldUrl)
    await db('images')
      .where({ name: path.posix.basename(oldUrl) })
      .delete();
  if (!image) return null;
  const name = `${randomBytes(16).toString('hex')}.${image.extension}`;
  await db('images').insert({ name, small: image.small, full: image.full });
  return `/images/${name}`;
}

/** While `hiddenAt` is set, these addresses answer 404. Any of them may be null. */
export function setImagesHidden({ db }, urls, hiddenAt) {
  const names = urls.filter(Boolean).map((url) => path.posix.basename(url));
  return db('images').whereIn('name', names).update({ hiddenAt });
}
