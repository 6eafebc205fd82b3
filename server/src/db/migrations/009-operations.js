export async function up(db) {
  await db.schema.alterTable('accounts', (table) => {
    table.datetime('suspendedAt');
  });
  await db.raw(`create index suspended_accounts on accounts ("suspendedAt")
    where "suspendedAt" is not null`);

  // Where the Socket.IO adapter puts an event that is too large for NOTIFY. It empties it itself.
  if (db.client.dialect === 'postgresql') {
    await db.raw(`create unlogged table socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea)`);
  }
}
