export async function up(db) {
  // Who is in a conversation is never stored: it is whoever leads its teams today.
  await db.schema.createTable('conversations', (table) => {
    table.uuid('id').primary();
    table.text('channelName').notNullable().unique();
    table.enu('kind', ['challenge', 'team_leaders']).notNullable();
    table.uuid('firstTeamId').notNullable().references('teams.id').index();
    table.uuid('secondTeamId').references('teams.id').index();
    table.integer('lastSeq').notNullable();
    table.datetime('updatedAt').notNullable();
  });

  // Neither ids nor clocks order messages across processes, so each has its conversation's next number.
  await db.schema.createTable('messages', (table) => {
    table.uuid('conversationId').notNullable().references('conversations.id');
    table.integer('seq').notNullable();
    table.uuid('id').notNullable();
    table.uuid('senderId').notNullable().references('users.id');
    table.uuid('teamId').notNullable();
    table.text('text');
    table.text('clientId');
    table.datetime('createdAt').notNullable();
    table.primary(['conversationId', 'seq']);
    table.unique(['senderId', 'conversationId', 'clientId']);
  });

  await db.schema.createTable('conversation_reads', (table) => {
    table.uuid('userId').notNullable().references('users.id');
    table.uuid('conversationId').notNullable().references('conversations.id');
    table.integer('seq').notNullable();
    table.primary(['userId', 'conversationId']);
  });

  await db.schema.createTable('ratings', (table) => {
    table.uuid('id').primary();
    table.uuid('matchId').notNullable().references('matches.id');
    table.uuid('raterTeamId').notNullable().references('teams.id');
    table.uuid('ratedTeamId').notNullable().references('teams.id');
    table.enu('level', ['easy', 'normal', 'hard']).notNullable();
    table.datetime('createdAt').notNullable();
    table.unique(['matchId', 'raterTeamId']);
  });
}
