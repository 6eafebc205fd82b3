import { DAILY_CAPS } from './limits.js';
import { problem } from './problems.js';
import { DAY, waitEndsAt } from './time.js';

const codeOf = (kind, scope) => (scope === 'each' ? `daily_${kind}_each` : `daily_${kind}`);

export const DAILY_CAP_CODES = Object.entries(DAILY_CAPS).flatMap(([kind, cap]) =>
  Object.keys(cap).map((scope) => codeOf(kind, scope)),
);

function whyFull(kind, scope, counted, now) {
  const max = DAILY_CAPS[kind][scope];
  const retryAt = max && waitEndsAt(counted[max - 1]?.createdAt, DAY, now);
  return retryAt ? problem(codeOf(kind, scope), { max, retryAt }) : null;
}

/** `counted` is what a person has done of this `kind`, newest first: `{ subjectId, createdAt }`. */
export function whyOverDailyCap({ kind, subjectId, counted, now }) {
  const repeats = counted.filter((each) => each.subjectId === subjectId);
  // This one first, as its wait is never the shorter.
  return whyFull(kind, 'each', repeats, now) ?? whyFull(kind, 'all', counted, now);
}
