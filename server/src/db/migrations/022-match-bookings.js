import { fold } from '#rules/text.js';

/** Each confirmed booking with each match of its team that starts in it, at no other listed ground. */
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
      either.where('matches.groundId', db.ref('bookings.groundId')).orWhereNull('matches.groundId'),
    )
    .orderByRaw('?? is null', 'matches.groundId')
    .orderBy(['bookings.createdAt', 'bookings.id', 'matches.startAt', 'matches.createdAt'])
    .select('bookings.id', 'bookings.groundId', 'matches.id as matchId', 'sport', 'sports')
    .select('matches.groundId as playedAt', 'locationText', 'grounds.name');

/** For a match with no listed ground: it has no place, or the ground's name was typed as its place. */
const canBeAtGround = ({ sport, sports, locationText, name }) =>
  sports.split(',').includes(sport) && (!locationText || fold(locationText) === fold(name));

export async function up(db) {
  await db.schema.alterTable('bookings', (table) => table.uuid('matchId'));
  await db.raw(
    'create index bookings_of_match on bookings ("matchId", "groundId", "startAt") where "matchId" is not null',
  );

  const tied = new Set();
  for (const pair of await fittingPairs(db)) {
    const { id, groundId, matchId, playedAt } = pair;
    if (tied.has(id) || tied.has(matchId)) continue;
    if (!playedAt && !canBeAtGround(pair)) continue;
    tied.add(id).add(matchId);
    await db('bookings').where({ id }).update({ matchId });
    if (playedAt) continue;
    await db('matches').where({ id: matchId }).update({ groundId, locationText: null });
  }
}
