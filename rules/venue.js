// Where a match is played: a listed ground, a typed place or neither, and the booking that holds it.

/**
 * The place that `input` asks for, starting from `current`. A new place replaces the whole of the
 * old one. Of a ground and a typed place sent together, the ground stands unless only the text is new.
 */
export function placeAfter(current, input) {
  const isNamed = Boolean(input.groundId || input.locationText);
  const { groundId = null, locationText = null } = isNamed ? input : { ...current, ...input };
  // Version 0.1.0 stored both, as for a court's number. Such a place stays whole until it is changed.
  const isSame = groundId === current.groundId && locationText === current.locationText;
  if (isSame) return { groundId, locationText };
  const isRetyped = locationText && locationText !== current.locationText;
  return groundId && !(isRetyped && groundId === current.groundId)
    ? { groundId, locationText: null }
    : { groundId: null, locationText };
}

export const hasNoPlace = ({ groundId, locationText }) => !groundId && !locationText;

/** Whether a slot could be a match's booking: it covers kick-off, at its ground if it has a place. */
export const suitsMatch = (slot, match) =>
  slot.startAt <= match.startAt &&
  match.startAt < slot.endAt &&
  (slot.groundId === match.groundId || (hasNoPlace(match) && !match.tournamentId));
