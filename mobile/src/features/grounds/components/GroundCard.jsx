import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { priceRangeOf } from '#rules/prices.js';
import { gridDateOf } from '#rules/slots.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { getZone } from '../../../utils/clock';
import { usePlaces } from '../../places/queries';
import { distanceText } from '../../places/useOrigin';
import { datedUnlessOn, formatSpan } from '../days';
import { GroundPhoto } from './GroundPhoto';

export function priceText(t, ground) {
  const { lowest, varies } = priceRangeOf(ground);
  const params = { price: formatMoney(lowest, ground.currency), minutes: ground.slotMinutes };
  return t(varies ? 'grounds.perSlotFrom' : 'grounds.perSlot', params);
}

function freeText(t, { freeSlot, ...hours }) {
  const date = gridDateOf(hours, freeSlot.startAt, getZone());
  return t('grounds.freeAt', { span: datedUnlessOn(date, freeSlot, formatSpan(freeSlot)) });
}

/** A ground in a list, with its `km` and its `freeSlot` if it has them. */
export function GroundCard({ ground, onPress }) {
  const { t } = useTranslation();
  const city = usePlaces().nameOf(ground.cityId);
  const { name, address, sports, km, freeSlot } = ground;
  const where = km == null ? city : distanceText(t, km);
  return (
    <Card onPress={onPress} style={styles.card}>
      <GroundPhoto url={ground.photos[0]} sport={sports[0]} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {t('grounds.pair', { first: where, second: address })}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {sports.map((sport) => t(`terms.sport.${sport}`)).join(', ')}
        </Text>
        <Text variant="label" color="accent">
          {priceText(t, ground)}
        </Text>
        {freeSlot && (
          <Badge tone="success" icon="clock-check-outline" label={freeText(t, ground)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: space.xs },
});
