// The app and the share page draw a team alike.

/** A team with no pictures wears one of these: `bright` initials and motif on a `deep` ground. */
const TEAM_COLORS = [
  { bright: '#FF9B8A', deep: '#4A1712' },
  { bright: '#FFB866', deep: '#5C2606' },
  { bright: '#C3E86B', deep: '#28380D' },
  { bright: '#6EE7A8', deep: '#0C3A26' },
  { bright: '#67DDE8', deep: '#0A3740' },
  { bright: '#8FBBFF', deep: '#132B57' },
  { bright: '#C3A8FF', deep: '#2F1F5C' },
  { bright: '#FF9ECF', deep: '#4A1535' },
];

const HASH_PRIME = 65521;

/** It follows from the username, which a team has even before it is saved, or else from the name. */
export function colorsOf({ username, name }) {
  const hash = Array.from(username ?? name).reduce(
    (sum, char) => (sum * 31 + char.codePointAt(0)) % HASH_PRIME,
    0,
  );
  return TEAM_COLORS[hash % TEAM_COLORS.length];
}

/** The first letter or digit of each of the first two words. Empty if the name has none. */
export const initialsOf = ({ name }) =>
  name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
