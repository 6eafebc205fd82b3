import { keys } from '../../api/keys';
import { useRead } from '../../api/read';

export const useHome = () => useRead(keys.home, '/home');

/** One of Home's counts, for a badge. It stays live whichever screen is in front. */
export const useHomeCount = (name) =>
  useRead(keys.home, '/home', { subscribed: true, select: (home) => home[name] }).data ?? 0;
