export async function up(db) {
  await db.schema.createTable('wanted_posts', (table) => {
    table.uuid('id').primary();
    table.uuid('matchId').notNullable().references('matches.id');
    table.uuid('teamId').notNullable().references('teams.id');
    table.enu('kind', ['opponent', 'players']).notNullable();
    // How many more offers may be accepted. A closed post has none.
    table.integer('places').notNullable().index();
    table.text('note');
    // Whose words the note is, so that deleting their account can erase it.
    table.uuid('noteBy').index();
    table.datetime('createdAt').notNullable();
    table.unique(['matchId', 'teamId', 'kind']);
  });

  await db.schema.createTable('offers', (table) => {
    table.uuid('id').primary();
    table.uuid('postId').notNullable().references('wanted_posts.id');
    table.uuid('userId').notNullable().references('users.id').index();
    // The team that would be the opponent. Null where a player offers themselves.
    table.uuid('teamId').references('teams.id');
    table.text('note');
    table
      .enu('status', ['waiting', 'accepted', 'declined', 'withdrawn', 'closed'])
      .notNullable()
      .index();
    // The time and ground that its sender last heard of.
    table.datetime('knownStartAt').notNullable();
    table.uuid('knownGroundId');
    table.datetime('createdAt').notNullable();
  });
  await db.raw(`create unique index one_offer_a_sender
    on offers ("postId", coalesce("teamId", "userId"))`);
}
