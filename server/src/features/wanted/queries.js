import { fromMinor } from '#rules/money.js';
import { LEADER_ROLES, isLeader } from '#rules/roster.js';
import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { expectedShare, freePlaces } from '#rules/wanted.js';
import { pageOf } from '../../db/paging.js';
import { joinBadge, readBadge } from '../access/badges.js';
import { blockedBy } from '../access/blocks.js';
import { shownName } from '../access/hidden.js';
import { teamIdsOfUser } from '../access/members.js';
import { placeInScope } from '../discover/nearby.js';
import { blocksOn, flagOf, isOpen, isOutside, posts, sideYesCount } from './open.js';
import { offerRows, statusOf, withStanding } from './store.js';

/** A post is where its match is: at the ground, or else with the home team. */
const placeColumn = (db, column) =>
  db.raw(
    'coalesce(??, ??, ??)',
    ['grounds', 'host', 'team'].map((table) => `${table}.${column}`),
  );

// Anyone may read these, so the typed place is never among them.
function cards(db, userId, now) {
  const role = db('memberships')
    .where({ teamId: db.ref('post.teamId'), userId, status: 'active' })
    .select('role');
  const isSilenced = (either) =>
    either.whereNotNull('writer.suspendedAt').orWhereIn('post.noteBy', blockedBy(db, userId));
  return joinBadge(posts(db), 'team', 'post.teamId')
    .leftJoin('accounts as writer', 'writer.id', 'post.noteBy')
    .leftJoin('teams as host', 'host.id', 'matches.homeTeamId')
    .leftJoin('grounds', 'grounds.id', 'matches.groundId')
    .leftJoin('places as city', 'city.id', placeColumn(db, 'cityId'))
    .select('post.*', 'team.skill', 'matches.sport', 'matches.startAt', 'matches.groundId')
    .select('squads.maxPlayers', 'squads.feeMinor', 'squads.currency')
    .select({
      groundName: shownName(db, 'ground', 'grounds'),
      cityId: 'city.id',
      cityName: 'city.name',
      yesCount: sideYesCount(db),
      isOpen: flagOf(db, isOpen(db, now)),
      isOutsider: flagOf(db, isOutside(db, userId)),
      isSilenced: flagOf(db, isSilenced),
      role,
    });
}

function playersWanted(row) {
  const { sport, yesCount, maxPlayers, feeMinor, currency } = row;
  const players = row.isOpen ? Math.min(row.places, freePlaces(row)) : 0;
  const fee = row.isOpen && feeMinor ? fromMinor(feeMinor, currency) : null;
  const share = expectedShare({ fee, currency, maxPlayers }, { sport, yesCount, players });
  return { players, share, currency: share && currency };
}

// A fee is split within one side, so an opponent has no share in it.
const NO_PLAYERS = { players: null, share: null, currency: null };

const toPost = (row) => ({
  ...row,
  ...(row.kind === 'players' ? playersWanted(row) : NO_PLAYERS),
  team: readBadge(row, 'team', row.teamId),
  note: row.isOpen && !row.isSilenced ? row.note : null,
  open: Boolean(row.isOpen),
  inMatch: !row.isOutsider,
  leads: isLeader(row.role),
});

async function offersTo(db, rows, now, narrow) {
  if (rows.length === 0) return [];
  const query = withStanding(db, now, offerRows(db))
    .join('users', 'users.id', 'offers.userId')
    .whereIn(
      'postId',
      rows.map(({ id }) => id),
    )
    .where(narrow)
    .orderBy(['offers.createdAt', 'offers.id'])
    .select('users.username', 'users.displayName', 'users.avatarUrl')
    .select({ skill: db.raw('coalesce(offered.skill, users.skill)') });
  return (await joinBadge(query, 'offered', 'offers.teamId', 'leftJoin')).map((row) => ({
    ...row,
    status: statusOf(row),
    team: row.teamId && readBadge(row, 'offered', row.teamId),
  }));
}

/** Posts, each with the offers that the user made or that a team they lead made. */
async function withMyOffers(db, rows, userId, now) {
  const led = teamIdsOfUser(db, userId).whereIn('role', LEADER_ROLES);
  const mine = await offersTo(db, rows, now, (either) =>
    either
      .where({ 'offers.userId': userId, 'offers.teamId': null })
      .orWhereIn('offers.teamId', led),
  );
  return rows.map((row) => ({
    ...toPost(row),
    myOffers: mine.filter(({ postId }) => postId === row.id),
  }));
}

/** The board: open posts nearby, soonest first. Here `cityOrder` only says which cities. */
export async function listWanted(db, userId, filters, now) {
  const { kind, sport, skill, cityOrder } = filters;
  const query = cards(db, userId, now).where(isOpen(db, now)).whereNotExists(blocksOn(db, userId));
  if (kind) query.where('post.kind', kind);
  if (sport) query.where('matches.sport', sport);
  if (skill) query.where('team.skill', skill);
  if (cityOrder) query.whereIn('city.id', cityOrder.split(',').map(Number));
  const isUnbounded = cityOrder || filters.anywhere === 'true';
  const place = isUnbounded ? {} : await placeInScope(db, userId, filters);
  for (const column of PLACE_FILTERS.filter((each) => place[each])) {
    query.where(placeColumn(db, column), place[column]);
  }
  const keys = { 'matches.startAt': 'instant', 'post.id': 'id' };
  const { items, nextCursor } = await pageOf(query, filters, keys, 'asc');
  return { items: await withMyOffers(db, items, userId, now), nextCursor };
}

/**
 * A match's open posts, and the closed ones that the user offered to. A post's leaders also get the
 * `offers` that wait for them. A match with neither looks like one that does not exist.
 */
export async function postsOfMatch(db, matchId, userId, now) {
  const rows = await cards(db, userId, now)
    .where('post.matchId', matchId)
    .orderBy(['post.kind', 'post.createdAt', 'post.id']);
  const led = rows.filter(({ role }) => isLeader(role));
  const received = await offersTo(db, led, now, { 'offers.status': 'waiting' });
  return (await withMyOffers(db, rows, userId, now))
    .filter(({ open, myOffers }) => open || myOffers.length > 0)
    .map((post) => ({
      ...post,
      offers: received.filter(({ postId, status }) => postId === post.id && status === 'waiting'),
    }));
}

/** All that someone outside a match is told of it when they withdraw. */
export const matchInBrief = (db, id) =>
  db('matches').where({ id }).first('id', 'homeTeamId', 'awayTeamId', 'sport', 'startAt', 'status');
