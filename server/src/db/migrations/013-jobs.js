export async function up(db) {
  // When a match was last checked, and its `nextCheckAt` until then: enough to undo the check.
  await db.schema.alterTable('matches', (table) => {
    table.datetime('checkedAt').index();
    table.datetime('checkedFrom');
  });

  // Pruning would otherwise read each whole table in one step, while requests wait.
  await db.schema.alterTable('sessions', (table) => table.index('expiresAt'));
  await db.schema.alterTable('sign_in_attempts', (table) => table.index('createdAt'));
  await db.schema.alterTable('idempotency_keys', (table) => table.index('createdAt'));
}
