export async function up(db) {
  await db.schema.createTable('reports', (table) => {
    table.uuid('id').primary();
    table.uuid('reporterId').notNullable().references('users.id');
    table.text('kind').notNullable();
    table.uuid('subjectId').notNullable();
    // Who answers for the text.
    table.uuid('authorId').notNullable().references('users.id').index();
    table.text('text');
    table.text('reason');
    table.datetime('createdAt').notNullable();
    table.datetime('closedAt').index();
    table.datetime('mailDueAt').index();
    table.datetime('mailedAt').index();
    table.index(['reporterId', 'createdAt']);
  });

  await db.schema.createTable('relayed_events', (table) => {
    table.bigIncrements('seq');
    table.text('events').notNullable();
  });

  for (const name of ['teams', 'grounds', 'tournaments', 'messages']) {
    await db.schema.alterTable(name, (table) => {
      table.datetime('hiddenAt');
      // The account whose suspension hid it, or null if the operator hid it for its own sake.
      table.uuid('hiddenWith');
    });
  }
  await db.schema.alterTable('images', (table) => table.datetime('hiddenAt'));
  await db.schema.alterTable('bookings', (table) => {
    table.boolean('cancelledByOperator').notNullable().defaultTo(false);
  });
  await db.schema.alterTable('messages', (table) => table.index('id'));
  await db.raw('create index hidden_teams on teams (id) where "hiddenAt" is not null');

  // A search of teams still reads an index alone.
  const searched = ['nameKey', 'id', 'sport', 'skill', 'archivedAt', 'hiddenAt', 'searchKey'];
  await db.raw('drop index teams_by_name');
  await db.raw('drop index teams_by_city');
  await db.schema.alterTable('teams', (table) => {
    table.index(searched, 'teams_by_name');
    table.index(['cityId', ...searched], 'teams_by_city');
  });
}
