export async function up(db) {
  const squadTerms = (table) => {
    table.integer('maxPlayers');
    table.bigInteger('feeMinor');
    table.text('currency');
    table.text('message');
    // Whose words the message is, so that deleting their account can erase it.
    table.uuid('messageBy').index();
  };

  // What the weeks not yet made will be like.
  await db.schema.createTable('series', (table) => {
    table.uuid('id').primary();
    table.uuid('teamId').notNullable().references('teams.id').index();
    table.date('firstDate').notNullable();
    table.text('time').notNullable();
    table.integer('weeksMade').notNullable();
    // When the next week is to be made. Null once the series has ended.
    table.datetime('dueAt').index();
    table.text('awayName');
    table.uuid('groundId');
    table.text('locationText');
    squadTerms(table);
  });

  // What one side keeps to itself. A side that has set nothing has no row.
  await db.schema.createTable('squads', (table) => {
    table.uuid('matchId').notNullable().references('matches.id');
    table.uuid('teamId').notNullable().references('teams.id');
    squadTerms(table);
    table.primary(['matchId', 'teamId']);
  });

  await db.schema.alterTable('matches', (table) => {
    table.uuid('seriesId');
    table.integer('week');
    table.datetime('movedAt');
  });
  await db.raw(`create unique index one_match_a_week on matches ("seriesId", week)
    where "seriesId" is not null`);

  // A new time empties `state`, and keeps it as `earlierState`.
  await db.raw('alter table availability alter column state drop not null');
  await db.schema.alterTable('availability', (table) => {
    table.text('earlierState');
    table.integer('turn').notNullable().defaultTo(0);
    table.uuid('setBy');
    table.boolean('paid').notNullable().defaultTo(false);
  });
  await db.raw(`update availability set turn = ranked.turn
    from (select "matchId", "userId",
        row_number() over (partition by "matchId" order by "updatedAt", "userId") as turn
      from availability) as ranked
    where ranked."matchId" = availability."matchId" and ranked."userId" = availability."userId"`);

  await db.schema.alterTable('users', (table) => {
    // A name that a leader put on a roster. Its account has no contact, so nobody can sign in to it.
    table.boolean('nameOnly').notNullable().defaultTo(false);
  });
}
