import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, space, type } from '../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

const withoutBlankLines = (text) => text.replace(/\n\s*\n/g, '\n');

/** What a user wrote, held to a few `lines` until "More" is tapped. */
export function ReadMore({ lines, children }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  // Only a phone reports a text's lines, so its height says whether there is more.
  const [height, setHeight] = useState(0);
  const lineHeight = type.body.lineHeight * useWindowDimensions().fontScale;
  const isLong = Math.round(height / lineHeight) > lines;
  return (
    <View style={styles.frame}>
      <View style={[styles.window, !isOpen && { maxHeight: lines * lineHeight }]}>
        <Text
          selectable
          color="secondary"
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        >
          {isOpen ? children : withoutBlankLines(children)}
        </Text>
      </View>
      {isLong && (
        <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.toggle}>
          <Text variant="label" color="accent">
            {t(isOpen ? 'common.less' : 'common.more')}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  window: { flex: 1, overflow: 'hidden' },
  // Its word sits on the last line, and its target adds nothing to two lines' height.
  toggle: {
    marginTop: 2 * type.body.lineHeight - sizes.target,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
});
