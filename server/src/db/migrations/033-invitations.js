export async function up(db) {
  await db.schema.createTable('invitations', (table) => {
    table.uuid('teamId').notNullable().references('teams.id');
    table.uuid('userId').notNullable().references('users.id').index();
    table.uuid('invitedBy').notNullable().references('users.id').index();
    // The name on the roster that this person is.
    table.uuid('replacesId');
    table.datetime('createdAt').notNullable();
    table.datetime('expiresAt').notNullable().index();
    // A declined one is kept, as it makes the team wait.
    table.datetime('declinedAt');
    table.primary(['teamId', 'userId']);
  });
}
