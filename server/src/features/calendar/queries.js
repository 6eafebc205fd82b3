import { CALENDAR_HISTORY } from '#rules/limits.js';
import { minus } from '#rules/time.js';
import { found } from '../../services/refusal.js';
import { teamIdsOfUser } from '../access/members.js';
import { playedByUser } from '../access/stand-ins.js';
import { fixtures, toFixture } from '../matches/fixtures.js';

/** Where the user's yes stands in its side's order. Without a yes, `maxPlayers` is null. */
function turnOf(db, userId) {
  const besideMyYes = (table) =>
    db('availability as mine')
      .join({ side: table }, { 'side.matchId': 'mine.matchId', 'side.teamId': 'mine.teamId' })
      .where({ 'mine.matchId': db.ref('matches.id'), 'mine.userId': userId, 'mine.state': 'yes' });
  return [
    besideMyYes('squads').select('side.maxPlayers').as('maxPlayers'),
    besideMyYes('availability')
      .where('side.state', 'yes')
      .where('side.turn', '<', db.ref('mine.turn'))
      .count()
      .as('yesesBefore'),
  ];
}

const matchesOfUser = (db, userId) =>
  fixtures(db)
    .select('matches.moveVersion', {
      address: db.raw('case when ?? is null then ?? end', ['grounds.hiddenAt', 'grounds.address']),
    })
    .select(turnOf(db, userId))
    .where(playedByUser(db, userId));

export const findMatch = async (db, { userId, matchId }) =>
  toFixture(found(await matchesOfUser(db, userId).where('matches.id', matchId).first()));

/** The matches whose squad the user is in today, but for those that they said no to. */
export async function listMatches(db, userId, now) {
  const saidNo = db('availability').where({ matchId: db.ref('matches.id'), userId, state: 'no' });
  const rows = await matchesOfUser(db, userId)
    .where('matches.startAt', '>', minus(now, CALENDAR_HISTORY))
    .whereNotExists(saidNo)
    .orderBy(['matches.startAt', 'matches.id']);
  return rows.map(toFixture);
}

/** The user's own bookings, and those of their teams that no match already stands for. */
export function listBookings(db, userId, now) {
  const ids = [
    db('bookings').where({ userId }),
    db('bookings').whereIn('teamId', teamIdsOfUser(db, userId)).whereNull('matchId'),
  ].map((query) => query.where('startAt', '>', minus(now, CALENDAR_HISTORY)).select('id'));
  return db('bookings')
    .join('grounds', 'grounds.id', 'bookings.groundId')
    .whereIn('bookings.id', db.unionAll(ids))
    .whereNull('replacedAt')
    .orderBy(['startAt', 'bookings.id'])
    .select('bookings.id', 'firstBookingId', 'moveCount', 'status', 'startAt', 'endAt')
    .select('grounds.name as groundName', 'grounds.address');
}
