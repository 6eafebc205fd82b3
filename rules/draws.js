// Who meets whom. A pairing is `{round, slot, homeEntryId, awayEntryId}`: rounds count from 1, and
// slots from 0 down a round.

export const DRAW_FORMATS = ['league', 'knockout'];
export const MIN_DRAW_SIDES = 2;
export const MAX_DRAW_SIDES = 32;

const upTo = (count) => Array.from({ length: count }, (_, index) => index);

/**
 * The circle method: an odd number of sides turn in a ring, and the one left over meets the side in
 * the middle, or rests if there is none. Each is at home to exactly half of the ring.
 */
function leaguePairings(entryIds) {
  const ringSize = entryIds.length % 2 ? entryIds.length : entryIds.length - 1;
  const middle = entryIds[ringSize];
  const inRing = (place) => entryIds[(place + ringSize) % ringSize];

  return upTo(ringSize).flatMap((turn) => {
    const pairs = upTo((ringSize - 1) / 2).map((step) => {
      const pair = [inRing(turn + step + 1), inRing(turn - step - 1)];
      return step % 2 ? pair : pair.reverse();
    });
    if (middle) pairs.push(turn % 2 ? [middle, inRing(turn)] : [inRing(turn), middle]);
    return pairs.map(([homeEntryId, awayEntryId], slot) => ({
      round: turn + 1,
      slot,
      homeEntryId,
      awayEntryId,
    }));
  });
}

/** Seeds from 0, down a bracket in which the better two of any part meet last. */
function bracketOrder(size) {
  if (size === 1) return [0];
  return bracketOrder(size / 2).flatMap((seed) => [seed, size - 1 - seed]);
}

/** Where the winner of a knockout's pairing goes. After the final there is no such pairing. */
export const nextPlace = ({ round, slot }) => ({
  round: round + 1,
  slot: Math.floor(slot / 2),
  side: slot % 2 ? 'awayEntryId' : 'homeEntryId',
});

export const pairingAt = (pairings, { round, slot }) =>
  pairings.find((pairing) => pairing.round === round && pairing.slot === slot);

/** A knockout's pairings as the places down each round. A bye's place is empty. */
export function bracketOf(pairings) {
  const rounds = pairings.at(-1).round;
  return upTo(rounds).map((played) =>
    upTo(2 ** (rounds - played - 1)).map((slot) =>
      pairingAt(pairings, { round: played + 1, slot }),
    ),
  );
}

/** A side is null until it is known. A bye is no pairing: that side starts in the second round. */
function knockoutPairings(entryIds) {
  const rounds = Math.ceil(Math.log2(entryIds.length));
  const seated = bracketOrder(2 ** rounds).map((seed) => entryIds[seed] ?? null);
  const pairings = upTo(rounds).flatMap((played) =>
    upTo(2 ** (rounds - played - 1)).map((slot) => ({
      round: played + 1,
      slot,
      homeEntryId: played ? null : seated[2 * slot],
      awayEntryId: played ? null : seated[2 * slot + 1],
    })),
  );
  const isBye = ({ round, awayEntryId }) => round === 1 && !awayEntryId;
  for (const bye of pairings.filter(isBye)) {
    const place = nextPlace(bye);
    pairingAt(pairings, place)[place.side] = bye.homeEntryId;
  }
  return pairings.filter((pairing) => !isBye(pairing));
}

/** Every pairing in the order of play. `entryIds` are the seeds, best first. */
export const pairingsOf = (format, entryIds) =>
  format === 'league' ? leaguePairings(entryIds) : knockoutPairings(entryIds);

/** `seeds`, and behind them the rest of `entryIds`, shuffled by `random`. */
export function seedingOf(entryIds, seeds, random) {
  const hat = entryIds.filter((id) => !seeds.includes(id));
  const drawn = upTo(hat.length).flatMap(() => hat.splice(Math.floor(random() * hat.length), 1));
  return [...seeds, ...drawn];
}
