import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { JoinByUsername } from '../../rosters/components/JoinByUsername';
import { MyInvitations } from '../../rosters/components/MyInvitations';
import { MyRequests } from '../../rosters/components/MyRequests';
import { useMyInvitations, useMyRequests } from '../../rosters/joinQueries';
import { TeamCard } from '../../teams/components/TeamCard';
import { useMyTeams } from '../../teams/queries';

export function Teams({ navigation }) {
  const { t } = useTranslation();
  const teams = useMyTeams();
  const requests = useMyRequests();
  const invitations = useMyInvitations();
  const create = (
    <Button
      write
      compact
      icon="plus"
      title={t('teams.create')}
      onPress={() => navigation.navigate('TeamForm')}
    />
  );
  return (
    <Page
      header={<Header title={t('teams.title')} actions={create} />}
      onRefresh={() => Promise.all([teams.refetch(), requests.refetch(), invitations.refetch()])}
    >
      <JoinByUsername />
      <MyInvitations />
      {teams.data ? <MyRequests query={requests} /> : null}
      <QueryState query={teams}>{(mine) => <MyTeams teams={mine} />}</QueryState>
    </Page>
  );
}

function MyTeams({ teams }) {
  const { t } = useTranslation();
  if (teams.length === 0) {
    return (
      <EmptyState icon="shield-plus-outline" title={t('teams.none')} hint={t('teams.noneHint')} />
    );
  }
  return (
    <Section title={t('teams.mine')} count={teams.length}>
      {teams.map((team) => (
        <TeamCard key={team.id} team={team} />
      ))}
    </Section>
  );
}
