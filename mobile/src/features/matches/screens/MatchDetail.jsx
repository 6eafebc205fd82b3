import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isUpcoming } from '#rules/matches.js';
import { whyNotReport } from '#rules/results.js';
import { isWeekly } from '#rules/series.js';
import { useMe } from '../../../api/me';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { MatchBooking } from '../../bookings/components/MatchBooking';
import { VenueAlerts } from '../../bookings/components/VenueAlerts';
import { AddToCalendar } from '../../calendar/components/AddToCalendar';
import { MatchRating } from '../../ratings/components/MatchRating';
import { CanYouPlay } from '../components/CanYouPlay';
import { History } from '../components/History';
import { MatchSummary } from '../components/MatchSummary';
import { MyPlace } from '../components/MyPlace';
import { NextStep } from '../components/NextStep';
import { NoSuchMatch } from '../components/NoSuchMatch';
import { PlayAgain } from '../components/PlayAgain';
import { ReadyCapsule } from '../components/ReadyCapsule';
import { ShareSummary } from '../components/ShareSummary';
import { Squads } from '../components/Squads';
import { StandIns } from '../components/StandIns';
import { Tally } from '../components/Tally';
import { TournamentRow } from '../components/TournamentRow';
import { ManageMatch } from '../edit/ManageMatch';
import { ProposedMove } from '../edit/ProposedMove';
import { useEditSheet } from '../edit/useEditSheet';
import { phaseOf } from '../fixture';
import { useMatch } from '../queries';
import { ReportCapsule } from '../result/ReportCapsule';
import { Reports } from '../result/Reports';
import { ReportSheet } from '../result/ReportSheet';
import { FindPlayers } from '../wanted/FindPlayers';
import { OpenPosts } from '../wanted/OpenPosts';

/** Someone in both teams acts for the one whose squad is on screen. */
const actingFor = (teamIds = [], squadId) => (teamIds.includes(squadId) ? squadId : teamIds[0]);

export function MatchDetail({ route }) {
  const { t } = useTranslation();
  const now = useNow();
  const me = useMe();
  const query = useMatch(route.params.matchId);
  const match = hasData(query) ? query.data : null;
  const viewer = match?.viewer;
  const sheet = useEditSheet(match);
  const [chosenSquadId, setSquadId] = useState(null);
  const [reportingFor, setReportingFor] = useState(null);
  const squadId = chosenSquadId ?? viewer?.ledTeamIds[0] ?? viewer?.teamIds[0];
  const ledId = actingFor(viewer?.ledTeamIds, squadId);
  const isOpen = Boolean(viewer) && isUpcoming(match, now);
  const phase = match && phaseOf(match, now);
  const isFinished = !['scheduled', 'playing', 'cancelled'].includes(phase);
  const sport = match && t(`terms.sport.${match.sport}`);

  const header = (
    <Header
      back
      overline={match && isWeekly(match) ? t('matches.weekly', { sport }) : sport}
      title={t('matches.title')}
      actions={
        viewer &&
        phase !== 'cancelled' && (
          <ShareSummary match={match} teamId={actingFor(viewer.teamIds, squadId)} isOpen={isOpen} />
        )
      }
    />
  );

  if (query.error?.status === 404) {
    return (
      <Page header={header}>
        <NoSuchMatch />
      </Page>
    );
  }

  function capsule() {
    if (!ledId) return null;
    if (!isOpen) {
      const isDue =
        !match.resultState && !whyNotReport({ match, teamId: ledId, userId: me.id, now });
      return isDue ? <ReportCapsule onPress={() => setReportingFor(ledId)} /> : null;
    }
    return (
      <ReadyCapsule
        match={match}
        teamId={ledId}
        now={now}
        onDoubt={query.refetch}
        onOpen={sheet.open}
      />
    );
  }

  // Cancel is near the foot of the page and its result at the top, where a new page starts.
  const key = match?.status === 'cancelled' ? 'cancelled' : 'on';
  return (
    <>
      <Page
        key={key}
        header={header}
        capsule={capsule()}
        contentStyle={styles.content}
        onRefresh={query.refetch}
      >
        <QueryState query={query}>
          {() => (
            <>
              {viewer && <ProposedMove match={match} now={now} onOpen={sheet.open} />}
              <MatchSummary match={match} now={now}>
                {isOpen &&
                  viewer.teamIds.map((id) => (
                    <Tally key={id} match={match} teamId={id} now={now} onOpen={sheet.open} />
                  ))}
                {viewer && !isOpen && phase !== 'cancelled' && <MyPlace match={match} isClosed />}
              </MatchSummary>
              {viewer && <Reports match={match} now={now} onReport={setReportingFor} />}
              {/* It outlasts its button, so that nothing that comes in takes it from the typist. */}
              {reportingFor && viewer && (
                <ReportSheet
                  match={match}
                  teamId={reportingFor}
                  now={now}
                  onClose={() => setReportingFor(null)}
                />
              )}
              <MatchRating match={match} now={now} />
              {match.cancelReason ? (
                <Callout
                  tone="warning"
                  title={t('problems.match_cancelled')}
                  message={match.cancelReason}
                />
              ) : null}
              <VenueAlerts match={match} teamId={ledId} now={now} />
              {isOpen && <CanYouPlay match={match} />}
              {isOpen && ledId && <OpenPosts match={match} teamId={ledId} onOpen={sheet.open} />}
              <TournamentRow match={match} />
              {isFinished && viewer && (
                <PlayAgain
                  match={match}
                  ledId={ledId}
                  now={now}
                  isMain={phase === 'completed' && !match.resultState}
                />
              )}
              {viewer ? (
                <>
                  <Squads match={match} teamId={squadId} now={now} onChangeTeam={setSquadId} />
                  {/* Whatever comes and goes with the answers is below the rows, and moves none. */}
                  {isOpen && ledId === squadId && (
                    <NextStep match={match} teamId={ledId} now={now}>
                      <FindPlayers match={match} teamId={ledId} onOpen={sheet.open} />
                    </NextStep>
                  )}
                  {ledId === squadId && <StandIns match={match} teamId={ledId} isOpen={isOpen} />}
                  {isOpen && <MatchBooking match={match} teamId={ledId} />}
                  {isOpen && <AddToCalendar matchId={match.id} />}
                  {ledId && (
                    <ManageMatch match={match} teamId={ledId} now={now} onOpen={sheet.open} />
                  )}
                  <History match={match} now={now} />
                </>
              ) : (
                <Callout tone="neutral" icon="lock-outline" message={t('matches.outsider')} />
              )}
            </>
          )}
        </QueryState>
      </Page>
      {sheet.element}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingTop: space.xs } });
