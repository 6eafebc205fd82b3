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

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  form: { gap: space.lg, borderRadius: radii.form },
  rows: { gap: 0, paddingVertical: space.xs },
  highlighted: { borderColor: colors.accentLine },
});
