import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUpcoming, whyNotScore } from '#rules/matches.js';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { useNow } from '../../../utils/clock';
import { Availability } from '../components/Availability';
import { MatchSummary } from '../components/MatchSummary';
import { ReadyCapsule } from '../components/ReadyCapsule';
import { ScoreCapsule } from '../components/ScoreCapsule';
import { Squads } from '../components/Squads';
import { useMatch } from '../queries';

/** Someone who leads both teams acts for the one whose squad is on screen. */
function capsuleFor(match, squadId, now) {
  const led = match?.viewer?.ledTeamIds ?? [];
  if (led.length === 0) return null;
  if (!isUpcoming(match, now))
    return whyNotScore(match, now) ? null : <ScoreCapsule match={match} />;
  const teamId = led.includes(squadId) ? squadId : led[0];
  return <ReadyCapsule key={teamId} match={match} teamId={teamId} />;
}

export function MatchDetail({ route }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useMatch(route.params.matchId);
  const match = hasData(query) ? query.data : null;
  const [chosenSquadId, setSquadId] = useState(null);
  const squadId = chosenSquadId ?? match?.viewer?.teamIds[0];
  const overline = match && t(`terms.sport.${match.sport}`);
  return (
    <Page
      header={<Header back overline={overline} title={t('matches.title')} />}
      capsule={capsuleFor(match, squadId, now)}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (
          <>
            <MatchSummary match={match} now={now} />
            {match.cancelReason ? (
              <Callout
                tone="warning"
                title={t('problems.match_cancelled')}
                message={match.cancelReason}
              />
            ) : null}
            {match.viewer ? (
              <>
                {isUpcoming(match, now) && <Availability match={match} />}
                <Squads match={match} teamId={squadId} onChangeTeam={setSquadId} />
              </>
            ) : (
              <Callout tone="neutral" icon="lock-outline" message={t('matches.outsider')} />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
