import { object } from 'yup';
import { MAX_LENGTH, MAX_MEMBERS, MAX_SCORE } from '../limits.js';
import { SCOPES } from '../matches.js';
import { problem } from '../problems.js';
import { RATING_LEVELS } from '../ratings.js';
import { ANSWERS } from '../ready.js';
import {
  MAX_INTEGER,
  REQUIRED,
  amount,
  check,
  choice,
  id,
  instant,
  onOff,
  text,
  whole,
} from './fields.js';

/** Which team someone acts for, where it could be either. */
export const sideSchema = object({ teamId: id().nullable() });

export const availabilitySchema = sideSchema.shape({
  state: choice(ANSWERS).required(REQUIRED),
  note: text(MAX_LENGTH.note),
  // From a leader who answers for someone else.
  userId: id().nullable(),
  // The kick-off that was shown. The answer is refused if the match has another.
  startAt: instant(),
});

const scope = choice(SCOPES);

const placeFields = { groundId: id().nullable(), locationText: text(MAX_LENGTH.location) };

const squadFields = {
  maxPlayers: whole(1, MAX_MEMBERS).nullable(),
  fee: amount().nullable(),
  message: text(MAX_LENGTH.description, { multiline: true }),
};

export const newMatchSchema = object({
  teamId: id().required(REQUIRED),
  startAt: instant().required(REQUIRED),
  opponentName: text(MAX_LENGTH.name),
  ...placeFields,
  bookingId: id().nullable(),
  ...squadFields,
  repeat: choice(['weekly']).nullable(),
});

export const squadSchema = sideSchema.shape({ ...squadFields, scope });

export const moveSchema = sideSchema.shape({
  startAt: instant(),
  ...placeFields,
  scope,
  // The match's `moveVersion`, as the user saw it.
  version: whole(0, MAX_INTEGER),
});

export const opponentSchema = object({ opponentName: text(MAX_LENGTH.name), scope });

export const paymentSchema = object({ paid: onOff().required(REQUIRED) });

const score = whole(0, MAX_SCORE).when('played', ([played], field) =>
  played === false
    ? field.nullable().test(check(problem('score_without_play'), () => false))
    : field.required(REQUIRED),
);

/** A score, or `played: false` with a reason. */
export const resultSchema = sideSchema.shape({
  played: onOff(),
  homeScore: score,
  awayScore: score,
  reason: text(MAX_LENGTH.note).when('played', ([played], field) =>
    played === false ? field.required(REQUIRED) : field,
  ),
});

export const cancelMatchSchema = object({
  reason: text(MAX_LENGTH.note).required(REQUIRED),
  scope,
});

export const ratingSchema = sideSchema.shape({ level: choice(RATING_LEVELS).required(REQUIRED) });
