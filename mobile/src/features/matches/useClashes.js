import { clashes } from '#rules/ready.js';
import { useListedMatches } from './queries';
import { useTaps } from './useTaps';

/**
 * The user's yeses that a listed match should warn of. Where the other is in the same `list` and can
 * warn too, only the one answered last does, so that no card above grows under the finger.
 */
export function useClashes(match, list) {
  const { answeredAt } = useTaps();
  const rank = (each) => [answeredAt(each), each.startAt, each.id].join();
  const warnsItself = (other) =>
    list.some(({ id }) => id === other.id) && rank(other) > rank(match);
  return useListedMatches().filter(
    (other) =>
      other.status === 'scheduled' &&
      other.myAnswer?.state === 'yes' &&
      clashes(match, other) &&
      !warnsItself(other),
  );
}
