import { CLASH_WINDOW } from '#rules/ready.js';
import { isOwnMatch } from '#rules/sides.js';
import { queueOf } from '#rules/squads.js';
import { minus, plus } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';
import { found, refuse } from '../../services/refusal.js';
import { bookingsOfMatch } from '../grounds/booking-of-match.js';
import { fixtures, seenBy, toFixture } from './fixtures.js';
import { historyOf } from './history.js';
import { memberMatches, toMemberMatch } from './member-view.js';
import { reportsOf } from './reports.js';
import { PUBLIC_MATCH_FIELDS } from './shapes.js';

const matchRow = prepared((db, { id, userId }) =>
  seenBy(db, userId, memberMatches(db, userId))
    .leftJoin('users as scorer', 'scorer.id', 'matches.scoredBy')
    .where('matches.id', id)
    .select({ groundLat: 'grounds.lat', groundLng: 'grounds.lng', groundActive: 'grounds.active' })
    .select({ groundHiddenAt: 'grounds.hiddenAt' })
    .select('matches.*', 'scorer.displayName as scoredByName'),
);

const ANSWER_COLUMNS = ['state', 'note', 'updatedAt', 'turn', 'setBy', 'paid', 'earlierState'];

// Today's members of either team, and former ones whose answer stands because the match was played.
const squadRows = prepared((db, { id, homeTeamId, awayTeamId }) =>
  db('memberships as member')
    .join('users', 'users.id', 'member.userId')
    .leftJoin('availability as answer', (on) =>
      on.onVal('answer.matchId', id).on('answer.userId', 'member.userId'),
    )
    .leftJoin('users as setter', 'setter.id', 'answer.setBy')
    .whereIn('member.teamId', [homeTeamId, awayTeamId])
    .where((either) =>
      either.where('member.status', 'active').orWhere('answer.teamId', db.ref('member.teamId')),
    )
    .orderBy(['member.joinedAt', 'member.userId'])
    .select(
      ...['userId', 'teamId', 'role', 'joinedAt'].map((column) => `member.${column}`),
      ...['username', 'displayName', 'avatarUrl', 'nameOnly'].map((column) => `users.${column}`),
      ...ANSWER_COLUMNS.map((column) => `answer.${column}`),
      'answer.teamId as sideId',
      'setter.displayName as setByName',
    ),
);

const otherYeses = prepared((db, { id, userId, from, to }) =>
  fixtures(db)
    .join('availability', 'availability.matchId', 'matches.id')
    .where({ userId, state: 'yes', 'matches.status': 'scheduled' })
    .whereNot('matches.id', id)
    .whereBetween('startAt', [from, to])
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

/** Of the other side a player sees each state, and no name that its owner did not give themselves. */
function squadsSeen(match, rows) {
  const waiting = match.squads.flatMap(
    ({ teamId, maxPlayers }) =>
      queueOf(
        rows.filter((row) => row.teamId === teamId),
        maxPlayers,
      ).waiting,
  );
  return rows.map((row) => {
    const hasAccount = !row.nameOnly;
    if (match.viewer.teamIds.includes(row.teamId)) {
      return { ...row, hasAccount, waiting: waiting.includes(row), paid: Boolean(row.paid) };
    }
    const displayName = hasAccount ? row.displayName : null;
    const hidden = { note: null, setBy: null, setByName: null, waiting: null, paid: null };
    return { ...row, hasAccount, displayName, ...hidden };
  });
}

/** The match as this user may see it. Outsiders get the fixture and score alone, or nothing. */
export async function matchDetail(db, id, userId, now) {
  const match = toMemberMatch(found((await matchRow(db, { id, userId }))[0]), now);
  if (match.groundHiddenAt)
    Object.assign(match, { groundActive: false, groundLat: null, groundLng: null });
  const { teamIds } = match.viewer;
  if (teamIds.length === 0) {
    if (isOwnMatch(match)) refuse('not_found');
    return Object.fromEntries(PUBLIC_MATCH_FIELDS.map((name) => [name, match[name]]));
  }

  const rows = (await squadRows(db, match)).filter((row) => isInSquad(row, match));
  const availability = squadsSeen(match, rows);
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
  return { ...match, ...booking, reports, ratings, availability, history, clashes };
}
