import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { FixtureRow } from '../../matches/components/FixtureRow';

/** A match with no score shows too: it leads to who has paid, and to playing again. */
export function LastResult({ match }) {
  const { t } = useTranslation();
  if (!match) return null;
  return (
    <Section title={t(match.homeScore === null ? 'home.lastMatch' : 'home.lastResult')}>
      <Card variant="rows">
        <FixtureRow match={match} teamId={match.myAnswer?.teamId ?? match.viewer.teamIds[0]} />
      </Card>
    </Section>
  );
}
