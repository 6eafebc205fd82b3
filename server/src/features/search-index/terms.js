import { PLACE_FILTERS } from '#rules/schemas/lists.js';

// A match is found by its terms: the words of its teams and ground, and the filters that it passes.
// Each is stored in hex, which keeps its starts, and means nothing to either engine's query syntax.

// PostgreSQL indexes no term over 2 KB, and no real word comes near this.
const MAX_TERM_BYTES = 500;
const FILTERS = ['sport', 'skill', ...PLACE_FILTERS];

const toTerm = (text) => Buffer.from(text).toString('hex', 0, MAX_TERM_BYTES);

// No word holds a colon, and the last one keeps city 12 from matching city 120.
const filterWords = (values) =>
  FILTERS.filter((name) => values[name]).map((name) => `:${name}:${values[name]}:`);

/** The starts that a match's terms must all have, to be found by these words and filters. */
export const startsFor = (words, filters) => [...words, ...filterWords(filters)].map(toTerm);

/** What is stored: each term after a space. `filters` lists every set of values that it passes. */
export const storedTerms = (words, filters) =>
  ` ${[...new Set([...words, ...filters.flatMap(filterWords)])].map(toTerm).join(' ')}`;
