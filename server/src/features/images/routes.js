import multipart from '@fastify/multipart';
import { MAX_IMAGE_BYTES } from '#rules/images.js';
import { MAX_BODY_BYTES } from '#rules/limits.js';
import { PUBLIC, PUBLIC_FILE } from '../../http/guards.js';
import { IMMUTABLE } from '../../http/web-app.js';
import { found } from '../../services/refusal.js';
import { previewOf } from './convert.js';

const TYPES = { jpg: 'image/jpeg', webp: 'image/webp' };
const NAME = /^[0-9a-f]{32}\.(jpg|webp)$/;

export async function imageRoutes(app, { db }) {
  await app.register(multipart, {
    limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: MAX_BODY_BYTES / 8 },
  });

  async function read(request, size) {
    const [name, extension] = found(NAME.exec(request.params.name));
    const image = await db('images').where({ name, hiddenAt: null }).first({ bytes: size });
    return { bytes: found(image).bytes, type: TYPES[extension] };
  }

  app.get(
    '/images/:name',
    { config: PUBLIC_FILE, schema: { summary: 'An image; add ?size=small for the small version' } },
    async (request, reply) =>
      send(reply, await read(request, request.query.size === 'small' ? 'small' : 'full')),
  );

  // It is converted when asked for, so unlike a file it counts against the rate limit.
  app.get(
    '/images/:name/preview',
    { config: PUBLIC, schema: { summary: 'An image as an opaque JPEG, for a link’s preview' } },
    async (request, reply) => {
      const { bytes } = await read(request, 'full');
      return send(reply, { bytes: await previewOf(bytes), type: TYPES.jpg });
    },
  );
}

function send(reply, { bytes, type }) {
  reply.type(type).header('cache-control', IMMUTABLE);
  reply.header('cross-origin-resource-policy', 'cross-origin');
  return bytes;
}
