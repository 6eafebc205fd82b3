import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { openDirections } from '../../../services/directions';

/** `ground` needs its `name`, `lat` and `lng`. */
export function DirectionsRow({ ground }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="map-marker-outline"
      title={t('grounds.directions')}
      label={t('grounds.directionsTo', { name: ground.name })}
      onPress={() => openDirections(ground)}
    />
  );
}
