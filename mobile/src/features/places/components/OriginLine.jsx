import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useOrigin } from '../useOrigin';

/** Says where distances are measured from, and offers the device's location. */
export function OriginLine() {
  const { t } = useTranslation();
  const { city, located, refused, locating, locate } = useOrigin();
  const fromCity = refused ? 'refused' : 'city';
  const fromNowhere = refused ? 'refusedAndUnlocated' : 'unlocated';
  const from = located ? 'device' : city?.lat === null ? fromNowhere : fromCity;
  return (
    <View style={styles.line}>
      <Text variant="caption" color="secondary" aria-live="polite" style={styles.words}>
        {t(`places.origin.${from}`, { city: city?.name ?? '' })}
      </Text>
      <Button
        compact
        variant="quiet"
        icon="crosshairs-gps"
        title={t(located ? 'places.origin.update' : 'places.origin.use')}
        busy={locating}
        onPress={locate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  button: { maxWidth: '60%', paddingHorizontal: 0 },
});
