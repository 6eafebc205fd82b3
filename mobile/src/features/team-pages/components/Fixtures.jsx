import { Card } from '../../../components/Card';
import { FixtureRow } from '../../matches/components/FixtureRow';

export function Fixtures({ matches, teamId }) {
  if (matches.length === 0) return null;
  return (
    <Card variant="rows">
      {matches.map((match) => (
        <FixtureRow key={match.id} match={match} teamId={teamId} />
      ))}
    </Card>
  );
}
