import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { useMatch } from '../../matches/queries';
import { useMyTeams } from '../../teams/queries';
import { ChallengeForm } from '../components/ChallengeForm';

export function ChallengeComposer({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMyTeams();
  const preset = route.params ?? {};
  const moving = useMatch(preset.moveId);
  const ledTeams = query.data?.filter(
    (team) => isLeader(team.viewer.role) && (!preset.moveId || team.id === preset.fromTeamId),
  );
  return (
    <Page
      header={<Header back title={t(preset.moveId ? 'matches.move.action' : 'challenges.new')} />}
    >
      <QueryState query={preset.moveId && !hasData(moving) ? moving : query}>
        {() =>
          ledTeams.length > 0 ? (
            <ChallengeForm ledTeams={ledTeams} preset={preset} moving={moving.data} />
          ) : (
            <EmptyState
              icon="crown-outline"
              title={t('challenges.leadersOnly')}
              hint={t('challenges.leadersOnlyHint')}
              action={{
                title: t('challenges.goToTeams'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Teams' }),
              }}
            />
          )
        }
      </QueryState>
    </Page>
  );
}
