import multipart from '@fastify/multipart';
import { MAX_IMAGE_BYTES } from '#rules/images.js';
import { MAX_BODY_BYTES } from '#rules/limits.js';
import { prepared } from '../../db/prepared.js';
import { PUBLIC_FILE } from '../../http/guards.js';
import { IMMUTABLE } from '../../http/web-app.js';
import { found } from '../../services/refusal.js';

const TYPES = { jpg: 'image/jpeg', webp: 'image/webp' };
const NAME = /^[0-9a-f]{32}\.(jpg|webp)$/;

const bySize = (size) =>
  prepared((db, { name }) => db('images').where({ name }).select({ bytes: size }));
const [full, small] = [bySize('full'), bySize('small')];

export async function imageRoutes(app, { db }) {
  await app.register(multipart, {
    limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: MAX_BODY_BYTES / 8 },
  });

  app.get(
    '/images/:name',
    { config: PUBLIC_FILE, schema: { summary: 'An image; add ?size=small for the small version' } },
    async (request, reply) => {
      const [name, extension] = found(NAME.exec(request.params.name));
      const [image] = await (request.query.size === 'small' ? small : full)(db, { name });
      const { bytes } = found(image);
      reply.type(TYPES[extension]).header('cache-control', IMMUTABLE);
      reply.header('cross-origin-resource-policy', 'cross-origin');
      return bytes;
    },
  );
}
