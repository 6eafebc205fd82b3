import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { useTaps } from '../matches/useTaps';

/** For a member. Its data is all the team's matches ahead, with the user's unsaved taps. */
export function useUpcoming(teamId) {
  const { optimistic } = useTaps();
  return useRead(keys.upcoming(teamId), `/teams/${teamId}/upcoming`, {
    select: ({ items }) => items.map(optimistic),
  });
}
