import { randomUUID } from 'node:crypto';
import { problem } from '#rules/problems.js';
import {
  whyNotCallOff,
  whyNotChangeTournament,
  whyNotDates,
  whyNotEnter,
  whyNotOrganiseMore,
  whyNotSetWinner,
} from '#rules/tournaments.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { readTeam } from '../access/members.js';
import { findGround, lockOwner, ownedBy } from '../grounds/ground.js';
import { countToday } from '../limits/daily.js';
import { lockOwnAccounts } from '../limits/person.js';
import { notify, retract } from '../notices/notify.js';
import { teamIdIn } from '../rosters/look-up.js';
import { callOffTournament } from './call-off.js';

const placeOf = ({ provinceId, districtId, cityId }) => ({ provinceId, districtId, cityId });
const entries = ({ db }, tournamentId) => db('tournament_teams').where({ tournamentId });

async function requireRoom(work, today) {
  const unfinished = await work
    .db('tournaments')
    .whereIn('organiserId', await lockOwnAccounts(work))
    .where('endDate', '>=', today)
    .whereNull('cancelledAt')
    .pluck('id');
  enforce(whyNotOrganiseMore(unfinished.length));
}

/** The columns for the fields sent. A tournament at one of its organiser's grounds is in that place. */
async function toColumns(work, fields) {
  const columns = { ...fields };
  for (const name of ['description', 'entryInfo']) if (fields[name] === null) columns[name] = '';
  if (!fields.groundId) return columns;
  const ground = await findGround(work.db, fields.groundId);
  enforce(!ground && problem('unknown_ground'), 'groundId');
  return { ...columns, ...placeOf(ownedBy(ground, work.userId)) };
}

export async function createTournament(work, fields, today) {
  const organiser = await lockOwner(work);
  enforce(whyNotDates(fields), 'endDate');
  if (fields.endDate >= today) await requireRoom(work, today);
  await countToday(work, 'tournaments');
  const id = randomUUID();
  const columns = await toColumns(work, { description: null, entryInfo: null, ...fields });
  const made = { id, organiserId: organiser.id, createdAt: work.now };
  await work.db('tournaments').insert({ ...placeOf(organiser), ...columns, ...made });
  work.changed([work.userId], 'tournament', id);
  return id;
}

/** Only its organiser changes a tournament, so their lock is its lock. */
async function lockOwnTournament(work, id) {
  await work.lock({ users: [work.userId] });
  const tournament = found(await work.db('tournaments').where({ id }).first());
  if (tournament.organiserId !== work.userId) refuse('not_organiser');
  work.changed([work.userId], 'tournament', id);
  return tournament;
}

async function lockOpenTournament(work, id) {
  const tournament = await lockOwnTournament(work, id);
  enforce(whyNotChangeTournament(tournament));
  return tournament;
}

export async function cancelTournament(work, id, reason, today) {
  const tournament = await lockOwnTournament(work, id);
  // A retry finds its first try already done.
  if (tournament.cancelledAt) return;
  enforce(whyNotCallOff(tournament, today));
  await callOffTournament(work, id, reason);
}

export async function updateTournament(work, id, changes, today) {
  const before = await lockOpenTournament(work, id);
  const after = { ...before, ...changes };
  // One that is already longer than a year can still have its words put right.
  const hasNewDates = after.startDate !== before.startDate || after.endDate !== before.endDate;
  enforce(hasNewDates && whyNotDates(after), 'endDate');
  if (before.endDate < today && after.endDate >= today) await requireRoom(work, today);
  enforce(
    before.winnerTeamId && whyNotSetWinner(after, today) && problem('winner_is_set'),
    'endDate',
  );
  const isSportFixed = after.sport !== before.sport && (await entries(work, id).first());
  enforce(isSportFixed && problem('teams_entered'), 'sport');
  if (Object.keys(changes).length === 0) return;
  await work
    .db('tournaments')
    .where({ id })
    .update(await toColumns(work, changes));
}

/** Lists a team. False if it was listed already. */
async function enter(work, tournament, team, field) {
  const teamIds = await entries(work, tournament.id).pluck('teamId');
  if (teamIds.includes(team.id)) return false;
  enforce(whyNotEnter({ tournament, team, teamCount: teamIds.length }), field);
  await work.db('tournament_teams').insert({ tournamentId: tournament.id, teamId: team.id });
  return true;
}

const tell = (work, userIds, type, tournamentId, teamId) =>
  notify(work, userIds, { type, tournamentId, teamId, topic: `${type} ${tournamentId}` });

export async function addTeam(work, id, username) {
  const tournament = await lockOpenTournament(work, id);
  const team = await readTeam(work.db, await teamIdIn(work.db, username));
  if (await enter(work, tournament, team, 'username')) {
    await countToday(work, 'entries', team.id);
    await tell(work, team.leaderIds, 'tournament_entered', id, team.id);
  }
}

export async function removeTeam(work, id, teamId) {
  const tournament = await lockOpenTournament(work, id);
  if (tournament.winnerTeamId === teamId) refuse('winner_stays');
  if ((await entries(work, id).where({ teamId }).delete()) === 0) return;
  work.changed((await readTeam(work.db, teamId)).memberIds, 'tournament', id);
}

export async function setWinner(work, id, teamId, today) {
  const tournament = await lockOpenTournament(work, id);
  enforce(whyNotSetWinner(tournament, today));
  if (tournament.winnerTeamId === teamId) return;
  const team = await readTeam(work.db, teamId);
  await enter(work, tournament, team, 'teamId');
  await countToday(work, 'entries', teamId);
  await work.db('tournaments').where({ id }).update({ winnerTeamId: teamId });
  await retract(work, `tournament_won ${id}`);
  await tell(work, team.memberIds, 'tournament_won', id, teamId);
}
