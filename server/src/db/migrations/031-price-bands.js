export const up = (db) =>
  db.schema.alterTable('grounds', (table) => {
    table.text('prices').notNullable().defaultTo('[]');
    table.text('phone');
  });
