import { fromMinor, toMinor } from './money.js';
import { problem } from './problems.js';
import { MINIMUM_PLAYERS } from './sports.js';
import { DAY, plus } from './time.js';

// Who has a place is never stored. Each answer has a `turn`, and a side's first yeses have them.

/** After a new time, an earlier yes that is confirmed within this keeps its turn. */
export const CONFIRM_WITHIN = DAY;

export const whyNotCap = (maxPlayers, sport) =>
  maxPlayers && maxPlayers < MINIMUM_PLAYERS[sport]
    ? problem('too_few_places', { minimum: MINIMUM_PLAYERS[sport] })
    : null;

export const placesTaken = (yesCount, maxPlayers) => Math.min(yesCount, maxPlayers ?? yesCount);

/** Whether a yes has to wait, with this many before it. */
export const waitsBehind = (yesesBefore, maxPlayers) => yesesBefore >= (maxPlayers ?? Infinity);

/** One side's yeses in the order that they were given, as those `placed` and those `waiting`. */
export function queueOf(answers, maxPlayers) {
  const yeses = answers.filter(({ state }) => state === 'yes').sort((a, b) => a.turn - b.turn);
  const taken = placesTaken(yeses.length, maxPlayers);
  return { placed: yeses.slice(0, taken), waiting: yeses.slice(taken) };
}

/** Who loses a place, and who gains one, when a side's cap goes `from` one number `to` another. */
export function movedByCap(answers, from, to) {
  const [before, after] = [queueOf(answers, from).placed, queueOf(answers, to).placed];
  return { losing: before.slice(after.length), gaining: after.slice(before.length) };
}

/** Whether answering `state` again leaves someone where they were in their side's order. */
export function keepsTurn(before, { teamId, state }, { movedAt }, now) {
  if (before?.teamId !== teamId) return false;
  if (before.state) return before.state === state;
  return before.earlierState === state && now <= plus(movedAt, CONFIRM_WITHIN);
}

/** What each player with a place pays, rounded up so that the fee is covered. Null if nobody does. */
export function shareOf({ fee, currency, maxPlayers }, yesCount) {
  const payers = placesTaken(yesCount, maxPlayers);
  if (!fee || payers === 0) return null;
  return fromMinor(Math.ceil(toMinor(fee, currency) / payers), currency);
}
