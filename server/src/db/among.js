import { engineOf } from './database.js';

/** The condition that a column holds one of a subquery's values, put so that its index is used. */
export const among = (db, column, subquery) => db.raw(engineOf(db).among, [column, subquery]);

/** As `among`, for any one of several columns. */
export const anyAmong = (db, columns, subquery) => (either) => {
  for (const column of columns) either.orWhere(among(db, column, subquery));
};

/** As `among`, for a JSON list of an SQL `type`. One text serves any length, as `prepared` needs. */
export const amongList = (db, column, json, type) =>
  among(db, column, db.raw(engineOf(db).itemsOf(type), [json]));
