import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useMyTeams } from '../../teams/queries';
import { ChallengeForm } from '../components/ChallengeForm';

export function ChallengeComposer({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMyTeams();
  const preset = route.params ?? {};
  const ledTeams = query.data?.filter((team) => isLeader(team.viewer.role));
  return (
    <Page header={<Header back title={t('challenges.new')} />}>
      <QueryState query={query}>
        {() =>
          ledTeams.length > 0 ? (
            <ChallengeForm ledTeams={ledTeams} preset={preset} />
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
