/** The condition that a word starts one of the words in a table's search key. */
export const hasWord = (db, table, word) =>
  db.raw("?? like ? escape '!'", [`${table}.searchKey`, `% ${word.replace(/[%_!]/g, '!$&')}%`]);

export const withWords = (db, query, table, words) =>
  words.reduce((narrowed, word) => narrowed.where(hasWord(db, table, word)), query);
