import { isListed, whyNotAddAgain } from '#rules/entries.js';
import { problem } from '#rules/problems.js';
import { whyNotSetWinner } from '#rules/tournaments.js';
import { enforce } from '../../services/refusal.js';
import { withoutBlockers } from '../access/blocks.js';
import { readTeam } from '../access/members.js';
import { countToday } from '../limits/daily.js';
import { notify, retract } from '../notices/notify.js';
import { audienceOf, tournamentChanged } from './audience.js';
import { listName, listTeam } from './entering.js';
import { entriesOf } from './entry.js';
import { lockOpenTournament } from './tournament.js';

async function listedEntry(work, tournament, { entryId, teamId, name }) {
  if (!entryId) {
    return teamId ? listTeam(work, tournament, teamId, 'teamId') : listName(work, tournament, name);
  }
  const entry = (await entriesOf(work.db, tournament.id)).find(({ id }) => id === entryId);
  enforce(!isListed(entry) && (whyNotAddAgain(entry) ?? problem('not_entered')), 'entryId');
  return entry;
}

/** Names the winner by its `entryId`, or by a `teamId` or `name`, which is listed if it was not. */
export async function setWinner(work, tournamentId, side) {
  const { db } = work;
  const tournament = await lockOpenTournament(work, tournamentId);
  enforce(whyNotSetWinner(tournament, work.today));
  const entry = await listedEntry(work, tournament, side);
  if (entry.won) return;
  await db('tournament_entries').where({ tournamentId, won: true }).update({ won: false });
  await db('tournament_entries').where({ id: entry.id }).update({ won: true });

  const { teamId } = entry;
  const topic = `tournament_won ${tournamentId}`;
  await retract(work, topic);
  if (teamId) {
    await countToday(work, 'entries', teamId);
    const userIds = await withoutBlockers(work, audienceOf(entry, await readTeam(db, teamId)));
    await notify(work, userIds, { type: 'tournament_won', tournamentId, teamId, topic });
  }
  await tournamentChanged(work, tournament);
}
