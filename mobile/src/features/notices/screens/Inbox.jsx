import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Failure } from '../../../components/Failure';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { Notifier } from '../../../services/notifier';
import { useNow } from '../../../utils/clock';
import { AlertsOffer } from '../components/AlertsOffer';
import { NoticeCard } from '../components/NoticeCard';
import { useNewsInView } from '../newsInView';
import { useMarkRead, useNotices, useUnreadCount } from '../queries';
import { useOpenNotice } from '../useOpenNotice';

export function Inbox() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useNotices();
  const open = useOpenNotice();
  const news = useNewsInView((notice) => !notice.conversationId);
  const markRead = useMarkRead();
  const markAll = () => markRead.mutate(undefined, { onSuccess: () => Notifier.clear() });
  const actions = useUnreadCount() > 0 && (
    <IconButton write icon="check-all" label={t('inbox.markAllRead')} onPress={markAll} />
  );
  return (
    <Page scroll={false} header={<Header back title={t('inbox.title')} actions={actions} />}>
      <PagedList
        {...news}
        query={query}
        header={
          <>
            <Failure error={markRead.error} onRetry={markAll} />
            <AlertsOffer />
          </>
        }
        renderItem={(notice) => (
          <NoticeCard notice={notice} now={now} onPress={() => open(notice)} />
        )}
        empty={
          <EmptyState icon="bell-outline" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />
        }
      />
    </Page>
  );
}
