import { inBatches } from './database.js';

function valueOf(db, rows, column) {
  const first = rows[0][column];
  if (rows.every((row) => row[column] === first)) return first;
  const pairs = rows.filter((row) => column in row).map((row) => [row.id, row[column]]);
  // The `else` also tells PostgreSQL the type of the values.
  const sql = `case id ${'when ? then ? '.repeat(pairs.length)}else ?? end`;
  return db.raw(sql, [...pairs.flat(), column]);
}

/** Gives many rows their own new values, with one statement for a batch. Each is `{id, ...columns}`. */
export async function updateEach(db, table, rows) {
  for (const batch of inBatches(rows)) {
    const ids = batch.map(({ id }) => id);
    const columns = new Set(batch.flatMap(({ id, ...values }) => Object.keys(values)));
    const values = [...columns].map((column) => [column, valueOf(db, batch, column)]);
    await db(table).whereIn('id', ids).update(Object.fromEntries(values));
  }
}
