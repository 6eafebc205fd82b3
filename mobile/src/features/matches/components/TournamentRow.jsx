import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';

/** Leads from a fixture's match to its tournament. */
export function TournamentRow({ match }) {
  const { tournamentId, tournamentName, tieBreakSide } = match;
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!tournamentName) return null;
  const winner = tieBreakSide && match[`${tieBreakSide}Team`];
  return (
    <Card variant="rows">
      <Row
        icon="tournament"
        title={tournamentName}
        subtitle={
          winner ? t('terms.tieBreak', { replace: { name: winner.name } }) : t('draws.ofMatch')
        }
        onPress={() => navigation.navigate('TournamentDetail', { tournamentId, tab: 'fixtures' })}
      />
    </Card>
  );
}
