import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { nameSchema } from '#rules/schemas/teams.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { CameIn } from '../../../components/form/CameIn';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { useCorrectName } from '../queries';

/** Mount it to open it, so that it starts from the name as it stands. */
export function CorrectNameSheet({ teamId, member: { userId, displayName }, onClose }) {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: nameSchema,
    current: { displayName },
    write: useCorrectName(teamId, userId),
    onSaved: onClose,
  });
  const close = useCloseGuard(form.formState.isDirty, onClose, form);
  return (
    <Sheet visible title={t('rosters.actions.correct.title')} onClose={close}>
      <FormText
        autoFocus
        form={form}
        name="displayName"
        label={t('rosters.names.name')}
        max={MAX_LENGTH.name}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <CameIn form={form} />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={t('rosters.names.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
