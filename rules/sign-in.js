import { SIGN_IN } from './limits.js';
import { problem } from './problems.js';
import { DAY, HOUR, MINUTE, SECOND, minus, msBetween, plus } from './time.js';

/**
 * The latest time that an attempt can truly carry, since servers' clocks differ a little. A later
 * one was stamped by a clock that ran ahead, and counts for nothing.
 */
export const latestAttemptTime = (now) => plus(now, MINUTE);

/** Codes by SMS for the whole server. What newcomers cannot use is kept for those with accounts. */
export const SMS_CODES = { window: HOUR, max: 600, maxForNewcomers: 300 };

const isSms = ({ channel }) => channel === 'sms';
const CONTACT = ['contactHash'];
const ADDRESS = ['addressHash'];
// The tight caps are on the pair, so that a stranger uses up only their own allowance.
const PAIR = [...CONTACT, ...ADDRESS];

/**
 * Each cap allows `max` attempts that share its `by` fields within any `window`. An `unused` cap
 * passes over a code that has signed someone in, so that they can sign out and ask for another.
 */
export const SIGN_IN_CAPS = {
  sent: [
    { by: PAIR, max: 10, window: DAY, code: 'too_many_codes' },
    { by: ['mailboxHash', ...ADDRESS], max: 30, window: DAY, code: 'too_many_codes' },
    { by: CONTACT, max: 100, window: DAY, code: 'too_many_codes' },
    { by: PAIR, max: 1, window: SIGN_IN.resendWait, unused: true, code: 'resend_too_soon' },
    { by: ADDRESS, max: 240, window: HOUR, code: 'network_busy' },
    {
      by: ['channel'],
      only: isSms,
      max: SMS_CODES.max,
      window: SMS_CODES.window,
      code: 'sms_busy',
    },
    {
      by: ['channel', 'newcomer'],
      only: (attempt) => isSms(attempt) && attempt.newcomer,
      max: SMS_CODES.maxForNewcomers,
      window: SMS_CODES.window,
      code: 'sms_busy',
    },
  ],
  // Counted apart from codes, so that a busy match day cannot lock anyone out.
  notice: [{ by: ['channel'], max: 600, window: HOUR, code: 'sms_busy' }],
  wrong: [
    { by: PAIR, max: 20, window: DAY, code: 'too_many_tries' },
    { by: CONTACT, max: 100, window: DAY, code: 'too_many_tries' },
    { by: PAIR, max: 5, window: 10 * MINUTE, code: 'too_many_tries' },
    { by: ADDRESS, max: 240, window: HOUR, code: 'network_busy' },
  ],
};

/** `oldestCounted` is the time of the cap's `max`th latest attempt, if there are that many. */
export function whyCapped(cap, oldestCounted, now) {
  if (!oldestCounted || oldestCounted <= minus(now, cap.window)) return null;
  const retryAt = plus(oldestCounted, cap.window);
  return problem(cap.code, { retryAt, seconds: Math.ceil(msBetween(now, retryAt) / SECOND) });
}
