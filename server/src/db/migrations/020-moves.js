export async function up(db) {
  // A match holds its latest proposal to move, so that reading it costs no statement.
  await db.schema.alterTable('matches', (table) => {
    table.integer('moveVersion').notNullable().defaultTo(0);
    // proposed, accepted, rejected or cancelled. Lapsing is not stored.
    table.text('moveState');
    table.uuid('moveByTeamId');
    table.datetime('moveStartAt');
    // If false, the place is left as it is when the proposal is accepted.
    table.boolean('moveHasPlace').notNullable().defaultTo(false);
    table.uuid('moveGroundId');
    table.text('moveLocationText');
  });
}
