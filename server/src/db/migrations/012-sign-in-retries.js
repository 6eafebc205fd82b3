export async function up(db) {
  await db.schema.alterTable('sessions', (table) => {
    // A keyed hash of the contact, code and Idempotency-Key that opened the session.
    table.text('retryHash').index();
    table.datetime('openedAt');
  });
}
