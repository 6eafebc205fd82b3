import { isUpcoming } from '#rules/matches.js';
import { homeAsOf, matchesIn, useHomeQuery, useHomeWithAnswers } from '../../api/home';
import { keys } from '../../api/keys';
import { useMe } from '../../api/me';
import { useRead } from '../../api/read';
import { useWrite } from '../../api/write';
import { serverNow } from '../../utils/clock';
import { useKickOff } from './useKickOff';
import { useTaps } from './useTaps';

/** Optimistic: it shows the user's unsaved taps. Waits while there is no `id`. */
export function useMatch(id) {
  const { optimistic } = useTaps();
  const query = useRead(keys.match(id), `/matches/${id}`, {
    enabled: Boolean(id),
    select: optimistic,
  });
  useKickOff(query.data && [query.data]);
  return query;
}

/** The matches that Home has loaded, optimistic too. It makes no request of its own. */
export function useListedMatches() {
  const { data } = useHomeQuery({ enabled: false, subscribed: true });
  const { optimistic } = useTaps();
  return data ? matchesIn(data).map(optimistic) : [];
}

/** The user's upcoming matches with this team, as Home lists them. */
export function useMyMatchesWith(teamId) {
  const now = serverNow();
  const { optimistic } = useTaps();
  const select = (home) => homeAsOf(home, now).matches.map(optimistic);
  const matches = useHomeWithAnswers({ select }).data ?? [];
  useKickOff(matches, now);
  return matches.filter((match) => isUpcoming(match, now) && match.viewer.teamIds.includes(teamId));
}

/** A side's answer links. They are fetched for each use, as a leader may have reset them. */
export const useSideLinks = (matchId, teamId, enabled) =>
  useRead(keys.links(teamId, matchId), `/matches/${matchId}/link`, {
    params: { teamId },
    enabled,
    gcTime: 0,
    retry: false,
    meta: { persist: false },
  });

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

/** The user stops standing in. Safe to send twice. */
export function useDropOut(id, options) {
  const me = useMe();
  return useWrite({
    send: () => ({ method: 'delete', url: `/matches/${id}/stand-ins/${me.id}` }),
    changes: { match: id },
    ...options,
  });
}

/** Takes a `teamId` with a score, or with `played: false` and a `reason`. Safe to send twice. */
export const useReportResult = (id) => useMatchWrite(id, 'result');
