import { isUpcoming } from '#rules/matches.js';
import { useHomeQuery } from '../../api/home';
import { serverNow } from '../../utils/clock';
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
  const now = serverNow();
  const query = useHomeQuery({ select: (home) => asOf(home, now) });
  useKickOff(query.data?.matches, now);
  return query;
}
