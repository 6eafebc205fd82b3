import { maybeString, shape, string } from '../../http/shapes.js';
import { HIDDEN_NAMES } from './hidden.js';

// A badge is the little that it takes to show a team beside another.

const FIELDS = ['name', 'username', 'sport', 'logoUrl', 'hiddenAt'];

export const badgeShape = shape({
  id: string,
  name: string,
  username: string,
  sport: string,
  logoUrl: maybeString,
});

/** Joins the team that `column` points at, under the name `as`. */
export const joinBadge = (query, as, column, join = 'join') =>
  query[join](`teams as ${as}`, `${as}.id`, column).select(
    FIELDS.map((field) => `${as}.${field} as ${as}_${field}`),
  );

const HIDDEN_BADGE = { name: HIDDEN_NAMES.team, username: '', logoUrl: null };

export const readBadge = (row, as, id) => ({
  id,
  name: row[`${as}_name`],
  username: row[`${as}_username`],
  sport: row[`${as}_sport`],
  logoUrl: row[`${as}_logoUrl`],
  ...(row[`${as}_hiddenAt`] && HIDDEN_BADGE),
});
