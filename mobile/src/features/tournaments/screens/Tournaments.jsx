import { useTranslation } from 'react-i18next';
import { TOURNAMENT_STATUSES } from '#rules/tournaments.js';
import { useMe } from '../../../api/me';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { Tabs } from '../../../components/Tabs';
import { TournamentCard } from '../components/TournamentCard';
import { useTournaments } from '../queries';

export function Tournaments({ navigation, route }) {
  const { t } = useTranslation();
  const asked = route.params?.status;
  const status = TOURNAMENT_STATUSES.includes(asked) ? asked : TOURNAMENT_STATUSES[0];
  const query = useTournaments({ status });
  const add = useMe().role === 'owner' && (
    <IconButton
      accent
      write
      icon="plus"
      label={t('tournaments.new')}
      onPress={() => navigation.navigate('TournamentForm')}
    />
  );
  return (
    <Page scroll={false} header={<Header title={t('tournaments.title')} actions={add} />}>
      <Tabs
        options={TOURNAMENT_STATUSES.map((value) => ({
          value,
          label: t(`tournaments.status.${value}`),
        }))}
        value={status}
        onChange={(chosen) => navigation.setParams({ status: chosen })}
      />
      <PagedList
        key={status}
        query={query}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={t('tournaments.none')}
            hint={t(`tournaments.noneHint.${status}`)}
          />
        }
      />
    </Page>
  );
}
