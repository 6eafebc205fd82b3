import { randomUUID } from 'node:crypto';

const BATCH = 100;

async function followGrounds(db) {
  const ofGround = (column) => [
    column,
    db('grounds')
      .where({ id: db.ref('tournaments.groundId') })
      .select(column),
  ];
  await db('tournaments')
    .whereNotNull('groundId')
    .update(Object.fromEntries(['provinceId', 'districtId', 'cityId'].map(ofGround)));
}

export async function up(db) {
  const listed = await db('tournament_teams')
    .join('tournaments', 'tournaments.id', 'tournamentId')
    .select('tournamentId', 'teamId', 'winnerTeamId', 'createdAt');
  await db('notices')
    .where({ type: 'tournament_entered' })
    .whereNotExists(
      db('tournament_teams').where({
        tournamentId: db.ref('notices.tournamentId'),
        teamId: db.ref('notices.teamId'),
      }),
    )
    .delete();
  // On SQLite, Knex drops a column by rebuilding its table, so nothing may point at that meanwhile.
  await db.schema.dropTable('tournament_teams');
  await db.schema.alterTable('tournaments', (table) => table.dropColumn('winnerTeamId'));
  await followGrounds(db);

  await db.schema.createTable('tournament_entries', (table) => {
    table.uuid('id').primary();
    table.uuid('tournamentId').notNullable().references('tournaments.id');
    // An entry has a team or, for a side that is not on the app, a name.
    table.uuid('teamId').references('teams.id').index();
    table.text('name');
    table.text('status').notNullable();
    table.boolean('won').notNullable().defaultTo(false);
    table.datetime('createdAt').notNullable();
    table.unique(['tournamentId', 'teamId']);
  });
  await db.raw('create unique index one_winner on tournament_entries ("tournamentId") where won');
  await db.raw(
    'create index notices_of_tournament on notices ("tournamentId", "teamId") where "tournamentId" is not null',
  );

  // These keep their logos and links, and their leaders can now withdraw.
  const entries = listed.map(({ winnerTeamId, ...entry }) => ({
    ...entry,
    id: randomUUID(),
    status: 'accepted',
    won: entry.teamId === winnerTeamId,
  }));
  await db.batchInsert('tournament_entries', entries, BATCH).transacting(db);
}
