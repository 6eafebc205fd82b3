import { requestCodeSchema, verifyCodeSchema } from '#rules/schemas/auth.js';
import { BEFORE_PROFILE, PUBLIC, idempotencyKeyOf, networkOf } from '../../http/guards.js';
import { noContent, nullable, shape, string } from '../../http/shapes.js';
import { findUser } from '../users/profile.js';
import { userShape } from '../users/shapes.js';
import { requestCode, verifyCode } from './codes.js';
import { endSessions, extendSession, signToken } from './sessions.js';

export function authRoutes(app, context) {
  const { db, clock } = context;

  app.post(
    '/auth/request-code',
    {
      config: PUBLIC,
      schema: { summary: 'Send a sign-in code', body: requestCodeSchema, response: noContent },
    },
    async (request, reply) => {
      await requestCode(context, request.body.contact, networkOf(request));
      reply.code(204);
    },
  );

  app.post(
    '/auth/verify',
    {
      config: PUBLIC,
      schema: {
        summary: 'Trade a code for a token',
        body: verifyCodeSchema,
        response: { 200: shape({ token: string, user: nullable(userShape) }) },
      },
    },
    async (request) => {
      const entry = { ...request.body, retryKey: idempotencyKeyOf(request) };
      const session = await verifyCode(context, entry, networkOf(request));
      const token = signToken(context, session, clock.now());
      return { token, user: await findUser(db, session.userId) };
    },
  );

  app.post(
    '/auth/renew',
    {
      config: BEFORE_PROFILE,
      schema: { summary: 'Get a fresh token', response: { 200: shape({ token: string }) } },
    },
    (request) =>
      request.transact(async (work) => {
        await extendSession(work, request.session.id);
        return { token: signToken(context, request.session, work.now) };
      }),
  );

  app.post(
    '/auth/sign-out',
    { config: BEFORE_PROFILE, schema: { summary: 'End this session', response: noContent } },
    async (request, reply) => {
      await request.transact((work) => endSessions(work, { id: request.session.id }));
      reply.code(204);
    },
  );
}
