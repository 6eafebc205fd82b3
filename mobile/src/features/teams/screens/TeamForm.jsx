import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { whyNotLead } from '#rules/roster.js';
import { problemText } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Failure } from '../../../components/Failure';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { TeamFields } from '../components/TeamFields';
import { useTeam } from '../queries';
import { useTeamForm } from '../useTeamForm';

/** Edits the team that `teamId` names, or with none creates one. */
export function TeamForm({ route }) {
  const { t } = useTranslation();
  const teamId = route.params?.teamId;
  return (
    <Page header={<Header back title={t(teamId ? 'teams.edit' : 'teams.create')} />}>
      {teamId ? <ExistingTeam teamId={teamId} /> : <Editor />}
    </Page>
  );
}

function ExistingTeam({ teamId }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useTeam(teamId)}>
      {(team) => {
        const refusal = whyNotLead(team.viewer.role);
        if (!refusal) return <Editor team={team} />;
        return (
          <EmptyState
            tone="neutral"
            icon="lock-outline"
            title={t('common.noAccess')}
            hint={problemText(refusal)}
          />
        );
      }}
    </QueryState>
  );
}

function Editor({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useTeamForm(team, ({ id: teamId }) => {
    allowLeaving();
    if (!navigation.isFocused()) return;
    if (team) navigation.popTo('TeamDetail', { teamId });
    else navigation.replace('TeamDetail', { teamId });
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  return (
    <>
      <TeamFields form={form} />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        title={t(team ? 'teams.save' : 'teams.create')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
