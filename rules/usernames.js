import { USERNAME_LENGTH } from './limits.js';
import { withoutInvisibles } from './text.js';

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
