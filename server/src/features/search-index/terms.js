import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { charCount } from '#rules/text.js';

// A match is found by its terms: the words of its teams and ground, and the filters that it passes.
// A word is stored in hex, which keeps its starts and means nothing to either engine's query syntax.
// Every other term begins with a letter that hex lacks.

// PostgreSQL indexes no term over 2 KB, and no real word comes near this.
const MAX_WORD_BYTES = 500;
const FILTERS = ['sport', 'skill', ...PLACE_FILTERS];

const wordTerm = (word) => Buffer.from(word).toString('hex', 0, MAX_WORD_BYTES);

// One letter starts thousands of words, which an index is slow to gather.
const initialTerm = ([initial]) => `i${wordTerm(initial)}`;

// Short, since SQLite also indexes each term's starts.
const filterTerms = (values) =>
  FILTERS.filter((name) => values[name]).map((name) => `z${name.slice(0, 2)}${values[name]}`);

/** What a match must have for a search to find it: each `term` whole or, if `isStart`, begun. */
export const wantedTerms = (words, filters) => [
  ...words.map((word) =>
    charCount(word) > 1 ? { term: wordTerm(word), isStart: true } : { term: initialTerm(word) },
  ),
  ...filterTerms(filters).map((term) => ({ term })),
];

/** Each term between spaces. `filters` lists every set of values that the match passes. */
export function storedTerms(words, filters) {
  const terms = [words.map(wordTerm), words.map(initialTerm), ...filters.map(filterTerms)];
  return ` ${[...new Set(terms.flat())].join(' ')} `;
}

/** The LIKE pattern for stored terms that hold a wanted one. */
export const patternFor = ({ term, isStart }) => `% ${term}${isStart ? '' : ' '}%`;
