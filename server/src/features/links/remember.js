import { DAY, SECOND } from '#rules/time.js';

// A cookie for each team says which name the reader tapped. It only saves a tap, and proves nothing.

// The longest that browsers keep one.
const LIFETIME = 400 * DAY;

const prefixOf = ({ teamId }) => `player-${teamId}=`;

export function remember(reply, link, userId, { publicUrl }) {
  const parts = [prefixOf(link) + userId, 'Path=/m/', `Max-Age=${LIFETIME / SECOND}`];
  const guards = ['HttpOnly', 'SameSite=Lax', publicUrl.startsWith('https:') && 'Secure'];
  reply.header('set-cookie', [...parts, ...guards.filter(Boolean)].join('; '));
}

export const recall = ({ headers }, link) =>
  headers.cookie
    ?.split(/;\s*/)
    .find((cookie) => cookie.startsWith(prefixOf(link)))
    ?.slice(prefixOf(link).length);
