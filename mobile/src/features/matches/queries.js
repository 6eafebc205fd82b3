import { isUpcoming } from '#rules/matches.js';
import { useHomeQuery } from '../../api/home';
import { keys } from '../../api/keys';
import { useRead, withData } from '../../api/read';
import { useWrite } from '../../api/write';
import { useKickOff } from './useKickOff';
import { useTaps } from './useTaps';

/** With the user's unsaved taps painted on. Waits while there is no `id`. */
export function useMatch(id) {
  const query = useRead(keys.match(id), `/matches/${id}`, { enabled: Boolean(id) });
  useKickOff(query.data && [query.data]);
  return withData(query, useTaps().paint(query.data));
}

/** The matches that Home has loaded, painted likewise. It makes no request of its own. */
export function useListedMatches() {
  const { data } = useHomeQuery({ enabled: false, subscribed: true });
  const { paint } = useTaps();
  return data?.matches.map(paint) ?? [];
}

/** The user's upcoming matches with this team, as Home lists them. */
export function useMyMatchesWith(teamId) {
  const matches = useHomeQuery().data?.matches ?? [];
  const now = useKickOff(matches);
  return matches.filter((match) => isUpcoming(match, now) && match.viewer.teamIds.includes(teamId));
}

/** Every write to a match is answered with the match as it now stands. */
const useMatchWrite = (id, action, options) =>
  useWrite({
    send: (data) => ({ method: 'post', url: `/matches/${id}/${action}`, data }),
    stores: () => keys.match(id),
    changes: { match: id },
    ...options,
  });

/** Takes `{teamId}`. */
export const useRemind = (id) => useMatchWrite(id, 'remind', { creates: true });

/** Takes `{reason}`. */
export const useCancelMatch = (id) => useMatchWrite(id, 'cancel', { creates: true });

export const useEnterScore = (id) => useMatchWrite(id, 'result');
