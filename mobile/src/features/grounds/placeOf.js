/** Where a match or a challenge is played: its listed ground, its own words, or null. Old ones may have both. */
export const placeOf = ({ groundName, locationText, cityName }) =>
  [groundName, locationText].filter(Boolean).join(', ') || cityName || null;
