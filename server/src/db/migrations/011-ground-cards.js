// The server fills the column when it starts.
export const up = (db) => db.schema.alterTable('grounds', (table) => table.text('card'));
