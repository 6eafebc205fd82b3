import { isLeader, roleOf, whyNotLead } from '#rules/roster.js';
import { prepared } from '../../db/prepared.js';
import { enforce, found } from '../../services/refusal.js';

const teamById = prepared((db, { id }) => db('teams').where({ id }));
const memberRows = (db) =>
  db('memberships')
    .join('users', 'users.id', 'userId')
    .where({ status: 'active' })
    .orderBy(['joinedAt', 'userId'])
    .select('userId', 'memberships.role', 'nameOnly', 'displayName');
const activeMembers = prepared((db, { teamId }) => memberRows(db).where({ teamId }));

/**
 * A team with its active `members`, longest-serving first. `memberIds` and `leaderIds` are those who
 * can act and be told things, so they leave out players who are only a name.
 */
export async function readTeam(db, teamId) {
  const team = found((await teamById(db, { id: teamId }))[0]);
  return withMembers(team, await activeMembers(db, { teamId }));
}

/** Rows of `teams` as `readTeam` gives them, in one statement. */
export async function withRosters(db, teams) {
  const ids = teams.map(({ id }) => id);
  const rows = await memberRows(db).whereIn('teamId', ids).select('teamId');
  const rowsOf = ({ id }) => rows.filter(({ teamId }) => teamId === id);
  return teams.map((team) => withMembers(team, rowsOf(team)));
}

function withMembers(team, rows) {
  const members = rows.map(({ nameOnly, teamId, ...member }) => ({
    ...member,
    hasAccount: !nameOnly,
  }));
  const idsWhere = (test) => members.filter(test).map((member) => member.userId);
  return {
    ...team,
    members,
    memberIds: idsWhere(({ hasAccount }) => hasAccount),
    leaderIds: idsWhere(({ role }) => isLeader(role)),
  };
}

/** Locks teams and reads them. Whatever touches a roster, answer, ready or challenge starts here. */
export async function lockTeams(work, teamIds) {
  await work.lock({ teams: teamIds });
  const teams = [];
  for (const teamId of teamIds) teams.push(await readTeam(work.db, teamId));
  return teams;
}

export const lockTeam = async (work, teamId) => (await lockTeams(work, [teamId]))[0];

export const requireLeader = (team, userId) => enforce(whyNotLead(roleOf(team.members, userId)));

/** A team's members and, if it was read as one side of a match, its stand-ins for that match. */
export const playersOf = ({ memberIds, standInIds = [] }) => [...memberIds, ...standInIds];

export const everyoneIn = (teams) => teams.flatMap(playersOf);

/** A subquery for the ids of the teams that a user is in. */
export const teamIdsOfUser = (db, userId) =>
  db('memberships').where({ userId, status: 'active' }).select('teamId');

/** One key for a team or a pair, in either order. A pair's challenges and conversation join on it. */
export const keyOfTeams = (teamIds) => teamIds.toSorted().join();
