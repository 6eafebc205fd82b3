import { CLASH_WINDOW } from '#rules/ready.js';
import { isOwnMatch } from '#rules/sides.js';
import { queueOf } from '#rules/squads.js';
import { memberTeamIdsOf } from '#rules/stand-ins.js';
import { minus, plus } from '#rules/time.js';
import { anyInstant, prepared } from '../../db/prepared.js';
import { found, refuse } from '../../services/refusal.js';
import { playedByUser, seats } from '../access/stand-ins.js';
import { tieBreakSideOf } from '../access/tournaments.js';
import { bookingsOfMatch } from '../grounds/booking-of-match.js';
import { fixtures, seenBy, toFixture } from './fixtures.js';
import { historyOf } from './history.js';
import { memberMatches, toMemberMatch } from './member-view.js';
import { reportsOf } from './reports.js';
import { PUBLIC_MATCH_FIELDS } from './shapes.js';

const matchRow = prepared((db, { id, userId }) =>
  seenBy(db, userId, memberMatches(db, userId))
    .leftJoin('users as scorer', 'scorer.id', 'matches.scoredBy')
    .leftJoin('tournaments', (on) =>
      on.on('tournaments.id', 'matches.tournamentId').onNull('tournaments.hiddenAt'),
    )
    .where('matches.id', id)
    .select({ tournamentName: 'tournaments.name', tieBreakSide: tieBreakSideOf(db, id) })
    .select({ groundLat: 'grounds.lat', groundLng: 'grounds.lng', groundActive: 'grounds.active' })
    .select({ groundHiddenAt: 'grounds.hiddenAt' })
    .select('matches.*', 'scorer.displayName as scoredByName'),
);

const ANSWER_COLUMNS = ['state', 'note', 'updatedAt', 'turn', 'setBy', 'paid', 'earlierState'];

/** Everyone who has been in either team, with each stand-in in the shape of a membership. */
function peopleOf(db, { id, homeTeamId, awayTeamId }) {
  const standIns = () => seats(db).where('seat.matchId', id);
  return db('memberships')
    .whereIn('teamId', [homeTeamId, awayTeamId])
    .whereNotIn('userId', standIns().select('seat.userId'))
    .select('userId', 'teamId', 'role', 'status', 'joinedAt')
    .unionAll(
      standIns()
        .leftJoin('memberships as since', (on) =>
          on
            .on({ 'since.teamId': 'seat.teamId', 'since.userId': 'seat.userId' })
            .onVal('since.status', 'active'),
        )
        .select('seat.userId', 'seat.teamId', 'since.role', 'since.status', 'seat.updatedAt'),
    );
}

// Today's members of either team, stand-ins, and former members whose answer stands because the
// match was played.
const squadRows = prepared((db, { id, homeTeamId, awayTeamId }) =>
  db
    .from(peopleOf(db, { id, homeTeamId, awayTeamId }).as('member'))
    .join('users', 'users.id', 'member.userId')
    .leftJoin('availability as answer', (on) =>
      on.onVal('answer.matchId', id).on('answer.userId', 'member.userId'),
    )
    .leftJoin('users as setter', 'setter.id', 'answer.setBy')
    .where((either) =>
      either.where('member.status', 'active').orWhere('answer.teamId', db.ref('member.teamId')),
    )
    .orderBy(['member.joinedAt', 'member.userId'])
    .select(
      ...['userId', 'teamId', 'role', 'joinedAt'].map((column) => `member.${column}`),
      ...['username', 'displayName', 'avatarUrl', 'nameOnly'].map((column) => `users.${column}`),
      ...ANSWER_COLUMNS.map((column) => `answer.${column}`),
      'answer.standIn',
      'answer.byLink',
      'answer.teamId as sideId',
      'setter.displayName as setByName',
    ),
);

