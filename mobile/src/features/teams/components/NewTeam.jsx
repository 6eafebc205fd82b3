import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { Unconfirmed } from '../../../components/form/Unconfirmed';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { Page } from '../../../components/Page';
import { useAskForNotifications } from '../../notices/permission';
import { useNewTeamForm } from '../useNewTeamForm';
import { useTeamDraft } from '../useTeamDraft';
import { TeamEditor } from './TeamEditor';

export function NewTeam({ header }) {
  const draft = useTeamDraft();
  return draft ? <Editor key={draft.id} header={header} draft={draft} /> : <Page header={header} />;
}

function Editor({ header, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askForNotifications = useAskForNotifications();
  const form = useNewTeamForm(draft, ({ id: teamId }) => {
    allowLeaving();
    askForNotifications();
    if (navigation.isFocused()) navigation.replace('TeamDetail', { teamId });
  });
  const allowLeaving = useDiscardGuard(draft.unsafe && form.started, {
    busy: form.busy,
    outcome: form.unconfirmed && 'unanswered',
  });
  const kept = draft.unsafe ? 'draftNotKept' : 'draftKept';
  const summary = {
    title: t('teams.form.captain'),
    caption: t(`teams.form.${form.started ? kept : 'nameIsEnough'}`),
    captionColor: draft.unsafe ? 'warning' : 'secondary',
  };
  return (
    <TeamEditor header={header} form={form} summary={summary} creates>
      {form.resumed || form.unconfirmed ? (
        <DraftNotice form={form} startOver={draft.startOver} />
      ) : null}
    </TeamEditor>
  );
}

function DraftNotice({ form, startOver }) {
  const { unconfirmed, busy } = form;
  const { t } = useTranslation();
  const confirm = useConfirm();
  async function ask() {
    const agreed = await confirm({
      title: t('teams.form.startOverQuestion'),
      message: unconfirmed
        ? t('teams.form.startOverUnconfirmed', { name: unconfirmed.name })
        : t('teams.form.startOverConsequence'),
      confirmTitle: t('teams.form.startOver'),
      danger: true,
    });
    if (agreed) startOver();
  }
  const action = { title: t('teams.form.startOver'), disabled: busy, onPress: ask };
  if (unconfirmed) return <Unconfirmed form={form} action={action} />;
  return <Callout icon="history" message={t('teams.form.resumed')} action={action} />;
}
