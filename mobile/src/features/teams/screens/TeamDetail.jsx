import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { AnswerPrompt } from '../../rosters/components/AnswerPrompt';
import { TeamActions } from '../components/TeamActions';
import { SavedHeader } from '../components/SavedHeader';
import { TeamMatches } from '../components/TeamMatches';
import { TeamStats } from '../components/TeamStats';
import { TeamTabs } from '../components/TeamTabs';
import { useTeam } from '../queries';

export function TeamDetail({ route, navigation }) {
  const { t } = useTranslation();
  const { teamId, tab } = route.params;
  const query = useTeam(teamId);
  const edit = hasData(query) && isLeader(query.data.viewer.role) && (
    <IconButton
      write
      icon="pencil-outline"
      label={t('teams.edit')}
      onPress={() => navigation.navigate('TeamForm', { teamId })}
    />
  );
  return (
    <Page header={<Header back title={t('teams.team')} actions={edit} />} onRefresh={query.refetch}>
      <QueryState key={teamId} query={query}>
        {(team) => (
          <>
            <SavedHeader team={team} />
            <Body key={tab} team={team} tab={tab} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

/** A notice about a request opens `tab`, which then comes first so that it needs no scrolling. */
function Body({ team, tab }) {
  const about = (
    <Fragment key="about">
      {team.description ? <Text color="secondary">{team.description}</Text> : null}
      {team.viewer.role ? <AnswerPrompt team={team} /> : null}
      <Overview team={team} />
    </Fragment>
  );
  if (team.archivedAt) return [about, <TeamMatches key="matches" team={team} />];
  const tabs = <TeamTabs key="tabs" team={team} initial={tab} />;
  return tab === 'requests' && isLeader(team.viewer.role) ? [tabs, about] : [about, tabs];
}

/** A team of one has no figures worth leading with, so its captain is first asked to invite. */
function Overview({ team }) {
  const parts = [<TeamStats key="stats" team={team} />, <TeamActions key="actions" team={team} />];
  return team.viewer.role && team.memberCount === 1 ? parts.reverse() : parts;
}
