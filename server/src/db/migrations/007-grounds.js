import { engineOf } from '../database.js';

function place(table, sortedBy = []) {
  for (const column of ['provinceId', 'districtId', 'cityId']) {
    table.integer(column).notNullable().references('places.id');
    table.index([column, ...sortedBy]);
  }
}

export async function up(db) {
  await db.schema.createTable('grounds', (table) => {
    table.uuid('id').primary();
    table.uuid('ownerId').notNullable().references('users.id').index();
    table.text('name').notNullable();
    table.specificType('nameKey', engineOf(db).keyType).notNullable();
    table.text('searchKey').notNullable();
    table.text('sports').notNullable();
    table.text('address').notNullable();
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    place(table, ['nameKey', 'id']);
    table.text('photos').notNullable();
    table.text('openTime').notNullable();
    table.text('closeTime').notNullable();
    table.integer('slotMinutes').notNullable();
    table.bigInteger('priceMinor').notNullable();
    table.text('currency').notNullable();
    table.boolean('active').notNullable();
    table.datetime('createdAt').notNullable();
    table.index(['nameKey', 'id']);
    table.index(['openTime', 'closeTime', 'slotMinutes']);
  });

  await db.schema.createTable('bookings', (table) => {
    table.uuid('id').primary();
    table.uuid('groundId').notNullable().references('grounds.id');
    table.uuid('userId').notNullable().references('users.id');
    table.uuid('teamId').references('teams.id');
    table.datetime('startAt').notNullable();
    table.datetime('endAt').notNullable();
    table.bigInteger('priceMinor').notNullable();
    table.text('currency').notNullable();
    table.enu('status', ['confirmed', 'cancelled_by_user', 'cancelled_by_owner']).notNullable();
    table.text('cancelReason');
    table.datetime('createdAt').notNullable();
    table.index(['groundId', 'startAt', 'endAt', 'status']);
    table.index(['startAt', 'endAt', 'status', 'groundId']);
    table.index(['userId', 'startAt', 'status']);
    table.index(['teamId', 'startAt']);
  });
  await db.raw(`create unique index one_booking_per_slot on bookings ("groundId", "startAt")
    where status = 'confirmed'`);

  await db.schema.createTable('slot_blocks', (table) => {
    table.uuid('id').primary();
    table.uuid('groundId').notNullable().references('grounds.id');
    table.datetime('startAt').notNullable();
    table.datetime('endAt').notNullable();
    table.text('reason');
    table.index(['groundId', 'endAt', 'startAt']);
    table.index(['endAt', 'startAt', 'groundId']);
  });

  await db.schema.createTable('tournaments', (table) => {
    table.uuid('id').primary();
    table.uuid('organiserId').notNullable().references('users.id').index();
    table.text('name').notNullable();
    table.text('sport').notNullable();
    table.date('startDate').notNullable().index();
    table.date('endDate').notNullable().index();
    table.uuid('groundId').references('grounds.id');
    table.text('locationText');
    place(table);
    table.text('description').notNullable();
    table.text('entryInfo').notNullable();
    table.uuid('winnerTeamId').references('teams.id');
    table.datetime('createdAt').notNullable();
  });

  await db.schema.createTable('tournament_teams', (table) => {
    table.uuid('tournamentId').notNullable().references('tournaments.id');
    table.uuid('teamId').notNullable().references('teams.id');
    table.primary(['tournamentId', 'teamId']);
  });

  await db.schema.alterTable('notices', (table) => {
    for (const column of ['groundId', 'bookingId', 'tournamentId']) table.uuid(column);
  });
}
