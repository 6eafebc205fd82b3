import { fairPlayScore } from '#rules/matches.js';
import { isLeader } from '#rules/roster.js';
import { mapPage, pageOf } from '../../db/paging.js';
import { prepared } from '../../db/prepared.js';
import { pageNearby } from '../discover/nearby.js';

const CURRENT = ['active', 'requested'];

/** A user's teams and pending requests together. */
export async function countTeamsOf(db, userId) {
  const current = db('memberships').where({ userId }).whereIn('status', CURRENT);
  return (await current.count({ count: '*' }).first()).count;
}

/** Teams with their size, their waiting requests and this user's place in each. */
export function teamCards(db, userId) {
  const count = (status) =>
    db('memberships as each')
      .where({ 'each.teamId': db.ref('teams.id'), 'each.status': status })
      .count();
  return db('teams')
    .leftJoin('memberships as mine', (on) =>
      on.on('mine.teamId', 'teams.id').onVal('mine.userId', userId),
    )
    .select('teams.*', 'mine.role as myRole', 'mine.status as myStatus')
    .select(count('active').as('memberCount'), count('requested').as('requestCount'));
}

/** `viewer.status` is active, requested or null. Only a member has a role. */
export const viewerOf = (status, role) => ({
  status: CURRENT.includes(status) ? status : null,
  role: status === 'active' ? role : null,
});

export function toTeamCard({ requestCount, ...row }) {
  const viewer = viewerOf(row.myStatus, row.myRole);
  const card = { ...row, viewer, fairPlayScore: fairPlayScore(row) };
  return isLeader(viewer.role) ? { ...card, requestCount } : card;
}

export function matchingTeams(query, { sport, skill }) {
  query.whereNull('teams.archivedAt').whereNull('teams.hiddenAt');
  if (sport) query.where('teams.sport', sport);
  return skill ? query.where('teams.skill', skill) : query;
}

/** The user's own teams, or Discover's. */
export async function listTeams(db, userId, filters) {
  const select = () => teamCards(db, userId);
  if (filters.mine !== 'true') {
    const source = { table: 'teams', select, matching: (query) => matchingTeams(query, filters) };
    return mapPage(await pageNearby(db, userId, source, filters), toTeamCard);
  }
  const mine = select().where({ 'mine.userId': userId, 'mine.status': 'active' });
  const keys = { 'teams.nameKey': 'text', 'teams.id': 'id' };
  return mapPage(await pageOf(mine, filters, keys, 'asc'), toTeamCard);
}

const requestedTeams = prepared((db, { userId }) =>
  teamCards(db, userId)
    .where({ 'mine.userId': userId, 'mine.status': 'requested' })
    .select('mine.requestedAt')
    .orderBy('mine.requestedAt', 'desc'),
);

export const listRequestedTeams = async (db, userId) =>
  (await requestedTeams(db, { userId })).map(toTeamCard);
