export async function up(db) {
  await db.schema.createTable('links', (table) => {
    table.uuid('id').primary();
    table.text('token').notNullable().unique();
    table.uuid('teamId').notNullable().references('teams.id');
    // One of these two.
    table.uuid('matchId');
    table.uuid('seriesId');
    // Whom a personal link answers for. Null for a side's link.
    table.uuid('userId');
    // The three above as one value, since a unique index lets nulls repeat.
    table.text('subjectKey').notNullable();
    table.datetime('createdAt').notNullable().index();
    table.unique(['teamId', 'subjectKey']);
  });

  await db.schema.alterTable('availability', (table) => {
    table.boolean('byLink').notNullable().defaultTo(false);
  });
}
