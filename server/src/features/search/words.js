import { wordsOf } from '#rules/text.js';

export const distinctWordsOf = (q) => [...new Set(wordsOf(q ?? ''))];

/** The condition that a word, which holds no sign and so no wildcard, starts one of a row's words. */
export const hasWord = (db, table, word) =>
  db.raw('?? like ?', [`${table}.searchKey`, `% ${word}%`]);
