import { problem } from './problems.js';
import { DAY, plus } from './time.js';

export const CHAT_AFTER_MATCH = 7 * DAY;

/** Two teams may write while they have business together. A team's own leaders always may. */
export function whyReadOnly({ kind, hasOpenChallenge, hasScheduledMatch, lastCompletedAt }, now) {
  const playedLately = lastCompletedAt && now <= plus(lastCompletedAt, CHAT_AFTER_MATCH);
  const isOpen = kind === 'team_leaders' || hasOpenChallenge || hasScheduledMatch || playedLately;
  return isOpen ? null : problem('chat_read_only');
}
