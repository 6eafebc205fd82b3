export async function up(db) {
  for (const side of ['home', 'away']) {
    // Knex would rebuild the table on SQLite, which its foreign keys forbid inside a transaction.
    await db.raw('alter table matches alter column ?? drop not null', [`${side}TeamId`]);
    // For a side that is not a team on the app.
    await db.schema.alterTable('matches', (table) => table.text(`${side}Name`));
  }
}
