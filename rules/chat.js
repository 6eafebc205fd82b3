import { MAX_MESSAGES_A_MINUTE, MAX_UNANSWERED_MESSAGES } from './limits.js';
import { problem } from './problems.js';
import { DAY, MINUTE, SECOND, msBetween, plus } from './time.js';

export const CHAT_AFTER_MATCH = 7 * DAY;

/** Two teams may write while they have business together. A team's own leaders always may. */
export function whyReadOnly(conversation, now) {
  const { kind, hasOpenChallenge, hasScheduledMatch, lastCompletedAt, teamGone } = conversation;
  const playedLately = lastCompletedAt && now <= plus(lastCompletedAt, CHAT_AFTER_MATCH);
  const isOpen = kind === 'team_leaders' || hasOpenChallenge || hasScheduledMatch || playedLately;
  // No challenge can reopen it while a team is `hidden` or `disbanded`, so the text differs.
  return isOpen ? null : problem('chat_read_only', teamGone && { context: teamGone });
}

/** `sentCount` is what a team has written to one that has never answered it. */
export const whyWaitForAnswer = (sentCount) =>
  sentCount >= MAX_UNANSWERED_MESSAGES
    ? problem('chat_unanswered', { max: MAX_UNANSWERED_MESSAGES })
    : null;

/** `sentAt` is when a person wrote in a conversation during the last minute, earliest first. */
export function whyTooFast(sentAt, now) {
  if (sentAt.length < MAX_MESSAGES_A_MINUTE) return null;
  const seconds = Math.ceil(msBetween(now, plus(sentAt[0], MINUTE)) / SECOND);
  return problem('chat_too_fast', { max: MAX_MESSAGES_A_MINUTE, seconds });
}
