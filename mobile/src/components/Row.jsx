import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * One line of a list. It starts with an `icon` in a `tone`, or any `leading` node. With `onPress`
 * the whole row is a button, and ends in a chevron unless `trailing` is given.
 */
export function Row({ icon, tone = 'accent', leading, title, subtitle, trailing, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  const { ink, tint } = tones[tone];
  return (
    <Frame style={styles.row} {...props}>
      {icon && (
        <View style={[styles.tile, { backgroundColor: tint }]}>
          <Icon name={icon} size={sizes.icon.md} color={colors[ink]} />
        </View>
      )}
      {leading}
      <View style={styles.words}>
        <Text variant="strong" color={tone === 'error' ? ink : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {props.onPress && trailing === undefined && (
        <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  words: { flex: 1, gap: space.xxs },
});
