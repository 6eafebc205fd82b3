import {
  profileChangesSchema,
  profileSetupSchema,
  switchesSchema,
  usernameQuery,
  usernameSchema,
} from '#rules/schemas/users.js';
import { BEFORE_PROFILE } from '../../http/guards.js';
import { anyObject, arrayOf, boolean, shape, string } from '../../http/shapes.js';
import { refuse } from '../../services/refusal.js';
import { addImageRoutes } from '../images/upload.js';
import {
  agreeToTerms,
  editProfile,
  findUser,
  saveProfile,
  setAvatar,
  setSwitches,
} from './profile.js';
import { userShape } from './shapes.js';
import { checkUsername } from './usernames.js';

const availabilityShape = shape({
  available: boolean,
  whyNot: shape({ code: string, params: anyObject }),
  alternatives: arrayOf(string),
});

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
        summary: 'Set up or replace my profile',
        body: profileSetupSchema,
        response: { 200: userShape },
      },
    },
    async (request) => {
      const { agreesToTerms, ...profile } = request.body;
      await request.transact(async (work) => {
        await saveProfile(work, profile);
        if (agreesToTerms) await agreeToTerms(work);
      });
      return findUser(db, request.userId);
    },
  );

  app.post(
    '/me/agreement',
    { schema: { summary: 'Agree to the terms', response: { 200: userShape } } },
    async (request) => {
      await request.transact(agreeToTerms);
      return findUser(db, request.userId);
    },
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change some of my profile',
        body: profileChangesSchema,
        response: { 200: userShape },
      },
    },
    async (request) => {
      await request.transact((work) => editProfile(work, request.body));
      return findUser(db, request.userId);
    },
  );

  app.patch(
    '/me/notifications',
    {
      schema: {
        summary: 'Turn kinds of notification on or off',
        body: switchesSchema,
        response: { 200: userShape },
      },
    },
    async (request) => {
      await request.transact((work) => setSwitches(work, request.body));
      return findUser(db, request.userId);
    },
  );

  addImageRoutes(app, {
    url: '/me/avatar',
    kind: 'avatar',
    shape: userShape,
    save: (work, request, image) => setAvatar(work, image),
    view: (request) => findUser(db, request.userId),
  });

  app.get(
    '/usernames/:username',
    {
      config: BEFORE_PROFILE,
      schema: {
        summary: 'Whether a username is free',
        params: usernameSchema,
        querystring: usernameQuery,
        response: { 200: availabilityShape },
      },
    },
    (request) => checkUsername(db, request.params.username, request.query, request.userId),
  );
}
