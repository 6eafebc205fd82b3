export async function up(db) {
  await db.schema.createTable('user_blocks', (table) => {
    table.uuid('blockerId').notNullable().references('users.id');
    table.uuid('blockedId').notNullable().references('users.id').index();
    table.datetime('createdAt').notNullable();
    table.primary(['blockerId', 'blockedId']);
  });

  // Who last proposed terms for each side. Of earlier challenges, only the note's author is known.
  for (const side of ['from', 'to']) {
    await db.schema.alterTable('challenges', (table) => table.uuid(`${side}UserId`));
    const wasInTeam = db('memberships')
      .where({ teamId: db.ref(`challenges.${side}TeamId`), userId: db.ref('challenges.noteBy') })
      .whereNotNull('joinedAt');
    await db('challenges')
      .whereExists(wasInTeam)
      .where('version', '>=', side === 'from' ? 1 : 2)
      .update({ [`${side}UserId`]: db.ref('noteBy') });
  }

  await db.schema.alterTable('messages', (table) => table.index(['senderId', 'createdAt']));
}
