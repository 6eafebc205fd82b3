import { MATCH_LENGTH, completesAt, whyFrozen } from './matches.js';
import { problem } from './problems.js';
import { ASK_AHEAD, isWeekly } from './series.js';
import { HOUR, minus, plus, waitEndsAt } from './time.js';

export const REMIND_WAIT = 3 * HOUR;

/** The phone's own reminder of a match, which needs no server. */
export const LOCAL_REMINDER_LEAD = 3 * HOUR;

/** Android keeps at most this many for an app, and iOS only a few more. */
export const MAX_LOCAL_REMINDERS = 50;

/** When the server looks at a match unasked, earliest first. */
function checksOf(match) {
  const { startAt } = match;
  const checks = {
    ask: isWeekly(match) && minus(startAt, ASK_AHEAD),
    day_before: minus(startAt, 24 * HOUR),
    last_call: minus(startAt, 3 * HOUR),
    result: plus(startAt, MATCH_LENGTH),
    complete: completesAt(match),
  };
  return Object.entries(checks).filter(([, at]) => at);
}

const STALE_RESULT_PROMPT = 48 * HOUR;

/** Who a leader's reminder reaches: Maybe and No reply. */
export const needsReminder = (state) => state !== 'yes' && state !== 'no';

/** A later time was stamped by a clock that ran ahead. A smaller error only makes a notice early. */
export const latestTrueTime = (now) => plus(now, HOUR);

export const nextRemindAt = (remindedAt, now) =>
  remindedAt > latestTrueTime(now) ? null : waitEndsAt(remindedAt, REMIND_WAIT, now);

/** `undecidedCount` leaves out the leader who is asking. */
export function whyNotRemind({ match, remindedAt, undecidedCount, now }) {
  const retryAt = nextRemindAt(remindedAt, now);
  return (
    whyFrozen(match, now) ??
    (retryAt ? problem('remind_too_soon', { retryAt }) : null) ??
    (undecidedCount === 0 ? problem('nobody_to_remind') : null)
  );
}

export const nextCheckAt = (match, now) => checksOf(match).find(([, at]) => at > now)?.[1] ?? null;

/** The checks that have come due since the match's last, and are still worth making at `now`. */
export function dueChecks(match, now) {
  const { startAt, nextCheckAt: dueAt, checkedAt } = match;
  // A server whose clock is still ahead does not remind again after another has undone its check.
  const wasSent = (at) => Boolean(checkedAt) && at <= checkedAt && checkedAt <= now;
  const isWorthMaking = (at) =>
    at < startAt ? now < startAt && !wasSent(at) : startAt > minus(now, STALE_RESULT_PROMPT);
  return checksOf(match)
    .filter(([, at]) => dueAt <= at && at <= now && isWorthMaking(at))
    .map(([name]) => name);
}
