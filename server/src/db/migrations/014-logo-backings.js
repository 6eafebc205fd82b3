import { randomBytes } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { backingFor, hasClearPixels } from '#rules/backing.js';
import { sampleOf } from '../../services/sample.js';

/** Puts a backing behind each stored logo that is dark artwork on a clear background. */
export async function up(db) {
  for (const { id, logoUrl } of await db('teams').whereNotNull('logoUrl').select('id', 'logoUrl')) {
    const stored = () => db('images').where({ name: path.posix.basename(logoUrl) });
    // A logo that cannot be read stays as it is, and must not keep the server from starting.
    const backed = await withBacking(await stored().first()).catch(() => null);
    if (!backed) continue;
    // An address is cached for good, so new pixels need a new one.
    const name = `${randomBytes(16).toString('hex')}.webp`;
    await stored().update({ name, ...backed });
    await db('teams')
      .where({ id })
      .update({ logoUrl: `/images/${name}` });
  }
}

async function withBacking({ small, full }) {
  const sample = await sampleOf(sharp(small));
  const background = hasClearPixels(sample) && backingFor(sample);
  if (!background) return null;
  const flatten = (bytes) => sharp(bytes).flatten({ background }).webp({ quality: 92 }).toBuffer();
  return { small: await flatten(small), full: await flatten(full) };
}
