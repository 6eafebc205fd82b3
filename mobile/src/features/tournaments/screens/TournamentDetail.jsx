import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { HiddenCallout } from '../../../components/Hidden';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { MoreMenu } from '../../safety/components/MoreMenu';
import { CallOff } from '../components/CallOff';
import { Entrants } from '../components/Entrants';
import { TournamentFacts } from '../components/TournamentFacts';
import { TournamentHeading } from '../components/TournamentHeading';
import { Winner } from '../components/Winner';
import { useTournament } from '../queries';
import { shownStatusOf } from '../wording';

export function TournamentDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = useTournament(tournamentId);
  const canChange = useMe().id === query.data?.organiserId && !query.data.cancelledAt;
  const edit = canChange && (
    <IconButton
      write
      icon="pencil-outline"
      label={t('tournaments.edit')}
      onPress={() => navigation.navigate('TournamentForm', { tournamentId })}
    />
  );
  const more = hasData(query) && (
    <MoreMenu kind="tournament" id={tournamentId} name={query.data.name} />
  );
  return (
    <Page
      header={<Header back title={t('tournaments.one')} actions={edit || more} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(tournament) => (
          <>
            <TournamentHeading tournament={tournament} variant="headline" level={2} />
            {tournament.hiddenAt && <HiddenCallout kind="tournament" />}
            {tournament.cancelledAt ? (
              <Callout
                tone="warning"
                title={t('tournaments.callOff.done')}
                message={tournament.cancelReason}
              />
            ) : null}
            {shownStatusOf(tournament) === 'completed' && (
              <Winner tournament={tournament} isOrganiser={canChange} />
            )}
            <TournamentFacts tournament={tournament} />
            <Entrants tournament={tournament} isOrganiser={canChange} />
            {canChange && tournament.status !== 'completed' && <CallOff id={tournamentId} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
