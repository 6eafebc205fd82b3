import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { FixtureRow } from '../../matches/components/FixtureRow';
import { useMatchHistory, useTeam } from '../../teams/queries';

export function MatchHistory({ route }) {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const name = useTeam(teamId).data?.name;
  return (
    <Page scroll={false} header={<Header back overline={name} title={t('teams.history')} />}>
      <PagedList
        query={useMatchHistory(teamId)}
        renderItem={(match) => (
          <Card variant="rows">
            <FixtureRow match={match} teamId={teamId} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="scoreboard-outline"
            title={t('teams.noResults')}
            hint={t('teams.noResultsHint')}
          />
        }
      />
    </Page>
  );
}
