import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { hasData, NoData, RefreshFailure } from '../../../components/QueryState';
import { sizes, space } from '../../../theme/tokens';
import { lastSeqOf } from '../cache';
import { useMessages } from '../useMessages';
import { useSeen } from '../useSeen';
import { useUnsent } from '../useUnsent';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** A conversation's messages, above the composer or the reason that there is none. */
export function Thread({ conversation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const list = useRef(null);
  const history = useMessages(conversation.id);
  const outbox = useUnsent(conversation.id, history);
  const { query, messages } = history;
  const loaded = hasData(query);
  useSeen(conversation, loaded ? lastSeqOf(messages) : 0);

  function send(text) {
    outbox.send(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {loaded && messages.length + outbox.unsent.length > 0 ? (
        <MessageList ref={list} conversation={conversation} history={history} outbox={outbox} />
      ) : (
        <ScrollView contentContainerStyle={styles.gutter}>
          {loaded ? (
            <EmptyState
              icon="forum-outline"
              title={t('chat.noMessages')}
              hint={t(`chat.noMessagesHint.${conversation.kind}`)}
            />
          ) : (
            <NoData query={query} />
          )}
        </ScrollView>
      )}
      <View style={[styles.gutter, styles.foot, { paddingBottom: insets.bottom + space.md }]}>
        <RefreshFailure query={query} />
        {conversation.readOnly ? (
          <Callout
            tone="neutral"
            icon="lock-outline"
            title={t('chat.readOnly')}
            message={t('problems.chat_read_only')}
          />
        ) : (
          <Composer conversationId={conversation.id} disabled={!loaded} onSend={send} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: sizes.gutter },
  foot: { gap: space.sm, paddingTop: space.sm },
});
