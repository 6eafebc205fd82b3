import { onPostgres } from './database.js';

/** The tables in which any row holds the pattern. */
export async function tablesHolding(db, pattern) {
  const tables = onPostgres
    ? await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')
    : await db('sqlite_master').where({ type: 'table' }).pluck('name');
  const holding = [];
  for (const table of tables)
    if (pattern.test(JSON.stringify(await db(table)))) holding.push(table);
  return holding.sort();
}
