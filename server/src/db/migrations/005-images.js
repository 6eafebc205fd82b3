export async function up(db) {
  // In the database, so that one transaction and one backup cover everything.
  await db.schema.createTable('images', (table) => {
    table.text('name').primary();
    // The small one comes first, so that SQLite need not read past the large one to reach it.
    table.binary('small').notNullable();
    table.binary('full').notNullable();
  });
}
