import { isUpcoming } from '#rules/matches.js';
import { useOnline } from '../../../api/online';
import { CappedList } from '../../../components/CappedList';
import { hasData, QueryState } from '../../../components/QueryState';
import { space } from '../../../theme/tokens';
import { MatchCard } from '../../matches/components/MatchCard';
import { useUpcoming } from '../queries';
import { Fixtures } from './Fixtures';

/** A member's view of the team's matches ahead, each answered in one tap. */
export function WeeksAhead({ teamId, fixtures, now }) {
  const online = useOnline();
  const query = useUpcoming(teamId);
  // The team's own copy has no answers, but is better than nothing.
  if (!online && !hasData(query)) return <Fixtures matches={fixtures} teamId={teamId} />;
  return (
    <QueryState query={query}>
      {(matches) => (
        <CappedList
          items={matches.filter((match) => isUpcoming(match, now))}
          gap={space.md}
          renderItem={(match) => (
            <MatchCard
              key={match.id}
              brief
              match={match}
              list={matches}
              teamId={teamId}
              now={now}
            />
          )}
        />
      )}
    </QueryState>
  );
}
