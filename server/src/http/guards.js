import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '#rules/limits.js';
import { problem } from '#rules/problems.js';
import { MINUTE } from '#rules/time.js';
import { once } from '../db/idempotency.js';
import { Refusal, refuse } from '../services/refusal.js';

/** Route options. A route that names neither needs a signed-in user with a profile. */
export const PUBLIC = { access: 'public' };
export const BEFORE_PROFILE = { access: 'account' };

/** Files are cheap and cached, and one page needs many, so they do not count as requests. */
export const PUBLIC_FILE = { ...PUBLIC, rateLimit: false };

/** One IPv6 customer holds a whole /64, which counts as one address. */
export const networkOf = (request) => normalizeIP(request.ip ?? '');

export function idempotencyKeyOf(request) {
  const key = request.headers['idempotency-key'];
  if (key !== undefined && !(key.length <= MAX_IDEMPOTENCY_KEY_LENGTH && /^[ -~]+$/.test(key))) {
    refuse('bad_idempotency_key', { max: MAX_IDEMPOTENCY_KEY_LENGTH });
  }
  return key;
}

/** Finds who is calling, counts the request against them, then checks the route's access level. */
export async function addGuards(app, { config, transact }, identify) {
  app.decorateRequest('session', null);
  app.decorateRequest('userId', null);

  app.decorateRequest('transact', function (action) {
    return transact(this.userId, action);
  });
  /** As `transact`, for an action that returns an id and honours `Idempotency-Key`. */
  app.decorateRequest('transactOnce', function (action) {
    const [path] = this.url.split('?');
    const key = idempotencyKeyOf(this);
    return this.transact((work) => once(work, path, key, action));
  });

  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (.+)/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token || request.routeOptions.config.access === 'public') return;
    request.session = await identify(token);
    request.userId = request.session?.userId ?? null;
  });

  await app.register(rateLimit, {
    max: config.rateLimit,
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request) => request.userId ?? networkOf(request),
    errorResponseBuilder: () => new Refusal(problem('rate_limited', { max: config.rateLimit })),
  });

  app.addHook('preParsing', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    if (!request.session) refuse('signed_out');
    if (access !== 'account' && !request.session.role) refuse('profile_required');
  });
}
