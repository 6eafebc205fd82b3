import { useTranslation } from 'react-i18next';
import { formatMoney } from '#rules/money.js';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { FixtureRow } from '../../matches/components/FixtureRow';
import { myShareOf, termsOf } from '../../matches/squad';

/** A match with no score shows too: it leads to who has paid, and to playing again. */
export function LastResult({ match }) {
  const { t } = useTranslation();
  if (!match) return null;
  const teamId = match.myAnswer?.teamId ?? match.viewer.teamIds[0];
  const owed = !match.myAnswer?.paid && myShareOf(match, teamId);
  const share = owed && formatMoney(owed, termsOf(match, teamId).currency);
  return (
    <Section title={t(match.homeScore === null ? 'home.lastMatch' : 'home.lastResult')}>
      <Card variant="rows">
        <FixtureRow match={match} teamId={teamId} />
      </Card>
      {share ? (
        <Callout tone="neutral" icon="cash" message={t('home.card.unpaid', { share })} />
      ) : null}
    </Section>
  );
}
