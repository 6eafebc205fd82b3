import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { teamIdsOf } from '#rules/sides.js';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HiddenCallout } from '../../../components/Hidden';
import { Page } from '../../../components/Page';
import { hasData, NoData } from '../../../components/QueryState';
import { useBooking } from '../../bookings/queries';
import { useMyTeams } from '../../teams/queries';
import { NewMatchForm } from '../components/NewMatchForm';
import { useMatch } from '../../matches/queries';

/** Starts from a `teamId`, a `bookingId`, a match to play again (`againId`), or from nothing. */
export function NewMatch({ navigation, route }) {
  const { t } = useTranslation();
  const { teamId, bookingId, againId } = route.params ?? {};
  const myTeams = useMyTeams();
  const booking = useBooking(bookingId);
  const again = useMatch(againId);
  const header = <Header back title={t('newMatch.title')} />;

  const awaited = [myTeams, bookingId && booking, againId && again].find(
    (query) => query && !hasData(query),
  );
  if (awaited) {
    return (
      <Page header={header}>
        <NoData query={awaited} />
      </Page>
    );
  }

  function canPlay({ id, viewer }) {
    if (!isLeader(viewer.role)) return false;
    if (again.data) return teamIdsOf(again.data).includes(id);
    return !booking.data?.teamId || booking.data.teamId === id;
  }
  const led = myTeams.data.filter(canPlay);
  const teams = led.filter(({ hiddenAt }) => !hiddenAt);
  const isMeant = ({ id }) => !teamId || id === teamId;
  if (teams.some(isMeant)) {
    return (
      <NewMatchForm
        key={[teamId, bookingId, againId].join()}
        header={header}
        teams={teams}
        teamId={teamId}
        booking={booking.data}
        again={again.data}
      />
    );
  }
  if (led.some(isMeant)) {
    return (
      <Page header={header}>
        <HiddenCallout kind="team" />
      </Page>
    );
  }
  if (myTeams.data.every(({ viewer }) => !viewer.role)) {
    const toTeams = () => navigation.popTo('Tabs', { screen: 'Teams' });
    return (
      <Page header={header}>
        <EmptyState
          icon="account-group"
          title={t('home.noTeam.title')}
          hint={t('newMatch.noTeamHint')}
          action={{ title: t('home.noTeam.action'), onPress: toTeams }}
        />
      </Page>
    );
  }
  return (
    <Page header={header}>
      <EmptyState
        icon="crown-outline"
        title={t('newMatch.leadersOnly')}
        hint={t('newMatch.leadersOnlyHint')}
        action={{ title: t('newMatch.createTeam'), onPress: () => navigation.replace('TeamForm') }}
      />
    </Page>
  );
}
