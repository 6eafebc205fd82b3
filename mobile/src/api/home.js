import { useNavigation } from '@react-navigation/native';
import { agendaOf } from '#rules/agenda.js';
import { msBetween } from '#rules/time.js';
import { keys } from './keys';
import { refreshLive } from './live';
import { useRead } from './read';
import { useSocketEvent } from './socket';

/** The user's summary: matches, challenges, bookings and counts. Several features read a part. */
export const useHomeQuery = (options) => useRead(keys.home, '/home', options);

/** As `useHomeQuery`, for a screen that shows how many can play. */
export function useHomeWithAnswers(options) {
  const navigation = useNavigation();
  useSocketEvent('changed', ({ answersOnly }) => {
    if (answersOnly && navigation.isFocused()) refreshLive([keys.home]);
  });
  return useHomeQuery(options);
}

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
