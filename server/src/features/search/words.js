/** Narrows a query to the rows in which each word starts one of the words of the search key. */
export function withWords(query, table, words) {
  for (const word of words) {
    const pattern = `% ${word.replace(/[%_!]/g, '!$&')}%`;
    query.whereRaw("?? like ? escape '!'", [`${table}.searchKey`, pattern]);
  }
  return query;
}
