import { engineOf } from '../database.js';

export async function up(db) {
  const { keyType } = engineOf(db);

  await db.schema.createTable('settings', (table) => {
    table.text('name').primary();
    table.text('value').notNullable();
  });

  await db.schema.createTable('places', (table) => {
    table.integer('id').primary();
    table.text('name').notNullable();
    table.enu('level', ['province', 'district', 'city']).notNullable();
    table.integer('parentId').references('places.id');
    table.double('lat');
    table.double('lng');
  });

  // The contact lives apart from the profile, so that no join on users can leak it.
  await db.schema.createTable('accounts', (table) => {
    table.uuid('id').primary();
    table.text('contact').unique();
    table.enu('channel', ['email', 'sms']);
    table.datetime('createdAt').notNullable();
  });

  // Deletion empties the personal columns, which is why they may be null.
  await db.schema.createTable('users', (table) => {
    table.uuid('id').primary().references('accounts.id');
    table.specificType('username', keyType).unique();
    table.text('displayName');
    table.specificType('nameKey', keyType);
    table.text('avatarUrl');
    table.enu('role', ['player', 'owner']).notNullable();
    table.integer('provinceId').references('places.id');
    table.integer('districtId').references('places.id');
    table.integer('cityId').references('places.id');
    table.text('sports').notNullable();
    table.text('skill');
    table.datetime('createdAt').notNullable();
    table.datetime('deletedAt');
    // The notification switches that are off, between commas.
    table.text('muted').notNullable().defaultTo('');
    for (const place of ['provinceId', 'districtId']) table.index([place, 'nameKey', 'id']);
    // Discover by distance may try its filters on every city, and does so from the index alone.
    table.index(['cityId', 'nameKey', 'id', 'skill', 'sports'], 'users_by_city');
  });

  await db.schema.createTable('sessions', (table) => {
    table.uuid('id').primary();
    table.uuid('accountId').notNullable().references('accounts.id').index();
    table.datetime('expiresAt').notNullable();
  });

  await db.schema.createTable('sign_in_attempts', (table) => {
    table.increments('seq');
    table.enu('kind', ['sent', 'wrong', 'notice']).notNullable();
    table.text('contactHash').notNullable();
    table.text('addressHash').notNullable();
    table.text('channel').notNullable();
    table.text('codeHash');
    table.datetime('createdAt').notNullable();
    table.index(['contactHash', 'kind', 'createdAt']);
    table.index(['addressHash', 'kind', 'createdAt']);
    table.index(['channel', 'kind', 'createdAt']);
  });

  await db.schema.createTable('idempotency_keys', (table) => {
    table.uuid('userId').notNullable().references('accounts.id');
    table.text('keyHash').notNullable();
    table.uuid('resultId').notNullable();
    table.datetime('createdAt').notNullable();
    table.primary(['userId', 'keyHash']);
  });
}
