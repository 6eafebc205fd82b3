import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { whyNotLead } from '#rules/roster.js';
import { problemText } from '../../../api/errors';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { hasData, NoData } from '../../../components/QueryState';
import { useTeam } from '../queries';
import { useEditTeamForm } from '../useEditTeamForm';
import { TeamEditor } from './TeamEditor';

export function EditTeam({ header, teamId }) {
  const { t } = useTranslation();
  const query = useTeam(teamId);
  const refusal = hasData(query) && whyNotLead(query.data.viewer.role);
  if (hasData(query) && !refusal) return <Editor header={header} team={query.data} />;
  return (
    <Page header={header}>
      {refusal ? (
        <EmptyState
          tone="neutral"
          icon="lock-outline"
          title={t('common.noAccess')}
          hint={problemText(refusal)}
        />
      ) : (
        <NoData query={query} />
      )}
    </Page>
  );
}

function Editor({ header, team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useEditTeamForm(team, () => {
    if (navigation.isFocused()) navigation.popTo('TeamDetail', { teamId: team.id });
  });
  const atRest = form.formState.submitCount > 0 ? 'saved' : 'unchanged';
  const summary = { title: t(`teams.form.state.${form.saveState ?? atRest}`) };
  return <TeamEditor header={header} form={form} summary={summary} />;
}
