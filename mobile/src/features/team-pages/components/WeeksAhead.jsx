import { isUpcoming } from '#rules/matches.js';
import { useOnline } from '../../../api/online';
import { CappedList } from '../../../components/CappedList';
import { hasData, QueryState } from '../../../components/QueryState';
import { space } from '../../../theme/tokens';
import { MatchCard } from '../../matches/components/MatchCard';
import { useUpcoming } from '../queries';
import { Fixtures } from './Fixtures';

const isOff = ({ status }) => status === 'cancelled';
const inOrder = (...lists) => lists.flat().sort((a, b) => a.startAt.localeCompare(b.startAt));

/** A member's view of the team's matches ahead, each answered in one tap or shown as cancelled. */
export function WeeksAhead({ teamId, fixtures, now }) {
  const online = useOnline();
  const query = useUpcoming(teamId);
  const off = fixtures.filter(isOff);
  // The team's own copy has no answers, but is better than nothing.
  if (!online && !hasData(query)) return <Fixtures matches={inOrder(fixtures)} teamId={teamId} />;
  return (
    <QueryState query={query}>
      {(matches) => (
        <CappedList
          items={inOrder(
            off,
            matches.filter(
              (match) => isUpcoming(match, now) && !off.some(({ id }) => id === match.id),
            ),
          )}
          gap={space.md}
          renderItem={(match) =>
            isOff(match) ? (
              <Fixtures key={match.id} matches={[match]} teamId={teamId} />
            ) : (
              <MatchCard
                key={match.id}
                brief
                match={match}
                list={matches}
                teamId={teamId}
                now={now}
              />
            )
          }
        />
      )}
    </QueryState>
  );
}
