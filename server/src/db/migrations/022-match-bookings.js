/** Each confirmed booking with each match of its team that starts in it, at its ground or at no place. */
const fittingPairs = (db) =>
  db('bookings')
    .join('grounds', 'grounds.id', 'bookings.groundId')
    .join('matches', (on) =>
      on
        .on((side) =>
          side.on('homeTeamId', 'bookings.teamId').orOn('awayTeamId', 'bookings.teamId'),
        )
        .on('matches.startAt', '>=', 'bookings.startAt')
        .on('matches.startAt', '<', 'bookings.endAt'),
    )
    .where('bookings.status', 'confirmed')
    .whereNot('matches.status', 'cancelled')
    .where((either) =>
      either
        .where('matches.groundId', db.ref('bookings.groundId'))
        .orWhere({ 'matches.groundId': null, locationText: null }),
    )
    .orderByRaw('?? is null', 'matches.groundId')
    .orderBy(['bookings.createdAt', 'bookings.id', 'matches.startAt', 'matches.createdAt'])
    .select('bookings.id', 'bookings.groundId', 'matches.id as matchId', 'sport', 'sports')
    .select('matches.groundId as playedAt');

export async function up(db) {
  await db.schema.alterTable('bookings', (table) => table.uuid('matchId'));
  await db.raw(
    'create index bookings_of_match on bookings ("matchId") where "matchId" is not null',
  );

  const tied = new Set();
  for (const { id, groundId, matchId, playedAt, sport, sports } of await fittingPairs(db)) {
    if (tied.has(id) || tied.has(matchId)) continue;
    if (!playedAt && !sports.split(',').includes(sport)) continue;
    tied.add(id).add(matchId);
    await db('bookings').where({ id }).update({ matchId });
    if (!playedAt) await db('matches').where({ id: matchId }).update({ groundId });
  }
}
