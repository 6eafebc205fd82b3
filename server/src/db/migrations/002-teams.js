import { engineOf } from '../database.js';

export async function up(db) {
  const { keyType } = engineOf(db);

  await db.schema.createTable('teams', (table) => {
    table.uuid('id').primary();
    table.specificType('username', keyType).notNullable().unique();
    table.text('name').notNullable();
    table.specificType('nameKey', keyType).notNullable();
    table.text('searchKey').notNullable();
    table.text('sport').notNullable();
    table.text('skill').notNullable();
    table.text('description').notNullable();
    table.text('logoUrl');
    table.text('bannerUrl');
    table.integer('provinceId').notNullable().references('places.id');
    table.integer('districtId').notNullable().references('places.id');
    table.integer('cityId').notNullable().references('places.id');
    table.integer('ratingsCount').notNullable().defaultTo(0);
    table.integer('ratingsTotal').notNullable().defaultTo(0);
    table.uuid('createdBy').notNullable().references('users.id');
    table.datetime('createdAt').notNullable();
    table.datetime('archivedAt');
    for (const place of ['provinceId', 'districtId']) table.index([place, 'nameKey', 'id']);
    // A search may try every team, and does so from an index alone.
    const searched = ['nameKey', 'id', 'sport', 'skill', 'archivedAt', 'searchKey'];
    table.index(searched, 'teams_by_name');
    table.index(['cityId', ...searched], 'teams_by_city');
  });

  // The one namespace of users and teams. A team has a row for each name that it has had.
  await db.schema.createTable('usernames', (table) => {
    table.specificType('username', keyType).primary();
    table.enu('kind', ['user', 'team']).notNullable();
    table.uuid('ownerId').notNullable().index();
  });

  await db.schema.createTable('memberships', (table) => {
    table.uuid('teamId').notNullable().references('teams.id');
    table.uuid('userId').notNullable().references('users.id');
    table.enu('role', ['captain', 'vice_captain', 'player']).notNullable();
    table.enu('status', ['requested', 'active', 'removed']).notNullable();
    table.text('note');
    table.datetime('requestedAt');
    table.datetime('joinedAt');
    table.datetime('endedAt');
    table.enu('endReason', ['withdrawn', 'declined', 'removed', 'left', 'archived']);
    table.uuid('decidedBy').references('users.id');
    table.primary(['teamId', 'userId']);
    table.index(['userId', 'status']);
    table.check(`"status" = 'active' or "role" = 'player'`, [], 'only_members_lead');
  });
  await db.raw(`create unique index one_captain on memberships ("teamId") where role = 'captain'`);
}
