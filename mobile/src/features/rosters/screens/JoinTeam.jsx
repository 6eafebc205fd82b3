import { useTranslation } from 'react-i18next';
import { problem } from '#rules/problems.js';
import { isUsername, usernameIn } from '#rules/usernames.js';
import { problemText } from '../../../api/errors';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { hasData, NoData } from '../../../components/QueryState';
import { useTeamLookUp } from '../../teams/queries';
import { JoinForm } from '../components/JoinForm';
import { NearMisses } from '../components/NearMisses';
import { namesNoTeam } from '../namesNoTeam';

export function JoinTeam({ route, navigation }) {
  const { t } = useTranslation();
  const { username } = route.params;
  const query = useTeamLookUp(username);
  const header = <Header back title={t('joining.title')} />;
  const miss = isUsername(usernameIn(username)) ? query.error : problem('team_not_found');
  if (namesNoTeam(miss)) {
    return (
      <Page header={header}>
        <EmptyState
          tone="neutral"
          icon="shield-search"
          title={problemText(miss)}
          hint={t('joining.missHint')}
          action={{
            title: t('joining.tryAnother'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Teams' }),
          }}
        />
        <NearMisses
          text={username}
          onPick={(team) => navigation.setParams({ username: team.username })}
        />
      </Page>
    );
  }
  if (hasData(query)) return <JoinForm key={query.data.id} header={header} query={query} />;
  return (
    <Page header={header}>
      <NoData query={query} />
    </Page>
  );
}
