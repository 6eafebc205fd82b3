import { useTeam } from '../teams/queries';

/** A team's `upcoming` matches, and `all` of those and its last few, in no order. */
export function useTeamMatches(teamId) {
  const { data, isLoading, isFetching } = useTeam(teamId);
  const upcoming = data?.upcomingMatches ?? [];
  return { upcoming, all: [...upcoming, ...(data?.recentMatches ?? [])], isLoading, isFetching };
}
