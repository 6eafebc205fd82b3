import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Entrants } from '../components/Entrants';
import { TournamentFacts } from '../components/TournamentFacts';
import { TournamentHeading } from '../components/TournamentHeading';
import { Winner } from '../components/Winner';
import { useTournament } from '../queries';

export function TournamentDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = useTournament(tournamentId);
  const isOrganiser = useMe().id === query.data?.organiserId;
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
            <Entrants tournament={tournament} isOrganiser={isOrganiser} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
