import { LEADER_ROLES } from '#rules/roster.js';
import { yesCountOf } from '../access/matches.js';

// Whether a post is open, and whether an offer stands, is worked out when read. So whatever ends
// one, from a cancellation to a block, takes effect at once, and `settle.js` has only to tell people.

/** Joins the match and the squad to a query that has `wanted_posts as post`. */
const withMatch = (query) =>
  query
    .join('matches', 'matches.id', 'post.matchId')
    .leftJoin('squads', { 'squads.matchId': 'post.matchId', 'squads.teamId': 'post.teamId' });

export const posts = (db) => withMatch(db('wanted_posts as post'));

export const offers = (db) =>
  withMatch(db('offers').join('wanted_posts as post', 'post.id', 'offers.postId'));

export const sideYesCount = (db) => yesCountOf(db, db.ref('post.matchId'), db.ref('post.teamId'));

/** The condition that a post still takes offers. */
export const isOpen = (db, now) => (query) =>
  query
    .where('post.places', '>', 0)
    .where('matches.status', 'scheduled')
    .where('matches.startAt', '>', now)
    .whereRaw(
      `case post.kind
        when 'opponent' then matches."awayTeamId" is null and matches."awayName" is null
        else squads."maxPlayers" is null or squads."maxPlayers" > ? end`,
      [sideYesCount(db)],
    );

/** A subquery for the blocks that the leaders of a post's team have on someone. */
export const blocksOn = (db, blockedId) =>
  db('user_blocks')
    .join('memberships as blocker', 'blocker.userId', 'user_blocks.blockerId')
    .where({ blockedId, 'blocker.teamId': db.ref('post.teamId'), 'blocker.status': 'active' })
    .whereIn('blocker.role', LEADER_ROLES);

/** The condition that someone is in neither team of a post's match, and does not play in it. */
export const isOutside = (db, userId) => (query) =>
  query
    .whereNotExists(
      db('memberships as inside')
        .where({ 'inside.userId': userId, 'inside.status': 'active' })
        .whereIn('inside.teamId', [db.ref('matches.homeTeamId'), db.ref('matches.awayTeamId')]),
    )
    .whereNotExists(
      db('availability as given').where({
        'given.matchId': db.ref('matches.id'),
        'given.userId': userId,
        'given.standIn': true,
      }),
    );

/** The condition that an offer can be accepted. */
export function stands(db, now) {
  const senderId = db.ref('offers.userId');
  const sender = db('accounts')
    .where({ 'accounts.id': senderId, suspendedAt: null })
    .whereNotNull('contact');
  const fitTeam = db('teams as fit').where({
    'fit.id': db.ref('offers.teamId'),
    'fit.sport': db.ref('matches.sport'),
    'fit.hiddenAt': null,
    'fit.archivedAt': null,
  });
  const fitPlayer = (query) => query.whereNull('offers.teamId').where(isOutside(db, senderId));
  return (query) =>
    query
      .where('offers.status', 'waiting')
      .where(isOpen(db, now))
      .whereExists(sender)
      .whereNotExists(blocksOn(db, senderId))
      .where((either) => either.whereExists(fitTeam).orWhere(fitPlayer));
}

/** A column that is 1 where `condition` holds for the outer query's row, and otherwise null. */
export const flagOf = (db, condition) => db.select(db.raw('1')).where(condition);
