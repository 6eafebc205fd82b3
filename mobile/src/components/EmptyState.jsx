import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says what is missing and what to do next. `action` holds the props of a `Button`. */
export function EmptyState({ icon, tone = 'accent', title, hint, action }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={styles.empty}>
      <View style={[styles.emblem, { backgroundColor: tint }]}>
        <Icon name={icon} size={sizes.icon.xl} color={colors[ink]} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text color="secondary" center>
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.huge,
  },
  emblem: {
    width: sizes.emblem,
    height: sizes.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radii.pill,
  },
  action: { marginTop: space.md },
});
