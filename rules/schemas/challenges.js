import { object } from 'yup';
import { MAX_LENGTH } from '../limits.js';
import { MAX_INTEGER, REQUIRED, choice, id, instant, text, whole } from './fields.js';
import { pageQuery } from './lists.js';

export const termsSchema = object({
  proposedAt: instant().required(REQUIRED),
  groundId: id().nullable(),
  locationText: text(MAX_LENGTH.location),
  format: text(MAX_LENGTH.name),
  note: text(MAX_LENGTH.note),
});

export const challengeSchema = termsSchema.shape({
  fromTeamId: id().required(REQUIRED),
  toTeamId: id().required(REQUIRED),
});

export const stepSchema = object({ version: whole(1, MAX_INTEGER).required(REQUIRED) });

export const counterSchema = termsSchema.partial().concat(stepSchema);

export const challengeListQuery = pageQuery.shape({ box: choice(['incoming', 'outgoing']) });
