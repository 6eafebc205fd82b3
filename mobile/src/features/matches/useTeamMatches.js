import { teamIdsOf } from '#rules/sides.js';
import { useHomeQuery } from '../../api/home';
import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { useMatchHistory } from '../teams/queries';

/** One of the user's teams' `upcoming` matches, and `all` of those and its recent ones, in no order. */
export function useTeamMatches(teamId) {
  const ahead = useRead(keys.upcoming(teamId), `/teams/${teamId}/upcoming`);
  const history = useMatchHistory(teamId);
  const home = useHomeQuery();
  const upcoming = ahead.data?.items ?? [];
  // Between kick-off and the score, a match is in neither of the team's lists.
  const between = [...(home.data?.matches ?? []), ...(home.data?.awaitingResult ?? [])].filter(
    (match) => teamIdsOf(match).includes(teamId),
  );
  const queries = [ahead, history, home];
  return {
    upcoming,
    all: [...upcoming, ...between, ...(history.data ?? [])],
    isLoading: queries.some((query) => query.isLoading),
    isFetching: queries.some((query) => query.isFetching),
  };
}
