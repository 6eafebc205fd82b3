import { profileSchema, usernameSchema } from '#rules/schemas/users.js';
import { BEFORE_PROFILE } from '../../http/guards.js';
import { boolean, shape } from '../../http/shapes.js';
import { refuse } from '../../services/refusal.js';
import { findUser, saveProfile } from './profile.js';
import { userShape } from './shapes.js';
import { holderOf } from './usernames.js';

export function userRoutes(app, { db }) {
  app.get(
    '/me',
    { config: BEFORE_PROFILE, schema: { summary: 'My profile', response: { 200: userShape } } },
    async (request) => (await findUser(db, request.userId)) ?? refuse('no_profile'),
  );

  app.put(
    '/me',
    {
      config: BEFORE_PROFILE,
      schema: {
        summary: 'Set up or edit my profile',
        body: profileSchema,
        response: { 200: userShape },
      },
    },
    async (request) => {
      await request.transact((work) => saveProfile(work, request.body));
      return findUser(db, request.userId);
    },
  );

  app.get(
    '/usernames/:username',
    {
      config: BEFORE_PROFILE,
      schema: {
        summary: 'Whether a username is free',
        params: usernameSchema,
        response: { 200: shape({ available: boolean }) },
      },
    },
    async (request) => ({ available: !(await holderOf(db, request.params.username)) }),
  );
}
