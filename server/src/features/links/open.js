import { lineUpOf } from '#rules/line-up.js';
import { teamIdsOf } from '#rules/sides.js';
import { queueOf } from '#rules/squads.js';
import { found, refuse } from '../../services/refusal.js';
import { seats } from '../access/stand-ins.js';
import { readSquads } from '../matches/detail.js';
import { fixtures, toFixture } from '../matches/fixtures.js';
import { findLink } from './store.js';

function playerOf(db, { teamId, matchId, userId }) {
  const asMember = db('memberships').where({ teamId, userId, status: 'active' });
  const asStandIn = seats(db).where({ teamId, matchId, userId });
  return db('accounts')
    .where({ id: userId, suspendedAt: null })
    .where((either) => either.whereExists(asMember).orWhereExists(asStandIn))
    .first('id');
}

/** A link that still works. It ends with its team, and a personal one with its player's place in it. */
export async function requireLink(db, token) {
  const link = found(await findLink(db, token));
  found(await db('teams').where({ id: link.teamId, archivedAt: null, hiddenAt: null }).first('id'));
  if (link.userId) found(await playerOf(db, link));
  return link;
}

/**
 * The `matchId` that a link leads to now. For a series that is its next week, with the times of the
 * cancelled weeks `skipped` to reach it, or its last once it `hasEnded`.
 */
export async function targetOf(db, { matchId, seriesId }, now) {
  if (matchId) return { matchId, skipped: [] };
  const weeks = () => db('matches').where({ seriesId }).select('id', 'startAt', 'status');
  const ahead = await weeks().where('startAt', '>', now).orderBy(['startAt', 'week']);
  const next = ahead.findIndex(({ status }) => status === 'scheduled');
  if (next >= 0) {
    return { matchId: ahead[next].id, skipped: ahead.slice(0, next).map(({ startAt }) => startAt) };
  }
  const last = ahead[0] ?? found(await weeks().orderBy('startAt', 'desc').first());
  return { matchId: last.id, skipped: [], hasEnded: true };
}

/** A side's players in answer order, with nothing about them that a link may not show. */
export async function readLineUp(db, match, link) {
  const { teamId } = link;
  const terms = await db('squads').where({ matchId: match.id, teamId }).first('maxPlayers');
  const rows = (await readSquads(db, match)).filter((row) => row.teamId === teamId);
  const { waiting } = queueOf(rows, terms?.maxPlayers);
  // As in the app, a stand-in does not see the names that a leader added.
  const isOutsiders = rows.some(({ userId, role }) => userId === link.userId && !role);
  const availability = rows.map((row) => {
    const { userId, state, earlierState, turn, standIn } = row;
    const displayName = row.nameOnly && isOutsiders ? null : row.displayName;
    const standing = { hasAccount: !row.nameOnly, waiting: waiting.includes(row), standIn };
    return { userId, teamId, displayName, state, earlierState, turn, ...standing };
  });
  return { lineUp: lineUpOf({ availability }, teamId), maxPlayers: terms?.maxPlayers };
}

/** All that the page behind a link is drawn from. */
export async function openLink(db, token, now) {
  const link = await requireLink(db, token);
  const { matchId, ...series } = await targetOf(db, link, now);
  const row = await fixtures(db).where('matches.id', matchId).first('homeReady', 'awayReady');
  const match = toFixture(found(row));
  if (!teamIdsOf(match).includes(link.teamId)) refuse('not_found');
  const side = await readLineUp(db, match, link);
  const yesCount = side.lineUp.filter(({ state }) => state === 'yes').length;
  return { link, match, now, yesCount, ...side, ...series };
}
