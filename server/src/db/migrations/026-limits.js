import { loadKeys } from '../../services/keys.js';

/** With the current `ofPerson` on purpose: a key is right only if the code that reads it agrees. */
async function keyAccounts(db) {
  const accounts = await db('accounts').whereNotNull('contact').select('id', 'contact');
  if (accounts.length === 0) return;
  const keys = await loadKeys({ db });
  for (const { id, contact } of accounts) {
    await db('accounts')
      .where({ id })
      .update({ personKey: keys.ofPerson(contact) });
  }
}

/** Teams that were archived with no match give up their images and usernames. */
async function freeUnplayedTeams(db) {
  const playing = (side) => db('matches').where(side, db.ref('teams.id'));
  const teams = await db('teams')
    .whereNotNull('archivedAt')
    .whereNotExists(playing('homeTeamId'))
    .whereNotExists(playing('awayTeamId'));
  for (const { id, logoUrl, bannerUrl } of teams) {
    const names = [logoUrl, bannerUrl].filter(Boolean).map((url) => url.split('/').at(-1));
    await db('images').whereIn('name', names).delete();
    await db('usernames').where({ ownerId: id }).delete();
    await db('teams')
      .where({ id })
      .update({ username: `archived-${id.slice(-12)}`, logoUrl: null, bannerUrl: null });
  }
}

export async function up(db) {
  // It points at no account, so it outlasts a deletion and says nothing of who was deleted.
  await db.schema.createTable('daily_counts', (table) => {
    table.bigIncrements('seq');
    table.text('personKey').notNullable();
    table.text('kind').notNullable();
    table.uuid('subjectId');
    table.datetime('createdAt').notNullable().index();
    table.index(['personKey', 'kind', 'createdAt']);
  });
  await db.schema.alterTable('accounts', (table) => table.text('personKey').index());
  await keyAccounts(db);
  await freeUnplayedTeams(db);
}
