export async function up(db) {
  await db.schema.alterTable('tournaments', (table) => {
    table.datetime('cancelledAt');
    table.text('cancelReason');
  });
}
