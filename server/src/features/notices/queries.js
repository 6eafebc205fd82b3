import { amongList } from '../../db/among.js';
import { pageOf } from '../../db/paging.js';
import { prepared } from '../../db/prepared.js';
import { shownName } from '../access/hidden.js';
import { withLapsedRead } from './unread.js';

const namedNotices = (db) =>
  db('notices')
    .leftJoin('users as actor', 'actor.id', 'notices.actorId')
    .leftJoin('users as player', 'player.id', 'notices.playerId')
    .leftJoin('teams as team', 'team.id', 'notices.teamId')
    .leftJoin('teams as opponent', 'opponent.id', 'notices.opponentId')
    .leftJoin('matches', 'matches.id', 'notices.matchId')
    .leftJoin('grounds', 'grounds.id', 'notices.groundId')
    .leftJoin('tournaments', 'tournaments.id', 'notices.tournamentId')
    .select('notices.*', {
      actor: 'actor.displayName',
      player: 'player.displayName',
      team: 'team.name',
      opponent: db.raw('coalesce(?, matches."awayName", matches."homeName")', [
        shownName(db, 'team', 'opponent'),
      ]),
      ground: 'grounds.name',
      tournament: 'tournaments.name',
      address: db.raw(`case notices.type when 'booking_address_changed' then grounds.address end`),
      reason: db.raw(`case notices.type
        when 'booking_cancelled' then
          (select "cancelReason" from bookings where bookings.id = notices."bookingId")
        when 'match_cancelled' then matches."cancelReason"
        when 'tournament_cancelled' then tournaments."cancelReason" end`),
    });

const toNotice = ({
  actor,
  player,
  team,
  opponent,
  ground,
  tournament,
  address,
  reason,
  details,
  ...notice
}) => ({
  ...notice,
  params: {
    ...JSON.parse(details),
    actor,
    player,
    team,
    opponent,
    ground,
    tournament,
    ...(address !== null && { address }),
    ...(reason && { reason }),
  },
});

export async function listNotices(db, userId, page, now) {
  const query = namedNotices(db).where('notices.userId', userId);
  const { items, nextCursor } = await pageOf(query, page, { 'notices.seq': 'bigNumber' });
  return { items: await withLapsedRead(db, items.map(toNotice), now), nextCursor };
}

const noticesBySeq = prepared((db, { seqs }) =>
  namedNotices(db)
    .join('users as reader', 'reader.id', 'notices.userId')
    .where(amongList(db, 'notices.seq', seqs, 'bigint'))
    .orderBy('notices.seq')
    .select('reader.muted'),
);

/** Notices to deliver, each with the `switchedOff` list of the person that it is for. */
export async function findNotices(db, seqs) {
  const rows = await noticesBySeq(db, { seqs: JSON.stringify(seqs) });
  return rows.map((row) => ({ ...toNotice(row), switchedOff: row.muted.split(',') }));
}
