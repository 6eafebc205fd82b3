export async function up(db) {
  // Yeses are counted from the index alone, without visiting each answer.
  await db.schema.alterTable('availability', (table) => {
    table.index(['matchId', 'teamId', 'state', 'turn'], 'answers_of_side');
  });
  // Open challenges are found without reading all that a team has ever had.
  await db.schema.alterTable('challenges', (table) => {
    table.index(['fromTeamId', 'proposedAt']);
    table.index(['toTeamId', 'proposedAt']);
  });
  await db.schema.alterTable('tournaments', (table) => table.index(['provinceId', 'endDate']));
}
