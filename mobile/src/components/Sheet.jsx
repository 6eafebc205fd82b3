import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../theme/tokens';
import { driver } from '../utils/motion';
import { IconButton } from './IconButton';
import { KeyboardAvoider } from './KeyboardScroll';
import { Layer } from './layers/Layer';
import { RevealingScroll } from './RevealingScroll';
import { Text } from './Text';

/**
 * A panel over the bottom of the screen, whose children exist only while it is `visible`. It
 * scrolls them, unless `fill` gives them the full height for a list of their own. A `footer` stays
 * in sight below them. A `tall` one keeps its height, so that what appears late moves no field.
 */
export function Sheet({ visible, ...props }) {
  if (!visible) return null;
  return (
    <Layer label={props.title} onClose={props.onClose}>
      <Panel {...props} />
    </Layer>
  );
}

function Panel({ title, onClose, fill, tall = fill, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(sizes.capsule));
  useEffect(() => {
    const rise = Animated.timing(drop, { toValue: 0, duration: 160, ...driver });
    rise.start();
    return rise.stop;
  }, [drop]);

  const placing = { paddingBottom: insets.bottom, transform: [{ translateY: drop }] };
  return (
    <KeyboardAvoider style={styles.scrim}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[styles.outside, { minHeight: insets.top + space.huge }]}
      />
      <Animated.View style={[styles.panel, tall && styles.tall, placing]}>
        <View style={styles.handle} />
        <View style={styles.top}>
          <Text variant="heading" level={2} style={styles.grow}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>

        {fill ? (
          <View style={[styles.content, styles.list]}>{children}</View>
        ) : (
          <RevealingScroll
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, footer && styles.aboveFooter]}
          >
            {children}
          </RevealingScroll>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  panel: {
    width: '100%',
    maxWidth: sizes.sheet,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  tall: { height: '88%' },
  handle: {
    ...sizes.handle,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldLine,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
  },
  grow: { flex: 1 },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.md },
  aboveFooter: { paddingBottom: 0 },
  list: { flex: 1, gap: space.sm, paddingBottom: 0 },
});
