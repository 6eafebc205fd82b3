export async function up(db) {
  await db.schema.dropTable('match_terms');
  // On PostgreSQL this was an index, which went with its table.
  await db.schema.dropTableIfExists('match_terms_index');
  // A search may try every match, latest first, and does so from the index alone.
  const searched = ['startAt', 'id', 'status', 'sport', 'homeTeamId', 'awayTeamId', 'groundId'];
  await db.schema.alterTable('matches', (table) => table.index(searched, 'matches_by_start'));
}
