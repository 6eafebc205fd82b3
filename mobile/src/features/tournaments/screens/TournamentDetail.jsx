import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { TournamentFacts } from '../components/TournamentFacts';
import { TournamentHeading } from '../components/TournamentHeading';
import { Winner } from '../components/Winner';
import { useTournament } from '../queries';
import { useEntrantList } from '../useEntrantList';

export function TournamentDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = useTournament(tournamentId);
  const isOrganiser = useMe().id === query.data?.organiserId;
  const entrants = useEntrantList(tournamentId, hasData(query) && query.data, isOrganiser);
  const edit = isOrganiser && (
    <IconButton
      write
      icon="pencil-outline"
      label={t('tournaments.edit')}
      onPress={() => navigation.navigate('TournamentForm', { tournamentId })}
    />
  );
  return (
    <Page
      header={<Header back title={t('tournaments.one')} actions={edit} />}
      list={entrants}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(tournament) => (
          <>
            <TournamentHeading tournament={tournament} variant="headline" level={2} />
            {tournament.status === 'completed' && (
              <Winner tournament={tournament} isOrganiser={isOrganiser} />
            )}
            <TournamentFacts tournament={tournament} />
            <Section title={t('tournaments.teams')} count={tournament.teams.length} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
