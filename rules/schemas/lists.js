import { object } from 'yup';
import { MAX_LENGTH, MAX_PAGE_SIZE, PAGE_SIZE } from '../limits.js';
import { MAX_INTEGER, text, whole } from './fields.js';

export const pageQuery = object({
  cursor: text(MAX_LENGTH.pasted),
  limit: whole(1, MAX_PAGE_SIZE).default(PAGE_SIZE),
});

export const PLACE_FILTERS = ['provinceId', 'districtId', 'cityId'];

export const placeFilters = object(
  Object.fromEntries(PLACE_FILTERS.map((name) => [name, whole(1, MAX_INTEGER)])),
);
