import { object } from 'yup';
import { DRAW_FORMATS, MAX_DRAW_SIDES } from '../draws.js';
import { MINUTES_APART } from '../fixtures.js';
import { MAX_SCORE } from '../limits.js';
import { problem } from '../problems.js';
import { REQUIRED, check, choice, id, instant, list, onOff, whole } from './fields.js';

export const fixtureTimeSchema = object({ startAt: instant().required(REQUIRED) });

export const drawPlanSchema = fixtureTimeSchema.shape({
  format: choice(DRAW_FORMATS).required(REQUIRED),
  minutesApart: whole(MINUTES_APART.min, MINUTES_APART.max).required(REQUIRED),
});

/** The sides that `seeds` leaves out are shuffled in behind it. */
export const drawSchema = drawPlanSchema.shape({
  seeds: list(id(), MAX_DRAW_SIDES)
    .min(0)
    .test(check(problem('seeded_twice'), (ids) => new Set(ids).size === ids.length)),
  blocksGround: onOff(),
});

const score = whole(0, MAX_SCORE).required(REQUIRED);

export const fixtureResultSchema = object({
  homeScore: score,
  awayScore: score,
  winnerEntryId: id().nullable(),
});
