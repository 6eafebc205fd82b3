import { isDate, isId, isInstant } from '#rules/schemas/fields.js';
import { refuse } from '../services/refusal.js';

const isString = (value) => typeof value === 'string';
const VALID = {
  id: (value) => isString(value) && isId(value),
  instant: (value) => isString(value) && isInstant(value),
  date: (value) => isString(value) && isDate(value),
  text: (value) => isString(value) && !value.includes('\0'),
  number: Number.isSafeInteger,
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
 * One page of a query, by key and not by offset, so that a row added meanwhile repeats nothing.
 * `keys` maps the sort columns, unique together and all selected, to their kinds:
 * `{ 'matches.startAt': 'instant', 'matches.id': 'id' }`.
 */
export async function pageOf(query, { cursor, limit }, keys, direction = 'desc') {
  const columns = Object.keys(keys);
  if (cursor) {
    const list = (mark) => `(${columns.map(() => mark).join(', ')})`;
    query.whereRaw(`${list('??')} ${direction === 'desc' ? '<' : '>'} ${list('?')}`, [
      ...columns,
      ...readCursor(cursor, Object.values(keys)),
    ]);
  }
  const order = columns.map((column) => ({ column, order: direction }));
  const rows = await query.orderBy(order).limit(limit + 1);
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return wholeList(items);
  const last = columns.map((column) => items.at(-1)[column.split('.').pop()]);
  return { items, nextCursor: Buffer.from(JSON.stringify(last)).toString('base64url') };
}

export const wholeList = (items) => ({ items, nextCursor: null });
export const mapPage = (page, convert) => ({ ...page, items: page.items.map(convert) });
