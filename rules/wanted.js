import { MAX_WAITING_OFFERS } from './limits.js';
import { whyFrozen } from './matches.js';
import { problem } from './problems.js';
import { hasOpponent } from './sides.js';
import { MINIMUM_PLAYERS } from './sports.js';
import { shareOf } from './squads.js';

// A side posts that it needs an opponent or players, and outsiders offer their team or themselves.

export const WANTED_KINDS = ['opponent', 'players'];

export function whyNotWantOpponent(match, now) {
  if (match.tournamentId) return problem('opponent_is_drawn');
  return whyFrozen(match, now) ?? (hasOpponent(match) ? problem('has_opponent') : null);
}

/** How many more yeses a side has places for. */
export const freePlaces = ({ yesCount, maxPlayers }) =>
  Math.max((maxPlayers ?? Infinity) - yesCount, 0);

export const shortfallOf = (sport, yesCount) => Math.max(MINIMUM_PLAYERS[sport] - yesCount, 0);

/** `side` is its `yesCount` and `maxPlayers`. */
export function whyNotWantPlayers(players, side) {
  const free = freePlaces(side);
  if (players <= free) return null;
  return free === 0 ? problem('no_free_places') : problem('too_many_wanted', { max: free });
}

/** What a player would pay once the post is filled, and the side has enough to play. */
export const expectedShare = (squad, { sport, yesCount, players }) =>
  shareOf(squad, Math.max(yesCount + players, MINIMUM_PLAYERS[sport]));

/** Whether an offer keeps its sender from making another to the same post. */
export const barsAnother = ({ status }) => status === 'waiting' || status === 'declined';

/** A no is final for that post, so that nobody has to give it twice. */
export function whyNotOffer({ wasDeclined, waitingCount }) {
  if (wasDeclined) return problem('offer_declined');
  return waitingCount >= MAX_WAITING_OFFERS
    ? problem('too_many_offers', { max: MAX_WAITING_OFFERS })
    : null;
}

/** An offer is `waiting`, and then accepted, declined, withdrawn or closed. */
export const whyOfferEnded = ({ status }) =>
  status === 'waiting' ? null : problem(`offer_${status}`);
