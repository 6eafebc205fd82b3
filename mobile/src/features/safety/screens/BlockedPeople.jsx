import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { BlockedPerson } from '../components/BlockedPerson';
import { useBlockedPeople } from '../queries';

export function BlockedPeople() {
  const { t } = useTranslation();
  const query = useBlockedPeople();
  return (
    <Page scroll={false} header={<Header back title={t('safety.blocked.title')} />}>
      <PagedList
        query={query}
        keyExtractor={({ userId }) => userId}
        renderItem={(person) => <BlockedPerson person={person} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('safety.blocked.empty')}
            hint={t('safety.blocked.emptyHint')}
          />
        }
      />
    </Page>
  );
}
