import { whyFrozen } from '#rules/matches.js';
import { toMinor, whyTooFine } from '#rules/money.js';
import { whyNotCap } from '#rules/squads.js';
import { enforce, refuse } from '../../services/refusal.js';
import { playersOf } from '../access/members.js';
import { refreshSide } from './announce.js';
import { lockMatch, pickSide, requireSide } from './lock.js';
import { readQueue, tellingPlaces } from './queue.js';
import { isOnward, seriesOf, weeksInScope } from './weeks.js';

// What one side keeps to itself: its places, its fee, who has paid and the leader's message.

const COLUMNS = ['maxPlayers', 'feeMinor', 'currency', 'message', 'messageBy'];

/** The columns for the fields that were sent, and only those. */
export function squadColumns({ userId }, team, { maxPlayers, fee, currency, message }) {
  enforce(whyNotCap(maxPlayers, team.sport), 'maxPlayers');
  enforce(whyTooFine(fee, currency), 'fee');
  return {
    ...(maxPlayers !== undefined && { maxPlayers }),
    ...(fee !== undefined && { feeMinor: fee && toMinor(fee, currency), currency }),
    ...(message !== undefined && { message, messageBy: userId }),
  };
}

export async function storeSquad({ db }, match, team, source) {
  const given = COLUMNS.filter((column) => source[column] !== undefined);
  if (given.length === 0) return;
  const columns = Object.fromEntries(given.map((column) => [column, source[column]]));
  await db('squads')
    .insert({ matchId: match.id, teamId: team.id, ...columns })
    .onConflict(['matchId', 'teamId'])
    .merge(given);
}

export async function updateSquad(work, matchId, { teamId, scope, ...fields }, config) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader', teamId);
  // A fee is often known only afterwards. Places are like answers, and freeze at kick-off.
  if ('maxPlayers' in fields) enforce(whyFrozen(match, work.now));
  const held = await work.db('squads').where({ matchId, teamId: team.id }).first('currency');
  const currency = held?.currency ?? config.currency;
  const columns = squadColumns(work, team, { ...fields, currency });
  if (Object.keys(columns).length === 0) return;

  if (isOnward(match, scope)) await seriesOf(work, match).update(columns);
  // Furthest first, so that the notice about the nearest is the newest.
  for (const week of (await weeksInScope(work, match, scope)).reverse()) {
    await tellingPlaces(work, week, [team], () => storeSquad(work, week, team, columns));
    await refreshSide(work, week, team);
  }
}

/** A leader ticks who has paid, before or after the match. No money moves. */
export async function setPaid(work, matchId, { userId, paid }) {
  const { match, teams } = await lockMatch(work, matchId);
  const led = requireSide(work, teams, 'leader');
  const theirs = () => work.db('availability').where({ matchId, userId });
  const answer = await theirs().first();
  // The same refusal for the other side's players, whose places and payments are their own affair.
  const team = led.find(({ id }) => id === answer?.teamId) ?? refuse('has_no_place');
  const { placed } = await readQueue(work, match, team);
  if (paid && !placed.some((each) => each.userId === userId)) refuse('has_no_place');
  await theirs().update({ paid });
  work.changed(playersOf(team), 'match', matchId);
}
