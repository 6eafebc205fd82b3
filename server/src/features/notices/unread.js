import { OPEN_STATUSES } from '#rules/challenges.js';
import { LISTED_STATUSES } from '#rules/entries.js';
import { NOTICE_TYPES } from '#rules/notices.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { anyInstant, prepared } from '../../db/prepared.js';
import { yesCountOf } from '../access/matches.js';

// Whether a notice still matters is worked out when it is read, so no action has to remember to
// settle it, and one that lapses by the clock needs no job.

const sideYesCount = (db) => yesCountOf(db, db.ref('notices.matchId'), db.ref('notices.teamId'));

const sportMinimum = (db) => {
  const minimums = Object.entries(MINIMUM_PLAYERS);
  const cases = minimums.map(() => 'when ? then ?').join(' ');
  return db.raw(`case matches.sport ${cases} end`, minimums.flat());
};

const markedReadySince = (db) =>
  db('match_events')
    .where({ matchId: db.ref('notices.matchId'), teamId: db.ref('notices.teamId') })
    .where('match_events.type', 'ready_marked')
    .where('match_events.createdAt', '>', db.ref('notices.createdAt'))
    .count();

/**
 * The conditions that `NOTICE_TYPES` names. Some compare times with the notice's own, so that it
 * does not come back to life when its reader rejoins, or when it is their turn again.
 */
const conditionsAt = (db, now) => {
  const sent = db.ref('notices.createdAt');
  const member = (query) => query.where('mine.status', 'active').where('mine.joinedAt', '<=', sent);
  return {
    // A stand-in is one for the notices of their match.
    member: (query) => query.where(member).orWhere('answer.standIn', true),
    leader: (query) => member(query).whereIn('mine.role', LEADER_ROLES),
    requested: (query) =>
      query.where('mine.status', 'requested').where('mine.requestedAt', '<=', sent),
    outsider: (query) => query.where('mine.status', 'removed').where('mine.endedAt', '<=', sent),
    invitationOpen: (query) => query.where('invitations.expiresAt', '>', now),
    ourTurn: (query) =>
      query
        .whereIn('challenges.status', OPEN_STATUSES)
        .where('challenges.proposedAt', '>', now)
        .where('challenges.lastActorTeamId', db.ref('notices.opponentId'))
        .where('challenges.updatedAt', '<=', sent),
    upcoming: (query) =>
      query.where('matches.status', 'scheduled').where('matches.startAt', '>', now),
    moveWaits: (query) =>
      query
        .where('matches.moveState', 'proposed')
        .where('matches.moveByTeamId', db.ref('notices.opponentId'))
        .where('matches.moveStartAt', '>', now),
    unscored: (query) => query.where('matches.status', 'scheduled'),
    reportAwaited: (query) =>
      query
        .where('matches.awaitedTeamId', db.ref('notices.teamId'))
        .where('matches.finalAt', '>=', now),
    disputed: (query) => query.where('matches.resultState', 'disputed'),
    unanswered: (query) => query.whereNull('answer.state'),
    saidYes: (query) => query.where('answer.state', 'yes'),
    nameSaidYes: (query) =>
      query.whereExists(
        db('availability')
          .join('users', 'users.id', 'availability.userId')
          .where({
            matchId: db.ref('notices.matchId'),
            userId: db.ref('notices.playerId'),
            nameOnly: true,
            state: 'yes',
          }),
      ),
    setByOther: (query) => query.whereNotNull('answer.setBy'),
    undecided: (query) =>
      query
        .whereNull('answer.state')
        .orWhere((maybe) =>
          maybe.where('answer.state', 'maybe').where('answer.updatedAt', '<=', sent),
        ),
    notReady: (query) =>
      query
        .whereRaw('not case when ?? = ?? then ?? else ?? end', [
          ...['matches.homeTeamId', 'notices.teamId'],
          ...['matches.homeReady', 'matches.awayReady'],
        ])
        .whereRaw('? = 0', [markedReadySince(db)]),
    short: (query) => query.whereRaw('? < ?', [sideYesCount(db), sportMinimum(db)]),
    enough: (query) => query.whereRaw('? >= ?', [sideYesCount(db), sportMinimum(db)]),
    booked: (query) =>
      query.where('bookings.status', 'confirmed').where('bookings.startAt', '>', now),
    noPlace: (query) => query.where({ 'matches.groundId': null, 'matches.locationText': null }),
    sameGround: (query) => query.where('matches.groundId', db.ref('notices.groundId')),
    groundClosed: (query) =>
      query.whereExists(db('grounds').where({ id: db.ref('matches.groundId'), active: false })),
    entered: (query) => query.whereIn('entry.status', LISTED_STATUSES),
    invited: (query) => query.where('entry.status', 'added'),
    entryWaits: (query) => query.where('entry.status', 'requested'),
  };
};

const typesNeeding = (condition) =>
  Object.keys(NOTICE_TYPES).filter((type) => NOTICE_TYPES[type].unreadWhile.includes(condition));

function unreadNotices(db, { userId, now }) {
  const on = (alias, ...columns) =>
    Object.fromEntries(columns.map((column) => [`${alias}.${column}`, `notices.${column}`]));
  const query = db('notices')
    .leftJoin('memberships as mine', on('mine', 'teamId', 'userId'))
    .leftJoin('invitations', on('invitations', 'teamId', 'userId'))
    .leftJoin('availability as answer', on('answer', 'matchId', 'userId'))
    .leftJoin('tournament_entries as entry', on('entry', 'tournamentId', 'teamId'))
    .leftJoin('matches', 'matches.id', 'notices.matchId')
    .leftJoin('challenges', 'challenges.id', 'notices.challengeId')
    .leftJoin('bookings', 'bookings.id', 'notices.bookingId')
    .where({ 'notices.userId': userId, 'notices.readAt': null });
  for (const [name, holds] of Object.entries(conditionsAt(db, anyInstant(db, now)))) {
    query.where((either) => either.whereNotIn('notices.type', typesNeeding(name)).orWhere(holds));
  }
  return query;
}

const summary = prepared((db, params) => {
  const startAt = db.raw(
    `coalesce(
      case when notices.type = 'move_proposed' and matches."moveStartAt" < matches."startAt"
        then matches."moveStartAt" end,
      matches."startAt", challenges."proposedAt", bookings."startAt", invitations."expiresAt")`,
  );
  const nextStart = [startAt, anyInstant(db, params.now), startAt];
  return unreadNotices(db, params)
    .count({ unreadCount: '*' })
    .select({ unreadChangesAt: db.raw('min(case when ? > ? then ? end)', nextStart) });
});

/** `unreadCount`, and `unreadChangesAt`: when the clock alone may next lower it. */
export const countUnread = async (db, userId, now) => (await summary(db, { userId, now }))[0];

const between = prepared((db, { userId, now, from, to }) =>
  unreadNotices(db, { userId, now }).whereBetween('notices.seq', [from, to]).select('notices.seq'),
);

/** A page of a user's notices, newest first. Those that no longer matter come as already read. */
export async function withLapsedRead(db, notices, now) {
  const unopened = notices.filter(({ readAt }) => !readAt);
  if (unopened.length === 0) return notices;
  const [{ userId, seq: to }] = unopened;
  const rows = await between(db, { userId, now, from: unopened.at(-1).seq, to });
  const unread = new Set(rows.map(({ seq }) => seq));
  return notices.map((notice) =>
    notice.readAt || unread.has(notice.seq) ? notice : { ...notice, readAt: notice.createdAt },
  );
}
