import { object } from 'yup';
import { MAX_LENGTH, MAX_PAGE_SIZE } from '../limits.js';
import { SCOPES } from '../matches.js';
import { MAX_PRICE_BANDS, WEEKDAYS } from '../prices.js';
import { problem } from '../problems.js';
import { SLOT_MINUTES } from '../slots.js';
import { SPORTS } from '../sports.js';
import {
  REQUIRED,
  amount,
  check,
  choice,
  choices,
  cityId,
  cleaned,
  date,
  degrees,
  flag,
  id,
  instant,
  isId,
  list,
  onOff,
  text,
  time,
  unfiltered,
  whole,
} from './fields.js';
import { pageQuery, placeFilters } from './lists.js';

export const bandSchema = object({
  days: list(whole(1, WEEKDAYS.length), WEEKDAYS.length, (sent) =>
    [...new Set(sent)].sort(),
  ).required(problem('pick_one')),
  from: time().required(REQUIRED),
  to: time().required(REQUIRED),
  price: amount().required(REQUIRED),
});

export const groundSchema = object({
  name: text(MAX_LENGTH.name).required(REQUIRED),
  sports: choices(SPORTS).required(problem('pick_one')),
  address: text(MAX_LENGTH.location).required(REQUIRED),
  lat: degrees(90).required(REQUIRED),
  lng: degrees(180).required(REQUIRED),
  cityId: cityId().required(problem('unknown_city')),
  openTime: time().required(REQUIRED),
  closeTime: time().required(REQUIRED),
  slotMinutes: whole(SLOT_MINUTES.min, SLOT_MINUTES.max).required(REQUIRED),
  pricePerSlot: amount().required(REQUIRED),
  prices: list(bandSchema, MAX_PRICE_BANDS)
    .transform((bands) => bands ?? [])
    .min(0)
    .max(MAX_PRICE_BANDS, problem('too_many_bands', { max: MAX_PRICE_BANDS })),
  phone: text(MAX_LENGTH.name),
  currency: cleaned((value) => value.trim().toUpperCase() || null)
    .test(check(problem('bad_currency'), (value) => /^[A-Z]{3}$/.test(value)))
    .required(REQUIRED),
});

export const groundChangesSchema = groundSchema.partial().shape({
  active: onOff(),
});

export const splitIds = (list) => list.split(',').filter(Boolean);

const idList = (max) =>
  cleaned((list) => list.toLowerCase())
    .test(check(problem('invalid'), (list) => splitIds(list).every(isId)))
    .test(check(problem('too_many', { max }), (list) => splitIds(list).length <= max))
    .meta({ description: `Up to ${max} ids, between commas` });

/** With `date` alone, grounds with any free slot that day. With `time` too, free at that time. */
export const groundFilters = placeFilters.shape({
  mine: flag(),
  sport: choice(SPORTS),
  date: date(),
  time: time(),
  ids: idList(MAX_PAGE_SIZE),
});

export const groundListQuery = groundFilters.concat(pageQuery);

export const dayQuery = object({ date: date().required(REQUIRED) });

export const blockSchema = object({
  startAt: instant().required(REQUIRED),
  endAt: instant().required(REQUIRED),
  reason: text(MAX_LENGTH.note),
});

// What the user was shown of the slot.
const shownTerms = {
  endAt: instant().nullable(),
  price: amount().nullable(),
  currency: unfiltered(text(3)),
};

export const bookingSchema = object({
  groundId: id().required(REQUIRED),
  startAt: instant().required(REQUIRED),
  teamId: id().nullable(),
  matchId: id().nullable(),
  ...shownTerms,
});

export const moveBookingSchema = object({ ...shownTerms, scope: choice(SCOPES) });

export const cancelBookingSchema = object({ reason: text(MAX_LENGTH.note), scope: choice(SCOPES) });

export const bookingListQuery = pageQuery.shape({ tab: choice(['upcoming', 'past', 'cancelled']) });
