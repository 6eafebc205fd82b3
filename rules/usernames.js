import { USERNAME_LENGTH } from './limits.js';
import { fold, withAsciiDigits, withoutInvisibles } from './text.js';

const FORMAT = new RegExp(`^[a-z0-9_]{${USERNAME_LENGTH.min},${USERNAME_LENGTH.max}}$`);
const TEAM_LINK = /\/t\/(?:@|%40)?(\w+)/gi;

export const isUsername = (text) => FORMAT.test(text);

export const cleanUsername = (text) =>
  withoutInvisibles(text).normalize('NFKC').trim().replace(/^@\s*/, '').toLowerCase();

/** The username in whatever was pasted: a bare name, a share link, or a message that holds one. */
export function usernameIn(pasted) {
  const text = cleanUsername(pasted);
  // The last link counts: an invitation starts with the team's name, which is anyone's text.
  return Array.from(text.matchAll(TEAM_LINK)).pop()?.[1] ?? text;
}

const clip = (text, length) => text.slice(0, length).replace(/_+$/, '');
const withEnding = (base, ending) =>
  `${clip(base, USERNAME_LENGTH.max - ending.length - 1)}_${ending}`;

/** A name with no Latin letters borrows `stem` and `ending`, and a very short one `ending`. */
function usernameFrom(name, stem, ending) {
  if (!name.trim()) return '';
  const words =
    withAsciiDigits(fold(name))
      .replace(/['’.]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  const suggestion = clip(words.join('_'), USERNAME_LENGTH.max);
  if (!/[a-z]/.test(suggestion)) return withEnding(stem, ending);
  return isUsername(suggestion) ? suggestion : withEnding(suggestion, ending);
}

/** A username for a team of this name. */
export const suggestUsername = (name, { captain, sport }) => usernameFrom(name, captain, sport);

/** A username for a person of this name. It gives away nothing of their contact. */
export const suggestOwnUsername = (name, accountId) =>
  usernameFrom(name, 'player', accountId.slice(0, 4));

/** What to offer in place of a taken username, best first. */
export function usernameVariants(username, sport) {
  const numbers = Array.from({ length: 98 }, (_, index) => String(index + 2));
  const words = sport ? [sport, 'club'].filter((word) => !username.includes(word)) : [];
  return [...words, ...numbers]
    .map((ending) => withEnding(username, ending))
    .filter((variant) => variant !== username && isUsername(variant));
}
