export async function up(db) {
  // Knex would rebuild the table on SQLite, which its foreign keys forbid inside a transaction.
  await db.raw('alter table grounds drop column card');
  await db.schema.alterTable('grounds', (table) =>
    table.dropIndex(['openTime', 'closeTime', 'slotMinutes']),
  );
}
