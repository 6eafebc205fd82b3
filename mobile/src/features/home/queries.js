import { homeAsOf, useHomeQuery } from '../../api/home';
import { serverNow } from '../../utils/clock';
import { useKickOff } from '../matches/useKickOff';

export function useHome() {
  const now = serverNow();
  const query = useHomeQuery({ select: (home) => homeAsOf(home, now) });
  useKickOff(query.data?.matches, now);
  return query;
}
