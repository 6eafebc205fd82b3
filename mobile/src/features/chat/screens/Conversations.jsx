import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { useNow } from '../../../utils/clock';
import { ConversationCard } from '../components/ConversationCard';
import { useConversations } from '../queries';

export function Conversations({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useConversations();
  return (
    <Page scroll={false} header={<Header back title={t('chat.title')} />}>
      <PagedList
        query={query}
        renderItem={(conversation) => (
          <ConversationCard
            conversation={conversation}
            now={now}
            onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
          />
        )}
        empty={
          <EmptyState icon="forum-outline" title={t('chat.empty')} hint={t('chat.emptyHint')} />
        }
      />
    </Page>
  );
}
