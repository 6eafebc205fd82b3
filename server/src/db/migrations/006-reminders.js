export async function up(db) {
  // A side's history of ready and reminders. Like notices, it holds ids and never names.
  await db.schema.createTable('match_events', (table) => {
    table.bigIncrements('seq');
    table.uuid('matchId').notNullable().references('matches.id');
    table.uuid('teamId').notNullable();
    table.text('type').notNullable();
    // Whoever acted or, when ready was cleared, whose yes was lost.
    table.uuid('userId').notNullable();
    table.text('cause');
    table.integer('yesCount').notNullable();
    table.datetime('createdAt').notNullable();
    table.index(['matchId', 'seq']);
  });

  await db.schema.alterTable('matches', (table) => {
    table.datetime('nextCheckAt').index();
  });

  // Urgent notices that wait to go by e-mail or SMS.
  await db.schema.createTable('outbox', (table) => {
    table.bigInteger('noticeSeq').primary().references('notices.seq').onDelete('cascade');
    table.integer('attempts').notNullable();
    table.datetime('dueAt').notNullable().index();
  });
}
