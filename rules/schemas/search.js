import { MAX_LENGTH } from '../limits.js';
import { problem } from '../problems.js';
import { SKILLS, SPORTS } from '../sports.js';
import { check, choice, cleaned, text } from './fields.js';
import { pageQuery, placeFilters } from './lists.js';

export const SCOPES = ['city', 'district', 'province'];
export const SEARCH_KINDS = ['teams', 'grounds', 'matches'];

/** A scope with more cities than this is asked for a batch at a time, nearest first. */
export const MAX_RANKED_CITIES = 1000;
const CITY_LIST = new RegExp(`^\\d{1,9}(,\\d{1,9}){0,${MAX_RANKED_CITIES - 1}}$`);

const filters = pageQuery
  .concat(placeFilters)
  .shape({ sport: choice(SPORTS), skill: choice(SKILLS) });

/** `cityOrder` is city ids between commas. It replaces the place, and results come city by city. */
export const discoverQuery = filters.shape({
  scope: choice(SCOPES),
  cityOrder: cleaned((list) => list).test(
    check(problem('bad_city_order', { max: MAX_RANKED_CITIES }), (list) => CITY_LIST.test(list)),
  ),
});

/** `kind` asks for one kind alone, as a `cursor` must. */
export const searchQuery = filters.shape({ q: text(MAX_LENGTH.name), kind: choice(SEARCH_KINDS) });
