import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeNotice } from '#rules/notices.js';
import { DAY, MINUTE, minus } from '#rules/time.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { colors, fonts, radii, space } from '../../../theme/tokens';
import { formatRelative, formatWhen } from '../../../utils/time';
import { NoticeIcon } from './NoticeIcon';

function ageText(t, createdAt, now) {
  if (createdAt > minus(now, MINUTE)) return t('inbox.justNow');
  return (createdAt > minus(now, DAY) ? formatRelative : formatWhen)(createdAt, now);
}

export function NoticeCard({ notice, now, onPress }) {
  const { t } = useTranslation();
  const unread = !notice.readAt;
  const sentence = describeNotice(t, notice);
  const when = ageText(t, notice.createdAt, now);
  return (
    <Card
      highlighted={unread}
      label={t(unread ? 'inbox.unreadLabel' : 'inbox.label', { sentence, when })}
      onPress={onPress}
      style={styles.card}
    >
      <NoticeIcon type={notice.type} />
      <View style={styles.words}>
        <Text color={unread ? 'text' : 'secondary'} style={unread && styles.unread}>
          {sentence}
        </Text>
        <Text variant="caption" color="muted">
          {when}
        </Text>
      </View>
      <View style={[styles.dot, unread && styles.lit]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: space.xs },
  unread: { fontFamily: fonts.semiBold },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.pill },
  lit: { backgroundColor: colors.accent },
});
