import { SIGN_IN } from './limits.js';
import { problem } from './problems.js';
import { DAY, HOUR, MINUTE, SECOND, minus, msBetween, plus } from './time.js';

/**
 * The latest time that an attempt can truly carry, since servers' clocks differ a little. A later
 * one was stamped by a clock that ran ahead, and counts for nothing.
 */
export const latestAttemptTime = (now) => plus(now, MINUTE);

/**
 * Each cap allows `max` attempts that share its `by` field within any `window`. An `unused` cap
 * passes over a code that has signed someone in, so that they can sign out and ask for another.
 */
export const SIGN_IN_CAPS = {
  sent: [
    { by: 'contactHash', max: 10, window: DAY, code: 'too_many_codes' },
    {
      by: 'contactHash',
      max: 1,
      window: SIGN_IN.resendWait,
      unused: true,
      code: 'resend_too_soon',
    },
    { by: 'addressHash', max: 240, window: HOUR, code: 'network_busy' },
    { by: 'channel', only: 'sms', max: 600, window: HOUR, code: 'sms_busy' },
  ],
  // Counted apart from codes, so that a busy match day cannot lock anyone out.
  notice: [{ by: 'channel', max: 600, window: HOUR, code: 'sms_busy' }],
  wrong: [
    { by: 'contactHash', max: 20, window: DAY, code: 'too_many_tries' },
    { by: 'contactHash', max: 5, window: 10 * MINUTE, code: 'too_many_tries' },
    { by: 'addressHash', max: 240, window: HOUR, code: 'network_busy' },
  ],
};

/** `oldestCounted` is the time of the cap's `max`th latest attempt, if there are that many. */
export function whyCapped(cap, oldestCounted, now) {
  if (!oldestCounted || oldestCounted <= minus(now, cap.window)) return null;
  const retryAt = plus(oldestCounted, cap.window);
  return problem(cap.code, { retryAt, seconds: Math.ceil(msBetween(now, retryAt) / SECOND) });
}
