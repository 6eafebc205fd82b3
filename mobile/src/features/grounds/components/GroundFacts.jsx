import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { reach } from '../../../services/reach';
import { space } from '../../../theme/tokens';
import { SPORT_ICONS } from '../../../utils/options';
import { usePlaces } from '../../places/queries';
import { DirectionsRow } from './DirectionsRow';
import { priceText } from './GroundCard';

export function GroundFacts({ ground }) {
  const { t } = useTranslation();
  const city = usePlaces().nameOf(ground.cityId);
  // The address, the number and the exact pin go with their owner's account.
  const { address, phone, openTime, closeTime } = ground;
  return (
    <Card style={styles.card}>
      <Text variant="title" level={2}>
        {ground.name}
      </Text>
      <Text color="secondary" selectable>
        {address ? t('grounds.pair', { first: address, second: city }) : city}
      </Text>
      <View style={styles.badges}>
        {ground.sports.map((sport) => (
          <Badge
            key={sport}
            tone="accent"
            icon={SPORT_ICONS[sport]}
            label={t(`terms.sport.${sport}`)}
          />
        ))}
        <Badge
          icon="clock-outline"
          label={t(openTime === closeTime ? 'grounds.allDay' : 'grounds.hours', {
            openTime,
            closeTime,
          })}
        />
      </View>
      <Text variant="strong" color="accent">
        {priceText(t, ground)}
      </Text>
      {phone ? (
        <Row
          icon="phone-outline"
          title={t('grounds.call')}
          subtitle={phone}
          onPress={() => reach('tel', phone)}
        />
      ) : null}
      {address ? <DirectionsRow ground={ground} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
