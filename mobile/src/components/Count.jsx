import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, sizes, space } from '../theme/tokens';
import { Text } from './Text';

const MOST = 99;

/** A small number on a control, hidden at zero. The control's own label should say it too. */
export function Count({ value, quiet, style }) {
  if (!value) return null;
  return (
    <View style={[styles.pill, quiet && styles.quiet, style]}>
      <Text variant="caption" color={quiet ? 'secondary' : 'onAccent'} style={styles.number}>
        {value > MOST ? `${MOST}+` : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: sizes.count,
    minHeight: sizes.count,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  quiet: { backgroundColor: colors.shimmer },
  number: { fontFamily: fonts.bold },
});
