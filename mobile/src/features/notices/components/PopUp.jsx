import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeNotice } from '#rules/notices.js';
import { SECOND } from '#rules/time.js';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, radii, shadows, sizes, space } from '../../../theme/tokens';
import { driver } from '../../../utils/motion';
import { NoticeIcon } from './NoticeIcon';

const SHOWN_FOR = 5 * SECOND;

// A notice may name two long teams before it gives the time. Of a chat message, the start will do.
const linesFor = ({ type }) => (type === 'message_received' ? 3 : 8);

/** A notice that has just arrived, over the top of the screen. Give it the notice's id as `key`. */
export function PopUp({ notice, onOpen, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sentence = describeNotice(t, notice);
  const [entry] = useState(() => new Animated.Value(0));
  const close = useEffectEvent(onClose);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(sentence);
    const spring = Animated.spring(entry, { toValue: 1, speed: 24, bounciness: 0, ...driver });
    spring.start();
    const timer = setTimeout(() => close(), SHOWN_FOR);
    return () => {
      spring.stop();
      clearTimeout(timer);
    };
  }, [entry, sentence]);

  const translateY = entry.interpolate({ inputRange: [0, 1], outputRange: [-space.xxl, 0] });
  const place = {
    top: insets.top + space.xs,
    left: insets.left + space.sm,
    right: insets.right + space.sm,
  };
  return (
    <Animated.View
      role="alert"
      style={[styles.popUp, place, { opacity: entry, transform: [{ translateY }] }]}
    >
      <Tappable label={sentence} onPress={onOpen} style={styles.notice}>
        <NoticeIcon type={notice.type} />
        <Text variant="label" numberOfLines={linesFor(notice)} style={styles.words}>
          {sentence}
        </Text>
      </Tappable>
      <IconButton icon="close" label={t('inbox.dismiss')} onPress={onClose} style={styles.close} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  popUp: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.accentLine,
    backgroundColor: colors.sheet,
    ...shadows.float,
  },
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  close: { borderColor: colors.clear, backgroundColor: colors.clear },
});
