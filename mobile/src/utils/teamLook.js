import { teamColors } from '../theme/tokens';

const HASH_PRIME = 65521;

/** It follows from the username, which a team has even before it is saved. */
export function colorsOf({ username }) {
  const hash = Array.from(username).reduce(
    (sum, char) => (sum * 31 + char.codePointAt(0)) % HASH_PRIME,
    0,
  );
  return teamColors[hash % teamColors.length];
}

/** The first letter or digit of each of the first two words. Empty if the name has none. */
export const initialsOf = ({ name }) =>
  name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
