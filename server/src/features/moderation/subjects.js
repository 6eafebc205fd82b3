const lines = (...parts) => parts.filter(Boolean).join('\n');
const titled = (name, username) => `${name} (@${username})`;

const SUBJECTS = {
  async user(db, id) {
    const user = await db('users').where({ id, deletedAt: null, nameOnly: false }).first();
    return user && { authorId: id, text: titled(user.displayName, user.username) };
  },

  async team(db, id) {
    const team = await db('teams').where({ id }).first();
    if (!team) return undefined;
    const captain = await db('memberships').where({ teamId: id, role: 'captain' }).first();
    const text = lines(titled(team.name, team.username), team.description);
    return { ...team, authorId: captain?.userId ?? team.createdBy, text };
  },

  async message(db, id) {
    const message = await db('messages').where({ id }).whereNotNull('text').first();
    return message && { ...message, authorId: message.senderId };
  },

  async ground(db, id) {
    const row = await db('grounds').where({ id }).first();
    return row && { ...row, authorId: row.ownerId, text: lines(row.name, row.address) };
  },

  async tournament(db, id) {
    const row = await db('tournaments').where({ id }).first();
    if (!row) return undefined;
    const sides = await db('tournament_entries')
      .where({ tournamentId: id, status: 'added' })
      .pluck('name');
    const text = lines(row.name, row.locationText, row.description, row.entryInfo, ...sides);
    return { ...row, authorId: row.organiserId, text };
  },
};

/** What can be reported, with its `text` as it reads today and the `authorId` who answers for it. */
export const findSubject = (db, kind, id) => SUBJECTS[kind](db, id);
