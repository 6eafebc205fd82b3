export async function up(db) {
  // Part of what a calendar's address is signed with, so raising it ends the earlier addresses.
  await db.schema.alterTable('users', (table) => {
    table.integer('calendarVersion').notNullable().defaultTo(0);
  });

  // A move replaces a booking with a new one. These let a calendar see the two as one event.
  await db.schema.alterTable('bookings', (table) => {
    table.uuid('firstBookingId');
    table.integer('moveCount').notNullable().defaultTo(0);
    table.datetime('replacedAt');
  });
}
