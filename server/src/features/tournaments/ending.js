import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import {
  LIVE_STATUSES,
  isAccepted,
  isListed,
  isLive,
  isRequested,
  whyNotEligible,
  whyNotRemoveEntry,
} from '#rules/entries.js';
import { whyNotChangeTournament } from '#rules/tournaments.js';
import { engineOf } from '../../db/database.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { lockTeam, lockTeams, readTeam } from '../access/members.js';
import { unfinishedTournaments } from '../access/tournaments.js';
import { noticesOf, retractLike } from '../notices/notify.js';
import { audienceOf, tellOfEntry, tournamentChanged } from './audience.js';
import { settleDraw } from './draw/settle.js';
import { lockTournament } from './tournament.js';

const entries = ({ db }, where) => db('tournament_entries').where(where);

/** Who hears that an entry ended, and what. An offer that is taken back unanswered leaves no word. */
function newsOf({ organiserId }, entry, team, status) {
  const squad = isAccepted(entry) ? team.memberIds : [];
  if (status === 'withdrawn') {
    return [isListed(entry) ? [organiserId, ...squad] : [], 'entry_withdrawn'];
  }
  return isRequested(entry) ? [team.leaderIds, 'entry_declined'] : [squad, 'entry_removed'];
}

async function tellEnded(work, tournament, entry, status) {
  const { tournamentId, teamId } = entry;
  const team = await readTeam(work.db, teamId);
  const [userIds, type] = newsOf(tournament, entry, team, status);
  // A finished tournament outlives its organiser's account.
  const readers = work.db('users').whereIn('id', userIds).whereNull('deletedAt');
  await tellOfEntry(work, await readers.pluck('id'), type, entry);
  const news = noticesOf(work).filter((each) => each.tournamentId === tournamentId);
  const newsIds = news.map(({ id }) => id);
  await retractLike(work, (like) => like.where({ tournamentId, teamId }).whereNotIn('id', newsIds));
  work.changed(audienceOf(entry, team), 'tournament', tournamentId);
}

/**
 * The one way that an entry ends, as `withdrawn` or `removed`. Its row stays, for whatever names it.
 * It checks nobody's right to, and needs the locks of the tournament and of the entry's team.
 */
export async function endEntry(work, tournament, entry, status) {
  await entries(work, { id: entry.id }).update({ status, won: false });
  if (entry.teamId) await tellEnded(work, tournament, entry, status);
  await settleDraw(work, tournament.id);
  await tournamentChanged(work, tournament);
}

/**
 * A leader withdraws a team, whatever state the tournament is in, or the organiser removes a side or
 * declines its request. `which` is the entry's `{id}` or `{teamId}`.
 */
export async function withdrawOrRemove(work, tournamentId, which, shown) {
  const tournament = await lockTournament(work, tournamentId);
  const entry = await entries(work, { tournamentId, ...which }).first();
  const teamId = which.teamId ?? found(entry).teamId;
  const isLeader = teamId && (await lockTeam(work, teamId)).leaderIds.includes(work.userId);
  if (!isLeader && tournament.organiserId !== work.userId) refuse('not_organiser');
  // A retry finds its first try already done.
  if (!isLive(entry)) return;
  if (!isLeader) enforce(whyNotChangeTournament(tournament) ?? whyNotRemoveEntry(entry));
  enforce(whyNotAsShown(shown, consequencesOf.endingEntry(entry)));
  await endEntry(work, tournament, entry, isLeader ? 'withdrawn' : 'removed');
}

/** A team's entries that have not ended, in tournaments that are still to finish. */
export const openEntriesOf = (work, teamId) =>
  entries(work, { teamId })
    .whereIn('status', LIVE_STATUSES)
    .whereIn('tournamentId', unfinishedTournaments(work.db, work.today).select('id'));

/** Withdraws a locked team that can no longer play. Finished tournaments keep it. */
export async function withdrawEverywhere(work, teamId) {
  const { db } = work;
  // Against the usual order, since the team is locked already. A deadlock is retried.
  const ids = await openEntriesOf(work, teamId).pluck('tournamentId');
  await engineOf(db).lockRows(db, 'tournaments', ids);
  for (const entry of await openEntriesOf(work, teamId)) {
    const tournament = await db('tournaments').where({ id: entry.tournamentId }).first();
    await endEntry(work, tournament, entry, 'withdrawn');
  }
}

/** For a locked tournament that was over: its teams were free to disband or change sport meanwhile. */
export async function withdrawIneligible(work, tournament) {
  const live = await entries(work, { tournamentId: tournament.id })
    .whereIn('status', LIVE_STATUSES)
    .whereNotNull('teamId');
  const teams = await lockTeams(
    work,
    live.map(({ teamId }) => teamId),
  );
  for (const [index, entry] of live.entries()) {
    if (whyNotEligible(tournament, teams[index]))
      await endEntry(work, tournament, entry, 'withdrawn');
  }
}
