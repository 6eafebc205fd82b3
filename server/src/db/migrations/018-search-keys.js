import { fold, searchKeyOf } from '#rules/text.js';

// A key must agree with the code that reads it, so this uses today's folding and no frozen copy.
// When the folding changes again, a new migration does the same for databases already past this one.

const keysOf = (name, more) => ({ nameKey: fold(name), searchKey: searchKeyOf(name, more) });

async function rekey(db, table, columns, freshKeys) {
  // A deleted user has no name, and so no key.
  for (const row of await db(table)
    .select('id', 'nameKey', ...columns)
    .whereNotNull(columns[0])) {
    const keys = freshKeys(row);
    if (Object.entries(keys).every(([column, key]) => row[column] === key)) continue;
    await db(table).where({ id: row.id }).update(keys);
  }
}

export async function up(db) {
  await rekey(db, 'users', ['displayName'], (user) => ({ nameKey: fold(user.displayName) }));
  await rekey(db, 'teams', ['name', 'username', 'searchKey'], (team) =>
    keysOf(team.name, team.username),
  );
  await rekey(db, 'grounds', ['name', 'address', 'searchKey'], (ground) =>
    keysOf(ground.name, ground.address),
  );
}
