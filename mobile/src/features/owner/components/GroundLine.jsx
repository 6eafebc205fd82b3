import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { HiddenBadge } from '../../../components/Hidden';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { priceText } from '../../grounds/components/GroundCard';
import { GroundPhoto } from '../../grounds/components/GroundPhoto';

/** A ground as its owner knows it: hours, price, and whether it is closed. */
export function GroundLine({ ground, onPress }) {
  const { t } = useTranslation();
  const { name, photos, sports, openTime, closeTime, active } = ground;
  return (
    <Card style={styles.line} onPress={onPress}>
      <GroundPhoto url={photos[0]} sport={sports[0]} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {ground.hiddenAt && <HiddenBadge />}
        {active ? (
          <Text variant="caption" color="secondary">
            {t(openTime === closeTime ? 'grounds.allDay' : 'grounds.hours', {
              openTime,
              closeTime,
            })}
          </Text>
        ) : (
          <Badge tone="warning" icon="lock-outline" label={t('owner.closed')} />
        )}
        <Text variant="label" color="accent">
          {priceText(t, ground)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: space.xs },
});
