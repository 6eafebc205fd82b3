export async function up(db) {
  const terms = (table) => {
    table.uuid('groundId');
    table.text('locationText');
    table.text('format');
    table.text('note');
    // Whose words the note is, so that deleting their account can erase it.
    table.uuid('noteBy').references('users.id').index();
  };

  await db.schema.createTable('challenges', (table) => {
    table.uuid('id').primary();
    table.uuid('fromTeamId').notNullable().references('teams.id');
    table.uuid('toTeamId').notNullable().references('teams.id');
    table.text('pairKey').notNullable().index();
    table.datetime('proposedAt').notNullable();
    terms(table);
    table
      .enu('status', ['pending', 'countered', 'accepted', 'rejected', 'expired', 'cancelled'])
      .notNullable();
    table.uuid('lastActorTeamId').notNullable().references('teams.id');
    table.integer('version').notNullable();
    table.datetime('createdAt').notNullable();
    table.datetime('updatedAt').notNullable();
    table.index(['fromTeamId', 'updatedAt']);
    table.index(['toTeamId', 'updatedAt']);
    table.check('"fromTeamId" <> "toTeamId"', [], 'two_teams');
  });
  await db.raw(`create unique index one_open_challenge on challenges ("pairKey")
    where status in ('pending', 'countered')`);

  await db.schema.createTable('matches', (table) => {
    table.uuid('id').primary();
    table.uuid('challengeId').unique().references('challenges.id');
    table.uuid('tournamentId');
    table.uuid('homeTeamId').notNullable().references('teams.id');
    table.uuid('awayTeamId').notNullable().references('teams.id');
    table.text('sport').notNullable();
    table.datetime('startAt').notNullable();
    terms(table);
    table.enu('status', ['scheduled', 'completed', 'cancelled']).notNullable();
    table.boolean('homeReady').notNullable();
    table.boolean('awayReady').notNullable();
    table.integer('homeScore');
    table.integer('awayScore');
    table.uuid('scoredBy').references('users.id');
    table.datetime('completedAt');
    table.datetime('correctedAt');
    table.uuid('cancelledBy').references('users.id').index();
    table.text('cancelReason');
    table.datetime('createdAt').notNullable();
    table.index(['groundId']);
    table.index(['homeTeamId', 'status', 'startAt'], 'matches_at_home');
    table.index(['awayTeamId', 'status', 'startAt'], 'matches_away');
  });

  // One row per person and match: a member of both teams counts for one side only.
  await db.schema.createTable('availability', (table) => {
    table.uuid('matchId').notNullable().references('matches.id');
    table.uuid('userId').notNullable().references('users.id').index();
    table.uuid('teamId').notNullable().references('teams.id');
    table.enu('state', ['yes', 'no', 'maybe']).notNullable();
    table.text('note');
    table.datetime('updatedAt').notNullable();
    table.primary(['matchId', 'userId']);
  });
}
