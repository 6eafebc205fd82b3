import {
  isAccepted,
  isListed,
  isRequested,
  whyNotAddAgain,
  whyNotApprove,
  whyNotAskToEnter,
  whyNotEligible,
  whyNotListMore,
} from '#rules/entries.js';
import { isSameName } from '#rules/names.js';
import { problem } from '#rules/problems.js';
import { whyNotChangeTournament } from '#rules/tournaments.js';
import { enforce, found } from '../../services/refusal.js';
import { requireNotBlocked } from '../access/blocks.js';
import { lockTeam, requireLeader } from '../access/members.js';
import { teamIdIn } from '../access/pasted-team.js';
import { countToday } from '../limits/daily.js';
import { tellOfEntry, tournamentChanged } from './audience.js';
import { settleDraw } from './draw/settle.js';
import { entriesOf, storeStatus } from './entry.js';
import { lockOpenTournament, lockTournament } from './tournament.js';

/** Locks a team, and gives it with the locked tournament's `entries` and its own `entry`. */
async function lockEntrant(work, tournament, teamId) {
  const team = await lockTeam(work, teamId);
  const entries = await entriesOf(work.db, tournament.id);
  const stored = entries.find((each) => each.teamId === teamId);
  return { tournament, team, entries, entry: stored ?? { tournamentId: tournament.id, teamId } };
}

/** A side that is in the draw takes up its fixtures, whether it accepts late or comes back. */
async function storeListed(work, side, status) {
  const entry = await storeStatus(work, side, status);
  if (entry.seed) await settleDraw(work, entry.tournamentId);
  return entry;
}

/** The organiser and a leader have now both said yes. */
async function confirm(work, { tournament, team, entries, entry }, field) {
  enforce(whyNotEligible(tournament, team), field);
  enforce(!isListed(entry) && whyNotListMore(entries), field);
  await countToday(work, 'entries', team.id);
  const accepted = await storeListed(work, entry, 'accepted');
  await tellOfEntry(work, team.memberIds, 'entry_confirmed', accepted);
  if (!team.memberIds.includes(tournament.organiserId)) {
    await tellOfEntry(work, [tournament.organiserId], 'entry_accepted', accepted);
  }
  return accepted;
}

async function invite(work, { tournament, team, entries, entry }, field) {
  enforce(whyNotEligible(tournament, team), field);
  enforce(whyNotAddAgain(entry) ?? whyNotListMore(entries), field);
  await requireNotBlocked(work, team.leaderIds);
  await countToday(work, 'entries', team.id);
  const added = await storeListed(work, entry, 'added');
  await tellOfEntry(work, team.leaderIds, 'tournament_entered', added);
  return added;
}

async function ask(work, { tournament, team, entries, entry }) {
  enforce(whyNotEligible(tournament, team), 'teamId');
  enforce(whyNotAskToEnter({ tournament, entries, today: work.today }));
  await requireNotBlocked(work, [tournament.organiserId]);
  await countToday(work, 'entry_requests', tournament.id);
  const requested = await storeStatus(work, entry, 'requested');
  await tellOfEntry(work, [tournament.organiserId], 'entry_requested', requested);
}

/** Lists a team for the organiser, unless it is listed, and gives its entry. Refusals go to `field`. */
export async function listTeam(work, tournament, teamId, field) {
  const entrant = await lockEntrant(work, tournament, teamId);
  const { team, entry } = entrant;
  if (isListed(entry)) return entry;
  const leaderAgrees = isRequested(entry) || team.leaderIds.includes(work.userId);
  return (leaderAgrees ? confirm : invite)(work, entrant, field);
}

/** As `listTeam`, for a side that is not on the app. */
export async function listName(work, { id: tournamentId }, name) {
  const entries = await entriesOf(work.db, tournamentId);
  const namesakes = entries.filter((each) => isListed(each) && isSameName(each.name, name));
  const listed = namesakes.find(({ teamId }) => !teamId);
  if (listed) return listed;
  enforce(namesakes.length > 0 && problem('name_entered'), 'name');
  enforce(whyNotListMore(entries), 'name');
  await countToday(work, 'named_entries');
  const drawn = entries.find((each) => each.seed && !each.teamId && isSameName(each.name, name));
  return storeListed(work, drawn ?? { tournamentId, name }, 'added');
}

export async function addSide(work, id, { username, name }) {
  const tournament = await lockOpenTournament(work, id);
  if (username) await listTeam(work, tournament, await teamIdIn(work.db, username), 'username');
  else await listName(work, tournament, name);
  await tournamentChanged(work, tournament);
}

/** A leader accepts the organiser's invitation, or else asks to enter. */
export async function enterTeam(work, id, teamId) {
  const tournament = await lockTournament(work, id);
  const entrant = await lockEntrant(work, tournament, teamId);
  const { team, entry } = entrant;
  requireLeader(team, work.userId);
  enforce(whyNotChangeTournament(tournament));
  if (isAccepted(entry)) return;
  const organiserAgrees = isListed(entry) || tournament.organiserId === work.userId;
  if (organiserAgrees) await confirm(work, entrant, 'teamId');
  else if (!isRequested(entry)) await ask(work, entrant);
  await tournamentChanged(work, tournament);
}

export async function approveEntry(work, id, entryId) {
  const tournament = await lockOpenTournament(work, id);
  const asked = await work
    .db('tournament_entries')
    .where({ id: entryId, tournamentId: id })
    .first();
  const entrant = await lockEntrant(work, tournament, found(asked?.teamId));
  if (isAccepted(entrant.entry)) return;
  enforce(whyNotApprove(entrant.entry));
  await confirm(work, entrant);
  await tournamentChanged(work, tournament);
}
