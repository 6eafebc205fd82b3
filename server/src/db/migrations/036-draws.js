export async function up(db) {
  await db.schema.alterTable('tournaments', (table) => {
    // Null until there is a draw.
    table.text('format');
    table.integer('minutesApart');
    table.boolean('blocksGround').notNullable().defaultTo(false);
  });
  // From 1. Null for a side that is not in the draw.
  await db.schema.alterTable('tournament_entries', (table) => table.integer('seed'));
  await db.schema.alterTable('slot_blocks', (table) => table.uuid('tournamentId').index());

  await db.schema.createTable('tournament_fixtures', (table) => {
    table.uuid('id').primary();
    table.uuid('tournamentId').notNullable().references('tournaments.id');
    table.integer('round').notNullable();
    table.integer('slot').notNullable();
    for (const side of ['home', 'away', 'winner']) {
      table.uuid(`${side}EntryId`).references('tournament_entries.id');
    }
    // While a fixture has a match, its time and score are kept there alone.
    table.uuid('matchId').unique().references('matches.id');
    table.datetime('startAt');
    table.integer('homeScore');
    table.integer('awayScore');
    // The kick-off that an early score brought forward, to go back to if that score is removed.
    table.datetime('plannedAt');
    table.unique(['tournamentId', 'round', 'slot']);
    table.check(
      `case when "matchId" is null then "startAt" is not null
        else "startAt" is null and "homeScore" is null and "awayScore" is null end`,
      [],
      'stored_once',
    );
  });
}
