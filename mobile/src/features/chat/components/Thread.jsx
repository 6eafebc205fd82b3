import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { hasData, NoData, RefreshFailure } from '../../../components/QueryState';
import { sizes, space } from '../../../theme/tokens';
import { MoreSheet } from '../../safety/components/MoreSheet';
import { useHasDraft } from '../drafts';
import { useMessages } from '../useMessages';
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
  const { readOnly } = conversation;
  const hasDraft = useHasDraft(conversation.id);
  // Held here, since blocking its sender takes the message out of the list.
  const [chosen, setChosen] = useState(null);

  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  function send(text) {
    outbox.send(text);
    showLatest();
  }

  return (
    <>
      {loaded && messages.length + outbox.unsent.length > 0 ? (
        <MessageList
          ref={list}
          conversation={conversation}
          history={history}
          outbox={outbox}
          onMore={setChosen}
          onShowLatest={showLatest}
        />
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
        {readOnly && (
          <Callout
            tone="neutral"
            icon="lock-outline"
            title={t('chat.readOnly', { context: hasDraft ? 'draft' : undefined })}
            message={t('problems.chat_read_only', { context: conversation.teamGone })}
          />
        )}
        {(!readOnly || hasDraft) && (
          <Composer conversationId={conversation.id} disabled={!loaded || readOnly} onSend={send} />
        )}
      </View>
      {chosen && (
        <MoreSheet
          kind="message"
          id={chosen.id}
          name={t('safety.messageFrom', { name: chosen.senderName })}
          author={{ id: chosen.senderId, name: chosen.senderName }}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: sizes.gutter },
  foot: { gap: space.sm, paddingTop: space.sm },
});
