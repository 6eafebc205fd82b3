import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { driver } from '../utils/motion';

/** Pulsing cards of the given `heights`, in place of content that is loading. */
export function Skeleton({ heights = [sizes.skeleton, sizes.skeleton, sizes.skeleton] }) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue) => Animated.timing(opacity, { toValue, duration: 700, ...driver });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, { opacity }]}
    >
      {heights.map((height, index) => (
        <Animated.View key={index} style={[styles.card, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  card: { borderRadius: radii.card, backgroundColor: colors.shimmer },
});
