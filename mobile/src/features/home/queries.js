import { homeAsOf, useHomeWithAnswers } from '../../api/home';
import { serverNow } from '../../utils/clock';
import { useKickOff } from '../matches/useKickOff';
import { useTaps } from '../matches/useTaps';

/** Home as it stands by the clock, with the user's unsaved taps. */
export function useHome() {
  const { optimistic } = useTaps();
  const now = serverNow();
  function select(stored) {
    const home = homeAsOf(stored, now);
    return { ...home, matches: home.matches.map(optimistic) };
  }
  const query = useHomeWithAnswers({ select });
  useKickOff(query.data?.matches, now);
  return query;
}
