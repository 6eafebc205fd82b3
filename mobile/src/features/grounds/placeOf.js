/** Where a match or a challenge is played: its listed ground, its own words, or null. Old ones may have both. */
export const placeOf = ({ groundName, locationText }) =>
  [groundName, locationText].filter(Boolean).join(', ') || null;
