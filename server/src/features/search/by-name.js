import { matchesWords } from '#rules/text.js';
import { pageOf, rowsForPage } from '../../db/paging.js';
import { distinctWordsOf, hasWord } from './words.js';

const KEYS = { 'found.rank': 'number', 'found.nameKey': 'text', 'found.id': 'id' };

/** For each word, the cities that it names. Read afresh, so that a renamed one needs no upkeep. */
async function citiesNamed(db, table, words) {
  if (words.length === 0) return [];
  const inUse = db(table).select('cityId').where('cityId', db.ref('places.id'));
  const cities = await db('places').select('id', 'name').whereExists(inUse);
  return words.map((word) =>
    cities.filter(({ name }) => matchesWords(name, word)).map(({ id }) => id),
  );
}

/**
 * A page of teams or grounds, by name. Each word is in a row's own text or its city's name, and
 * rows that need their city come last, so that a city's many teams do not bury one named after it.
 * `filtered` is the query of the `table`'s rows to look among, and `selected` gives their columns.
 */
export async function pageByName(db, { table, filtered, selected }, { q, ...page }) {
  const words = distinctWordsOf(q);
  const cityIds = await citiesNamed(db, table, words);
  const ranks = [];
  for (const [index, word] of words.entries()) {
    const named = hasWord(db, table, word);
    filtered.where((either) => either.where(named).orWhereIn('cityId', cityIds[index]));
    if (cityIds[index].length > 0) ranks.push(db.raw('when not ? then 1', [named]));
  }
  const rank = ranks.length > 0 ? `case ${ranks.map(() => '?').join(' ')} else 0 end` : '0';
  filtered.select('id', 'nameKey', db.raw(`${rank} as rank`, ranks));
  const found = rowsForPage(db.from(filtered.as('found')), page, KEYS, 'asc');
  selected.join(found.as('found'), 'found.id', `${table}.id`).select('found.rank');
  return pageOf(selected, { limit: page.limit }, KEYS, 'asc');
}
