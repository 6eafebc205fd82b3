export async function up(db) {
  // A phone booking is no user's, so no list or limit of a user's bookings can count it.
  await db.schema.alterTable('bookings', (table) => table.setNullable('userId'));
  await db.schema.alterTable('bookings', (table) => {
    table.text('customerName');
    table.text('customerPhone');
    table.text('customerKey');
    table.uuid('weeklyId');
    table.enu('outcome', ['paid', 'no_show']);
  });
  await db.raw(`create index weekly_bookings on bookings ("weeklyId", "startAt")
    where "weeklyId" is not null`);
  await db.raw(`create index phone_bookings on bookings ("groundId", "createdAt")
    where "customerKey" is not null`);
  await db.raw(`create index no_shows on bookings ("groundId", "userId", "customerKey")
    where outcome = 'no_show'`);

  await db.schema.createTable('barred_players', (table) => {
    table.uuid('ownerId').notNullable().references('users.id');
    table.uuid('userId').notNullable().references('users.id').index();
    table.datetime('createdAt').notNullable();
    table.primary(['ownerId', 'userId']);
  });
}
