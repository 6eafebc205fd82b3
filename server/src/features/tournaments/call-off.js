import { LISTED_STATUSES } from '#rules/entries.js';
import { retractLike } from '../notices/notify.js';
import { tellEntrants, tournamentChanged } from './audience.js';
import { settleDraw } from './draw/settle.js';

const topicOf = (id) => `called off ${id}`;
const OUTDATED = [
  'tournament_entered',
  'tournament_moved',
  'entry_requested',
  'entry_confirmed',
  'tournament_drawn',
  'tournament_redrawn',
];

/**
 * Calls a tournament off and tells its teams, once however often it is asked. It checks
 * nobody's right to. `reason` is null where the organiser gave none, as when their account goes.
 */
export async function callOffTournament(work, id, reason = null) {
  const { db } = work;
  const [tournament] = await db('tournaments')
    .where({ id, cancelledAt: null })
    .update({ cancelledAt: work.now, cancelReason: reason }, ['id', 'organiserId']);
  if (!tournament) return;
  await retractLike(work, (like) => like.where({ tournamentId: id }).whereIn('type', OUTDATED));
  await settleDraw(work, id);
  await tellEntrants(work, id, { type: 'tournament_cancelled', topic: topicOf(id) });
  await tournamentChanged(work, tournament);
}

export async function reinstateTournament(work, id) {
  const [tournament] = await work
    .db('tournaments')
    .where({ id })
    .update({ cancelledAt: null }, ['id', 'organiserId']);
  const notice = { type: 'tournament_reinstated', topic: topicOf(id) };
  await tellEntrants(work, id, notice, LISTED_STATUSES);
  await settleDraw(work, id);
  await tournamentChanged(work, tournament);
}
