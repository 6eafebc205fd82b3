import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';

const compress = promisify(gzip);

/** An `onSend` hook for a route whose reply is long. */
export async function gzipReply(request, reply, payload) {
  reply.header('vary', 'accept-encoding');
  if (!negotiate(request.headers['accept-encoding'], ['gzip'])) return payload;
  reply.header('content-encoding', 'gzip');
  return compress(payload);
}
