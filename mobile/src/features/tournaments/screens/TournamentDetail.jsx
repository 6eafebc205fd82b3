import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { HiddenCallout } from '../../../components/Hidden';
import { IconButton } from '../../../components/IconButton';
import { Page, PageBody } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { MoreMenu } from '../../safety/components/MoreMenu';
import { Overview } from '../components/Overview';
import { ShareTournament } from '../components/ShareTournament';
import { TournamentHeading } from '../components/TournamentHeading';
import { TournamentTabs } from '../components/TournamentTabs';
import { useLiveTournament } from '../queries';

export function TournamentDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId, tab } = route.params;
  const query = useLiveTournament(tournamentId);
  const isMine = useMe().id === query.data?.organiserId;
  const canChange = isMine && !query.data.cancelledAt;
  const edit = canChange && (
    <IconButton
      write
      icon="pencil-outline"
      label={t('tournaments.edit')}
      onPress={() => navigation.navigate('TournamentForm', { tournamentId })}
    />
  );
  const more = hasData(query) && !isMine && (
    <MoreMenu kind="tournament" id={tournamentId} name={query.data.name} />
  );
  const actions = (
    <>
      {hasData(query) && !query.data.hiddenAt && <ShareTournament tournament={query.data} />}
      {edit || more}
    </>
  );
  // Drawing and calling off start at the foot of the page, and their outcome shows at its top.
  const stage = query.data?.cancelledAt ?? query.data?.fixtures[0]?.id;
  return (
    <Page header={<Header back title={t('tournaments.one')} actions={actions} />} scroll={false}>
      <PageBody key={stage} onRefresh={query.refetch}>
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
              {tournament.format ? (
                <TournamentTabs
                  tournament={tournament}
                  isOrganiser={canChange}
                  tab={tab}
                  onChange={(next) => navigation.setParams({ tab: next })}
                />
              ) : (
                <Overview tournament={tournament} isOrganiser={canChange} />
              )}
            </>
          )}
        </QueryState>
      </PageBody>
    </Page>
  );
}
