import { object } from 'yup';
import { MAX_LENGTH, MAX_MEMBERS, MAX_TEAM_REQUESTS } from '../limits.js';
import { problem } from '../problems.js';
import { TEAM_ROLES } from '../roster.js';
import { SKILLS, SPORTS } from '../sports.js';
import {
  REQUIRED,
  choice,
  cityId,
  flag,
  id,
  ids,
  list,
  text,
  unfiltered,
  username,
} from './fields.js';
import { discoverQuery } from './search.js';

export const teamSchema = object({
  name: text(MAX_LENGTH.name).required(REQUIRED),
  username: username().required(REQUIRED),
  sport: choice(SPORTS).required(REQUIRED),
  skill: choice(SKILLS).required(REQUIRED),
  cityId: cityId().required(problem('unknown_city')),
  description: text(MAX_LENGTH.description, { multiline: true }),
});

export const teamChangesSchema = teamSchema.partial();

export const teamListQuery = discoverQuery.shape({ mine: flag() });

export const lookUpSchema = object({
  username: unfiltered(text(MAX_LENGTH.pasted)).required(REQUIRED),
});

export const joinSchema = lookUpSchema.shape({ note: text(MAX_LENGTH.note) });

export const roleSchema = object({ role: choice(TEAM_ROLES).required(REQUIRED) });

const displayName = text(MAX_LENGTH.name).required(REQUIRED);

export const nameSchema = object({ displayName });

/** Two players may have one name, so this is a list and not a set. */
export const namesSchema = object({
  displayNames: list(displayName, MAX_MEMBERS).required(REQUIRED),
});

/** `replaces` is the name on the roster that this person is. */
export const approveSchema = object({ replaces: id().nullable() });

export const invitationSchema = lookUpSchema.concat(approveSchema);

/** The requests that the leader has seen, so that one arriving meanwhile is not let in unread. */
export const approveAllSchema = object({ userIds: ids(MAX_TEAM_REQUESTS).required(REQUIRED) });
