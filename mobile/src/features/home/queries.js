import { isUpcoming } from '#rules/matches.js';
import { keys } from '../../api/keys';
import { useRead, withData } from '../../api/read';
import { useKickOff } from '../matches/useKickOff';

/** Home with the matches that have kicked off since it was read, as the server would now list them. */
function asOf(home, now) {
  const started = home.matches.filter((match) => !isUpcoming(match, now));
  if (started.length === 0) return home;
  const led = started.filter(({ viewer }) => viewer.ledTeamIds.length > 0);
  return {
    ...home,
    matches: home.matches.filter((match) => isUpcoming(match, now)),
    awaitingResult: [...home.awaitingResult, ...led],
  };
}

export function useHome() {
  const query = useRead(keys.home, '/home');
  const now = useKickOff(query.data?.matches);
  return withData(query, query.data && asOf(query.data, now));
}

/** One of Home's counts, for a badge. It stays live whichever screen is in front. */
export const useHomeCount = (name) =>
  useRead(keys.home, '/home', { subscribed: true, select: (home) => home[name] }).data ?? 0;
