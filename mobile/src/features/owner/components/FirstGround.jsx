import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useMyGrounds } from '../queries';

/** For Home: the first step of an owner who has never listed a ground. */
export function FirstGround() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grounds = useMyGrounds().data;
  if (grounds?.length !== 0) return null;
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
