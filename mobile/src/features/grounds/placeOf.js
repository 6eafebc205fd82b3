/** Where a match or a challenge is played: its listed ground, its own words, both, or null. */
export const placeOf = ({ groundName, locationText }) =>
  [groundName, locationText].filter(Boolean).join(', ') || null;
