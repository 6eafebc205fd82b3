export async function up(db) {
  // Ids only. Names are looked up when a notice is read, so a deletion leaves none behind.
  await db.schema.createTable('notices', (table) => {
    table.bigIncrements('seq');
    table.uuid('id').notNullable();
    table.uuid('userId').notNullable().references('users.id');
    table.text('type').notNullable();
    table.uuid('actorId');
    table.uuid('playerId');
    table.uuid('teamId');
    table.uuid('opponentId');
    table.uuid('challengeId');
    table.uuid('matchId');
    table.text('details').notNullable();
    table.text('topic');
    table.datetime('createdAt').notNullable();
    table.datetime('readAt');
    // A match tells two whole squads at once, and each index costs a page per person.
    table.index(['userId', 'seq', 'readAt']);
  });
  await db.raw(
    'create index notices_by_topic on notices (topic, "userId") where topic is not null',
  );
}
