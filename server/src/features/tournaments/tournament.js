import { whyNotChangeTournament } from '#rules/tournaments.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { unlessHidden } from '../access/hidden.js';
import { drawnTeamIds } from './draw/state.js';

/** Whatever touches a tournament or its entries starts here. */
export async function lockTournament(work, id) {
  await work.lock({ users: [work.userId], tournaments: [id] });
  const tournament = found(await work.db('tournaments').where({ id }).first());
  // Any change may reach its fixtures' matches, so their teams are locked together, in order.
  if (tournament.format) await work.lock({ teams: drawnTeamIds(work.db, id) });
  return unlessHidden(tournament, tournament.organiserId === work.userId);
}

export async function lockOwnTournament(work, id) {
  const tournament = await lockTournament(work, id);
  return tournament.organiserId === work.userId ? tournament : refuse('not_organiser');
}

/** The organiser's own tournament, unless it was called off. */
export async function lockOpenTournament(work, id) {
  const tournament = await lockOwnTournament(work, id);
  enforce(whyNotChangeTournament(tournament));
  return tournament;
}
