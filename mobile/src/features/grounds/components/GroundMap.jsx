import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinMap } from '../../../components/PinMap';
import { Text } from '../../../components/Text';
import { sizes, space } from '../../../theme/tokens';
import { GroundCard } from './GroundCard';

/** A pin for each ground, and beneath the map the card of the one that was tapped. */
export function GroundMap({ grounds, header, onPress, onFail }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(null);
  const chosen = grounds.find(({ id }) => id === chosenId);
  return (
    <View style={styles.page}>
      {header}
      <PinMap
        label={t('grounds.map')}
        pins={grounds.map(({ id, lat, lng, name }) => ({ id, lat, lng, title: name }))}
        chosenId={chosenId}
        onPressPin={setChosenId}
        onFail={onFail}
        style={styles.map}
      />
      {chosen ? (
        <GroundCard ground={chosen} onPress={() => onPress(chosen)} />
      ) : (
        <Text variant="caption" color="secondary" center>
          {t('grounds.mapHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, paddingHorizontal: sizes.gutter, paddingVertical: space.sm },
  map: { flex: 1 },
});
