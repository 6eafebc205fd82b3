import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api/me';
import { Card } from '../../../components/Card';
import { Count } from '../../../components/Count';
import { Spoken } from '../../../components/Spoken';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { formatDay, formatTime } from '../../../utils/time';
import { headingOf, previewOf } from '../wording';

export function ConversationCard({ conversation, now, onPress }) {
  const { t } = useTranslation();
  const me = useMe();
  const { unreadCount, updatedAt, lastMessage } = conversation;
  const { team, title, side } = headingOf(t, conversation);
  const preview = previewOf(t, conversation, me.id);
  const day = formatDay(updatedAt, now);
  const unread = unreadCount > 0;
  return (
    <Card highlighted={unread} onPress={onPress} style={styles.card}>
      <TeamLogo team={team} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.grow}>
            {title}
          </Text>
          {lastMessage && (
            <Text variant="caption" color={unread ? 'accent' : 'muted'}>
              {day === formatDay(now, now) ? formatTime(updatedAt) : day}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {side}
        </Text>
        <View style={styles.line}>
          <Text color={unread ? 'text' : 'secondary'} numberOfLines={1} style={styles.grow}>
            {preview}
          </Text>
          {unread && (
            <Spoken label={t('chat.unread', { number: unreadCount })}>
              <Count value={unreadCount} />
            </Spoken>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
