import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { loadMore, NextPage } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { sizes, space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { formatDay, formatTime } from '../../../utils/time';
import { useNewsInView } from '../../notices/newsInView';
import { lastSeqOf } from '../cache';
import { useSeen } from '../useSeen';
import { senderOf } from '../wording';
import { Bubble } from './Bubble';
import { Received } from './Received';
import { Unsent } from './Unsent';

// Holds the reader's place when a message arrives, unless they are at the latest one.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: sizes.row };

/** The list is upside down, so it opens at the latest message and its end is the past. */
export function MessageList({ ref, conversation, history, outbox, onMore, onShowLatest }) {
  const { t } = useTranslation();
  const now = useNow();
  const me = useMe();
  const news = useNewsInView((notice) => notice.conversationId === conversation.id);
  const rows = [...history.messages, ...outbox.unsent].reverse();
  const dayOf = (row) => row && formatDay(row.createdAt ?? now, now);

  const [isAtLatest, setIsAtLatest] = useState(true);
  useSeen(conversation, isAtLatest ? lastSeqOf(history.messages) : 0);

  function onScroll(event) {
    news.onScroll(event);
    setIsAtLatest(event.nativeEvent.contentOffset.y < sizes.row);
  }

  function bubbleOf(message, previous, startsDay) {
    const time = formatTime(message.createdAt);
    if (message.senderId === me.id) {
      return <Bubble mine text={message.text} status={t('chat.sent', { time })} />;
    }
    const team = conversation.teams.find(({ id }) => id === message.teamId).name;
    const continues = !startsDay && previous.senderId === message.senderId;
    const sender = !continues && t('chat.sender', { name: senderOf(t, message), team });
    return <Received message={message} sender={sender} time={time} onMore={onMore} />;
  }

  function renderRow({ item, index }) {
    const previous = rows[index + 1];
    const startsDay = dayOf(item) !== dayOf(previous);
    return (
      <View style={styles.row}>
        {startsDay && (
          <Text variant="caption" color="muted" center style={styles.day}>
            {dayOf(item)}
          </Text>
        )}
        {item.seq ? (
          bubbleOf(item, previous, startsDay)
        ) : (
          <Unsent entry={item} outbox={outbox} readOnly={conversation.readOnly} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlatList
        onScroll={onScroll}
        ref={ref}
        inverted
        role="log"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.id ?? row.clientId}
        renderItem={renderRow}
        ListFooterComponent={<NextPage query={history.query} />}
        onEndReached={() => loadMore(history.query)}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtLatest && conversation.unreadCount > 0 && (
        <Button
          compact
          icon="arrow-down"
          title={t('chat.newBelow', { count: conversation.unreadCount })}
          onPress={onShowLatest}
          style={styles.latest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter },
  latest: { alignSelf: 'center', marginTop: space.sm },
  row: { paddingVertical: space.xs },
  day: { paddingTop: space.sm, paddingBottom: space.md },
});
