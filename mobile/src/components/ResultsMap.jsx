import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme/tokens';
import { PinMap } from './PinMap';
import { Text } from './Text';

/**
 * A pin for each of `items` (`{id, lat, lng, name}`). Beneath the map is `renderItem` of the one
 * that was tapped, or else the `hint`. Other props are `PinMap`'s.
 */
export function ResultsMap({ items, renderItem, header, hint, ...map }) {
  const [chosenId, setChosenId] = useState(null);
  const chosen = items.find(({ id }) => id === chosenId);
  return (
    <View style={styles.page}>
      {header}
      <PinMap
        pins={items.map(({ id, lat, lng, name }) => ({ id, lat, lng, title: name }))}
        chosenId={chosenId}
        onPressPin={setChosenId}
        style={styles.map}
        {...map}
      />
      {chosen ? (
        renderItem(chosen)
      ) : (
        <Text variant="caption" color="secondary" center>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, paddingHorizontal: sizes.gutter, paddingVertical: space.sm },
  map: { flex: 1 },
});
