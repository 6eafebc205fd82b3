import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Count } from './Count';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A titled part of a screen. `action` is `{title, label?, onPress}`, such as "See all". */
export function Section({ title, count, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Text variant="heading" level={2} style={styles.title}>
          {title}
        </Text>
        <Count value={count} quiet />
        {action && (
          <Tappable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="accent">
              {action.title}
            </Text>
          </Tappable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1, minWidth: 0 },
  action: {
    marginLeft: 'auto',
    marginVertical: -space.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
