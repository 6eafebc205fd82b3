/** A user's membership of a team, if they have held it since `startAt`: leaving frees nobody to rate. */
export const belongedSince = (db, { userId, teamId, startAt }) =>
  db('memberships')
    .where({ userId, teamId })
    .where((either) =>
      either
        .where('memberships.status', 'active')
        .orWhere((gone) => gone.whereNotNull('joinedAt').where('endedAt', '>=', startAt)),
    );
