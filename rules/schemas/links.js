import { object } from 'yup';
import { ANSWERS } from '../ready.js';
import { REQUIRED, choice, id, instant } from './fields.js';

export const linkAnswerSchema = object({
  state: choice(ANSWERS).required(REQUIRED),
  // Who answers. A personal link knows.
  userId: id().nullable(),
  // The match and kick-off that the page showed.
  matchId: id().nullable(),
  startAt: instant().nullable(),
});
