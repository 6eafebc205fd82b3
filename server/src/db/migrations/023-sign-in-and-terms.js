export async function up(db) {
  await db.schema.alterTable('sign_in_attempts', (table) => {
    // As `contactHash`, but the same for every +tag of one mailbox.
    table.text('mailboxHash');
    // Whether the code went to a contact with no account.
    table.boolean('newcomer');
  });
  // All that stays of the contact of someone who deleted their account while it was suspended.
  await db.schema.alterTable('accounts', (table) => table.text('suspendedHash').index());
  await db.schema.alterTable('users', (table) => table.datetime('termsAgreedAt'));
}
