import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One line about something that waits for the user. It starts with an `icon` or any `leading` node. */
export function Strip({ icon, leading, title, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.strip}>
      {icon ? <Icon name={icon} size={sizes.icon.md} color={colors.accent} /> : leading}
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Icon name="chevron-right" size={sizes.icon.md} color={colors.accent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1 },
});