const otherYeses = prepared((db, { id, userId, from, to }) =>
  fixtures(db)
    .where(playedByUser(db, userId))
    .where('matches.status', 'scheduled')
    .whereExists(db('availability').where({ matchId: db.ref('matches.id'), userId, state: 'yes' }))
    .whereNot('matches.id', id)
    .where('startAt', '>=', anyInstant(db, from))
    .where('startAt', '<=', anyInstant(db, to))
    .orderBy('startAt'),
);

/** The user's other matches around this one's time that they have said yes to. */
async function clashesOf(db, { id, startAt }, userId) {
  const [from, to] = [minus(startAt, CLASH_WINDOW), plus(startAt, CLASH_WINDOW)];
  return (await otherYeses(db, { id, userId, from, to })).map(toFixture);
}

const ratingsOf = prepared((db, { id }) => db('ratings').where({ matchId: id }));

/** A member of both teams is in both squads until their answer picks one. */
const isInSquad = (row, match) =>
  row.sideId ? row.sideId === row.teamId : row.joinedAt < match.startAt;

/** Both squads, each player with their answer in full. */
export const readSquads = async (db, match) =>
  (await squadRows(db, match)).filter((row) => isInSquad(row, match));

/**
 * Of the other side a player sees each state, and no name that its owner did not give themselves.
 * A stand-in sees that much of their own side too, and who in it has a place.
 */
function squadsSeen(match, rows, userId) {
  const { viewer } = match;
  const waiting = match.squads.flatMap(
    ({ teamId, maxPlayers }) =>
      queueOf(
        rows.filter((row) => row.teamId === teamId),
        maxPlayers,
      ).waiting,
  );
  return rows.map((row) => {
    const hasAccount = !row.nameOnly;
    if (memberTeamIdsOf(viewer).includes(row.teamId) || (row.standIn && row.userId === userId)) {
      const [paid, byLink] = [Boolean(row.paid), Boolean(row.byLink)];
      return Object.assign(row, { paid, byLink, hasAccount, waiting: waiting.includes(row) });
    }
    const displayName = hasAccount ? row.displayName : null;
    const hidden = { note: null, setBy: null, setByName: null, paid: null, byLink: null };
    const waits = row.teamId === viewer.standInFor ? waiting.includes(row) : null;
    return Object.assign(row, { hasAccount, displayName, waiting: waits }, hidden);
  });
}

/**
 * The match as this user may see it. Outsiders get the fixture and score alone, or nothing. One who
 * `wasInSquad` until their own request, as a stand-in who drops out was, always gets the fixture.
 */
export async function matchDetail(db, id, userId, now, { wasInSquad } = {}) {
  const match = toMemberMatch(found((await matchRow(db, { id, userId }))[0]), now);
  if (match.groundHiddenAt)
    Object.assign(match, { groundActive: false, groundLat: null, groundLng: null });
  if (match.viewer.teamIds.length === 0) {
    if (isOwnMatch(match) && !wasInSquad) refuse('not_found');
    return Object.fromEntries(PUBLIC_MATCH_FIELDS.map((name) => [name, match[name]]));
  }

  const availability = squadsSeen(match, await readSquads(db, match), userId);
  const teamIds = memberTeamIdsOf(match.viewer);
  const history = (await historyOf(db, match))
    .filter((event) => event.type !== 'reminded' || teamIds.includes(event.teamId))
    .map((event) => ({
      ...event,
      hasAccount: !event.nameOnly,
      displayName: event.nameOnly && !teamIds.includes(event.teamId) ? null : event.displayName,
    }));
  const clashes = await clashesOf(db, match, userId);
  const booking = await bookingsOfMatch(db, match, userId, now);
  const reports = await reportsOf(db, match);
  // What the opponent thought of us is seen only in the mean.
  const ratings = (match.resultState ? await ratingsOf(db, { id }) : []).filter((each) =>
    teamIds.includes(each.raterTeamId),
  );
  return Object.assign(match, booking, { reports, ratings, availability, history, clashes });
}
