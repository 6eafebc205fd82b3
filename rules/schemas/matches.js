import { object } from 'yup';
import { MAX_LENGTH, MAX_SCORE } from '../limits.js';
import { RATING_LEVELS } from '../ratings.js';
import { ANSWERS } from '../ready.js';
import { REQUIRED, choice, id, text, whole } from './fields.js';

/** Which team someone acts for, where it could be either. */
export const sideSchema = object({ teamId: id().nullable() });

export const availabilitySchema = sideSchema.shape({
  state: choice(ANSWERS).required(REQUIRED),
  note: text(MAX_LENGTH.note),
});

export const resultSchema = object({
  homeScore: whole(0, MAX_SCORE).required(REQUIRED),
  awayScore: whole(0, MAX_SCORE).required(REQUIRED),
});

export const cancelMatchSchema = object({ reason: text(MAX_LENGTH.note).required(REQUIRED) });

export const ratingSchema = sideSchema.shape({ level: choice(RATING_LEVELS).required(REQUIRED) });
