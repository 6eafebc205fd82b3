import { randomUUID } from 'node:crypto';
import { isLive } from '#rules/entries.js';
import { problem } from '#rules/problems.js';
import {
  whyNotCallOff,
  whyNotDates,
  whyNotHoldAt,
  whyNotOrganiseMore,
  whyNotSetWinner,
} from '#rules/tournaments.js';
import { enforce } from '../../services/refusal.js';
import { unfinishedTournaments } from '../access/tournaments.js';
import { findGround, lockOwner, ownedBy } from '../grounds/ground.js';
import { countToday } from '../limits/daily.js';
import { lockOwnAccounts } from '../limits/person.js';
import { placeIdsOf } from '../places/queries.js';
import { tellEntrants, tournamentChanged } from './audience.js';
import { callOffTournament } from './call-off.js';
import { settleDraw } from './draw/settle.js';
import { withdrawIneligible } from './ending.js';
import { entriesOf } from './entry.js';
import { lockOpenTournament, lockOwnTournament } from './tournament.js';

async function requireRoom(work) {
  const unfinished = await unfinishedTournaments(work.db, work.today)
    .whereIn('organiserId', await lockOwnAccounts(work))
    .pluck('id');
  enforce(whyNotOrganiseMore(unfinished.length));
}

/** A tournament at one of its organiser's grounds is in that ground's city, whichever was sent. */
async function cityOf(work, before, after) {
  const { groundId, sport } = after;
  if (!groundId) return after.cityId;
  await work.lock({ grounds: [groundId] });
  const ground = await findGround(work.db, groundId);
  enforce(!ground && problem('unknown_ground'), 'groundId');
  const { cityId } = ownedBy(ground, work.userId);
  // One that was stored without this check can still have its words put right.
  const isNewPairing = groundId !== before.groundId || sport !== before.sport;
  enforce(isNewPairing && whyNotHoldAt(ground, sport), 'groundId');
  return cityId;
}

/** The columns for the fields sent, and for the place that follows from them. */
async function toColumns(work, before, fields) {
  const columns = { ...fields };
  for (const name of ['description', 'entryInfo']) if (fields[name] === null) columns[name] = '';
  const cityId = await cityOf(work, before, { ...before, ...fields });
  return { ...columns, ...(await placeIdsOf(work.db, cityId)) };
}

export async function createTournament(work, fields) {
  const { id: organiserId, cityId } = await lockOwner(work);
  enforce(whyNotDates(fields), 'endDate');
  const columns = await toColumns(
    work,
    { cityId },
    { description: null, entryInfo: null, ...fields },
  );
  if (fields.endDate >= work.today) await requireRoom(work);
  await countToday(work, 'tournaments');
  const id = randomUUID();
  await work.db('tournaments').insert({ ...columns, id, organiserId, createdAt: work.now });
  work.changed([organiserId], 'tournament', id);
  return id;
}

export async function cancelTournament(work, id, reason) {
  const tournament = await lockOwnTournament(work, id);
  // A retry finds its first try already done.
  if (tournament.cancelledAt) return;
  enforce(whyNotCallOff(tournament, work.today));
  await callOffTournament(work, id, reason);
}

async function checkAgainstEntries(work, before, after) {
  const entries = await entriesOf(work.db, before.id);
  const hasWinner = entries.some(({ won }) => won);
  enforce(hasWinner && whyNotSetWinner(after, work.today) && problem('winner_is_set'), 'endDate');
  const hasTeams = entries.some((entry) => entry.teamId && isLive(entry));
  enforce(hasTeams && after.sport !== before.sport && problem('teams_entered'), 'sport');
}

export async function updateTournament(work, id, changes) {
  const before = await lockOpenTournament(work, id);
  const after = { ...before, ...changes };
  const { startDate, endDate } = after;
  // One that is already longer than a year can still have its words put right.
  const hasNewDates = startDate !== before.startDate || endDate !== before.endDate;
  enforce(hasNewDates && whyNotDates(after), 'endDate');
  await checkAgainstEntries(work, before, after);
  const [wasOver, isOver] = [before.endDate < work.today, endDate < work.today];
  const reopens = wasOver && !isOver;
  if (reopens) await withdrawIneligible(work, after);
  const columns = await toColumns(work, before, changes);
  if (reopens) await requireRoom(work);
  await work.db('tournaments').where({ id }).update(columns);
  // Correcting the record of one that was played changes nobody's plans.
  if (hasNewDates && !(wasOver && isOver)) {
    const details = { startDate, endDate };
    await tellEntrants(work, id, { type: 'tournament_moved', topic: `dates ${id}`, details });
  }
  await settleDraw(work, id);
  await tournamentChanged(work, before);
}
