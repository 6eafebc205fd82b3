import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page, PageBody } from '../../../components/Page';
import { hasData, NoData } from '../../../components/QueryState';
import { MoreMenu } from '../../safety/components/MoreMenu';
import { useTeam } from '../../teams/queries';
import { TeamBody } from '../components/TeamBody';

export function TeamDetail({ route, navigation }) {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const query = useTeam(teamId);
  const edit = hasData(query) && isLeader(query.data.viewer.role) && (
    <IconButton
      write
      icon="pencil-outline"
      label={t('teams.edit')}
      onPress={() => navigation.navigate('TeamForm', { teamId })}
    />
  );
  const more = hasData(query) && <MoreMenu kind="team" id={teamId} name={query.data.name} />;
  return (
    <Page scroll={false} header={<Header back title={t('teams.team')} actions={edit || more} />}>
      {hasData(query) ? (
        <TeamBody key={teamId} query={query} params={route.params} />
      ) : (
        <PageBody onRefresh={query.refetch}>
          <NoData query={query} />
        </PageBody>
      )}
    </Page>
  );
}
