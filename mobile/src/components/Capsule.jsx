import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

/** A screen's deciding action, for `Page`'s `capsule`. `action` holds the props of a `Button`. */
export function Capsule({ title, caption, captionColor = 'secondary', action }) {
  return (
    <View style={styles.capsule}>
      <View aria-live="polite" style={styles.summary}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color={captionColor} numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: sizes.capsule,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.xl,
    borderRadius: sizes.capsule / 2,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
    backgroundColor: colors.sheet,
    ...shadows.float,
  },
  summary: { flex: 1 },
  action: { maxWidth: '60%', borderRadius: radii.pill },
});
