import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Tappable } from './Tappable';

/**
 * `variant` is "form" for roomy fields or "rows" for a group of `Row`s. With `onPress` the whole
 * card is one button, so it must hold no other control.
 */
export function Card({ variant, highlighted, style, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame
      style={[styles.card, styles[variant], highlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

/**
 * One card as the rows of a `LongList`, whose gap `between` must be 0: each of the keyed `children`
 * in a slice of the frame. `spaceAbove` parts it from the card before.
 */
export const cardRows = (children, { variant, spaceAbove = 0 } = {}) =>
  children.map((child, index) => {
    const [edge, gap] = variant === 'rows' ? [space.xs, 0] : [space.lg, space.md];
    const style = [
      styles.slice,
      index === 0 ? [styles.top, { paddingTop: edge, marginTop: spaceAbove }] : { paddingTop: gap },
      index === children.length - 1 && [styles.bottom, { paddingBottom: edge }],
    ];
    return (
      <View key={child.key} style={style}>
        {child}
      </View>
    );
  });

const surface = { borderColor: colors.line, backgroundColor: colors.card };

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    ...surface,
  },
  slice: {
    paddingHorizontal: space.lg,
    borderLeftWidth: sizes.hairline,
    borderRightWidth: sizes.hairline,
    ...surface,
  },
  top: {
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: {
    borderBottomWidth: sizes.hairline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  form: { gap: space.lg, borderRadius: radii.form },
  rows: { gap: 0, paddingVertical: space.xs },
  highlighted: { borderColor: colors.accentLine },
});
