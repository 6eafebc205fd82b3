import { agendaOf } from '#rules/agenda.js';
import { msBetween } from '#rules/time.js';
import { keys } from './keys';
import { useRead } from './read';

/** The user's summary: matches, challenges, bookings and counts. Several features read a part. */
export const useHomeQuery = (options) => useRead(keys.home, '/home', options);

/** One of Home's counts, for a badge. It stays live whichever screen is in front. */
export const useHomeCount = (name) =>
  useHomeQuery({ subscribed: true, select: (home) => home[name] }).data ?? 0;

const byStart = (a, b) => msBetween(b.startAt, a.startAt);

/** Every match that Home holds, shown or not, earliest first. */
export function matchesIn({ lastResult, awaitingAgreement, awaitingResult, matches, laterWeeks }) {
  const unagreed = awaitingAgreement.filter(({ id }) => id !== lastResult?.id);
  return [lastResult, ...unagreed, ...awaitingResult, ...matches, ...laterWeeks]
    .filter(Boolean)
    .sort(byStart);
}

/** Home as the server would give it at `now`, so that it follows the clock with no request. */
export const homeAsOf = (home, now) => ({ ...home, ...agendaOf(matchesIn(home), now) });
