import { object } from 'yup';
import { MAX_LENGTH } from '../limits.js';
import { NOTICE_SWITCHES } from '../notices.js';
import { problem } from '../problems.js';
import { SKILLS, SPORTS } from '../sports.js';
import { REQUIRED, choice, choices, cityId, id, onOff, text, username } from './fields.js';

export const USER_ROLES = ['player', 'owner'];

export const profileSchema = object({
  displayName: text(MAX_LENGTH.name).required(REQUIRED),
  username: username().required(REQUIRED),
  role: choice(USER_ROLES).required(REQUIRED),
  cityId: cityId().required(problem('unknown_city')),
  sports: choices(SPORTS).required(problem('pick_one')),
  skill: choice(SKILLS).required(REQUIRED),
});

/** The app asks for agreement, and the server records it. A program need not send it. */
export const profileSetupSchema = profileSchema.shape({ agreesToTerms: onOff() });

export const profileChangesSchema = profileSchema.partial();

export const usernameSchema = object({ username: username().required(REQUIRED) });

/** `ownerId` is the user or team being edited, and `sport` shapes the alternatives. */
export const usernameQuery = object({ ownerId: id(), sport: choice(SPORTS) });

export const switchesSchema = object(
  Object.fromEntries(NOTICE_SWITCHES.map((name) => [name, onOff()])),
);
