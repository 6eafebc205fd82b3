import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Count } from '../components/Count';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { colors, radii, sizes, space, TIGHT_TEXT_SCALE } from '../theme/tokens';
import { driver } from '../utils/motion';

const useNoCount = () => 0;

export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={t('common.mainTabs')} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            title={descriptors[key].options.title}
            {...descriptors[key].options.tab}
            current={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ title, icon, activeIcon, useCount = useNoCount, current, onPress }) {
  const { t } = useTranslation();
  const count = useCount();
  const [lift] = useState(() => new Animated.Value(Number(current)));
  useEffect(() => {
    const spring = Animated.spring(lift, { toValue: Number(current), speed: 24, ...driver });
    spring.start();
    return () => spring.stop();
  }, [current, lift]);

  const ink = current ? 'accent' : 'muted';
  const upTo = (from, to) => lift.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform = [{ translateY: upTo(0, -space.xxs) }, { scale: upTo(1, 1.18) }];
  return (
    <Tappable
      role="tab"
      label={count ? t('common.counted', { label: title, number: count }) : title}
      aria-selected={current}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={{ transform }}>
        <Icon name={current ? activeIcon : icon} size={sizes.icon.md} color={colors[ink]} />
      </Animated.View>
      <Text
        variant="caption"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {title}
      </Text>
      <Count value={count} style={styles.count} />
      <View style={[styles.dash, current && styles.lit]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.hairline, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  count: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
  dash: { ...sizes.dash, borderRadius: radii.pill },
  lit: { backgroundColor: colors.accent },
});
