import helmet from 'helmet';

export function addHeaders(app, { clock }) {
  // Not Fastify's plug-in for it, which reads these options again for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time, and picked photos are blobs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The operator's other hosts are not ours to pin to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });

  app.addHook('onRequest', (request, reply, done) => {
    // A reply is one person's, so no cache keeps it unless its route says otherwise.
    reply.header('cache-control', 'no-store');
    // The app keeps time by this. `Date` has only whole seconds, and a proxy may write its own.
    reply.header('server-time', clock.now());
    secure(request.raw, reply.raw, done);
  });
}
