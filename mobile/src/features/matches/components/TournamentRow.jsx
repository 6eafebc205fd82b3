import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';

/** Leads from a fixture's match to its tournament. */
export function TournamentRow({ match: { tournamentId, tournamentName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!tournamentName) return null;
  return (
    <Card variant="rows">
      <Row
        icon="tournament"
        title={tournamentName}
        subtitle={t('draws.ofMatch')}
        onPress={() => navigation.navigate('TournamentDetail', { tournamentId, tab: 'fixtures' })}
      />
    </Card>
  );
}
