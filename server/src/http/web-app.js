import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import { PUBLIC_FILE } from './guards.js';

export const IMMUTABLE = 'public, max-age=31536000, immutable';

/** Serves the app's web build under /app/. A path with no file ending is one of its screens. */
export async function addWebApp(app, { config }) {
  // The API also runs on its own, as it does under its tests.
  if (!existsSync(config.webDir)) return;
  await app.register(fastifyStatic, {
    root: config.webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const url of ['/', '/app']) {
    app.get(url, { config: PUBLIC_FILE }, (request, reply) => reply.redirect('/app/'));
  }
  app.get('/app/*', { config: PUBLIC_FILE }, (request, reply) => {
    const path = request.params['*'];
    const isFile = /\.\w+$/.test(path);
    return reply
      .header('cache-control', isFile && path.startsWith('assets/') ? IMMUTABLE : 'no-cache')
      .sendFile(isFile ? path : 'index.html');
  });
}
