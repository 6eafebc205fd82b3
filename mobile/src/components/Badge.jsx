import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A state as an icon and a word. `tone` names a `tones` token. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={sizes.icon.xs} color={colors[ink]} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
