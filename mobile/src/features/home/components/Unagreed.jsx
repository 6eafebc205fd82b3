import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { FixtureRow } from '../../matches/components/FixtureRow';

/** For a leader: the other side's reports that wait for an answer, and disputes. */
export function Unagreed({ matches }) {
  const { t } = useTranslation();
  if (matches.length === 0) return null;
  return (
    <Section title={t('home.awaitingAgreement')} count={matches.length}>
      <Card variant="rows">
        {matches.map((match) => (
          <FixtureRow
            key={match.id}
            match={match}
            teamId={match.awaitedTeamId ?? match.viewer.ledTeamIds[0]}
          />
        ))}
      </Card>
    </Section>
  );
}
