import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useTournaments } from '../../tournaments/queries';
import { useMyGrounds } from '../queries';

/** For Home: the first step of a new owner. One who only runs tournaments may have no ground. */
export function FirstGround() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grounds = useMyGrounds().data;
  const tournaments = useTournaments({ mine: true }).data;
  if (grounds?.length !== 0 || tournaments?.length !== 0) return null;
  return (
    <Card variant="rows">
      <Row
        icon="stadium-variant"
        title={t('owner.firstGround')}
        subtitle={t('owner.firstGroundHint')}
        onPress={() => navigation.navigate('GroundForm')}
      />
    </Card>
  );
}
