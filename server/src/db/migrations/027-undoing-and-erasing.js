// Who typed a place or a format, so that deleting their account can erase it.
const AUTHORS = {
  challenges: ['placeBy', 'formatBy'],
  matches: ['placeBy', 'formatBy', 'movePlaceBy'],
  series: ['placeBy'],
};

export async function up(db) {
  await db.schema.alterTable('tournaments', (table) => {
    table.datetime('cancelledAt');
    table.text('cancelReason');
  });

  // What a removed member was, for a leader who undoes the removal.
  await db.schema.alterTable('memberships', (table) => table.text('formerRole'));

  for (const [name, columns] of Object.entries(AUTHORS)) {
    for (const column of columns) {
      await db.schema.alterTable(name, (table) => table.uuid(column));
      const index = `${name}_${column}`.toLowerCase();
      await db.raw('create index ?? on ?? (??) where ?? is not null', [
        index,
        name,
        column,
        column,
      ]);
    }
  }
  // The nearest that was stored: whoever sent the challenge, or last wrote its note.
  for (const name of ['challenges', 'matches']) {
    await db(name)
      .whereNotNull('format')
      .update({ formatBy: db.ref('noteBy') });
    await db(name)
      .whereNotNull('locationText')
      .update({ placeBy: db.ref('noteBy') });
  }
}
