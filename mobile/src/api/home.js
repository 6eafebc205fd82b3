import { keys } from './keys';
import { useRead } from './read';

/** The user's summary: matches, challenges, bookings and counts. Several features read a part. */
export const useHomeQuery = (options) => useRead(keys.home, '/home', options);

/** One of Home's counts, for a badge. It stays live whichever screen is in front. */
export const useHomeCount = (name) =>
  useHomeQuery({ subscribed: true, select: (home) => home[name] }).data ?? 0;
