import { MAX_INTEGER, isDate, isId, isInstant } from '#rules/schemas/fields.js';
import { toInstant } from '#rules/time.js';
import { refuse } from '../services/refusal.js';

const isString = (value) => typeof value === 'string';
const VALID = {
  id: (value) => isString(value) && isId(value),
  instant: (value) => isString(value) && isInstant(value) && toInstant(value) === value,
  date: (value) => isString(value) && isDate(value),
  text: (value) => isString(value) && !value.includes('\0'),
  number: (value) => Number.isInteger(value) && value >= 0 && value <= MAX_INTEGER,
  bigNumber: Number.isSafeInteger,
};

export function readCursor(cursor, kinds) {
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    refuse('bad_cursor');
  }
  const fits = Array.isArray(values) && values.length === kinds.length;
  if (!fits || !kinds.every((kind, index) => VALID[kind](values[index]))) refuse('bad_cursor');
  return values;
}

/**
 * Sorts a query, and starts it after the cursor. `keys` maps the sort columns, unique together, to
 * their kinds: `{ 'matches.startAt': 'instant', 'matches.id': 'id' }`.
 */
export function inPageOrder(query, { cursor }, keys, direction = 'desc') {
  const columns = Object.keys(keys);
  if (cursor) {
    const list = (mark) => `(${columns.map(() => mark).join(', ')})`;
    query.whereRaw(`${list('??')} ${direction === 'desc' ? '<' : '>'} ${list('?')}`, [
      ...columns,
      ...readCursor(cursor, Object.values(keys)),
    ]);
  }
  return query.orderBy(columns.map((column) => ({ column, order: direction })));
}

/** The rows that a page needs. As a subquery, it spares all other rows the page's joins. */
export const rowsForPage = (query, page, keys, direction) =>
  inPageOrder(query, page, keys, direction).limit(page.limit + 1);

/**
 * One page of a query that selects its `keys`. It goes by key and not by offset, so that a row
 * added meanwhile repeats nothing.
 */
export async function pageOf(query, page, keys, direction) {
  const { limit } = page;
  const rows = await rowsForPage(query, page, keys, direction);
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return wholeList(items);
  const last = Object.keys(keys).map((column) => items.at(-1)[column.split('.').pop()]);
  return { items, nextCursor: Buffer.from(JSON.stringify(last)).toString('base64url') };
}

export const wholeList = (items) => ({ items, nextCursor: null });
export const mapPage = (page, convert) => ({ ...page, items: page.items.map(convert) });
