import { object } from 'yup';
import { MAX_WEEKS, OUTCOMES } from '../day-sheet.js';
import { MAX_LENGTH } from '../limits.js';
import { REQUIRED, amount, choice, date, id, instant, text, whole } from './fields.js';

export const phoneBookingSchema = object({
  groundId: id().required(REQUIRED),
  startAt: instant().required(REQUIRED),
  // As the owner was shown it.
  endAt: instant().nullable(),
  customerName: text(MAX_LENGTH.name).required(REQUIRED),
  customerPhone: text(MAX_LENGTH.name),
  price: amount().nullable(),
  weeks: whole(1, MAX_WEEKS),
});

export const outcomeSchema = object({ outcome: choice(OUTCOMES).nullable().defined(REQUIRED) });

export const rangeQuery = object({
  from: date().required(REQUIRED),
  to: date().required(REQUIRED),
});

export const customerQuery = object({ q: text(MAX_LENGTH.name) });
