// The kept cache is one stored entry. Android cannot read back one over 2 MB, and a browser's 5 MB
// is shared with drafts and their pictures.
export const MAX_BYTES = 1_200_000;
export const MAX_OF_A_KIND = 60;
// Every page that is kept is also fetched again, one by one, when its list next opens.
export const MAX_PAGES = 4;
const QUERY_STATE_BYTES = 500;

const weights = new WeakMap();

/** At least its size as UTF-8. A reply that has not changed is weighed only once. */
function weigh(value) {
  if (typeof value !== 'object') return JSON.stringify(value).length;
  if (!weights.has(value)) {
    const text = JSON.stringify(value);
    weights.set(value, 3 * text.length - 2 * text.replace(/[^ -~]+/g, '').length);
  }
  return weights.get(value);
}

function withFirstPages(query) {
  const { pages, pageParams } = query.state.data;
  if (!(pages?.length > MAX_PAGES)) return query;
  const data = { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) };
  return { ...query, state: { ...query.state, data } };
}

function bytesOf({ queryKey, state: { data } }) {
  // The key is stored twice, once as its hash.
  const parts = [queryKey, queryKey, ...(data.pages ? [...data.pages, data.pageParams] : [data])];
  return parts.reduce((sum, part) => sum + weigh(part), QUERY_STATE_BYTES);
}

/**
 * The dehydrated queries that fit, the most wanted first. A kind is a key's first word, and kinds
 * take turns by size, newest first, so that browsing grounds never pushes out the user's teams.
 */
export function withinBudget(queries) {
  const kinds = new Map();
  const turns = [];
  for (const whole of [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const [kind] = whole.queryKey;
    const { count, ahead } = kinds.get(kind) ?? { count: 0, ahead: 0 };
    if (count === MAX_OF_A_KIND) continue;
    const query = withFirstPages(whole);
    const bytes = bytesOf(query);
    turns.push({ query, bytes, ahead });
    kinds.set(kind, { count: count + 1, ahead: ahead + bytes });
  }

  const kept = [];
  let room = MAX_BYTES;
  for (const { query, bytes } of turns.sort((a, b) => a.ahead - b.ahead || a.bytes - b.bytes)) {
    if (bytes > room) continue;
    room -= bytes;
    kept.push(query);
  }
  return kept;
}
