import { MAX_EARLIER_USERNAMES, USERNAME_LENGTH } from './limits.js';
import { problem } from './problems.js';
import { fold, withoutInvisibles } from './text.js';

const FORMAT = new RegExp(`^[a-z0-9_]{${USERNAME_LENGTH.min},${USERNAME_LENGTH.max}}$`);
// The share page, the web app's join screen and the phone app's.
const TEAM_LINK = /(?:\/t|\/app\/join|:\/\/join)\/(?:@|%40)?(\w+)/g;
// Not the middle of an e-mail address, nor the start of something that cannot be a username.
const MENTION = /(?<![\w.+-])@(\w+)(?![\w@\p{Script=Latin}]|[.-]\w)/gu;
const IN_PUNCTUATION = /^["'“‘«(*]*(\w+)["'”’»)*.,!?।]*$/;

export const isUsername = (text) => FORMAT.test(text);

const plain = (text) => withoutInvisibles(text).normalize('NFKC').trim().toLowerCase();

export const cleanUsername = (text) => plain(text).replace(/^@\s*/, '');

/**
 * The usernames that pasted text may mean, likeliest first: that of a link, else each @name in a
 * sentence, else the text itself.
 */
export function usernamesIn(pasted) {
  const all = (pattern) => Array.from(plain(pasted).matchAll(pattern), ([, name]) => name);
  // The last link counts: an invitation starts with the team's name, which is anyone's text.
  const linked = all(TEAM_LINK).slice(-1);
  const bare = cleanUsername(pasted).replace(IN_PUNCTUATION, '$1');
  return [linked, all(MENTION).filter(isUsername)].find((names) => names.length > 0) ?? [bare];
}

export const usernameIn = (pasted) => usernamesIn(pasted)[0];

/** `earlierCount` is how many usernames a team would hold besides its new one. */
export const whyNotRename = (earlierCount) =>
  earlierCount > MAX_EARLIER_USERNAMES
    ? problem('too_many_usernames', { max: MAX_EARLIER_USERNAMES })
    : null;

/** Stands in for the username of a team that has given its own up. Nobody can choose a hyphen. */
export const archivedUsername = (teamId) => `archived-${teamId.slice(-12)}`;

const clip = (text, length) => text.slice(0, length).replace(/_+$/, '');
const withEnding = (base, ending) =>
  `${clip(base, USERNAME_LENGTH.max - ending.length - 1)}_${ending}`;

/** A name with no Latin letters borrows `stem` and `ending`, and a very short one `ending`. */
function usernameFrom(name, stem, ending) {
  if (!name.trim()) return '';
  const words =
    fold(name)
      .replace(/['.]/g, '')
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
