import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Row } from './Row';

/** A `Row` that is one switch, so all of it can be tapped. */
export function SwitchRow({ value, onChange, ...row }) {
  return (
    <Row
      role="switch"
      label={row.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.target,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.shimmer,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: sizes.icon.sm,
    height: sizes.icon.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
});
